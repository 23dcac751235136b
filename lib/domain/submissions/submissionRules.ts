import { SECOND_MS } from '@/constants/time';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import { resolveLineupChip } from '@/lib/domain/lineup/editedTeam';
import { createLineup, isSameLineup } from '@/lib/domain/lineup/lineup';
import type { GameIndex } from '@/types/game';
import type { MyTeam } from '@/types/myTeam';
import type { Submission } from '@/types/submission';

/**
 * Covers the 1 s resolution of the `Date` header and the time in transit. A lineup that arrives
 * late is not rejected: it changes the following gameweek.
 */
const DEADLINE_MARGIN_MS = 5 * SECOND_MS;

/** Whether a POST sent at `nowMs` reaches the service before the deadline of `gameweekId`. */
export function isOpenForChanges(game: GameIndex, gameweekId: number, nowMs: number): boolean {
  const next = findNextGameweek(game);
  return next?.id === gameweekId && nowMs + DEADLINE_MARGIN_MS < next.deadlineMs;
}

/** Whether `myTeam` shows the effect of `submission`. */
export function isSubmissionApplied(
  game: GameIndex,
  myTeam: MyTeam,
  submission: Submission,
): boolean {
  if (submission.kind === 'lineup') {
    return (
      isSameLineup(createLineup(game, myTeam.picks), submission.lineup) &&
      resolveLineupChip('unchanged', myTeam.activeChip) === submission.chip
    );
  }
  const ownedIds = myTeam.picks.map(({ playerId }) => playerId);
  return (
    submission.moves.every(
      ({ outId, inId }) => ownedIds.includes(inId) && !ownedIds.includes(outId),
    ) &&
    (submission.chip === null || submission.chip === myTeam.activeChip)
  );
}
