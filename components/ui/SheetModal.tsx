import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from 'expo-router/react-navigation';
import {
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, GAPS } from '@/constants/tokens';
import { useBackButton } from '@/hooks/useBackButton';
import { createThemedStyles } from '@/hooks/useColorTheme';
import { ActiveTeamContext, GameContext } from '@/hooks/useGame';

import { SheetBackground, SheetHandle } from './SheetFrame';
import { SheetContainer } from './SheetLayers';

const TALL_SNAP_POINTS = ['92%'];
const ANIMATION_CONFIG = { duration: DURATIONS_MS.medium };
const BACKDROP_OPACITY = 0.65;
/** Vertical distance before the sheet's pan starts, which leaves horizontal drags to its content. */
const PAN_ACTIVATION_OFFSETS: [number, number] = [-GAPS.sm, GAPS.sm];

interface SheetModalProps {
  children: ReactNode;
  isTall: boolean;
  isDismissible: boolean;
  onClose: () => void;
}

/** Presents a bottom sheet on mount and dismisses it on unmount. */
export function SheetModal({
  children,
  isTall,
  isDismissible,
  onClose,
}: SheetModalProps): ReactElement {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const game = use(GameContext);
  const activeTeam = use(ActiveTeamContext);
  const navigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  // `onDismiss` also fires after the exit animation of an unmounted sheet. Calling `onClose` then
  // would close whichever sheet the parent has opened since.
  function requestClose(): void {
    if (isMountedRef.current) {
      onClose();
    }
  }

  function closeIfDismissible(): void {
    if (isDismissible) requestClose();
  }

  useBackButton(() => {
    closeIfDismissible();
    return true;
  });

  // The sheet is drawn above every screen, so it would cover the one that a link or notification opens.
  const handleBlur = useEffectEvent(closeIfDismissible);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps): ReactElement => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={BACKDROP_OPACITY}
        pressBehavior={isDismissible ? 'close' : 'none'}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [isDismissible, styles],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      activeOffsetY={PAN_ACTIVATION_OFFSETS}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={isDismissible}
      handleComponent={SheetHandle}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      onDismiss={requestClose}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      stackBehavior="push"
      topInset={insets.top + GAPS.sm}
    >
      <View role="dialog" onAccessibilityEscape={closeIfDismissible} style={styles.dialog}>
        {/* The sheet renders in a portal at the root, above these providers. */}
        <GameContext value={game}>
          <ActiveTeamContext value={activeTeam}>{children}</ActiveTeamContext>
        </GameContext>
      </View>
    </BottomSheetModal>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  dialog: { flex: 1 },
}));
