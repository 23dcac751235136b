import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SessionNotice } from '@/components/account/SessionNotice';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { SettingsButton } from '@/components/shell/SettingsButton';
import { TeamSwitcherSheet } from '@/components/shell/TeamSwitcherSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { TitleBar } from '@/components/ui/TitleBar';
import { GAPS } from '@/constants/tokens';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useEntryScore } from '@/hooks/useEntryScore';
import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useEntryQuery } from '@/hooks/useGameQueries';
import { useLiveSelection } from '@/hooks/useLiveSelection';
import { formatGameweekOverline } from '@/lib/format/labels';

import { GameweekContent } from './GameweekContent';
import { GameweekStepper } from './GameweekStepper';
import { NextDeadlineCard } from './NextDeadlineCard';

export function LiveScreen(): ReactElement {
  const team = useActiveTeam();
  const currentGameweekId = useGame().currentGameweek?.id ?? 0;
  const { view, gameweekId, selectView, selectGameweek } = useLiveSelection();
  const scoreResult = useEntryScore(team.entryId, gameweekId);
  const entryResult = useEntryQuery(team.entryId);
  const status = useDataStatus([...scoreResult.results, entryResult]);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const firstGameweekId = entryResult.data?.firstGameweek ?? 1;

  const header = (
    <TitleBar
      overline={
        gameweekId === null ? 'Preseason' : formatGameweekOverline(gameweekId, scoreResult.isLive)
      }
      isLive={scoreResult.isLive}
      title={team.teamName}
      titleHint="Switches team"
      onTitlePress={() => setIsSwitcherOpen(true)}
      right={
        <View style={styles.actions}>
          {gameweekId === currentGameweekId && gameweekId > firstGameweekId && (
            <IconButton
              icon="clock-rotate-left"
              accessibilityLabel="Previous gameweek"
              onPress={() => selectGameweek(gameweekId - 1)}
            />
          )}
          <SettingsButton />
        </View>
      }
    />
  );

  return (
    <ScreenShell header={header} onRefresh={status.refresh} isRefreshing={status.isRefreshing}>
      <SessionNotice />
      {gameweekId === null ? (
        <>
          <ConnectionNotice status={status} />
          <NextDeadlineCard />
          <EmptyState
            icon="hourglass-half"
            title="The season hasn’t started"
            message="Your team and its live points appear here after the first deadline."
          />
        </>
      ) : (
        <>
          {gameweekId < currentGameweekId && (
            <GameweekStepper
              gameweekId={gameweekId}
              firstGameweekId={firstGameweekId}
              currentGameweekId={currentGameweekId}
              onChange={selectGameweek}
            />
          )}
          <GameweekContent
            scoreResult={scoreResult}
            status={status}
            firstGameweekId={firstGameweekId}
            view={view}
            onViewChange={selectView}
          />
        </>
      )}
      <TeamSwitcherSheet
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
        activeTeamId={team.id}
      />
    </ScreenShell>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: GAPS.sm } });
