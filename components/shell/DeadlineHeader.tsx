import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { TitleBar } from '@/components/ui/TitleBar';
import { useGame } from '@/hooks/useGame';
import { useNowMs } from '@/hooks/useNowMs';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import { formatTimeRemaining } from '@/lib/format/times';
import type { Gameweek } from '@/types/game';

import { SettingsButton } from './SettingsButton';

function describeDeadline(gameweek: Gameweek | null, nowMs: number): string {
  if (!gameweek) return 'No more deadlines';
  const { id, deadlineMs } = gameweek;
  if (deadlineMs <= nowMs) return `GW ${id} deadline passed`;
  return `GW ${id} deadline · ${format(deadlineMs, 'EEE HH:mm')} · ${formatTimeRemaining(deadlineMs - nowMs)}`;
}

/** A tab's header with the next deadline and its countdown. */
export function DeadlineHeader({ title }: { title: string }): ReactElement {
  const overline = describeDeadline(findNextGameweek(useGame()), useNowMs());
  return <TitleBar overline={overline} title={title} right={<SettingsButton />} />;
}
