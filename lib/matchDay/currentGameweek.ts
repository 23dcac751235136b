import type { FeedObservation } from '@/lib/domain/feed/updateFeed';
import { areScoresConfirmed } from '@/lib/domain/game/gameweeks';
import { calculateGameweekScore } from '@/lib/domain/scoring/gameweekScore';
import { buildWidgetSummary } from '@/lib/domain/widget/widgetSummary';
import { getScoreIndex } from '@/lib/queries/derivedData';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import { readGameState } from '@/lib/runtime/readGameState';
import { selectWidgetTeam } from '@/lib/teams/teamSelectors';
import type { GameIndex } from '@/types/game';
import type { FollowedTeam } from '@/types/team';
import type { WidgetSummary } from '@/types/widget';

/**
 * The team's current gameweek, from the cache alone. Undefined when something is not cached or the
 * team is of another season; null when the team has no lineup.
 */
export function readObservation(
  { serverData, queries }: CoreRuntime,
  game: GameIndex,
  team: FollowedTeam,
): FeedObservation | null | undefined {
  const { season, currentGameweek } = game;
  if (!currentGameweek || team.season !== season) return undefined;
  const picks = serverData.read(queries.getPicksQuery(season, team.entryId, currentGameweek.id));
  if (!picks) return picks;

  const live = serverData.read(queries.getLiveQuery(season, currentGameweek.id));
  const fixtures = serverData.read(queries.getGameweekFixturesQuery(season, currentGameweek.id));
  if (!live || !fixtures) return undefined;
  const index = getScoreIndex(game, live, fixtures);
  const score = calculateGameweekScore(picks, index);
  return score ? { score, index, observedAtMs: live.generatedAtMs } : undefined;
}

function areCachedScoresConfirmed(
  { serverData, queries }: CoreRuntime,
  { season, currentGameweek }: GameIndex,
): boolean {
  if (!currentGameweek) return false;
  return areScoresConfirmed(
    serverData.read(queries.getLiveQuery(season, currentGameweek.id)),
    serverData.read(queries.getGameweekFixturesQuery(season, currentGameweek.id)),
  );
}

export function readWidgetSummary(runtime: CoreRuntime): WidgetSummary {
  const team = selectWidgetTeam(runtime.stores.teams.getState());
  const game = readGameState(runtime)?.game;
  const observation = team && game ? readObservation(runtime, game, team) : undefined;
  const nowMs = runtime.clock.getNowMs();
  return buildWidgetSummary({
    team,
    game,
    index: observation?.index,
    score: observation && observation.score,
    isConfirmed: game !== undefined && areCachedScoresConfirmed(runtime, game),
    updatedAtMs: observation?.observedAtMs ?? game?.generatedAtMs ?? nowMs,
    nowMs,
  });
}
