import type { ReactElement } from 'react';

import { FeedView } from '@/components/matchDay/FeedView';
import { MatchesView } from '@/components/matchDay/MatchesView';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { DataFallback } from '@/components/shell/DataFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { DataStatus } from '@/hooks/useDataStatus';
import type { EntryScoreResult } from '@/hooks/useEntryScore';
import { useActiveTeam, useGame } from '@/hooks/useGame';
import type { LiveView } from '@/hooks/useLiveSelection';

import { LivePitch } from './LivePitch';
import { LiveSkeleton } from './LiveSkeleton';
import { NextDeadlineCard } from './NextDeadlineCard';
import { OverallRankStat } from './OverallRankStat';
import { ScoreSummary } from './ScoreSummary';

const VIEW_OPTIONS = [
  { value: 'pitch', label: 'Pitch' },
  { value: 'matches', label: 'Matches' },
  { value: 'feed', label: 'Feed' },
] as const;

interface GameweekContentProps {
  scoreResult: EntryScoreResult;
  status: DataStatus;
  firstGameweekId: number;
  view: LiveView;
  onViewChange: (view: LiveView) => void;
}

export function GameweekContent({
  scoreResult,
  status,
  firstGameweekId,
  view,
  onViewChange,
}: GameweekContentProps): ReactElement {
  const { entryId } = useActiveTeam();
  const { currentGameweek } = useGame();
  const { score, index, isConfirmed } = scoreResult;
  if (score === undefined || !index)
    return <DataFallback status={status} skeleton={<LiveSkeleton />} />;

  const haveMatchesEnded = [...index.fixturesById.values()].every(({ hasEnded }) => hasEnded);
  const isDeadlineVisible = index.gameweek === currentGameweek?.id && (haveMatchesEnded || !score);
  return (
    <>
      {score ? (
        <ScoreSummary
          score={score}
          isConfirmed={isConfirmed}
          status={status}
          trailingStat={<OverallRankStat entryId={entryId} gameweekId={index.gameweek} />}
        />
      ) : (
        <ConnectionNotice status={status} />
      )}
      {isDeadlineVisible && <NextDeadlineCard />}
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={onViewChange} />
      {view === 'matches' && <MatchesView index={index} score={score} isConfirmed={isConfirmed} />}
      {view === 'pitch' && score && (
        <LivePitch score={score} index={index} isConfirmed={isConfirmed} />
      )}
      {view === 'feed' && score && (
        <FeedView score={score} index={index} isConfirmed={isConfirmed} />
      )}
      {view !== 'matches' && !score && (
        <EmptyState
          icon="shirt"
          title={`No lineup for Gameweek ${index.gameweek}`}
          message={
            firstGameweekId > index.gameweek
              ? `This team starts in Gameweek ${firstGameweekId}.`
              : 'Lineups appear shortly after the deadline. Pull down to check again.'
          }
        />
      )}
    </>
  );
}
