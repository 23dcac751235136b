import type { ReactElement } from 'react';

import { Pitch } from '@/components/pitch/Pitch';
import { PitchCard } from '@/components/pitch/PitchCard';
import {
  findCardAtPoint,
  type CardRectangle,
  type PitchLayout,
} from '@/components/pitch/pitchLayout';
import { openPlayerDetail } from '@/components/shell/navigation';
import type { LineupEditor } from '@/hooks/lineup/useLineupEditor';
import type { SwapSelection } from '@/hooks/lineup/useSwapSelection';
import { useGame } from '@/hooks/useGame';
import type { ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import { listPlayers } from '@/lib/domain/game/gameIndex';
import { listBenchIds, listStarterIds } from '@/lib/domain/lineup/lineup';
import { listSwapTargetIds } from '@/lib/domain/lineup/lineupEdits';
import { POSITIONS, type Player } from '@/types/player';

import { describeLineupCard } from './describeLineupCard';
import { DraggableCard } from './DraggableCard';

interface LineupPitchProps {
  editor: LineupEditor;
  selection: SwapSelection;
  schedule: ClubSchedule | undefined;
  isEditable: boolean;
}

export function LineupPitch({
  editor,
  selection,
  schedule,
  isEditable,
}: LineupPitchProps): ReactElement {
  const game = useGame();
  const { lineup } = editor;
  const { selectedPlayer, draggedId } = selection;
  const activeId = draggedId ?? selectedPlayer?.id ?? null;
  const targetIds = activeId === null ? [] : listSwapTargetIds(game, lineup, activeId);
  const starters = listPlayers(game, listStarterIds(lineup));
  const onPress = isEditable ? selection.pressPlayer : openPlayerDetail;

  function describeHint(isTarget: boolean): string {
    if (!isEditable) return 'Opens the player';
    return selectedPlayer && isTarget
      ? `Swaps with ${selectedPlayer.name}`
      : 'Selects the player for a swap or the captaincy';
  }

  function renderCard(player: Player, rectangle: CardRectangle, layout: PitchLayout): ReactElement {
    const isTarget = targetIds.includes(player.id);
    return (
      <DraggableCard
        rectangle={rectangle}
        isEnabled={isEditable}
        isDragged={player.id === draggedId}
        onDragStart={() => selection.startDrag(player.id)}
        onDrop={(x, y) => selection.dropPlayer(player.id, findCardAtPoint(layout, x, y)?.id)}
        onDragEnd={() => selection.endDrag(player.id)}
      >
        <PitchCard
          {...describeLineupCard(game, editor, schedule, player)}
          accessibilityHint={describeHint(isTarget)}
          isSelected={player.id === activeId}
          isHighlighted={isTarget}
          isDimmed={activeId !== null && player.id !== activeId && !isTarget}
          onPress={player.id === draggedId ? undefined : onPress}
        />
      </DraggableCard>
    );
  }

  return (
    <Pitch
      rows={POSITIONS.map((position) => starters.filter((player) => player.position === position))}
      bench={listPlayers(game, listBenchIds(lineup))}
      raisedId={draggedId}
      renderCard={renderCard}
    />
  );
}
