import { HOUR_MS } from '@/constants/time';
import { APPEARANCE, createObservation, KICKOFF_MS } from '@/dev/testing/feedRecords';
import { createGame } from '@/dev/testing/records';
import { createFollowedTeam } from '@/dev/testing/storedData';
import { updateFeed, type FeedObservation } from '@/lib/domain/feed/updateFeed';

import { listMatchMessages } from './matchMessages';

/** The messages of every event in the feed of `observations`. */
function listMessages(...observations: FeedObservation[]) {
  const feed = observations.reduce(
    updateFeed,
    undefined as ReturnType<typeof updateFeed> | undefined,
  );
  return listMatchMessages(
    feed!.events,
    observations.at(-1)!,
    createGame(),
    createFollowedTeam(1001),
  );
}

const captainGoal = createObservation({ 10: [APPEARANCE, ['goals', 1, 4]] });

test('a goal message has the points effect, the totals and the feed as its path', () => {
  expect(listMessages(captainGoal)).toEqual([
    {
      id: '2026:10:1:goals:1',
      kind: 'goal',
      title: 'Player 10 scores',
      body: '+8 points · C1 v C2\nNorthbank XI: 10 live, 10 projected',
      path: '/?teamId=2026-1001&view=feed',
    },
  ]);
});

test('only goals, assists and red cards give a message', () => {
  const messages = listMessages(
    createObservation({
      2: [APPEARANCE, ['assists', 1, 3], ['yellowCards', 1, -1], ['bonus', 3, 3]],
      3: [['redCards', 1, -3]],
    }),
  );

  expect(messages.map(({ kind }) => kind)).toEqual(['assist', 'redCard']);
});

test('the message of a bench player says so', () => {
  expect(listMessages(createObservation({ 13: [['goals', 1, 5]] }))[0]?.body).toMatch(
    /^On your bench/,
  );
});

test('a goal that is removed and restored keeps its message id', () => {
  const messages = listMessages(captainGoal, createObservation({ 10: [APPEARANCE] }), captainGoal);

  expect(messages.map(({ id }) => id)).toEqual(['2026:10:1:goals:1', '2026:10:1:goals:1']);
});

test('a goal that is detected 5 hours after the kick-off gives no message', () => {
  expect(listMessages({ ...captainGoal, observedAtMs: KICKOFF_MS + 5 * HOUR_MS })).toEqual([]);
});
