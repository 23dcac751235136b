import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { ThemedRefreshControl } from '@/components/ui/ThemedRefreshControl';
import { GAPS } from '@/constants/tokens';
import type { DataStatus } from '@/hooks/useDataStatus';

/** Rows change order on a poll, and the scroll position must not follow them. */
const FIXED_SCROLL_POSITION = { disabled: true };

/** A virtualized list with pull to refresh. */
export function LeagueList<Item>({
  status,
  ...listProps
}: FlashListProps<Item> & { status: DataStatus }): ReactElement {
  return (
    <FadeIn style={styles.list}>
      <FlashList
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        showsVerticalScrollIndicator={false}
        refreshControl={
          <ThemedRefreshControl refreshing={status.isRefreshing} onRefresh={status.refresh} />
        }
        {...listProps}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingBottom: GAPS.lg } });
