import type { Task } from '@/lib/tasks/runInSlices';

import {
  findBestDoubleMoves,
  findBestSingleMoves,
  type MoveSearch,
  type ScoredSquad,
} from './bestMoves';
import { omitCandidates, subtractSquad, type CandidateSquad } from './candidates';

/** The least gain that justifies a third move of a gameweek, or any move of a later gameweek. */
export const MIN_MOVE_GAIN = 0.5;

/** `squad` after the best further move. It does not undo a move made since `search.squad`. */
function extendMoves(search: MoveSearch, squad: ScoredSquad): ScoredSquad | undefined {
  const listIds = (from: CandidateSquad, other: CandidateSquad): number[] =>
    subtractSquad(from, other).map(({ id }) => id);
  return findBestSingleMoves({
    squad,
    pool: omitCandidates(search.pool, new Set(listIds(search.squad, squad))),
    retainedIds: new Set([...search.retainedIds, ...listIds(squad, search.squad)]),
    gameweeks: search.gameweeks,
    minPoints: squad.points + MIN_MOVE_GAIN,
    maxResultCount: 1,
  })[0];
}

/**
 * The best squads for each number of moves from 1 to `maxMoveCount`. One and two moves are searched
 * exactly. Further moves are added to the best pair one at a time.
 *
 * @param minSecondMoveGain By how much two moves must beat the best single move.
 */
export function* listTransferOptions(
  search: MoveSearch,
  maxMoveCount: number,
  minSecondMoveGain: number,
): Task<ScoredSquad[]> {
  if (maxMoveCount < 1) return [];
  const singles = findBestSingleMoves(search);
  if (maxMoveCount < 2) return singles;

  const minPoints = (singles[0]?.points ?? search.minPoints) + minSecondMoveGain;
  const doubles = yield* findBestDoubleMoves({ ...search, minPoints });
  const options = [...singles, ...doubles];
  let squad = doubles[0];
  for (let moveCount = 3; squad && moveCount <= maxMoveCount; moveCount += 1) {
    squad = extendMoves(search, squad);
    if (squad) options.push(squad);
    yield 1;
  }
  return options;
}
