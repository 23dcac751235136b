import { parseEntry } from '@/lib/api/parsers/entry';
import { parseEntryHistory, parseEntryPicks, parseTransfers } from '@/lib/api/parsers/entryRecords';
import { parseDetailedFixtures, parseFixtures } from '@/lib/api/parsers/fixtures';
import { parseGame, parseGameweekStatus } from '@/lib/api/parsers/game';
import {
  parseHeadToHeadMatchPage,
  parseHeadToHeadPage,
  parseStandingsPage,
} from '@/lib/api/parsers/leagues';
import { parseLiveGameweek, parsePlayerMatches } from '@/lib/api/parsers/live';

import { listRecordingSets, openRecordingSet } from './recordingSets';

/** File paths with each number replaced by N. */
const PARSERS_BY_PATH = {
  'bootstrap-static.json': [parseGame],
  'element-summary/N.json': [parsePlayerMatches],
  'entry/N.json': [parseEntry],
  'entry/N/event/N/picks.json': [(body) => parseEntryPicks(body, 1)],
  'entry/N/history.json': [parseEntryHistory],
  'entry/N/transfers.json': [parseTransfers],
  'event-status.json': [parseGameweekStatus],
  'event/N/live.json': [(body, generatedAtMs) => parseLiveGameweek(body, generatedAtMs, 1)],
  'fixtures.json': [parseFixtures, parseDetailedFixtures],
  'leagues-classic/N/standings/page-N.json': [parseStandingsPage],
  'leagues-h2h-matches/league/N/page-N.json': [parseHeadToHeadMatchPage],
  'leagues-h2h/N/standings/page-N.json': [parseHeadToHeadPage],
};

const publicSetNames = listRecordingSets().filter(
  (setName) => !/\/(authenticated|price-history)$/.test(setName),
);

test.each(publicSetNames)('every response of %s parses', (setName) => {
  const recording = openRecordingSet(setName);

  for (const filePath of recording.filePaths) {
    const pathPattern = filePath.replace(/\b\d+\b/g, 'N');
    expect(Object.keys(PARSERS_BY_PATH)).toContain(pathPattern);
    for (const parseBody of PARSERS_BY_PATH[pathPattern]) {
      expect(() => recording.parseFile(filePath, parseBody)).not.toThrow();
    }
  }
});
