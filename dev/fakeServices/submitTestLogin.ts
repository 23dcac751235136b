import { create } from 'axios';

import {
  parseRedirect,
  type AuthorizationRequest,
  type AuthorizationResult,
} from '@/lib/auth/authorizationRequest';

export interface TestLogin {
  email: string;
  password: string;
}

/** Posts the fake server's sign-in form. Resolves to null for a wrong email or password. */
export async function submitTestLogin(
  request: AuthorizationRequest,
  login: TestLogin,
): Promise<AuthorizationResult | null> {
  const response = await create({ validateStatus: null })
    .post<{ redirectUrl: string }>(request.url, login)
    .catch(() => null);
  if (response?.status === 401) return null;
  return response?.status === 200
    ? parseRedirect(response.data.redirectUrl, request)
    : { kind: 'loadFailed' };
}
