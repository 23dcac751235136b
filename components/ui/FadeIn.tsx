import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn as FadeInAnimation } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/tokens';

const MAX_STAGGER_INDEX = 8;

interface FadeInProps {
  children: ReactNode;
  /** The index within a list, which sets the delay. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

export function FadeIn({ children, index = 0, style }: FadeInProps): ReactElement {
  const delayMs = Math.min(index, MAX_STAGGER_INDEX) * DURATIONS_MS.stagger;
  return (
    <Animated.View
      entering={FadeInAnimation.duration(DURATIONS_MS.medium).delay(delayMs)}
      style={style}
    >
      {children}
    </Animated.View>
  );
}
