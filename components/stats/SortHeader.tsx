import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import { TYPOGRAPHY } from '@/constants/typography';
import type { SortDirection } from '@/lib/domain/players/playerSort';

interface SortHeaderProps {
  label: string;
  /** The column's full name, for screen readers. */
  name: string;
  /** Null unless the table is sorted by this column. */
  direction: SortDirection | null;
  onPress: () => void;
  isEstimate?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SortHeader({
  label,
  name,
  direction,
  onPress,
  isEstimate = false,
  style,
}: SortHeaderProps): ReactElement {
  const measuredTone = direction ? 'primary' : 'muted';
  const tone = isEstimate ? 'warning' : measuredTone;
  return (
    <Touchable
      accessibilityLabel={`Sort by ${name}${direction ? `, ${direction}` : ''}`}
      aria-selected={direction !== null}
      onPress={onPress}
      style={[styles.header, style]}
    >
      <AppText
        variant={direction ? 'microStrong' : 'micro'}
        tone={tone}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {direction && (
        <Icon
          name={direction === 'ascending' ? 'caret-up' : 'caret-down'}
          size={TYPOGRAPHY.micro.fontSize}
          tone={tone}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: GAPS.xxs,
  },
  label: { flexShrink: 1 },
});
