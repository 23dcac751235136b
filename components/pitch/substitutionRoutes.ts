import { ROW_GAP, SHIRT_HEIGHT, type CardRectangle, type PitchLayout } from './pitchLayout';

/** Horizontal distance from a bench card's left edge to the start of its route. */
const START_INSET = 7;
const MAX_CHANNEL_OFFSET = 14;
const MIN_FINAL_SEGMENT_LENGTH = 10;

export interface Point {
  x: number;
  y: number;
}

/**
 * Returns the corners of an orthogonal route from `benchCard` to `starterCard` that crosses no
 * other card: along the bench line, up a side margin, then under the starter's row if necessary.
 * `laneFraction` (0 to 1, exclusive) positions the route within each gap, so that routes with
 * different values do not overlap.
 */
export function calculateSubstitutionRoute(
  layout: PitchLayout,
  benchCard: CardRectangle,
  starterCard: CardRectangle,
  laneFraction: number,
): Point[] {
  const fieldCards = layout.cards.filter((card) => card.rowIndex !== null);
  const rowCards = fieldCards.filter((card) => card.rowIndex === starterCard.rowIndex);
  const start = { x: benchCard.x + START_INSET, y: benchCard.y + SHIRT_HEIGHT / 2 };
  const fieldBottom = Math.max(...fieldCards.map((card) => card.y + card.height));
  const benchLaneY = fieldBottom + ROW_GAP * laneFraction;
  const starterBottom = starterCard.y + starterCard.height;
  const starterCenterX = starterCard.x + starterCard.width / 2;
  const isLastRow = starterBottom === fieldBottom;

  // A route uses the side margin nearest to the starter, and otherwise the side where it starts.
  const isCentered = Math.abs(starterCenterX - layout.width / 2) < 1;
  const isFromLeft =
    isLastRow || isCentered ? start.x < starterCenterX : starterCenterX < layout.width / 2;
  const direction = isFromLeft ? 1 : -1;
  const edgeX = isFromLeft ? starterCard.x : starterCard.x + starterCard.width;
  const starterIndex = rowCards.indexOf(starterCard);
  const neighbor = rowCards[starterIndex - direction];

  const sideMargin = Math.min(...fieldCards.map((card) => card.x));
  const marginOffset = sideMargin * (1 - laneFraction);
  const marginX = isFromLeft ? marginOffset : layout.width - marginOffset;
  const gapWidth = neighbor ? Math.abs(neighbor.x - starterCard.x) - starterCard.width : sideMargin;
  const gapX = edgeX - direction * Math.min(gapWidth / 2, MAX_CHANNEL_OFFSET);
  const channelX = neighbor || isLastRow ? gapX : marginX;

  const endY = starterCard.y + SHIRT_HEIGHT * 0.72;
  const finalSegmentLength = Math.max(Math.abs(edgeX - channelX), MIN_FINAL_SEGMENT_LENGTH);
  const rowLaneY = starterBottom + ROW_GAP * laneFraction;
  const approach =
    neighbor && !isLastRow
      ? [
          { x: marginX, y: benchLaneY },
          { x: marginX, y: rowLaneY },
          { x: channelX, y: rowLaneY },
        ]
      : [{ x: channelX, y: benchLaneY }];

  return [
    start,
    { x: start.x, y: benchLaneY },
    ...approach,
    { x: channelX, y: endY },
    { x: channelX + direction * finalSegmentLength, y: endY },
  ];
}
