import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

/** Opens the screen of a tapped notification. */
export function NotificationRouter(): null {
  const { notificationScheduler } = useRuntime().services;
  const segments: string[] = useSegments();

  const openPath = useEffectEvent((path: string) => {
    // Screens above the tabs are closed first; otherwise the tabs would be pushed a second time.
    if (!segments.includes('(tabs)') && router.canDismiss()) router.dismissTo('/');
    router.navigate(path);
  });

  useEffect(() => notificationScheduler.onTap((path) => openPath(path)), [notificationScheduler]);
  return null;
}
