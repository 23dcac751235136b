import { listUpcomingGameweeks } from '@/lib/domain/game/gameweeks';

import { useClockValue } from './useClockValue';
import { useGame } from './useGame';

/** The first gameweek whose deadline is still ahead; Infinity after the season's last deadline. */
export function useOpenGameweekId(): number {
  const game = useGame();
  return useClockValue((nowMs) => listUpcomingGameweeks(game, nowMs)[0]?.id ?? Infinity);
}
