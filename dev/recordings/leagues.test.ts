import { parseEntry } from '@/lib/api/parsers/entry';
import { parseHeadToHeadMatchPage, parseHeadToHeadPage } from '@/lib/api/parsers/leagues';
import { buildHeadToHeadTable, scoreMatch } from '@/lib/domain/leagues/headToHead';
import { scoreLeague } from '@/lib/domain/leagues/leagueScores';
import { buildLiveTable, createEntryStanding } from '@/lib/domain/leagues/liveTable';
import { isPageOfGameweek } from '@/lib/domain/leagues/standingsPages';
import type { StandingRow } from '@/types/league';

import type { Recording } from './recording';
import { openRecordingSet } from './recordingSets';

const CLASSIC_LEAGUE_ID = 9001;
const HEAD_TO_HEAD_LEAGUE_ID = 9003;

function scoreEntries(recording: Recording, gameweek: number, indexRecording = recording) {
  const picks = recording
    .listEntryIds()
    .map((id) => [id, recording.readEntryPicks(id, gameweek)] as const);
  return scoreLeague(new Map(picks), indexRecording.readScoreIndex(gameweek));
}

function listOfficialTotals(rows: StandingRow[]) {
  return rows.map(({ entryId, rank, totalPoints }) => [entryId, rank, totalPoints]);
}

describe('classic league', () => {
  const provisional = openRecordingSet('2026-27/mini-league-gw16-provisional');
  const final = openRecordingSet('2026-27/mini-league-gw16-final');
  const finalRows = final.readStandingsPage(CLASSIC_LEAGUE_ID).rows;

  test.each([
    ['provisional', provisional],
    ['final', final],
  ])('all 9 live totals and ranks of the %s gameweek 16 equal the final table', (_, recording) => {
    const { rows } = recording.readStandingsPage(CLASSIC_LEAGUE_ID);

    const table = buildLiveTable(rows, scoreEntries(recording, 16));

    expect(table.filter(({ score }) => score !== null)).toHaveLength(9);
    expect(table.map((row) => [row.standing.entryId, row.liveRank, row.liveTotal])).toEqual(
      listOfficialTotals(finalRows),
    );
  });

  test('the official provisional table differs from the final one in 5 rows', () => {
    const { rows } = provisional.readStandingsPage(CLASSIC_LEAGUE_ID);

    const differingRows = rows.filter(
      (row, index) => row.totalPoints !== finalRows[index]?.totalPoints,
    );

    expect(differingRows).toHaveLength(5);
  });

  test.each([
    ['mini-league-gw19-before-kickoff', true],
    ['mini-league-gw19-live', true],
    ['mini-league-gw16-final', false],
  ])('isPageOfGameweek for the table of %s and gameweek 19 is %s', (setName, expected) => {
    const current = openRecordingSet('2026-27/mini-league-gw19-live');
    const page = openRecordingSet(`2026-27/${setName}`).readStandingsPage(CLASSIC_LEAGUE_ID);
    const fixtures = current.readFixtures().filter(({ gameweek }) => gameweek === 19);

    expect(isPageOfGameweek(page, current.readGame(), 19, fixtures)).toBe(expected);
  });

  test('the row derived from an entry equals its row in the table', () => {
    const entry = provisional.parseFile('entry/1001.json', parseEntry);
    const league = entry.leagues.find(({ id }) => id === CLASSIC_LEAGUE_ID)!;

    expect(provisional.readStandingsPage(CLASSIC_LEAGUE_ID).rows).toContainEqual(
      createEntryStanding(entry, league),
    );
  });
});

describe('head-to-head league', () => {
  const recording = openRecordingSet('2026-27/h2h-league');
  const indexRecording = openRecordingSet('2026-27/mini-league-gw19-live');
  const matches = recording.filePaths
    .filter((filePath) => filePath.startsWith('leagues-h2h-matches/'))
    .flatMap((filePath) => recording.parseFile(filePath, parseHeadToHeadMatchPage).matches);
  const officialRows = recording.parseFile(
    `leagues-h2h/${HEAD_TO_HEAD_LEAGUE_ID}/standings/page-1.json`,
    parseHeadToHeadPage,
  ).rows;

  /** Scores the matches from picks alone, as the app does before a result is recorded. */
  function scoreRound(gameweek: number) {
    const scores = scoreEntries(recording, gameweek, indexRecording);
    return matches
      .filter((match) => match.gameweek === gameweek)
      .map((match) => scoreMatch({ ...match, hasResult: false }, scores, 0));
  }

  test('adding 18 scored rounds to an empty table gives the official table', () => {
    const emptyRecord = { leaguePoints: 0, pointsFor: 0, winCount: 0, drawCount: 0, lossCount: 0 };
    let rows = [...officialRows].reverse().map((row) => ({ ...row, ...emptyRecord, sortOrder: 0 }));

    for (let gameweek = 1; gameweek <= 18; gameweek += 1) {
      rows = buildHeadToHeadTable(rows, scoreRound(gameweek), gameweek - 1).map(
        ({ standing, outcome, leaguePoints, pointsFor, liveRank }) => ({
          ...standing,
          leaguePoints,
          pointsFor,
          rank: liveRank,
          sortOrder: liveRank,
          winCount: standing.winCount + Number(outcome === 'win'),
          drawCount: standing.drawCount + Number(outcome === 'draw'),
          lossCount: standing.lossCount + Number(outcome === 'loss'),
        }),
      );
    }

    expect(rows).toEqual(officialRows);
  });

  test('the live gameweek gives all 18 rows an outcome', () => {
    const table = buildHeadToHeadTable(officialRows, scoreRound(19), 18);

    expect(table.filter(({ outcome }) => outcome !== null)).toHaveLength(18);
  });
});
