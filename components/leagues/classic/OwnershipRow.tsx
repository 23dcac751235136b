import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import type { PlayerOwnership } from '@/lib/domain/leagues/ownership';
import { formatCount, formatSignedNumber } from '@/lib/format/numbers';
import type { Player } from '@/types/player';

import { columnStyles } from '../table/ColumnHeaders';

interface OwnershipRowProps extends PlayerOwnership {
  player: Player;
  /** Null until the player has played. */
  points: number | null;
  isFirst: boolean;
  isLast: boolean;
}

export const OwnershipRow = memo(function OwnershipRow({
  player,
  points,
  effectiveOwnershipPct,
  ownerCount,
  captainCount,
  ownMultiplier,
  gainPerPoint,
  isFirst,
  isLast,
}: OwnershipRowProps): ReactElement {
  const ownership = `${Math.round(effectiveOwnershipPct)}%`;
  const gain = formatSignedNumber(gainPerPoint, 2);
  const gainTone = gainPerPoint > 0 ? 'primary' : 'error';
  const details = [
    points !== null && formatCount(points, 'pt'),
    formatCount(ownerCount, 'team'),
    captainCount > 0 && `${captainCount}\u00A0(C)`,
  ].filter(Boolean);
  const spokenDetails = [
    ownMultiplier > 1 && 'your captain',
    `effective ownership ${ownership}`,
    `${gain} for you per point`,
    `in ${formatCount(ownerCount, 'team')}`,
    captainCount > 0 && `captain of ${captainCount}`,
    points !== null && formatCount(points, 'point'),
  ].filter(Boolean);

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        accessibilityLabel={[player.name, ...spokenDetails].join(', ')}
        onPress={() => openPlayerDetail(player.id)}
        style={styles.row}
      >
        <PlayerShirt player={player} size={SIZES.shirt} />
        <View style={styles.player}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {ownMultiplier > 1 ? `${player.name} (C)` : player.name}
          </AppText>
          <AppText variant="label" tone="muted">
            {details.join(' · ')}
          </AppText>
        </View>
        <AppText variant="numberSmall" tone="muted" align="right" style={columnStyles.minor}>
          {ownership}
        </AppText>
        <AppText
          variant="number"
          tone={gainPerPoint === 0 ? 'muted' : gainTone}
          align="right"
          style={columnStyles.major}
        >
          {gain}
        </AppText>
      </Touchable>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingHorizontal: GAPS.md,
    paddingVertical: GAPS.sm,
  },
  player: { flex: 1, marginLeft: GAPS.xs },
});
