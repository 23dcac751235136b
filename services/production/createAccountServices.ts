import type { AccountServices } from '@/services/accountServices';

export function createAccountServices(): AccountServices {
  return {};
}
