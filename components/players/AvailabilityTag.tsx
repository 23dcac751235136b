import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import { getAvailability } from '@/lib/domain/players/availability';
import type { Player } from '@/types/player';

/** Renders nothing for an available player. Speak it with `formatAvailability`. */
export function AvailabilityTag({ player }: { player: Player }): ReactElement | null {
  const availability = getAvailability(player);
  if (!availability) return null;
  if (availability === 'unavailable') return <Tag label="Out" tone="error" />;
  return (
    <Tag label={player.chanceNextPct === null ? '?' : `${player.chanceNextPct}%`} tone="warning" />
  );
}
