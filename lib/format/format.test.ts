import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import {
  formatByteCount,
  formatInteger,
  formatOrdinal,
  formatPrice,
  formatSignedNumber,
} from './numbers';
import { formatDayAndTime, formatRelativeTime, formatTimeRemaining } from './times';

test.each([
  [formatInteger, 1264, '1,264'],
  [formatInteger, -4, '−4'],
  [formatSignedNumber, 5, '+5'],
  [formatSignedNumber, -0.2, '0'],
  [formatPrice, -5, '−£0.5m'],
  [formatByteCount, 48_200, '49 KB'],
  [formatByteCount, 1_240_000, '1.2 MB'],
  [formatOrdinal, 22, '22nd'],
  [formatOrdinal, 1013, '1,013th'],
  [formatTimeRemaining, 6 * DAY_MS + 18 * HOUR_MS, '6d 18h'],
  [formatTimeRemaining, 185 * MINUTE_MS, '3h 5m'],
  [formatTimeRemaining, -1, '0m'],
])('%p formats %d as %s', (formatValue, value, expectedText) => {
  expect(formatValue(value)).toBe(expectedText);
});

test('formatDayAndTime follows daylight saving in the device time zone', () => {
  expect(formatDayAndTime(Date.UTC(2027, 2, 28, 11), Date.UTC(2027, 2, 27, 11))).toBe('Sun 12:00');
});

test('formatDayAndTime adds the date from a week away', () => {
  expect(formatDayAndTime(Date.UTC(2027, 0, 16, 11), Date.UTC(2027, 0, 9, 16))).toBe(
    'Sat 16 Jan 11:00',
  );
});

test('formatRelativeTime names the day of a time from yesterday', () => {
  expect(formatRelativeTime(Date.UTC(2027, 0, 8, 23, 50), Date.UTC(2027, 0, 9, 0, 10))).toBe(
    'Fri 23:50',
  );
});
