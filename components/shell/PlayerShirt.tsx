import type { ReactElement } from 'react';

import { Shirt } from '@/components/ui/Shirt';
import { useGame } from '@/hooks/useGame';
import { getClub } from '@/lib/domain/game/gameIndex';
import type { Player } from '@/types/player';

export function PlayerShirt({ player, size }: { player: Player; size?: number }): ReactElement {
  const club = getClub(useGame(), player.clubId);
  return (
    <Shirt clubShortName={club.shortName} isGoalkeeper={player.position === 'GK'} size={size} />
  );
}
