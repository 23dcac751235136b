import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAPS, SCREEN_MARGIN } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

interface SheetBodyProps {
  children: ReactNode;
  footer: ReactNode;
}

/** The sheet takes the height of the scroll content, so that content reserves the footer's height. */
export function ScrollingSheetBody({ children, footer }: SheetBodyProps): ReactElement {
  const styles = useThemedStyles();
  const bottomPadding = useSafeAreaInsets().bottom + GAPS.lg;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, styles.pinned, { paddingBottom: bottomPadding }]}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

export function TallSheetBody({ children, footer }: SheetBodyProps): ReactElement {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      <View style={[styles.content, styles.fill]}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: GAPS.sm },
  footer: { padding: SCREEN_MARGIN, gap: GAPS.sm, backgroundColor: colors.surfaceRaised },
  pinned: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
