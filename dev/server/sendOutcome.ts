import { Buffer } from 'node:buffer';
import type { ServerResponse } from 'node:http';

import type { Outcome } from './faults';

/** The real service allows no other origin. These headers let the web build reach the fake. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST',
  'Access-Control-Allow-Headers':
    'Cache-Control, Content-Type, Pragma, User-Agent, X-API-Authorization',
  'Access-Control-Expose-Headers': 'Age, Date, Retry-After',
  'Access-Control-Max-Age': '86400',
};

export function sendOutcome(response: ServerResponse, outcome: Outcome, nowMs: number): void {
  if (!('reply' in outcome)) {
    if (outcome.transport === 'dropped') response.destroy();
    return;
  }
  const body = Buffer.from(outcome.reply.body);
  response.writeHead(outcome.reply.status, {
    ...CORS_HEADERS,
    'Cache-Control': 'no-store',
    'Content-Length': body.length,
    Date: new Date(nowMs).toUTCString(),
    ...outcome.reply.headers,
  });
  if (outcome.transport === 'truncated') {
    response.write(body.subarray(0, Math.floor(body.length / 2)), () => response.destroy());
  } else {
    response.end(body);
  }
}
