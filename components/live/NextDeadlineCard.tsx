import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Stat } from '@/components/ui/Stat';
import { StatRow } from '@/components/ui/StatRow';
import { useGame } from '@/hooks/useGame';
import { useNowMs } from '@/hooks/useNowMs';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import { formatDayAndTime, formatTimeRemaining } from '@/lib/format/times';

/** Renders nothing after the season's last deadline. */
export function NextDeadlineCard(): ReactElement | null {
  const gameweek = findNextGameweek(useGame());
  const nowMs = useNowMs();
  if (!gameweek) return null;

  const remainingMs = gameweek.deadlineMs - nowMs;
  return (
    <Card>
      <StatRow>
        <Stat
          label={`Gameweek ${gameweek.id} deadline`}
          size="small"
          value={formatDayAndTime(gameweek.deadlineMs, nowMs)}
        />
        <Stat
          label="Time left"
          size="small"
          align="right"
          tone={remainingMs > 0 ? 'primary' : 'muted'}
          value={remainingMs > 0 ? formatTimeRemaining(remainingMs) : 'Passed'}
        />
      </StatRow>
    </Card>
  );
}
