import type { ReactElement } from 'react';

import { NoticeBar } from '@/components/ui/NoticeBar';
import type { PriceContext } from '@/lib/domain/prices/pricePrediction';
import { formatDayAndTime, formatTimeRemaining } from '@/lib/format/times';

function describeSchedule({ changeTimesMs, frozenUntilMs, nowMs }: PriceContext): string {
  if (frozenUntilMs !== null) return `No changes before ${formatDayAndTime(frozenUntilMs, nowMs)}`;
  const [nextTimeMs] = changeTimesMs;
  if (nextTimeMs === undefined) return 'Changes overnight';
  return nextTimeMs > nowMs
    ? `Next change in ${formatTimeRemaining(nextTimeMs - nowMs)}`
    : 'Awaiting new prices';
}

/** The estimates label, with the time to the next price change. */
export function PriceNotice({ context }: { context: PriceContext }): ReactElement {
  return <NoticeBar message="Estimates, not guarantees" trailingText={describeSchedule(context)} />;
}
