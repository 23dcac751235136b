import 'react-native-gesture-handler/jestSetup';
import 'expo-router/testing-library';

import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  // The real one is memoized. FlashList would call the mock's bare class as a render function.
  BottomSheetScrollView: jest
    .requireActual('react')
    .memo(jest.requireActual('react-native').ScrollView),
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

// The router's testing library installs Reanimated's mock, which lacks useReducedMotion.
jest.requireMock('react-native-reanimated').useReducedMotion = (): boolean => true;

configure({ asyncUtilTimeout: 20_000 });

// A response can arrive between two steps of a test, outside `act` and `waitFor`.
notifyManager.setBatchNotifyFunction(act);
notifyManager.setNotifyFunction(act);

// FlashList sets state in an animation frame. The worklets mock installs the frame scheduler.
jest.requireMock('react-native-worklets');
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((timeMs) => void act(() => callback(timeMs)));
