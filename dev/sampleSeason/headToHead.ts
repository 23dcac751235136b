import { createRange, getItem, sumBy } from './collections';
import { getEntry, type Entry } from './entries';
import { sumNetPoints } from './entryResults';
import type { League } from './leagues';
import { getAveragePoints } from './overallRanks';
import { GAMEWEEK_COUNT } from './schedule';
import type { Snapshot } from './snapshot';

export interface MatchSideResult {
  /** Null for the average score, which completes a league with an odd member count. */
  entry: Entry | null;
  points: number;
  win: number;
  draw: number;
  loss: number;
  total: number;
}

export interface HeadToHeadMatch {
  id: number;
  gameweek: number;
  sides: [MatchSideResult, MatchSideResult];
}

export type HeadToHeadRow = MatchSideResult & { rank: number };

function getParticipants(snapshot: Snapshot, league: League): (Entry | null)[] {
  const entries = league.memberIds.map((id) => getEntry(snapshot.season, id));
  return entries.length % 2 === 0 ? entries : [...entries, null];
}

function createSideResult(
  snapshot: Snapshot,
  gameweek: number,
  entry: Entry | null,
  opponent: Entry | null,
): MatchSideResult {
  const getPoints = (participant: Entry | null): number =>
    participant
      ? sumNetPoints(snapshot, participant, gameweek, gameweek)
      : getAveragePoints(snapshot, gameweek);
  const points = getPoints(entry);
  const outcome = snapshot.isConfirmed(gameweek) ? Math.sign(points - getPoints(opponent)) : null;
  const [win, draw, loss] = [Number(outcome === 1), Number(outcome === 0), Number(outcome === -1)];
  return { entry, points, win, draw, loss, total: 3 * win + draw };
}

export function getHeadToHeadMatches(snapshot: Snapshot, league: League): HeadToHeadMatch[] {
  if (snapshot.currentGameweek < league.startGameweek) return [];
  const participants = getParticipants(snapshot, league);
  const lastIndex = participants.length - 1;
  return createRange(league.startGameweek, GAMEWEEK_COUNT).flatMap((gameweek) => {
    const getParticipant = (index: number): Entry | null =>
      getItem(participants, index === 0 ? 0 : 1 + ((index + gameweek) % lastIndex));
    return createRange(0, participants.length / 2 - 1).map((pairIndex): HeadToHeadMatch => {
      const [first, second] = [getParticipant(pairIndex), getParticipant(lastIndex - pairIndex)];
      return {
        id: 700_000 + gameweek * 10 + pairIndex,
        gameweek,
        sides: [
          createSideResult(snapshot, gameweek, first, second),
          createSideResult(snapshot, gameweek, second, first),
        ],
      };
    });
  });
}

/** Counts confirmed gameweeks only. `skippedGameweekCount` 1 gives the previous standings. */
export function getHeadToHeadRows(
  snapshot: Snapshot,
  league: League,
  skippedGameweekCount = 0,
): HeadToHeadRow[] {
  if (snapshot.currentGameweek < league.startGameweek) return [];
  const sides = getHeadToHeadMatches(snapshot, league)
    .filter(({ gameweek }) => gameweek + skippedGameweekCount <= GAMEWEEK_COUNT)
    .filter(({ gameweek }) => snapshot.isConfirmed(gameweek + skippedGameweekCount))
    .flatMap((match) => match.sides);
  return getParticipants(snapshot, league)
    .map((entry) => {
      const results = sides.filter((side) => side.entry === entry);
      return {
        entry,
        points: sumBy(results, (side) => side.points),
        win: sumBy(results, (side) => side.win),
        draw: sumBy(results, (side) => side.draw),
        loss: sumBy(results, (side) => side.loss),
        total: sumBy(results, (side) => side.total),
      };
    })
    .sort((first, second) => second.total - first.total || second.points - first.points)
    .map((row, index) => ({ ...row, rank: index + 1 }));
}
