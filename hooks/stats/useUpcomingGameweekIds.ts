import { useGame } from '@/hooks/useGame';
import { useOpenGameweekId } from '@/hooks/useOpenGameweekId';

/** The gameweeks whose deadline is still ahead, ascending. */
export function useUpcomingGameweekIds(): number[] {
  const { gameweeks } = useGame();
  const openGameweekId = useOpenGameweekId();
  return gameweeks.map(({ id }) => id).filter((id) => id >= openGameweekId);
}
