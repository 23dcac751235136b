import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { GAPS, SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { getPlayerName } from '@/lib/domain/game/gameIndex';
import type { MoveEvaluation } from '@/lib/domain/plans/evaluateMoves';
import type { MoveProblem } from '@/lib/domain/plans/planProblems';

import { describeMoveProblem } from './describePlan';
import { MoveSide } from './MoveSide';

interface MoveRowProps {
  move: MoveEvaluation;
  problem: MoveProblem | null;
  isLocked: boolean;
  onChoose: () => void;
  onCancel: () => void;
}

export function MoveRow({
  move,
  problem,
  isLocked,
  onChoose,
  onCancel,
}: MoveRowProps): ReactElement {
  const game = useGame();
  const outName = getPlayerName(game, move.outId);
  return (
    <View>
      <View style={styles.row}>
        <MoveSide playerId={move.outId} action="Sell" priceTenths={move.sellPriceTenths} />
        <Icon name="arrow-right" size={SIZES.iconSmall} tone={problem ? 'error' : 'primary'} />
        {move.inId === null ? (
          <TextButton
            label="Choose player"
            accessibilityLabel={`Choose a replacement for ${outName}`}
            isDisabled={isLocked || move.error !== null}
            onPress={onChoose}
            style={styles.choose}
          />
        ) : (
          <MoveSide playerId={move.inId} action="Buy" priceTenths={move.purchasePriceTenths} />
        )}
        <View style={styles.cancel}>
          <IconButton
            variant="plain"
            icon="xmark"
            accessibilityLabel={`Cancel the sale of ${outName}`}
            isDisabled={isLocked}
            onPress={onCancel}
          />
        </View>
      </View>
      {problem && (
        <View style={styles.problem}>
          <Icon name="circle-exclamation" size={SIZES.iconSmall} tone="error" />
          <AppText variant="micro" tone="error" style={styles.problemText}>
            {describeMoveProblem(game, move, problem)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.sm, paddingLeft: GAPS.md },
  choose: { flex: 1 },
  cancel: { marginLeft: -GAPS.sm },
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.xs,
    paddingHorizontal: GAPS.md,
    paddingBottom: GAPS.sm,
  },
  problemText: { flexShrink: 1 },
});
