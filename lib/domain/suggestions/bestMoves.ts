import { MAX_PLAYERS_PER_CLUB } from '@/lib/domain/squad/clubLimit';
import type { Task } from '@/lib/tasks/runInSlices';

import {
  countByClubId,
  exceedsClubLimit,
  omitCandidates,
  type Candidate,
  type CandidatePool,
  type CandidateSquad,
} from './candidates';
import { omitDominatedCandidates } from './dominance';
import {
  createVacancyModel,
  NO_POINTS,
  rankSquad,
  scorePurchases,
  type SearchGameweek,
  type VacancyModel,
} from './vacancyModel';

export interface MoveSearch {
  squad: CandidateSquad;
  pool: CandidatePool;
  /** Members who cannot be sold. */
  retainedIds: ReadonlySet<number>;
  /** The new squad is scored unchanged through these. */
  gameweeks: readonly SearchGameweek[];
  /** A result must score more than this. */
  minPoints: number;
  maxResultCount: number;
}

export interface ScoredSquad extends CandidateSquad {
  points: number;
}

interface SquadSummary {
  bankTenths: number;
  /** By club id. */
  clubCounts: readonly number[];
  isOverClubLimit: boolean;
}

interface Vacancies {
  sales: readonly Candidate[];
  model: VacancyModel;
  budgetTenths: number;
  /** Without `sales`, by club id. */
  clubCounts: readonly number[];
}

interface Purchases {
  players: Candidate[];
  points: number;
}

/** Absorbs rounding error, so that the first of equal results is chosen. */
export const POINTS_TOLERANCE = 1e-6;

function hasClubCapacity({ clubCounts }: Vacancies, clubId: number, playerCount: number): boolean {
  return (clubCounts[clubId] ?? 0) + playerCount <= MAX_PLAYERS_PER_CLUB;
}

function summarizeSquad({ players, bankTenths }: CandidateSquad): SquadSummary {
  const clubCounts = countByClubId(players);
  return { bankTenths, clubCounts, isOverClubLimit: exceedsClubLimit(clubCounts) };
}

/** Null when the remaining players exceed the club limit, which no transfer may leave. */
function createVacancies(
  squad: SquadSummary,
  sales: readonly Candidate[],
  model: VacancyModel,
): Vacancies | null {
  const clubCounts = squad.clubCounts.slice();
  let budgetTenths = squad.bankTenths;
  for (const { clubId, priceTenths } of sales) {
    clubCounts[clubId] = (clubCounts[clubId] ?? 0) - 1;
    budgetTenths += priceTenths;
  }
  if (squad.isOverClubLimit && exceedsClubLimit(clubCounts)) return null;
  return { sales, model, budgetTenths, clubCounts };
}

function getPointsToBeat(search: MoveSearch, results: readonly ScoredSquad[]): number {
  return (results[search.maxResultCount - 1]?.points ?? search.minPoints) + POINTS_TOLERANCE;
}

function addResult(
  search: MoveSearch,
  results: readonly ScoredSquad[],
  { sales, budgetTenths }: Vacancies,
  { players, points }: Purchases,
): ScoredSquad[] {
  const result = {
    players: [...search.squad.players.filter((player) => !sales.includes(player)), ...players],
    bankTenths: players.reduce((sum, { priceTenths }) => sum - priceTenths, budgetTenths),
    points,
  };
  return [...results, result].sort((a, b) => b.points - a.points).slice(0, search.maxResultCount);
}

function listSellablePlayers({ squad, retainedIds }: MoveSearch): Candidate[] {
  return squad.players.filter(({ id }) => !retainedIds.has(id));
}

function getUnownedPool({ squad, pool }: MoveSearch): CandidatePool {
  return omitCandidates(pool, new Set(squad.players.map(({ id }) => id)));
}

/**
 * The best squads that one move reaches, best first and at most one per sale.
 *
 * @param getAdjustment Points added for buying a player and subtracted for selling one.
 */
export function findBestSingleMoves(
  search: MoveSearch,
  getAdjustment: (player: Candidate) => number = () => 0,
): ScoredSquad[] {
  const rankedSquad = rankSquad(search.squad.players, search.gameweeks);
  const summary = summarizeSquad(search.squad);
  const pool = getUnownedPool(search);
  let results: ScoredSquad[] = [];

  for (const sale of listSellablePlayers(search)) {
    const vacancies = createVacancies(summary, [sale], createVacancyModel(rankedSquad, sale));
    if (!vacancies) continue;
    const saleAdjustment = getAdjustment(sale);
    let pointsToBeat = getPointsToBeat(search, results);
    let best: Purchases | null = null;
    for (const player of pool[sale.position]) {
      if (player.priceTenths > vacancies.budgetTenths) break;
      const points =
        scorePurchases(vacancies.model, player.points, NO_POINTS) +
        getAdjustment(player) -
        saleAdjustment;
      if (points <= pointsToBeat || !hasClubCapacity(vacancies, player.clubId, 1)) continue;
      best = { players: [player], points };
      pointsToBeat = points + POINTS_TOLERANCE;
    }
    if (best) results = addResult(search, results, vacancies, best);
  }
  return results;
}

interface SecondPurchase {
  player: Candidate;
  /** What the player adds while the first vacancy is empty. Filling it can only lower this. */
  maxGain: number;
  /** The highest `maxGain` of this and all earlier rows. */
  prefixMaxGain: number;
}

function listSecondPurchases(
  vacancies: Vacancies,
  players: readonly Candidate[],
  maxPriceTenths: number,
): SecondPurchase[] {
  const vacantPoints = scorePurchases(vacancies.model, NO_POINTS, NO_POINTS);
  const rows: SecondPurchase[] = [];
  let prefixMaxGain = 0;
  for (const player of players) {
    if (player.priceTenths > maxPriceTenths) break;
    if (!hasClubCapacity(vacancies, player.clubId, 1)) continue;
    const maxGain = scorePurchases(vacancies.model, NO_POINTS, player.points) - vacantPoints;
    if (maxGain > prefixMaxGain) prefixMaxGain = maxGain;
    rows.push({ player, maxGain, prefixMaxGain });
  }
  return rows;
}

/** Branch and bound: a pair is scored only when the sum of its separate gains could be the best. */
function findBestPurchasePair(
  vacancies: Vacancies,
  firstPlayers: readonly Candidate[],
  secondPlayers: readonly Candidate[],
  minPoints: number,
): Purchases | null {
  const { model, budgetTenths } = vacancies;
  const maxPriceTenths = budgetTenths - (firstPlayers[0]?.priceTenths ?? Infinity);
  const affordableRows = listSecondPurchases(vacancies, secondPlayers, maxPriceTenths);
  let pointsToBeat = minPoints;
  let best: Purchases | null = null;

  for (const first of firstPlayers) {
    let lastRow = affordableRows[affordableRows.length - 1];
    while (lastRow && first.priceTenths + lastRow.player.priceTenths > budgetTenths) {
      affordableRows.pop();
      lastRow = affordableRows[affordableRows.length - 1];
    }
    if (!lastRow) break;
    const firstPoints = scorePurchases(model, first.points, NO_POINTS);
    if (firstPoints + lastRow.prefixMaxGain <= pointsToBeat) continue;
    if (!hasClubCapacity(vacancies, first.clubId, 1)) continue;

    for (const { player: second, maxGain } of affordableRows) {
      if (firstPoints + maxGain <= pointsToBeat || second === first) continue;
      if (second.clubId === first.clubId && !hasClubCapacity(vacancies, first.clubId, 2)) continue;
      const points = scorePurchases(model, first.points, second.points);
      if (points <= pointsToBeat) continue;
      best = { players: [first, second], points };
      pointsToBeat = points + POINTS_TOLERANCE;
    }
  }
  return best;
}

/** The best squads that two moves reach, best first and at most one per pair of sales. */
export function* findBestDoubleMoves(search: MoveSearch): Task<ScoredSquad[]> {
  const rankedSquad = rankSquad(search.squad.players, search.gameweeks);
  const summary = summarizeSquad(search.squad);
  const pool = omitDominatedCandidates(
    getUnownedPool(search),
    search.gameweeks,
    summary.clubCounts,
  );
  const sellablePlayers = listSellablePlayers(search);
  let results: ScoredSquad[] = [];

  for (const [index, firstSale] of sellablePlayers.entries()) {
    for (const secondSale of sellablePlayers.slice(0, index)) {
      const model = createVacancyModel(rankedSquad, firstSale, secondSale);
      const vacancies = createVacancies(summary, [firstSale, secondSale], model);
      if (!vacancies) continue;
      const best = findBestPurchasePair(
        vacancies,
        pool[firstSale.position],
        pool[secondSale.position],
        getPointsToBeat(search, results),
      );
      if (best) results = addResult(search, results, vacancies, best);
    }
    yield index / sellablePlayers.length;
  }
  return results;
}
