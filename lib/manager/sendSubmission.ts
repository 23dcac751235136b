import { timeoutManager } from '@tanstack/react-query';

import { SECOND_MS } from '@/constants/time';
import { ApiError } from '@/lib/api/apiError';
import { postSubmission } from '@/lib/api/managerApi';
import { parseRejection } from '@/lib/api/parsers/rejection';
import { TokenError } from '@/lib/auth/sessionClient';
import { findGameweek } from '@/lib/domain/game/gameweeks';
import { isOpenForChanges, isSubmissionApplied } from '@/lib/domain/submissions/submissionRules';
import { reloadMyTeam } from '@/lib/queries/managerQueries';
import type { Runtime } from '@/lib/runtime/runtime';
import type { GameIndex } from '@/types/game';
import type { Submission } from '@/types/submission';
import type { FollowedTeam } from '@/types/team';

import type { ActionResult } from './actionResult';
import { removePendingSubmission, storePendingSubmission } from './pendingSubmissions';

/** The service can still be applying a POST when its connection fails. */
const SECOND_READ_DELAY_MS = 2 * SECOND_MS;

export interface ActionContext {
  runtime: Runtime;
  team: FollowedTeam;
  game: GameIndex;
}

class DeadlineError extends Error {}

/** Compares the service's team with `submission`. */
export async function readOutcome(
  { runtime, team, game }: ActionContext,
  submission: Submission,
): Promise<ActionResult> {
  const myTeam = await reloadMyTeam(runtime, team, submission.gameweek).catch(() => null);
  if (!myTeam) return { kind: 'unknown' };

  const isApplied = isSubmissionApplied(game, myTeam, submission);
  const isLate =
    runtime.clock.getNowMs() >= (findGameweek(game, submission.gameweek)?.deadlineMs ?? 0);
  // After the deadline, a matching lineup can belong to the following gameweek.
  if (isLate && (!isApplied || submission.kind === 'lineup')) return { kind: 'unconfirmed' };
  return isApplied ? { kind: 'applied', submission, myTeam } : { kind: 'notApplied' };
}

async function readOutcomeTwice(
  context: ActionContext,
  submission: Submission,
): Promise<ActionResult> {
  const outcome = await readOutcome(context, submission);
  if (outcome.kind === 'applied') return outcome;
  await new Promise<void>((resolve) =>
    timeoutManager.setTimeout(() => resolve(), SECOND_READ_DELAY_MS),
  );
  return readOutcome(context, submission);
}

async function resolveRejection(
  context: ActionContext,
  submission: Submission,
  bodyText: string,
): Promise<ActionResult> {
  // Android's HTTP stack can repeat a request on a broken connection, and the repeat is rejected.
  const outcome = await readOutcome(context, submission);
  if (outcome.kind === 'applied') return outcome;
  const rejection = parseRejection(bodyText);
  return submission.kind === 'transfers' && rejection?.code?.endsWith('_price_mismatch')
    ? { kind: 'outdated', quote: submission }
    : { kind: 'rejected', message: rejection?.message ?? null };
}

/** Rejects only when the service has certainly not acted on the POST. */
async function postAndVerify(
  context: ActionContext,
  submission: Submission,
): Promise<ActionResult> {
  const { runtime, team, game } = context;

  function assertOpenForChanges(): void {
    if (!isOpenForChanges(game, submission.gameweek, runtime.clock.getNowMs())) {
      throw new DeadlineError(`The deadline of gameweek=${submission.gameweek} has passed`);
    }
  }

  try {
    await postSubmission(
      { send: (request) => runtime.account.send(request, assertOpenForChanges) },
      team.entryId,
      submission,
      runtime.services,
    );
  } catch (error) {
    if (error instanceof DeadlineError || error instanceof TokenError) throw error;
    return error instanceof ApiError && error.failure.kind === 'rejected'
      ? resolveRejection(context, submission, error.failure.bodyText)
      : readOutcomeTwice(context, submission);
  }
  const outcome = await readOutcomeTwice(context, submission);
  // The service accepted the POST, so a team without its effect may be a delayed copy.
  return outcome.kind === 'notApplied' ? { kind: 'unknown' } : outcome;
}

/** Sends one POST. The submission stays stored as pending until its outcome is known. */
export async function sendSubmission(
  context: ActionContext,
  submission: Submission,
): Promise<ActionResult> {
  const { runtime, team } = context;
  if (!(await storePendingSubmission(runtime, team, submission))) return { kind: 'storageFailed' };

  const result = await postAndVerify(context, submission).catch((error: unknown) => {
    removePendingSubmission(runtime, team, submission.kind);
    throw error;
  });
  if (result.kind !== 'unknown') removePendingSubmission(runtime, team, submission.kind);
  return result;
}
