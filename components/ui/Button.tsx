import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles, useColorTheme } from '@/hooks/useColorTheme';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useThemedStyles();
  const { colors } = useColorTheme();
  const isTextEnlarged = useDenseFontScale() > 1;
  const appearance = isDisabled ? 'disabled' : variant;
  const textColor = {
    primary: colors.onPrimary,
    secondary: colors.onSurface,
    danger: colors.onError,
    disabled: colors.onSurfaceVariant,
  }[appearance];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, styles[appearance], style]}
    >
      {isLoading && <ActivityIndicator color={textColor} />}
      {!isLoading && icon !== undefined && <Icon name={icon} color={textColor} />}
      <AppText
        variant={isCompact || isTextEnlarged ? 'buttonCompact' : 'button'}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAPS.sm,
    paddingHorizontal: GAPS.md,
    borderRadius: RADII.card,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: GAPS.lg, borderRadius: RADII.md },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
  },
  danger: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.track },
  label: { flexShrink: 1 },
}));
