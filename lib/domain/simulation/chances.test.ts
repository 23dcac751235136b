import { createPicks } from '@/dev/testing/records';
import { runToCompletion } from '@/dev/testing/runToCompletion';
import { createLastMatch } from '@/dev/testing/simulationRecords';
import { PARAMETERS } from '@/lib/domain/projections/parameters';

import { getTopProbability, simulateChances } from './chances';

const HOME_GOALS = PARAMETERS.clubs.averageGoals * PARAMETERS.clubs.homeFactor;
const AWAY_GOALS = PARAMETERS.clubs.averageGoals / PARAMETERS.clubs.homeFactor;
/** Three standard errors at 10,000 trials. */
const TOLERANCE = 0.015;
/** The gross score of players 1 to 15 without the 2 points of one replaced starter. */
const TEN_STARTERS_POINTS = 22;

const STRIKER = { id: 20, position: 'FWD', rates: { goalShare: 0.4 } };
const LIVE_FIXTURE = { hasStarted: true, minutes: 60, homeScore: 0, awayScore: 0 };
const CLEAN_SHEET_LINES = { minutes: [60, 2], cleanSheet: [1, 4] };

/** Players 1 to 15, with `replacements` by slot. Player 6 is the captain and 7 the vice-captain. */
function createTeam(entryId, replacements = {}, { basePoints = 0, ...options } = {}) {
  const playerIds = Array.from({ length: 15 }, (_, index) => replacements[index + 1] ?? index + 1);
  const picks = createPicks({ entryId, playerIds, captainId: 6, viceId: 7, ...options });
  return { entryId, picks, basePoints };
}

function createFixedTeam(basePoints) {
  return { entryId: null, picks: null, basePoints };
}

function simulateScenario({ index, model }, teams, seed = 1) {
  return runToCompletion(simulateChances({ teams, index, model, seed }));
}

function getChance(scenario, teams) {
  return simulateScenario(scenario, teams).byEntryId.get(1);
}

function expectProbability(actual, expected) {
  expect(Math.abs(actual - expected)).toBeLessThan(TOLERANCE);
}

describe('once every match has ended', () => {
  const scenario = createLastMatch([{ ...STRIKER, lines: { minutes: [90, 2], goals: [1, 4] } }], {
    hasStarted: true,
    hasEnded: true,
  });

  test('the leader has 100% and the others 0%', () => {
    const chances = simulateScenario(scenario, [
      createTeam(1, { 11: 20 }),
      createTeam(2),
      createTeam(3),
    ]);

    expect([...chances.byEntryId.values()].map(getTopProbability)).toEqual([1, 0, 0]);
  });

  test('the result is settled', () => {
    expect(simulateScenario(scenario, [createTeam(1, { 11: 20 }), createTeam(2)]).isSettled).toBe(
      true,
    );
  });

  test('teams on equal totals are level, and both are top', () => {
    const chance = getChance(scenario, [
      createTeam(1, { 11: 20 }),
      createTeam(2, {}, { basePoints: 4 }),
    ]);

    expect(chance).toEqual({ aheadProbability: 0, levelProbability: 1, behindProbability: 0 });
    expect(getTopProbability(chance)).toBe(1);
  });
});

describe('with one player left', () => {
  const scoringProbability = 1 - Math.exp(-HOME_GOALS * 0.4);

  test('a team that needs a goal is ahead with the Poisson probability of one', () => {
    const teams = [createTeam(1, { 11: 20 }), createFixedTeam(TEN_STARTERS_POINTS + 5)];

    expectProbability(
      getChance(createLastMatch([STRIKER]), teams).aheadProbability,
      scoringProbability,
    );
  });

  test('a team that the appearance points bring level is level unless the player scores', () => {
    const teams = [createTeam(1, { 11: 20 }), createFixedTeam(TEN_STARTERS_POINTS + 2)];

    expectProbability(
      getChance(createLastMatch([STRIKER]), teams).levelProbability,
      1 - scoringProbability,
    );
  });

  test('a doubtful player scores only when selected', () => {
    const scenario = createLastMatch([{ ...STRIKER, appearance: { longProbability: 0.5 } }]);
    const teams = [createTeam(1, { 11: 20 }), createFixedTeam(TEN_STARTERS_POINTS + 5)];

    expectProbability(getChance(scenario, teams).aheadProbability, scoringProbability / 2);
  });

  test('a player who cannot assist their own goal keeps the assist rate', () => {
    const scenario = createLastMatch([{ ...STRIKER, rates: { goalShare: 0.4, assistShare: 0.3 } }]);
    const teams = [createTeam(1, { 11: 20 }), createFixedTeam(TEN_STARTERS_POINTS + 4)];

    expectProbability(getChance(scenario, teams).aheadProbability, 1 - Math.exp(-HOME_GOALS * 0.7));
  });

  test('a clean sheet at minute 60 must last for the remaining 30 minutes', () => {
    const scenario = createLastMatch(
      [{ id: 20, position: 'DEF', lines: CLEAN_SHEET_LINES }],
      LIVE_FIXTURE,
    );
    const teams = [createTeam(1, { 2: 20 }), createFixedTeam(TEN_STARTERS_POINTS + 5)];

    expectProbability(getChance(scenario, teams).aheadProbability, Math.exp(-AWAY_GOALS / 3));
  });

  test('the result is not settled', () => {
    const teams = [createTeam(1, { 11: 20 }), createFixedTeam(0)];

    expect(simulateScenario(createLastMatch([STRIKER]), teams).isSettled).toBe(false);
  });
});

describe('shared draws', () => {
  test('a player whom both teams picked cannot change their gap', () => {
    const teams = [createTeam(1, { 11: 20 }, { basePoints: 1 }), createTeam(2, { 11: 20 })];

    expect(getChance(createLastMatch([STRIKER]), teams).aheadProbability).toBe(1);
  });

  test('team-mates keep or lose a clean sheet together', () => {
    const defenders = [20, 21].map((id) => ({ id, position: 'DEF', lines: CLEAN_SHEET_LINES }));
    // 2 points cover a bonus point, but not a clean sheet.
    const teams = [createTeam(1, { 2: 20 }, { basePoints: 2 }), createTeam(2, { 2: 21 })];

    expect(getChance(createLastMatch(defenders, LIVE_FIXTURE), teams).aheadProbability).toBe(1);
  });
});

describe('players without further minutes', () => {
  const absentStriker = { ...STRIKER, appearance: { longProbability: 0 } };

  test('a substitute replaces a starter who does not appear', () => {
    const teams = [createTeam(1, { 11: 20 }), createFixedTeam(TEN_STARTERS_POINTS + 2)];

    expect(getChance(createLastMatch([absentStriker]), teams).levelProbability).toBe(1);
  });

  test('the vice-captain takes the triple multiplier from a captain who does not appear', () => {
    const team = createTeam(1, { 11: 20 }, { captainId: 20, activeChip: '3xc' });

    expect(
      getChance(createLastMatch([absentStriker]), [team, createFixedTeam(26)]).levelProbability,
    ).toBe(1);
  });

  test('a substituted defender keeps the clean sheet', () => {
    const scenario = createLastMatch(
      [
        { id: 20, position: 'DEF', lines: CLEAN_SHEET_LINES },
        { id: 21, position: 'FWD', lines: { minutes: [75, 2] } },
      ],
      LIVE_FIXTURE,
    );
    const teams = [createTeam(1, { 2: 20 }), createFixedTeam(TEN_STARTERS_POINTS + 6)];

    expect(getChance(scenario, teams).levelProbability).toBe(1);
  });

  test('a player who was sent off scores nothing more', () => {
    const lines = { minutes: [60, 2], redCards: [1, -3] };
    const scenario = createLastMatch([{ ...STRIKER, lines }], LIVE_FIXTURE);
    const teams = [createTeam(1, { 11: 20 }), createFixedTeam(TEN_STARTERS_POINTS - 1)];

    expect(getChance(scenario, teams).levelProbability).toBe(1);
  });
});

describe('reproducibility', () => {
  const scenario = createLastMatch([STRIKER, { ...STRIKER, id: 21, isAway: true }]);
  const teams = [createTeam(1, { 11: 20 }), createTeam(2, { 11: 21 })];

  test('the same seed gives the same chances', () => {
    expect(simulateScenario(scenario, teams, 7)).toEqual(simulateScenario(scenario, teams, 7));
  });

  test('another seed gives other draws', () => {
    expect(simulateScenario(scenario, teams, 7)).not.toEqual(simulateScenario(scenario, teams, 8));
  });

  test('the order of the teams does not change the chances', () => {
    expect(getChance(scenario, [...teams].reverse())).toEqual(getChance(scenario, teams));
  });
});

test('there is no result when a picked player is missing from the index', () => {
  expect(
    simulateScenario(createLastMatch([]), [createTeam(1, { 11: 99 }), createTeam(2)]),
  ).toBeNull();
});
