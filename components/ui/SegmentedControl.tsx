import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useThemedStyles();
  return (
    <View role="tablist" style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                tone={isSelected ? 'primary' : 'muted'}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The touch targets extend beyond the visible track by `GAPS.xs` above and below.
const useThemedStyles = createThemedStyles(({ colors }) => ({
  control: { flexDirection: 'row', marginVertical: -GAPS.xs, paddingHorizontal: GAPS.xs },
  track: {
    position: 'absolute',
    top: GAPS.xs,
    bottom: GAPS.xs,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    borderRadius: RADII.md,
  },
  target: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: GAPS.sm },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm },
  selected: { backgroundColor: colors.primaryTint },
}));
