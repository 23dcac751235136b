import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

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
  const styles = useStyles();
  const { colors } = useTheme();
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

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg, borderRadius: RADII.md },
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
