import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Entry, EntryHistory, EntryPicks, Transfer } from '@/types/entry';
import type { Fixture, GameweekFixtures } from '@/types/fixture';
import type { Game, GameweekStatus } from '@/types/game';
import type { LiveRecord } from '@/types/live';

import { useGame } from './useGame';
import { useRuntime } from './useRuntime';

// A null gameweek, as in preseason, disables the query.

export function useGameQuery(): UseQueryResult<Game> {
  return useQuery(useRuntime().queries.getGameQuery());
}

export function useStatusQuery(): UseQueryResult<GameweekStatus> {
  return useQuery(useRuntime().queries.getStatusQuery(useGame().season));
}

export function useSeasonFixturesQuery(): UseQueryResult<Fixture[]> {
  return useQuery(useRuntime().queries.getSeasonFixturesQuery(useGame().season));
}

export function useGameweekFixturesQuery(
  gameweek: number | null,
): UseQueryResult<GameweekFixtures> {
  const query = useRuntime().queries.getGameweekFixturesQuery(useGame().season, gameweek ?? 0);
  return useQuery({ ...query, enabled: gameweek !== null });
}

export function useLiveQuery(gameweek: number | null): UseQueryResult<LiveRecord> {
  const query = useRuntime().queries.getLiveQuery(useGame().season, gameweek ?? 0);
  return useQuery({ ...query, enabled: gameweek !== null });
}

export function useEntryQuery(entryId: number): UseQueryResult<Entry> {
  return useQuery(useRuntime().queries.getEntryQuery(useGame().season, entryId));
}

export function usePicksQuery(
  entryId: number,
  gameweek: number | null,
): UseQueryResult<EntryPicks | null> {
  const query = useRuntime().queries.getPicksQuery(useGame().season, entryId, gameweek ?? 0);
  return useQuery({ ...query, enabled: gameweek !== null });
}

export function useHistoryQuery(entryId: number): UseQueryResult<EntryHistory> {
  return useQuery(useRuntime().queries.getHistoryQuery(useGame().season, entryId));
}

export function useTransfersQuery(entryId: number): UseQueryResult<Transfer[]> {
  return useQuery(useRuntime().queries.getTransfersQuery(useGame().season, entryId));
}
