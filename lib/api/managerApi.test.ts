import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createTestAccountServices } from '@/dev/testing/createTestAccountServices';
import type { Submission } from '@/types/submission';

import { createHttpClient } from './httpClient';
import { addBearerHeader, postSubmission } from './managerApi';
import { createServerClock } from './serverClock';

const SUBMISSION: Submission = {
  kind: 'transfers',
  gameweek: 22,
  moves: [],
  chip: 'wildcard',
  bankTenths: 0,
  pointsCost: 0,
};
let server: Server;

async function connectClient(listener: RequestListener) {
  server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const client = createHttpClient({
    baseUrl: `${origin}/`,
    headers: {},
    clock: createServerClock(Date.now),
  });
  return { client, services: createTestAccountServices(origin) };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a request with the bearer header does not follow a redirect', async () => {
  const receivedPaths: unknown[] = [];
  const { client } = await connectClient((request, response) => {
    receivedPaths.push(request.url);
    response.writeHead(307, { Location: '/elsewhere/' }).end();
  });

  await expect(client.send(addBearerHeader({ path: 'me/' }, 'token'))).rejects.toThrow('HTTP 307');
  expect(receivedPaths).toEqual(['/me/']);
});

test.each([
  ['a validation error', '{"non_form_errors":["Too late"]}', 'rejected'],
  ['an HTML page', '<html></html>', 'invalidResponse'],
])('postSubmission does not accept a 200 with %s', async (_, bodyText, expectedKind) => {
  const { client, services } = await connectClient((_request, response) => response.end(bodyText));

  await expect(postSubmission(client, 1001, SUBMISSION, services)).rejects.toMatchObject({
    failure: { kind: expectedKind },
  });
});
