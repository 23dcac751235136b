import { createLeagueIndex, createScores, createStanding } from '@/dev/testing/leagueRecords';
import { createGame, createPicks } from '@/dev/testing/records';
import type { LiveMatch } from '@/types/leagueTable';

import { buildLiveTable } from './liveTable';
import { estimateRemainingAveragePoints, listContenders, listMatchTeams } from './simulatedTeams';

const picks = createPicks({ entryId: 1, summary: { transferPointsCost: 4 } });
const leaguePicks = new Map([[1, picks]]);

test('listContenders fixes a row that is not live at its official total', () => {
  const standings = [1, 2].map((id) => createStanding(id, { gameweekPoints: 30 }));
  const rows = buildLiveTable(standings, createScores({ 1: 35 }));

  expect(listContenders(rows, rows[0]!, leaguePicks)).toEqual([
    { entryId: 1, picks, basePoints: 70 },
    { entryId: 2, picks: null, basePoints: 100 },
  ]);
});

test('listContenders lists the leading 50 rows and the user', () => {
  const standings = Array.from({ length: 80 }, (_, index) => createStanding(index + 1));
  const rows = buildLiveTable(standings, new Map());

  const entryIds = listContenders(rows, rows[79]!, new Map()).map(({ entryId }) => entryId);

  expect(entryIds).toEqual([80, ...standings.slice(0, 50).map(({ entryId }) => entryId)]);
});

test('estimateRemainingAveragePoints is half the mean with half the matches to play', () => {
  expect(
    estimateRemainingAveragePoints(createGame({}, 2), { ...createLeagueIndex(), gameweek: 2 }),
  ).toBe(25);
});

test('listMatchTeams fixes the average opponent at its expected final score', () => {
  const match: LiveMatch = {
    isKnockout: false,
    isScored: true,
    sides: [
      { entryId: 1, teamName: 'Team', points: 20, score: null },
      { entryId: null, teamName: 'AVERAGE', points: 30, score: null },
    ],
  };

  expect(listMatchTeams(match, leaguePicks, 25)).toEqual([
    { entryId: 1, picks, basePoints: -4 },
    { entryId: null, picks: null, basePoints: 55 },
  ]);
});
