import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { GAPS, OPACITIES, SIZES } from '@/constants/tokens';
import { useColorTheme } from '@/hooks/useColorTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Makes a pressable row a radio button with a check mark. */
  isChecked?: boolean;
  toggle?: { isOn: boolean; onChange: (isOn: boolean) => void };
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isChecked,
  hasChevron = onPress !== undefined && isChecked === undefined,
  toggle,
  isDestructive = false,
  isDisabled = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const { colors } = useColorTheme();
  const spokenLabel = accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ');
  const rowStyle = [styles.row, isDisabled && styles.disabled];
  const content = (
    <>
      {icon !== undefined && (
        <View style={styles.icon}>
          <Icon name={icon} tone={isDestructive ? 'error' : 'primary'} />
        </View>
      )}
      {leading}
      <View style={styles.titles}>
        <AppText tone={isDestructive ? 'error' : 'default'} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="caption"
          tone="muted"
          align="right"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {toggle && (
        <View aria-hidden style={styles.switch}>
          <Switch
            value={toggle.isOn}
            disabled={isDisabled}
            thumbColor={colors.thumb}
            trackColor={{ false: colors.outlineStrong, true: colors.primary }}
          />
        </View>
      )}
      {isChecked && <Icon name="check" tone="primary" />}
      {hasChevron && <Icon name="chevron-right" size={SIZES.iconSmall} />}
    </>
  );

  if (toggle) {
    return (
      <Touchable
        role="switch"
        aria-checked={toggle.isOn}
        accessibilityLabel={title}
        accessibilityHint={subtitle}
        disabled={isDisabled}
        isScaledOnPress={false}
        onPress={() => toggle.onChange(!toggle.isOn)}
        style={rowStyle}
      >
        {content}
      </Touchable>
    );
  }
  if (!onPress) {
    // `trailing` can hold a button, which an accessible parent would hide from screen readers.
    const isReadAsOne = trailing === undefined || accessibilityLabel !== undefined;
    return (
      <View
        accessible={isReadAsOne}
        accessibilityLabel={isReadAsOne ? spokenLabel : undefined}
        style={rowStyle}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      accessibilityLabel={spokenLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    paddingHorizontal: GAPS.lg,
    paddingVertical: GAPS.sm,
  },
  disabled: { opacity: OPACITIES.dimmed },
  icon: { width: SIZES.iconLarge, alignItems: 'center' },
  titles: { flex: 1 },
  value: { maxWidth: '48%' },
  // The whole row is the touch target.
  switch: { pointerEvents: 'none' },
});
