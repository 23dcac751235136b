import { getClub } from '@/lib/domain/game/gameIndex';
import type { Fixture } from '@/types/fixture';
import type { GameIndex } from '@/types/game';

function joinClubs(game: GameIndex, fixture: Fixture, separator: string): string {
  return `${getClub(game, fixture.homeClubId).shortName} ${separator} ${getClub(game, fixture.awayClubId).shortName}`;
}

/** "MCI v LIV" */
export function formatMatchName(game: GameIndex, fixture: Fixture): string {
  return joinClubs(game, fixture, 'v');
}

/** "MCI 2–1 LIV" */
export function formatMatchScore(game: GameIndex, fixture: Fixture): string {
  return joinClubs(game, fixture, `${fixture.homeScore ?? 0}–${fixture.awayScore ?? 0}`);
}

/** "67′". The service reports 0 minutes for a short time after the kick-off. */
export function formatMatchMinute({ minutes }: Fixture): string {
  return `${Math.max(minutes, 1)}′`;
}
