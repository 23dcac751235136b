import type { ReactElement } from 'react';

import { NoticeBar } from '@/components/ui/NoticeBar';
import { getAvailability } from '@/lib/domain/players/availability';
import { formatAvailability } from '@/lib/format/availability';
import type { Player } from '@/types/player';

const AVAILABILITY_TONES = { doubtful: 'warning', unavailable: 'error' } as const;

/** The game's news about the player. Renders nothing when there is neither news nor a flag. */
export function NewsNotice({ player }: { player: Player }): ReactElement | null {
  const message = player.news || formatAvailability(player);
  if (!message) return null;
  const availability = getAvailability(player);
  return (
    <NoticeBar
      icon="triangle-exclamation"
      tone={availability ? AVAILABILITY_TONES[availability] : 'neutral'}
      message={message}
    />
  );
}
