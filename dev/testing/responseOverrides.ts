import type { FakeGameServer } from '@/dev/server/startFakeGameServer';

const CURRENT_LIVE_PATH = 'event/21/live/';

interface LiveBody {
  elements: {
    id: number;
    stats: { minutes: number; total_points: number; bonus: number };
    explain: { fixture: number; stats: { identifier: string; value: number; points: number }[] }[];
  }[];
}

/** Gives a player these figures in gameweek 21, without bonus. */
export function overridePlayerStats(
  server: FakeGameServer,
  playerId: number,
  { minutes, points }: { minutes: number; points: number },
): void {
  server.overrideResponse(CURRENT_LIVE_PATH, (body: LiveBody) => {
    for (const element of body.elements.filter(({ id }) => id === playerId)) {
      element.stats = { minutes, total_points: points, bonus: 0 };
      element.explain = element.explain.map(({ fixture }) => ({
        fixture,
        stats: [{ identifier: 'minutes', value: minutes, points }],
      }));
    }
    return body;
  });
}

/** Removes the published bonus of gameweek 21, as the service behaved before 2026/27. */
export function removePublishedBonus(server: FakeGameServer): void {
  server.overrideResponse(CURRENT_LIVE_PATH, (body: LiveBody) => {
    for (const { stats, explain } of body.elements) {
      stats.total_points -= stats.bonus;
      stats.bonus = 0;
      for (const row of explain)
        row.stats = row.stats.filter(({ identifier }) => identifier !== 'bonus');
    }
    return body;
  });
}

/** Leaves a player out of the bootstrap until the returned function is called. */
export function removeBootstrapPlayer(server: FakeGameServer, playerId: number): () => void {
  return server.overrideResponse('bootstrap-static/', (body: { elements: { id: number }[] }) => ({
    ...body,
    elements: body.elements.filter(({ id }) => id !== playerId),
  }));
}

export function overridePlayer(server: FakeGameServer, playerId: number, fields: object): void {
  server.overrideResponse('bootstrap-static/', (body: { elements: { id: number }[] }) => ({
    ...body,
    elements: body.elements.map((element) =>
      element.id === playerId ? { ...element, ...fields } : element,
    ),
  }));
}
