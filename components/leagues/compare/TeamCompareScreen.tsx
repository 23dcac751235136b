import type { ReactElement } from 'react';

import { DataFallback } from '@/components/shell/DataFallback';
import { navigateBack } from '@/components/shell/navigation';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { TitleBar } from '@/components/ui/TitleBar';
import { useLeagueTeams } from '@/hooks/leagues/useLeagueTeams';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useEntryScore } from '@/hooks/useEntryScore';
import { useGame } from '@/hooks/useGame';

import { LeagueBoundary, type LeagueProps } from '../LeagueBoundary';
import { compareParamsSchema } from '../routeParams';
import { ComparisonSections } from './ComparisonSections';
import { ComparisonSummary } from './ComparisonSummary';

interface TeamCompareProps extends LeagueProps {
  firstId: number;
  secondId: number;
  pageCount: number;
}

function TeamCompare({
  entry,
  league,
  firstId,
  secondId,
  pageCount,
}: TeamCompareProps): ReactElement {
  const gameweekId = useGame().currentGameweek?.id ?? null;
  const { getTeam, isLoaded, results } = useLeagueTeams(entry, league, pageCount);
  const firstResult = useEntryScore(firstId, gameweekId);
  const secondResult = useEntryScore(secondId, gameweekId);
  const status = useDataStatus([...firstResult.results, ...secondResult.results, ...results]);
  const { score: firstScore } = firstResult;
  const { score: secondScore } = secondResult;
  const first = getTeam(firstId);
  const second = getTeam(secondId);

  function renderContent(): ReactElement {
    if (!isLoaded) return <DataFallback status={status} />;
    if (gameweekId === null || firstScore === null || secondScore === null) {
      return (
        <EmptyState
          icon="shirt"
          title="Nothing to compare yet"
          message={`${(firstScore ? second : first).teamName} has no lineup for this gameweek.`}
        />
      );
    }
    if (!firstScore || !secondScore) return <DataFallback status={status} />;
    return (
      <>
        <ComparisonSummary
          first={{ ...first, score: firstScore }}
          second={{ ...second, score: secondScore }}
          scoreIndex={firstResult}
          status={status}
        />
        <ComparisonSections
          firstScore={firstScore}
          secondScore={secondScore}
          firstName={first.teamName}
          secondName={second.teamName}
        />
      </>
    );
  }

  return (
    <ScreenShell
      header={<TitleBar overline={league.name} title="Team Compare" onBack={navigateBack} />}
      onRefresh={status.refresh}
      isRefreshing={status.isRefreshing}
    >
      {renderContent()}
    </ScreenShell>
  );
}

export function TeamCompareScreen(): ReactElement {
  return (
    <LeagueBoundary paramsSchema={compareParamsSchema}>
      {(props) => <TeamCompare {...props} />}
    </LeagueBoundary>
  );
}
