import type { MatchDayServices } from '@/services/matchDayServices';
import { publishWidgetSummary } from '@/widgets/homeScreenWidget';

import { createNotificationScheduler } from './createNotificationScheduler';
import { createPushGateway } from './createPushGateway';

export function createMatchDayServices(): MatchDayServices {
  return {
    createPushGateway,
    notificationScheduler: createNotificationScheduler(),
    publishWidgetSummary,
  };
}
