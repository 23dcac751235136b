import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GAPS } from '@/constants/tokens';
import type { Planner } from '@/hooks/transfers/usePlanner';
import { useGame } from '@/hooks/useGame';
import { getPlayerName } from '@/lib/domain/game/gameIndex';
import {
  canCarryForward,
  carryForward,
  discardMissedSteps,
  listMissedSteps,
} from '@/lib/domain/plans/missedSteps';
import { CHIP_LABELS } from '@/lib/format/labels';
import type { GameIndex } from '@/types/game';
import type { PlanStep } from '@/types/plan';

interface MissedMovesProps {
  planner: Planner;
  onSelectGameweek: (gameweek: number) => void;
}

function describeStep(game: GameIndex, { gameweek, chip, moves }: PlanStep): string {
  const items = moves.map(
    ({ outId, inId }) => `${getPlayerName(game, outId)} → ${getPlayerName(game, inId)}`,
  );
  return `GW ${gameweek}: ${[...(chip ? [CHIP_LABELS[chip]] : []), ...items].join(', ')}`;
}

/** What was planned for a past deadline and not made. Renders nothing when there is none. */
export function MissedMoves({ planner, onSelectGameweek }: MissedMovesProps): ReactElement | null {
  const game = useGame();
  const { state, steps, replaceSteps } = planner;
  const { gameweek } = state;
  const missedSteps = listMissedSteps(steps, gameweek);
  if (missedSteps.length === 0 || planner.isLocked(gameweek)) return null;
  const canCarry = canCarryForward(state, steps);

  function carryMovesForward(): void {
    replaceSteps(carryForward(state, steps));
    onSelectGameweek(gameweek);
  }

  return (
    <Card contentStyle={styles.content}>
      <AppText variant="subheading" role="heading">
        Not made before the deadline
      </AppText>
      {missedSteps.map((step) => (
        <AppText key={step.gameweek} variant="caption" tone="muted">
          {describeStep(game, step)}
        </AppText>
      ))}
      {!canCarry && (
        <AppText variant="caption" tone="error">
          {`GW ${gameweek} already sells the same player or has another chip.`}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          isCompact
          label={`Carry to GW ${gameweek}`}
          isDisabled={!canCarry}
          onPress={carryMovesForward}
          style={styles.primaryAction}
        />
        <Button
          isCompact
          variant="secondary"
          label="Discard"
          onPress={() => replaceSteps(discardMissedSteps(steps, gameweek))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAPS.xs },
  actions: { flexDirection: 'row', gap: GAPS.sm, paddingTop: GAPS.xs },
  primaryAction: { flex: 1 },
});
