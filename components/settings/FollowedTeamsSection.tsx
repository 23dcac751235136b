import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tag } from '@/components/ui/Tag';
import { useGameQuery } from '@/hooks/useGameQueries';
import { useUserStore } from '@/hooks/useUserStore';
import { selectDefaultTeam } from '@/lib/teams/teamSelectors';

import { TeamSheet } from './TeamSheet';

export function FollowedTeamsSection(): ReactElement {
  const teams = useUserStore('teams', (state) => state.teams);
  const defaultTeam = useUserStore('teams', selectDefaultTeam);
  const season = useGameQuery().data?.season ?? 0;
  const [openTeamId, setOpenTeamId] = useState<string | null>(null);
  const openTeam = teams.find(({ id }) => id === openTeamId);

  return (
    <>
      <SectionHeader label="Followed teams" />
      <RowGroup>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            icon="shirt"
            title={team.teamName}
            subtitle={team.season < season ? 'Needs its ID for the new season' : undefined}
            trailing={team === defaultTeam && <Tag label="Default" />}
            accessibilityLabel={
              team === defaultTeam ? `${team.teamName}, default team` : team.teamName
            }
            onPress={() => setOpenTeamId(team.id)}
          />
        ))}
        <ListRow
          icon="plus"
          title="Add a team"
          onPress={() => router.navigate('/settings/add-team')}
        />
      </RowGroup>
      {openTeam && (
        <TeamSheet
          team={openTeam}
          isDefault={openTeam === defaultTeam}
          onClose={() => setOpenTeamId(null)}
        />
      )}
    </>
  );
}
