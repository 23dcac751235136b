import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

export function SettingsButton(): ReactElement {
  return (
    <IconButton
      icon="gear"
      accessibilityLabel="Settings"
      onPress={() => router.navigate('/settings')}
    />
  );
}
