import { getFlagProbability } from '@/lib/domain/projections/availability';
import {
  calculateClubRatings,
  calculateFixtureGoals,
  getClubRating,
} from '@/lib/domain/projections/clubRatings';
import {
  addFixturePoints,
  createEmptyPoints,
  createSideForecast,
} from '@/lib/domain/projections/fixturePoints';
import { PARAMETERS, type ModelParameters } from '@/lib/domain/projections/parameters';
import { calculatePlayerRates } from '@/lib/domain/projections/playerRates';
import { collectRecentMinutes } from '@/lib/domain/projections/recentMinutes';
import { calculateSelections } from '@/lib/domain/projections/selection';
import { LONG_APPEARANCE_MINUTES } from '@/lib/domain/scoring/pointsTable';
import { sumBy } from '@/lib/domain/sums';
import type { PointsSource } from '@/types/projection';

import { minimizeLoss } from './minimize';
import type { TrainingGameweek } from './trainingData';

type Loss = () => number;

/** The current season counts for more, because the bonus rules and the squads have changed. */
const CURRENT_SEASON_WEIGHT = 3;
/** The ridge penalty on the weights of the two logistic regressions. */
const RIDGE_WEIGHT = 0.45;
const MIN_PROBABILITY = 1e-4;

const RATE_STAGES = [
  ['goals', 'goals'],
  ['assists', 'assists'],
  ['defence', 'defensiveContribution'],
  ['saves', 'saves'],
  ['bonus', 'bonus'],
] as const;

function getWeight({ inputs }: TrainingGameweek): number {
  return inputs ? CURRENT_SEASON_WEIGHT : 1;
}

function rejectNegative(value: number): number {
  return value < 0 ? Infinity : 0;
}

function calculateRidgePenalty(value: number): number {
  return RIDGE_WEIGHT * value ** 2;
}

function calculatePoissonLoss(mean: number, actual: number): number {
  return mean - actual * Math.log(mean + MIN_PROBABILITY);
}

function calculateLogLoss(probability: number, isTrue: boolean): number {
  return -Math.log(Math.max(MIN_PROBABILITY, isTrue ? probability : 1 - probability));
}

/** The target is the mean of goals and xG, which is less noisy than goals alone. */
function createClubLoss(gameweek: TrainingGameweek, parameters: ModelParameters): Loss {
  const { players, observations } = gameweek;
  const rows = [...new Set(observations.map(({ fixture }) => fixture))].map((fixture) => {
    const getTarget = (clubId: number, score: number | null): number => {
      const club = observations.filter(({ player }) => player.clubId === clubId);
      return ((score ?? 0) + sumBy(club, (row) => row.expectedGoals)) / 2;
    };
    const home = getTarget(fixture.homeClubId, fixture.homeScore);
    return { fixture, home, away: getTarget(fixture.awayClubId, fixture.awayScore) };
  });
  return () => {
    const ratings = calculateClubRatings(players, parameters);
    return sumBy(rows, ({ fixture, home, away }) => {
      const { homeGoals, awayGoals } = calculateFixtureGoals(fixture, ratings, parameters);
      return calculatePoissonLoss(homeGoals, home) + calculatePoissonLoss(awayGoals, away);
    });
  };
}

/** Compares one source of points in appearances of 60 minutes or more, given the minutes played. */
function createRateLoss(
  { players, observations }: TrainingGameweek,
  parameters: ModelParameters,
  source: PointsSource,
): Loss {
  const ratings = calculateClubRatings(players, parameters);
  const appearance = { longProbability: 1, shortProbability: 0 };
  const rows = observations
    .filter(({ stat }) => stat.minutes >= LONG_APPEARANCE_MINUTES)
    .map(({ player, fixture, stat }) => {
      const { homeGoals, awayGoals } = calculateFixtureGoals(fixture, ratings, parameters);
      const side =
        player.clubId === fixture.homeClubId
          ? createSideForecast(homeGoals, awayGoals)
          : createSideForecast(awayGoals, homeGoals);
      const actualPoints = stat.lines.find(({ kind }) => kind === source)?.points ?? 0;
      return { player, side, longMinutes: stat.minutes, actualPoints };
    });
  return () =>
    sumBy(rows, ({ player, side, longMinutes, actualPoints }) => {
      const { id: playerId, clubId, position } = player;
      const rates = calculatePlayerRates(player, getClubRating(ratings, clubId), parameters);
      const model = {
        playerId,
        clubId,
        position,
        rates,
        longMinutes,
        currentAppearance: appearance,
      };
      const points = createEmptyPoints();
      addFixturePoints(points, model, appearance, side, parameters);
      return calculatePoissonLoss(points[source], actualPoints);
    });
}

function createSelectionLoss(
  { inputs, observations }: TrainingGameweek,
  parameters: ModelParameters,
): Loss {
  if (!inputs) return () => 0;
  const recentMinutes = collectRecentMinutes(inputs.liveGameweeks, inputs.fixtures);
  return () => {
    const selections = calculateSelections(inputs.game, inputs.fixtures, recentMinutes, parameters);
    return sumBy(observations, ({ player, stat: { minutes } }) => {
      const { appearanceProbability = 0, longProbability = 0 } = selections.get(player.id) ?? {};
      const availability = getFlagProbability(player);
      const isLong = minutes >= LONG_APPEARANCE_MINUTES;
      return (
        calculateLogLoss(availability * appearanceProbability, minutes > 0) +
        (minutes > 0 ? calculateLogLoss(longProbability, isLong) : 0)
      );
    });
  };
}

/** Fits one group of parameters at a time by maximum likelihood, starting from the current values. */
export function fitParameters(gameweeks: readonly TrainingGameweek[]): ModelParameters {
  const parameters = structuredClone(PARAMETERS);

  function fitGroup(
    values: Record<string, number>,
    createLoss: (gameweek: TrainingGameweek) => Loss,
    calculatePenalty = rejectNegative,
  ): void {
    const terms = gameweeks.map((row) => ({ weight: getWeight(row), getLoss: createLoss(row) }));
    minimizeLoss(values, () => {
      const penalty = sumBy(Object.values(values), calculatePenalty);
      return penalty + sumBy(terms, ({ weight, getLoss }) => weight * getLoss());
    });
  }

  fitGroup(parameters.clubs, (row) => createClubLoss(row, parameters));
  for (const [group, source] of RATE_STAGES) {
    fitGroup(parameters[group], (row) => createRateLoss(row, parameters, source));
  }
  const createLoss = (row: TrainingGameweek): Loss => createSelectionLoss(row, parameters);
  fitGroup(parameters.appearance, createLoss, calculateRidgePenalty);
  fitGroup(parameters.longAppearance, createLoss, calculateRidgePenalty);
  fitGroup(parameters.selection, createLoss);
  return parameters;
}
