import { createLastMatch } from '@/dev/testing/simulationRecords';

import { applyWhatIf, canApplyWhatIf } from './whatIf';

const CLEAN_SHEET_LINES = { minutes: [75, 2], cleanSheet: [1, 4] };
const DEFENDER = { id: 20, position: 'DEF', lines: CLEAN_SHEET_LINES };
const GOALKEEPER = { id: 21, position: 'GK', lines: CLEAN_SHEET_LINES };
const SUBSTITUTED = { id: 22, position: 'DEF', lines: { ...CLEAN_SHEET_LINES, minutes: [62, 2] } };
const OPPONENT = { id: 23, position: 'FWD', isAway: true, lines: { minutes: [75, 2] } };
const UNUSED = { id: 24, position: 'MID' };
const PLAYERS = [DEFENDER, GOALKEEPER, SUBSTITUTED, OPPONENT, UNUSED];

const { game, index } = createLastMatch(PLAYERS, { hasStarted: true, homeScore: 0, awayScore: 0 });

function applyEvents(player, ...kinds) {
  const events = kinds.map((kind) => ({ playerId: player.id, kind }));
  return applyWhatIf(index, events, game);
}

function getPointsChange(changedIndex, { id }) {
  return changedIndex.scoresByPlayerId.get(id).points - index.scoresByPlayerId.get(id).points;
}

test.each([
  [DEFENDER, 6],
  [GOALKEEPER, 10],
  [OPPONENT, 4],
])('a goal gives the points of the position: $position', (player, expectedPoints) => {
  expect(getPointsChange(applyEvents(player, 'goal'), player)).toBe(expectedPoints);
});

test('an assist gives 3 points', () => {
  expect(getPointsChange(applyEvents(OPPONENT, 'assist'), OPPONENT)).toBe(3);
});

test('two goals share one line', () => {
  const { lines } = applyEvents(OPPONENT, 'goal', 'goal').scoresByPlayerId.get(OPPONENT.id);

  expect(lines.filter(({ kind }) => kind === 'goals')).toMatchObject([{ value: 2, points: 8 }]);
});

test("a goal ends the opponents' clean sheet", () => {
  expect(getPointsChange(applyEvents(OPPONENT, 'goal'), DEFENDER)).toBe(-4);
});

test("a goal leaves a team-mate's clean sheet", () => {
  expect(getPointsChange(applyEvents(DEFENDER, 'goal'), GOALKEEPER)).toBe(0);
});

test('a goal by a player without minutes includes the appearance', () => {
  const score = applyEvents(UNUSED, 'goal').scoresByPlayerId.get(UNUSED.id);

  expect(score).toMatchObject({ points: 6, hasPlayed: true, status: 'playing' });
});

test('a lost clean sheet is lost by the team-mates on the pitch too', () => {
  const changedIndex = applyEvents(DEFENDER, 'cleanSheetLost');

  expect([DEFENDER, GOALKEEPER].map((row) => getPointsChange(changedIndex, row))).toEqual([-4, -4]);
});

test('a substituted team-mate keeps the clean sheet', () => {
  expect(getPointsChange(applyEvents(DEFENDER, 'cleanSheetLost'), SUBSTITUTED)).toBe(0);
});

test('a clean sheet is lost only once', () => {
  const changedIndex = applyEvents(DEFENDER, 'cleanSheetLost', 'cleanSheetLost');

  expect(getPointsChange(changedIndex, DEFENDER)).toBe(-4);
});

test('the original index is unchanged', () => {
  applyEvents(OPPONENT, 'goal');

  expect(index).toEqual(
    createLastMatch(PLAYERS, { hasStarted: true, homeScore: 0, awayScore: 0 }).index,
  );
});

test('canApplyWhatIf is false for a clean sheet that the player does not hold', () => {
  expect(canApplyWhatIf(index, { playerId: OPPONENT.id, kind: 'cleanSheetLost' })).toBe(false);
});

test('canApplyWhatIf is false for a player without a fixture', () => {
  const blankIndex = { ...index, fixturesById: new Map() };

  expect(canApplyWhatIf(blankIndex, { playerId: OPPONENT.id, kind: 'goal' })).toBe(false);
});
