import type { Task } from '@/lib/tasks/runInSlices';

import { findBestDoubleMoves, findBestSingleMoves, type MoveSearch } from './bestMoves';
import {
  countByClubId,
  createPool,
  createShortlist,
  exceedsClubLimit,
  type Candidate,
  type CandidatePool,
  type CandidateSquad,
} from './candidates';
import { scoreSquad } from './vacancyModel';

/**
 * The points per gameweek that a tenth of price is charged in successive rounds. A high charge
 * releases money, and each lower one spends it on the upgrades with the most points for their price.
 */
const PRICE_PENALTIES = [0.08, 0.05, 0.035, 0.025, 0.015, 0];
/** Among squads with equal lineups, this prefers the stronger bench. */
const BENCH_WEIGHT = 0.001;

type SquadSearch = Omit<MoveSearch, 'minPoints' | 'maxResultCount'>;

function createSearch(search: SquadSearch, squad: CandidateSquad): MoveSearch {
  const minPoints = scoreSquad(squad.players, search.gameweeks);
  return { ...search, squad, minPoints, maxResultCount: 1 };
}

function* applySingleMoves(
  search: SquadSearch,
  openingSquad: CandidateSquad,
  pricePenalty: number,
): Task<CandidateSquad> {
  const getAdjustment = ({ totalPoints, priceTenths }: Candidate): number =>
    BENCH_WEIGHT * totalPoints - pricePenalty * search.gameweeks.length * priceTenths;
  let squad = openingSquad;
  while (true) {
    const [betterSquad] = findBestSingleMoves(createSearch(search, squad), getAdjustment);
    if (!betterSquad) return squad;
    squad = betterSquad;
    yield 0;
  }
}

function* applyDoubleMoves(
  search: SquadSearch,
  openingSquad: CandidateSquad,
): Task<CandidateSquad> {
  let squad = openingSquad;
  while (true) {
    const [betterSquad] = yield* findBestDoubleMoves(createSearch(search, squad));
    if (!betterSquad) return squad;
    squad = betterSquad;
  }
}

/** Undefined when two moves cannot bring the squad within the limit. */
function* restoreClubLimit(search: SquadSearch): Task<CandidateSquad | undefined> {
  if (!exceedsClubLimit(countByClubId(search.squad.players))) return search.squad;
  const forcedSearch = { ...search, minPoints: -Infinity, maxResultCount: 1 };
  return findBestSingleMoves(forcedSearch)[0] ?? (yield* findBestDoubleMoves(forcedSearch))[0];
}

/** A member who is sold and bought back never left the squad, and so costs the sell price. */
function includeMembers(pool: CandidatePool, { players }: CandidateSquad): CandidatePool {
  const memberIds = new Set(players.map(({ id }) => id));
  const otherPlayers = Object.values(pool).flatMap((row) =>
    row.filter(({ id }) => !memberIds.has(id)),
  );
  return createPool([...players, ...otherPlayers]);
}

/**
 * A local search with unlimited transfers. Its result cannot be improved by one or two moves.
 * Undefined when no valid squad was found.
 */
export function* rebuildSquad(marketSearch: SquadSearch): Task<CandidateSquad | undefined> {
  const search = { ...marketSearch, pool: includeMembers(marketSearch.pool, marketSearch.squad) };
  const shortlistSearch = { ...search, pool: createShortlist(search.pool, 0) };
  const openingSquad = yield* restoreClubLimit(search);
  if (!openingSquad) return undefined;

  let squad = openingSquad;
  for (const pricePenalty of PRICE_PENALTIES) {
    squad = yield* applySingleMoves(shortlistSearch, squad, pricePenalty);
  }
  squad = yield* applyDoubleMoves(shortlistSearch, squad);
  squad = yield* applyDoubleMoves(search, squad);
  return yield* applySingleMoves(search, squad, 0);
}
