import { HELD_OUT_GAMEWEEKS, listPredictions, measureAccuracy } from '@/dev/backtest/backtest';
import { runToCompletion } from '@/dev/testing/runToCompletion';
import { calculateProjections } from '@/lib/domain/projections/projections';
import { getTopProbability, simulateChances } from '@/lib/domain/simulation/chances';

import { readProjectionInputs } from './projectionInputs';
import { openRecordingSet, resolveRecordingsPath } from './recordingSets';

const season = openRecordingSet('2026-27/mini-league-gw19-live');

function projectSet(setName, liveRecording) {
  return calculateProjections(readProjectionInputs(openRecordingSet(setName), liveRecording));
}

function listRows({ byPlayerId }) {
  return [...byPlayerId.values()].flatMap(({ gameweeks }) => gameweeks);
}

function simulateGameweek(setName, gameweek) {
  const recording = openRecordingSet(setName);
  const teams = recording.listEntryIds().map((entryId) => ({
    entryId,
    picks: recording.readEntryPicks(entryId, gameweek),
    basePoints: 0,
  }));
  const { model } = calculateProjections(readProjectionInputs(recording));
  const index = recording.readScoreIndex(gameweek);
  return runToCompletion(simulateChances({ teams, index, model, seed: 1 }));
}

test('the RMSE on the held-out gameweeks is at most 0.90 of ep_next', () => {
  const directory = resolveRecordingsPath('.');
  const predictions = HELD_OUT_GAMEWEEKS.flatMap((gameweek) =>
    listPredictions(directory, gameweek),
  );

  expect(measureAccuracy(predictions).ratio).toBeLessThanOrEqual(0.9);
});

test.each([
  '2026-27/preseason',
  '2026-27/before-deadline-gw04',
  '2026-27/mini-league-gw19-before-kickoff',
  '2026-27/mini-league-gw19-live',
  '2025-26/double-gw33-live',
])('every projection of %s is between 0 and 10 points per fixture', (setName) => {
  const rows = listRows(projectSet(setName));

  expect(rows.length).toBeGreaterThan(2500);
  expect(
    rows.filter((row) => !(row.expectedPoints >= 0 && row.expectedPoints <= 10 * row.fixtureCount)),
  ).toEqual([]);
});

test('the projected points of gameweek 1 sum to within 15% of the actual points', () => {
  const rows = listRows(projectSet('2026-27/preseason')).filter(({ gameweek }) => gameweek === 1);
  const projectedPoints = rows.reduce((sum, row) => sum + row.expectedPoints, 0);
  const actualPoints = season.readLiveGameweek(1).stats.reduce((sum, row) => sum + row.points, 0);

  expect(Math.abs(projectedPoints / actualPoints - 1)).toBeLessThan(0.15);
});

test('a gameweek in progress is not projected', () => {
  expect(projectSet('2026-27/mini-league-gw19-live').gameweekIds).toEqual([20, 21, 22, 23, 24]);
});

test('the blank of 2025/26 gameweek 34 is worth 0 points', () => {
  const rows = listRows(projectSet('2025-26/double-gw33-live'));
  const blankRows = rows.filter(
    ({ gameweek, fixtureCount }) => gameweek === 34 && fixtureCount === 0,
  );

  expect(new Set(blankRows.map(({ expectedPoints }) => expectedPoints))).toEqual(new Set([0]));
});

test('before confirmation, the chances name the team with the highest official score', () => {
  const finalPicks = openRecordingSet('2026-27/mini-league-gw16-final').readAllPicks();
  const topPoints = Math.max(...finalPicks.map(({ summary }) => summary.points));

  const { byEntryId } = simulateGameweek('2026-27/mini-league-gw16-provisional', 16);

  expect([...byEntryId.values()].map(getTopProbability)).toEqual(
    finalPicks.map(({ summary }) => Number(summary.points === topPoints)),
  );
});

test.each([
  ['2026-27/mini-league-gw19-before-kickoff', 19],
  ['2026-27/mini-league-gw19-live', 19],
  ['2025-26/double-gw33-live', 33],
])('more than one team of %s can still be top', (setName, gameweek) => {
  const probabilities = [...simulateGameweek(setName, gameweek).byEntryId.values()].map(
    getTopProbability,
  );

  expect(probabilities.filter((probability) => probability > 0).length).toBeGreaterThan(1);
});
