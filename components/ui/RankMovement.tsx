import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GAPS } from '@/constants/tokens';
import { useColorTheme } from '@/hooks/useColorTheme';
import { formatInteger } from '@/lib/format/numbers';

import { AppText } from './AppText';

const ARROW_SIZE = 9;

interface RankMovementProps {
  /** Previous rank minus current rank: positive is an improvement. */
  rankChange: number;
  isCountVisible?: boolean;
}

export function describeRankChange(rankChange: number): string {
  if (rankChange === 0) {
    return 'No change';
  }
  return `${rankChange > 0 ? 'Up' : 'Down'} ${formatInteger(Math.abs(rankChange))}`;
}

export function RankMovement({
  rankChange,
  isCountVisible = true,
}: RankMovementProps): ReactElement {
  const { tones } = useColorTheme();
  const isUp = rankChange > 0;
  const color = isUp ? tones.primary : tones.error;
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={describeRankChange(rankChange)}
      style={styles.row}
    >
      {rankChange === 0 ? (
        <AppText variant="micro" tone="muted">
          –
        </AppText>
      ) : (
        <>
          <Svg width={ARROW_SIZE} height={ARROW_SIZE} viewBox="0 0 10 10">
            <Path d={isUp ? 'M5 0.5L10 9.5H0Z' : 'M5 9.5L10 0.5H0Z'} fill={color} />
          </Svg>
          {isCountVisible && (
            <AppText variant="micro" color={color}>
              {formatInteger(Math.abs(rankChange))}
            </AppText>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.xxs },
});
