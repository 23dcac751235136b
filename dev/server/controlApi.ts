import { z } from 'zod';

import { MOMENTS } from '@/dev/sampleSeason/moments';

import { createControlPageReply } from './controlPage';
import { FAULT_KINDS } from './faults';
import {
  createJsonReply,
  createRedirectReply,
  isNavigation,
  NOT_FOUND_REPLY,
  type ReceivedRequest,
  type Reply,
} from './http';
import type { ServerControls } from './serverControls';

export const CONTROL_PREFIX = '/dev/';

const optionalCountSchema = z.coerce.number().int().nonnegative().optional();

const faultSchema = z.object({
  kind: z.enum(FAULT_KINDS),
  path: z.string().optional(),
  method: z.enum(['GET', 'POST']).optional(),
  count: optionalCountSchema,
  retryAfterSeconds: optionalCountSchema,
  delayMs: optionalCountSchema,
  ageSeconds: optionalCountSchema,
  moment: z.enum(MOMENTS).optional(),
});
const momentSchema = z.object({ moment: z.enum(MOMENTS) });
const clockSchema = z.object({ nowMs: z.coerce.number() });
const expirySchema = z.object({ status: z.literal([401, 403]).optional() });

const ACTIONS = new Map<string, (controls: ServerControls, fields: unknown) => void>([
  ['dev/moment', (controls, fields) => controls.setMoment(momentSchema.parse(fields).moment)],
  ['dev/step', (controls) => controls.stepMatchDay()],
  ['dev/clock', (controls, fields) => controls.setNowMs(clockSchema.parse(fields).nowMs)],
  ['dev/fault', (controls, fields) => controls.setFault(faultSchema.parse(fields))],
  ['dev/clear-faults', (controls) => controls.clearFaults()],
  [
    'dev/expire-access-tokens',
    (controls, fields) => controls.expireAccessTokens(expirySchema.parse(fields).status),
  ],
  ['dev/revoke-session', (controls) => controls.revokeSession()],
  ['dev/reset', (controls) => controls.reset()],
]);

/** A form submits its empty inputs as empty strings. */
function removeEmptyFields(body: unknown): object {
  return Object.fromEntries(Object.entries(body ?? {}).filter(([, value]) => value !== ''));
}

function createStateReply(controls: ServerControls): Reply {
  return createJsonReply(200, { moment: controls.getMoment(), nowMs: controls.getNowMs() });
}

export function handleControlRequest(controls: ServerControls, request: ReceivedRequest): Reply {
  const { method, path } = request;
  if (path === 'dev/') return createControlPageReply(controls.getMoment(), controls.getNowMs());
  if (path === 'dev/state') return createStateReply(controls);
  if (path === 'dev/requests') return createJsonReply(200, controls.requests);
  const runAction = ACTIONS.get(path);
  if (!runAction || method !== 'POST') return NOT_FOUND_REPLY;
  try {
    runAction(controls, removeEmptyFields(request.body));
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    return createJsonReply(400, { detail: z.prettifyError(error) });
  }
  return isNavigation(request)
    ? createRedirectReply(303, CONTROL_PREFIX)
    : createStateReply(controls);
}
