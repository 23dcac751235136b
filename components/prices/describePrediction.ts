import { getPriceTrend, LISTED_PROGRESS_PCT } from '@/lib/domain/prices/priceLists';
import type { PricePrediction } from '@/lib/domain/prices/pricePrediction';
import { formatChangeNight } from '@/lib/format/prices';
import { formatDayAndTime } from '@/lib/format/times';

const CLOSE_PROGRESS_PCT = 80;
const CHANGE_NOUNS = { up: 'rise', down: 'fall' };

/** The prediction as a headline, such as "Expected to rise tonight". */
export function describePrediction(prediction: PricePrediction, nowMs: number): string {
  const { expectedChange, lockedUntilMs } = prediction;
  const { direction, progressPct } = getPriceTrend(prediction);
  const noun = CHANGE_NOUNS[direction];

  if (expectedChange) {
    const { timeMs } = expectedChange;
    if (timeMs === null) return `Expected to ${noun} overnight`;
    return timeMs > nowMs
      ? `Expected to ${noun} ${formatChangeNight(timeMs, nowMs)}`
      : `Was expected to ${noun} ${formatDayAndTime(timeMs, nowMs)}`;
  }
  if (lockedUntilMs !== null) return `Locked until ${formatDayAndTime(lockedUntilMs, nowMs)}`;
  if (progressPct >= CLOSE_PROGRESS_PCT) return `Close to a ${noun}`;
  return progressPct >= LISTED_PROGRESS_PCT ? `Heading for a ${noun}` : 'No change expected';
}
