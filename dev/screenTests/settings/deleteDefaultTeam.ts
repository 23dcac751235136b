import { pressByLabel } from '@/dev/testing/press';

/** Deletes the sample team 1001 from the open Settings screen. */
export async function deleteDefaultTeam(): Promise<void> {
  await pressByLabel('Northbank XI, default team');
  await pressByLabel('Delete team');
  await pressByLabel('Delete');
}
