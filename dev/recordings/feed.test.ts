import { updateFeed } from '@/lib/domain/feed/updateFeed';
import { sumPoints } from '@/lib/domain/sums';

import { openRecordingSet } from './recordingSets';

function observeEntry(recording, entryId, gameweek) {
  const score = recording.scorePicks(recording.readEntryPicks(entryId, gameweek));
  return { score, index: recording.readScoreIndex(gameweek), observedAtMs: 0 };
}

describe('the feed of gameweek 19, from before the first kick-off to the live matches', () => {
  const before = openRecordingSet('2026-27/mini-league-gw19-before-kickoff');
  const after = openRecordingSet('2026-27/mini-league-gw19-live');
  const entries = after.readStandingsPage(9001).rows.map(({ entryId, gameweekPoints }) => {
    const first = observeEntry(before, entryId, 19);
    const second = observeEntry(after, entryId, 19);
    const firstFeed = updateFeed(undefined, first);
    const events = updateFeed(firstFeed, second).events.slice(firstFeed.events.length);
    return { entryId, gameweekPoints, firstScore: first.score, secondScore: second.score, events };
  });

  test('covers 9 entries', () => {
    expect(entries).toHaveLength(9);
  });

  describe.each(entries)(
    'entryId=$entryId',
    ({ gameweekPoints, firstScore, secondScore, events }) => {
      test('sums to the change in the projected total', () => {
        expect(sumPoints(events)).toBe(secondScore.projectedPoints - firstScore.projectedPoints);
      });

      test('sums to the official gameweek points without its lineup changes', () => {
        expect(sumPoints(events.filter(({ fixtureId }) => fixtureId !== null))).toBe(
          gameweekPoints,
        );
      });

      // The expected counts come from the raw `stats` totals; the feed is built from `explain`.
      test('holds each goal, assist and card of the squad as its own event', () => {
        const kindsByStat = {
          goals_scored: 'goals',
          assists: 'assists',
          yellow_cards: 'yellowCards',
          red_cards: 'redCards',
        };
        const squadIds = secondScore.picks.map(({ pick }) => pick.playerId);
        const expectedKeys = JSON.parse(after.readText('event/19/live.json'))
          .elements.filter(({ id }) => squadIds.includes(id))
          .flatMap(({ id, stats }) =>
            Object.entries(kindsByStat).flatMap(([stat, kind]) =>
              Array(stats[stat]).fill(`${id}:${kind}`),
            ),
          );

        const keys = events
          .filter(({ kind }) => Object.values(kindsByStat).includes(kind))
          .map(({ playerId, kind }) => `${playerId}:${kind}`);

        expect(keys).not.toEqual([]);
        expect(keys.sort()).toEqual(expectedKeys.sort());
      });
    },
  );
});

test('the feed of gameweek 16, from live to provisional to final, sums to the official points', () => {
  const recordings = ['live', 'provisional', 'final'].map((stage) =>
    openRecordingSet(`2026-27/mini-league-gw16-${stage}`),
  );
  const finalPicks = recordings[2].readAllPicks();

  const totals = finalPicks.map(({ entryId }) =>
    sumPoints(
      recordings.reduce(
        (feed, recording) => updateFeed(feed, observeEntry(recording, entryId, 16)),
        undefined,
      ).events,
    ),
  );

  expect(totals).toHaveLength(9);
  expect(totals).toEqual(finalPicks.map(({ summary }) => summary.points));
});
