import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ConfirmSheet } from './ConfirmSheet';
import { OptionSheet } from './OptionSheet';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

function renderSheet(sheet) {
  render(<SafeAreaInsetsContext value={INSETS}>{sheet}</SafeAreaInsetsContext>);
}

afterEach(() => jest.restoreAllMocks());

test('Sheet renders nothing while closed', () => {
  renderSheet(<Sheet isOpen={false} title="Columns" onClose={jest.fn()} />);

  expect(screen.toJSON()).toBeNull();
});

test('Sheet calls onClose from its close button', () => {
  const onClose = jest.fn();
  renderSheet(<Sheet isOpen title="Columns" onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  { isDismissible: true, expectedCallCount: 1 },
  { isDismissible: false, expectedCallCount: 0 },
])(
  'Sheet with isDismissible=$isDismissible calls onClose $expectedCallCount times on Android back',
  ({ isDismissible, expectedCallCount }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    renderSheet(<Sheet isOpen isDismissible={isDismissible} title="Columns" onClose={onClose} />);

    const [, handleBackPress] = addEventListener.mock.lastCall;
    handleBackPress();

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('SearchField in a Sheet clears its text', () => {
  const onChangeText = jest.fn();
  renderSheet(
    <Sheet isOpen size="tall" title="Players" onClose={jest.fn()}>
      <SearchField value="Saka" placeholder="Search" onChangeText={onChangeText} />
    </Sheet>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('ConfirmSheet disables every button while loading', () => {
  renderSheet(
    <ConfirmSheet
      isOpen
      isLoading
      title="Submit?"
      confirmLabel="Submit"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(3);
});

test('OptionSheet checks the option that matches value', () => {
  renderSheet(
    <OptionSheet
      isOpen
      title="Appearance"
      options={OPTIONS}
      value="dark"
      onChange={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Dark');
});

test('OptionSheet passes the pressed option to onChange', () => {
  const onChange = jest.fn();
  renderSheet(
    <OptionSheet
      isOpen
      title="Appearance"
      options={OPTIONS}
      value="dark"
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));

  expect(onChange).toHaveBeenCalledWith('light');
});
