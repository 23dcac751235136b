import type { Task } from '@/lib/tasks/runInSlices';

/** Runs `task` as part of a larger one, whose progress `getProgress` derives from the task's own. */
export function* mapProgress<Result>(
  task: Task<Result>,
  getProgress: (taskProgress: number) => number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield getProgress(step.value);
    step = task.next();
  }
  return step.value;
}
