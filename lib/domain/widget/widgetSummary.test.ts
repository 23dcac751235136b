import { createAppearances, createObservation } from '@/dev/testing/feedRecords';
import { createPicks } from '@/dev/testing/records';
import { createWidgetSummary, WIDGET_SUMMARIES } from '@/dev/testing/widgetSummaries';

const ENDED = { fixture: { hasEnded: true } };

test.each([
  [
    'live',
    {
      kind: 'score',
      overline: 'GW 1',
      isLive: true,
      headline: '19',
      detail: '25 projected',
      isDetailEstimate: true,
      captain: 'Player 10 (C) 10',
      updatedText: 'Updated Sat 12:30',
      matches: [{ score: 'C1 1–0 C2', minute: '30′' }],
    },
  ],
  [
    'betweenGameweeks',
    {
      kind: 'deadline',
      overline: 'GW 2 deadline',
      headline: 'Sat 22 Aug 11:00',
      detail: 'GW 1: 12 pts',
      captain: 'Player 10 (C) 2',
      matches: [],
    },
  ],
  ['preseason', { kind: 'deadline', overline: 'GW 1 deadline', headline: 'Sat 11:00', lineup: [] }],
  ['seasonEnd', { kind: 'score', headline: '12', detail: 'Final score', isDetailEstimate: false }],
  ['noTeam', { kind: 'prompt', headline: 'Follow a team', url: 'armband:///', lineup: [] }],
  ['notLoaded', { kind: 'prompt', headline: 'No score yet' }],
  ['newSeason', { kind: 'prompt', headline: 'New season', lineup: [] }],
] as const)('the summary of the %s state', (state, expectedFields) => {
  expect(WIDGET_SUMMARIES[state]).toMatchObject(expectedFields);
});

test('the URL opens Live for the team', () => {
  expect(WIDGET_SUMMARIES.live.url).toBe('armband:///?teamId=2026-1001');
});

test('a player who has still to play has no points', () => {
  expect(WIDGET_SUMMARIES.live.lineup[8]).toEqual({
    name: 'Player 9',
    points: '–',
    isPlaying: false,
  });
});

test('a substitute is listed by position, in place of the absent starter', () => {
  const { lineup } = createWidgetSummary(createObservation(createAppearances(6), ENDED));

  expect(lineup.slice(5, 9).map(({ name }) => name)).toEqual([
    'Player 7',
    'Player 8',
    'Player 9',
    'Player 13 ↑',
  ]);
});

test('the vice-captain is shown when the captain did not play', () => {
  expect(createWidgetSummary(createObservation(createAppearances(10), ENDED)).captain).toBe(
    'Player 11 (C) 2',
  );
});

test('the lineup has 15 players under bench boost', () => {
  const observation = createObservation({}, { picks: createPicks({ activeChip: 'bboost' }) });

  expect(createWidgetSummary(observation).lineup).toHaveLength(15);
});

test('a team without a lineup gets the next deadline', () => {
  expect(createWidgetSummary({ score: null }).kind).toBe('deadline');
});

test.each(Object.entries(WIDGET_SUMMARIES))('the %s summary holds no null', (_, summary) => {
  expect(JSON.stringify(summary)).not.toContain('null');
});
