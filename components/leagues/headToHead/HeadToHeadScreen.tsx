import { useState, type ReactElement } from 'react';

import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { DataFallback } from '@/components/shell/DataFallback';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useHeadToHeadPages } from '@/hooks/leagues/useHeadToHeadPages';
import { useHeadToHeadTable } from '@/hooks/leagues/useHeadToHeadTable';
import { useDataStatus } from '@/hooks/useDataStatus';

import type { LeagueProps } from '../LeagueBoundary';
import { describeHeadToHeadRow, describeUnlistedRow } from './describeHeadToHeadRow';
import { MatchList } from './MatchList';
import { OwnMatchCard } from './OwnMatchCard';
import { EmptyLeagueScreen } from '../table/EmptyLeagueScreen';
import { LeagueHeader } from '../table/LeagueHeader';
import { LeagueTable } from '../table/LeagueTable';
import { SelectionNotice } from '../table/SelectionNotice';
import { TableFooter } from '../table/TableFooter';
import { useTableNavigation } from '../table/useTableNavigation';

const VIEW_OPTIONS = [
  { value: 'table', label: 'Table' },
  { value: 'matches', label: 'Matches' },
] as const;

export function HeadToHeadScreen({ entry, league }: LeagueProps): ReactElement {
  const [view, setView] = useState<'table' | 'matches'>('table');
  const [pageCount, setPageCount] = useState(1);
  const pages = useHeadToHeadPages(league, pageCount);
  const table = useHeadToHeadTable(league, pages, true);
  const { rows, matches, ownMatch, scoreIndex } = table;
  const status = useDataStatus([...scoreIndex.results, ...pages.results]);
  const selection = useTableNavigation(league.id, pageCount, entry.id);

  const footer = (
    <TableFooter
      standings={pages.standings}
      pageCount={pageCount}
      onPageCountChange={setPageCount}
      status={status}
    />
  );
  if (rows.length === 0 && matches.length === 0) {
    return (
      <EmptyLeagueScreen
        league={league}
        isLive={scoreIndex.isLive}
        isLoaded={pages.standings.pages.length > 0}
        status={status}
        footer={footer}
      />
    );
  }

  const isTable = view === 'table';
  const isOwnRowListed = rows.some(({ standing }) => standing.entryId === entry.id);
  return (
    <ScreenShell
      body="fixed"
      header={
        <LeagueHeader
          league={league}
          isLive={scoreIndex.isLive}
          selection={isTable ? selection : null}
        />
      }
      footerNotice={isTable && <SelectionNotice selection={selection} />}
    >
      {ownMatch ? (
        <OwnMatchCard match={ownMatch} table={table} status={status} />
      ) : (
        <ConnectionNotice status={status} />
      )}
      {!ownMatch && pages.areMatchesLoaded && (
        <NoticeBar tone="neutral" message="No match listed for your team this gameweek" />
      )}
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      {isTable && (
        <LeagueTable
          columns={{
            label: rows.some(({ outcome }) => outcome !== null) ? 'As it stands' : 'Team',
            minorLabel: 'GW',
            majorLabel: 'Pts',
          }}
          rows={rows}
          describeRow={(row) => describeHeadToHeadRow(row, scoreIndex.isConfirmed)}
          pinnedRow={isOwnRowListed ? null : describeUnlistedRow(entry, league)}
          selection={selection}
          status={status}
          footer={footer}
        />
      )}
      {!isTable && !pages.areMatchesLoaded && <DataFallback status={status} />}
      {!isTable && pages.areMatchesLoaded && (
        <MatchList
          matches={matches}
          ownEntryId={entry.id}
          location={{ leagueId: league.id, pageCount }}
          status={status}
        />
      )}
    </ScreenShell>
  );
}
