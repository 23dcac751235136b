import { useLocalSearchParams, useNavigation } from 'expo-router';

/** The gameweek that Transfers shows, or NaN. It is held in the route: `/transfers?gameweek=23`. */
export function useSelectedGameweek(): [number, (gameweek: number) => void] {
  const navigation = useNavigation<{ setParams: (parameters: object) => void }>();
  const { gameweek } = useLocalSearchParams();
  return [Number(gameweek), (next) => navigation.setParams({ gameweek: String(next) })];
}
