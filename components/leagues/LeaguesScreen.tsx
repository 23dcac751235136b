import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { DataFallback } from '@/components/shell/DataFallback';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TitleBar } from '@/components/ui/TitleBar';
import { GAPS } from '@/constants/tokens';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useEntryQuery } from '@/hooks/useGameQueries';
import { useScoreIndex } from '@/hooks/useScoreIndex';
import { formatGameweekOverline } from '@/lib/format/labels';
import type { League } from '@/types/league';

import { ClassicLeagueRow, HeadToHeadLeagueRow } from './LeagueRow';

const SECTIONS: { label: string; includes: (league: League) => boolean }[] = [
  { label: 'Private leagues', includes: (row) => row.format === 'classic' && row.isPrivate },
  { label: 'Head-to-head', includes: (row) => row.format === 'headToHead' },
  { label: 'Public leagues', includes: (row) => row.format === 'classic' && !row.isPrivate },
];

function LeagueSections({ leagues }: { leagues: readonly League[] }): ReactElement[] {
  return SECTIONS.filter(({ includes }) => leagues.some(includes)).map(
    ({ label, includes }, index) => (
      <FadeIn key={label} index={index} style={styles.section}>
        <SectionHeader label={label} />
        <RowGroup>
          {leagues
            .filter(includes)
            .map((league) =>
              league.format === 'classic' ? (
                <ClassicLeagueRow key={league.id} league={league} />
              ) : (
                <HeadToHeadLeagueRow key={league.id} league={league} />
              ),
            )}
        </RowGroup>
      </FadeIn>
    ),
  );
}

export function LeaguesScreen(): ReactElement {
  const gameweekId = useGame().currentGameweek?.id ?? null;
  const entryResult = useEntryQuery(useActiveTeam().entryId);
  const { index, isLive, isConfirmed, results } = useScoreIndex(gameweekId);
  const status = useDataStatus([entryResult, ...results]);
  const leagues = entryResult.data?.leagues;

  const header = (
    <TitleBar
      overline={gameweekId === null ? 'Preseason' : formatGameweekOverline(gameweekId, isLive)}
      isLive={isLive}
      title="Leagues"
      right={<SettingsButton />}
    />
  );
  return (
    <ScreenShell header={header} onRefresh={status.refresh} isRefreshing={status.isRefreshing}>
      {leagues ? <ConnectionNotice status={status} /> : <DataFallback status={status} />}
      {leagues?.length === 0 && (
        <EmptyState
          icon="trophy"
          title="No leagues yet"
          message="Join or create a league in the official game, then pull down to see it here."
        />
      )}
      {leagues && leagues.length > 0 && (
        <>
          {index && !isConfirmed && (
            <NoticeBar message="Live ranks are estimates that include substitutions" />
          )}
          <LeagueSections leagues={leagues} />
        </>
      )}
    </ScreenShell>
  );
}

const styles = StyleSheet.create({ section: { gap: GAPS.sm } });
