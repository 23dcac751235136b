import {
  ASSIST_POINTS,
  CLEAN_SHEET_POINTS,
  DEFENSIVE_ACTION_THRESHOLDS,
  DEFENSIVE_CONTRIBUTION_POINTS,
  GOAL_POINTS,
  GOALS_CONCEDED_PER_DEDUCTION,
  GOALS_CONCEDED_POINTS,
  LONG_APPEARANCE_POINTS,
  MATCH_MINUTES,
  SAVES_PER_POINT,
  SHORT_APPEARANCE_POINTS,
  YELLOW_CARD_POINTS,
} from '@/lib/domain/scoring/pointsTable';
import type { Appearance, PlayerModel, PointsBySource } from '@/types/projection';

import type { ModelParameters } from './parameters';
import { calculateExpectedGroupCount, calculateLogistic } from './statistics';

/** The mean length of an appearance of 1 to 59 minutes. */
export const SHORT_MINUTES = 22;

/** One club's side of a fixture, over 90 minutes. */
export interface SideForecast {
  goalsFor: number;
  goalsAgainst: number;
  deductionCount: number;
}

export function createSideForecast(goalsFor: number, goalsAgainst: number): SideForecast {
  return {
    goalsFor,
    goalsAgainst,
    deductionCount: calculateExpectedGroupCount(goalsAgainst, GOALS_CONCEDED_PER_DEDUCTION),
  };
}

export function createEmptyPoints(): PointsBySource {
  return {
    minutes: 0,
    goals: 0,
    assists: 0,
    cleanSheet: 0,
    goalsConceded: 0,
    saves: 0,
    defensiveContribution: 0,
    bonus: 0,
    yellowCards: 0,
  };
}

export function calculateExpectedMinutes(player: PlayerModel, appearance: Appearance): number {
  return (
    appearance.longProbability * player.longMinutes + appearance.shortProbability * SHORT_MINUTES
  );
}

export function calculateSavesPer90(
  player: PlayerModel,
  goalsAgainst: number,
  { clubs, saves }: ModelParameters,
): number {
  return player.rates.savesPer90 * (goalsAgainst / clubs.averageGoals) ** saves.attackExponent;
}

/** The probability of reaching the threshold of defensive actions in a long appearance. */
export function calculateContributionProbability(
  { position, rates, longMinutes }: PlayerModel,
  { defence }: ModelParameters,
): number {
  if (position === 'GK') return 0;
  const actionCount = (rates.defensiveActionsPer90 * longMinutes) / MATCH_MINUTES;
  const ratio = actionCount / DEFENSIVE_ACTION_THRESHOLDS[position];
  return calculateLogistic(defence.slope * Math.log(ratio / defence.midpoint));
}

/** The mean bonus that comes with the given points. */
export function calculateBonusFromReturns(
  goalPoints: number,
  assistPoints: number,
  cleanSheetPoints: number,
  { bonus }: ModelParameters,
): number {
  return (
    goalPoints * bonus.perGoalPoint +
    assistPoints * bonus.perAssistPoint +
    cleanSheetPoints * bonus.perCleanSheetPoint
  );
}

/** Adds the player's expected points in one fixture to `points`. */
export function addFixturePoints(
  points: PointsBySource,
  player: PlayerModel,
  appearance: Appearance,
  side: SideForecast,
  parameters: ModelParameters,
): void {
  const { position, rates } = player;
  const { longProbability, shortProbability } = appearance;
  const matchShare = calculateExpectedMinutes(player, appearance) / MATCH_MINUTES;
  const longShare = player.longMinutes / MATCH_MINUTES;

  const goals = matchShare * side.goalsFor * rates.goalShare * GOAL_POINTS[position];
  const assists = matchShare * side.goalsFor * rates.assistShare * ASSIST_POINTS;
  const cleanSheet =
    longProbability * Math.exp(-side.goalsAgainst * longShare) * CLEAN_SHEET_POINTS[position];

  points.minutes +=
    longProbability * LONG_APPEARANCE_POINTS + shortProbability * SHORT_APPEARANCE_POINTS;
  points.goals += goals;
  points.assists += assists;
  points.cleanSheet += cleanSheet;
  points.goalsConceded += matchShare * side.deductionCount * GOALS_CONCEDED_POINTS[position];
  points.yellowCards += matchShare * rates.yellowCardsPer90 * YELLOW_CARD_POINTS;
  points.defensiveContribution +=
    longProbability *
    calculateContributionProbability(player, parameters) *
    DEFENSIVE_CONTRIBUTION_POINTS;
  points.bonus +=
    matchShare * rates.bonusPer90 +
    calculateBonusFromReturns(goals, assists, cleanSheet, parameters);
  if (position === 'GK') {
    const saveCount = calculateSavesPer90(player, side.goalsAgainst, parameters);
    points.saves += matchShare * calculateExpectedGroupCount(saveCount, SAVES_PER_POINT);
  }
}
