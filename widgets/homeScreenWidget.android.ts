import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { MatchDay } from '@/lib/matchDay/matchDay';
import type { WidgetSummary } from '@/types/widget';

import { renderAndroidWidget } from './android/AndroidWidget';
import { WIDGET_NAME } from './widgetStyle';

export function publishWidgetSummary(summary: WidgetSummary): Promise<void> {
  return requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (widgetInfo) => renderAndroidWidget(summary, widgetInfo),
  });
}

export function registerWidgetHandler(matchDay: MatchDay): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(renderAndroidWidget(await matchDay.loadWidgetSummary(), widgetInfo));
    if (widgetAction === 'WIDGET_RESIZED') return;
    // React Native does not end a headless task that rejects, so the failure is handled here.
    await matchDay
      .refreshInBackground()
      .catch((error: unknown) => console.warn('Failed to refresh the widget', error));
  });
}
