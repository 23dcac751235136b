import { useGame } from '@/hooks/useGame';
import { useNowMs } from '@/hooks/useNowMs';
import { listUpcomingGameweeks } from '@/lib/domain/game/gameweeks';

/** The gameweeks whose deadline is still ahead, ascending. */
export function useUpcomingGameweekIds(): number[] {
  return listUpcomingGameweeks(useGame(), useNowMs()).map(({ id }) => id);
}
