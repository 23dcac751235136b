import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

import { dropSubmittedMoves } from '@/lib/domain/plans/completedMoves';
import {
  deletePlan,
  findActivePlan,
  listPlans,
  savePlan,
  savePlanWithoutUndo,
  selectPlan,
  undoLastChange,
} from '@/lib/domain/plans/planCollection';
import { createMove, omitEmptySteps } from '@/lib/domain/plans/planEdits';
import {
  createDefaultName,
  createUniqueName,
  normalizePlanName,
} from '@/lib/domain/plans/planNames';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { ChipName, GameIndex } from '@/types/game';
import type { Move, PlanStep, TransferPlan } from '@/types/plan';
import type { FollowedTeam } from '@/types/team';

function buildPlan(
  { stores, clock }: CoreRuntime,
  team: FollowedTeam,
  steps: PlanStep[],
  name?: string,
): TransferPlan {
  const plans = listPlans(stores.plans.getState().plans, team);
  return {
    id: createUuid({ random: getRandomBytes(16) }),
    teamId: team.id,
    season: team.season,
    name: name === undefined ? createDefaultName(plans) : createUniqueName(plans, name),
    createdAtMs: clock.getNowMs(),
    steps,
  };
}

/** Adds a plan and selects it. A `name` that is in use gets a number. */
export function createPlan(
  runtime: CoreRuntime,
  team: FollowedTeam,
  steps: PlanStep[] = [],
  name?: string,
): void {
  const plan = buildPlan(runtime, team, steps, name);
  runtime.stores.plans.setState((state) => savePlan(state, plan));
}

interface PlanDraft {
  name: string;
  /** Ascending by gameweek. */
  steps: readonly { gameweek: number; chip: ChipName | null; moves: readonly Move[] }[];
}

/** `createPlan` for moves that come from outside the planner, such as a suggestion. */
export function createPlanFromMoves(
  runtime: CoreRuntime,
  game: GameIndex,
  team: FollowedTeam,
  { name, steps }: PlanDraft,
): void {
  const pricedSteps = steps.map(({ gameweek, chip, moves }) => ({
    gameweek,
    chip,
    moves: moves.map(({ outId, inId }) => createMove(game, outId, inId)),
  }));
  createPlan(runtime, team, omitEmptySteps(pricedSteps), name);
}

/** Replaces the active plan's steps after an edit of `gameweek`. The first edit creates the plan. */
export function saveSteps(
  runtime: CoreRuntime,
  team: FollowedTeam,
  steps: PlanStep[],
  gameweek: number,
): void {
  runtime.stores.plans.setState((state) => {
    const plan = findActivePlan(state, team) ?? buildPlan(runtime, team, []);
    return savePlan(state, { ...plan, steps }, gameweek);
  });
}

/** Removes the moves that the game has accepted from the active plan. This cannot be undone. */
export function completeMoves(
  { stores }: CoreRuntime,
  team: FollowedTeam,
  gameweek: number,
  moves: readonly Move[],
): void {
  stores.plans.setState((state) => {
    const plan = findActivePlan(state, team);
    if (!plan) return state;
    const steps = dropSubmittedMoves(plan.steps, gameweek, moves);
    return savePlanWithoutUndo(state, { ...plan, steps });
  });
}

export function renamePlan({ stores }: CoreRuntime, plan: TransferPlan, name: string): void {
  stores.plans.setState((state) => savePlan(state, { ...plan, name: normalizePlanName(name) }));
}

export function activatePlan({ stores }: CoreRuntime, plan: TransferPlan): void {
  stores.plans.setState((state) => selectPlan(state, plan));
}

export function removePlan({ stores }: CoreRuntime, plan: TransferPlan): void {
  stores.plans.setState((state) => deletePlan(state, plan));
}

export function undoPlanChange({ stores }: CoreRuntime, team: FollowedTeam): void {
  stores.plans.setState((state) => undoLastChange(state, team));
}

/** @param freeTransferCount Null returns to the derived count. */
export function correctFreeTransferCount(
  { stores }: CoreRuntime,
  { id: teamId, season }: FollowedTeam,
  gameweek: number,
  freeTransferCount: number | null,
): void {
  stores.plans.setState(({ freeTransferCorrections }) => ({
    freeTransferCorrections: [
      ...freeTransferCorrections.filter((correction) => correction.teamId !== teamId),
      ...(freeTransferCount === null ? [] : [{ teamId, season, gameweek, freeTransferCount }]),
    ],
  }));
}
