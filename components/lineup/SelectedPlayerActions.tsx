import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlayerDetail } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { GAPS } from '@/constants/tokens';
import type { LineupEditor } from '@/hooks/lineup/useLineupEditor';
import { isStarter } from '@/lib/domain/lineup/lineup';
import { setCaptain, setViceCaptain } from '@/lib/domain/lineup/lineupEdits';
import type { Lineup } from '@/types/lineup';
import type { Player } from '@/types/player';

interface SelectedPlayerActionsProps {
  player: Player;
  editor: LineupEditor;
  onDone: () => void;
}

export function SelectedPlayerActions({
  player: { id, name },
  editor,
  onDone,
}: SelectedPlayerActionsProps): ReactElement {
  const { lineup } = editor;

  function applyLineup(nextLineup: Lineup): void {
    editor.setLineup(nextLineup);
    onDone();
  }

  return (
    <View style={styles.row}>
      {isStarter(lineup, id) && (
        <>
          <Button
            label="Captain"
            accessibilityLabel={`Make ${name} captain`}
            isDisabled={id === lineup.captainId}
            onPress={() => applyLineup(setCaptain(lineup, id))}
            style={styles.button}
          />
          <Button
            variant="secondary"
            label="Vice"
            accessibilityLabel={`Make ${name} vice-captain`}
            isDisabled={id === lineup.viceId}
            onPress={() => applyLineup(setViceCaptain(lineup, id))}
            style={styles.button}
          />
        </>
      )}
      <Button
        variant="secondary"
        label="Details"
        accessibilityLabel={`Details of ${name}`}
        onPress={() => {
          onDone();
          openPlayerDetail(id);
        }}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAPS.sm },
  button: { flex: 1, paddingHorizontal: GAPS.xs },
});
