import { DEFENSIVE_ACTION_THRESHOLDS } from '@/lib/domain/scoring/pointsTable';
import type { DetailedFixture, FixturePlayerValue } from '@/types/fixture';
import type { GameIndex } from '@/types/game';
import type { IncidentKind, MatchDetails, MatchPlayer } from '@/types/match';
import type { ScoreIndex } from '@/types/score';

const INCIDENT_KINDS: readonly IncidentKind[] = [
  'goals',
  'ownGoals',
  'assists',
  'penaltiesSaved',
  'penaltiesMissed',
  'yellowCards',
  'redCards',
];
/** The three bonus places and the nearest challenger. */
const MIN_BONUS_CONTENDER_COUNT = 4;
/** In a live match, a player who needs at most this many more defensive actions is listed. */
const MAX_MISSING_ACTION_COUNT = 2;

/** The leaders of each list, and every owned player in it. */
export function buildMatchDetails(
  fixture: DetailedFixture,
  game: GameIndex,
  index: ScoreIndex,
  ownedIds: ReadonlySet<number>,
): MatchDetails {
  function attachPlayers(rows: FixturePlayerValue[]): (FixturePlayerValue & MatchPlayer)[] {
    return rows.flatMap((row) => {
      const player = game.playersById.get(row.playerId);
      return player ? [{ ...row, player, isOwned: ownedIds.has(player.id) }] : [];
    });
  }

  const incidents = INCIDENT_KINDS.flatMap((kind) =>
    attachPlayers(fixture.stats[kind]).map(({ player, isOwned, value, isHome }) => ({
      player,
      isOwned,
      kind,
      count: value,
      isHome: kind === 'ownGoals' ? !isHome : isHome,
    })),
  );

  const bonusByPlayerId = index.bonusByFixtureId.get(fixture.id);
  const bonusContenders = attachPlayers(fixture.stats.bps)
    .map(({ player, isOwned, value }) => ({
      player,
      isOwned,
      bps: value,
      bonus: bonusByPlayerId?.get(player.id) ?? 0,
    }))
    .sort((first, second) => second.bps - first.bps || second.bonus - first.bonus)
    .filter(
      ({ bonus, isOwned }, rankIndex) =>
        rankIndex < MIN_BONUS_CONTENDER_COUNT || bonus > 0 || isOwned,
    );

  const maxMissingCount = fixture.hasEnded ? 0 : MAX_MISSING_ACTION_COUNT;
  const defensiveContenders = attachPlayers(fixture.stats.defensiveActions)
    .filter(({ player }) => player.position !== 'GK')
    .map(({ player, isOwned, value }) => ({
      player,
      isOwned,
      actionCount: value,
      threshold: DEFENSIVE_ACTION_THRESHOLDS[player.position],
    }))
    .filter(
      ({ actionCount, threshold, isOwned }) =>
        isOwned || threshold - actionCount <= maxMissingCount,
    )
    .sort(
      (first, second) =>
        second.actionCount / second.threshold - first.actionCount / first.threshold,
    );

  return { incidents, bonusContenders, defensiveContenders };
}
