import { setTimeout as waitForDelay } from 'node:timers/promises';

import type { Moment } from '@/dev/sampleSeason/moments';

import {
  addHeaders,
  createHtmlReply,
  createJsonReply,
  MAINTENANCE_REPLY,
  matchesPath,
  NOT_FOUND_REPLY,
  WEB_PAGE_REPLY,
  type PathPattern,
  type ReceivedRequest,
  type Reply,
} from './http';

export const FAULT_KINDS = [
  'maintenance',
  'rateLimit',
  'serverError',
  'html',
  'notFound',
  'unauthorized',
  'forbidden',
  'dropped',
  'slow',
  'hang',
  'truncated',
  'oversized',
  'stale',
  'appliedThenHang',
  'appliedThenDropped',
  'appliedThenServerError',
] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** Default: every path. */
  path?: PathPattern;
  /** Default: every method. */
  method?: 'GET' | 'POST';
  /** The number of requests to affect. Default: all, until the fault is cleared. */
  count?: number;
  /** `rateLimit`: the value of Retry-After. Default: no header. */
  retryAfterSeconds?: number;
  /** `slow`: real time, unaffected by fake timers. */
  delayMs?: number;
  /** `stale`: the value of Age. */
  ageSeconds?: number;
  /** `stale`: the moment of the copy. Default: the previous moment. */
  moment?: Moment;
}

export type Outcome =
  { transport: 'complete' | 'truncated'; reply: Reply } | { transport: 'dropped' | 'hang' };

export interface FaultTarget {
  /** Handles the request normally, which applies a POST. */
  getReply(): Reply;
  getStaleReply(moment: Moment | undefined, ageSeconds: number): Reply;
}

export interface FaultList {
  setFault(fault: Fault): void;
  clearFaults(): void;
  /** Returns the oldest fault that matches `request`, and decrements its count. */
  consumeFault(request: ReceivedRequest): Fault | undefined;
}

const DEFAULT_DELAY_MS = 2000;
const DEFAULT_AGE_SECONDS = 300;
const OVERSIZED_BYTE_COUNT = 9 * 1024 * 1024;
const SERVER_ERROR_REPLY = createHtmlReply(500, 'Server Error (500)', '');

export function createFaultList(): FaultList {
  let activeFaults: { fault: Fault; remainingCount: number }[] = [];
  return {
    setFault(fault) {
      if (!FAULT_KINDS.includes(fault.kind)) {
        throw new Error(`Unknown kind=${fault.kind}: expected one of ${FAULT_KINDS.join(', ')}`);
      }
      activeFaults.push({ fault, remainingCount: fault.count ?? Infinity });
    },
    clearFaults() {
      activeFaults = [];
    },
    consumeFault(request) {
      const match = activeFaults.find(
        ({ fault, remainingCount }) =>
          remainingCount > 0 &&
          (!fault.method || fault.method === request.method) &&
          (!fault.path || matchesPath(fault.path, request.path)),
      );
      if (match) match.remainingCount -= 1;
      return match?.fault;
    },
  };
}

function createRateLimitReply(retryAfterSeconds: number | undefined): Reply {
  const reply = createJsonReply(429, { detail: 'Request was throttled.' });
  if (retryAfterSeconds === undefined) return reply;
  return addHeaders(reply, { 'Retry-After': String(retryAfterSeconds) });
}

function createOutcome(reply: Reply): Outcome {
  return { transport: 'complete', reply };
}

export async function resolveOutcome(
  fault: Fault | undefined,
  target: FaultTarget,
): Promise<Outcome> {
  switch (fault?.kind) {
    case undefined:
      return createOutcome(target.getReply());
    case 'maintenance':
      return createOutcome(MAINTENANCE_REPLY);
    case 'rateLimit':
      return createOutcome(createRateLimitReply(fault.retryAfterSeconds));
    case 'serverError':
      return createOutcome(SERVER_ERROR_REPLY);
    case 'html':
      return createOutcome(WEB_PAGE_REPLY);
    case 'notFound':
      return createOutcome(NOT_FOUND_REPLY);
    case 'unauthorized':
      return createOutcome(createJsonReply(401, { detail: 'Invalid token.' }));
    case 'forbidden':
      return createOutcome(createJsonReply(403, { detail: 'Invalid token.' }));
    case 'dropped':
    case 'hang':
      return { transport: fault.kind };
    case 'slow':
      await waitForDelay(fault.delayMs ?? DEFAULT_DELAY_MS, undefined, { ref: false });
      return createOutcome(target.getReply());
    case 'truncated':
      return { transport: 'truncated', reply: target.getReply() };
    case 'oversized': {
      // Trailing whitespace keeps the JSON valid, so only a size limit can reject it.
      const reply = target.getReply();
      return createOutcome({ ...reply, body: reply.body.padEnd(OVERSIZED_BYTE_COUNT) });
    }
    case 'stale':
      return createOutcome(
        target.getStaleReply(fault.moment, fault.ageSeconds ?? DEFAULT_AGE_SECONDS),
      );
    case 'appliedThenHang':
      target.getReply();
      return { transport: 'hang' };
    case 'appliedThenDropped':
      target.getReply();
      return { transport: 'dropped' };
    case 'appliedThenServerError':
      target.getReply();
      return createOutcome(SERVER_ERROR_REPLY);
  }
}
