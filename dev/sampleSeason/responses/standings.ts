import { getEntry, type Entry } from '../entries';
import { getManagerName } from '../entryProfiles';
import { findEntryResult } from '../entryResults';
import { getHeadToHeadMatches, getHeadToHeadRows, type MatchSideResult } from '../headToHead';
import { getLeagueRows, OVERALL_LEAGUE, type League } from '../leagues';
import { getDeadlineMs } from '../schedule';
import type { Snapshot } from '../snapshot';
import { DAY_MS, formatPreciseTimestamp, formatTimestamp } from '../time';

const PAGE_SIZE = 50;
const AVERAGE_NAME = 'AVERAGE';

export interface StandingsPages {
  standings: number;
  newEntries: number;
}

export function createPage(rows: unknown[], page: number): object {
  return {
    has_next: page * PAGE_SIZE < rows.length,
    page,
    results: rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
  };
}

export function findRank(
  rows: { entry: Entry | null; rank: number }[],
  entry: Entry | null,
): number {
  return rows.find((row) => row.entry === entry)?.rank ?? 0;
}

export function formatJoinedTime({ season }: Snapshot, startGameweek: number): string {
  const leadTimeMs = (startGameweek === 1 ? 20 : 6) * DAY_MS;
  return formatPreciseTimestamp(getDeadlineMs(season.firstSaturdayMs, startGameweek) - leadTimeMs);
}

export function formatLeagueFields(snapshot: Snapshot, league: League): object {
  const isSystem = league === OVERALL_LEAGUE;
  return {
    id: league.id,
    name: league.name,
    created: formatJoinedTime(snapshot, 1),
    closed: league.scoring === 'h',
    max_entries: null,
    league_type: isSystem ? 's' : 'x',
    scoring: league.scoring,
    admin_entry: isSystem ? null : league.memberIds[0],
    start_event: league.startGameweek,
    code_privacy: 'p',
    has_cup: false,
    cup_league: null,
    rank: null,
  };
}

function formatStandings(
  snapshot: Snapshot,
  league: League,
  rows: object[],
  pages: StandingsPages,
): object {
  const hasStarted = rows.length > 0;
  const newEntries = (hasStarted ? [] : league.memberIds).map((id) => {
    const entry = getEntry(snapshot.season, id);
    return {
      entry: id,
      entry_name: entry.name,
      joined_time: formatJoinedTime(snapshot, 1),
      player_first_name: entry.firstName,
      player_last_name: entry.lastName,
    };
  });
  return {
    new_entries: createPage(newEntries, pages.newEntries),
    last_updated_data:
      hasStarted && league.scoring === 'c' ? formatTimestamp(snapshot.nowMs) : null,
    league: formatLeagueFields(snapshot, league),
    standings: createPage(rows, pages.standings),
  };
}

export function createClassicStandingsResponse(
  snapshot: Snapshot,
  league: League,
  pages: StandingsPages,
): object {
  const gameweek = snapshot.currentGameweek;
  const previousRows = getLeagueRows(snapshot, league, gameweek - 1);
  const rows = getLeagueRows(snapshot, league, gameweek).map(({ entry, total, rank }, index) => ({
    entry: entry.id,
    entry_name: entry.name,
    player_name: getManagerName(entry),
    event_total: findEntryResult(snapshot, entry, gameweek)?.score.points ?? 0,
    total,
    rank,
    last_rank: findRank(previousRows, entry),
    rank_sort: index + 1,
    club_badge_src: null,
  }));
  return formatStandings(snapshot, league, rows, pages);
}

export function createHeadToHeadStandingsResponse(
  snapshot: Snapshot,
  league: League,
  pages: StandingsPages,
): object {
  const previousRows = getHeadToHeadRows(snapshot, league, 1);
  const rows = getHeadToHeadRows(snapshot, league).map((row) => ({
    id: 600_000 + (row.entry?.id ?? 0),
    division: league.id,
    entry: row.entry?.id ?? null,
    entry_name: row.entry?.name ?? AVERAGE_NAME,
    player_name: row.entry ? getManagerName(row.entry) : AVERAGE_NAME,
    rank: row.rank,
    last_rank: findRank(previousRows, row.entry),
    rank_sort: row.rank,
    total: row.total,
    matches_played: row.win + row.draw + row.loss,
    matches_won: row.win,
    matches_drawn: row.draw,
    matches_lost: row.loss,
    points_for: row.points,
  }));
  return formatStandings(snapshot, league, rows, pages);
}

function formatMatchSide(prefix: string, { entry, ...result }: MatchSideResult): object {
  const fields = {
    entry: entry?.id ?? null,
    name: entry?.name ?? AVERAGE_NAME,
    player_name: entry ? getManagerName(entry) : AVERAGE_NAME,
    ...result,
  };
  return Object.fromEntries(Object.entries(fields).map(([key, value]) => [prefix + key, value]));
}

export function createHeadToHeadMatchesResponse(
  snapshot: Snapshot,
  league: League,
  page: number,
  gameweek: number | null,
): object {
  const rows = getHeadToHeadMatches(snapshot, league)
    .filter((match) => gameweek === null || match.gameweek === gameweek)
    .map((match) => ({
      id: match.id,
      ...formatMatchSide('entry_1_', match.sides[0]),
      ...formatMatchSide('entry_2_', match.sides[1]),
      league: league.id,
      event: match.gameweek,
      is_knockout: false,
      knockout_name: '',
      is_bye: false,
      winner: null,
      seed_value: null,
      tiebreak: null,
    }));
  return createPage(rows, page);
}
