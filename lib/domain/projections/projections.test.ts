import { createFixture, createGame, createLiveStat, createPlayer } from '@/dev/testing/records';

import { calculateProjections } from './projections';

const REGULAR = { minutes: 450, expectedGoals: 1, expectedGoalsConceded: 7, ownershipPct: 5 };
const HOME = { homeClubId: 1, awayClubId: 2 };
const AWAY = { homeClubId: 2, awayClubId: 1 };

/** Projects player 1 of club 1 from gameweek 6. Player 2 of club 2 has played every minute. */
function projectPlayers({
  player = {},
  opponent = {},
  upcoming = [HOME],
  recentMinutes = [90, 90, 90, 90, 90],
} = {}) {
  const players = [
    createPlayer({ id: 1, clubId: 1, ...REGULAR, ...player }),
    createPlayer({ id: 2, clubId: 2, ...REGULAR, ...opponent }),
  ];
  const ended = recentMinutes.map((_, index) =>
    createFixture({ id: index + 1, gameweek: index + 1, hasEnded: true }),
  );
  const liveGameweeks = ended.map(({ id }) => ({
    gameweek: id,
    generatedAtMs: 0,
    stats: [
      createLiveStat({ playerId: 1, minutes: recentMinutes[id - 1], fixtureIds: [id] }),
      createLiveStat({ playerId: 2, fixtureIds: [id] }),
    ],
  }));
  const fixtures = [
    ...ended,
    ...upcoming.map((row, index) => createFixture({ id: 10 + index, gameweek: 6, ...row })),
  ];
  const game = createGame({ players }, 5);
  return calculateProjections({ game, fixtures, liveGameweeks, firstGameweek: 6 }).byPlayerId.get(
    1,
  );
}

function projectNext(options) {
  return projectPlayers(options).gameweeks[0];
}

function getPoints(options) {
  return projectNext(options).expectedPoints;
}

describe('the schedule', () => {
  test.each([
    [6, [6, 7, 8, 9, 10]],
    [37, [37, 38]],
    [Infinity, []],
  ])('firstGameweek=%s covers %j', (firstGameweek, expectedIds) => {
    const inputs = { game: createGame(), fixtures: [], liveGameweeks: [], firstGameweek };

    expect(calculateProjections(inputs).gameweekIds).toEqual(expectedIds);
  });

  test('a blank gameweek is worth 0 points', () => {
    expect(projectNext({ upcoming: [] })).toMatchObject({ fixtureCount: 0, expectedPoints: 0 });
  });

  test('a double gameweek is worth the sum of its fixtures', () => {
    const expectedPoints = getPoints({ upcoming: [HOME] }) + getPoints({ upcoming: [AWAY] });

    expect(getPoints({ upcoming: [HOME, AWAY] })).toBeCloseTo(expectedPoints);
  });

  test('a fixture without a gameweek adds nothing', () => {
    expect(projectPlayers({ upcoming: [{ ...HOME, gameweek: null }] }).totalPoints).toBe(0);
  });

  test('a home match is worth more than the away match', () => {
    expect(getPoints({ upcoming: [HOME] })).toBeGreaterThan(getPoints({ upcoming: [AWAY] }));
  });

  test('an opponent that concedes more raises the points for goals', () => {
    const weakDefence = projectNext({ opponent: { expectedGoalsConceded: 100 } });

    expect(weakDefence.pointsBySource.goals).toBeGreaterThan(projectNext().pointsBySource.goals);
  });

  test('an opponent that creates more lowers the points for a clean sheet', () => {
    const strongAttack = projectNext({ opponent: { expectedGoals: 10 } });

    expect(strongAttack.pointsBySource.cleanSheet).toBeLessThan(
      projectNext().pointsBySource.cleanSheet,
    );
  });
});

describe('minutes', () => {
  test('a player who has played every minute is expected to play most of the next match', () => {
    expect(projectNext().expectedMinutes).toBeGreaterThan(70);
  });

  test('a recent start counts for more than an old one', () => {
    expect(getPoints({ recentMinutes: [0, 0, 0, 0, 90] })).toBeGreaterThan(
      getPoints({ recentMinutes: [90, 0, 0, 0, 0] }),
    );
  });

  test('an injured player is worth 0 points in the next gameweek', () => {
    expect(getPoints({ player: { status: 'injured', chanceNextPct: 0 } })).toBe(0);
  });

  test('a 50% chance of playing halves the points', () => {
    expect(getPoints({ player: { status: 'doubtful', chanceNextPct: 50 } })).toBeCloseTo(
      getPoints() / 2,
    );
  });

  test('a reserve goalkeeper gains minutes when the first choice is injured', () => {
    const getMinutes = (flag) =>
      projectNext({
        player: { position: 'GK' },
        opponent: { clubId: 1, position: 'GK', ...flag },
        recentMinutes: [0, 0, 0, 0, 0],
      }).expectedMinutes;

    expect(getMinutes({ status: 'injured', chanceNextPct: 0 })).toBeGreaterThan(getMinutes({}));
  });

  test("before gameweek 1 a club's most expensive goalkeeper is expected to start", () => {
    const players = [45, 40].map((priceTenths, index) =>
      createPlayer({ id: index + 1, position: 'GK', priceTenths, ownershipPct: 1 }),
    );
    const inputs = {
      game: createGame({ players }, 0),
      fixtures: [createFixture()],
      liveGameweeks: [],
      firstGameweek: 1,
    };

    const [first, second] = [...calculateProjections(inputs).byPlayerId.values()];

    expect(first.gameweeks[0].expectedMinutes).toBeGreaterThan(70);
    expect(second.gameweeks[0].expectedMinutes).toBeLessThan(10);
  });
});

describe('the breakdown', () => {
  test('sums to the expected points', () => {
    const { pointsBySource, expectedPoints } = projectNext();

    expect(Object.values(pointsBySource).reduce((sum, points) => sum + points)).toBeCloseTo(
      expectedPoints,
    );
  });

  test('one big chance in a few minutes barely moves the goal rate', () => {
    const getGoalPoints = (expectedGoals) =>
      projectNext({ player: { minutes: 10, expectedGoals } }).pointsBySource.goals;

    expect(getGoalPoints(0.5) / getGoalPoints(0)).toBeLessThan(1.6);
  });

  test('a forward has no points for a clean sheet', () => {
    expect(projectNext({ player: { position: 'FWD' } }).pointsBySource.cleanSheet).toBe(0);
  });

  test('a goalkeeper has points for saves and none for defensive contribution', () => {
    const { saves, defensiveContribution } = projectNext({
      player: { position: 'GK' },
    }).pointsBySource;

    expect(saves).toBeGreaterThan(0);
    expect(defensiveContribution).toBe(0);
  });

  test('more defensive actions raise the points for defensive contribution', () => {
    const getContribution = (defensiveActionCount) =>
      projectNext({ player: { position: 'DEF', defensiveActionCount } }).pointsBySource
        .defensiveContribution;

    expect(getContribution(60)).toBeGreaterThan(2 * getContribution(20));
  });
});
