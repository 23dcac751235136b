import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GAPS } from '@/constants/tokens';
import type { MatchPlayer } from '@/types/match';

import { OwnedMark } from './OwnedMark';

export function getSpokenName({ player, isOwned }: MatchPlayer): string {
  return isOwned ? `${player.name}, your player` : player.name;
}

export function MatchPlayerName({ player, isOwned }: MatchPlayer): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant={isOwned ? 'captionStrong' : 'caption'}
        tone={isOwned ? 'primary' : 'default'}
        numberOfLines={1}
        style={styles.name}
      >
        {player.name}
      </AppText>
      {isOwned && <OwnedMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: GAPS.xs },
  name: { flexShrink: 1 },
});
