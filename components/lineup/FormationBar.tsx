import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import { GAPS, SIZES } from '@/constants/tokens';
import type { LineupEditor } from '@/hooks/lineup/useLineupEditor';
import type { SwapSelection } from '@/hooks/lineup/useSwapSelection';
import { useGame } from '@/hooks/useGame';
import { findLineupError } from '@/lib/domain/lineup/lineup';

import { BestLineupSheet } from './BestLineupSheet';
import { describeFormation } from './describeLineup';

interface FormationBarProps {
  editor: LineupEditor;
  selection: SwapSelection;
  isEditable: boolean;
}

export function FormationBar({
  editor,
  selection: { selectedPlayer, clearSelection },
  isEditable,
}: FormationBarProps): ReactElement {
  const game = useGame();
  const [isAdviceOpen, setIsAdviceOpen] = useState(false);
  const isSquadKnown = findLineupError(game, editor.lineup)?.kind !== 'unknownPlayer';
  const hint = editor.hasChanges ? ' · not saved yet' : isEditable ? ' · drag or tap to swap' : '';

  return (
    <View style={styles.row}>
      <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.hint}>
        {selectedPlayer
          ? `Swap ${selectedPlayer.name} with…`
          : describeFormation(game, editor.lineup) + hint}
      </AppText>
      {selectedPlayer ? (
        <TextButton label="Cancel" accessibilityLabel="Cancel the swap" onPress={clearSelection} />
      ) : (
        <TextButton
          label="Best XI"
          icon="wand-magic-sparkles"
          isDisabled={!isEditable || !isSquadKnown}
          onPress={() => setIsAdviceOpen(true)}
        />
      )}
      {isAdviceOpen && isEditable && isSquadKnown && (
        <BestLineupSheet editor={editor} onClose={() => setIsAdviceOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    marginVertical: -GAPS.sm,
  },
  hint: { flex: 1 },
});
