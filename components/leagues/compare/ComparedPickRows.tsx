import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';
import { useGame } from '@/hooks/useGame';
import type { ComparedPick } from '@/lib/domain/leagues/teamComparison';
import { formatCount, formatInteger } from '@/lib/format/numbers';

import { PLAY_STATUS_LABELS } from '../describeTeam';

const ROLES: Record<number, { badge: string; spoken: string } | undefined> = {
  2: { badge: 'Captain', spoken: 'captain' },
  3: { badge: 'Triple', spoken: 'triple captain' },
};

interface PickCellProps {
  pick: ComparedPick | undefined;
  /** Whose pick it is, for screen readers. */
  ownerName: string;
  isMirrored?: boolean;
}

function PickCell({ pick, ownerName, isMirrored = false }: PickCellProps): ReactElement {
  const styles = useThemedStyles();
  const { playersById } = useGame();
  const player = pick && playersById.get(pick.playerId);
  if (!pick || !player) return <View style={styles.cell} />;

  const role = ROLES[pick.multiplier];
  const isRemaining = pick.status === 'playing' || pick.status === 'notStarted';
  const note = [role?.badge, isRemaining && PLAY_STATUS_LABELS[pick.status]]
    .filter(Boolean)
    .join(' · ');
  const align = isMirrored ? 'right' : 'left';
  return (
    <Touchable
      accessibilityLabel={[
        player.name,
        role?.spoken,
        ownerName,
        pick.hasPlayed && formatCount(pick.points, 'point'),
        PLAY_STATUS_LABELS[pick.status],
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openPlayerDetail(player.id)}
      style={[styles.cell, isMirrored && styles.mirrored]}
    >
      <PlayerShirt player={player} size={SIZES.shirtSmall} />
      <View style={styles.name}>
        <AppText variant="caption" numberOfLines={1} align={align}>
          {player.name}
        </AppText>
        {note !== '' && (
          <AppText
            variant="tiny"
            tone={pick.status === 'playing' ? 'primary' : 'muted'}
            align={align}
          >
            {note}
          </AppText>
        )}
      </View>
      <AppText variant="numberSmall">
        {pick.status === 'notStarted' && !pick.hasPlayed ? '–' : formatInteger(pick.points)}
      </AppText>
    </Touchable>
  );
}

interface OpposedPickRowsProps {
  firstPicks: readonly ComparedPick[];
  secondPicks: readonly ComparedPick[];
  firstName: string;
  secondName: string;
}

/** The first team's picks on the left, the second's on the right. */
export function OpposedPickRows({
  firstPicks,
  secondPicks,
  firstName,
  secondName,
}: OpposedPickRowsProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <RowGroup>
      {Array.from({ length: Math.max(firstPicks.length, secondPicks.length) }, (_, index) => (
        <View key={index} style={styles.row}>
          <PickCell pick={firstPicks[index]} ownerName={firstName} />
          <View style={styles.divider} />
          <PickCell pick={secondPicks[index]} ownerName={secondName} isMirrored />
        </View>
      ))}
    </RowGroup>
  );
}

export function SharedPickRows({ picks }: { picks: readonly ComparedPick[] }): ReactElement {
  const styles = useThemedStyles();
  return (
    <RowGroup>
      {picks.map((pick) => (
        <View key={pick.playerId} style={styles.row}>
          <PickCell pick={pick} ownerName="both teams" />
        </View>
      ))}
    </RowGroup>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.xs + GAPS.xxs,
    paddingHorizontal: GAPS.sm + GAPS.xxs,
    paddingVertical: GAPS.xs,
  },
  mirrored: { flexDirection: 'row-reverse' },
  name: { flex: 1 },
  divider: { width: SIZES.border, marginVertical: GAPS.sm, backgroundColor: colors.outline },
}));
