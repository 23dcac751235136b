import type { ReactElement } from 'react';

import { FollowTeamScreen } from '@/components/onboarding/FollowTeamScreen';
import { navigateBack } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { TitleBar } from '@/components/ui/TitleBar';

export function AddTeamScreen(): ReactElement {
  return (
    <FollowTeamScreen
      header={<TitleBar overline="Followed teams" title="Add a team" onBack={navigateBack} />}
      introduction={
        <AppText tone="muted">
          Follow any team by its ID: your own, a friend’s or a rival’s.
        </AppText>
      }
      onFollowed={navigateBack}
    />
  );
}
