import { createReport as createProjectionsReport } from '@/dev/replay/reports/projections';
import { createReport as createSquadsReport } from '@/dev/replay/reports/squads';

import { Recording } from './recording';
import { openRecordingSet } from './recordingSets';

const mainSet = openRecordingSet('2026-27/mini-league-gw19-live');

/** The files of `recording`, and those of the main set that it lacks and `pattern` matches. */
function addMainSetFiles(recording, pattern) {
  return new Recording(
    [...recording.filePaths, ...mainSet.filePaths.filter((filePath) => pattern.test(filePath))],
    (filePath) => (recording.filePaths.includes(filePath) ? recording : mainSet).readText(filePath),
  );
}

function createSortedSquadsReport(recording) {
  return createSquadsReport(recording).map(({ squad, ...row }) => ({
    ...row,
    squad: squad.sort((first, second) => first.playerId - second.playerId),
  }));
}

test('squads ignores the picks of later gameweeks', () => {
  const recording = openRecordingSet('2026-27/mini-league-gw16-final');

  const rows = createSquadsReport(addMainSetFiles(recording, /picks\.json$/));

  expect(rows).toEqual(createSquadsReport(recording));
});

test('squads ignores the transfers and history of later gameweeks', () => {
  const recording = openRecordingSet('2026-27/mini-league-gw16-final');
  const withLaterRecords = new Recording(recording.filePaths, (filePath) =>
    (/(history|transfers)\.json$/.test(filePath) ? mainSet : recording).readText(filePath),
  );

  expect(createSquadsReport(withLaterRecords)).toEqual(createSquadsReport(recording));
});

test('squads reverts a free hit without the picks of the previous gameweek', () => {
  const recording = openRecordingSet('2026-27/mini-league-gw19-before-kickoff');

  expect(createSortedSquadsReport(recording)).toEqual(
    createSortedSquadsReport(addMainSetFiles(recording, /\/18\/picks\.json$/)),
  );
});

test('squads derives the history from the picks when history.json is missing', () => {
  const filePaths = mainSet.filePaths.filter((filePath) => !filePath.endsWith('history.json'));

  const rows = createSquadsReport(new Recording(filePaths, mainSet.readText));

  expect(rows).toEqual(createSquadsReport(mainSet));
});

test('projections ignores the live files of later gameweeks', () => {
  const recording = openRecordingSet('2026-27/before-deadline-gw08');

  expect(createProjectionsReport(addMainSetFiles(recording, /^event\//))).toEqual(
    createProjectionsReport(addMainSetFiles(recording, /^event\/[1-7]\//)),
  );
});
