import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GAPS } from '@/constants/tokens';
import type { DataStatus } from '@/hooks/useDataStatus';
import type { LeagueMember } from '@/types/league';

interface TableFooterProps {
  standings: { pages: readonly unknown[]; newMembers: LeagueMember[]; hasNextPage: boolean };
  /** The number of pages requested. */
  pageCount: number;
  onPageCountChange: (pageCount: number) => void;
  status: DataStatus;
}

/** The members who have no row yet, and the control that loads the next page. */
export function TableFooter({
  standings: { pages, newMembers, hasNextPage },
  pageCount,
  onPageCountChange,
  status,
}: TableFooterProps): ReactElement {
  const isPagePending = pages.length < pageCount;
  const hasPageFailed = isPagePending && status.problem !== null;
  return (
    <View style={styles.footer}>
      {newMembers.length > 0 && (
        <>
          <SectionHeader label="New teams" trailingText="No score yet" />
          <RowGroup>
            {newMembers.map(({ entryId, teamName, managerName }) => (
              <ListRow key={entryId} title={teamName} subtitle={managerName} />
            ))}
          </RowGroup>
        </>
      )}
      {hasNextPage && (
        <Button
          isCompact
          variant="secondary"
          label={hasPageFailed ? 'Try loading more again' : 'Show more teams'}
          isLoading={isPagePending && !hasPageFailed}
          onPress={hasPageFailed ? status.refresh : () => onPageCountChange(pageCount + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: GAPS.sm, paddingTop: GAPS.sm } });
