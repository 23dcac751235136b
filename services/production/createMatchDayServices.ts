import type { MatchDayServices } from '@/services/matchDayServices';

export function createMatchDayServices(): MatchDayServices {
  return {};
}
