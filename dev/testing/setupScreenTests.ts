import 'react-native-gesture-handler/jestSetup';
import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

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
