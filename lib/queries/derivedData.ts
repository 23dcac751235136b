import { buildGameIndex } from '@/lib/domain/game/gameIndex';
import { buildScoreIndex } from '@/lib/domain/scoring/scoreIndex';
import type { DetailedFixture, GameweekFixtures } from '@/types/fixture';
import type { Game, GameIndex } from '@/types/game';
import type { LiveGameweek, LiveStat } from '@/types/live';
import type { Player } from '@/types/player';
import type { ScoreIndex } from '@/types/score';

// The query cache keeps the identity of unchanged arrays, so these indexes are built once per
// change and shared by every screen, the widget and notifications.
const gameIndexes = new WeakMap<Game, GameIndex>();
const scoreIndexes = new WeakMap<
  LiveStat[],
  { players: Player[]; fixtures: DetailedFixture[]; index: ScoreIndex }
>();

export function getGameIndex(game: Game): GameIndex {
  const index = gameIndexes.get(game) ?? buildGameIndex(game);
  gameIndexes.set(game, index);
  return index;
}

export function getScoreIndex(
  { players }: Game,
  live: LiveGameweek,
  { fixtures }: GameweekFixtures,
): ScoreIndex {
  const cached = scoreIndexes.get(live.stats);
  if (cached?.players === players && cached.fixtures === fixtures) return cached.index;

  const index = buildScoreIndex(players, live, fixtures);
  scoreIndexes.set(live.stats, { players, fixtures, index });
  return index;
}
