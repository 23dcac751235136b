import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestServices } from '@/dev/testing/createTestServices';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();
const SCRIPTED_GOAL = {
  id: 'a',
  kind: 'goal',
  title: 'Afolabi scores',
  body: '',
  path: '/',
} as const;

async function turnOn(label: string) {
  const toggle = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(toggle));
}

function isSwitchOn(label: string) {
  return screen.getByLabelText(label).props.accessibilityState.checked;
}

describe('settings', () => {
  const openNotifications = () => renderApp(getServer(), { path: '/settings/notifications' });

  test('a new install shows nothing and does not ask for permission', async () => {
    const { services } = await renderApp(getServer(), { path: '/settings' });

    await services.emitPushMessage(SCRIPTED_GOAL);

    expect(await screen.findByLabelText('Notifications, Off')).toBeOnTheScreen();
    expect(services.notificationScheduler).toMatchObject({
      permission: 'undetermined',
      presentedMessages: [],
      reminders: [],
    });
  });

  test('a scripted goal is shown once Goals is on', async () => {
    const { services } = await openNotifications();

    await turnOn('Goals');
    await services.emitPushMessage(SCRIPTED_GOAL);

    expect(services.notificationScheduler.presentedMessages).toEqual([SCRIPTED_GOAL]);
  });

  test('turning deadline reminders on schedules them', async () => {
    const { services } = await openNotifications();

    await turnOn('Deadline reminders');

    await waitFor(() =>
      expect(services.notificationScheduler.reminders[0]?.title).toBe(
        'Gameweek 22 deadline in 24 hours',
      ),
    );
  });

  test('the choice survives a restart', async () => {
    const app = await openNotifications();
    await turnOn('Assists');

    await app.restart('/settings');

    expect(await screen.findByLabelText('Notifications, 1 on')).toBeOnTheScreen();
  });

  test('a denied permission is explained and the switch stays off', async () => {
    const { services } = await openNotifications();
    services.notificationScheduler.promptAnswer = 'denied';

    await turnOn('Goals');

    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
    expect(isSwitchOn('Goals')).toBe(false);
  });

  test("the explanation opens the phone's settings", async () => {
    const services = createTestServices(getServer());
    services.notificationScheduler.permission = 'denied';
    await renderApp(getServer(), { services, path: '/settings/notifications' });

    await pressByLabel('Open phone settings');

    expect(services.notificationScheduler.settingsOpenCount).toBe(1);
  });
});

describe('a tap', () => {
  async function renderLive() {
    const app = await renderApp(getServer(), { followedEntryIds: [1001, 1004] });
    await screen.findByLabelText('Live 63');
    return (path: string) =>
      act(async () => app.services.notificationScheduler.tapMessage({ path }));
  }

  test("that starts the app opens the team's feed", async () => {
    const services = createTestServices(getServer(), { followedEntryIds: [1001, 1004] });
    services.notificationScheduler.tapMessage({ path: '/?teamId=2026-1004&view=feed' });

    await renderApp(getServer(), { services });

    expect(await screen.findByLabelText('Live 60')).toBeOnTheScreen();
    expect(screen.getByText('Newest first')).toBeOnTheScreen();
  });

  test.each([
    ['/pick-team', /GW 22 deadline/i],
    ['/player/576', /chance of playing/],
    ['/stats?view=prices', /Risers|rise/i],
  ])('opens %s', async (path, expectedText) => {
    const tapMessage = await renderLive();

    await tapMessage(path);

    expect(await screen.findAllByText(expectedText)).not.toEqual([]);
  });

  test.each(['/settings/notifications', '/player/576'])(
    'closes %s on its way to the feed',
    async (openPath) => {
      const tapMessage = await renderLive();
      await act(async () => router.navigate(openPath));

      await tapMessage('/?teamId=2026-1001&view=feed');

      expect(await screen.findByText('Newest first')).toBeOnTheScreen();
      expect(router.canDismiss()).toBe(false);
    },
  );
});
