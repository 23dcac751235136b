import { sumBy } from '../collections';
import type { Entry } from '../entries';
import { findEntryResult, getEntryResults, sumNetPoints, type EntryResult } from '../entryResults';
import type { Lineup, LineupResult } from '../lineup';
import {
  getGameweekRank,
  getOverallRank,
  getPercentileRank,
  TOTAL_ENTRY_COUNT,
} from '../overallRanks';
import { getPrice, POSITION_RULES } from '../players';
import { createRandom } from '../random';
import { getDeadlineMs } from '../schedule';
import type { Snapshot } from '../snapshot';
import { formatPreciseTimestamp, HOUR_MS, MINUTE_MS } from '../time';

export function calculateTeamValue({ squad, gameweek }: EntryResult): number {
  return squad.bank + sumBy(squad.holdings, ({ player }) => getPrice(player, gameweek));
}

function getDecisionTimeMs({ season }: Snapshot, gameweek: number): number {
  return getDeadlineMs(season.firstSaturdayMs, gameweek) - 3 * HOUR_MS;
}

/** Lags like the service: `points` updates after the last match, totals at confirmation. */
function formatHistoryRow(snapshot: Snapshot, entry: Entry, result: EntryResult): object {
  const { gameweek, score } = result;
  const hasEnded = snapshot.season
    .getFixtures(gameweek)
    .every((fixture) => snapshot.getFixtureState(fixture).hasEnded);
  const totalGameweek = snapshot.isConfirmed(gameweek) ? gameweek : gameweek - 1;
  const rank = hasEnded ? getGameweekRank(snapshot, entry, gameweek) : null;
  const overallRank = getOverallRank(snapshot, entry, totalGameweek) || null;
  return {
    event: gameweek,
    points: hasEnded ? score.points : 0,
    total_points: sumNetPoints(snapshot, entry, 1, totalGameweek),
    rank,
    rank_sort: rank,
    percentile_rank: rank && getPercentileRank(rank, TOTAL_ENTRY_COUNT),
    overall_rank: overallRank,
    overall_rank_percentage: overallRank && formatRankPercentage(overallRank),
    bank: result.squad.bank,
    value: calculateTeamValue(result),
    event_transfers: result.countedTransferCount,
    event_transfers_cost: result.transferPointsCost,
    points_on_bench: hasEnded ? score.benchPoints : 0,
  };
}

function formatRankPercentage(rank: number): string {
  return String(Math.ceil((100 * rank) / TOTAL_ENTRY_COUNT));
}

function formatPicks(lineup: Lineup, score: LineupResult): object[] {
  return score.players.map((player, index) => ({
    element: player.id,
    position: index + 1,
    multiplier: score.multipliers[index],
    is_captain: player === lineup.captain,
    is_vice_captain: player === lineup.viceCaptain,
    element_type: POSITION_RULES[player.position].elementType,
  }));
}

export function createPicksResponse(
  snapshot: Snapshot,
  entry: Entry,
  gameweek: number,
): object | undefined {
  const result = findEntryResult(snapshot, entry, gameweek);
  if (!result) return undefined;
  return {
    active_chip: result.chip,
    automatic_subs: result.score.substitutions.map(({ playerIn, playerOut }) => ({
      entry: entry.id,
      element_in: playerIn.id,
      element_out: playerOut.id,
      event: gameweek,
    })),
    entry_history: formatHistoryRow(snapshot, entry, result),
    picks: formatPicks(result.lineup, result.score),
  };
}

export function createHistoryResponse(snapshot: Snapshot, entry: Entry): object {
  const results = getEntryResults(snapshot, entry);
  const pastSeasonOffsets = entry.startGameweek === 1 ? [3, 2, 1] : [];
  return {
    current: results.map((result) => formatHistoryRow(snapshot, entry, result)),
    past: pastSeasonOffsets.map((offset) => {
      const year = snapshot.season.startYear - offset;
      const rank = createRandom(entry.id, year).getInteger(80_000, 3_000_000);
      return {
        season_name: `${year}/${(year + 1) % 100}`,
        total_points: Math.round(2480 - rank / 8000),
        rank,
        rank_percentage: formatRankPercentage(rank),
      };
    }),
    chips: results
      .filter(({ chip }) => chip !== null)
      .map(({ chip, gameweek }) => ({
        name: chip,
        time: formatPreciseTimestamp(getDecisionTimeMs(snapshot, gameweek)),
        event: gameweek,
      })),
  };
}

export function createTransfersResponse(snapshot: Snapshot, entry: Entry): object[] {
  return getEntryResults(snapshot, entry)
    .flatMap(({ gameweek, transfers }) =>
      transfers.map((transfer, index) => ({
        element_in: transfer.playerIn.id,
        element_in_cost: transfer.purchasePrice,
        element_out: transfer.playerOut.id,
        element_out_cost: transfer.sellingPrice,
        entry: entry.id,
        event: gameweek,
        time: formatPreciseTimestamp(getDecisionTimeMs(snapshot, gameweek) + index * MINUTE_MS),
      })),
    )
    .reverse();
}
