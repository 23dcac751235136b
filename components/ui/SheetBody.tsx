import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

interface SheetBodyProps {
  children: ReactNode;
  footer: ReactNode;
}

/** The sheet takes the height of the scroll content, so that content reserves the footer's height. */
export function ScrollingSheetBody({ children, footer }: SheetBodyProps): ReactElement {
  const styles = useStyles();
  const bottomPadding = useSafeAreaInsets().bottom + SPACING.lg;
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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      <View style={[styles.content, styles.fill]}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.sm },
  footer: { padding: SCREEN_MARGIN, gap: SPACING.sm, backgroundColor: colors.surfaceRaised },
  pinned: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
