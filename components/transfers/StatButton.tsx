import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/colorThemes';
import { GAPS, SIZES } from '@/constants/tokens';

interface StatButtonProps {
  label: string;
  value: string;
  accessibilityLabel: string;
  tone?: Tone;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A `Stat` that opens a sheet. */
export function StatButton({
  label,
  value,
  accessibilityLabel,
  tone,
  isDisabled = false,
  onPress,
}: StatButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.label}>
        <AppText variant="overline" tone="muted">
          {label}
        </AppText>
        {!isDisabled && <Icon name="caret-down" size={SIZES.iconSmall} tone="primary" />}
      </View>
      <AppText variant="numberMedium" tone={tone}>
        {value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  label: { flexDirection: 'row', alignItems: 'center', gap: GAPS.xs },
});
