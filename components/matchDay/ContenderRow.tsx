import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/colorThemes';
import { GAPS, SIZES } from '@/constants/tokens';
import type { MatchPlayer } from '@/types/match';

import { getSpokenName, MatchPlayerName } from './MatchPlayerName';

interface ContenderRowProps {
  contender: MatchPlayer;
  fraction: number;
  tone: Tone;
  valueText: string;
  spokenValue: string;
  tag: ReactNode;
}

export function ContenderRow({
  contender,
  fraction,
  tone,
  valueText,
  spokenValue,
  tag,
}: ContenderRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`${getSpokenName(contender)}, ${spokenValue}`}
      onPress={() => openPlayerDetail(contender.player.id)}
      style={styles.row}
    >
      <PlayerShirt player={contender.player} size={SIZES.shirtSmall} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <MatchPlayerName {...contender} />
          <AppText variant="numberSmall">{valueText}</AppText>
        </View>
        <ProgressBar fraction={fraction} tone={tone} />
      </View>
      <View style={styles.tag}>{tag}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
  },
  body: { flex: 1, gap: GAPS.xxs },
  texts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAPS.sm,
  },
  tag: { minWidth: GAPS.xxl + GAPS.xs, alignItems: 'flex-end' },
});
