import { involvesClub, isFixtureLive } from '@/lib/domain/game/fixtureState';
import type { DetailedFixture } from '@/types/fixture';
import type { LiveGameweek, LiveStat } from '@/types/live';
import type { Player } from '@/types/player';
import type { PlayerScore, PlayStatus, ScoreIndex } from '@/types/score';

import { projectBonus } from './bonus';

type BonusByFixtureId = Map<number, Map<number, number>>;

function collectPublishedBonus(live: LiveGameweek): BonusByFixtureId {
  const bonusByFixtureId: BonusByFixtureId = new Map();
  for (const { playerId, lines } of live.stats) {
    for (const { kind, fixtureId, points } of lines) {
      if (kind !== 'bonus') continue;
      const bonusByPlayerId = bonusByFixtureId.get(fixtureId) ?? new Map<number, number>();
      bonusByFixtureId.set(fixtureId, bonusByPlayerId.set(playerId, points));
    }
  }
  return bonusByFixtureId;
}

/** The live response can be empty just after a deadline; the club's fixtures then stand in. */
function createEmptyStat(player: Player, fixtures: readonly DetailedFixture[]): LiveStat {
  return {
    playerId: player.id,
    minutes: 0,
    points: 0,
    hasPlayed: false,
    fixtureIds: fixtures
      .filter((fixture) => involvesClub(fixture, player.clubId))
      .map(({ id }) => id),
    lines: [],
  };
}

function getPlayStatus(stat: LiveStat, fixtures: readonly DetailedFixture[]): PlayStatus {
  if (fixtures.every((fixture) => fixture.hasEnded)) {
    return stat.hasPlayed ? 'finished' : 'didNotPlay';
  }
  const isInLiveMatch = fixtures.some(
    (fixture) => isFixtureLive(fixture) && stat.lines.some((line) => line.fixtureId === fixture.id),
  );
  return isInLiveMatch ? 'playing' : 'notStarted';
}

/** @param fixtures The fixtures of `live.gameweek`. */
export function buildScoreIndex(
  players: readonly Player[],
  live: LiveGameweek,
  fixtures: readonly DetailedFixture[],
): ScoreIndex {
  const fixturesById = new Map(fixtures.map((fixture) => [fixture.id, fixture]));
  const statsByPlayerId = new Map(live.stats.map((stat) => [stat.playerId, stat]));
  const publishedBonus = collectPublishedBonus(live);
  const bonusByFixtureId: BonusByFixtureId = new Map(
    fixtures.map((fixture) => [
      fixture.id,
      publishedBonus.get(fixture.id) ?? projectBonus(fixture),
    ]),
  );

  const scoresByPlayerId = new Map<number, PlayerScore>();
  for (const player of players) {
    const stat = statsByPlayerId.get(player.id) ?? createEmptyStat(player, fixtures);
    // A fixture that was postponed after the deadline is no longer part of the gameweek.
    const playerFixtures = stat.fixtureIds.flatMap((id) => fixturesById.get(id) ?? []);
    let bonus = 0;
    let unpublishedBonus = 0;
    for (const { id } of playerFixtures) {
      const fixtureBonus = bonusByFixtureId.get(id)?.get(player.id) ?? 0;
      bonus += fixtureBonus;
      if (!publishedBonus.has(id)) unpublishedBonus += fixtureBonus;
    }

    scoresByPlayerId.set(player.id, {
      playerId: player.id,
      position: player.position,
      status: getPlayStatus(stat, playerFixtures),
      hasPlayed: stat.hasPlayed,
      minutes: stat.minutes,
      points: stat.points,
      bonus,
      unpublishedBonus,
      fixtureIds: playerFixtures.map(({ id }) => id),
      lines: stat.lines,
    });
  }

  return { gameweek: live.gameweek, scoresByPlayerId, fixturesById, bonusByFixtureId };
}
