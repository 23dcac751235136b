import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { MatchDay } from '@/lib/matchDay/matchDay';

const TASK_NAME = 'armband.refreshMatchDay';
/** The shortest interval that the systems accept. They decide the actual one. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope: a background start runs the entry module and mounts no component. */
export function registerBackgroundTask(matchDay: MatchDay): Promise<void> {
  defineTask(TASK_NAME, () =>
    matchDay.refreshInBackground().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
