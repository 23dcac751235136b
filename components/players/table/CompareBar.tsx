import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlayerComparison } from '@/components/players/navigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GAPS } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/lib/domain/players/comparison';

function describeSelection(selectedCount: number): string {
  if (selectedCount === 0) return `Pick ${MIN_COMPARED_COUNT} to ${MAX_COMPARED_COUNT} players`;
  if (selectedCount < MIN_COMPARED_COUNT) return 'Pick one more';
  return selectedCount < MAX_COMPARED_COUNT
    ? `${selectedCount} picked`
    : `${selectedCount} picked, the most you can compare`;
}

export function CompareBar({ playerIds }: { playerIds: readonly number[] }): ReactElement {
  const { playersById } = useGame();
  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="captionStrong">{describeSelection(playerIds.length)}</AppText>
        {playerIds.length > 0 && (
          <AppText variant="micro" tone="muted" numberOfLines={1}>
            {playerIds.map((id) => playersById.get(id)?.name).join(', ')}
          </AppText>
        )}
      </View>
      <Button
        isCompact
        label="Compare"
        isDisabled={playerIds.length < MIN_COMPARED_COUNT}
        onPress={() => openPlayerComparison(playerIds)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    marginTop: -GAPS.sm,
    marginBottom: GAPS.sm,
  },
  texts: { flex: 1 },
});
