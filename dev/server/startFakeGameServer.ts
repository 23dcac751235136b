import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { DEFAULT_MOMENT, type Moment } from '@/dev/sampleSeason/moments';

import { handleAuthorizationRequest } from './account/authorizationApi';
import { CONTROL_PREFIX, handleControlRequest } from './controlApi';
import { resolveOutcome, type Outcome } from './faults';
import { createApiTarget } from './gameApi';
import {
  ACCOUNT_PREFIX,
  API_PREFIX,
  createJsonReply,
  readRequest,
  WEB_PAGE_REPLY,
  type Reply,
} from './http';
import { openRecording } from './recording';
import { sendOutcome } from './sendOutcome';
import {
  createServerControls,
  createServerParts,
  type ServerControls,
  type ServerParts,
} from './serverControls';

export interface FakeGameServerOptions {
  port?: number;
  host?: string;
  /** Serves this directory instead of the sample season. */
  recordingDirectory?: string;
  moment?: Moment;
}

export interface FakeGameServer extends ServerControls {
  origin: string;
  port: number;
  apiBaseUrl: string;
  accountBaseUrl: string;
  close(): Promise<void>;
}

const PREFLIGHT_REPLY: Reply = { status: 204, headers: {}, body: '' };

async function routeRequest(
  parts: ServerParts,
  controls: ServerControls,
  message: IncomingMessage,
  response: ServerResponse,
): Promise<Outcome> {
  const { method, url = '/' } = message;
  if (method === 'OPTIONS') return { transport: 'complete', reply: PREFLIGHT_REPLY };
  const request = await readRequest(message);
  if (url.startsWith(CONTROL_PREFIX)) {
    return { transport: 'complete', reply: handleControlRequest(controls, request) };
  }
  response.on('close', parts.log.addRequest(request));
  const fault = parts.faults.consumeFault(request);
  if (url.startsWith(API_PREFIX)) return resolveOutcome(fault, createApiTarget(parts, request));
  const getReply = (): Reply =>
    url.startsWith(ACCOUNT_PREFIX)
      ? handleAuthorizationRequest(parts.tokens, request)
      : WEB_PAGE_REPLY;
  return resolveOutcome(fault, { getReply, getStaleReply: getReply });
}

/** Reports a defect in the server or in an override, which a client would take for an outage. */
function reportFailure(message: IncomingMessage, error: unknown): Outcome {
  if (!message.complete) return { transport: 'dropped' };
  console.error(`Fake game server failed on ${message.method} ${message.url}`, error);
  return { transport: 'complete', reply: createJsonReply(500, { detail: String(error) }) };
}

export async function startFakeGameServer({
  port = 0,
  host = '127.0.0.1',
  recordingDirectory,
  moment = DEFAULT_MOMENT,
}: FakeGameServerOptions = {}): Promise<FakeGameServer> {
  const recording = recordingDirectory ? openRecording(recordingDirectory) : undefined;
  const parts = createServerParts(moment, recording);
  const controls = createServerControls(parts, moment);
  const server = createServer(async (message, response) => {
    const outcome = await routeRequest(parts, controls, message, response).catch((error: unknown) =>
      reportFailure(message, error),
    );
    sendOutcome(response, outcome, controls.getNowMs());
  });
  // Closing an idle socket races with a client that reuses it, which would fail tests at random.
  server.keepAliveTimeout = 0;
  await new Promise<void>((resolve, reject) => {
    server.once('error', reject).listen(port, host, resolve);
  });

  const boundPort = (server.address() as AddressInfo).port;
  const origin = `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${boundPort}`;
  return {
    ...controls,
    origin,
    port: boundPort,
    apiBaseUrl: origin + API_PREFIX,
    accountBaseUrl: origin + ACCOUNT_PREFIX,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
