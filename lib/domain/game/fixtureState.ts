import type { Fixture } from '@/types/fixture';

export function isFixtureLive(fixture: Fixture): boolean {
  return fixture.hasStarted && !fixture.hasEnded;
}

/** Orders by kick-off time; a fixture without one is last. */
export function compareKickoffs(first: Fixture, second: Fixture): number {
  const latestMs = Number.MAX_SAFE_INTEGER;
  return (first.kickoffMs ?? latestMs) - (second.kickoffMs ?? latestMs);
}

export function involvesClub({ homeClubId, awayClubId }: Fixture, clubId: number): boolean {
  return homeClubId === clubId || awayClubId === clubId;
}
