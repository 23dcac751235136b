import type { ReactElement } from 'react';

export function NotificationsRow(): ReactElement | null {
  return null;
}
