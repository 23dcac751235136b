import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAPS } from '@/constants/tokens';
import type { TeamSelection } from '@/hooks/leagues/useTeamSelection';
import type { DataStatus } from '@/hooks/useDataStatus';
import { useActiveTeam } from '@/hooks/useGame';

import { ColumnHeaders, type ColumnLabels } from './ColumnHeaders';
import { LeagueList } from './LeagueList';
import { TableRow, type TableRowContent } from './TableRow';

interface LeagueTableProps<Row> {
  columns: ColumnLabels;
  rows: readonly Row[];
  /** Called for visible rows only. */
  describeRow: (row: Row) => TableRowContent;
  /** The user's row while it is on no loaded page. It stays in view below the list. */
  pinnedRow: TableRowContent | null;
  selection: TeamSelection;
  status: DataStatus;
  header?: ReactElement;
  footer: ReactElement;
}

export function LeagueTable<Row extends { standing: { entryId: number | null } }>({
  columns,
  rows,
  describeRow,
  pinnedRow,
  selection,
  status,
  header,
  footer,
}: LeagueTableProps<Row>): ReactElement {
  const ownEntryId = useActiveTeam().entryId;

  function renderRow(content: TableRowContent, isFirst: boolean, isLast: boolean): ReactElement {
    return (
      <TableRow
        {...content}
        isFirst={isFirst}
        isLast={isLast}
        isOwn={content.entryId === ownEntryId}
        isSelected={
          selection.isSelecting
            ? content.entryId !== null && content.entryId === selection.selectedEntryId
            : undefined
        }
        onPress={selection.pressTeam}
        onLongPress={selection.selectTeam}
      />
    );
  }

  return (
    <>
      <LeagueList
        status={status}
        data={rows}
        keyExtractor={({ standing }) => String(standing.entryId)}
        renderItem={({ item, index }) =>
          renderRow(describeRow(item), index === 0, index === rows.length - 1)
        }
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <ColumnHeaders {...columns} />
          </View>
        }
        ListFooterComponent={footer}
      />
      {pinnedRow && <View style={styles.pinned}>{renderRow(pinnedRow, true, true)}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAPS.sm },
  pinned: { paddingBottom: GAPS.sm },
});
