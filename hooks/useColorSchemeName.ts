import { useColorScheme } from 'react-native';

import { useUserStore } from './useUserStore';

export function useColorSchemeName(): 'dark' | 'light' {
  const appearance = useUserStore('appearance', (state) => state.appearance);
  const deviceScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return appearance === 'device' ? deviceScheme : appearance;
}
