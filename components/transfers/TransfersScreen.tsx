import type { ReactElement } from 'react';

import { SessionNotice } from '@/components/account/SessionNotice';
import { SignInButton } from '@/components/account/SignInButton';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { DataFallback } from '@/components/shell/DataFallback';
import { DeadlineHeader } from '@/components/shell/DeadlineHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { useSquadState } from '@/hooks/transfers/useSquadState';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useSeasonFixturesQuery } from '@/hooks/useGameQueries';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';

import { ExpiredPlans } from './ExpiredPlans';
import { NoSquadState } from './NoSquadState';
import { PlannerView } from './PlannerView';
import { TransfersSkeleton } from './TransfersSkeleton';

export function TransfersScreen(): ReactElement {
  const team = useActiveTeam();
  const isSeasonOver = findNextGameweek(useGame()) === null;
  const { state, transfers, results } = useSquadState();
  const status = useDataStatus([...results, useSeasonFixturesQuery()]);

  if (state && !isSeasonOver)
    return <PlannerView key={team.id} state={state} transfers={transfers} status={status} />;

  const isLoading = state === undefined && !isSeasonOver;
  return (
    <ScreenShell
      header={<DeadlineHeader title="Transfers" />}
      footer={state === null && !isSeasonOver && <SignInButton />}
      onRefresh={status.refresh}
      isRefreshing={status.isRefreshing}
    >
      <SessionNotice />
      {isLoading ? (
        <DataFallback status={status} skeleton={<TransfersSkeleton />} />
      ) : (
        <>
          <ConnectionNotice status={status} />
          {isSeasonOver ? (
            <EmptyState
              icon="flag-checkered"
              title="No more transfers this season"
              message="The last deadline has passed. You can plan again when the new season opens."
            />
          ) : (
            <NoSquadState />
          )}
          <ExpiredPlans />
        </>
      )}
    </ScreenShell>
  );
}
