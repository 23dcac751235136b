import type { ReactElement } from 'react';

export default function PickTeamRoute(): ReactElement | null {
  return null;
}
