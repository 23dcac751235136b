import { useState, type ReactElement } from 'react';

import { SessionNotice } from '@/components/account/SessionNotice';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { DeadlineHeader } from '@/components/shell/DeadlineHeader';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { useProjections } from '@/hooks/advice/useProjections';
import { usePlanner } from '@/hooks/transfers/usePlanner';
import { useSelectedGameweek } from '@/hooks/transfers/useSelectedGameweek';
import { useClubSchedule } from '@/hooks/useClubSchedule';
import type { DataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { SquadState } from '@/lib/domain/squad/squadState';
import type { Transfer } from '@/types/entry';

import { GameweekChips } from './GameweekChips';
import { MissedMoves } from './MissedMoves';
import { OverviewCard } from './OverviewCard';
import { PlanHeader } from './PlanHeader';
import { PlannedMoves } from './PlannedMoves';
import { PlanWarnings } from './PlanWarnings';
import { PlayerPicker } from './PlayerPicker';
import { SquadList } from './SquadList';
import { findSubmitBlock } from './submitBlock';
import { SubmitNotice } from './SubmitNotice';
import { SummaryBar } from './SummaryBar';

interface PlannerViewProps {
  state: SquadState;
  transfers: readonly Transfer[];
  status: DataStatus;
}

export function PlannerView({ state, transfers, status }: PlannerViewProps): ReactElement | null {
  const game = useGame();
  const planner = usePlanner(state, transfers);
  const isOnline = useIsOnline();
  const schedule = useClubSchedule();
  const projections = useProjections();
  const [selectedGameweek, selectGameweek] = useSelectedGameweek();
  const [pickerOutId, setPickerOutId] = useState<number | null>(null);

  const { evaluations } = planner;
  const step = evaluations.find(({ gameweek }) => gameweek === selectedGameweek) ?? evaluations[0];
  if (!step) return null;
  const { gameweek, vacantIds, moves } = step;
  // The vacancy can also be filled from Player Detail while the picker is hidden behind it.
  if (pickerOutId !== null && !vacantIds.includes(pickerOutId)) setPickerOutId(null);
  const pickerOutPlayer = pickerOutId === null ? undefined : game.playersById.get(pickerOutId);

  const submitBlock = findSubmitBlock(game, planner, step, isOnline);

  const removePlayer = (playerId: number): void => {
    const purchase = moves.find(({ inId, error }) => inId === playerId && error === null);
    const outId = purchase?.outId ?? playerId;
    if (!vacantIds.includes(outId)) planner.replacePlayer(step, outId, null);
    setPickerOutId(outId);
  };

  return (
    <ScreenShell
      header={
        <>
          <DeadlineHeader title="Transfers" />
          <GameweekChips steps={evaluations} gameweek={gameweek} onSelect={selectGameweek} />
        </>
      }
      footerNotice={<SubmitNotice block={submitBlock} />}
      footer={<SummaryBar step={step} disabledReason={submitBlock?.reason ?? null} />}
      onRefresh={status.refresh}
      isRefreshing={status.isRefreshing}
    >
      <SessionNotice />
      <ConnectionNotice status={status} />
      <OverviewCard planner={planner} step={step} onSelectGameweek={selectGameweek} />
      <PlanWarnings planner={planner} gameweek={gameweek} onSelectGameweek={selectGameweek} />
      <MissedMoves planner={planner} onSelectGameweek={selectGameweek} />
      <PlanHeader
        planner={planner}
        step={step}
        projections={projections}
        onSelectGameweek={selectGameweek}
      />
      <PlannedMoves
        planner={planner}
        step={step}
        projections={projections}
        onChoose={setPickerOutId}
      />
      <SquadList
        step={step}
        schedule={schedule}
        isLocked={planner.isLocked(gameweek)}
        onRemove={removePlayer}
      />
      {pickerOutPlayer && !planner.isLocked(gameweek) && (
        <PlayerPicker
          step={step}
          outPlayer={pickerOutPlayer}
          schedule={schedule}
          projections={projections}
          onPick={(inId) => planner.replacePlayer(step, pickerOutPlayer.id, inId)}
          onClose={() => setPickerOutId(null)}
        />
      )}
    </ScreenShell>
  );
}
