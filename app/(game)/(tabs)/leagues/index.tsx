import type { ReactElement } from 'react';

export default function LeaguesRoute(): ReactElement | null {
  return null;
}
