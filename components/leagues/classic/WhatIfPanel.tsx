import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FilterChip } from '@/components/ui/FilterChip';
import { GAPS } from '@/constants/tokens';
import type { ClassicTable } from '@/hooks/leagues/useClassicLeague';
import { useGame } from '@/hooks/useGame';
import { getPlayerName } from '@/lib/domain/game/gameIndex';
import type { WhatIfEvent } from '@/types/simulation';

import { describeWhatIfEvent } from './whatIfLabels';
import { WhatIfSheet } from './WhatIfSheet';

interface WhatIfPanelProps {
  /** The table after `events`. */
  table: ClassicTable;
  ownEntryId: number;
  events: readonly WhatIfEvent[];
  onChange: (events: readonly WhatIfEvent[]) => void;
}

export function WhatIfPanel({
  table,
  ownEntryId,
  events,
  onChange,
}: WhatIfPanelProps): ReactElement {
  const game = useGame();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { index, scores, rows } = table;

  function addEvent(event: WhatIfEvent): void {
    setIsSheetOpen(false);
    onChange([...events, event]);
  }

  return (
    <View style={styles.panel}>
      {events.length === 0 ? (
        <AppText variant="caption" tone="muted" style={styles.hint}>
          Give a player a goal, an assist or a lost clean sheet, and see the table move.
        </AppText>
      ) : (
        <View style={styles.events}>
          {events.map(({ playerId, kind }, eventIndex) => {
            const label = describeWhatIfEvent(getPlayerName(game, playerId), kind);
            return (
              <FilterChip
                key={eventIndex}
                isSelected
                icon="xmark"
                label={label}
                accessibilityLabel={`Remove: ${label}`}
                onPress={() => onChange(events.filter((_, other) => other !== eventIndex))}
              />
            );
          })}
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          isCompact
          icon="plus"
          label="Add an event"
          variant={events.length === 0 ? 'primary' : 'secondary'}
          isDisabled={!rows.some(({ score }) => score !== null)}
          onPress={() => setIsSheetOpen(true)}
          style={styles.addButton}
        />
        {events.length > 0 && (
          <Button isCompact variant="secondary" label="Reset" onPress={() => onChange([])} />
        )}
      </View>
      {isSheetOpen && index && (
        <WhatIfSheet
          index={index}
          scores={scores}
          ownEntryId={ownEntryId}
          onSelect={addEvent}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: GAPS.xs },
  hint: { paddingVertical: GAPS.xs },
  events: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAPS.sm },
  buttons: { flexDirection: 'row', gap: GAPS.sm },
  addButton: { flex: 1 },
});
