import { Redirect, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import type { z } from 'zod';

import { DataFallback } from '@/components/shell/DataFallback';
import { navigateBack } from '@/components/shell/navigation';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { TitleBar } from '@/components/ui/TitleBar';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useActiveTeam } from '@/hooks/useGame';
import { useEntryQuery } from '@/hooks/useGameQueries';
import type { Entry } from '@/types/entry';
import type { League } from '@/types/league';

export interface LeagueProps {
  /** The active team. */
  entry: Entry;
  league: League;
}

interface LeagueBoundaryProps<Params> {
  paramsSchema: z.ZodType<Params>;
  children: (props: LeagueProps & Params) => ReactElement;
}

/** Resolves the route's league. A league that the active team is not in leads to the league list. */
export function LeagueBoundary<Params extends { leagueId: number }>({
  paramsSchema,
  children,
}: LeagueBoundaryProps<Params>): ReactElement {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  const entryResult = useEntryQuery(useActiveTeam().entryId);
  const status = useDataStatus([entryResult]);
  const { data: entry } = entryResult;
  if (!entry) {
    return (
      <ScreenShell header={<TitleBar title="League" onBack={navigateBack} />}>
        <DataFallback status={status} />
      </ScreenShell>
    );
  }

  const league = entry.leagues.find(({ id }) => id === params?.leagueId);
  if (!params || !league) return <Redirect href="/leagues" />;
  return (
    <Fragment key={`${entry.id}-${league.id}`}>{children({ ...params, entry, league })}</Fragment>
  );
}
