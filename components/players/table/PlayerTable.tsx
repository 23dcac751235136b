import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';

import { STAT_DESCRIPTIONS } from '@/components/players/statDescriptions';
import { SortHeader } from '@/components/stats/SortHeader';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ThemedRefreshControl } from '@/components/ui/ThemedRefreshControl';
import { GAPS, RADII, SCREEN_MARGIN, SIZES } from '@/constants/tokens';
import { useProjections } from '@/hooks/advice/useProjections';
import type { PlayerSort } from '@/hooks/stats/usePlayerSort';
import { createThemedStyles } from '@/hooks/useColorTheme';
import type { DataStatus } from '@/hooks/useDataStatus';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import { sortPlayers } from '@/lib/domain/players/playerSort';
import { getStatValue, type StatId } from '@/lib/domain/players/playerStats';
import { formatCount } from '@/lib/format/numbers';
import type { Player } from '@/types/player';

import { FixedCell } from './FixedCell';
import { PlayerRow } from './PlayerRow';
import { calculateTableLayout } from './tableLayout';

interface PlayerTableProps {
  players: readonly Player[];
  columns: readonly StatId[];
  sort: PlayerSort;
  watchedIds: ReadonlySet<number>;
  /** Null outside compare mode. */
  checkedIds: readonly number[] | null;
  onPlayerPress: (playerId: number) => void;
  /** The list returns to its first row whenever this text changes. */
  scrollResetKey: string;
  status: DataStatus;
}

export function PlayerTable({
  players,
  columns,
  sort: { statId: sortStatId, direction, selectStat },
  watchedIds,
  checkedIds,
  onPlayerPress,
  scrollResetKey,
  status,
}: PlayerTableProps): ReactElement {
  const styles = useThemedStyles();
  const projections = useProjections();
  const fontScale = useDenseFontScale();
  const viewportWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + SIZES.border);
  const layout = useMemo(
    () => calculateTableLayout(columns, viewportWidth, fontScale),
    [columns, viewportWidth, fontScale],
  );
  const sortedPlayers = useMemo(
    () =>
      sortPlayers(
        players,
        (player) => getStatValue(sortStatId, player, projections) ?? 0,
        direction,
      ),
    [players, sortStatId, direction, projections],
  );

  const [scrollOffset] = useState(() => new Animated.Value(0));
  const trackScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], {
        useNativeDriver: true,
      }),
    [scrollOffset],
  );
  const listRef = useRef<FlashListRef<Player>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey, sortStatId, direction]);

  return (
    <View style={styles.card}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        onScroll={trackScroll}
        scrollEventThrottle={1}
        style={styles.surface}
      >
        <View style={{ width: layout.contentWidth }}>
          <View style={styles.header}>
            <FixedCell layout={layout} scrollOffset={scrollOffset}>
              <AppText variant="micro" tone="muted">
                {formatCount(players.length, 'player')}
              </AppText>
              {layout.isScrollable && <Icon name="left-right" size={SIZES.iconSmall} />}
            </FixedCell>
            {layout.columns.map(({ statId, width }) => {
              const { label, name, isEstimate } = STAT_DESCRIPTIONS[statId];
              return (
                <SortHeader
                  key={statId}
                  label={label}
                  name={name}
                  isEstimate={isEstimate}
                  direction={statId === sortStatId ? direction : null}
                  onPress={() => selectStat(statId)}
                  style={{ width }}
                />
              );
            })}
          </View>
          <FlashList
            ref={listRef}
            data={sortedPlayers}
            keyExtractor={({ id }) => String(id)}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            refreshControl={
              <ThemedRefreshControl refreshing={status.isRefreshing} onRefresh={status.refresh} />
            }
            renderItem={({ item: player }) => (
              <PlayerRow
                player={player}
                projections={projections}
                layout={layout}
                scrollOffset={scrollOffset}
                sortStatId={sortStatId}
                isWatched={watchedIds.has(player.id)}
                isChecked={checkedIds?.includes(player.id)}
                onPress={onPlayerPress}
              />
            )}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  card: {
    flex: 1,
    marginBottom: GAPS.sm,
    backgroundColor: colors.surfaceRaised,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  surface: { backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    borderBottomWidth: SIZES.border,
    borderBottomColor: colors.outline,
  },
}));
