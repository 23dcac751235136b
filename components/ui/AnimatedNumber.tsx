import { useEffect, useRef, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, GAPS } from '@/constants/tokens';

import { AppText, type AppTextProps } from './AppText';

interface AnimatedNumberProps extends Omit<AppTextProps, 'children'> {
  /** A number, or its formatted text. */
  value: string | number;
}

/** Slides a changed `value` in. In a recycled list row, set `key` to the row's ID. */
export function AnimatedNumber({
  value,
  variant = 'number',
  ...textProps
}: AnimatedNumberProps): ReactElement {
  const progress = useSharedValue(1);
  const previousValue = useRef(value);

  useEffect(() => {
    if (previousValue.current !== value) {
      previousValue.current = value;
      progress.set(
        withSequence(
          withTiming(0, { duration: 0 }),
          withTiming(1, { duration: DURATIONS_MS.long }),
        ),
      );
    }
  }, [progress, value]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * GAPS.sm }],
  }));

  return (
    <Animated.View style={animatedStyle}>
      <AppText variant={variant} numberOfLines={1} {...textProps}>
        {value}
      </AppText>
    </Animated.View>
  );
}
