import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles, useColorTheme } from '@/hooks/useColorTheme';

import { AppText } from './AppText';

const DEFAULT_HEIGHT = 26;

export interface DifficultyCellFixture {
  label: string;
  /** 1 (easiest) to 5. */
  difficulty: number;
  /** Replaces `label` for screen readers, such as "Leeds at home". */
  spokenLabel?: string;
}

interface DifficultyCellProps {
  /** Empty for a blank gameweek; two for a double gameweek. */
  fixtures: readonly DifficultyCellFixture[];
  /** The minimum height. The width comes from `style` and defaults to `flex: 1`. */
  height?: number;
  /** Prints the difficulty under the label. Needs a `height` of about 36. */
  isNumberVisible?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The cell's accessible name, for rows that are read as one sentence. */
export function describeDifficulties(fixtures: readonly DifficultyCellFixture[]): string {
  if (fixtures.length === 0) {
    return 'No match';
  }
  return fixtures
    .map(({ label, spokenLabel = label, difficulty }) => `${spokenLabel}, difficulty ${difficulty}`)
    .join(' and ');
}

export function DifficultyCell({
  fixtures,
  height = DEFAULT_HEIGHT,
  isNumberVisible = false,
  style,
}: DifficultyCellProps): ReactElement {
  const styles = useThemedStyles();
  const { difficulties } = useColorTheme();
  const isSingle = fixtures.length === 1;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={describeDifficulties(fixtures)}
      style={[
        styles.cell,
        fixtures.length === 0 && styles.blank,
        { minHeight: height },
        style ?? styles.flexible,
      ]}
    >
      {fixtures.length === 0 && (
        <AppText variant="micro" tone="muted" align="center">
          –
        </AppText>
      )}
      {fixtures.map(({ label, difficulty }, index) => {
        const colors = difficulties[difficulty - 1];
        return (
          <View
            key={index}
            style={[
              styles.fixture,
              !isSingle && styles.stacked,
              { backgroundColor: colors?.background },
            ]}
          >
            <AppText
              variant={isSingle ? 'microStrong' : 'tinyStrong'}
              color={colors?.text}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={!isSingle && styles.stackedLabel}
            >
              {label}
            </AppText>
            {isNumberVisible && (
              <AppText variant="tiny" color={colors?.text}>
                {difficulty}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  cell: { justifyContent: 'center', gap: SIZES.border, borderRadius: RADII.xs, overflow: 'hidden' },
  flexible: { flex: 1 },
  blank: { borderWidth: SIZES.border, borderStyle: 'dashed', borderColor: colors.outlineStrong },
  fixture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  stacked: { flexDirection: 'row', gap: GAPS.xxs },
  stackedLabel: { flexShrink: 1 },
}));
