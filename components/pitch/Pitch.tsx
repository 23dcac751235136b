import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GAPS, RADII, SCREEN_MARGIN, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';
import type { Position } from '@/types/player';

import { PitchBackground } from './PitchBackground';
import { calculatePitchLayout, type CardRectangle, type PitchLayout } from './pitchLayout';

interface PitchItem {
  id: number;
  position: Position;
}

interface PitchProps<Item> {
  /** Goalkeeper, defenders, midfielders, forwards. */
  rows: readonly (readonly Item[])[];
  /** In substitution order, with the goalkeeper first. */
  bench: readonly Item[];
  /** The result fills `rectangle`. */
  renderCard: (item: Item, rectangle: CardRectangle, layout: PitchLayout) => ReactNode;
  /** Drawn above the cards. It receives no touches. */
  renderOverlay?: (layout: PitchLayout) => ReactNode;
  /** The card that is drawn above the others, as during a drag. */
  raisedId?: number | null;
}

export function Pitch<Item extends PitchItem>({
  rows,
  bench,
  renderCard,
  renderOverlay,
  raisedId,
}: PitchProps<Item>): ReactElement {
  const styles = useThemedStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const layout = calculatePitchLayout({
    // A screen that is hidden or not yet laid out measures 0.
    width: measuredWidth > 0 ? measuredWidth : windowWidth - 2 * SCREEN_MARGIN,
    fontScale,
    rowIds: rows.map((row) => row.map((item) => item.id)),
    benchIds: bench.map((item) => item.id),
  });
  const itemsById = new Map([...rows.flat(), ...bench].map((item) => [item.id, item]));
  const benchLabels = createBenchLabels(bench);

  return (
    <View
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={{ height: layout.height }}
    >
      <View style={styles.ground}>
        <PitchBackground width={layout.width} height={layout.fieldHeight} />
        <View style={styles.bench} />
      </View>
      <View style={styles.outline} />
      {layout.cards
        .filter((card) => card.rowIndex === null)
        .map(({ x, width }, index) => (
          <AppText
            key={index}
            aria-hidden
            variant="tiny"
            tone="muted"
            align="center"
            style={[
              styles.positioned,
              { left: x, top: layout.fieldHeight + GAPS.xs + SIZES.border, width },
            ]}
          >
            {benchLabels[index]}
          </AppText>
        ))}
      {layout.cards.map((rectangle) => {
        const { id, x, y, width, height } = rectangle;
        const item = itemsById.get(id);
        return (
          <View
            key={id}
            // Otherwise raising the card would reparent its native view in the middle of a drag.
            collapsable={false}
            style={[
              styles.positioned,
              id === raisedId && styles.raised,
              { left: x, top: y, width, height },
            ]}
          >
            {item && renderCard(item, rectangle, layout)}
          </View>
        );
      })}
      {renderOverlay && <View style={styles.overlay}>{renderOverlay(layout)}</View>}
    </View>
  );
}

function createBenchLabels(bench: readonly PitchItem[]): string[] {
  const outfieldItems = bench.filter((item) => item.position !== 'GK');
  return bench.map((item) =>
    item.position === 'GK' ? 'GK' : `${outfieldItems.indexOf(item) + 1} · ${item.position}`,
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  ground: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
  bench: {
    flex: 1,
    backgroundColor: colors.surfaceRaised,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.pitchOutline,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.pitchOutline,
  },
  positioned: { position: 'absolute' },
  raised: { zIndex: 1 },
  overlay: { position: 'absolute', inset: 0, zIndex: 2, pointerEvents: 'none' },
}));
