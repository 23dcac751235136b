import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';

const OPTIONS = [
  { value: 'dark', label: 'Dark', icon: 'moon' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'device', label: 'Match device', icon: 'mobile-screen' },
] as const;

export function AppearanceRow(): ReactElement {
  const { stores } = useRuntime();
  const appearance = useUserStore('appearance', (state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="circle-half-stroke"
        title="Appearance"
        value={OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline="Settings"
        title="Appearance"
        options={OPTIONS}
        value={appearance}
        onChange={(value) => stores.appearance.setState({ appearance: value })}
      />
    </>
  );
}
