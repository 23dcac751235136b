import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { Card } from '@/components/ui/Card';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { Stat } from '@/components/ui/Stat';
import { StatRow } from '@/components/ui/StatRow';
import { Tag } from '@/components/ui/Tag';
import { GAPS } from '@/constants/tokens';
import type { DataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { findGameweek } from '@/lib/domain/game/gameweeks';
import { isScoreFinal } from '@/lib/domain/scoring/gameweekScore';
import { CHIP_LABELS, ESTIMATE_NOTICE } from '@/lib/format/labels';
import { formatInteger } from '@/lib/format/numbers';
import type { GameweekScore } from '@/types/score';

interface ScoreSummaryProps {
  score: GameweekScore;
  isConfirmed: boolean;
  status: DataStatus;
  /** The third figure, such as a rank. */
  trailingStat: ReactNode;
}

function describeRemainingPlayers(
  { playingCount, toPlayCount }: GameweekScore,
  isNarrow: boolean,
): string {
  const remainingCount = playingCount + toPlayCount;
  if (remainingCount === 0) return 'All played';
  if (isNarrow) return `${remainingCount} left`;
  const parts = [
    playingCount > 0 && `${playingCount} playing`,
    toPlayCount > 0 && `${toPlayCount} to play`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function ScoreSummary({
  score,
  isConfirmed,
  status,
  trailingStat,
}: ScoreSummaryProps): ReactElement {
  const averagePoints = findGameweek(useGame(), score.gameweek)?.averagePoints ?? 0;
  const isNarrow = useIsNarrowScreen();
  const { livePoints, projectedPoints, activeChip, transferPointsCost } = score;
  const isFinal = isScoreFinal(score, isConfirmed);

  return (
    <Card
      footer={
        <>
          {!isConfirmed && (
            <NoticeBar
              variant="strip"
              message={ESTIMATE_NOTICE}
              trailingText={describeRemainingPlayers(score, isNarrow)}
            />
          )}
          <ConnectionNotice variant="strip" status={status} />
        </>
      }
    >
      <StatRow>
        <Stat size="large" label={isFinal ? 'Points' : 'Live'} value={formatInteger(livePoints)} />
        {isFinal ? (
          <Stat size="large" tone="muted" label="Average" value={formatInteger(averagePoints)} />
        ) : (
          <Stat
            size="large"
            tone="warning"
            label="Projected"
            value={formatInteger(projectedPoints)}
          />
        )}
        {trailingStat}
      </StatRow>
      {(activeChip !== null || transferPointsCost > 0) && (
        <View style={styles.tags}>
          {activeChip !== null && <Tag icon="bolt" label={CHIP_LABELS[activeChip]} />}
          {transferPointsCost > 0 && (
            <Tag tone="error" label={`${formatInteger(-transferPointsCost)} transfer cost`} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: GAPS.sm, marginTop: GAPS.xs },
});
