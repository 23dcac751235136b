import { LinearGradient } from 'expo-linear-gradient';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAPS, SCREEN_MARGIN, SIZES } from '@/constants/tokens';
import { createThemedStyles, useColorTheme } from '@/hooks/useColorTheme';

import { ThemedRefreshControl } from './ThemedRefreshControl';

interface ScreenShellProps {
  children: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** A full-width strip directly above `footer`, such as a `NoticeBar`. */
  footerNotice?: ReactNode;
  /** `fixed` is for a body that contains its own list. */
  body?: 'scroll' | 'fixed';
  isScrollEnabled?: boolean;
  /** Enables pull to refresh on a scrolling body. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

export function ScreenShell({
  children,
  header,
  footer,
  footerNotice,
  body = 'scroll',
  isScrollEnabled = true,
  onRefresh,
  isRefreshing = false,
}: ScreenShellProps): ReactElement {
  const styles = useThemedStyles();
  const { colors } = useColorTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <LinearGradient
      colors={[colors.background, colors.backgroundEnd]}
      style={[
        styles.fill,
        { paddingTop: insets.top + GAPS.sm, paddingBottom: hasTabBar ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {body === 'scroll' ? (
          <ScrollView
            contentContainerStyle={[styles.content, styles.scrollContent]}
            keyboardShouldPersistTaps="handled"
            scrollEnabled={isScrollEnabled}
            showsVerticalScrollIndicator={false}
            refreshControl={
              onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{children}</View>
        )}
        {footerNotice}
        {footer ? (
          <View style={[styles.footer, hasTabBar && styles.footerBar]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAPS.sm, gap: GAPS.sm },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: GAPS.sm },
  scrollContent: { flexGrow: 1, paddingBottom: GAPS.lg },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAPS.md, gap: GAPS.sm },
  footerBar: {
    backgroundColor: colors.surfaceRaised,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.outline,
  },
}));
