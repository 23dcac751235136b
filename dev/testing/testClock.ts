import { timeoutManager } from '@tanstack/react-query';

interface Timer {
  callback: () => void;
  dueMs: number;
  intervalMs: number | null;
  handle?: NodeJS.Timeout;
}

// Jest's fake timers cannot be combined with real HTTP requests. Instead, polling and retries run
// on real timers through TanStack Query's timeoutManager, and a test can make them due early.
const getRealNowMs = Date.now.bind(Date);
const timers = new Map<number, Timer>();
let offsetMs = 0;
let nextTimerId = 1;

function clearTimer(timerId: number | undefined): void {
  if (timerId === undefined) return;
  clearTimeout(timers.get(timerId)?.handle);
  timers.delete(timerId);
}

function scheduleTimer(timerId: number, timer: Timer): void {
  clearTimeout(timer.handle);
  timers.set(timerId, timer);
  timer.handle = setTimeout(() => fireTimer(timerId, timer), Math.max(0, timer.dueMs - Date.now()));
  // A response that settles after its test schedules a timer, which must not keep Jest running.
  timer.handle.unref();
}

function fireTimer(timerId: number, timer: Timer): void {
  clearTimer(timerId);
  if (timer.intervalMs !== null)
    scheduleTimer(timerId, { ...timer, dueMs: Date.now() + timer.intervalMs });
  timer.callback();
}

function addTimer(callback: () => void, delayMs: number, intervalMs: number | null): number {
  const timerId = nextTimerId++;
  scheduleTimer(timerId, { callback, dueMs: Date.now() + delayMs, intervalMs });
  return timerId;
}

export function installTestClock(): void {
  Date.now = () => getRealNowMs() + offsetMs;
  timeoutManager.setTimeoutProvider<number>({
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, delayMs) => addTimer(callback, delayMs, delayMs),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
  });
}

/** Moves `Date.now()` forward and fires each timer that is then due, once. */
export function advanceTestClock(durationMs: number): void {
  offsetMs += durationMs;
  for (const [timerId, timer] of [...timers]) {
    if (!timers.has(timerId)) continue;
    if (timer.dueMs <= Date.now()) fireTimer(timerId, timer);
    else scheduleTimer(timerId, timer);
  }
}

export function clearTestTimers(): void {
  [...timers.keys()].forEach(clearTimer);
}
