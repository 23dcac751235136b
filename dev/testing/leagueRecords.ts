import { calculateGameweekScore } from '@/lib/domain/scoring/gameweekScore';
import { buildScoreIndex } from '@/lib/domain/scoring/scoreIndex';
import type { EntryPicks } from '@/types/entry';
import type { League, StandingRow } from '@/types/league';
import type { LeagueScores } from '@/types/leagueTable';
import type { GameweekScore, ScoreIndex } from '@/types/score';

import {
  createFixture,
  createLiveStat,
  createPicks,
  createPlayer,
  createSquadPlayers,
} from './records';

export function createLeague(overrides: Partial<League> = {}): League {
  return {
    id: 9001,
    name: 'Office League',
    format: 'classic',
    isPrivate: true,
    firstGameweek: 1,
    rank: 1,
    lastRank: 1,
    memberCount: 9,
    totalPoints: 100,
    ...overrides,
  };
}

/** A row whose ranks equal its `entryId`, unless overridden. */
export function createStanding(entryId: number, overrides: Partial<StandingRow> = {}): StandingRow {
  return {
    entryId,
    teamName: `Team ${entryId}`,
    managerName: `Manager ${entryId}`,
    rank: entryId,
    lastRank: entryId,
    sortOrder: entryId,
    totalPoints: 100,
    gameweekPoints: 0,
    ...overrides,
  };
}

/**
 * Players 1 to 15 of `createSquadPlayers` and the forward 16, each with 2 points from an ended match.
 *
 * @param absentIds Players who did not play.
 * @param waitingIds Players whose match has not started.
 */
export function createLeagueIndex(absentIds: number[] = [], waitingIds: number[] = []): ScoreIndex {
  const players = [...createSquadPlayers(), createPlayer({ id: 16, position: 'FWD' })];
  const stats = players.map(({ id }) =>
    createLiveStat({
      playerId: id,
      minutes: absentIds.includes(id) || waitingIds.includes(id) ? 0 : 90,
      fixtureIds: [waitingIds.includes(id) ? 2 : 1],
    }),
  );
  return buildScoreIndex(players, { gameweek: 1, generatedAtMs: 0, stats }, [
    createFixture({ id: 1, hasStarted: true, hasEnded: true, minutes: 90 }),
    createFixture({ id: 2 }),
  ]);
}

export function createScore(picks: EntryPicks, index = createLeagueIndex()): GameweekScore {
  const score = calculateGameweekScore(picks, index);
  if (!score) throw new Error(`The picks of entryId=${picks.entryId} contain an unknown player`);
  return score;
}

/** Scores with the given projected points, by entryId. */
export function createScores(
  pointsByEntryId: Record<number, number>,
  transferPointsCost = 0,
): LeagueScores {
  const score = createScore(createPicks({ summary: { transferPointsCost } }));
  return new Map(
    Object.entries(pointsByEntryId).map(([entryId, projectedPoints]) => [
      Number(entryId),
      { ...score, entryId: Number(entryId), projectedPoints },
    ]),
  );
}
