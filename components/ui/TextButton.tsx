import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colorThemes';
import { GAPS, SIZES } from '@/constants/tokens';
import type { TextVariant } from '@/constants/typography';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type Action } from './Touchable';

interface TextButtonProps extends Action {
  icon?: string;
  tone?: Tone;
  variant?: TextVariant;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  tone = 'primary',
  variant = 'captionStrong',
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: TextButtonProps): ReactElement {
  const textTone = isDisabled ? 'muted' : tone;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {icon !== undefined && <Icon name={icon} size={SIZES.iconSmall} tone={textTone} />}
      <AppText variant={variant} tone={textTone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.xs,
  },
  label: { flexShrink: 1 },
});
