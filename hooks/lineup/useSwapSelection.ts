import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useCancelSelectionOnBack } from '@/hooks/useBackButton';
import { useGame } from '@/hooks/useGame';
import { listPlayers } from '@/lib/domain/game/gameIndex';
import { swapPlayers } from '@/lib/domain/lineup/lineupEdits';
import type { Player } from '@/types/player';

import type { LineupEditor } from './useLineupEditor';

export interface SwapSelection {
  /** The first player of a swap by taps. */
  selectedPlayer: Player | null;
  /** From the start of a drag until the card has settled. */
  draggedId: number | null;
  /** Selects the player, or swaps him with the selected one where that is possible. */
  pressPlayer: (playerId: number) => void;
  selectPlayer: (playerId: number) => void;
  clearSelection: () => void;
  startDrag: (playerId: number) => void;
  /** @param targetId The card under the finger, if any. */
  dropPlayer: (playerId: number, targetId: number | undefined) => void;
  endDrag: (playerId: number) => void;
}

/** @param editor Null while the lineup cannot be edited. */
export function useSwapSelection(editor: LineupEditor | null): SwapSelection {
  const game = useGame();
  const [selectedId, setSelectedId] = useState<number | null>(null);
  const [draggedId, setDraggedId] = useState<number | null>(null);
  const [selectedPlayer = null] = listPlayers(
    game,
    editor?.lineup.playerIds.filter((id) => id === selectedId) ?? [],
  );
  useCancelSelectionOnBack(selectedPlayer !== null, () => setSelectedId(null));

  function trySwap(firstId: number, secondId: number): boolean {
    const lineup = editor && swapPlayers(game, editor.lineup, firstId, secondId);
    if (!lineup) return false;
    editor.setLineup(lineup);
    setSelectedId(null);
    void impactAsync(ImpactFeedbackStyle.Light);
    const names = listPlayers(game, [firstId, secondId]).map(({ name }) => name);
    AccessibilityInfo.announceForAccessibility(`Swapped ${names.join(' and ')}`);
    return true;
  }

  function pressPlayer(playerId: number): void {
    if (selectedPlayer && trySwap(selectedPlayer.id, playerId)) return;
    setSelectedId(playerId === selectedId ? null : playerId);
  }

  return {
    selectedPlayer,
    draggedId,
    pressPlayer,
    selectPlayer: setSelectedId,
    clearSelection: () => setSelectedId(null),
    startDrag: setDraggedId,
    dropPlayer: (playerId, targetId) => {
      // A slow tap starts a drag that ends on its own card.
      if (targetId === playerId) pressPlayer(playerId);
      else if (targetId !== undefined) trySwap(playerId, targetId);
    },
    endDrag: (playerId) => setDraggedId((id) => (id === playerId ? null : id)),
  };
}
