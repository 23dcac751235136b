import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import {
  APPEARANCE,
  createAppearances,
  createObservation,
  KICKOFF_MS,
  type LineTuple,
} from '@/dev/testing/feedRecords';
import { createGame, createPicks } from '@/dev/testing/records';
import { sumPoints } from '@/lib/domain/sums';

import { describeFeedEvent } from './describeFeedEvent';
import { updateFeed, type FeedObservation } from './updateFeed';

const game = createGame();
const ENDED = { fixture: { hasEnded: true } };

function listNewEvents(before: FeedObservation, after: FeedObservation) {
  const previous = updateFeed(undefined, before);
  return updateFeed(previous, after).events.slice(previous.events.length);
}

function describeNewEvents(before: FeedObservation, after: FeedObservation) {
  return listNewEvents(before, after).map((event) => [
    describeFeedEvent(event, game),
    event.points,
  ]);
}

test.each<[string, number, LineTuple[], LineTuple[]]>([
  ['scores', 6, [], [['goals', 1, 6]]],
  ['scores again', 6, [['goals', 1, 6]], [['goals', 2, 12]]],
  ['assists', 3, [], [['assists', 1, 3]]],
  ['is booked', -1, [], [['yellowCards', 1, -1]]],
  ['is sent off', -3, [], [['redCards', 1, -3]]],
  ['scores an own goal', -2, [], [['ownGoals', 1, -2]]],
  ['has a clean sheet', 4, [], [['cleanSheet', 1, 4]]],
  ['loses the clean sheet', -4, [['cleanSheet', 1, 4]], []],
  ['concedes 2 goals', -1, [], [['goalsConceded', 2, -1]]],
  ['earns defensive points', 2, [], [['defensiveContribution', 10, 2]]],
  ['takes 3 bonus', 3, [], [['bonus', 3, 3]]],
  ['drops to 1 bonus', -2, [['bonus', 3, 3]], [['bonus', 1, 1]]],
  ['drops out of the bonus', -1, [['bonus', 1, 1]], []],
  ['has his points adjusted', -2, [], [['other', 1, -2]]],
])('a starter who %s gives one event of %i points', (action, expectedPoints, before, after) => {
  expect(
    describeNewEvents(
      createObservation({ 2: [APPEARANCE, ...before] }),
      createObservation({ 2: [APPEARANCE, ...after] }),
    ),
  ).toEqual([[`Player 2 ${action}`, expectedPoints]]);
});

test('a removed goal is a correction', () => {
  expect(
    describeNewEvents(createObservation({ 2: [['goals', 1, 6]] }), createObservation({})),
  ).toEqual([['Player 2: goal removed', -6]]);
});

test('two goals of the captain in one poll are two events with doubled points', () => {
  expect(
    describeNewEvents(createObservation({}), createObservation({ 10: [['goals', 2, 8]] })),
  ).toEqual([
    ['Player 10 scores', 8],
    ['Player 10 scores again', 8],
  ]);
});

test('minutes that change no points give no event', () => {
  expect(
    listNewEvents(
      createObservation({ 2: [['minutes', 30, 1]] }),
      createObservation({ 2: [['minutes', 31, 1]] }),
    ),
  ).toEqual([]);
});

test('a bench player has an event of 0 points for a goal and none for an appearance', () => {
  expect(
    describeNewEvents(
      createObservation({}),
      createObservation({ 13: [APPEARANCE, ['goals', 1, 5]] }),
    ),
  ).toEqual([['Player 13 scores', 0]]);
});

test('a substitution adds the points of the substitute', () => {
  const lines = { ...createAppearances(6), 13: [APPEARANCE, ['goals', 1, 5]] as LineTuple[] };

  expect(describeNewEvents(createObservation(lines), createObservation(lines, ENDED))).toEqual([
    ['Player 13 replaces Player 6', 6],
  ]);
});

test('the captain fallback adds the points of the vice-captain once more', () => {
  const lines = createAppearances(10);

  expect(
    describeNewEvents(createObservation(lines), createObservation(lines, ENDED)),
  ).toContainEqual(['Player 11 takes the armband', 1]);
});

test('a substitution is reversed when the starter turns out to have played', () => {
  expect(
    describeNewEvents(
      createObservation(createAppearances(6), ENDED),
      createObservation(createAppearances(), ENDED),
    ),
  ).toEqual([
    ['Player 6 counts after all', 1],
    ['Player 13 returns to your bench', -1],
  ]);
});

describe('picks that the service has rewritten', () => {
  const lines = createAppearances(6);
  const picks = createPicks({
    playerIds: [1, 2, 3, 4, 5, 13, 7, 8, 9, 10, 11, 12, 6, 14, 15],
    officialSubstitutions: [{ outId: 6, inId: 13 }],
  });
  const confirmed = createObservation(lines, { ...ENDED, picks });

  test('do not repeat a predicted substitution', () => {
    expect(listNewEvents(createObservation(lines, ENDED), confirmed)).toEqual([]);
  });

  test('give the substitution in a new feed', () => {
    expect(updateFeed(undefined, confirmed).events.at(-1)).toMatchObject({
      kind: 'substitution',
      playerId: 13,
      replacedPlayerId: 6,
      points: 1,
    });
  });
});

test('publishing a projected bonus gives no event', () => {
  const fixture = { stats: { bps: [{ playerId: 2, value: 30, isHome: true }] } };

  expect(
    listNewEvents(
      createObservation({ 2: [APPEARANCE] }, { fixture }),
      createObservation({ 2: [APPEARANCE, ['bonus', 3, 3]] }, { fixture }),
    ),
  ).toEqual([]);
});

test.each([
  [MINUTE_MS, KICKOFF_MS + MINUTE_MS],
  [HOUR_MS, null],
])('an event after a gap of %i ms has timeMs=%s', (gapMs, expectedTimeMs) => {
  const [event] = listNewEvents(
    createObservation({}),
    createObservation({ 2: [APPEARANCE] }, { observedAtMs: KICKOFF_MS + gapMs }),
  );

  expect(event?.timeMs).toBe(expectedTimeMs);
});

describe('for any sequence of observations', () => {
  const linesArbitrary = fc
    .record({
      minutes: fc.constantFrom(0, 30, 90),
      goalCount: fc.nat(3),
      cardCount: fc.nat(1),
      bonus: fc.nat(3),
    })
    .map(({ minutes, goalCount, cardCount, bonus }): LineTuple[] =>
      minutes === 0
        ? []
        : [
            ['minutes', minutes, minutes < 60 ? 1 : 2],
            ['goals', goalCount, goalCount * 5],
            ['yellowCards', cardCount, -cardCount],
            ['bonus', bonus, bonus],
          ],
    );
  const observationArbitrary = fc
    .tuple(
      fc.array(linesArbitrary, { minLength: 16, maxLength: 16 }),
      fc.boolean(),
      fc.constantFrom(null, 'bboost' as const, '3xc' as const),
    )
    .map(([lines, hasEnded, activeChip]) =>
      createObservation(lines, { fixture: { hasEnded }, picks: createPicks({ activeChip }) }),
    );

  function checkEachFeed(
    check: (feed: ReturnType<typeof updateFeed>, observation: FeedObservation) => void,
  ) {
    fc.assert(
      fc.property(
        fc.array(observationArbitrary, { minLength: 1, maxLength: 5 }),
        (observations) => {
          let feed;
          for (const observation of observations) {
            feed = updateFeed(feed, observation);
            check(feed, observation);
          }
        },
      ),
      { seed: 7 },
    );
  }

  test('the events sum to the projected total', () => {
    checkEachFeed(({ events }, { score }) => expect(sumPoints(events)).toBe(score.projectedPoints));
  });

  test('event ids are unique', () => {
    checkEachFeed(({ events }) =>
      expect(new Set(events.map(({ id }) => id)).size).toBe(events.length),
    );
  });

  test('repeating an observation changes nothing', () => {
    checkEachFeed((feed, observation) => expect(updateFeed(feed, observation)).toEqual(feed));
  });
});
