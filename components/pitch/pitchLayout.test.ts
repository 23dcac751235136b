import fc from 'fast-check';

import { calculatePitchLayout, findCardAtPoint } from './pitchLayout';
import { calculateSubstitutionRoute } from './substitutionRoutes';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const FORMATIONS = [
  [3, 4, 3],
  [3, 5, 2],
  [4, 3, 3],
  [4, 4, 2],
  [4, 5, 1],
  [5, 2, 3],
  [5, 3, 2],
  [5, 4, 1],
];

/** Card IDs are 0 to 10 on the field and 11 to 14 on the bench. */
function createLayout({ width = 328, fontScale = 1, formation = [3, 5, 2] } = {}) {
  const ids = Array.from({ length: 15 }, (_, index) => index);
  const rowIds = [1, ...formation].map((cardCount) => ids.splice(0, cardCount));
  return calculatePitchLayout({ width, fontScale, rowIds, benchIds: ids });
}

const layoutArbitrary = fc
  .record({
    width: fc.integer({ min: 328, max: 398 }),
    fontScale: fc.constantFrom(0.85, 1, 1.15, 1.3, 2),
    formation: fc.constantFrom(...FORMATIONS),
  })
  .map(createLayout);

function hasOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function isInsidePitch(layout, { x, y, width = 0, height = 0 }) {
  return x >= 0 && y >= 0 && x + width <= layout.width && y + height <= layout.height;
}

describe('calculatePitchLayout', () => {
  test('keeps every card inside the pitch', () => {
    fc.assert(
      fc.property(layoutArbitrary, (layout) => {
        expect(layout.cards.filter((card) => isInsidePitch(layout, card))).toHaveLength(15);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never overlaps two cards', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ cards }) => {
        expect(
          cards.filter((card) => cards.some((other) => other !== card && hasOverlap(card, other))),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps five cards in a row wider than a touch target on a 360 pt screen', () => {
    const cardWidths = createLayout({ width: 328 }).cards.map((card) => card.width);

    expect(Math.min(...cardWidths)).toBeGreaterThan(44);
  });

  test('increases the height on a wide screen', () => {
    expect(createLayout({ width: 398 }).height).toBeGreaterThan(createLayout().height);
  });

  test('increases the height with fontScale', () => {
    expect(createLayout({ fontScale: 1.3 }).height).toBeGreaterThan(createLayout().height);
  });

  test('omits the bench strip when benchIds is empty', () => {
    const layout = calculatePitchLayout({ width: 328, fontScale: 1, rowIds: [[1]], benchIds: [] });

    expect(layout.height).toBe(layout.fieldHeight);
  });
});

describe('findCardAtPoint', () => {
  test('returns the card that contains the point', () => {
    const layout = createLayout();
    const expectedCard = layout.cards[12];

    expect(findCardAtPoint(layout, expectedCard.x + 5, expectedCard.y + 5)).toBe(expectedCard);
  });

  test('returns undefined for a point outside every card', () => {
    expect(findCardAtPoint(createLayout(), 1, 1)).toBeUndefined();
  });
});

describe('calculateSubstitutionRoute', () => {
  const routeArbitrary = fc
    .record({
      layout: layoutArbitrary,
      inId: fc.integer({ min: 11, max: 14 }),
      outId: fc.integer({ min: 0, max: 10 }),
      laneFraction: fc.constantFrom(0.2, 0.5, 0.8),
    })
    .map(({ layout, inId, outId, laneFraction }) => ({
      layout,
      otherCards: layout.cards.filter((card) => card.id !== inId && card.id !== outId),
      route: calculateSubstitutionRoute(
        layout,
        layout.cards[inId],
        layout.cards[outId],
        laneFraction,
      ),
    }));

  function getSegmentBounds(route) {
    return route.slice(1).map((end, index) => ({
      x: Math.min(route[index].x, end.x),
      y: Math.min(route[index].y, end.y),
      width: Math.abs(route[index].x - end.x),
      height: Math.abs(route[index].y - end.y),
    }));
  }

  test('crosses no other card', () => {
    fc.assert(
      fc.property(routeArbitrary, ({ route, otherCards }) => {
        const segments = getSegmentBounds(route);

        expect(
          otherCards.filter((card) => segments.some((segment) => hasOverlap(segment, card))),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('stays inside the pitch', () => {
    fc.assert(
      fc.property(routeArbitrary, ({ layout, route }) => {
        expect(route.filter((point) => !isInsidePitch(layout, point))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
