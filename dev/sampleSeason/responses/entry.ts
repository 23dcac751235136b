import { sumBy } from '../collections';
import type { Entry } from '../entries';
import { getEntryResults, sumNetPoints } from '../entryResults';
import { getHeadToHeadRows } from '../headToHead';
import { getLeagueRows, LEAGUES, OVERALL_LEAGUE, type League } from '../leagues';
import {
  getGameweekRank,
  getOverallRank,
  getPercentileRank,
  TOTAL_ENTRY_COUNT,
} from '../overallRanks';
import { SAMPLE_ENTRY_IDS } from '../sampleIds';
import type { Snapshot } from '../snapshot';
import { calculateTeamValue } from './entryHistory';
import { findRank, formatJoinedTime, formatLeagueFields } from './standings';

/** `gameweekOffset` is 0 for the current rank and 1 for the previous one. 0 means unranked. */
function getLeagueRank(
  snapshot: Snapshot,
  entry: Entry,
  league: League,
  gameweekOffset: number,
): number {
  const gameweek = snapshot.currentGameweek - gameweekOffset;
  if (league === OVERALL_LEAGUE) return getOverallRank(snapshot, entry, gameweek);
  const rows =
    league.scoring === 'h'
      ? getHeadToHeadRows(snapshot, league, gameweekOffset)
      : getLeagueRows(snapshot, league, gameweek);
  return findRank(rows, entry);
}

function formatMembership(snapshot: Snapshot, entry: Entry, league: League): object {
  const rank = getLeagueRank(snapshot, entry, league, 0);
  const lastRank = getLeagueRank(snapshot, entry, league, 1);
  const memberCount = league === OVERALL_LEAGUE ? TOTAL_ENTRY_COUNT : league.memberIds.length;
  const rankCount = rank > 0 ? memberCount : null;
  const percentileRank = rank > 0 ? getPercentileRank(rank, memberCount) : null;
  const phase = {
    phase: 1,
    contest: null,
    league_id: league.id,
    rank,
    rank_sort: rank,
    last_rank: lastRank,
    rank_count: rankCount,
    entry_percentile_rank: percentileRank,
    total: sumNetPoints(snapshot, entry, league.startGameweek, snapshot.currentGameweek),
  };
  return {
    ...formatLeagueFields(snapshot, league),
    short_name: league === OVERALL_LEAGUE ? 'overall' : null,
    cup_qualified: null,
    featured_entry_ids: [],
    entry_can_leave: league !== OVERALL_LEAGUE,
    entry_can_admin: false,
    entry_can_invite: false,
    entry_rank: rank,
    entry_last_rank: lastRank,
    entry_percentile_rank: percentileRank,
    rank_count: rankCount,
    active_phases: league.scoring === 'c' && rank > 0 ? [phase] : [],
  };
}

function formatLeagues(snapshot: Snapshot, entry: Entry): object {
  const isMember = (league: League): boolean =>
    entry.id !== SAMPLE_ENTRY_IDS.noLeagues &&
    (league === OVERALL_LEAGUE || league.memberIds.includes(entry.id));
  const formatMemberships = (scoring: League['scoring']): object[] =>
    LEAGUES.filter((league) => league.scoring === scoring && isMember(league)).map((league) =>
      formatMembership(snapshot, entry, league),
    );
  return {
    classic: formatMemberships('c'),
    h2h: formatMemberships('h'),
    event: [],
    cup: { matches: [], status: {}, cup_league: null },
    cup_matches: [],
  };
}

export function createEntryResponse(snapshot: Snapshot, entry: Entry): object {
  const results = getEntryResults(snapshot, entry);
  const latest = results.at(-1);
  return {
    id: entry.id,
    name: entry.name,
    name_change_blocked: false,
    player_first_name: entry.firstName,
    player_last_name: entry.lastName,
    player_region_id: 241,
    player_region_name: 'England',
    player_region_iso_code_short: 'EN',
    player_region_iso_code_long: 'ENG',
    joined_time: formatJoinedTime(snapshot, entry.startGameweek),
    years_active: entry.startGameweek === 1 ? 3 : 0,
    favourite_team: 1,
    club_badge_src: null,
    kit: null,
    started_event: entry.startGameweek,
    entered_events: results.map(({ gameweek }) => gameweek),
    current_event: latest?.gameweek ?? null,
    summary_event_points: latest?.score.points ?? null,
    summary_event_rank: latest ? getGameweekRank(snapshot, entry, latest.gameweek) : null,
    summary_overall_points: latest ? sumNetPoints(snapshot, entry, 1, latest.gameweek) : null,
    summary_overall_rank: latest ? getOverallRank(snapshot, entry, latest.gameweek) : null,
    last_deadline_bank: latest?.squad.bank ?? null,
    last_deadline_value: latest ? calculateTeamValue(latest) : null,
    last_deadline_total_transfers: sumBy(results, (result) => result.countedTransferCount),
    leagues: formatLeagues(snapshot, entry),
  };
}
