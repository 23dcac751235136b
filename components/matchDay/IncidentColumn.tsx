import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GAPS } from '@/constants/tokens';
import { formatPointsLine } from '@/lib/format/pointsLines';
import type { MatchIncident } from '@/types/match';

import { EventIcon } from './EventIcon';
import { getSpokenName, MatchPlayerName } from './MatchPlayerName';

/** One side's goals, assists, penalties and cards. */
export function IncidentColumn({
  incidents,
  isHome,
}: {
  incidents: readonly MatchIncident[];
  isHome: boolean;
}): ReactElement {
  return (
    <View style={styles.column}>
      {incidents
        .filter((incident) => incident.isHome === isHome)
        .map((incident) => {
          const { kind, player, count } = incident;
          const note = [count > 1 && `×${count}`, kind === 'ownGoals' && 'og']
            .filter(Boolean)
            .join(' ');
          return (
            <View
              key={`${kind}:${player.id}`}
              accessible
              accessibilityLabel={`${getSpokenName(incident)}, ${formatPointsLine(kind, count)}`}
              style={[styles.row, !isHome && styles.awayRow]}
            >
              <EventIcon kind={kind} />
              <MatchPlayerName {...incident} />
              {note !== '' && (
                <AppText variant="micro" tone="muted">
                  {note}
                </AppText>
              )}
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: GAPS.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.xs },
  awayRow: { flexDirection: 'row-reverse' },
});
