import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlayerComparison } from '@/components/players/navigation';
import { AddToPlanButton } from '@/components/transfers/AddToPlanButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { GAPS } from '@/constants/tokens';
import { useWatchlist } from '@/hooks/stats/useWatchlist';
import { useGame } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { toggleWatchedPlayer } from '@/lib/stats/watchlist';
import type { Player } from '@/types/player';

export function PlayerActions({ player }: { player: Player }): ReactElement {
  const runtime = useRuntime();
  const { season } = useGame();
  const isWatched = useWatchlist().watchedIds.has(player.id);
  return (
    <View style={styles.actions}>
      <IconButton
        icon="star"
        accessibilityLabel={isWatched ? 'Remove from watchlist' : 'Add to watchlist'}
        isSelected={isWatched}
        onPress={() => toggleWatchedPlayer(runtime, season, player)}
      />
      <Button
        variant="secondary"
        label="Compare"
        onPress={() => openPlayerComparison([player.id])}
      />
      <View style={styles.primaryAction}>
        <AddToPlanButton player={player} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: GAPS.sm },
  primaryAction: { flex: 1 },
});
