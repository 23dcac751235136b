import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { ColorTheme } from '@/constants/colorThemes';
import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { useColorTheme } from '@/hooks/useColorTheme';

export const BADGE_SIZE = 18;
const ICON_SIZE = 8;

interface PitchBadgeProps {
  tone: keyof ColorTheme['badges'];
  icon?: string;
  label?: string;
  style: StyleProp<ViewStyle>;
}

export function PitchBadge({ tone, icon, label, style }: PitchBadgeProps): ReactElement {
  const { background, text } = useColorTheme().badges[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {icon !== undefined && <Icon name={icon} size={ICON_SIZE} color={text} />}
      {label !== undefined && (
        <AppText variant="tinyStrong" color={text}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SIZES.border,
    paddingHorizontal: GAPS.xs,
    borderRadius: RADII.pill,
  },
});
