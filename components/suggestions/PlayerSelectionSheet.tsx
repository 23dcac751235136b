import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { usePlayerFilter } from '@/hooks/stats/usePlayerFilter';
import { createThemedStyles, useColorTheme } from '@/hooks/useColorTheme';
import { useGame } from '@/hooks/useGame';
import { getClub } from '@/lib/domain/game/gameIndex';
import { SQUAD_SIZE } from '@/lib/domain/squad/formation';
import { toggleId } from '@/lib/domain/toggleId';
import { formatDecimal, formatPrice } from '@/lib/format/numbers';
import type { Player } from '@/types/player';

interface PlayerRowProps {
  player: Player;
  expectedPoints: number;
  isChecked: boolean;
  onPress: () => void;
}

function PlayerRow({ player, expectedPoints, isChecked, onPress }: PlayerRowProps): ReactElement {
  const styles = useThemedStyles();
  const { colors } = useColorTheme();
  const club = getClub(useGame(), player.clubId);
  const price = formatPrice(player.priceTenths);
  const points = formatDecimal(expectedPoints, 1);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={`${player.name}, ${club.name}, ${price}, ${points} expected points`}
      onPress={onPress}
      style={styles.row}
    >
      <PlayerShirt player={player} size={SIZES.shirt} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {player.name}
        </AppText>
        <AppText variant="micro" tone="muted">
          {`${club.shortName} · ${player.position} · ${price}`}
        </AppText>
      </View>
      <AppText variant="number" tone="warning">
        {points}
      </AppText>
      <View style={[styles.checkbox, isChecked && styles.checked]}>
        {isChecked && <Icon name="check" size={SIZES.iconSmall} color={colors.onPrimary} />}
      </View>
    </Touchable>
  );
}

interface PlayerSelectionSheetProps {
  title: string;
  overline: string;
  /** Must keep its identity between renders. */
  players: readonly Player[];
  getPoints: (player: Player) => number;
  initialIds: readonly number[];
  /** Called once, when the sheet closes after a change. */
  onChange: (playerIds: readonly number[]) => void;
  onClose: () => void;
}

export function PlayerSelectionSheet({
  title,
  overline,
  players,
  getPoints,
  initialIds,
  onChange,
  onClose,
}: PlayerSelectionSheetProps): ReactElement {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const { criteria, matchingPlayers, updateCriteria } = usePlayerFilter(players);

  function togglePlayer(playerId: number): void {
    setSelectedIds((ids) => toggleId(ids, playerId));
  }

  function applySelection(): void {
    if (selectedIds !== initialIds) onChange(selectedIds);
    onClose();
  }

  return (
    <Sheet
      isOpen
      size="tall"
      title={title}
      overline={overline}
      onClose={applySelection}
      footer={<Button label="Done" onPress={applySelection} />}
    >
      {players.length > SQUAD_SIZE && (
        <SearchField
          placeholder="Search players"
          value={criteria.searchText}
          onChangeText={(searchText) => updateCriteria({ searchText })}
        />
      )}
      <SectionHeader label={`${selectedIds.length} selected`} trailingText="Expected points" />
      <SheetList
        data={matchingPlayers}
        extraData={selectedIds}
        keyExtractor={({ id }) => `${id}`}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matchingPlayers.length - 1}>
            <PlayerRow
              player={item}
              expectedPoints={getPoints(item)}
              isChecked={selectedIds.includes(item.id)}
              onPress={() => togglePlayer(item.id)}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnifying-glass"
            tone="neutral"
            title="No players found"
            message="Check the spelling. Players in your squad aren’t listed."
          />
        }
      />
    </Sheet>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    paddingHorizontal: GAPS.lg,
    paddingVertical: GAPS.xs,
  },
  labels: { flex: 1 },
  checkbox: {
    width: SIZES.iconLarge,
    height: SIZES.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZES.border,
    borderColor: colors.onSurfaceVariant,
    borderRadius: RADII.xs,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
