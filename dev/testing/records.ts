import { buildGameIndex } from '@/lib/domain/game/gameIndex';
import type { EntryPicks } from '@/types/entry';
import type { DetailedFixture } from '@/types/fixture';
import type { Game, GameIndex } from '@/types/game';
import type { LiveStat } from '@/types/live';
import type { Player, Position } from '@/types/player';

export const FIRST_DEADLINE_MS = Date.UTC(2026, 7, 15, 10);
export const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** A 4-4-2 with a GK, MID, FWD, DEF bench, by slot. */
const DEFAULT_POSITIONS = 'GK DEF DEF DEF DEF MID MID MID MID FWD FWD GK MID FWD DEF';

export function createPlayer(overrides: Partial<Player> = {}): Player {
  const id = overrides.id ?? 1;
  return {
    id,
    name: `Player ${id}`,
    fullName: `Player ${id}`,
    clubId: 1,
    position: 'MID',
    priceTenths: 50,
    seasonStartPriceTenths: overrides.priceTenths ?? 50,
    status: 'available',
    chanceNextPct: null,
    news: '',
    flaggedAtMs: null,
    isSelectable: true,
    form: 0,
    ownershipPct: 0,
    gameweekNetTransferCount: 0,
    totalPoints: 0,
    minutes: 0,
    goalCount: 0,
    assistCount: 0,
    cleanSheetCount: 0,
    saveCount: 0,
    yellowCardCount: 0,
    bonus: 0,
    defensiveActionCount: 0,
    ictIndex: 0,
    expectedGoals: 0,
    expectedAssists: 0,
    expectedGoalsConceded: 0,
    penaltyOrder: null,
    freeKickOrder: null,
    cornerOrder: null,
    priceProgressPct: null,
    projectedPriceProgressPcts: [],
    priceLockedUntilMs: null,
    ...overrides,
  };
}

/** 15 players whose id and clubId equal their slot. */
export function createSquadPlayers(positions: string = DEFAULT_POSITIONS): Player[] {
  return positions
    .split(' ')
    .map((position, index) =>
      createPlayer({ id: index + 1, clubId: index + 1, position: position as Position }),
    );
}

/** 20 clubs and 38 weekly deadlines. A `currentGameweekId` of 0 is preseason. */
export function createGame(overrides: Partial<Game> = {}, currentGameweekId = 1): GameIndex {
  return buildGameIndex({
    season: 2026,
    generatedAtMs: FIRST_DEADLINE_MS + (currentGameweekId - 1) * WEEK_MS,
    entryCount: 10_000_000,
    gameweeks: Array.from({ length: 38 }, (_, index) => ({
      id: index + 1,
      deadlineMs: FIRST_DEADLINE_MS + index * WEEK_MS,
      isCurrent: index + 1 === currentGameweekId,
      isBonusConfirmed: index + 1 < currentGameweekId,
      averagePoints: 50,
    })),
    clubs: Array.from({ length: 20 }, (_, index) => ({
      id: index + 1,
      name: `Club ${index + 1}`,
      shortName: `C${index + 1}`,
      strength: null,
    })),
    players: createSquadPlayers(),
    chipWindows: (['wildcard', 'freehit', 'bboost', '3xc'] as const).flatMap((chip) => [
      { chip, firstGameweek: chip === 'wildcard' || chip === 'freehit' ? 2 : 1, lastGameweek: 19 },
      { chip, firstGameweek: 20, lastGameweek: 38 },
    ]),
    priceChangeTimesMs: [],
    ...overrides,
  });
}

type FixtureOverrides = Partial<Omit<DetailedFixture, 'stats'>> & {
  stats?: Partial<DetailedFixture['stats']>;
};

/** A fixture that has not started. */
export function createFixture({ stats, ...overrides }: FixtureOverrides = {}): DetailedFixture {
  return {
    id: 1,
    gameweek: 1,
    kickoffMs: FIRST_DEADLINE_MS + 90 * 60 * 1000,
    homeClubId: 1,
    awayClubId: 2,
    homeDifficulty: 3,
    awayDifficulty: 3,
    homeScore: null,
    awayScore: null,
    minutes: 0,
    hasStarted: false,
    hasEnded: false,
    isConfirmed: false,
    ...overrides,
    stats: {
      goals: [],
      assists: [],
      ownGoals: [],
      penaltiesSaved: [],
      penaltiesMissed: [],
      yellowCards: [],
      redCards: [],
      bps: [],
      defensiveActions: [],
      ...stats,
    },
  };
}

/** A player with 90 minutes and 2 points in fixture 1, unless overridden. */
export function createLiveStat(overrides: Partial<LiveStat> = {}): LiveStat {
  const { minutes = 90, fixtureIds = [1] } = overrides;
  const hasPlayed = minutes > 0;
  const points = overrides.points ?? (hasPlayed ? 2 : 0);
  return {
    playerId: 1,
    minutes,
    points,
    hasPlayed,
    fixtureIds,
    lines: hasPlayed
      ? [{ fixtureId: fixtureIds[0] ?? 1, kind: 'minutes', value: minutes, points }]
      : [],
    ...overrides,
  };
}

interface PicksOptions extends Partial<Omit<EntryPicks, 'summary'>> {
  playerIds?: number[];
  captainId?: number;
  viceId?: number;
  summary?: Partial<EntryPicks['summary']>;
}

/** A deadline lineup of players 1 to 15, with player 10 as captain and 11 as vice-captain. */
export function createPicks({
  playerIds = Array.from({ length: 15 }, (_, index) => index + 1),
  captainId = 10,
  viceId = 11,
  summary,
  ...overrides
}: PicksOptions = {}): EntryPicks {
  const { activeChip = null, gameweek = 1 } = overrides;
  const captainMultiplier = activeChip === '3xc' ? 3 : 2;
  return {
    entryId: 1001,
    gameweek,
    activeChip,
    picks: playerIds.map((playerId, index) => ({
      playerId,
      slot: index + 1,
      multiplier:
        playerId === captainId ? captainMultiplier : Number(index < 11 || activeChip === 'bboost'),
      isCaptain: playerId === captainId,
      isVice: playerId === viceId,
    })),
    officialSubstitutions: [],
    summary: {
      gameweek,
      points: 0,
      totalPoints: 0,
      overallRank: null,
      bankTenths: 0,
      transferCount: 0,
      transferPointsCost: 0,
      ...summary,
    },
    ...overrides,
  };
}
