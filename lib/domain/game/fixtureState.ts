import type { Fixture } from '@/types/fixture';

export function isFixtureLive(fixture: Fixture): boolean {
  return fixture.hasStarted && !fixture.hasEnded;
}
