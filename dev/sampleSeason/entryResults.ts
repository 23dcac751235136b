import { createRange, memoize, sumBy } from './collections';
import type { Entry, EntryGameweek } from './entries';
import { scoreLineup, type LineupResult } from './lineup';
import type { Snapshot } from './snapshot';

export type EntryResult = EntryGameweek & { score: LineupResult };

const getResultCache = memoize((snapshot: Snapshot) =>
  memoize((entry: Entry) =>
    createRange(entry.startGameweek, snapshot.currentGameweek).map((gameweek): EntryResult => {
      const decisions = entry.getGameweek(gameweek);
      const score = scoreLineup(
        decisions.lineup,
        decisions.chip,
        snapshot.getScores(gameweek),
        snapshot.isConfirmed(gameweek),
      );
      return { ...decisions, score };
    }),
  ),
);

/** One result per gameweek that the entry has entered, oldest first. */
export function getEntryResults(snapshot: Snapshot, entry: Entry): EntryResult[] {
  return getResultCache(snapshot)(entry);
}

export function findEntryResult(
  snapshot: Snapshot,
  entry: Entry,
  gameweek: number,
): EntryResult | undefined {
  return getEntryResults(snapshot, entry)[gameweek - entry.startGameweek];
}

/** Points from `firstGameweek` to `lastGameweek`, less transfer costs. */
export function sumNetPoints(
  snapshot: Snapshot,
  entry: Entry,
  firstGameweek: number,
  lastGameweek: number,
): number {
  return sumBy(getEntryResults(snapshot, entry), ({ gameweek, score, transferPointsCost }) =>
    gameweek >= firstGameweek && gameweek <= lastGameweek ? score.points - transferPointsCost : 0,
  );
}
