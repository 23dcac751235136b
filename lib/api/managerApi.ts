import type { AccountServices } from '@/services/accountServices';
import type { MyTeam } from '@/types/myTeam';
import type { Submission } from '@/types/submission';

import { ApiError } from './apiError';
import type { HttpClient, HttpRequest } from './httpClient';
import { parseResponse } from './parseResponse';
import { parseAccountEntry, parseMyTeam, type AccountEntry } from './parsers/myTeam';
import { parseRejection } from './parsers/rejection';

// The authenticated endpoints. Each function takes a client that adds the bearer header.

export function addBearerHeader(request: HttpRequest, accessToken: string): HttpRequest {
  return {
    ...request,
    headers: { ...request.headers, 'X-API-Authorization': `Bearer ${accessToken}` },
    hasCredentials: true,
  };
}

export async function fetchAccountEntry(client: HttpClient): Promise<AccountEntry> {
  return parseResponse('me/', await client.send({ path: 'me/' }), parseAccountEntry);
}

export async function fetchMyTeam(client: HttpClient, entryId: number): Promise<MyTeam> {
  const path = `my-team/${entryId}/`;
  return parseResponse(path, await client.send({ path }), parseMyTeam);
}

function createSubmissionRequest(
  entryId: number,
  submission: Submission,
  { getPostHeaders }: AccountServices,
): HttpRequest {
  if (submission.kind === 'lineup') {
    const { playerIds, captainId, viceId } = submission.lineup;
    const picks = playerIds.map((playerId, index) => ({
      element: playerId,
      position: index + 1,
      is_captain: playerId === captainId,
      is_vice_captain: playerId === viceId,
    }));
    return {
      path: `my-team/${entryId}/`,
      headers: getPostHeaders('/my-team'),
      body: { chip: submission.chip, picks },
    };
  }

  const transfers = submission.moves.map((move) => ({
    element_in: move.inId,
    element_out: move.outId,
    purchase_price: move.purchasePriceTenths,
    selling_price: move.sellPriceTenths,
  }));
  return {
    path: 'transfers/',
    headers: getPostHeaders('/transfers'),
    body: { chip: submission.chip, entry: entryId, event: submission.gameweek, transfers },
  };
}

/** Resolves when the service has accepted the submission. */
export async function postSubmission(
  client: HttpClient,
  entryId: number,
  submission: Submission,
  services: AccountServices,
): Promise<void> {
  const request = createSubmissionRequest(entryId, submission, services);
  const response = await client.send({ ...request, method: 'POST' });
  const { bodyText } = response;
  if (parseRejection(bodyText)) {
    throw new ApiError(
      { kind: 'rejected', status: 200, bodyText },
      `Validation error in a 2xx body for path=${request.path}`,
    );
  }
  // Success is an empty or JSON body. The host answers with an HTML page during maintenance.
  if (bodyText.trim() !== '') parseResponse(request.path, response, () => null);
}
