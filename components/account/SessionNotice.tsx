import type { ReactElement } from 'react';

export function SessionNotice(): ReactElement | null {
  return null;
}
