import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { Services } from '@/services/services';

import { createAccountServices } from './createAccountServices';
import { createMatchDayServices } from './createMatchDayServices';
import { createNetworkStatus } from './createNetworkStatus';

export function createProductionServices(): Services {
  return {
    apiBaseUrl: 'https://fantasy.premierleague.com/api/',
    requestHeaders: { 'User-Agent': `Armband/${Constants.expoConfig?.version}` },
    getDeviceNowMs: () => Date.now(),
    storage: AsyncStorage,
    networkStatus: createNetworkStatus(),
    ...createAccountServices(),
    ...createMatchDayServices(),
  };
}
