import type { MatchDayServices } from '@/services/matchDayServices';

export type FakeMatchDayServices = MatchDayServices;

export function createFakeMatchDayServices(_serverOrigin: string): FakeMatchDayServices {
  return {};
}
