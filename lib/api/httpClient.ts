import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, type ApiFailure } from './apiError';
import type { ServerClock } from './serverClock';

export const HTTP_TIMEOUT_MS = 20_000;
/** About three times the largest real response, the bootstrap. */
const MAX_RESPONSE_BYTES = 6_000_000;

/**
 * A phone's XMLHttpRequest always follows a redirect, and Android forwards custom headers to it.
 * Expo's fetch does not when told so. The `http` adapter exists only in Node.
 */
const NO_REDIRECT_CONFIG: AxiosRequestConfig = {
  adapter: ['http', 'fetch'],
  maxRedirects: 0,
  // React Native's Request drops the option that maxRedirects sets.
  fetchOptions: { redirect: 'manual' },
};

export interface HttpRequest {
  method?: 'GET' | 'POST';
  /** Relative to the client's base URL. Ends with a slash before any query string. */
  path: string;
  headers?: Record<string, string>;
  body?: unknown;
  /** The headers or body hold a token, so a redirect fails the request instead of being followed. */
  hasCredentials?: boolean;
}

export interface HttpResponse {
  bodyText: string;
  /** The `Date` header, or the corrected clock when there is none. */
  generatedAtMs: number;
}

export interface HttpClient {
  /** Sends the request once. Rejects with an `ApiError` unless the status is 2xx. */
  send: (request: HttpRequest) => Promise<HttpResponse>;
}

interface HttpClientOptions {
  baseUrl: string;
  headers: Record<string, string>;
  clock: ServerClock;
}

function classifyFailure({ status, headers, data }: AxiosResponse<string>): ApiFailure {
  if (status === 404) return { kind: 'notFound' };
  if (status === 401 || status === 403) return { kind: 'unauthorized', status };
  if (status === 429 || status >= 500) {
    return {
      kind: 'unavailable',
      status,
      retryAfterMs: Number(headers['retry-after']) * 1000 || null,
    };
  }
  return { kind: 'rejected', status, bodyText: data };
}

export function createHttpClient({ baseUrl, headers, clock }: HttpClientOptions): HttpClient {
  const instance = create({
    baseURL: baseUrl,
    timeout: HTTP_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
    // React Native's default is true, and Android shares its cookie store with the sign-in WebView.
    withCredentials: false,
    // The service sends max-age=300, so the platform's HTTP cache would answer four polls in five.
    headers: { Accept: 'application/json', 'Cache-Control': 'no-cache', ...headers },
  });

  async function transmitRequest(request: HttpRequest): Promise<AxiosResponse<string>> {
    const controller = new AbortController();

    const response = await instance
      .request<string>({
        method: request.method,
        url: request.path,
        headers: request.headers,
        data: request.body,
        signal: controller.signal,
        // XMLHttpRequest ignores maxContentLength. Android reports no `loaded` count for text.
        onDownloadProgress: ({ loaded }) => {
          if (loaded > MAX_RESPONSE_BYTES) controller.abort();
        },
        ...(request.hasCredentials && NO_REDIRECT_CONFIG),
      })
      .catch((error: Error) => {
        if (controller.signal.aborted) return null;
        throw new ApiError(
          { kind: 'network' },
          `No response for path=${request.path}: ${error.message}`,
        );
      });

    if (response === null || response.data.length > MAX_RESPONSE_BYTES) {
      throw new ApiError(
        { kind: 'invalidResponse' },
        `Response for path=${request.path} exceeds ${MAX_RESPONSE_BYTES} bytes`,
      );
    }
    return response;
  }

  return {
    send: async (request) => {
      const response = await transmitRequest(request);
      const dateMs = Date.parse(String(response.headers.date));
      if (dateMs) clock.recordResponse(dateMs, Number(response.headers.age) * 1000 || 0);

      if (response.status < 200 || response.status > 299) {
        throw new ApiError(
          classifyFailure(response),
          `HTTP ${response.status} for path=${request.path}`,
        );
      }
      return { bodyText: response.data, generatedAtMs: dateMs || clock.getNowMs() };
    },
  };
}
