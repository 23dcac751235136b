import { calculateFixtureGoals } from '@/lib/domain/projections/clubRatings';
import {
  calculateContributionProbability,
  calculateSavesPer90,
  SHORT_MINUTES,
} from '@/lib/domain/projections/fixturePoints';
import { PARAMETERS } from '@/lib/domain/projections/parameters';
import { calculatePoissonTail } from '@/lib/domain/projections/statistics';
import {
  calculateAppearancePoints,
  calculateConcessionPoints,
  CLEAN_SHEET_POINTS,
  DEFENSIVE_ACTION_THRESHOLDS,
  LONG_APPEARANCE_MINUTES,
  MATCH_MINUTES,
} from '@/lib/domain/scoring/pointsTable';
import type { DetailedFixture } from '@/types/fixture';
import type { MatchModel, PlayerModel } from '@/types/projection';
import type { PlayerScore, ScoreIndex } from '@/types/score';

import { findLine, getMatchMinute, isOnPitch } from './matchProgress';
import type { PlayerOutcome } from './playerOutcome';

/** The clock stops at 90, so a match that has not ended always has added time left. */
const MIN_REMAINING_MINUTES = 3;

/** One way in which a player can take part in the rest of a match. */
export interface Role {
  probability: number;
  fromMinute: number;
  toMinute: number;
  contributionProbability: number;
}

/** A player who can still score in one fixture. */
export interface Participant {
  outcome: PlayerOutcome;
  model: PlayerModel;
  /** Mutually exclusive. The remaining probability is no further minutes. */
  roles: Role[];
  savesPer90: number;

  // The figures so far.
  minutes: number;
  concededCount: number;
  saveCount: number;
  /** The points for minutes, the clean sheet and goals conceded, which the draw replaces. */
  replacedPoints: number;
  bonus: number;

  // The current trial.
  role: Role | null;
  drawnConcededCount: number;
  drawnGoalCount: number;
  drawnAssistCount: number;
}

export interface Side {
  /** The mean number of goals in the remaining minutes. */
  remainingGoals: number;
  participants: Participant[];
}

export interface RemainingMatch {
  fromMinute: number;
  home: Side;
  away: Side;
}

/** A what-if event can give a player minutes before kick-off, which makes an appearance certain. */
function listKickoffRoles(model: PlayerModel, hasMinutes: boolean): Role[] {
  const { longProbability, shortProbability } = model.currentAppearance;
  return [
    {
      probability: hasMinutes ? 1 - shortProbability : longProbability,
      fromMinute: 0,
      toMinute: model.longMinutes,
      contributionProbability: calculateContributionProbability(model, PARAMETERS),
    },
    {
      probability: shortProbability,
      fromMinute: MATCH_MINUTES - SHORT_MINUTES,
      toMinute: MATCH_MINUTES,
      contributionProbability: 0,
    },
  ];
}

function createSubstituteRole({ currentAppearance }: PlayerModel, minute: number): Role {
  const { longProbability, shortProbability } = currentAppearance;
  const remainingMinutes = Math.min(SHORT_MINUTES, MATCH_MINUTES - minute);
  const probabilityAtKickoff = shortProbability > 0 ? shortProbability / (1 - longProbability) : 0;
  return {
    probability: (probabilityAtKickoff * remainingMinutes) / SHORT_MINUTES,
    fromMinute: MATCH_MINUTES - remainingMinutes,
    toMinute: MATCH_MINUTES,
    contributionProbability: 0,
  };
}

function createOnPitchRole(model: PlayerModel, fixture: DetailedFixture, minute: number): Role {
  const actions = fixture.stats.defensiveActions.find((row) => row.playerId === model.playerId);
  const missingCount = DEFENSIVE_ACTION_THRESHOLDS[model.position] - (actions?.value ?? 0);
  const remainingShare = 1 - minute / MATCH_MINUTES;
  return {
    probability: 1,
    fromMinute: minute,
    toMinute: MATCH_MINUTES,
    contributionProbability: calculatePoissonTail(
      model.rates.defensiveActionsPer90 * remainingShare,
      missingCount,
    ),
  };
}

/** The player's own figures decide, because the score can come from a newer or older response. */
function countConceded(score: PlayerScore, fixtureId: number, clubConcededCount: number): number {
  const deductionLine = findLine(score, fixtureId, 'goalsConceded');
  if (deductionLine) return deductionLine.value;
  if (findLine(score, fixtureId, 'cleanSheet')) return 0;

  const minutes = findLine(score, fixtureId, 'minutes')?.value ?? 0;
  if (minutes >= LONG_APPEARANCE_MINUTES && CLEAN_SHEET_POINTS[score.position] > 0) return 1;
  return Math.min(clubConcededCount, 1);
}

function prepareMatch(
  fixture: DetailedFixture,
  outcomes: readonly PlayerOutcome[],
  index: ScoreIndex,
  matchModel: MatchModel,
): RemainingMatch {
  const matchMinute = getMatchMinute(index, fixture);
  const fromMinute = Math.min(matchMinute, MATCH_MINUTES - MIN_REMAINING_MINUTES);
  const remainingShare = 1 - fromMinute / MATCH_MINUTES;
  const { homeGoals, awayGoals } = calculateFixtureGoals(
    fixture,
    matchModel.ratingsByClubId,
    PARAMETERS,
  );
  const home: Side = { remainingGoals: homeGoals * remainingShare, participants: [] };
  const away: Side = { remainingGoals: awayGoals * remainingShare, participants: [] };

  function listRoles(score: PlayerScore, model: PlayerModel, minutes: number): Role[] {
    if (matchMinute === 0) return listKickoffRoles(model, minutes > 0);
    if (minutes === 0) return [createSubstituteRole(model, fromMinute)];
    if (!isOnPitch(score, fixture.id, matchMinute)) return [];
    const role = createOnPitchRole(model, fixture, fromMinute);
    if (findLine(score, fixture.id, 'defensiveContribution')) role.contributionProbability = 0;
    return [role];
  }

  for (const outcome of outcomes) {
    const { score } = outcome;
    const model = matchModel.playersById.get(score.playerId);
    if (!model || !score.fixtureIds.includes(fixture.id)) continue;

    const isHome = model.clubId === fixture.homeClubId;
    const minutes = findLine(score, fixture.id, 'minutes')?.value ?? 0;
    const clubConcededCount = (isHome ? fixture.awayScore : fixture.homeScore) ?? 0;
    const concededCount = countConceded(score, fixture.id, clubConcededCount);
    (isHome ? home : away).participants.push({
      outcome,
      model,
      roles: listRoles(score, model, minutes),
      savesPer90: calculateSavesPer90(model, isHome ? awayGoals : homeGoals, PARAMETERS),
      minutes,
      concededCount,
      saveCount: findLine(score, fixture.id, 'saves')?.value ?? 0,
      replacedPoints:
        calculateAppearancePoints(minutes) +
        calculateConcessionPoints(score.position, minutes, concededCount),
      bonus: index.bonusByFixtureId.get(fixture.id)?.get(score.playerId) ?? 0,
      role: null,
      drawnConcededCount: 0,
      drawnGoalCount: 0,
      drawnAssistCount: 0,
    });
  }
  return { fromMinute, home, away };
}

/** The matches that have not ended and that involve one of `outcomes`' players. */
export function listRemainingMatches(
  outcomes: readonly PlayerOutcome[],
  index: ScoreIndex,
  matchModel: MatchModel,
): RemainingMatch[] {
  return [...index.fixturesById.values()]
    .filter((fixture) => !fixture.hasEnded)
    .map((fixture) => prepareMatch(fixture, outcomes, index, matchModel))
    .filter(({ home, away }) => home.participants.length + away.participants.length > 0);
}
