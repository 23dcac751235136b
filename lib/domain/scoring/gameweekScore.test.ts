import {
  createFixture,
  createLiveStat,
  createPicks,
  createSquadPlayers,
} from '@/dev/testing/records';

import { arePicksFinal, calculateGameweekScore } from './gameweekScore';
import { buildScoreIndex } from './scoreIndex';

const CAPTAIN_ID = 10;
const VICE_ID = 11;
const ABSENT = { minutes: 0 };
const ENDED = { hasStarted: true, hasEnded: true, minutes: 90 };

/** Every player has 2 points from an ended fixture, unless `statsById` says otherwise. */
function createIndex(statsById = {}, fixtures = [createFixture(ENDED)]) {
  const players = createSquadPlayers();
  const stats = players.map(({ id }) => createLiveStat({ playerId: id, ...statsById[id] }));
  return buildScoreIndex(players, { gameweek: 1, generatedAtMs: 0, stats }, fixtures);
}

function createBpsRows(valuesByPlayerId) {
  return Object.entries(valuesByPlayerId).map(([playerId, value]) => ({
    playerId: Number(playerId),
    value,
    isHome: true,
  }));
}

function createBonusLine(points) {
  return { fixtureId: 1, kind: 'bonus', value: points, points };
}

function getMultiplier(score, playerId) {
  return score.picks.find(({ pick }) => pick.playerId === playerId).multiplier;
}

describe('totals', () => {
  test.each([
    [null, 24],
    ['3xc', 26],
    ['bboost', 32],
  ])('with chip %s the live total is %i', (activeChip, expectedPoints) => {
    expect(calculateGameweekScore(createPicks({ activeChip }), createIndex()).livePoints).toBe(
      expectedPoints,
    );
  });

  test('the live total is gross of the transfer cost', () => {
    const picks = createPicks({ summary: { transferPointsCost: 8 } });

    expect(calculateGameweekScore(picks, createIndex())).toMatchObject({
      livePoints: 24,
      projectedPoints: 24,
      transferPointsCost: 8,
    });
  });

  test('a predicted substitute adds to the projected total only', () => {
    const index = createIndex({ 6: ABSENT, 13: { points: 9 } });

    expect(calculateGameweekScore(createPicks(), index)).toMatchObject({
      livePoints: 22,
      projectedPoints: 31,
    });
  });

  test('bench boost suppresses substitutions', () => {
    const score = calculateGameweekScore(
      createPicks({ activeChip: 'bboost' }),
      createIndex({ 6: ABSENT }),
    );

    expect(score.substitutions).toEqual([]);
  });

  test('an unknown player gives no score', () => {
    const playerIds = [999, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15];

    expect(calculateGameweekScore(createPicks({ playerIds }), createIndex())).toBeNull();
  });
});

describe('bonus', () => {
  test('published bonus is not counted twice', () => {
    const fixture = createFixture({
      ...ENDED,
      stats: { bps: createBpsRows({ 99: 50, [CAPTAIN_ID]: 40 }) },
    });
    const index = createIndex({ [CAPTAIN_ID]: { points: 11, lines: [createBonusLine(2)] } }, [
      fixture,
    ]);

    expect(calculateGameweekScore(createPicks(), index).projectedPoints).toBe(10 * 2 + 22);
  });

  test('unpublished bonus is projected and multiplied', () => {
    const fixture = createFixture({
      ...ENDED,
      stats: { bps: createBpsRows({ [CAPTAIN_ID]: 40 }) },
    });

    expect(calculateGameweekScore(createPicks(), createIndex({}, [fixture]))).toMatchObject({
      livePoints: 24,
      projectedPoints: 30,
    });
  });

  test('BPS is ranked per fixture in a double gameweek', () => {
    const index = createIndex(
      { 6: { points: 9, fixtureIds: [1, 2], lines: [createBonusLine(3)] } },
      [
        createFixture({ ...ENDED, stats: { bps: createBpsRows({ 6: 50 }) } }),
        createFixture({
          ...ENDED,
          id: 2,
          stats: { bps: createBpsRows({ 6: 10, 97: 30, 98: 25, 99: 20 }) },
        }),
      ],
    );

    expect(index.scoresByPlayerId.get(6).bonus).toBe(3);
  });
});

describe('play status', () => {
  test.each([
    ['has no fixture', { minutes: 0, fixtureIds: [] }, 'didNotPlay'],
    ['has only a postponed fixture', { minutes: 0, fixtureIds: [77] }, 'didNotPlay'],
    ['missed the first of two fixtures', { minutes: 0, fixtureIds: [1, 3] }, 'notStarted'],
    ['is an unused substitute in a live match', { minutes: 0, fixtureIds: [2] }, 'notStarted'],
    ['has minutes in a live match', { minutes: 30, fixtureIds: [2] }, 'playing'],
    ['has a card but no minutes', { minutes: 0, hasPlayed: true }, 'finished'],
  ])('a player who %s', (_, stat, expectedStatus) => {
    const fixtures = [
      createFixture(ENDED),
      createFixture({ id: 2, hasStarted: true }),
      createFixture({ id: 3 }),
    ];

    expect(createIndex({ 6: stat }, fixtures).scoresByPlayerId.get(6).status).toBe(expectedStatus);
  });

  test('a starter with no fixture is substituted from the deadline on', () => {
    const index = createIndex({ 6: { minutes: 0, fixtureIds: [] }, 13: ABSENT }, [createFixture()]);

    expect(calculateGameweekScore(createPicks(), index).substitutions).toEqual([
      { outId: 6, inId: 13, state: 'pending' },
    ]);
  });

  test("an empty live response falls back to the clubs' fixtures", () => {
    const index = buildScoreIndex(
      createSquadPlayers(),
      { gameweek: 1, generatedAtMs: 0, stats: [] },
      [createFixture()],
    );

    expect(index.scoresByPlayerId.get(1).status).toBe('notStarted');
  });
});

describe('captaincy', () => {
  test.each([
    [null, 2],
    ['3xc', 3],
  ])(
    'with chip %s an absent captain gives the vice-captain a multiplier of %i',
    (activeChip, expectedMultiplier) => {
      const score = calculateGameweekScore(
        createPicks({ activeChip }),
        createIndex({ [CAPTAIN_ID]: ABSENT }),
      );

      expect(getMultiplier(score, VICE_ID)).toBe(expectedMultiplier);
    },
  );

  test('nobody is multiplied when both are absent', () => {
    const score = calculateGameweekScore(
      createPicks(),
      createIndex({ [CAPTAIN_ID]: ABSENT, [VICE_ID]: ABSENT }),
    );

    expect(score).toMatchObject({ effectiveCaptainId: null, projectedPoints: 22 });
  });

  test('the captain keeps the multiplier until the last fixture has ended', () => {
    const score = calculateGameweekScore(
      createPicks(),
      createIndex({ [CAPTAIN_ID]: ABSENT }, [createFixture({ hasStarted: true })]),
    );

    expect(score.effectiveCaptainId).toBe(CAPTAIN_ID);
  });
});

describe('confirmed picks', () => {
  const rewrittenPicks = createPicks({
    playerIds: [1, 2, 3, 4, 5, 13, 7, 8, 9, 10, 11, 12, 6, 14, 15],
    officialSubstitutions: [{ outId: 6, inId: 13 }],
  });

  test('rewritten picks are scored as they are', () => {
    const score = calculateGameweekScore(rewrittenPicks, createIndex({ 6: ABSENT, 7: ABSENT }));

    expect(score).toMatchObject({ livePoints: 22, projectedPoints: 22 });
  });

  test('rewritten picks are final', () => {
    expect(arePicksFinal(rewrittenPicks, createIndex({ 6: ABSENT }))).toBe(true);
  });

  test('a deadline lineup with a substitution due is not final', () => {
    expect(
      arePicksFinal(createPicks({ summary: { points: 22 } }), createIndex({ 6: ABSENT })),
    ).toBe(false);
  });

  test('an unchanged lineup whose total agrees is final', () => {
    expect(arePicksFinal(createPicks({ summary: { points: 24 } }), createIndex())).toBe(true);
  });
});
