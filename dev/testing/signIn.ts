import { submitTestLogin, type TestLogin } from '@/dev/fakeServices/submitTestLogin';
import { SAMPLE_LOGINS } from '@/dev/sampleSeason/sampleIds';
import { createAuthorizationRequest } from '@/lib/auth/authorizationRequest';
import { completeSignIn, type SignInProblem } from '@/lib/auth/completeSignIn';
import type { Runtime } from '@/lib/runtime/runtime';

/**
 * Runs the whole sign-in without its screen. Resolves to null on success. In a screen test:
 * `await act(() => signIn(app.runtime))`.
 */
export async function signIn(
  runtime: Runtime,
  login: TestLogin = SAMPLE_LOGINS.manager,
): Promise<SignInProblem | null> {
  const request = await createAuthorizationRequest(runtime.services);
  const result = await submitTestLogin(request, login);
  if (!result) throw new Error(`The fake server refused email=${login.email}`);
  return completeSignIn(runtime, request, result, new AbortController().signal);
}
