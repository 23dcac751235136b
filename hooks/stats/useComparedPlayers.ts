import { useLocalSearchParams, useNavigation } from 'expo-router';
import { z } from 'zod';

import { useGame } from '@/hooks/useGame';
import { parseComparedPlayers, toggleComparedId } from '@/lib/domain/players/comparison';
import type { Player } from '@/types/player';

const parametersSchema = z.object({ ids: z.string().catch('') });

interface ComparedPlayers {
  players: Player[];
  togglePlayer: (playerId: number) => void;
}

/** The players of the route `/compare-players?ids=16,495`. */
export function useComparedPlayers(): ComparedPlayers {
  const navigation = useNavigation<{ setParams: (parameters: object) => void }>();
  const { ids } = parametersSchema.parse(useLocalSearchParams());
  const players = parseComparedPlayers(useGame(), ids);
  const playerIds = players.map(({ id }) => id);
  return {
    players,
    togglePlayer: (playerId) =>
      navigation.setParams({ ids: toggleComparedId(playerIds, playerId).join(',') }),
  };
}
