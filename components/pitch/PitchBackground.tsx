import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColorTheme } from '@/hooks/useColorTheme';

const STRIPE_COUNT = 8;
const TOUCHLINE_INSET = 8;

interface PitchBackgroundProps {
  width: number;
  height: number;
}

/** Half of a pitch, with the goal at the top. */
export const PitchBackground = memo(function PitchBackground({
  width,
  height,
}: PitchBackgroundProps): ReactElement {
  const { colors } = useColorTheme();
  const stripeHeight = height / STRIPE_COUNT;
  const centerX = width / 2;
  const penaltyAreaDepth = height * 0.18;
  const circleRadius = width * 0.145;

  function createBoxPath(boxWidth: number, depth: number): string {
    return `M${centerX - boxWidth / 2} ${TOUCHLINE_INSET}v${depth}h${boxWidth}v${-depth}`;
  }

  const markingsPath = [
    `M${TOUCHLINE_INSET} ${height}V${TOUCHLINE_INSET}H${width - TOUCHLINE_INSET}V${height}`,
    createBoxPath(width * 0.5, penaltyAreaDepth),
    createBoxPath(width * 0.225, penaltyAreaDepth * 0.4),
    `M${centerX - circleRadius * 0.6} ${TOUCHLINE_INSET + penaltyAreaDepth}a${circleRadius * 0.75} ${circleRadius * 0.75} 0 0 0 ${circleRadius * 1.2} 0`,
    `M${centerX - circleRadius} ${height}a${circleRadius} ${circleRadius} 0 0 1 ${2 * circleRadius} 0`,
  ].join('');

  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect width={width} height={height} fill={colors.pitchStripe} />
      {Array.from({ length: STRIPE_COUNT / 2 }, (_, index) => (
        <Rect
          key={index}
          y={(2 * index + 1) * stripeHeight}
          width={width}
          height={stripeHeight}
          fill={colors.pitchStripeAlternate}
        />
      ))}
      <Path d={markingsPath} fill="none" stroke={colors.pitchLine} strokeWidth={1.5} />
    </Svg>
  );
});
