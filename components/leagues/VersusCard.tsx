import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedNumber } from '@/components/ui/AnimatedNumber';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stat } from '@/components/ui/Stat';
import { GAPS, SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { CHIP_LABELS } from '@/lib/format/labels';
import { formatCount, formatInteger, formatSignedNumber } from '@/lib/format/numbers';
import type { GameIndex } from '@/types/game';
import type { LiveMatchSide } from '@/types/leagueTable';

import { describeCaptain } from './describeTeam';

interface VersusCardProps {
  sides: readonly [LiveMatchSide, LiveMatchSide];
  /** The first side's lead in the league. */
  overallGap?: number | null;
  footer: ReactNode;
}

function listDetails(game: GameIndex, { score, entryId }: LiveMatchSide): string[] {
  if (!score) return [entryId === null ? 'Game average' : 'Not live'];
  const { activeChip, transferPointsCost } = score;
  return [
    describeCaptain(game, score),
    ...(activeChip === null ? [] : [CHIP_LABELS[activeChip]]),
    ...(transferPointsCost > 0 ? [`After ${formatInteger(-transferPointsCost)} hit`] : []),
  ];
}

/** One text per side. Screen readers get it from `SidePoints`, with the rest of that side. */
function OpposedTexts({ texts, ...textProps }: AppTextProps & { texts: string[] }): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {texts.map((text, index) => (
        <AppText
          key={index}
          align={index === 0 ? 'left' : 'right'}
          style={styles.side}
          {...textProps}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

function SidePoints({ side, isFirst }: { side: LiveMatchSide; isFirst: boolean }): ReactElement {
  const details = listDetails(useGame(), side);
  return (
    <View
      accessible
      accessibilityLabel={[side.teamName, formatCount(side.points, 'point'), ...details].join(', ')}
      style={[styles.side, isFirst ? styles.firstPoints : styles.secondPoints]}
    >
      <AnimatedNumber
        value={formatInteger(side.points)}
        variant="numberLarge"
        tone={isFirst ? 'primary' : 'rival'}
      />
    </View>
  );
}

/** Two teams' gameweek points, after transfer costs. */
export function VersusCard({ sides, overallGap = null, footer }: VersusCardProps): ReactElement {
  const game = useGame();
  const [first, second] = sides;
  const firstShare = Math.max(first.points, 0);
  const shareSum = firstShare + Math.max(second.points, 0);
  return (
    <Card footer={footer} contentStyle={styles.content}>
      <OpposedTexts
        variant="subheading"
        numberOfLines={1}
        texts={sides.map(({ teamName }) => teamName)}
      />
      <View style={styles.row}>
        <SidePoints side={first} isFirst />
        <View style={styles.gaps}>
          <Stat
            align="center"
            label="GW gap"
            value={formatSignedNumber(first.points - second.points)}
          />
          {overallGap !== null && (
            <Stat
              align="center"
              label="Overall"
              accessibilityLabel={`Overall gap ${formatSignedNumber(overallGap)}`}
              value={formatSignedNumber(overallGap)}
            />
          )}
        </View>
        <SidePoints side={second} isFirst={false} />
      </View>
      <OpposedTexts
        variant="micro"
        tone="muted"
        texts={sides.map((side) => listDetails(game, side).join('\n'))}
      />
      <ProgressBar
        fraction={shareSum === 0 ? 0.5 : firstShare / shareSum}
        remainderTone="rival"
        style={styles.bar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAPS.xs + GAPS.xxs },
  row: { flexDirection: 'row', gap: GAPS.sm },
  side: { flex: 1 },
  firstPoints: { minWidth: SIZES.button, alignItems: 'flex-start', justifyContent: 'center' },
  secondPoints: { minWidth: SIZES.button, alignItems: 'flex-end', justifyContent: 'center' },
  gaps: { flexShrink: 1, flexDirection: 'row', gap: GAPS.lg },
  bar: { marginTop: GAPS.xs },
});
