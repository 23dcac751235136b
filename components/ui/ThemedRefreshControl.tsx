import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Forwards every prop, because Android's `ScrollView` passes itself to the control as a child. */
export function ThemedRefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
