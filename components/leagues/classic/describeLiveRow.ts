import { describeRankChange } from '@/components/ui/RankMovement';
import { getRankChange } from '@/lib/domain/leagues/liveTable';
import { formatInteger, formatOrdinal, formatSignedNumber } from '@/lib/format/numbers';
import type { GameIndex } from '@/types/game';
import type { LeaguePicks, LiveRow } from '@/types/leagueTable';

import {
  describeCaptain,
  describeNotLive,
  describeProgress,
  describeTags,
  getCaptainName,
} from '../describeTeam';
import type { TableRowContent } from '../table/TableRow';

/**
 * @param baseline The row before the what-if events. The row then shows its change from that one,
 *   in place of its gameweek points and its movement since the previous gameweek.
 */
export function describeLiveRow(
  { standing, score, liveTotal, liveRank }: LiveRow,
  game: GameIndex,
  picks: LeaguePicks,
  baseline?: LiveRow,
): TableRowContent {
  const { entryId, teamName } = standing;
  const rankChange = getRankChange(baseline ? baseline.liveRank : standing.lastRank, liveRank);
  const pointsChange = baseline ? liveTotal - baseline.liveTotal : 0;
  const minorValue = baseline
    ? formatSignedNumber(pointsChange)
    : formatInteger(score?.projectedPoints ?? standing.gameweekPoints);
  const detail = score
    ? `${getCaptainName(game, score) ?? 'No captain'} · ${describeProgress(score)}`
    : describeNotLive(picks.get(entryId));
  const spokenDetails = score
    ? [describeCaptain(game, score), describeProgress(score), ...describeTags(score)]
    : [detail];

  return {
    entryId,
    rank: liveRank,
    rankChange,
    teamName,
    detail,
    chip: score?.activeChip ?? null,
    transferPointsCost: score?.transferPointsCost ?? 0,
    minorValue,
    minorTone: pointsChange === 0 ? 'muted' : 'warning',
    majorValue: formatInteger(liveTotal),
    accessibilityLabel: [
      teamName,
      formatOrdinal(liveRank),
      `total ${formatInteger(liveTotal)}`,
      `${baseline ? 'change' : 'gameweek'} ${minorValue}`,
      ...spokenDetails,
      describeRankChange(rankChange),
    ].join(', '),
  };
}
