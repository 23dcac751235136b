import type { ReactElement } from 'react';

import { LivePitch } from '@/components/live/LivePitch';
import { LiveSkeleton } from '@/components/live/LiveSkeleton';
import { OverallRankStat } from '@/components/live/OverallRankStat';
import { ScoreSummary } from '@/components/live/ScoreSummary';
import { DataFallback } from '@/components/shell/DataFallback';
import { navigateBack } from '@/components/shell/navigation';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { TitleBar } from '@/components/ui/TitleBar';
import { useLeagueTeams } from '@/hooks/leagues/useLeagueTeams';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useEntryScore } from '@/hooks/useEntryScore';
import { useGame } from '@/hooks/useGame';
import { useTransfersQuery } from '@/hooks/useGameQueries';

import { LeagueBoundary, type LeagueProps } from '../LeagueBoundary';
import { openTeamCompare } from '../navigation';
import { teamParamsSchema } from '../routeParams';
import { GameweekTransfers } from './GameweekTransfers';
import { RivalActions } from './RivalActions';

interface LeagueTeamProps extends LeagueProps {
  entryId: number;
  pageCount: number;
}

function LeagueTeam({ entry, league, entryId, pageCount }: LeagueTeamProps): ReactElement {
  const gameweekId = useGame().currentGameweek?.id ?? null;
  const { teamName, managerName } = useLeagueTeams(entry, league, pageCount).getTeam(entryId);
  const { score, index, isConfirmed, isLive, results } = useEntryScore(entryId, gameweekId);
  const transfersResult = useTransfersQuery(entryId);
  const status = useDataStatus(results);
  const hasNoLineup = gameweekId === null || score === null;

  return (
    <ScreenShell
      header={
        <TitleBar
          overline={managerName || league.name}
          isLive={isLive}
          title={teamName}
          onBack={navigateBack}
        />
      }
      footer={
        entryId !== entry.id && (
          <RivalActions
            entryId={entryId}
            onCompare={() => openTeamCompare({ leagueId: league.id, pageCount }, entry.id, entryId)}
          />
        )
      }
      onRefresh={status.refresh}
      isRefreshing={status.isRefreshing}
    >
      {hasNoLineup && (
        <EmptyState
          icon="shirt"
          title="No lineup this gameweek"
          message="This team’s lineup appears after its first deadline."
        />
      )}
      {!hasNoLineup && !score && <DataFallback status={status} skeleton={<LiveSkeleton />} />}
      {score && index && (
        <>
          <ScoreSummary
            score={score}
            isConfirmed={isConfirmed}
            status={status}
            trailingStat={<OverallRankStat entryId={entryId} gameweekId={index.gameweek} />}
          />
          <LivePitch score={score} index={index} isConfirmed={isConfirmed} />
          <GameweekTransfers result={transfersResult} index={index} />
        </>
      )}
    </ScreenShell>
  );
}

export function LeagueTeamScreen(): ReactElement {
  return (
    <LeagueBoundary paramsSchema={teamParamsSchema}>
      {(props) => <LeagueTeam {...props} />}
    </LeagueBoundary>
  );
}
