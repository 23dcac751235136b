import { formatChangeNight, formatNetTransfers } from './prices';

test.each([
  ['2027-01-09T16:00Z', '2027-01-10T00:00Z', 'tonight'],
  ['2027-01-09T00:30Z', '2027-01-10T00:00Z', 'tonight'],
  ['2027-01-10T00:30Z', '2027-01-10T02:00Z', 'tonight'],
  ['2027-01-09T16:00Z', '2027-01-11T00:00Z', 'tomorrow night'],
  ['2027-01-09T16:00Z', '2027-01-12T00:00Z', 'Mon night'],
  ['2027-01-09T16:00Z', '2027-01-10T11:00Z', 'Sun 11:00'],
])('formatChangeNight at %s describes %s as "%s"', (now, changeTime, expectedText) => {
  expect(formatChangeNight(Date.parse(changeTime), Date.parse(now))).toBe(expectedText);
});

test.each([
  [0, '0 transfers'],
  [1, '+1 transfer'],
  [-640, '−640 transfers'],
  [182_400, '+182k transfers'],
  [999_600, '+1.0m transfers'],
])('formatNetTransfers formats %d as "%s"', (count, expectedText) => {
  expect(formatNetTransfers(count)).toBe(expectedText);
});
