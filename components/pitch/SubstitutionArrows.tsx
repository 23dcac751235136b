import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useColorTheme } from '@/hooks/useColorTheme';

import type { PitchLayout } from './pitchLayout';
import { calculateSubstitutionRoute, type Point } from './substitutionRoutes';

const CORNER_RADIUS = 8;
const ARROWHEAD_SIZE = 4.5;

interface SubstitutionArrowsProps {
  layout: PitchLayout;
  /** `inId` is a bench card and `outId` a starter. A pending substitution is amber and dotted. */
  substitutions: readonly { inId: number; outId: number; isPending?: boolean }[];
}

export function SubstitutionArrows({
  layout,
  substitutions,
}: SubstitutionArrowsProps): ReactElement {
  const { tones } = useColorTheme();
  return (
    <Svg aria-hidden width={layout.width} height={layout.height}>
      {substitutions.map(({ inId, outId, isPending }, index) => {
        const benchCard = layout.cards.find((card) => card.id === inId && card.rowIndex === null);
        const starterCard = layout.cards.find(
          (card) => card.id === outId && card.rowIndex !== null,
        );
        if (!benchCard || !starterCard) {
          return null;
        }
        const laneFraction = (index + 1) / (substitutions.length + 1);
        const route = calculateSubstitutionRoute(layout, benchCard, starterCard, laneFraction);
        return (
          <G
            key={inId}
            fill="none"
            stroke={isPending ? tones.warning : tones.primary}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={createRoundedPath(route)} strokeDasharray={isPending ? '0.5 4' : '3 4.5'} />
            <Path d={createArrowheadPath(route)} />
          </G>
        );
      })}
    </Svg>
  );
}

function createRoundedPath(route: readonly Point[]): string {
  return route
    .map((point, index) => {
      const previous = route[index - 1];
      const next = route[index + 1];
      if (!previous || !next) {
        return `${previous ? 'L' : 'M'}${point.x} ${point.y}`;
      }
      const curveStart = calculateTangentPoint(point, previous);
      const curveEnd = calculateTangentPoint(point, next);
      return `L${curveStart.x} ${curveStart.y}Q${point.x} ${point.y} ${curveEnd.x} ${curveEnd.y}`;
    })
    .join('');
}

/** Returns where the curve at `corner` meets the horizontal or vertical segment to `neighbor`. */
function calculateTangentPoint(corner: Point, neighbor: Point): Point {
  const clampOffset = (distance: number): number =>
    Math.min(Math.max(distance / 2, -CORNER_RADIUS), CORNER_RADIUS);
  return {
    x: corner.x + clampOffset(neighbor.x - corner.x),
    y: corner.y + clampOffset(neighbor.y - corner.y),
  };
}

/** The final segment of every route is horizontal. */
function createArrowheadPath(route: readonly Point[]): string {
  const [corner, tip] = route.slice(-2) as [Point, Point];
  const baseX = tip.x - Math.sign(tip.x - corner.x) * ARROWHEAD_SIZE;
  return `M${baseX} ${tip.y - ARROWHEAD_SIZE}L${tip.x} ${tip.y}L${baseX} ${tip.y + ARROWHEAD_SIZE}`;
}
