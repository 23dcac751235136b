import { act, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { COLOR_THEMES } from '@/constants/colorThemes';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const getServer = setUpFakeServer();

test.each(['dark', 'light'] as const)(
  'the window has the background of the %s theme',
  async (appearance) => {
    const { runtime } = await renderApp(getServer(), { followedEntryIds: [] });
    await screen.findByLabelText('Team ID');

    act(() => runtime.stores.appearance.setState({ appearance }));

    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(
      COLOR_THEMES[appearance].colors.background,
    );
  },
);
