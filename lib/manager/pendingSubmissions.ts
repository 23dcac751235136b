import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { SubmissionState } from '@/lib/storage/stores/submissionStore';
import type { Submission } from '@/types/submission';
import type { FollowedTeam } from '@/types/team';

export function selectPendingSubmission(
  { pendingSubmissions }: SubmissionState,
  team: FollowedTeam,
  kind: Submission['kind'],
): Submission | null {
  const pending = pendingSubmissions.find(
    ({ teamId, season, submission }) =>
      teamId === team.id && season === team.season && submission.kind === kind,
  );
  return pending?.submission ?? null;
}

export function removePendingSubmission(
  { stores }: CoreRuntime,
  team: FollowedTeam,
  kind: Submission['kind'],
): void {
  stores.submissions.setState(({ pendingSubmissions }) => ({
    pendingSubmissions: pendingSubmissions.filter(
      ({ teamId, submission }) => teamId !== team.id || submission.kind !== kind,
    ),
  }));
}

/** Resolves to false, and keeps no record, when the record did not reach storage. */
export async function storePendingSubmission(
  runtime: CoreRuntime,
  team: FollowedTeam,
  submission: Submission,
): Promise<boolean> {
  removePendingSubmission(runtime, team, submission.kind);
  runtime.stores.submissions.setState(({ pendingSubmissions }) => ({
    pendingSubmissions: [
      ...pendingSubmissions,
      { teamId: team.id, season: team.season, submission },
    ],
  }));
  const isStored = await runtime.userDataWriter.flush();
  if (!isStored) removePendingSubmission(runtime, team, submission.kind);
  return isStored;
}
