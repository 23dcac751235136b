import type { StatusTone } from '@/constants/colorThemes';
import type { Planner } from '@/hooks/transfers/usePlanner';
import type { StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { findStepProblem } from '@/lib/domain/plans/planProblems';
import type { GameIndex } from '@/types/game';

import { describeStepProblem } from './describePlan';

export interface SubmitBlock {
  reason: string;
  tone: StatusTone;
}

/** Why the gameweek on screen cannot be submitted, apart from having nothing to submit. */
export function findSubmitBlock(
  game: GameIndex,
  planner: Planner,
  step: StepEvaluation,
  isOnline: boolean,
): SubmitBlock | null {
  const { gameweek } = step;
  if (planner.isLocked(gameweek)) return { reason: 'Deadline passed', tone: 'error' };

  const problem = findStepProblem(step);
  if (problem) {
    const tone = problem.kind === 'vacancies' ? 'neutral' : 'error';
    return { reason: describeStepProblem(game, problem), tone };
  }
  if (gameweek !== planner.state.gameweek) {
    const reason = planner.isLocked(gameweek - 1)
      ? 'You can submit once the game has updated'
      : `You can submit after the GW ${gameweek - 1} deadline`;
    return { reason, tone: 'neutral' };
  }
  return isOnline ? null : { reason: 'You can’t submit while offline', tone: 'neutral' };
}
