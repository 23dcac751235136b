import { screen } from '@testing-library/react-native';

import type { FakeGameServer } from '@/dev/server/startFakeGameServer';
import { createStoredPlan } from '@/dev/testing/plans';
import { renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import type { PlanStep } from '@/types/plan';

/** Players of the sample season. The first four are in the squad of entry 1001. */
export const PLAYER_IDS = {
  correia: 287,
  odegaard: 16,
  thorncroft: 576,
  harfield: 276,
  stanwood: 426,
  brooklow: 157,
  marford: 261,
  clayby: 65,
  /** Has left the league. */
  harlow: 28,
};

/** Opens Transfers for entry 1001 with a stored plan of `steps`, and waits for the squad. */
export async function openTransfers(
  server: FakeGameServer,
  ...steps: PlanStep[]
): Promise<RenderedApp> {
  const storedData = steps.length > 0 ? createStoredPlan(...steps) : {};
  const app = await renderApp(server, { path: '/transfers', storedData });
  await screen.findByLabelText('Submit');
  await app.waitUntilIdle();
  return app;
}
