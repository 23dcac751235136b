import { describeRankChange } from '@/components/ui/RankMovement';
import { getPreviousRank } from '@/lib/domain/leagues/headToHead';
import { getRankChange } from '@/lib/domain/leagues/liveTable';
import { formatCount, formatInteger, formatOrdinal } from '@/lib/format/numbers';
import type { Entry } from '@/types/entry';
import type { League } from '@/types/league';
import type { LiveHeadToHeadRow, MatchOutcome } from '@/types/leagueTable';

import { describeTags } from '../describeTeam';
import type { TableRowContent } from '../table/TableRow';

const OUTCOME_LABELS: Record<MatchOutcome, string> = {
  win: 'Winning',
  draw: 'Drawing',
  loss: 'Losing',
};

export function describeHeadToHeadRow(
  row: LiveHeadToHeadRow,
  isConfirmed: boolean,
): TableRowContent {
  const { standing, side, outcome, leaguePoints, liveRank } = row;
  const rankChange = getRankChange(getPreviousRank(row), liveRank);
  const winCount = standing.winCount + Number(outcome === 'win');
  const drawCount = standing.drawCount + Number(outcome === 'draw');
  const lossCount = standing.lossCount + Number(outcome === 'loss');
  const liveState = outcome === null ? 'Not live' : OUTCOME_LABELS[outcome];
  const states = isConfirmed ? [] : [liveState];

  return {
    entryId: standing.entryId,
    rank: liveRank,
    rankChange,
    teamName: standing.teamName,
    detail: [`W${winCount} D${drawCount} L${lossCount}`, ...states].join(' · '),
    chip: side?.score?.activeChip ?? null,
    transferPointsCost: side?.score?.transferPointsCost ?? 0,
    minorValue: side ? formatInteger(side.points) : '–',
    minorTone: 'muted',
    majorValue: formatInteger(leaguePoints),
    accessibilityLabel: [
      standing.teamName,
      formatOrdinal(liveRank),
      formatCount(leaguePoints, 'league point'),
      ...states,
      ...(side ? [`gameweek ${formatInteger(side.points)}`] : []),
      ...(side?.score ? describeTags(side.score) : []),
      `won ${winCount}, drawn ${drawCount}, lost ${lossCount}`,
      describeRankChange(rankChange),
    ].join(', '),
  };
}

/** The user's row while it is on no loaded page. The entry gives its rank but not its points. */
export function describeUnlistedRow(
  { id, teamName }: Entry,
  { rank, lastRank }: League,
): TableRowContent | null {
  if (rank === null) return null;
  return {
    entryId: id,
    rank,
    rankChange: getRankChange(lastRank, rank),
    teamName,
    detail: 'Official rank',
    chip: null,
    transferPointsCost: 0,
    minorValue: '–',
    minorTone: 'muted',
    majorValue: '–',
    accessibilityLabel: `${teamName}, official rank ${formatOrdinal(rank)}`,
  };
}
