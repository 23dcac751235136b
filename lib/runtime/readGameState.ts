import type { CurrentGameState } from '@/lib/domain/game/refreshSchedule';
import { getGameIndex } from '@/lib/queries/derivedData';

import type { CoreRuntime } from './coreRuntime';

/** The cached state of the game; null until the bootstrap has loaded. */
export function readGameState({ serverData, queries }: CoreRuntime): CurrentGameState | null {
  const storedGame = serverData.read(queries.getGameQuery());
  if (!storedGame) return null;

  const game = getGameIndex(storedGame);
  const current = game.currentGameweek;
  const gameweekFixtures =
    current && serverData.read(queries.getGameweekFixturesQuery(game.season, current.id));
  return {
    game,
    status: serverData.read(queries.getStatusQuery(game.season)),
    fixtures: gameweekFixtures?.fixtures ?? [],
  };
}
