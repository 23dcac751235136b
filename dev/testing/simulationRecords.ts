import { buildScoreIndex } from '@/lib/domain/scoring/scoreIndex';
import type { GameIndex } from '@/types/game';
import type { LiveStat, PointsKind } from '@/types/live';
import type { Position } from '@/types/player';
import type { Appearance, MatchModel, PlayerModel, PlayerRates } from '@/types/projection';
import type { ScoreIndex } from '@/types/score';

import {
  createFixture,
  createGame,
  createLiveStat,
  createPlayer,
  createSquadPlayers,
} from './records';

const ENDED_FIXTURE_ID = 1;
const LAST_FIXTURE_ID = 2;
const HOME_CLUB_ID = 19;
const AWAY_CLUB_ID = 20;

/** A player of the gameweek's last match. By default: a certain starter who earns only minutes. */
export interface LastMatchPlayer {
  id: number;
  position: Position;
  isAway?: boolean;
  /** `[value, points]` so far, by kind. */
  lines?: Partial<Record<PointsKind, [number, number]>>;
  rates?: Partial<PlayerRates>;
  appearance?: Partial<Appearance>;
}

function createStat({ id, lines = {} }: LastMatchPlayer): LiveStat {
  const rows = Object.entries(lines).map(([kind, [value, points]]) => ({
    fixtureId: LAST_FIXTURE_ID,
    kind: kind as PointsKind,
    value,
    points,
  }));
  return createLiveStat({
    playerId: id,
    minutes: lines.minutes?.[0] ?? 0,
    points: rows.reduce((sum, { points }) => sum + points, 0),
    fixtureIds: [LAST_FIXTURE_ID],
    lines: rows,
  });
}

function createModel({ id, position, isAway, rates, appearance }: LastMatchPlayer): PlayerModel {
  return {
    playerId: id,
    clubId: isAway ? AWAY_CLUB_ID : HOME_CLUB_ID,
    position,
    longMinutes: 90,
    currentAppearance: { longProbability: 1, shortProbability: 0, ...appearance },
    rates: {
      goalShare: 0,
      assistShare: 0,
      savesPer90: 0,
      defensiveActionsPer90: 0,
      yellowCardsPer90: 0,
      bonusPer90: 0,
      ...rates,
    },
  };
}

/**
 * A gameweek in which players 1 to 15 have finished on 2 points each, and `lastMatchPlayers` are in
 * one more match, between two average clubs.
 */
export function createLastMatch(
  lastMatchPlayers: LastMatchPlayer[],
  fixtureOverrides: Parameters<typeof createFixture>[0] = {},
): { game: GameIndex; index: ScoreIndex; model: MatchModel } {
  const models = lastMatchPlayers.map(createModel);
  const finishedPlayers = createSquadPlayers();
  const players = [
    ...finishedPlayers,
    ...models.map(({ playerId, clubId, position }) =>
      createPlayer({ id: playerId, clubId, position }),
    ),
  ];
  const stats = [
    ...finishedPlayers.map(({ id }) => createLiveStat({ playerId: id })),
    ...lastMatchPlayers.map(createStat),
  ];
  const fixtures = [
    createFixture({ id: ENDED_FIXTURE_ID, minutes: 90, hasStarted: true, hasEnded: true }),
    createFixture({
      id: LAST_FIXTURE_ID,
      homeClubId: HOME_CLUB_ID,
      awayClubId: AWAY_CLUB_ID,
      ...fixtureOverrides,
    }),
  ];
  return {
    game: createGame({ players }),
    index: buildScoreIndex(players, { gameweek: 1, generatedAtMs: 0, stats }, fixtures),
    model: {
      ratingsByClubId: new Map(),
      playersById: new Map(models.map((model) => [model.playerId, model])),
    },
  };
}
