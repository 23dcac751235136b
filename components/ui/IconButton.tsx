import type { ReactElement } from 'react';

import { OPACITIES, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: string;
  accessibilityLabel: string;
  onPress: () => void;
  /** `plain` omits the circle, for use inside rows and fields. */
  variant?: 'outlined' | 'plain';
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  isSelected,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} tone={isSelected ? 'primary' : 'muted'} />
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  disabled: { opacity: OPACITIES.dimmed },
}));
