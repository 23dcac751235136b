import type { ReactElement } from 'react';

import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { Card } from '@/components/ui/Card';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { Stat } from '@/components/ui/Stat';
import { StatRow } from '@/components/ui/StatRow';
import type { ClassicLeague } from '@/hooks/leagues/useClassicLeague';
import { calculateGapToBestRival } from '@/lib/domain/leagues/liveTable';
import { getTopProbability } from '@/lib/domain/simulation/chances';
import { formatChance } from '@/lib/format/chances';
import { ESTIMATE_NOTICE } from '@/lib/format/labels';
import { formatInteger, formatOrdinal, formatSignedNumber } from '@/lib/format/numbers';

interface ClassicSummaryProps {
  classic: ClassicLeague;
  /** Null when the rivals' picks load without being asked for. */
  onShowLive: (() => void) | null;
}

function TableNotice({ classic, onShowLive }: ClassicSummaryProps): ReactElement | null {
  const { standings, table, liveTable, picks, loadingCount, scoreIndex, gameweekId } = classic;
  if (gameweekId === null) return null;
  if (standings.isOutdated) {
    const message = 'Not live until the official table updates';
    return <NoticeBar variant="strip" tone="neutral" icon="arrows-rotate" message={message} />;
  }
  if (onShowLive) {
    const action = { label: 'Show live', onPress: onShowLive };
    return <NoticeBar variant="strip" tone="neutral" message="Official table" action={action} />;
  }
  if (table !== liveTable) {
    return <NoticeBar variant="strip" message="What if – not the real table" />;
  }
  if (scoreIndex.isConfirmed) return null;
  const progress = loadingCount > 0 ? `${picks.size - loadingCount}/${picks.size}` : undefined;
  return <NoticeBar variant="strip" message={ESTIMATE_NOTICE} trailingText={progress} />;
}

export function ClassicSummary({ classic, onShowLive }: ClassicSummaryProps): ReactElement {
  const { table, liveTable, chances, scoreIndex, status } = classic;
  const { ownRow, rows, isOwnRowListed } = table;
  const isFinal = scoreIndex.isConfirmed && table === liveTable;
  const isRankLive = isOwnRowListed && Boolean(ownRow?.score) && !isFinal;
  const rankTone = isRankLive ? 'warning' : 'default';
  const gap = ownRow && calculateGapToBestRival(rows, ownRow);
  const chance = ownRow && chances?.byEntryId.get(ownRow.standing.entryId);
  const isRankLong = (ownRow?.liveRank ?? 0) >= 1000;
  const size = isRankLong ? 'medium' : 'large';
  const formatRank = isRankLong ? formatInteger : formatOrdinal;

  return (
    <Card
      footer={
        <>
          <TableNotice classic={classic} onShowLive={onShowLive} />
          <ConnectionNotice variant="strip" status={status} />
        </>
      }
    >
      <StatRow>
        <Stat
          size={size}
          tone={rankTone}
          label={isRankLive ? 'Live rank' : 'Rank'}
          value={ownRow ? formatRank(ownRow.liveRank) : '–'}
        />
        <Stat
          size={size}
          tone={rankTone}
          label={gap !== null && gap > 0 ? 'Lead' : 'To leader'}
          value={gap === null ? '–' : formatSignedNumber(gap)}
        />
        {isFinal || onShowLive ? (
          <Stat
            size={size}
            label={isRankLong ? 'GW' : 'Gameweek'}
            value={
              ownRow
                ? formatInteger(ownRow.score?.projectedPoints ?? ownRow.standing.gameweekPoints)
                : '–'
            }
          />
        ) : (
          <Stat
            size={size}
            tone="warning"
            label="Top after GW"
            value={
              chance && chances ? formatChance(getTopProbability(chance), chances.isSettled) : '–'
            }
          />
        )}
      </StatRow>
    </Card>
  );
}
