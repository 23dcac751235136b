import { useMemo } from 'react';

import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useOpenGameweekId } from '@/hooks/useOpenGameweekId';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { dropCompletedMoves } from '@/lib/domain/plans/completedMoves';
import { evaluatePlan, type StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { findActivePlan } from '@/lib/domain/plans/planCollection';
import { cancelMove, createMove, getStep, setMove, setStep } from '@/lib/domain/plans/planEdits';
import { createDefaultName } from '@/lib/domain/plans/planNames';
import type { SquadState } from '@/lib/domain/squad/squadState';
import { saveSteps } from '@/lib/plans/planActions';
import type { Transfer } from '@/types/entry';
import type { ChipName } from '@/types/game';
import type { PlanStep, TransferPlan } from '@/types/plan';

/** The active team's selected plan, evaluated against the game as it is now. */
export interface Planner {
  state: SquadState;
  transfers: readonly Transfer[];
  /** Null until the first edit. */
  plan: TransferPlan | null;
  planName: string;
  /** The plan's steps without the moves and chips that have been made. */
  steps: PlanStep[];
  evaluations: StepEvaluation[];
  /** Whether the deadline of `gameweek` has passed. */
  isLocked: (gameweek: number) => boolean;
  /** @param inId Null leaves a vacancy. */
  replacePlayer: (step: StepEvaluation, outId: number, inId: number | null) => void;
  restorePlayer: (gameweek: number, outId: number) => void;
  setChip: (gameweek: number, chip: ChipName | null) => void;
  replaceSteps: (steps: PlanStep[]) => void;
}

export function usePlanner(state: SquadState, transfers: readonly Transfer[]): Planner {
  const runtime = useRuntime();
  const game = useGame();
  const team = useActiveTeam();
  const openGameweek = useOpenGameweekId();
  const plan = useUserStore('plans', (collection) => findActivePlan(collection, team));
  const steps = useMemo(
    () => dropCompletedMoves(state, transfers, plan?.steps ?? []),
    [state, transfers, plan],
  );
  const evaluations = useMemo(() => evaluatePlan(game, state, steps), [game, state, steps]);

  function editStep(gameweek: number, edit: (step: PlanStep) => PlanStep): void {
    saveSteps(runtime, team, setStep(steps, edit(getStep(steps, gameweek))), gameweek);
  }

  return {
    state,
    transfers,
    plan,
    planName: plan?.name ?? createDefaultName([]),
    steps,
    evaluations,
    isLocked: (gameweek) => gameweek < openGameweek,
    replacePlayer: ({ gameweek, openingState }, outId, inId) =>
      editStep(gameweek, (step) => setMove(openingState, step, createMove(game, outId, inId))),
    restorePlayer: (gameweek, outId) => editStep(gameweek, (step) => cancelMove(step, outId)),
    setChip: (gameweek, chip) => editStep(gameweek, (step) => ({ ...step, chip })),
    replaceSteps: (nextSteps) => saveSteps(runtime, team, nextSteps, state.gameweek),
  };
}
