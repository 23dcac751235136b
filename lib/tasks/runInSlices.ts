/** A long computation. It yields its progress, from 0 to 1, wherever it can be paused. */
export type Task<Result> = Generator<number, Result, void>;

interface SliceOptions {
  signal?: AbortSignal;
  /** Called once per slice. */
  onProgress?: (progress: number) => void;
}

/** Half of a 60 Hz frame. A slice ends at the task's first yield after this duration. */
const SLICE_DURATION_MS = 8;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs `task` on the JavaScript thread in short slices, so that touches and renders are handled in
 * between. Resolves to null when `signal` is aborted.
 */
export async function runInSlices<Result>(
  task: Task<Result>,
  { signal, onProgress }: SliceOptions = {},
): Promise<Result | null> {
  await yieldToEventLoop();
  while (!signal?.aborted) {
    const sliceEndMs = Date.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && Date.now() < sliceEndMs) step = task.next();
    if (step.done) return step.value;

    onProgress?.(step.value);
    await yieldToEventLoop();
  }
  return null;
}
