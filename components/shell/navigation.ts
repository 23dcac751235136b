import { router } from 'expo-router';

/** A screen that a link opened on a cold start has nothing below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openPlayerDetail(playerId: number): void {
  router.navigate(`/player/${playerId}`);
}
