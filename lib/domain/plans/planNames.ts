import type { TransferPlan } from '@/types/plan';

export const MAX_PLAN_NAME_LENGTH = 24;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');

export type PlanNameError = 'empty' | 'duplicate';

export function normalizePlanName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function isNameTaken(plans: readonly TransferPlan[], name: string): boolean {
  return plans.some((plan) => plan.name.toLowerCase() === name.toLowerCase());
}

export function findPlanNameError(
  otherPlans: readonly TransferPlan[],
  text: string,
): PlanNameError | null {
  const name = normalizePlanName(text);
  if (name === '') return 'empty';
  return isNameTaken(otherPlans, name) ? 'duplicate' : null;
}

/** `baseName`, with a number after it when one of `plans` already has that name. */
export function createUniqueName(plans: readonly TransferPlan[], baseName: string): string {
  let name = baseName;
  for (let number = 2; isNameTaken(plans, name); number += 1) name = `${baseName} ${number}`;
  return name;
}

/** The first of "Plan A" to "Plan Z" that is not in use. */
export function createDefaultName(plans: readonly TransferPlan[]): string {
  const names = LETTERS.map((letter) => `Plan ${letter}`);
  return names.find((name) => !isNameTaken(plans, name)) ?? createUniqueName(plans, 'Plan');
}
