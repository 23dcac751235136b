import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import type { ActionResult } from '@/lib/manager/actionResult';
import { selectPendingSubmission } from '@/lib/manager/pendingSubmissions';
import { checkPendingSubmission } from '@/lib/manager/runManagerAction';
import type { ActionContext } from '@/lib/manager/sendSubmission';
import type { Submission } from '@/types/submission';

export interface ManagerAction {
  kind: Submission['kind'];
  /** The last result for the active team, until it is dismissed. */
  result: ActionResult | null;
  isRunning: boolean;
  isOutcomeUnknown: boolean;
  run: (action: (context: ActionContext) => Promise<ActionResult | null>) => void;
  checkOutcome: () => void;
  dismissResult: () => void;
}

/** Whether the active team has a pending submission that no running action is about to resolve. */
export function useIsOutcomeUnknown(kind: Submission['kind']): boolean {
  const team = useActiveTeam();
  const isRunning = useStore(useRuntime().account.actionLock, ({ isLocked }) => isLocked);
  const isPending = useUserStore(
    'submissions',
    (state) => selectPendingSubmission(state, team, kind) !== null,
  );
  return isPending && !isRunning;
}

/** Runs the active team's manager actions of one kind, and holds their result. */
export function useManagerAction(
  kind: Submission['kind'],
  onApplied: (submission: Submission) => void,
): ManagerAction {
  const runtime = useRuntime();
  const team = useActiveTeam();
  const game = useGame();
  const isRunning = useStore(runtime.account.actionLock, ({ isLocked }) => isLocked);
  const [last, setLast] = useState<{ teamId: string; result: ActionResult } | null>(null);

  async function runAction(action: Parameters<ManagerAction['run']>[0]): Promise<void> {
    const result = await action({ runtime, team, game });
    if (!result) return;
    setLast({ teamId: team.id, result });
    if (result.kind !== 'applied') return;
    onApplied(result.submission);
    void notificationAsync(NotificationFeedbackType.Success);
  }

  return {
    kind,
    result: last?.teamId === team.id ? last.result : null,
    isRunning,
    isOutcomeUnknown: useIsOutcomeUnknown(kind),
    run: (action) => void runAction(action),
    checkOutcome: () => void runAction((context) => checkPendingSubmission(context, kind)),
    dismissResult: () => setLast(null),
  };
}
