import { createRange, memoize } from './collections';
import { calculateMatchStats } from './matchStats';
import { getMomentTimeMs, type Moment } from './moments';
import type { Player } from './players';
import type { PlayerStats } from './playerStats';
import { GAMEWEEK_COUNT, getDeadlineMs, type Fixture } from './schedule';
import { getSeason, sumScores, type Scores, type Season } from './season';
import { MATCH_MINUTES } from './simulateMatch';
import { DAY_MS, getUtcDayStartMs, HOUR_MS, MINUTE_MS } from './time';

const HALF_MINUTES = 45;
const HALF_TIME_MINUTES = 15;
const FULL_TIME_ELAPSED_MINUTES = 110;
const CONFIRMATION_HOUR = 9;

export interface FixtureState {
  hasStarted: boolean;
  hasEnded: boolean;
  isConfirmed: boolean;
  minute: number;
  statsByPlayer: Map<Player, PlayerStats>;
}

/** The season as it is visible at one moment. */
export interface Snapshot {
  season: Season;
  nowMs: number;
  /** 0 in preseason. */
  currentGameweek: number;
  isConfirmed(gameweek: number): boolean;
  getFixtureState(fixture: Fixture): FixtureState;
  getScores(gameweek: number): Scores;
}

function getMatchMinute(elapsedMinutes: number): number {
  if (elapsedMinutes <= HALF_MINUTES) return Math.max(0, elapsedMinutes);
  return Math.min(MATCH_MINUTES, Math.max(HALF_MINUTES, elapsedMinutes - HALF_TIME_MINUTES));
}

export const getSnapshot = memoize((moment: Moment): Snapshot => {
  const season = getSeason(moment === 'nextSeason' ? 2027 : 2026);
  const nowMs = getMomentTimeMs(moment);

  const isConfirmed = memoize((gameweek: number): boolean => {
    const kickoffTimes = season.getFixtures(gameweek).map(({ kickoffMs }) => Number(kickoffMs));
    const lastDayMs = getUtcDayStartMs(Math.max(...kickoffTimes));
    return nowMs >= lastDayMs + DAY_MS + CONFIRMATION_HOUR * HOUR_MS;
  });

  const getFixtureState = memoize((fixture: Fixture): FixtureState => {
    const elapsedMinutes = Math.floor((nowMs - (fixture.kickoffMs ?? Infinity)) / MINUTE_MS);
    const state: FixtureState = {
      hasStarted: elapsedMinutes >= 0,
      hasEnded: elapsedMinutes >= FULL_TIME_ELAPSED_MINUTES,
      isConfirmed: fixture.gameweek !== null && isConfirmed(fixture.gameweek),
      minute: getMatchMinute(elapsedMinutes),
      statsByPlayer: new Map(),
    };
    if (state.isConfirmed) {
      state.statsByPlayer = season.getConfirmedStats(fixture);
    } else if (state.hasStarted) {
      state.statsByPlayer = calculateMatchStats(season.getMatch(fixture), state.minute, false);
    }
    return state;
  });

  return {
    season,
    nowMs,
    currentGameweek: createRange(1, GAMEWEEK_COUNT).filter(
      (gameweek) => getDeadlineMs(season.firstSaturdayMs, gameweek) <= nowMs,
    ).length,
    isConfirmed,
    getFixtureState,
    getScores: memoize((gameweek) =>
      sumScores(season.getFixtures(gameweek).map((item) => getFixtureState(item).statsByPlayer)),
    ),
  };
});
