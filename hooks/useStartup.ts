import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { startForegroundWork } from '@/lib/runtime/runtime';

import { useRuntime } from './useRuntime';

interface Startup {
  phase: 'restoring' | 'ready' | 'failed';
  retry: () => void;
}

/** Restores stored data, then runs the foreground work for as long as the app is mounted. */
export function useStartup(): Startup {
  const runtime = useRuntime();
  const [phase, setPhase] = useState<Startup['phase']>('restoring');

  useEffect(() => {
    const unsubscribeFromNetwork = runtime.services.networkStatus.subscribe((isOnline) =>
      onlineManager.setOnline(isOnline),
    );
    focusManager.setFocused(AppState.currentState !== 'background');
    // iOS is briefly "inactive" under a system dialog or the app switcher, with the screen in view.
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [runtime]);

  useEffect(() => {
    if (phase === 'ready') return startForegroundWork(runtime);
    if (phase === 'restoring') {
      runtime
        .restore()
        .then(runtime.account.restore)
        .then(
          () => setPhase('ready'),
          () => setPhase('failed'),
        );
    }
  }, [runtime, phase]);

  return { phase, retry: () => setPhase('restoring') };
}
