import { getCaptainPoints } from '@/lib/domain/projections/bestLineup';
import {
  calculateSquadPoints,
  getCaptainBonusMultiplier,
} from '@/lib/domain/projections/squadPoints';
import type { ChipName } from '@/types/game';
import type { Position } from '@/types/player';

import { mapPositions, sumValues, type Candidate } from './candidates';

export interface SearchGameweek {
  /** Into `Candidate.points`. */
  index: number;
  chip: ChipName | null;
}

export interface RankedGameweek extends SearchGameweek {
  ranked: Record<Position, number[]>;
}

/**
 * One gameweek of a squad with up to two vacancies. Its best lineup holds neither purchase, one of
 * them or both, so four sums over the remaining players give its points for any purchases.
 */
interface VacancyGameweek {
  index: number;
  pointsBesideNeither: number;
  pointsBesideFirst: number;
  pointsBesideSecond: number;
  pointsBesideBoth: number;
  /** Of the best remaining player. */
  captainPoints: number;
  captainBonusMultiplier: number;
}

export type VacancyModel = readonly VacancyGameweek[];

/** The `points` of a vacancy that is left empty. */
export const NO_POINTS: readonly number[] = [0, 0, 0, 0, 0];

/** Above any real expected points, so that a player with this many starts and is captain. */
const PROBE_POINTS = 1000;

export function rankSquad(
  players: readonly Candidate[],
  gameweeks: readonly SearchGameweek[],
): RankedGameweek[] {
  const playersByPosition = mapPositions((position) =>
    players.filter((player) => player.position === position),
  );
  return gameweeks.map(({ index, chip }) => ({
    index,
    chip,
    ranked: mapPositions((position) =>
      playersByPosition[position].map(({ points }) => points[index] ?? 0).sort((a, b) => b - a),
    ),
  }));
}

/** The points of a squad that stays unchanged through `gameweeks`. */
export function scoreSquad(
  players: readonly Candidate[],
  gameweeks: readonly SearchGameweek[],
): number {
  return sumValues(
    rankSquad(players, gameweeks).map(({ ranked, chip }) => calculateSquadPoints(ranked, chip)),
  );
}

type Ranked = RankedGameweek['ranked'];

function replacePosition({ GK, DEF, MID, FWD }: Ranked, position: Position, row: number[]): Ranked {
  const result = { GK, DEF, MID, FWD };
  result[position] = row;
  return result;
}

/** Replaces `player` with a vacancy of 0 points, which ranks last. */
function createVacancy(ranked: Ranked, player: Candidate, gameweekIndex: number): Ranked {
  const row = ranked[player.position];
  const playerIndex = row.indexOf(player.points[gameweekIndex] ?? 0);
  const newRow: number[] = [];
  for (let index = 0; index < row.length; index += 1) {
    newRow[index] = row[index < playerIndex ? index : index + 1] ?? 0;
  }
  return replacePosition(ranked, player.position, newRow);
}

/** Replaces the last player of `position`, a vacancy, with a player of `PROBE_POINTS`. */
function insertProbe(ranked: Ranked, position: Position): Ranked {
  const row = ranked[position];
  const newRow = [PROBE_POINTS];
  for (let index = 1; index < row.length; index += 1) newRow[index] = row[index - 1] ?? 0;
  return replacePosition(ranked, position, newRow);
}

export function createVacancyModel(
  squad: readonly RankedGameweek[],
  firstSale: Candidate,
  secondSale?: Candidate,
): VacancyModel {
  return squad.map(({ index, chip, ranked }) => {
    const withoutFirst = createVacancy(ranked, firstSale, index);
    const remainder = secondSale ? createVacancy(withoutFirst, secondSale, index) : withoutFirst;
    const withFirst = insertProbe(remainder, firstSale.position);
    const captainPoints = getCaptainPoints(remainder);
    const captainBonusMultiplier = getCaptainBonusMultiplier(chip);
    const probeCaptainPoints = (1 + captainBonusMultiplier) * PROBE_POINTS;

    return {
      index,
      pointsBesideNeither:
        calculateSquadPoints(remainder, chip) - captainBonusMultiplier * captainPoints,
      pointsBesideFirst: calculateSquadPoints(withFirst, chip) - probeCaptainPoints,
      pointsBesideSecond: secondSale
        ? calculateSquadPoints(insertProbe(remainder, secondSale.position), chip) -
          probeCaptainPoints
        : -Infinity,
      pointsBesideBoth: secondSale
        ? calculateSquadPoints(insertProbe(withFirst, secondSale.position), chip) -
          probeCaptainPoints -
          PROBE_POINTS
        : -Infinity,
      captainPoints,
      captainBonusMultiplier,
    };
  });
}

/**
 * `scoreSquad` of the squad whose vacancies are filled by players with these points. This is the
 * search's inner loop, where a comparison is several times faster on Hermes than `Math.max`.
 */
export function scorePurchases(
  model: VacancyModel,
  firstPoints: readonly number[],
  secondPoints: readonly number[],
): number {
  let totalPoints = 0;
  for (const gameweek of model) {
    const first = firstPoints[gameweek.index] ?? 0;
    const second = secondPoints[gameweek.index] ?? 0;
    const withFirst = gameweek.pointsBesideFirst + first;
    const withSecond = gameweek.pointsBesideSecond + second;
    const withBoth = gameweek.pointsBesideBoth + first + second;

    let lineupPoints = gameweek.pointsBesideNeither;
    if (withFirst > lineupPoints) lineupPoints = withFirst;
    if (withSecond > lineupPoints) lineupPoints = withSecond;
    if (withBoth > lineupPoints) lineupPoints = withBoth;
    let { captainPoints } = gameweek;
    if (first > captainPoints) captainPoints = first;
    if (second > captainPoints) captainPoints = second;
    totalPoints += lineupPoints + gameweek.captainBonusMultiplier * captainPoints;
  }
  return totalPoints;
}
