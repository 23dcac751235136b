import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Tone } from '@/constants/colorThemes';
import { GAPS } from '@/constants/tokens';

interface PlayerSummaryProps {
  name: string;
  detail: string;
  tone?: Tone;
  /** Shown after `detail`. */
  tags?: ReactNode;
}

/** The two text lines of a player's row. It fills the width that the row leaves. */
export function PlayerSummary({ name, detail, tone, tags }: PlayerSummaryProps): ReactElement {
  return (
    <View style={styles.lines}>
      <AppText variant="captionStrong" tone={tone} numberOfLines={1}>
        {name}
      </AppText>
      <View style={styles.detail}>
        <AppText variant="micro" tone="muted">
          {detail}
        </AppText>
        {tags}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, paddingVertical: GAPS.xs },
  detail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAPS.xs },
});
