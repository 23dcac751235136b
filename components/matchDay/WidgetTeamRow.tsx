import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { selectDefaultTeam, selectWidgetTeam } from '@/lib/teams/teamSelectors';

export function WidgetTeamRow(): ReactElement {
  const { stores } = useRuntime();
  const teamState = useUserStore('teams', (state) => state);
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    {
      value: null,
      label: 'Same as default team',
      subtitle: selectDefaultTeam(teamState)?.teamName,
    },
    ...teamState.teams.map(({ id, teamName, managerName }) => ({
      value: id,
      label: teamName,
      subtitle: managerName,
    })),
  ];
  return (
    <>
      <ListRow
        icon="table-cells-large"
        title="Widget team"
        value={selectWidgetTeam(teamState)?.teamName}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline="Settings"
        title="Widget team"
        options={options}
        value={teamState.widgetTeamId}
        onChange={(widgetTeamId) => stores.teams.setState({ widgetTeamId })}
        footer={
          <AppText variant="caption" tone="muted">
            To add the widget, touch and hold your home screen and choose Armband. Your phone
            decides how often it updates while the app is closed.
          </AppText>
        }
      />
    </>
  );
}
