import { useMemo, type ReactElement } from 'react';

import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { useChances } from '@/hooks/advice/useChances';
import type { LeagueTeam } from '@/hooks/leagues/useLeagueTeams';
import type { DataStatus } from '@/hooks/useDataStatus';
import { usePicksQuery } from '@/hooks/useGameQueries';
import type { ScoreIndexResult } from '@/hooks/useScoreIndex';
import { getNetPoints } from '@/lib/domain/leagues/leagueScores';
import { formatChance } from '@/lib/format/chances';
import type { LiveMatchSide } from '@/types/leagueTable';
import type { GameweekScore } from '@/types/score';

import { VersusCard } from '../VersusCard';

type ComparedTeam = LeagueTeam & { score: GameweekScore };

interface ComparisonSummaryProps {
  first: ComparedTeam;
  second: ComparedTeam;
  scoreIndex: ScoreIndexResult;
  status: DataStatus;
}

function createSide({ entryId, teamName, score }: ComparedTeam): LiveMatchSide {
  return { entryId, teamName, score, points: getNetPoints(score) };
}

/** Compares league totals when both teams have one, and otherwise this gameweek alone. */
export function ComparisonSummary({
  first,
  second,
  scoreIndex: { index, isConfirmed },
  status,
}: ComparisonSummaryProps): ReactElement {
  const { data: firstPicks } = usePicksQuery(first.entryId, first.score.gameweek);
  const { data: secondPicks } = usePicksQuery(second.entryId, second.score.gameweek);
  const overallBaseGap =
    first.basePoints === null || second.basePoints === null
      ? null
      : first.basePoints - second.basePoints;
  const baseGap =
    overallBaseGap ?? second.score.transferPointsCost - first.score.transferPointsCost;

  const teams = useMemo(
    () =>
      firstPicks && secondPicks && !isConfirmed
        ? [
            { entryId: firstPicks.entryId, picks: firstPicks, basePoints: baseGap },
            { entryId: secondPicks.entryId, picks: secondPicks, basePoints: 0 },
          ]
        : undefined,
    [firstPicks, secondPicks, baseGap, isConfirmed],
  );
  const chances = useChances(teams, index);
  const [firstChance, secondChance] = [first, second].map(({ entryId }) => {
    const chance = chances?.byEntryId.get(entryId);
    return chances && chance && formatChance(chance.aheadProbability, chances.isSettled);
  });

  return (
    <VersusCard
      sides={[createSide(first), createSide(second)]}
      overallGap={
        overallBaseGap === null
          ? null
          : overallBaseGap + first.score.projectedPoints - second.score.projectedPoints
      }
      footer={
        <>
          {!isConfirmed && (
            <NoticeBar
              variant="strip"
              message={`Estimated chance ahead ${overallBaseGap === null ? 'this' : 'after'} GW`}
              trailingText={firstChance && `${firstChance} v ${secondChance}`}
            />
          )}
          <ConnectionNotice variant="strip" status={status} />
        </>
      }
    />
  );
}
