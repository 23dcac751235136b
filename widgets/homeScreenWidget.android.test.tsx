import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { WIDGET_SUMMARIES } from '@/dev/testing/widgetSummaries';

import { registerWidgetHandler } from './homeScreenWidget.android';

jest.mock('react-native-android-widget', () => ({ registerWidgetTaskHandler: jest.fn() }));

async function handleAction(widgetAction: string) {
  const steps: string[] = [];
  registerWidgetHandler({
    loadWidgetSummary: async () => WIDGET_SUMMARIES.live,
    refreshInBackground: async () => void steps.push('refresh'),
  });
  const [handler] = (registerWidgetTaskHandler as jest.Mock).mock.lastCall;
  await handler({
    widgetAction,
    widgetInfo: { width: 160, height: 170 },
    renderWidget: () => steps.push('draw'),
  });
  return steps;
}

test.each([
  ['WIDGET_ADDED', ['draw', 'refresh']],
  ['WIDGET_UPDATE', ['draw', 'refresh']],
  ['WIDGET_RESIZED', ['draw']],
  ['WIDGET_DELETED', []],
])('%s runs the steps %j', async (widgetAction, expectedSteps) => {
  expect(await handleAction(widgetAction)).toEqual(expectedSteps);
});
