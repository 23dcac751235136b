import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GAPS, SIZES } from '@/constants/tokens';
import { createThemedStyles, useColorTheme } from '@/hooks/useColorTheme';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The `tabBar` of `Tabs`. It reads each screen's `title` and `tabBarIcon` options. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useThemedStyles();
  const { tones } = useColorTheme();
  // Five enlarged `micro` labels would touch each other.
  const labelVariant = useDenseFontScale() > 1 ? 'tiny' : 'micro';

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const label = options?.title ?? route.name;
        const isFocused = index === state.index;
        const color = isFocused ? tones.primary : tones.muted;

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            {options?.tabBarIcon?.({ focused: isFocused, color, size: SIZES.iconLarge })}
            <AppText variant={labelVariant} color={color} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surfaceRaised,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.outline,
  },
  tab: { flex: 1, alignItems: 'center', gap: GAPS.xs, paddingVertical: GAPS.sm },
}));
