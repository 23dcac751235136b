import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

export function LiveDot(): ReactElement {
  return <View style={useStyles().dot} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryText,
  },
}));
