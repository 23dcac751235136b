import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SettingsButton } from '@/components/shell/SettingsButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { useNowMs } from '@/hooks/useNowMs';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import { formatDuration } from '@/lib/format/times';
import type { Gameweek } from '@/types/game';

interface DeadlineHeaderProps {
  title: string;
  /** Shown before the Settings button. */
  actions?: ReactNode;
}

function describeDeadline(gameweek: Gameweek | null, nowMs: number): string {
  if (!gameweek) return 'No more deadlines';
  const { id, deadlineMs } = gameweek;
  if (deadlineMs <= nowMs) return `GW ${id} deadline passed`;
  return `GW ${id} deadline · ${format(deadlineMs, 'EEE HH:mm')} · ${formatDuration(deadlineMs - nowMs)}`;
}

/** A tab's header with the next deadline and its countdown. */
export function DeadlineHeader({ title, actions }: DeadlineHeaderProps): ReactElement {
  const overline = describeDeadline(findNextGameweek(useGame()), useNowMs());
  return (
    <ScreenHeader
      overline={overline}
      title={title}
      right={
        <View style={styles.actions}>
          {actions}
          <SettingsButton />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: SPACING.sm } });
