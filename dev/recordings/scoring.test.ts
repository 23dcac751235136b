import { openRecordingSet } from './recordingSets';

const SEASON_2026 = '2026-27/mini-league-gw19-live';
const SEASON_2025 = '2025-26/classic-league-full-season';
const FINAL_PICKS_2025 = '2025-26/double-gw33-blank-gw34-final-picks';

const seasons = {
  [SEASON_2026]: openRecordingSet(SEASON_2026),
  [SEASON_2025]: openRecordingSet(SEASON_2025),
};

function formatKey({ entryId, gameweek }) {
  return `entryId=${entryId} gameweek=${gameweek}`;
}

/** Keys each value by entry and gameweek, so that a failure names the picks file. */
function mapByKey(rows, getValue) {
  return Object.fromEntries(rows.map((row) => [formatKey(row), getValue(row)]));
}

function listSubstituteIds(substitutions) {
  return substitutions.map(({ inId }) => inId).sort((first, second) => first - second);
}

describe.each([
  [SEASON_2026, SEASON_2026, 162],
  ['2026-27/mini-league-gw16-final', SEASON_2026, 9],
  ['2026-27/h2h-league', SEASON_2026, 324],
  ['2026-27/entry-with-all-leagues', SEASON_2026, 18],
  [SEASON_2025, SEASON_2025, 684],
  [FINAL_PICKS_2025, SEASON_2025, 138],
])('final picks of %s', (setName, seasonName, expectedCount) => {
  const season = seasons[seasonName];
  const confirmedGameweeks = season
    .readGame()
    .gameweeks.filter((gameweek) => gameweek.isBonusConfirmed)
    .map((gameweek) => gameweek.id);
  const finalPicks = openRecordingSet(setName)
    .readAllPicks()
    .filter((picks) => confirmedGameweeks.includes(picks.gameweek));

  test.each(['livePoints', 'projectedPoints'])(
    `%s equals the official total in ${expectedCount} files`,
    (field) => {
      expect(finalPicks).toHaveLength(expectedCount);
      expect(mapByKey(finalPicks, (picks) => season.scorePicks(picks)[field])).toEqual(
        mapByKey(finalPicks, (picks) => picks.summary.points),
      );
    },
  );
});

describe.each([
  ['2026-27/mini-league-deadline-picks', SEASON_2026, SEASON_2026, 46],
  ['2026-27/mini-league-gw16-live', SEASON_2026, SEASON_2026, 9],
  ['2026-27/mini-league-gw16-provisional', SEASON_2026, SEASON_2026, 9],
  ['2025-26/double-gw33-live', FINAL_PICKS_2025, SEASON_2025, 70],
  ['2025-26/blank-gw34-deadline-picks', FINAL_PICKS_2025, SEASON_2025, 68],
])('before-substitution picks of %s', (setName, finalSetName, seasonName, expectedCount) => {
  const season = seasons[seasonName];
  const finalPicksByKey = mapByKey(openRecordingSet(finalSetName).readAllPicks(), (picks) => picks);
  const getFinalPicks = (picks) => finalPicksByKey[formatKey(picks)];
  const deadlinePicks = openRecordingSet(setName).readAllPicks().filter(getFinalPicks);

  test(`projectedPoints equals the official total in ${expectedCount} files`, () => {
    expect(deadlinePicks).toHaveLength(expectedCount);
    expect(mapByKey(deadlinePicks, (picks) => season.scorePicks(picks).projectedPoints)).toEqual(
      mapByKey(deadlinePicks, (picks) => getFinalPicks(picks).summary.points),
    );
  });

  // Under bench boost the service lists substitutions that do not affect the total.
  test('the predicted substitutes equal the official ones, except under bench boost', () => {
    const rows = deadlinePicks.filter((picks) => picks.activeChip !== 'bboost');

    expect(
      mapByKey(rows, (picks) => listSubstituteIds(season.scorePicks(picks).substitutions)),
    ).toEqual(
      mapByKey(rows, (picks) => listSubstituteIds(getFinalPicks(picks).officialSubstitutions)),
    );
  });
});

test.each([SEASON_2026, '2026-27/mini-league-gw16-live', '2026-27/mini-league-gw16-provisional'])(
  'livePoints equals the gameweek points of the official standings in %s',
  (setName) => {
    const recording = openRecordingSet(setName);
    const gameweek = recording.readGame().currentGameweek.id;
    const { rows } = recording.readStandingsPage(9001);

    const livePoints = rows.map(
      ({ entryId }) => recording.scorePicks(recording.readEntryPicks(entryId, gameweek)).livePoints,
    );

    expect(livePoints).toHaveLength(9);
    expect(livePoints).toEqual(rows.map((row) => row.gameweekPoints));
  },
);

test('livePoints of entry 1001 is 56 during gameweek 19', () => {
  const season = seasons[SEASON_2026];

  expect(season.scorePicks(season.readEntryPicks(1001, 19)).livePoints).toBe(56);
});
