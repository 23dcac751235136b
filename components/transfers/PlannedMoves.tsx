import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { GAPS } from '@/constants/tokens';
import type { Planner } from '@/hooks/transfers/usePlanner';
import { useGame } from '@/hooks/useGame';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { evaluatePlan, type StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { calculatePlanPoints, calculateStepPoints } from '@/lib/domain/plans/planOutlook';
import { findMoveProblem } from '@/lib/domain/plans/planProblems';
import { formatSignedNumber } from '@/lib/format/numbers';
import type { Projections } from '@/types/projection';

import { MoveRow } from './MoveRow';

interface PlannedMovesProps {
  planner: Planner;
  step: StepEvaluation;
  projections: Projections | undefined;
  onChoose: (outId: number) => void;
}

interface PointsStripProps {
  planner: Planner;
  step: StepEvaluation;
  projections: Projections;
}

/** The gameweek's expected points, and the plan's against making no move. */
function PointsStrip({ planner, step, projections }: PointsStripProps): ReactElement {
  const game = useGame();
  const isNarrow = useIsNarrowScreen();
  const { state, evaluations } = planner;
  const stepPoints = calculateStepPoints(game, projections, step);
  const planPoints = calculatePlanPoints(game, projections, evaluations);
  const gain = planPoints - calculatePlanPoints(game, projections, evaluatePlan(game, state, []));
  const gainText =
    gain === 0 ? '' : ` (${formatSignedNumber(gain, 1)}${isNarrow ? '' : ' vs no moves'})`;
  return (
    <NoticeBar
      variant="strip"
      message={stepPoints === null ? 'Estimated' : `Est. ${stepPoints.toFixed(1)} pts`}
      trailingText={`Whole plan ${planPoints.toFixed(1)}${gainText}`}
    />
  );
}

function describeEmptyStep({ freeTransferCount }: StepEvaluation, isLocked: boolean): string {
  if (isLocked) return 'No moves were planned for this gameweek.';
  return freeTransferCount === null
    ? 'Transfers are free this gameweek. Remove players below to start.'
    : 'Remove a player below to plan a move.';
}

export function PlannedMoves({
  planner,
  step,
  projections,
  onChoose,
}: PlannedMovesProps): ReactElement {
  const game = useGame();
  const isLocked = planner.isLocked(step.gameweek);
  return (
    <RowGroup>
      {step.moves.map((move) => (
        <MoveRow
          key={move.outId}
          move={move}
          problem={findMoveProblem(game, step, move)}
          isLocked={isLocked}
          onChoose={() => onChoose(move.outId)}
          onCancel={() => planner.restorePlayer(step.gameweek, move.outId)}
        />
      ))}
      {step.moves.length === 0 && (
        <AppText variant="caption" tone="muted" style={styles.empty}>
          {describeEmptyStep(step, isLocked)}
        </AppText>
      )}
      {projections && <PointsStrip planner={planner} step={step} projections={projections} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: GAPS.lg, paddingVertical: GAPS.md },
});
