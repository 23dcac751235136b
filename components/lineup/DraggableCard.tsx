import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CardRectangle } from '@/components/pitch/pitchLayout';
import { DURATIONS_MS, GAPS, RADII } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

const HOLD_DURATION_MS = 200;
const SIDEWAYS_ACTIVATION_OFFSETS: [number, number] = [-GAPS.sm, GAPS.sm];
const LIFTED_SCALE = 1.12;
const TIMING = { duration: DURATIONS_MS.medium };
const NO_OFFSET = { x: 0, y: 0 };

interface DraggableCardProps {
  rectangle: CardRectangle;
  isEnabled: boolean;
  isDragged: boolean;
  onDragStart: () => void;
  /** Receives the finger's position on the pitch. Not called for a cancelled drag. */
  onDrop: (x: number, y: number) => void;
  /** Called when the card has returned to rest. */
  onDragEnd: () => void;
  children: ReactNode;
}

/** A drag starts after a short hold or a sideways move. A quick vertical move scrolls the screen. */
export function DraggableCard({
  rectangle,
  isEnabled,
  isDragged,
  onDragStart,
  onDrop,
  onDragEnd,
  children,
}: DraggableCardProps): ReactElement {
  const styles = useThemedStyles();
  const { id, x, y } = rectangle;
  const dragOffset = useSharedValue(NO_OFFSET);
  const slotOffset = useSharedValue(NO_OFFSET);
  const scale = useSharedValue(1);
  const grip = useSharedValue({ pitchX: 0, pitchY: 0, screenX: 0, screenY: 0 });
  const previousSlotRef = useRef({ x, y });

  // Eases the card from its previous slot to the new one.
  useLayoutEffect(() => {
    const previous = previousSlotRef.current;
    if (previous.x === x && previous.y === y) return;
    previousSlotRef.current = { x, y };
    const offset = { x: previous.x - x, y: previous.y - y };
    slotOffset.set(
      withSequence(withTiming(offset, { duration: 0 }), withTiming(NO_OFFSET, TIMING)),
    );
  }, [slotOffset, x, y]);

  function createPan(): PanGesture {
    return Gesture.Pan()
      .enabled(isEnabled)
      .maxPointers(1)
      .onBegin((event) => {
        grip.set({
          pitchX: x + event.x,
          pitchY: y + event.y,
          screenX: event.absoluteX,
          screenY: event.absoluteY,
        });
      })
      .onStart(() => {
        scale.set(withTiming(LIFTED_SCALE, { duration: DURATIONS_MS.short }));
        scheduleOnRN(onDragStart);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        dragOffset.set({ x: absoluteX - grip.get().screenX, y: absoluteY - grip.get().screenY });
      })
      .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
        const { pitchX, pitchY, screenX, screenY } = grip.get();
        if (isCompleted)
          scheduleOnRN(onDrop, pitchX + absoluteX - screenX, pitchY + absoluteY - screenY);
        dragOffset.set(withTiming(NO_OFFSET, TIMING));
        scale.set(
          withTiming(1, TIMING, (isFinished) => {
            if (isFinished) scheduleOnRN(onDragEnd);
          }),
        );
      });
  }

  const gesture = Gesture.Race(
    createPan().activateAfterLongPress(HOLD_DURATION_MS).withTestId(`drag-${id}`),
    createPan().activeOffsetX(SIDEWAYS_ACTIVATION_OFFSETS),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragOffset.get().x + slotOffset.get().x },
      { translateY: dragOffset.get().y + slotOffset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.card, isDragged && styles.dragged, animatedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1 },
  dragged: { backgroundColor: colors.surfaceRaised, borderRadius: RADII.sm },
}));
