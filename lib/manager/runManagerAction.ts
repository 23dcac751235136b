import { onlineManager } from '@tanstack/react-query';

import { getConnectionProblem } from '@/lib/api/connectionProblem';
import { isSignedInTeam } from '@/lib/auth/account';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import { isOpenForChanges } from '@/lib/domain/submissions/submissionRules';
import type { Submission } from '@/types/submission';

import type { ActionResult, Refusal } from './actionResult';
import { removePendingSubmission, selectPendingSubmission } from './pendingSubmissions';
import { readOutcome, type ActionContext } from './sendSubmission';

type Target = Pick<Submission, 'kind' | 'gameweek'>;

function findAccountRefusal({ runtime, team }: ActionContext): Refusal | null {
  const state = runtime.account.state.getState();
  if (isSignedInTeam(state, team)) return null;
  return state.session && !state.isExpired ? 'otherTeam' : 'signedOut';
}

function explainError(context: ActionContext, gameweek: number, error: unknown): Refusal {
  if (!isOpenForChanges(context.game, gameweek, context.runtime.clock.getNowMs()))
    return 'deadlinePassed';
  const problem = getConnectionProblem(error);
  return findAccountRefusal(context) ?? (problem === 'notFound' ? 'failed' : problem);
}

async function resolvePendingSubmission(
  context: ActionContext,
  submission: Submission,
): Promise<ActionResult> {
  const isNextGameweek = findNextGameweek(context.game)?.id === submission.gameweek;
  const result: ActionResult = isNextGameweek
    ? await readOutcome(context, submission)
    : { kind: 'unconfirmed' };
  if (result.kind !== 'unknown')
    removePendingSubmission(context.runtime, context.team, submission.kind);
  return result;
}

/** Runs `action` for the signed-in team only. Resolves to null when another action is running. */
async function runExclusively(
  context: ActionContext,
  action: () => Promise<ActionResult>,
): Promise<ActionResult | null> {
  const { actionLock } = context.runtime.account;
  if (actionLock.getState().isLocked) return null;
  const refusal = findAccountRefusal(context);
  if (refusal) return { kind: refusal };

  actionLock.setState({ isLocked: true });
  return action().finally(() => actionLock.setState({ isLocked: false }));
}

/** Runs `action` now or not at all. A pending submission of the same kind blocks it. */
export function runManagerAction(
  context: ActionContext,
  { kind, gameweek }: Target,
  action: () => Promise<ActionResult>,
): Promise<ActionResult | null> {
  const { runtime, team } = context;
  return runExclusively(context, async () => {
    if (selectPendingSubmission(runtime.stores.submissions.getState(), team, kind))
      return { kind: 'unknown' };
    if (!onlineManager.isOnline()) return { kind: 'offline' };
    return action().catch((error: unknown) => ({ kind: explainError(context, gameweek, error) }));
  });
}

/** Resolves the pending submission of `kind`, and sends no POST. Null when there is none. */
export async function checkPendingSubmission(
  context: ActionContext,
  kind: Submission['kind'],
): Promise<ActionResult | null> {
  const pending = selectPendingSubmission(
    context.runtime.stores.submissions.getState(),
    context.team,
    kind,
  );
  return pending && runExclusively(context, () => resolvePendingSubmission(context, pending));
}
