import { MINUTE_MS } from '@/constants/time';
import type { Moment } from '@/dev/sampleSeason/moments';
import type { FakeGameServer } from '@/dev/server/startFakeGameServer';
import { createRuntime } from '@/lib/runtime/runtime';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/types/notification';

import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';
import { createStoreEntry } from './storedData';
import { advanceTestClock } from './testClock';

/** A phone that has granted the permission and has `enabledKinds` on. */
export function createNotifyingServices(
  server: FakeGameServer,
  enabledKinds: readonly NotificationKind[] = NOTIFICATION_KINDS,
  options: TestServicesOptions = {},
): TestServices {
  const services = createTestServices(server, {
    ...options,
    storedData: { ...createStoreEntry('notifications', { enabledKinds }), ...options.storedData },
  });
  services.notificationScheduler.permission = 'granted';
  return services;
}

/** Sets `moment` and makes the cached scores stale. */
export function advanceToMoment(server: FakeGameServer, moment: Moment): void {
  advanceTestClock(MINUTE_MS);
  server.setMoment(moment);
}

/** One background run in a new process, on the storage of `services`. */
export function runBackgroundTask(services: TestServices): Promise<void> {
  return createRuntime(services).matchDay.refreshInBackground();
}
