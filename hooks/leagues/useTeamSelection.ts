import { useCallback, useState } from 'react';

import { useCancelSelectionOnBack } from '@/hooks/useBackButton';

export interface TeamSelection {
  isSelecting: boolean;
  selectedEntryId: number | null;
  toggleSelecting: () => void;
  pressTeam: (entryId: number) => void;
  /** Starts selecting, with `entryId` as the first team. */
  selectTeam: (entryId: number) => void;
}

/**
 * A press opens a team, except while selecting, when the second selected team opens a comparison.
 * The handlers keep their identity across polls, provided that the callbacks do.
 */
export function useTeamSelection(
  onOpen: (entryId: number) => void,
  onCompare: (firstEntryId: number, secondEntryId: number) => void,
): TeamSelection {
  const [selection, setSelection] = useState<{ entryId: number | null } | null>(null);
  const selectTeam = useCallback((entryId: number) => setSelection({ entryId }), []);
  const pressTeam = useCallback(
    (entryId: number) => {
      if (selection === null) onOpen(entryId);
      else if (selection.entryId === null) setSelection({ entryId });
      else if (selection.entryId === entryId) setSelection({ entryId: null });
      else {
        setSelection(null);
        onCompare(selection.entryId, entryId);
      }
    },
    [selection, onOpen, onCompare],
  );
  useCancelSelectionOnBack(selection !== null, () => setSelection(null));

  return {
    isSelecting: selection !== null,
    selectedEntryId: selection?.entryId ?? null,
    toggleSelecting: () => setSelection(selection ? null : { entryId: null }),
    pressTeam,
    selectTeam,
  };
}
