import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedNumber } from '@/components/ui/AnimatedNumber';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stat } from '@/components/ui/Stat';
import { SPACING } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { CHIP_LABELS } from '@/lib/format/labels';
import { formatCount, formatInteger, formatSignedNumber } from '@/lib/format/numbers';
import type { LiveMatchSide } from '@/types/leagueTable';

import { describeCaptain } from './describeTeam';

interface VersusCardProps {
  sides: readonly [LiveMatchSide, LiveMatchSide];
  /** The first side's lead in the league. It takes the centre, above the gameweek's gap. */
  overallGap?: number | null;
  footer: ReactNode;
}

function Side({ side, isFirst }: { side: LiveMatchSide; isFirst: boolean }): ReactElement {
  const game = useGame();
  const { teamName, points, score, entryId } = side;
  const align = isFirst ? 'left' : 'right';
  const lines = score
    ? [
        describeCaptain(game, score),
        score.activeChip && CHIP_LABELS[score.activeChip],
        score.transferPointsCost > 0 && `After ${formatInteger(-score.transferPointsCost)} cost`,
      ].filter(Boolean)
    : [entryId === null ? 'Game average' : 'Not live'];

  return (
    <View
      accessible
      accessibilityLabel={[teamName, formatCount(points, 'point'), ...lines].join(', ')}
      style={[styles.side, !isFirst && styles.secondSide]}
    >
      <AppText variant="subheading" numberOfLines={1} align={align} style={styles.name}>
        {teamName}
      </AppText>
      <AnimatedNumber
        value={formatInteger(points)}
        variant="numberLarge"
        tone={isFirst ? 'primary' : 'rival'}
      />
      <AppText variant="micro" tone="muted" align={align}>
        {lines.join('\n')}
      </AppText>
    </View>
  );
}

/** Two teams' gameweek points, after transfer costs. */
export function VersusCard({ sides, overallGap = null, footer }: VersusCardProps): ReactElement {
  const [first, second] = sides;
  const gameweekGap = formatSignedNumber(first.points - second.points);
  const firstShare = Math.max(first.points, 0);
  const shareSum = firstShare + Math.max(second.points, 0);
  return (
    <Card footer={footer} contentStyle={styles.content}>
      <View style={styles.sides}>
        <Side side={first} isFirst />
        <View style={styles.gaps}>
          {overallGap === null ? (
            <Stat align="center" label="GW gap" value={gameweekGap} />
          ) : (
            <>
              <Stat align="center" label="Overall gap" value={formatSignedNumber(overallGap)} />
              <AppText variant="micro" tone="muted">{`GW gap ${gameweekGap}`}</AppText>
            </>
          )}
        </View>
        <Side side={second} isFirst={false} />
      </View>
      <ProgressBar fraction={shareSum === 0 ? 0.5 : firstShare / shareSum} remainderTone="rival" />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  sides: { flexDirection: 'row', gap: SPACING.sm },
  side: { flex: 1, alignItems: 'flex-start' },
  secondSide: { alignItems: 'flex-end' },
  name: { alignSelf: 'stretch' },
  gaps: { alignItems: 'center', justifyContent: 'center' },
});
