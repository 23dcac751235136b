import type { ReactElement } from 'react';

import { describeRankChange, RankMovement } from '@/components/ui/RankMovement';
import { Stat } from '@/components/ui/Stat';
import { useGame } from '@/hooks/useGame';
import { useEntryQuery, useHistoryQuery } from '@/hooks/useGameQueries';
import { formatInteger } from '@/lib/format/numbers';

interface OverallRankStatProps {
  entryId: number;
  gameweekId: number;
}

/** The entry has the live rank, while the history lags until the gameweek is over. */
export function OverallRankStat(props: OverallRankStatProps): ReactElement {
  const isCurrent = useGame().currentGameweek?.id === props.gameweekId;
  return isCurrent ? <CurrentRankStat {...props} /> : <PastRankStat {...props} />;
}

function CurrentRankStat({ entryId, gameweekId }: OverallRankStatProps): ReactElement {
  const { data: entry } = useEntryQuery(entryId);
  const lastRank = entry?.currentGameweek === gameweekId ? entry.lastOverallRank : null;
  return <RankStat rank={entry?.overallRank} lastRank={lastRank} />;
}

function PastRankStat({ entryId, gameweekId }: OverallRankStatProps): ReactElement {
  const rows = useHistoryQuery(entryId).data?.gameweeks;
  return (
    <RankStat
      rank={rows?.find(({ gameweek }) => gameweek === gameweekId)?.overallRank}
      lastRank={rows?.find(({ gameweek }) => gameweek === gameweekId - 1)?.overallRank}
    />
  );
}

function RankStat({
  rank,
  lastRank,
}: {
  rank?: number | null;
  lastRank?: number | null;
}): ReactElement {
  const value = rank ? formatInteger(rank) : '–';
  const rankChange = rank && lastRank ? lastRank - rank : 0;
  return (
    <Stat
      label="Overall rank"
      value={value}
      size="small"
      align="right"
      leading={rankChange !== 0 && <RankMovement rankChange={rankChange} isCountVisible={false} />}
      accessibilityLabel={
        rank ? `Overall rank ${value}, ${describeRankChange(rankChange)}` : 'No overall rank yet'
      }
    />
  );
}
