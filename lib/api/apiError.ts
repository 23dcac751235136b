export type ApiFailure =
  /** No response: offline, dropped connection or timeout. */
  | { kind: 'network' }
  /** 429 or 5xx. */
  | { kind: 'unavailable'; status: number; retryAfterMs: number | null }
  /** A 2xx whose body is not the expected JSON, such as the maintenance HTML page. */
  | { kind: 'invalidResponse' }
  | { kind: 'notFound' }
  /** 401 or 403. */
  | { kind: 'unauthorized'; status?: number }
  /** Any other 4xx. */
  | { kind: 'rejected'; status: number; bodyText: string };

/** Never holds the request, so that no token can reach a log through it. */
export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure, message: string) {
    super(message);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

export function getFailureKind(error: unknown): ApiFailure['kind'] | null {
  return error instanceof ApiError ? error.failure.kind : null;
}
