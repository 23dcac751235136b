import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusTone } from '@/constants/colorThemes';
import { GAPS, RADII } from '@/constants/tokens';
import { TYPOGRAPHY } from '@/constants/typography';
import { useColorTheme } from '@/hooks/useColorTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface TagProps {
  label: string;
  tone?: StatusTone;
  icon?: string;
}

export function Tag({ label, tone = 'positive', icon }: TagProps): ReactElement {
  const { background, text } = useColorTheme().statuses[tone];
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
    gap: GAPS.xxs,
    paddingHorizontal: GAPS.xs + GAPS.xxs,
    paddingVertical: GAPS.xxs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
