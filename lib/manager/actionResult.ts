import type { TransferReview } from '@/lib/domain/submissions/transferReview';
import type { MyTeam } from '@/types/myTeam';
import type { Submission, TransferQuote } from '@/types/submission';

/** Why a manager action changed nothing. */
export type Refusal =
  | 'signedOut'
  | 'otherTeam'
  | 'deadlinePassed'
  | 'offline'
  | 'updating'
  | 'failed'
  | 'storageFailed'
  | 'teamChanged';

export type ActionResult =
  | { kind: Refusal }
  | { kind: 'review'; review: TransferReview }
  /** A figure of the confirmed `quote` no longer holds, so the user must review it again. */
  | { kind: 'outdated'; quote: TransferQuote }
  | { kind: 'applied'; submission: Submission; myTeam: MyTeam }
  | { kind: 'rejected'; message: string | null }
  /** The POST got no clear answer, and the team shows no effect of it. */
  | { kind: 'notApplied' }
  /** The POST may have been applied. It stays pending. */
  | { kind: 'unknown' }
  /** The deadline passed before the outcome was known, so `my-team/` can no longer tell. */
  | { kind: 'unconfirmed' };
