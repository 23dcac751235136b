import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

/** "16:02", in the device's time zone. */
export function formatTime(timeMs: number): string {
  return format(timeMs, 'HH:mm');
}

/** "Sat 11:00" within a week of `nowMs`, otherwise "Sat 16 Jan 11:00". */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  const isWithinWeek = Math.abs(differenceInCalendarDays(timeMs, nowMs)) < 7;
  return format(timeMs, isWithinWeek ? 'EEE HH:mm' : 'EEE d MMM HH:mm');
}

/** "16:02" on the day of `nowMs`, otherwise with the day. */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  return differenceInCalendarDays(timeMs, nowMs) === 0
    ? formatTime(timeMs)
    : formatDayAndTime(timeMs, nowMs);
}

/** "17:30" on the day of `nowMs`, otherwise "Sun". */
export function formatTimeOrDay(timeMs: number, nowMs: number): string {
  return format(timeMs, differenceInCalendarDays(timeMs, nowMs) === 0 ? 'HH:mm' : 'EEE');
}

/** "6d 18h", "3h 5m" or "12m", rounded down. */
export function formatTimeRemaining(durationMs: number): string {
  const remainingMs = Math.max(0, durationMs);
  const days = Math.floor(remainingMs / DAY_MS);
  const hours = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) return `${days}d ${hours}h`;
  return hours > 0 ? `${hours}h ${minutes}m` : `${minutes}m`;
}
