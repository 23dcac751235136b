import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { DURATIONS_MS, GAPS, OPACITIES } from '@/constants/tokens';
import { TYPOGRAPHY } from '@/constants/typography';
import { useColorTheme } from '@/hooks/useColorTheme';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import type { GameweekPoints } from '@/lib/domain/players/pointsHistory';
import { formatCount, formatInteger } from '@/lib/format/numbers';

const MIN_COLUMN_WIDTH = 26;
const MAX_COLUMN_WIDTH = 44;
const MIN_BAR_HEIGHT = 2;
/** From this score a bar is highlighted. It is also the least that the scale covers. */
const HIGH_POINTS = 10;
/** From this score to `HIGH_POINTS` a bar has a dimmed highlight. */
const GOOD_POINTS = 6;

interface PointsChartProps {
  history: readonly GameweekPoints[];
  /** The height of the tallest possible bar. */
  barHeight: number;
  /** The rows that set the scale, so that several charts can share one. */
  scaleRows?: readonly GameweekPoints[];
}

/**
 * One bar per gameweek. It opens on the latest and scrolls back through the season. The scale
 * covers the gameweeks in view.
 */
export function PointsChart({
  history,
  barHeight,
  scaleRows = history,
}: PointsChartProps): ReactElement {
  const { colors } = useColorTheme();
  const fontScale = useDenseFontScale();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [hiddenRecentCount, setHiddenRecentCount] = useState(0);

  if (history.length === 0) {
    return (
      <AppText variant="caption" tone="muted">
        No matches played this season yet
      </AppText>
    );
  }

  const fittingCount = Math.max(1, Math.floor(viewportWidth / (MIN_COLUMN_WIDTH * fontScale)));
  const columnWidth = Math.min(
    viewportWidth / Math.min(fittingCount, history.length),
    MAX_COLUMN_WIDTH,
  );
  const endIndex = history.length - hiddenRecentCount;
  const visibleGameweeks = history
    .slice(Math.max(0, endIndex - fittingCount), endIndex)
    .map(({ gameweek }) => gameweek);
  const maxPoints = Math.max(
    HIGH_POINTS,
    ...scaleRows
      .filter(({ gameweek }) => visibleGameweeks.includes(gameweek))
      .map(({ points }) => points),
  );
  const labelHeight = TYPOGRAPHY.micro.lineHeight * fontScale + GAPS.xs;
  const baselineY = labelHeight + barHeight;
  const textProps = {
    textAnchor: 'middle',
    fontSize: TYPOGRAPHY.micro.fontSize * fontScale,
  } as const;

  function updateHiddenRecentCount({ contentOffset, contentSize }: NativeScrollEvent): void {
    const hiddenWidth = contentSize.width - viewportWidth - contentOffset.x;
    setHiddenRecentCount(hiddenWidth > 0 ? Math.round(hiddenWidth / columnWidth) : 0);
  }

  function getBarColor(points: number): string {
    if (points < 0) return colors.error;
    return points >= GOOD_POINTS ? colors.primary : colors.outlineStrong;
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={history
        .map(({ gameweek, points }) => `Gameweek ${gameweek}, ${formatCount(points, 'point')}`)
        .reverse()
        .join('. ')}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={DURATIONS_MS.short}
        onScroll={(event) => updateHiddenRecentCount(event.nativeEvent)}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <Svg width={columnWidth * history.length} height={baselineY + labelHeight}>
          {viewportWidth > 0 &&
            history.map(({ gameweek, points }, index) => {
              const height = Math.max(MIN_BAR_HEIGHT, Math.min(1, points / maxPoints) * barHeight);
              const centerX = (index + 0.5) * columnWidth;
              const barWidth = columnWidth - GAPS.xs;
              return (
                <G key={gameweek}>
                  <Text
                    {...textProps}
                    x={centerX}
                    y={baselineY - height - GAPS.xs}
                    fill={points < 0 ? colors.error : colors.onSurface}
                    fontFamily={TYPOGRAPHY.numberMicro.fontFamily}
                  >
                    {formatInteger(points)}
                  </Text>
                  <Rect
                    x={centerX - barWidth / 2}
                    y={baselineY - height}
                    width={barWidth}
                    height={height}
                    rx={Math.min(GAPS.xs, height / 2)}
                    fill={getBarColor(points)}
                    fillOpacity={
                      points >= GOOD_POINTS && points < HIGH_POINTS ? OPACITIES.dimmed : 1
                    }
                  />
                  <Text
                    {...textProps}
                    x={centerX}
                    y={baselineY + labelHeight - GAPS.xxs}
                    fill={colors.onSurfaceVariant}
                    fontFamily={TYPOGRAPHY.micro.fontFamily}
                  >
                    {gameweek}
                  </Text>
                </G>
              );
            })}
        </Svg>
      </ScrollView>
    </View>
  );
}
