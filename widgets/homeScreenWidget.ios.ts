import { createWidget } from 'expo-widgets';

import type { WidgetSummary } from '@/types/widget';

import { IosWidget } from './ios/IosWidget';
import { WIDGET_NAME, WIDGET_STYLE } from './widgetStyle';

const widget = createWidget(WIDGET_NAME, IosWidget);

export async function publishWidgetSummary(summary: WidgetSummary): Promise<void> {
  widget.updateSnapshot({ summary, style: WIDGET_STYLE });
}

/** The iOS extension redraws the stored summary by itself and never starts the app. */
export function registerWidgetHandler(): void {}
