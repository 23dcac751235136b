import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { setActiveTeam } from '@/lib/teams/teamActions';

interface TeamSwitcherSheetProps {
  isOpen: boolean;
  onClose: () => void;
  activeTeamId: string;
}

export function TeamSwitcherSheet({
  isOpen,
  onClose,
  activeTeamId,
}: TeamSwitcherSheetProps): ReactElement {
  const runtime = useRuntime();
  const teams = useUserStore('teams', (state) => state.teams);

  function openAddTeam(): void {
    onClose();
    router.navigate('/settings/add-team');
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      overline="Followed teams"
      title="Switch team"
      options={teams.map(({ id, teamName, managerName }) => ({
        value: id,
        label: teamName,
        subtitle: managerName,
        icon: 'shirt',
      }))}
      value={activeTeamId}
      onChange={(teamId) => setActiveTeam(runtime, teamId)}
      footer={<Button variant="secondary" icon="plus" label="Add a team" onPress={openAddTeam} />}
    />
  );
}
