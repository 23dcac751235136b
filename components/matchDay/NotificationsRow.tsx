import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useNotificationSettings } from '@/hooks/matchDay/useNotificationSettings';

export function NotificationsRow(): ReactElement {
  const { enabledKinds, isBlocked } = useNotificationSettings();
  const enabledText = isBlocked ? 'Blocked' : `${enabledKinds.length} on`;
  return (
    <ListRow
      icon="bell"
      title="Notifications"
      value={enabledKinds.length === 0 ? 'Off' : enabledText}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );
}
