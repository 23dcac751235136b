import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { getPlayerName } from '@/lib/domain/game/gameIndex';
import { formatPrice } from '@/lib/format/numbers';

import { PlayerSummary } from './PlayerSummary';

interface MoveSideProps {
  playerId: number;
  action: 'Sell' | 'Buy';
  priceTenths: number | null;
}

export function MoveSide({ playerId, action, priceTenths }: MoveSideProps): ReactElement {
  const game = useGame();
  const player = game.playersById.get(playerId);
  const name = getPlayerName(game, playerId);
  const price = priceTenths === null ? '' : ` ${formatPrice(priceTenths)}`;
  return (
    <Touchable
      accessibilityLabel={`${action} ${name}${price}`}
      disabled={!player}
      onPress={() => openPlayerDetail(playerId)}
      style={styles.side}
    >
      {player && <PlayerShirt player={player} size={SIZES.shirt} />}
      <PlayerSummary name={name} detail={action + price} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  side: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
  },
});
