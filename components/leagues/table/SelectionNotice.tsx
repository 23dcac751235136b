import type { ReactElement } from 'react';

import { NoticeBar } from '@/components/ui/NoticeBar';
import type { TeamSelection } from '@/hooks/leagues/useTeamSelection';

export function SelectionNotice({ selection }: { selection: TeamSelection }): ReactElement | null {
  if (!selection.isSelecting) return null;
  return (
    <NoticeBar
      variant="strip"
      tone="positive"
      icon="scale-balanced"
      message={
        selection.selectedEntryId === null ? 'Select two teams to compare' : 'Select one more team'
      }
      action={{ label: 'Cancel', onPress: selection.toggleSelecting }}
    />
  );
}
