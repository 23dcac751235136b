import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GAPS } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { getPlayerName } from '@/lib/domain/game/gameIndex';
import type { StepEvaluation } from '@/lib/domain/plans/evaluatePlan';

/** A summary of the moves in `steps`, one line each. */
export function LaterMoves({ steps }: { steps: readonly StepEvaluation[] }): ReactElement | null {
  const game = useGame();
  const stepsWithMoves = steps.filter(({ transferCount }) => transferCount > 0);
  if (stepsWithMoves.length === 0) return null;

  const getName = (playerId: number | null): string => getPlayerName(game, playerId);

  return (
    <View style={styles.list}>
      <AppText variant="overline" tone="muted">
        Then, with free transfers
      </AppText>
      {stepsWithMoves.map(({ gameweek, moves }) => (
        <View key={gameweek} style={styles.step}>
          <AppText variant="numberSmall" tone="muted">
            {`GW ${gameweek}`.padEnd('GW 00'.length)}
          </AppText>
          <View style={styles.moves}>
            {moves.map(({ outId, inId }) => (
              <AppText
                key={outId}
                variant="caption"
                accessibilityLabel={`Sell ${getName(outId)}, buy ${getName(inId)}`}
              >
                {`${getName(outId)} → ${getName(inId)}`}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAPS.xs },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: GAPS.md },
  moves: { flex: 1, gap: GAPS.xxs },
});
