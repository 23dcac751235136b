import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvailabilityTag } from '@/components/players/AvailabilityTag';
import { describePlayer } from '@/components/players/describePlayer';
import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import type { Player } from '@/types/player';

import { ComparisonRow } from './ComparisonRow';

/** The column headings. Each opens its player. */
export function ComparedPlayersHeader({ players }: { players: readonly Player[] }): ReactElement {
  const game = useGame();
  return (
    <Card isPadded={false}>
      <ComparisonRow label="The best figure in each row is marked">
        {players.map((player) => (
          <Touchable
            key={player.id}
            accessibilityLabel={describePlayer(game, player)}
            onPress={() => openPlayerDetail(player.id)}
            style={styles.column}
          >
            <PlayerShirt player={player} size={SIZES.shirtMedium} />
            <AppText
              variant={players.length > 2 ? 'tinyStrong' : 'captionStrong'}
              numberOfLines={1}
              style={styles.name}
            >
              {player.name}
            </AppText>
            <AppText variant="tiny" tone="muted">
              {player.position}
            </AppText>
            <View style={styles.flag}>
              <AvailabilityTag player={player} />
            </View>
          </Touchable>
        ))}
      </ComparisonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'stretch', alignItems: 'center', paddingVertical: GAPS.xs },
  name: { maxWidth: '100%', marginTop: GAPS.xxs },
  flag: { alignItems: 'center' },
});
