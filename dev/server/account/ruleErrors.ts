import { z } from 'zod';

import type { RuleError, RuleResult } from './managedTeam';

/** A rule: whether the request violates it, and the error to report if so. */
export type Rule = [isViolated: boolean, code: string, message: string];

export function findViolation(rules: Rule[]): RuleError | undefined {
  const rule = rules.find(([isViolated]) => isViolated);
  return rule && { message: rule[2], code: rule[1] };
}

export function createRejection(error: RuleError): RuleResult {
  return { errors: { non_form_errors: [error] } };
}

export function createInvalidBodyRejection(error: z.ZodError): RuleResult {
  return createRejection({ message: z.prettifyError(error), code: 'invalid' });
}
