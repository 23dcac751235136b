import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GAPS, RADII } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

export function LiveDot(): ReactElement {
  return <View style={useThemedStyles().dot} />;
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  dot: {
    width: GAPS.sm,
    height: GAPS.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryText,
  },
}));
