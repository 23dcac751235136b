import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, GAPS, OPACITIES, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

import { RowGroup } from './RowGroup';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** Decorative. Include a `SkeletonList`, or label the container, so that loading is announced. */
export function Skeleton({
  height,
  width = '100%',
  radius = RADII.card,
}: SkeletonProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <Pulse>
      <View style={[styles.block, { height, width, borderRadius: radius }]} />
    </Pulse>
  );
}

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const styles = useThemedStyles();
  return (
    <View accessible accessibilityLabel="Loading" aria-busy>
      <Pulse>
        <RowGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={[styles.block, styles.thumbnail]} />
              <View style={styles.lines}>
                <View style={[styles.block, styles.titleLine]} />
                <View style={[styles.block, styles.subtitleLine]} />
              </View>
              <View style={[styles.block, styles.value]} />
            </View>
          ))}
        </RowGroup>
      </Pulse>
    </View>
  );
}

function Pulse({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(OPACITIES.dimmed, { duration: 2 * DURATIONS_MS.long }), -1, true),
      );
    }
  }, [isMotionReduced, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.track, borderRadius: RADII.sm },
  row: {
    height: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    paddingHorizontal: GAPS.lg,
  },
  thumbnail: { width: SIZES.shirt, height: SIZES.shirt },
  lines: { flex: 1, gap: GAPS.sm },
  titleLine: { width: '55%', height: GAPS.md },
  subtitleLine: { width: '35%', height: GAPS.sm },
  value: { width: GAPS.xxl, height: GAPS.md },
}));
