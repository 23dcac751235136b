import type { AccountServices } from '@/services/accountServices';

export type FakeAccountServices = AccountServices;

export function createFakeAccountServices(_serverOrigin: string): FakeAccountServices {
  return {};
}
