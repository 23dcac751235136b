import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useGame } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { mergePages } from '@/lib/domain/leagues/standingsPages';
import type { LeaguePageScope } from '@/lib/queries/leagueQueries';
import { refetchActiveQueries } from '@/lib/queries/refetching';
import type { QueryDefinition } from '@/lib/queries/serverData';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { League, LeagueMember } from '@/types/league';

type PageQueryFactory<Page> = (
  runtime: CoreRuntime,
  scope: LeaguePageScope,
) => QueryDefinition<Page>;

interface LeaguePages<Page> {
  /** The pages that have loaded. Keeps its identity until one changes. */
  pages: Page[];
  results: UseQueryResult<unknown>[];
}

interface TablePage {
  generatedAtMs: number;
  hasNextPage: boolean;
  newMembers: LeagueMember[];
  rows: { entryId: number | null; sortOrder: number }[];
}

export interface LeagueRows<Page extends TablePage> extends LeaguePages<Page> {
  rows: Page['rows'][number][];
  /** Members who have no row yet. */
  newMembers: LeagueMember[];
  hasNextPage: boolean;
}

export function listPageNumbers(pageCount: number): number[] {
  return Array.from({ length: pageCount }, (_, index) => index + 1);
}

/** The current gameweek, or null while the league has not started. */
export function useLeagueGameweekId({ firstGameweek }: League): number | null {
  const { currentGameweek } = useGame();
  return currentGameweek && currentGameweek.id >= firstGameweek ? currentGameweek.id : null;
}

function selectPages<Page>(results: UseQueryResult<Page>[]): Page[] {
  return results.flatMap(({ data }) => (data === undefined ? [] : [data]));
}

/** Pages of one league endpoint. A hidden screen keeps its pages and requests none. */
export function useLeaguePages<Page>(
  getQuery: PageQueryFactory<Page>,
  leagueId: number,
  pageNumbers: readonly number[],
): LeaguePages<Page> {
  const runtime = useRuntime();
  const { season, currentGameweek } = useGame();
  const subscribed = useIsFocused();
  const queries = pageNumbers.map((page) =>
    getQuery(runtime, { season, gameweek: currentGameweek?.id ?? 0, leagueId, page }),
  );
  return {
    // Only a combined result keeps its identity between renders.
    pages: useQueries({ queries, subscribed, combine: selectPages<Page> }),
    results: useQueries({ queries, subscribed }),
  };
}

/** The distinct rows of a classic or head-to-head table. */
export function useLeagueRows<Page extends TablePage>(
  getQuery: PageQueryFactory<Page>,
  leagueId: number,
  pageNumbers: readonly number[],
): LeagueRows<Page> {
  const queryClient = useQueryClient();
  const { pages, results } = useLeaguePages(getQuery, leagueId, pageNumbers);
  const { rows, duplicateEntryIds } = useMemo(
    () => mergePages<Page['rows'][number]>(pages),
    [pages],
  );

  // Reloading every page recovers the displaced entries. It runs once per set of duplicates.
  const duplicatesKey = duplicateEntryIds.join();
  useEffect(() => {
    if (duplicatesKey === '') return;
    refetchActiveQueries(queryClient, ([, scope]) => scope.leagueId === leagueId);
  }, [queryClient, leagueId, duplicatesKey]);

  const newMembersById = new Map(
    pages.flatMap(({ newMembers }) => newMembers).map((member) => [member.entryId, member]),
  );
  return {
    pages,
    results,
    rows,
    newMembers: [...newMembersById.values()],
    hasNextPage: pages.at(-1)?.hasNextPage ?? false,
  };
}
