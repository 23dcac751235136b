import type { PlanCollection, TransferPlan, UndoRecord } from '@/types/plan';
import type { FollowedTeam } from '@/types/team';

export const MAX_UNDO_COUNT = 30;

function isCurrentRecord(record: TransferPlan | UndoRecord, team: FollowedTeam): boolean {
  return record.teamId === team.id && record.season === team.season;
}

/** The team's plans of its current season, oldest first. */
export function listPlans(plans: readonly TransferPlan[], team: FollowedTeam): TransferPlan[] {
  return plans
    .filter((plan) => isCurrentRecord(plan, team))
    .sort((first, second) => first.createdAtMs - second.createdAtMs);
}

/** The team's plans of earlier seasons. Their player ids now mean other players. */
export function listExpiredPlans(
  plans: readonly TransferPlan[],
  team: FollowedTeam,
): TransferPlan[] {
  return plans.filter(({ teamId, season }) => teamId === team.id && season !== team.season);
}

/** The selected plan, otherwise the oldest; null when the team has none. */
export function findActivePlan(
  { plans, selections }: PlanCollection,
  team: FollowedTeam,
): TransferPlan | null {
  const teamPlans = listPlans(plans, team);
  const planId = selections.find(({ teamId }) => teamId === team.id)?.planId;
  return teamPlans.find(({ id }) => id === planId) ?? teamPlans[0] ?? null;
}

export function findUndoRecord(
  { undoRecords }: PlanCollection,
  team: FollowedTeam,
): UndoRecord | null {
  return undoRecords.filter((record) => isCurrentRecord(record, team)).at(-1) ?? null;
}

export function selectPlan(
  collection: PlanCollection,
  { teamId, id }: TransferPlan,
): PlanCollection {
  const otherSelections = collection.selections.filter((selection) => selection.teamId !== teamId);
  return { ...collection, selections: [...otherSelections, { teamId, planId: id }] };
}

function omitPlan(collection: PlanCollection, planId: string): PlanCollection {
  return { ...collection, plans: collection.plans.filter(({ id }) => id !== planId) };
}

function writePlan(collection: PlanCollection, plan: TransferPlan): PlanCollection {
  const plans = collection.plans.some(({ id }) => id === plan.id)
    ? collection.plans.map((other) => (other.id === plan.id ? plan : other))
    : [...collection.plans, plan];
  return selectPlan({ ...collection, plans }, plan);
}

function recordUndo(
  collection: PlanCollection,
  { id: planId, teamId, season }: TransferPlan,
  gameweek: number | null,
): PlanCollection {
  const previousPlan = collection.plans.find(({ id }) => id === planId) ?? null;
  const undoRecords = [
    ...collection.undoRecords,
    { teamId, season, planId, previousPlan, gameweek },
  ];
  return { ...collection, undoRecords: undoRecords.slice(-MAX_UNDO_COUNT) };
}

/**
 * Adds or replaces `plan` and selects it.
 *
 * @param gameweek The gameweek that the change concerns, if only one.
 */
export function savePlan(
  collection: PlanCollection,
  plan: TransferPlan,
  gameweek: number | null = null,
): PlanCollection {
  return writePlan(recordUndo(collection, plan, gameweek), plan);
}

/** Like `savePlan`, for a change that mirrors the official game. It clears the team's undo history. */
export function savePlanWithoutUndo(
  collection: PlanCollection,
  plan: TransferPlan,
): PlanCollection {
  const undoRecords = collection.undoRecords.filter(({ teamId }) => teamId !== plan.teamId);
  return writePlan({ ...collection, undoRecords }, plan);
}

export function deletePlan(collection: PlanCollection, plan: TransferPlan): PlanCollection {
  return omitPlan(recordUndo(collection, plan, null), plan.id);
}

/** Reverts the team's last change and selects the plan that it concerned. */
export function undoLastChange(collection: PlanCollection, team: FollowedTeam): PlanCollection {
  const record = findUndoRecord(collection, team);
  if (!record) return collection;
  const remainder = {
    ...collection,
    undoRecords: collection.undoRecords.filter((other) => other !== record),
  };
  return record.previousPlan
    ? writePlan(remainder, record.previousPlan)
    : omitPlan(remainder, record.planId);
}
