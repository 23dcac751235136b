import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { GAPS } from '@/constants/tokens';
import type { ManagerAction } from '@/hooks/account/useManagerAction';
import type { LineupEditor } from '@/hooks/lineup/useLineupEditor';
import { useGame } from '@/hooks/useGame';
import { useIsOnline } from '@/hooks/useIsOnline';
import { findLineupError } from '@/lib/domain/lineup/lineup';
import { saveLineup } from '@/lib/manager/managerActions';

interface SaveActionsProps {
  editor: LineupEditor;
  action: ManagerAction;
  isLocked: boolean;
}

export function SaveActions({ editor, action, isLocked }: SaveActionsProps): ReactElement {
  const game = useGame();
  const isOnline = useIsOnline();
  const { state, lineup, chipChoice, hasChanges } = editor;

  if (action.isOutcomeUnknown)
    return <Button label="Check last save" isDisabled={!isOnline} onPress={action.checkOutcome} />;
  if (state.source === 'manager' && !hasChanges && !action.isRunning)
    return <Button label="Team saved" icon="check" isDisabled onPress={action.dismissResult} />;

  function saveTeam(): void {
    editor.acceptAdjustment();
    action.run((context) => saveLineup(context, state.gameweek, lineup, chipChoice));
  }

  return (
    <View style={styles.row}>
      {hasChanges && (
        <Button
          variant="secondary"
          label="Reset"
          accessibilityLabel="Reset to the saved team"
          isDisabled={action.isRunning}
          onPress={editor.discardEdits}
        />
      )}
      <Button
        label="Save team"
        isLoading={action.isRunning}
        isDisabled={isLocked || !isOnline || findLineupError(game, lineup) !== null}
        onPress={saveTeam}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAPS.sm },
  save: { flex: 1 },
});
