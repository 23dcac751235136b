import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ThemedRefreshControl } from '@/components/ui/ThemedRefreshControl';
import { GAPS } from '@/constants/tokens';
import { usePriceContext } from '@/hooks/stats/usePriceContext';
import { useWatchlist } from '@/hooks/stats/useWatchlist';
import { useSquadState } from '@/hooks/transfers/useSquadState';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import { buildPriceLists } from '@/lib/domain/prices/priceLists';

import { listPriceItems, type PriceItem, type PriceSection } from './priceItems';
import { PriceNotice } from './PriceNotice';
import { PriceRow } from './PriceRow';

const SECTION_LABELS: Record<PriceSection, string> = {
  risers: 'Likely risers',
  fallers: 'Likely fallers',
  locked: 'Locked prices',
};

export function PricesView(): ReactElement {
  const game = useGame();
  const status = useDataStatus([]);
  const context = usePriceContext();
  const { watchedIds } = useWatchlist();
  const ownedIds = new Set(useSquadState().state?.members.map(({ playerId }) => playerId));
  const [expandedSection, setExpandedSection] = useState<PriceSection | null>(null);
  const lists = useMemo(() => buildPriceLists(game.players, context), [game.players, context]);

  if (!findNextGameweek(game)) {
    return (
      <EmptyState
        icon="flag-checkered"
        title="Transfers have closed"
        message="Price predictions return with the new season."
      />
    );
  }

  function renderItem({ item }: { item: PriceItem }): ReactElement {
    if (item.type === 'row') {
      const playerId = item.record.player.id;
      return (
        <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
          <PriceRow
            record={item.record}
            isOwned={ownedIds.has(playerId)}
            isWatched={watchedIds.has(playerId)}
            nowMs={context.nowMs}
          />
        </GroupedRow>
      );
    }
    const label = SECTION_LABELS[item.section];
    const isExpanded = item.section === expandedSection;
    const actionLabel = isExpanded ? 'Show fewer' : `See all ${item.totalCount}`;
    const action = {
      label: actionLabel,
      accessibilityLabel: `${label}: ${actionLabel}`,
      onPress: () => setExpandedSection(isExpanded ? null : item.section),
    };
    return (
      <View style={styles.sectionHeader}>
        <SectionHeader label={label} action={item.isExpandable ? action : undefined} />
      </View>
    );
  }

  return (
    <>
      <PriceNotice context={context} />
      <ConnectionNotice status={status} />
      {!context.hasGameFigures && context.frozenUntilMs === null && (
        <AppText variant="micro" tone="muted">
          The game’s own predictor isn’t available, so these are rough figures from transfers and
          ownership.
        </AppText>
      )}
      <FadeIn style={styles.list}>
        <FlashList
          data={listPriceItems(lists, expandedSection, new Set([...ownedIds, ...watchedIds]))}
          renderItem={renderItem}
          getItemType={({ type }) => type}
          keyExtractor={(item) =>
            item.type === 'row' ? String(item.record.player.id) : item.section
          }
          contentContainerStyle={styles.content}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          refreshControl={
            <ThemedRefreshControl refreshing={status.isRefreshing} onRefresh={status.refresh} />
          }
          ListEmptyComponent={
            <EmptyState
              icon="sterling-sign"
              title="No changes in sight"
              message="Players appear here once they are halfway to a rise or a fall."
            />
          }
        />
      </FadeIn>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: -GAPS.sm },
  content: { paddingBottom: GAPS.lg },
  // Contains the touch target of the header's action, which Android clips to the list item.
  sectionHeader: { paddingTop: GAPS.sm, paddingBottom: GAPS.md },
});
