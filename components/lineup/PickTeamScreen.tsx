import type { ReactElement } from 'react';

import { ActionResultSheet } from '@/components/account/ActionResultSheet';
import { SessionNotice } from '@/components/account/SessionNotice';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { DeadlineHeader } from '@/components/shell/DeadlineHeader';
import { AppText } from '@/components/ui/AppText';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { useManagerAction } from '@/hooks/account/useManagerAction';
import { useLineupEditor } from '@/hooks/lineup/useLineupEditor';
import { useSwapSelection } from '@/hooks/lineup/useSwapSelection';
import { useSquadState } from '@/hooks/transfers/useSquadState';
import { useClubSchedule } from '@/hooks/useClubSchedule';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useSeasonFixturesQuery } from '@/hooks/useGameQueries';
import { useOpenGameweekId } from '@/hooks/useOpenGameweekId';
import { useRuntime } from '@/hooks/useRuntime';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import { isAfterFreeHit } from '@/lib/domain/squad/squadState';
import { removeSavedEdits } from '@/lib/manager/lineupDrafts';

import { ChipSelector } from './ChipSelector';
import { FormationBar } from './FormationBar';
import { LineupFallback } from './LineupFallback';
import { LineupNotice } from './LineupNotice';
import { LineupPitch } from './LineupPitch';
import { SaveActions } from './SaveActions';
import { SelectedPlayerActions } from './SelectedPlayerActions';

export function PickTeamScreen(): ReactElement {
  return <TeamLineup key={useActiveTeam().id} />;
}

function TeamLineup(): ReactElement {
  const runtime = useRuntime();
  const team = useActiveTeam();
  const gameweek = findNextGameweek(useGame());
  const { state, results } = useSquadState();
  const status = useDataStatus([...results, useSeasonFixturesQuery()]);
  const schedule = useClubSchedule();
  const editor = useLineupEditor(gameweek && state);
  const action = useManagerAction('lineup', (saved) => removeSavedEdits(runtime, team, saved));
  const isLocked = useOpenGameweekId() !== gameweek?.id;
  const isEditable = !isLocked && !action.isRunning;
  const selection = useSwapSelection(isEditable ? editor : null);
  const { selectedPlayer } = selection;

  return (
    <ScreenShell
      header={<DeadlineHeader title="Pick Team" />}
      isScrollEnabled={selection.draggedId === null}
      onRefresh={status.refresh}
      isRefreshing={status.isRefreshing}
      footerNotice={
        editor && (
          <LineupNotice
            editor={editor}
            schedule={schedule}
            isLocked={isLocked}
            isOutcomeUnknown={action.isOutcomeUnknown}
            onSelectPlayer={selection.selectPlayer}
          />
        )
      }
      footer={
        editor &&
        (selectedPlayer ? (
          <SelectedPlayerActions
            player={selectedPlayer}
            editor={editor}
            onDone={selection.clearSelection}
          />
        ) : (
          <SaveActions editor={editor} action={action} isLocked={isLocked} />
        ))
      }
    >
      <SessionNotice />
      {editor ? (
        <>
          <ConnectionNotice status={status} />
          <ChipSelector editor={editor} isEditable={isEditable} />
          <FormationBar editor={editor} selection={selection} isEditable={isEditable} />
          <LineupPitch
            editor={editor}
            selection={selection}
            schedule={schedule}
            isEditable={isEditable}
          />
          {editor.state.source === 'public' && (
            <AppText variant="caption" tone="muted" align="center">
              Based on {team.teamName}{' '}
              {isAfterFreeHit(editor.state) ? 'before its Free Hit' : 'at the last deadline'}.
              Changes since then are private to its manager.
            </AppText>
          )}
        </>
      ) : (
        <LineupFallback status={status} isLoading={state === undefined} />
      )}
      <ActionResultSheet action={action} />
    </ScreenShell>
  );
}
