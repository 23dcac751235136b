import type { Player } from '@/types/player';

export type Availability = 'doubtful' | 'unavailable';

/** The severity of the player's flag; undefined when there is none. */
export function getAvailability({ status }: Player): Availability | undefined {
  if (status === 'available') return undefined;
  return status === 'doubtful' ? 'doubtful' : 'unavailable';
}
