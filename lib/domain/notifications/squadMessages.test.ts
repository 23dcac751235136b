import { HOUR_MS } from '@/constants/time';
import { createGame, createPlayer, FIRST_DEADLINE_MS } from '@/dev/testing/records';
import type { Player } from '@/types/player';

import { updateSquadNews } from './squadMessages';

const NOW_MS = FIRST_DEADLINE_MS + HOUR_MS;
const DOUBTFUL = { status: 'doubtful', chanceNextPct: 75, news: 'Knock', flaggedAtMs: 1 } as const;
const RISING = { priceProgressPct: 95, projectedPriceProgressPcts: [105] };

function createGameWith(overrides: Partial<Player>) {
  return createGame({ players: [createPlayer(overrides)], priceChangeTimesMs: [NOW_MS + HOUR_MS] });
}

function listMessages(before: Partial<Player>, after: Partial<Player>, nowMs = NOW_MS) {
  const { news } = updateSquadNews([], [1], createGameWith(before), NOW_MS);
  return updateSquadNews(news, [1], createGameWith(after), nowMs).messages;
}

test("a player's first observation gives no message", () => {
  expect(
    updateSquadNews([], [1], createGameWith({ ...DOUBTFUL, ...RISING }), NOW_MS).messages,
  ).toEqual([]);
});

test('an unchanged flag and prediction give no message', () => {
  expect(listMessages({ ...DOUBTFUL, ...RISING }, { ...DOUBTFUL, ...RISING })).toEqual([]);
});

test('a new flag gives an injury message that opens the player', () => {
  expect(listMessages({}, DOUBTFUL)).toMatchObject([
    { kind: 'injury', title: 'Player 1: 75% chance of playing', body: 'Knock', path: '/player/1' },
  ]);
});

test('a cleared flag gives an injury message', () => {
  expect(listMessages(DOUBTFUL, { flaggedAtMs: 1 })).toMatchObject([
    { title: 'Player 1 is available' },
  ]);
});

test('a predicted rise gives a price message that opens the predictions', () => {
  expect(listMessages({}, RISING)).toMatchObject([
    { kind: 'price', title: 'Player 1 is likely to rise in price', path: '/stats?view=prices' },
  ]);
});

test('a prediction for an update that has passed gives no message', () => {
  expect(listMessages({}, RISING, NOW_MS + 2 * HOUR_MS)).toEqual([]);
});
