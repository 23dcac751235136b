import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteTeam, setActiveTeam } from '@/lib/teams/teamActions';
import type { FollowedTeam } from '@/types/team';

interface TeamSheetProps {
  team: FollowedTeam;
  isDefault: boolean;
  onClose: () => void;
}

export function TeamSheet({ team, isDefault, onClose }: TeamSheetProps): ReactElement {
  const runtime = useRuntime();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function setDefaultTeam(): void {
    runtime.stores.teams.setState({ defaultTeamId: team.id });
    setActiveTeam(runtime, team.id);
    onClose();
  }

  function confirmDeletion(): void {
    onClose();
    void deleteTeam(runtime, team);
  }

  return (
    <>
      <Sheet
        isOpen={!isConfirmingDeletion}
        onClose={onClose}
        overline={`Team ID ${team.entryId}`}
        title={team.teamName}
      >
        <RowGroup>
          <ListRow
            icon="star"
            title={isDefault ? 'Your default team' : 'Make default'}
            subtitle="Armband opens on the default team."
            hasChevron={false}
            onPress={isDefault ? undefined : setDefaultTeam}
          />
          <ListRow
            icon="trash"
            title="Delete team"
            isDestructive
            hasChevron={false}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </RowGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        onClose={onClose}
        onConfirm={confirmDeletion}
        title={`Delete ${team.teamName}?`}
        message="Its plans, picks and leagues are removed from this phone. Nothing changes in the official game."
        confirmLabel="Delete"
        isDestructive
      />
    </>
  );
}
