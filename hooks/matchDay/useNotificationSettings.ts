import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { setKindEnabled } from '@/lib/matchDay/notifications';
import type { NotificationKind, NotificationPermission } from '@/types/notification';

interface NotificationSettingsState {
  enabledKinds: readonly NotificationKind[];
  /** The system does not let the app show notifications. */
  isBlocked: boolean;
  /** Turning a kind on asks for permission first, and has no effect when it is denied. */
  changeKind: (kind: NotificationKind, isEnabled: boolean) => Promise<void>;
}

export function useNotificationSettings(): NotificationSettingsState {
  const runtime = useRuntime();
  const enabledKinds = useUserStore('notifications', (state) => state.enabledKinds);
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    const loadPermission = (): void =>
      void runtime.services.notificationScheduler.getPermission().then(setPermission);
    loadPermission();
    // The user can change the permission in the system settings and return.
    const subscription = AppState.addEventListener('change', loadPermission);
    return () => subscription.remove();
  }, [runtime]);

  async function changeKind(kind: NotificationKind, isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      const result = await runtime.matchDay.pushGateway.register();
      setPermission(result);
      setWasRefused(result !== 'granted');
      if (result !== 'granted') return;
    }
    setKindEnabled(runtime, kind, isEnabled);
  }

  // Android reports `undetermined` after a first refusal and after a revocation.
  const isRequired = wasRefused || enabledKinds.length > 0;
  return {
    enabledKinds,
    isBlocked: permission === 'denied' || (permission === 'undetermined' && isRequired),
    changeKind,
  };
}
