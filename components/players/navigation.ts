import { router } from 'expo-router';

export function openPlayerComparison(playerIds: readonly number[]): void {
  router.push(`/compare-players?ids=${playerIds.join(',')}`);
}
