import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GAPS, OPACITIES, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type Action } from './Touchable';

interface FilterChipProps extends Action {
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: string;
  /** Adds a caret, for a chip that opens a list of options. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  icon,
  hasMenu = false,
  accessibilityLabel = label,
}: FilterChipProps): ReactElement {
  const styles = useThemedStyles();
  const tone = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}>
        {icon !== undefined && <Icon name={icon} size={SIZES.iconSmall} tone={tone} />}
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon name="caret-down" size={SIZES.iconSmall} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAPS.xs,
    paddingHorizontal: GAPS.md,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: OPACITIES.dimmed },
}));
