import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColorTheme } from '@/hooks/useColorTheme';

/** Forwards every prop, because Android's `ScrollView` passes itself to the control as a child. */
export function ThemedRefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useColorTheme();
  return (
    <RefreshControl
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
