import type { Player, PlayerStatus } from '@/types/player';

const STATUS_LABELS: Record<PlayerStatus, string> = {
  available: 'Available',
  doubtful: 'Doubtful',
  injured: 'Injured',
  suspended: 'Suspended',
  unavailable: 'Unavailable',
};

/** "75% chance of playing" or "Injured"; null when the player is not flagged. */
export function formatAvailability({ status, chanceNextPct }: Player): string | null {
  if (status === 'available') return null;
  return status === 'doubtful' && chanceNextPct !== null
    ? `${chanceNextPct}% chance of playing`
    : STATUS_LABELS[status];
}
