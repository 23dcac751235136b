import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { OPACITIES, PRESSED_SCALE } from '@/constants/tokens';

/** A labelled handler, for components that render an optional control. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** False for content wider than the screen, which scaling would visibly displace. */
  isScaledOnPress?: boolean;
}

/** The app's only pressable. It holds no animated value, so list rows can use it freely. */
export function Touchable({
  style,
  isScaledOnPress = true,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && isScaledOnPress && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  scaled: { transform: [{ scale: PRESSED_SCALE }] },
});
