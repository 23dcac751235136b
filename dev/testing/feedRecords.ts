import type { FeedObservation } from '@/lib/domain/feed/updateFeed';
import { calculateGameweekScore } from '@/lib/domain/scoring/gameweekScore';
import { buildScoreIndex } from '@/lib/domain/scoring/scoreIndex';
import type { EntryPicks } from '@/types/entry';
import type { DetailedFixture } from '@/types/fixture';
import type { LiveStat, PointsKind } from '@/types/live';

import {
  createFixture,
  createLiveStat,
  createPicks,
  createSquadPlayers,
  FIRST_DEADLINE_MS,
} from './records';

export type LineTuple = [kind: PointsKind, value: number, points: number];

export const KICKOFF_MS = FIRST_DEADLINE_MS + 90 * 60 * 1000;
export const APPEARANCE: LineTuple = ['minutes', 30, 1];

interface ObservationOptions {
  fixture?: Parameters<typeof createFixture>[0];
  picks?: EntryPicks;
  observedAtMs?: number;
}

function createStat(playerId: number, tuples: LineTuple[]): LiveStat {
  const lines = tuples.map(([kind, value, points]) => ({ fixtureId: 1, kind, value, points }));
  return createLiveStat({
    playerId,
    lines,
    minutes: lines.find(({ kind }) => kind === 'minutes')?.value ?? 0,
    points: lines.reduce((sum, { points }) => sum + points, 0),
  });
}

/** The default squad, all in one live fixture. A player without lines has not played. */
export function createObservation(
  linesByPlayerId: Record<number, LineTuple[]>,
  { fixture, picks = createPicks(), observedAtMs = KICKOFF_MS }: ObservationOptions = {},
): FeedObservation {
  const players = createSquadPlayers();
  const fixtures: DetailedFixture[] = [
    createFixture({ hasStarted: true, minutes: 30, ...fixture }),
  ];
  const stats = players.map(({ id }) => createStat(id, linesByPlayerId[id] ?? []));
  const index = buildScoreIndex(
    players,
    { gameweek: 1, generatedAtMs: observedAtMs, stats },
    fixtures,
  );
  const score = calculateGameweekScore(picks, index);
  if (!score) throw new Error('picks contains a player outside the default squad');
  return { score, index, observedAtMs };
}

/** An appearance for each of the 15 players, except `absentIds`. */
export function createAppearances(...absentIds: number[]): Record<number, LineTuple[]> {
  return Object.fromEntries(
    createSquadPlayers().map(({ id }) => [id, absentIds.includes(id) ? [] : [APPEARANCE]]),
  );
}
