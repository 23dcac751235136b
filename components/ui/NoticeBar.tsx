import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusTone } from '@/constants/colorThemes';
import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { useColorTheme } from '@/hooks/useColorTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import type { Action } from './Touchable';

interface NoticeBarProps {
  message: string;
  tone?: StatusTone;
  /** `strip` has square corners, for a card's footer or the full screen width. */
  variant?: 'pill' | 'strip';
  icon?: string;
  trailingText?: string;
  action?: Action;
}

export function NoticeBar({
  message,
  tone = 'warning',
  variant = 'pill',
  icon,
  trailingText,
  action,
}: NoticeBarProps): ReactElement {
  const { background, text } = useColorTheme().statuses[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.bar,
        styles[variant],
        action && styles.withAction,
        { backgroundColor: background },
      ]}
    >
      {icon !== undefined && <Icon name={icon} size={SIZES.iconSmall} color={text} />}
      <View style={styles.texts}>
        <AppText variant="label" color={text} style={styles.message}>
          {message}
        </AppText>
        {trailingText !== undefined && (
          <AppText variant="label" color={text}>
            {trailingText}
          </AppText>
        )}
      </View>
      {action && <TextButton {...action} tone="default" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingHorizontal: GAPS.lg,
  },
  pill: { borderRadius: RADII.card, paddingVertical: GAPS.xs },
  strip: { paddingVertical: 0 },
  withAction: { paddingVertical: 0 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAPS.sm,
    paddingVertical: GAPS.xs + SIZES.border,
  },
  message: { flexShrink: 1 },
  action: { justifyContent: 'flex-end' },
});
