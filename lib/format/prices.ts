import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { HOUR_MS } from '@/constants/time';

import { formatSignedNumber } from './numbers';
import { formatDayAndTime } from './times';

/** A night runs from 18:00 to 06:00. Subtracting this maps it to the second half of its first day. */
const NIGHT_OFFSET_MS = 6 * HOUR_MS;

/** "tonight", "tomorrow night" or "Mon night"; "Mon 11:00" where the update is in local daytime. */
export function formatChangeNight(timeMs: number, nowMs: number): string {
  const night = new Date(timeMs - NIGHT_OFFSET_MS);
  if (night.getHours() < 12) return formatDayAndTime(timeMs, nowMs);
  const dayCount = differenceInCalendarDays(night, nowMs);
  if (dayCount <= 0) return 'tonight';
  return dayCount === 1 ? 'tomorrow night' : `${format(night, 'EEE')} night`;
}

/** 182400 gives "+182k transfers"; -640 gives "−640 transfers". */
export function formatNetTransfers(count: number): string {
  const magnitude = Math.abs(count);
  if (magnitude >= 999_500) return `${formatSignedNumber(count / 1_000_000, 1)}m transfers`;
  if (magnitude >= 1000) return `${formatSignedNumber(count / 1000)}k transfers`;
  return `${formatSignedNumber(count)} ${magnitude === 1 ? 'transfer' : 'transfers'}`;
}
