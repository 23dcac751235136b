import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

function openPath(path: string): void {
  // Screens above the tabs are closed first; otherwise the tabs would be pushed a second time.
  if (router.canDismiss()) router.dismissTo('/');
  router.navigate(path);
}

/** Opens the screen of a tapped notification. */
export function NotificationRouter(): null {
  const { notificationScheduler } = useRuntime().services;
  useEffect(() => notificationScheduler.onTap(openPath), [notificationScheduler]);
  return null;
}
