import { createRange, sumBy } from './collections';
import { getEntry, type Entry } from './entries';
import { OVERALL_LEADER_IDS } from './entryProfiles';
import { getEntryResults, sumNetPoints } from './entryResults';
import { SAMPLE_ENTRY_IDS, SAMPLE_LEAGUE_IDS } from './sampleIds';
import type { Snapshot } from './snapshot';

export interface League {
  id: number;
  name: string;
  scoring: 'c' | 'h';
  startGameweek: number;
  memberIds: number[];
}

export interface LeagueRow {
  entry: Entry;
  total: number;
  rank: number;
}

const OFFICE_MEMBER_IDS = createRange(1001, 1009);

/** Every entry belongs to it, but its standings list only the leaders. */
export const OVERALL_LEAGUE: League = {
  id: SAMPLE_LEAGUE_IDS.overall,
  name: 'Overall',
  scoring: 'c',
  startGameweek: 1,
  memberIds: OVERALL_LEADER_IDS,
};

export const LEAGUES: League[] = [
  OVERALL_LEAGUE,
  {
    id: SAMPLE_LEAGUE_IDS.office,
    name: 'Office League',
    scoring: 'c',
    startGameweek: 1,
    memberIds: OFFICE_MEMBER_IDS,
  },
  {
    id: SAMPLE_LEAGUE_IDS.twoPages,
    name: 'Five-a-side Regulars',
    scoring: 'c',
    startGameweek: 1,
    memberIds: [...OFFICE_MEMBER_IDS, SAMPLE_ENTRY_IDS.lateJoiner, ...createRange(1101, 1147)],
  },
  {
    id: SAMPLE_LEAGUE_IDS.large,
    name: 'The Saturday Morning Podcast Listeners League',
    scoring: 'c',
    startGameweek: 1,
    memberIds: [SAMPLE_ENTRY_IDS.sampleTeam, ...createRange(1101, 1611)],
  },
  {
    id: SAMPLE_LEAGUE_IDS.lateStart,
    name: 'Winter Sprint',
    scoring: 'c',
    startGameweek: 15,
    memberIds: [...createRange(1001, 1004), ...createRange(1101, 1108)],
  },
  {
    id: SAMPLE_LEAGUE_IDS.headToHead,
    name: 'Family Head-to-Head',
    scoring: 'h',
    startGameweek: 1,
    memberIds: createRange(1001, 1007),
  },
];

/** The classic standings after `gameweek`. Fewer transfers break a tie; if equal, ranks are too. */
export function getLeagueRows(snapshot: Snapshot, league: League, gameweek: number): LeagueRow[] {
  if (gameweek < league.startGameweek) return [];
  const rows = league.memberIds
    .map((id) => getEntry(snapshot.season, id))
    .filter((entry) => entry.startGameweek <= gameweek)
    .map((entry) => ({
      entry,
      total: sumNetPoints(snapshot, entry, league.startGameweek, gameweek),
      transferCount: sumBy(getEntryResults(snapshot, entry), (result) =>
        result.gameweek <= gameweek ? result.countedTransferCount : 0,
      ),
    }))
    .sort((a, b) => b.total - a.total || a.transferCount - b.transferCount);
  return rows.map(({ entry, total, transferCount }) => ({
    entry,
    total,
    rank: 1 + rows.findIndex((row) => row.total === total && row.transferCount === transferCount),
  }));
}
