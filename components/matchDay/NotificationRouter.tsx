import type { ReactElement } from 'react';

export function NotificationRouter(): ReactElement | null {
  return null;
}
