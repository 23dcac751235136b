import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colorThemes';
import { GAPS } from '@/constants/tokens';

import { AnimatedNumber } from './AnimatedNumber';
import { AppText } from './AppText';

const VALUE_VARIANTS = { large: 'numberLarge', medium: 'numberMedium', small: 'number' } as const;
const ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface StatProps {
  label: string;
  value: string | number;
  tone?: Tone;
  size?: keyof typeof VALUE_VARIANTS;
  align?: keyof typeof ALIGNMENTS;
  /** Shown before the value, such as a `RankMovement`. */
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export function Stat({
  label,
  value,
  tone,
  size = 'medium',
  align = 'left',
  leading,
  accessibilityLabel = `${label} ${value}`,
}: StatProps): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={[styles.stat, { alignItems: ALIGNMENTS[align] }]}
    >
      <AppText variant="overline" tone="muted" align={align}>
        {label}
      </AppText>
      <View style={styles.value}>
        {leading}
        <AnimatedNumber value={value} variant={VALUE_VARIANTS[size]} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1, justifyContent: 'space-between' },
  value: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: GAPS.sm },
});
