import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAPS, SIZES } from '@/constants/tokens';
import { TYPOGRAPHY } from '@/constants/typography';

import { AppText } from './AppText';
import { TextButton } from './TextButton';
import type { Action } from './Touchable';

interface SectionHeaderProps {
  label: string;
  trailingText?: string;
  action?: Action & { accessibilityLabel?: string };
}

export function SectionHeader({ label, trailingText, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="overline" tone="muted" role="heading" style={styles.label}>
        {label}
      </AppText>
      {trailingText !== undefined && (
        <AppText variant="micro" tone="muted">
          {trailingText}
        </AppText>
      )}
      {action && <TextButton {...action} variant="microStrong" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: GAPS.sm, paddingTop: GAPS.sm },
  label: { flex: 1 },
  // The negative margin keeps the touch target from increasing the header's height.
  action: {
    justifyContent: 'flex-end',
    marginVertical: (TYPOGRAPHY.overline.lineHeight - SIZES.touchTarget) / 2,
  },
});
