import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useUserStore } from '@/hooks/useUserStore';

/** An unknown link opens the first screen. */
export function UnknownLinkRedirect(): ReactElement {
  const hasTeams = useUserStore('teams', ({ teams }) => teams.length > 0);
  return <Redirect href={hasTeams ? '/' : '/onboarding'} />;
}
