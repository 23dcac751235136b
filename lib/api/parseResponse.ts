import { z } from 'zod';

import { ApiError } from './apiError';
import type { HttpResponse } from './httpClient';

export type BodyParser<Result> = (body: unknown, generatedAtMs: number) => Result;

/** Decodes and maps a JSON response. Any failure becomes an `invalidResponse` error. */
export function parseResponse<Result>(
  path: string,
  response: HttpResponse,
  parseBody: BodyParser<Result>,
): Result {
  try {
    return parseBody(JSON.parse(response.bodyText), response.generatedAtMs);
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error;
    throw new ApiError({ kind: 'invalidResponse' }, `Invalid response for path=${path}: ${reason}`);
  }
}
