import { useMemo, useState, type ReactElement } from 'react';

import { ScreenShell } from '@/components/ui/ScreenShell';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useClassicLeague } from '@/hooks/leagues/useClassicLeague';
import { useGame } from '@/hooks/useGame';
import { isLargeLeague } from '@/lib/domain/leagues/loadingPolicy';
import type { LiveRow } from '@/types/leagueTable';
import type { WhatIfEvent } from '@/types/simulation';

import type { LeagueProps } from '../LeagueBoundary';
import { ClassicSummary } from './ClassicSummary';
import { describeLiveRow } from './describeLiveRow';
import { OwnershipView } from './OwnershipView';
import { WhatIfPanel } from './WhatIfPanel';
import { EmptyLeagueScreen } from '../table/EmptyLeagueScreen';
import { LeagueHeader } from '../table/LeagueHeader';
import { LeagueTable } from '../table/LeagueTable';
import { SelectionNotice } from '../table/SelectionNotice';
import { TableFooter } from '../table/TableFooter';
import type { TableRowContent } from '../table/TableRow';
import { useTableNavigation } from '../table/useTableNavigation';

const VIEW_OPTIONS = [
  { value: 'table', label: 'Table' },
  { value: 'ownership', label: 'Ownership' },
  { value: 'whatIf', label: 'What if' },
] as const;
type LeagueView = (typeof VIEW_OPTIONS)[number]['value'];

const NO_EVENTS: readonly WhatIfEvent[] = [];

export function ClassicLeagueScreen({ entry, league }: LeagueProps): ReactElement {
  const game = useGame();
  const [view, setView] = useState<LeagueView>('table');
  const [pageCount, setPageCount] = useState(1);
  const [isLiveRequested, setIsLiveRequested] = useState(false);
  const [whatIf, setWhatIf] = useState({ gameweekId: 0, events: NO_EVENTS });
  const currentGameweekId = game.currentGameweek?.id ?? 0;
  const isWhatIf = view === 'whatIf';
  const events = isWhatIf && whatIf.gameweekId === currentGameweekId ? whatIf.events : NO_EVENTS;
  const areRivalsLive = isLiveRequested || !isLargeLeague(league);

  const classic = useClassicLeague({
    entry,
    league,
    pageCount,
    areRivalsLive,
    whatIfEvents: events,
  });
  const { standings, table, liveTable, picks, status, scoreIndex, gameweekId } = classic;
  const selection = useTableNavigation(league.id, pageCount, entry.id);
  const baselineRows = useMemo(() => {
    const rows = isWhatIf
      ? [...liveTable.rows, ...(liveTable.ownRow ? [liveTable.ownRow] : [])]
      : [];
    return new Map(rows.map((row) => [row.standing.entryId, row]));
  }, [liveTable, isWhatIf]);

  const footer = (
    <TableFooter
      standings={standings}
      pageCount={pageCount}
      onPageCountChange={setPageCount}
      status={status}
    />
  );
  if (table.rows.length === 0) {
    return (
      <EmptyLeagueScreen
        league={league}
        isLive={scoreIndex.isLive}
        isLoaded={standings.pages.length > 0}
        status={status}
        footer={footer}
      />
    );
  }

  function describeRow(row: LiveRow): TableRowContent {
    return describeLiveRow(row, game, picks, baselineRows.get(row.standing.entryId));
  }

  const canCompare = view !== 'ownership' && gameweekId !== null;
  return (
    <ScreenShell
      body="fixed"
      header={
        <LeagueHeader
          league={league}
          isLive={scoreIndex.isLive}
          selection={canCompare ? selection : null}
        />
      }
      footerNotice={canCompare && <SelectionNotice selection={selection} />}
    >
      <ClassicSummary
        classic={classic}
        onShowLive={areRivalsLive ? null : () => setIsLiveRequested(true)}
      />
      {gameweekId !== null && areRivalsLive && (
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      )}
      {view === 'ownership' ? (
        <OwnershipView classic={classic} ownEntryId={entry.id} />
      ) : (
        <LeagueTable
          key={view}
          columns={{
            label: 'Team · Captain',
            minorLabel: isWhatIf ? '+/−' : 'GW',
            majorLabel: 'Total',
          }}
          rows={table.rows}
          describeRow={describeRow}
          pinnedRow={table.ownRow && !table.isOwnRowListed ? describeRow(table.ownRow) : null}
          selection={selection}
          status={status}
          header={
            isWhatIf ? (
              <WhatIfPanel
                table={table}
                ownEntryId={entry.id}
                events={events}
                onChange={(next) => setWhatIf({ gameweekId: currentGameweekId, events: next })}
              />
            ) : undefined
          }
          footer={footer}
        />
      )}
    </ScreenShell>
  );
}
