import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusTone } from '@/constants/themes';
import { RADII, SPACING } from '@/constants/tokens';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface TagProps {
  label: string;
  tone?: StatusTone;
  icon?: string;
}

export function Tag({ label, tone = 'positive', icon }: TagProps): ReactElement {
  const { background, text } = useTheme().statuses[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {icon !== undefined && <Icon name={icon} size={TYPOGRAPHY.tiny.fontSize - 1} color={text} />}
      <AppText variant="tinyStrong" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs + SPACING.xxs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
