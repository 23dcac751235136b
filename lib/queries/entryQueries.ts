import pLimit from 'p-limit';
import { z } from 'zod';

import { getFailureKind } from '@/lib/api/apiError';
import { compileSchema } from '@/lib/api/compileSchema';
import type { GameApi } from '@/lib/api/gameApi';
import { findGameweek, isGameweekConfirmed } from '@/lib/domain/game/gameweeks';
import { arePicksFinal } from '@/lib/domain/scoring/gameweekScore';
import {
  entryHistorySchema,
  entryPicksSchema,
  entrySchema,
  transferSchema,
  type Entry,
  type EntryHistory,
  type EntryPicks,
  type Transfer,
} from '@/types/entry';

import { getScoreIndex } from './derivedData';
import type { GameQueries } from './gameQueries';
import { LIVE_STALE_TIME_MS, MAX_CONCURRENT_PICKS_REQUESTS } from './networkPolicy';
import type { QueryDefinition, ServerData } from './serverData';

export interface EntryQueries {
  getEntryQuery: (season: number, entryId: number) => QueryDefinition<Entry>;
  /** Null when the entry has no lineup for the gameweek. */
  getPicksQuery: (
    season: number,
    entryId: number,
    gameweek: number,
  ) => QueryDefinition<EntryPicks | null>;
  getHistoryQuery: (season: number, entryId: number) => QueryDefinition<EntryHistory>;
  getTransfersQuery: (season: number, entryId: number) => QueryDefinition<Transfer[]>;
}

const storedPicksSchema = compileSchema(entryPicksSchema);
const transfersSchema = z.array(transferSchema);

export function createEntryQueries(
  api: GameApi,
  serverData: ServerData,
  gameQueries: GameQueries,
): EntryQueries {
  const { defineSeasonQuery, verifyPickedPlayers } = gameQueries;
  const limitConcurrency = pLimit(MAX_CONCURRENT_PICKS_REQUESTS);

  async function fetchPicks(entryId: number, gameweek: number): Promise<EntryPicks | null> {
    const request = limitConcurrency(api.fetchEntryPicks, entryId, gameweek);
    const entryPicks = await request.catch((error: unknown) => {
      if (getFailureKind(error) === 'notFound') return null;
      throw error;
    });
    if (entryPicks) await verifyPickedPlayers(entryPicks.picks);
    return entryPicks;
  }

  /** Picks change twice: they appear after the deadline and are rewritten at confirmation. */
  function canPicksChange(season: number, gameweekId: number, picks: EntryPicks | null): boolean {
    const game = serverData.read(gameQueries.getGameQuery());
    const gameweek = game && findGameweek(game, gameweekId);
    if (!game || !gameweek) return false;
    if (picks === null) return gameweek.isCurrent;
    if (!isGameweekConfirmed(gameweek, serverData.read(gameQueries.getStatusQuery(season))))
      return false;

    const live = serverData.read(gameQueries.getLiveQuery(season, gameweekId));
    const fixtures = serverData.read(gameQueries.getGameweekFixturesQuery(season, gameweekId));
    if (!live || !fixtures) return false;
    return !arePicksFinal(picks, getScoreIndex(game, live, fixtures));
  }

  return {
    getEntryQuery: (season, entryId) =>
      defineSeasonQuery({
        key: ['entry', { season, entryId }],
        schema: entrySchema,
        fetchData: () => api.fetchEntry(entryId),
        getStaleTimeMs: () => LIVE_STALE_TIME_MS,
      }),
    getPicksQuery: (season, entryId, gameweek) =>
      defineSeasonQuery({
        key: ['picks', { season, entryId, gameweek }],
        schema: storedPicksSchema,
        fetchData: () => fetchPicks(entryId, gameweek),
        getStaleTimeMs: (picks) =>
          canPicksChange(season, gameweek, picks) ? LIVE_STALE_TIME_MS : Infinity,
      }),
    getHistoryQuery: (season, entryId) =>
      defineSeasonQuery({
        key: ['history', { season, entryId }],
        schema: entryHistorySchema,
        fetchData: () => api.fetchEntryHistory(entryId),
      }),
    getTransfersQuery: (season, entryId) =>
      defineSeasonQuery({
        key: ['transfers', { season, entryId }],
        schema: transfersSchema,
        fetchData: () => api.fetchTransfers(entryId),
      }),
  };
}
