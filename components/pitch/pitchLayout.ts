import { MAX_FONT_SCALES } from '@/constants/tokens';

export const SHIRT_HEIGHT = 36;
const PLATES_HEIGHT = 40;
const MAX_CARD_WIDTH = 72;
/** The pitch of a 390 pt screen. A wider pitch has wider cards and taller rows. */
const REFERENCE_WIDTH = 358;
const MAX_PITCH_SCALE = 1.12;
const MIN_CARD_GAP = 3;
/** Free width beside the outermost cards, in which substitution arrows run. */
const MIN_SIDE_MARGIN = 10;
export const ROW_GAP = 15;
const FIELD_TOP_PADDING = 11;
const FIELD_BOTTOM_PADDING = 10;
const BENCH_LABEL_HEIGHT = 20;
const BENCH_BOTTOM_PADDING = 12;

/** Coordinates are relative to the pitch's top left corner. */
export interface CardRectangle {
  id: number;
  /** Index into the field's rows; null on the bench. */
  rowIndex: number | null;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PitchLayout {
  width: number;
  height: number;
  /** The bench strip starts at this y. */
  fieldHeight: number;
  /** Field cards row by row, then bench cards. */
  cards: CardRectangle[];
}

interface PitchLayoutInput {
  width: number;
  fontScale: number;
  rowIds: readonly (readonly number[])[];
  benchIds: readonly number[];
}

export function calculatePitchLayout({
  width,
  fontScale,
  rowIds,
  benchIds,
}: PitchLayoutInput): PitchLayout {
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALES.dense);
  const cardHeight = SHIRT_HEIGHT + Math.ceil(PLATES_HEIGHT * textScale);
  const pitchScale = Math.min(Math.max(width / REFERENCE_WIDTH, 1), MAX_PITCH_SCALE);
  const rowStride = Math.round((cardHeight + ROW_GAP) * pitchScale);
  const fieldHeight =
    FIELD_TOP_PADDING + (rowIds.length - 1) * rowStride + cardHeight + FIELD_BOTTOM_PADDING;
  const benchY = fieldHeight + Math.ceil(BENCH_LABEL_HEIGHT * textScale);

  function calculateRow(
    ids: readonly number[],
    rowIndex: number | null,
    y: number,
  ): CardRectangle[] {
    const gapCount = ids.length - 1;
    const availableWidth = width - 2 * MIN_SIDE_MARGIN - gapCount * MIN_CARD_GAP;
    const cardWidth = Math.min(
      MAX_CARD_WIDTH * Math.max(textScale, pitchScale),
      availableWidth / ids.length,
    );
    const freeWidth = width - ids.length * cardWidth;
    const margin = Math.max(MIN_SIDE_MARGIN, freeWidth / (ids.length + 1));
    const gap = (freeWidth - 2 * margin) / Math.max(gapCount, 1);
    return ids.map((id, index) => ({
      id,
      rowIndex,
      x: margin + index * (cardWidth + gap),
      y,
      width: cardWidth,
      height: cardHeight,
    }));
  }

  return {
    width,
    height: benchIds.length > 0 ? benchY + cardHeight + BENCH_BOTTOM_PADDING : fieldHeight,
    fieldHeight,
    cards: [
      ...rowIds.flatMap((ids, rowIndex) =>
        calculateRow(ids, rowIndex, FIELD_TOP_PADDING + rowIndex * rowStride),
      ),
      ...calculateRow(benchIds, null, benchY),
    ],
  };
}

export function findCardAtPoint(
  layout: PitchLayout,
  x: number,
  y: number,
): CardRectangle | undefined {
  return layout.cards.find(
    (card) => x >= card.x && x <= card.x + card.width && y >= card.y && y <= card.y + card.height,
  );
}
