import type { ReactElement } from 'react';

export default function PlayerRoute(): ReactElement | null {
  return null;
}
