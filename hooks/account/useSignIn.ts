import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import {
  createAuthorizationRequest,
  type AuthorizationRequest,
  type AuthorizationResult,
} from '@/lib/auth/authorizationRequest';
import { completeSignIn, type SignInProblem } from '@/lib/auth/completeSignIn';

type SignInStep =
  | { kind: 'preparing' | 'completing' | 'signedIn' }
  | { kind: 'page'; request: AuthorizationRequest; onResult: (result: AuthorizationResult) => void }
  | { kind: 'problem'; problem: SignInProblem };

/** Runs one sign-in attempt from mount, and abandons it on unmount. */
export function useSignIn(): SignInStep {
  const runtime = useRuntime();
  const [step, setStep] = useState<SignInStep>({ kind: 'preparing' });

  useEffect(() => {
    const controller = new AbortController();

    async function handleResult(
      request: AuthorizationRequest,
      result: AuthorizationResult,
    ): Promise<void> {
      setStep({ kind: 'completing' });
      const problem = await completeSignIn(runtime, request, result, controller.signal);
      setStep(problem ? { kind: 'problem', problem } : { kind: 'signedIn' });
    }

    createAuthorizationRequest(runtime.services).then(
      (request) =>
        setStep({
          kind: 'page',
          request,
          onResult: (result) => void handleResult(request, result),
        }),
      () => setStep({ kind: 'problem', problem: 'failed' }),
    );
    return () => {
      controller.abort();
      runtime.services.clearSignInCookies();
    };
  }, [runtime]);

  return step;
}
