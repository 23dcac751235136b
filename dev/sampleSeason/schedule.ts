import { getClub, type Club } from './clubs';
import { createRange, getItem } from './collections';
import { SAMPLE_GAMEWEEKS } from './sampleIds';
import { DAY_MS, HOUR_MS } from './time';

export const GAMEWEEK_COUNT = 38;

export interface Fixture {
  id: number;
  gameweek: number | null;
  kickoffMs: number | null;
  homeClub: Club;
  awayClub: Club;
}

/** In gameweek 21 the club at index i meets the club at index 19 - i. */
const CLUB_ORDER = 'ARS FUL BHA EVE CHE BOU AVL NFO HUL MUN LIV COV TOT IPS CRY SUN MCI LEE NEW BRE'
  .split(' ')
  .map(getClub);

/** Hours after 00:00 UTC on the gameweek's Saturday. */
const KICKOFF_HOURS = [12.5, 12.5, 12.5, 15, 15, 15, 15, 17.5, 38, 40.5];
const DEADLINE_HOUR = 11;
const MIDWEEK_KICKOFF_HOUR = 4 * 24 + 19.75;

function getGameweekTimeMs(firstSaturdayMs: number, gameweek: number, hour: number): number {
  return firstSaturdayMs + (gameweek - 1) * 7 * DAY_MS + hour * HOUR_MS;
}

export function getDeadlineMs(firstSaturdayMs: number, gameweek: number): number {
  return getGameweekTimeMs(firstSaturdayMs, gameweek, DEADLINE_HOUR);
}

/** Round-robin by the circle method: index 0 is fixed and the other 19 clubs rotate. */
function getPairing(round: number, pairIndex: number): [home: Club, away: Club] {
  const rotation = round - SAMPLE_GAMEWEEKS.current + GAMEWEEK_COUNT;
  const getClubAt = (index: number): Club =>
    getItem(CLUB_ORDER, index === 0 ? 0 : 1 + ((index - 1 + rotation) % 19));
  const [first, second] = [getClubAt(pairIndex), getClubAt(19 - pairIndex)];
  const isFirstHome = pairIndex === 0 ? round % 2 === 1 : (pairIndex % 2 === 0) === round > 19;
  return isFirstHome ? [first, second] : [second, first];
}

/** Two fixtures move from the blank gameweek to the double gameweek, and one is postponed. */
export function createFixtures(firstSaturdayMs: number): Fixture[] {
  return createRange(1, GAMEWEEK_COUNT).flatMap((round) =>
    KICKOFF_HOURS.map((kickoffHour, pairIndex): Fixture => {
      const [homeClub, awayClub] = getPairing(round, pairIndex);
      const fixture = { id: (round - 1) * 10 + pairIndex + 1, homeClub, awayClub };
      if (round === SAMPLE_GAMEWEEKS.postponed && pairIndex === 5) {
        return { ...fixture, gameweek: null, kickoffMs: null };
      }
      const isMoved = round === SAMPLE_GAMEWEEKS.blank && (pairIndex === 0 || pairIndex === 5);
      const gameweek = isMoved ? SAMPLE_GAMEWEEKS.double : round;
      const hour = isMoved ? MIDWEEK_KICKOFF_HOUR : kickoffHour;
      return {
        ...fixture,
        gameweek,
        kickoffMs: getGameweekTimeMs(firstSaturdayMs, gameweek, hour),
      };
    }),
  );
}

export function hasClub(fixture: Fixture, club: Club): boolean {
  return fixture.homeClub === club || fixture.awayClub === club;
}
