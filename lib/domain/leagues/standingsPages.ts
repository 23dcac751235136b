import { findGameweek } from '@/lib/domain/game/gameweeks';
import type { Fixture } from '@/types/fixture';
import type { Game } from '@/types/game';
import type { StandingsPage } from '@/types/league';

export const PAGE_SIZE = 50;

interface Page<Row> {
  generatedAtMs: number;
  rows: readonly Row[];
}

interface MergedRows<Row> {
  /** One row per entry, in the official order. */
  rows: Row[];
  /** Entries on two pages. Each has displaced another entry, which is then on no loaded page. */
  duplicateEntryIds: (number | null)[];
}

/** Ranks move between page requests. The newer response wins for an entry that is on two pages. */
export function mergePages<Row extends { entryId: number | null; sortOrder: number }>(
  pages: readonly Page<Row>[],
): MergedRows<Row> {
  const rowsByEntryId = new Map<number | null, Row>();
  const duplicateEntryIds: (number | null)[] = [];
  const pagesByAge = [...pages].sort((first, second) => first.generatedAtMs - second.generatedAtMs);
  for (const row of pagesByAge.flatMap(({ rows }) => rows)) {
    if (rowsByEntryId.has(row.entryId)) duplicateEntryIds.push(row.entryId);
    rowsByEntryId.set(row.entryId, row);
  }
  return {
    rows: [...rowsByEntryId.values()].sort((first, second) => first.sortOrder - second.sortOrder),
    duplicateEntryIds,
  };
}

/**
 * Whether the rows of `page` count `gameweekId`, which the live total requires. The response names
 * no gameweek, so this is inferred from the time of its calculation.
 *
 * @param fixtures The fixtures of `gameweekId`.
 */
export function isPageOfGameweek(
  page: StandingsPage,
  game: Game,
  gameweekId: number,
  fixtures: readonly Fixture[],
): boolean {
  const calculatedAtMs = page.calculatedAtMs ?? page.generatedAtMs;
  const deadlineMs = findGameweek(game, gameweekId)?.deadlineMs ?? Infinity;
  const nextDeadlineMs = findGameweek(game, gameweekId + 1)?.deadlineMs ?? Infinity;
  if (calculatedAtMs < deadlineMs || calculatedAtMs >= nextDeadlineMs) return false;

  // Points that predate the first kick-off are the previous gameweek's.
  const isBeforeKickoff =
    fixtures.length > 0 &&
    fixtures.every(({ kickoffMs }) => kickoffMs !== null && calculatedAtMs < kickoffMs);
  return !isBeforeKickoff || page.rows.every(({ gameweekPoints }) => gameweekPoints === 0);
}
