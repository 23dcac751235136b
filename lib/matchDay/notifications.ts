import { z } from 'zod';

import { planDeadlineReminders } from '@/lib/domain/notifications/deadlineReminders';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { CacheKey } from '@/lib/storage/cacheKey';
import type { Game } from '@/types/game';
import type { NotificationKind, PushMessage } from '@/types/notification';

import { getNotificationTeam } from './trackedQueries';

const DELIVERED_IDS_KEY: CacheKey = ['deliveredMessageIds', {}];
const MAX_DELIVERED_ID_COUNT = 200;
const deliveredIdsSchema = z.array(z.string());

function isKindEnabled({ stores }: CoreRuntime, kind: NotificationKind): boolean {
  return stores.notifications.getState().enabledKinds.includes(kind);
}

export function setKindEnabled(
  { stores }: CoreRuntime,
  kind: NotificationKind,
  isEnabled: boolean,
): void {
  stores.notifications.setState(({ enabledKinds }) => {
    const otherKinds = enabledKinds.filter((enabledKind) => enabledKind !== kind);
    return { enabledKinds: isEnabled ? [...otherKinds, kind] : otherKinds };
  });
}

/** Shows `message` when its kind is on, at most once per id. */
export async function deliverMessage(runtime: CoreRuntime, message: PushMessage): Promise<void> {
  const { recordCache, services } = runtime;
  const deliveredIds = recordCache.read(DELIVERED_IDS_KEY, deliveredIdsSchema) ?? [];
  if (!isKindEnabled(runtime, message.kind) || deliveredIds.includes(message.id)) return;

  recordCache.write(
    DELIVERED_IDS_KEY,
    [...deliveredIds, message.id].slice(-MAX_DELIVERED_ID_COUNT),
    services.getDeviceNowMs(),
  );
  const scheduler = services.notificationScheduler;
  if ((await scheduler.getPermission()) === 'granted') await scheduler.presentMessage(message);
}

/**
 * Makes the system's scheduled reminders equal to the plan.
 *
 * @param game Undefined while the bootstrap is not cached. Enabled reminders then stay as they are.
 */
export async function syncReminders(runtime: CoreRuntime, game: Game | undefined): Promise<void> {
  const { clock, services, stores } = runtime;
  const scheduler = services.notificationScheduler;
  const isEnabled = isKindEnabled(runtime, 'deadline') && stores.teams.getState().teams.length > 0;
  if (isEnabled && !game) return;

  const nowMs = clock.getNowMs();
  const clockErrorMs = services.getDeviceNowMs() - nowMs;
  const reminders =
    isEnabled && game && getNotificationTeam(runtime, game.season)
      ? planDeadlineReminders(game, nowMs)
      : [];
  const scheduledIds = await scheduler.listReminderIds();
  // A planned reminder whose time has passed stays scheduled: Android can deliver it late.
  const obsoleteIds = scheduledIds.filter(
    (id) => !reminders.some((reminder) => reminder.id === id),
  );
  await Promise.all(obsoleteIds.map((id) => scheduler.cancelReminder(id)));

  const missingReminders = reminders.filter(
    ({ id, timeMs }) => timeMs > nowMs && !scheduledIds.includes(id),
  );
  if (missingReminders.length === 0 || (await scheduler.getPermission()) !== 'granted') return;
  await Promise.all(
    missingReminders.map((reminder) =>
      scheduler.scheduleReminder({ ...reminder, timeMs: reminder.timeMs + clockErrorMs }),
    ),
  );
}
