import type { Task } from '@/lib/tasks/runInSlices';
import type { MatchModel } from '@/types/projection';
import type { ScoreIndex } from '@/types/score';
import type { Chances, SimulatedTeam, TeamChance } from '@/types/simulation';

import { drawMatch } from './drawMatch';
import { createOutcome, resetOutcome, type PlayerOutcome } from './playerOutcome';
import { createRandom } from './random';
import { listRemainingMatches, type RemainingMatch } from './remainingMatches';
import { createTeamScorer } from './teamScorer';

/** Player draws plus team scores per simulation: fewer players left give more trials. */
const DRAW_BUDGET = 150_000;
/** A standard error of at most 1.6 percentage points. */
const MIN_TRIAL_COUNT = 1000;
const MAX_TRIAL_COUNT = 10_000;

export interface SimulationInputs {
  teams: readonly SimulatedTeam[];
  index: ScoreIndex;
  model: MatchModel;
  seed: number;
}

interface Competitor {
  team: SimulatedTeam;
  calculatePoints: () => number;
  aheadCount: number;
  levelCount: number;
}

function collectOutcomes(
  teams: readonly SimulatedTeam[],
  index: ScoreIndex,
): Map<number, PlayerOutcome> | null {
  const outcomesByPlayerId = new Map<number, PlayerOutcome>();
  for (const { playerId } of teams.flatMap(({ picks }) => picks?.picks ?? [])) {
    const score = index.scoresByPlayerId.get(playerId);
    if (!score) return null;
    if (!outcomesByPlayerId.has(playerId)) outcomesByPlayerId.set(playerId, createOutcome(score));
  }
  return outcomesByPlayerId;
}

function recordLeaders(competitors: readonly Competitor[]): void {
  let topPoints = -Infinity;
  let leaders: Competitor[] = [];
  competitors.forEach((competitor) => {
    const points = competitor.team.basePoints + competitor.calculatePoints();
    if (points > topPoints) leaders = [competitor];
    else if (points === topPoints) leaders.push(competitor);
    topPoints = Math.max(topPoints, points);
  });
  for (const leader of leaders) {
    if (leaders.length === 1) leader.aheadCount += 1;
    else leader.levelCount += 1;
  }
}

function selectTrialCount(matches: readonly RemainingMatch[], teamCount: number): number {
  if (matches.length === 0) return 1;
  const drawsPerTrial = matches.reduce(
    (sum, { home, away }) => sum + home.participants.length + away.participants.length,
    teamCount,
  );
  const trialCount = Math.floor(DRAW_BUDGET / drawsPerTrial);
  return Math.max(MIN_TRIAL_COUNT, Math.min(MAX_TRIAL_COUNT, trialCount));
}

/**
 * Plays the gameweek's remaining minutes many times and counts how often each team ends on top.
 * Returns null when `index` lacks a picked player, because that team has no total.
 */
export function* simulateChances({
  teams,
  index,
  model,
  seed,
}: SimulationInputs): Task<Chances | null> {
  const outcomesByPlayerId = collectOutcomes(teams, index);
  if (!outcomesByPlayerId) return null;

  // Sorted, so that the draws do not depend on the order of `teams`.
  const outcomes = [...outcomesByPlayerId.values()].sort(
    (a, b) => a.score.playerId - b.score.playerId,
  );
  const competitors = teams.map((team): Competitor => {
    const { picks } = team;
    const squad = picks?.picks.flatMap(({ playerId }) => outcomesByPlayerId.get(playerId) ?? []);
    const calculatePoints = picks && squad ? createTeamScorer(picks, squad, index) : () => 0;
    return { team, calculatePoints, aheadCount: 0, levelCount: 0 };
  });
  yield 0;

  const matches = listRemainingMatches(outcomes, index, model);
  const trialCount = selectTrialCount(matches, teams.length);
  const random = createRandom(seed);
  for (let trial = 0; trial < trialCount; trial += 1) {
    yield trial / trialCount;
    outcomes.forEach(resetOutcome);
    matches.forEach((match) => drawMatch(match, random));
    recordLeaders(competitors);
  }

  const byEntryId = new Map<number, TeamChance>();
  for (const { team, aheadCount, levelCount } of competitors) {
    if (team.entryId === null) continue;
    byEntryId.set(team.entryId, {
      aheadProbability: aheadCount / trialCount,
      levelProbability: levelCount / trialCount,
      behindProbability: (trialCount - aheadCount - levelCount) / trialCount,
    });
  }
  return { byEntryId, isSettled: matches.length === 0 };
}

/** The chance of being top, alone or jointly. */
export function getTopProbability({ behindProbability }: TeamChance): number {
  return 1 - behindProbability;
}
