import type { Task } from '@/lib/tasks/runInSlices';

/** Runs `task` without pausing. For scripts and tests: in the app it would block the UI. */
export function runToCompletion<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
