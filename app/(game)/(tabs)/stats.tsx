import type { ReactElement } from 'react';

export default function StatsRoute(): ReactElement | null {
  return null;
}
