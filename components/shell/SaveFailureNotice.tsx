import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NoticeBar } from '@/components/ui/NoticeBar';
import { useColorTheme } from '@/hooks/useColorTheme';
import { useRuntime } from '@/hooks/useRuntime';

/** Stays below every screen for as long as a change exists only in memory. */
export function SaveFailureNotice(): ReactElement | null {
  const { userDataWriter } = useRuntime();
  const { colors } = useColorTheme();
  const insets = useSafeAreaInsets();
  const hasWriteFailed = useStore(userDataWriter.status, (status) => status.hasWriteFailed);
  if (!hasWriteFailed) return null;

  return (
    <View style={{ backgroundColor: colors.surfaceRaised, paddingBottom: insets.bottom }}>
      <NoticeBar
        variant="strip"
        tone="error"
        icon="triangle-exclamation"
        message="Couldn’t save your changes. Free some space on this phone before you close Armband."
        action={{ label: 'Save again', onPress: () => void userDataWriter.flush() }}
      />
    </View>
  );
}
