import type { Entry, EntryHistory, EntryPicks, Transfer } from '@/types/entry';
import type { Fixture, GameweekFixtures } from '@/types/fixture';
import type { Game, GameweekStatus } from '@/types/game';
import type { HeadToHeadMatchPage, HeadToHeadPage, StandingsPage } from '@/types/league';
import type { LiveGameweek, PlayerMatch } from '@/types/live';

import type { HttpClient } from './httpClient';
import { parseResponse, type BodyParser } from './parseResponse';
import { parseEntry } from './parsers/entry';
import { parseEntryHistory, parseEntryPicks, parseTransfers } from './parsers/entryRecords';
import { parseDetailedFixtures, parseFixtures } from './parsers/fixtures';
import { parseGame, parseGameweekStatus } from './parsers/game';
import {
  parseHeadToHeadMatchPage,
  parseHeadToHeadPage,
  parseStandingsPage,
} from './parsers/leagues';
import { parseLiveGameweek, parsePlayerMatches } from './parsers/live';

/** The public endpoints of the game service. No request made here carries a token. */
export interface GameApi {
  fetchGame: () => Promise<Game>;
  fetchGameweekStatus: () => Promise<GameweekStatus>;
  fetchSeasonFixtures: () => Promise<Fixture[]>;
  fetchGameweekFixtures: (gameweek: number) => Promise<GameweekFixtures>;
  fetchLiveGameweek: (gameweek: number) => Promise<LiveGameweek>;
  fetchPlayerMatches: (playerId: number) => Promise<PlayerMatch[]>;
  fetchEntry: (entryId: number) => Promise<Entry>;
  fetchEntryPicks: (entryId: number, gameweek: number) => Promise<EntryPicks>;
  fetchEntryHistory: (entryId: number) => Promise<EntryHistory>;
  fetchTransfers: (entryId: number) => Promise<Transfer[]>;
  fetchStandingsPage: (leagueId: number, page: number) => Promise<StandingsPage>;
  fetchHeadToHeadPage: (leagueId: number, page: number) => Promise<HeadToHeadPage>;
  fetchHeadToHeadMatchPage: (
    leagueId: number,
    gameweek: number,
    page: number,
  ) => Promise<HeadToHeadMatchPage>;
}

export function createGameApi(httpClient: HttpClient): GameApi {
  async function fetchJson<Result>(path: string, parseBody: BodyParser<Result>): Promise<Result> {
    return parseResponse(path, await httpClient.send({ path }), parseBody);
  }

  return {
    fetchGame: () => fetchJson('bootstrap-static/', parseGame),
    fetchGameweekStatus: () => fetchJson('event-status/', parseGameweekStatus),
    fetchSeasonFixtures: () => fetchJson('fixtures/', parseFixtures),
    fetchGameweekFixtures: (gameweek) =>
      fetchJson(`fixtures/?event=${gameweek}`, (body, generatedAtMs) => ({
        generatedAtMs,
        fixtures: parseDetailedFixtures(body),
      })),
    fetchLiveGameweek: (gameweek) =>
      fetchJson(`event/${gameweek}/live/`, (body, generatedAtMs) =>
        parseLiveGameweek(body, generatedAtMs, gameweek),
      ),
    fetchPlayerMatches: (playerId) => fetchJson(`element-summary/${playerId}/`, parsePlayerMatches),
    fetchEntry: (entryId) => fetchJson(`entry/${entryId}/`, parseEntry),
    fetchEntryPicks: (entryId, gameweek) =>
      fetchJson(`entry/${entryId}/event/${gameweek}/picks/`, (body) =>
        parseEntryPicks(body, entryId),
      ),
    fetchEntryHistory: (entryId) => fetchJson(`entry/${entryId}/history/`, parseEntryHistory),
    fetchTransfers: (entryId) => fetchJson(`entry/${entryId}/transfers/`, parseTransfers),
    fetchStandingsPage: (leagueId, page) =>
      fetchJson(
        `leagues-classic/${leagueId}/standings/?page_standings=${page}&page_new_entries=${page}`,
        parseStandingsPage,
      ),
    fetchHeadToHeadPage: (leagueId, page) =>
      fetchJson(
        `leagues-h2h/${leagueId}/standings/?page_standings=${page}&page_new_entries=${page}`,
        parseHeadToHeadPage,
      ),
    fetchHeadToHeadMatchPage: (leagueId, gameweek, page) =>
      fetchJson(
        `leagues-h2h-matches/league/${leagueId}/?page=${page}&event=${gameweek}`,
        parseHeadToHeadMatchPage,
      ),
  };
}
