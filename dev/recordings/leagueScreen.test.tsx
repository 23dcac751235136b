import { getRowLabel, renderLeague } from '@/dev/screenTests/leagues/leagueScreens';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { formatInteger } from '@/lib/format/numbers';

import { openRecordingSet, resolveRecordingsPath } from './recordingSets';

const LEAGUE_ID = 9001;

const getServer = setUpFakeServer({
  recordingDirectory: resolveRecordingsPath('2026-27/mini-league-gw16-provisional'),
});

test('the table of the provisional gameweek 16 shows the final totals', async () => {
  const { rows } = openRecordingSet('2026-27/mini-league-gw16-final').readStandingsPage(LEAGUE_ID);

  await renderLeague(getServer(), LEAGUE_ID);

  expect(rows.map(({ teamName }) => getRowLabel(teamName))).toEqual(
    rows.map(({ totalPoints }) => expect.stringContaining(`total ${formatInteger(totalPoints)},`)),
  );
});
