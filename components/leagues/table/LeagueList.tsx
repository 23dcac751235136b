import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { DataStatus } from '@/hooks/useDataStatus';
import { useTheme } from '@/hooks/useTheme';

/** Rows change order on a poll, and the scroll position must not follow them. */
const FIXED_SCROLL_POSITION = { disabled: true };

/** A virtualized list with pull to refresh. */
export function LeagueList<Item>({
  status,
  ...listProps
}: FlashListProps<Item> & { status: DataStatus }): ReactElement {
  const { colors } = useTheme();
  return (
    <FlashList
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      showsVerticalScrollIndicator={false}
      refreshControl={
        <RefreshControl
          refreshing={status.isRefreshing}
          onRefresh={status.refresh}
          tintColor={colors.primaryText}
          colors={[colors.primaryText]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
