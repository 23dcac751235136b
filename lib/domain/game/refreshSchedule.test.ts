import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { createFixture, createGame, FIRST_DEADLINE_MS, WEEK_MS } from '@/dev/testing/records';

import { isPollingDue, listAwaitedData } from './refreshSchedule';

const { kickoffMs } = createFixture();
const ENDED_FIXTURE = createFixture({ hasStarted: true, hasEnded: true });

test.each([
  ['before kick-off', createFixture(), -MINUTE_MS, false],
  ['at kick-off, before the service reports it', createFixture(), 0, true],
  ['during the match', createFixture({ hasStarted: true }), HOUR_MS, true],
  ['after the final whistle', ENDED_FIXTURE, 2 * HOUR_MS, false],
  ['long after a kick-off that never happened', createFixture(), DAY_MS, false],
])('isPollingDue %s', (_, fixture, elapsedMs, expected) => {
  expect(isPollingDue([fixture], kickoffMs + elapsedMs)).toBe(expected);
});

describe('listAwaitedData', () => {
  const betweenMatchDays = {
    game: createGame(),
    status: undefined,
    fixtures: [ENDED_FIXTURE, createFixture({ kickoffMs: kickoffMs + 2 * DAY_MS })],
  };
  const nextDayMs = kickoffMs + DAY_MS;

  test('is empty between match days', () => {
    expect(listAwaitedData(betweenMatchDays, nextDayMs)).toEqual([]);
  });

  test('includes scores just after a final whistle', () => {
    expect(listAwaitedData(betweenMatchDays, kickoffMs + 2 * HOUR_MS)).toEqual(['scores']);
  });

  test('includes the status once every match has ended', () => {
    expect(listAwaitedData({ ...betweenMatchDays, fixtures: [ENDED_FIXTURE] }, nextDayMs)).toEqual([
      'status',
    ]);
  });

  test('includes the status after the next deadline', () => {
    expect(listAwaitedData(betweenMatchDays, FIRST_DEADLINE_MS + WEEK_MS)).toContain('status');
  });

  test('includes the bootstrap when the status names a later gameweek', () => {
    const status = { gameweek: 2, isBonusConfirmed: false };

    expect(listAwaitedData({ ...betweenMatchDays, status }, nextDayMs)).toEqual(['game']);
  });

  test('includes the bootstrap long after a deadline that the status does not report', () => {
    const nowMs = FIRST_DEADLINE_MS + WEEK_MS + 2 * HOUR_MS;

    expect(listAwaitedData(betweenMatchDays, nowMs)).toContain('game');
  });

  test('includes the bootstrap after a price change', () => {
    const game = createGame({ priceChangeTimesMs: [nextDayMs] });

    expect(listAwaitedData({ ...betweenMatchDays, game }, nextDayMs)).toEqual(['game']);
  });
});
