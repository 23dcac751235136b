import { useState, type ReactElement } from 'react';

import { SettingsButton } from '@/components/shell/SettingsButton';
import { TeamSwitcherSheet } from '@/components/shell/TeamSwitcherSheet';
import { AppText } from '@/components/ui/AppText';
import { TitleBar } from '@/components/ui/TitleBar';
import type { FollowedTeam } from '@/types/team';

import { FollowTeamScreen } from './FollowTeamScreen';

/** Asks for the new ID of a team whose season is over. Its old ID may now be someone else's. */
export function NewSeasonScreen({ team }: { team: FollowedTeam }): ReactElement {
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <>
      <FollowTeamScreen
        expiredTeam={team}
        header={
          <TitleBar
            overline="New season"
            title={team.teamName}
            titleHint="Switches team"
            onTitlePress={() => setIsSwitcherOpen(true)}
            right={<SettingsButton />}
          />
        }
        introduction={
          <AppText tone="muted">
            Every team gets a new ID when a season starts. Enter this team’s new ID to keep
            following it.
          </AppText>
        }
      />
      <TeamSwitcherSheet
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
        activeTeamId={team.id}
      />
    </>
  );
}
