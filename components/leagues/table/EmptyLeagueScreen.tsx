import type { ReactElement } from 'react';

import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { DataFallback } from '@/components/shell/DataFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenShell } from '@/components/ui/ScreenShell';
import type { DataStatus } from '@/hooks/useDataStatus';
import type { League } from '@/types/league';

import { LeagueHeader } from './LeagueHeader';

interface EmptyLeagueScreenProps {
  league: League;
  isLive: boolean;
  isLoaded: boolean;
  status: DataStatus;
  footer: ReactElement;
}

/** A league without rows: still loading, or not scored yet. */
export function EmptyLeagueScreen({
  league,
  isLive,
  isLoaded,
  status,
  footer,
}: EmptyLeagueScreenProps): ReactElement {
  return (
    <ScreenShell
      header={<LeagueHeader league={league} isLive={isLive} selection={null} />}
      onRefresh={status.refresh}
      isRefreshing={status.isRefreshing}
    >
      {isLoaded ? (
        <>
          <ConnectionNotice status={status} />
          <EmptyState
            icon="hourglass-half"
            title="No table yet"
            message={`This league counts points from Gameweek ${league.firstGameweek}.`}
          />
          {footer}
        </>
      ) : (
        <DataFallback status={status} />
      )}
    </ScreenShell>
  );
}
