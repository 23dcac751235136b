import { useMemo, type ReactElement } from 'react';

import { NoticeBar } from '@/components/ui/NoticeBar';
import type { Planner } from '@/hooks/transfers/usePlanner';
import { useGame } from '@/hooks/useGame';
import { useNowMs } from '@/hooks/useNowMs';
import { findStepProblem, needsAttention } from '@/lib/domain/plans/planProblems';
import { findPriceRisk } from '@/lib/domain/plans/priceRisk';
import { formatPrice } from '@/lib/format/numbers';

import { describeStepProblem } from './describePlan';

interface PlanWarningsProps {
  planner: Planner;
  /** The gameweek on screen, whose own problem is shown beside Submit. */
  gameweek: number;
  onSelectGameweek: (gameweek: number) => void;
}

/** The first problem in another gameweek, and the risk from the next price update. */
export function PlanWarnings({
  planner: { state, steps, evaluations },
  gameweek,
  onSelectGameweek,
}: PlanWarningsProps): ReactElement {
  const game = useGame();
  const nowMs = useNowMs();
  const risk = useMemo(() => findPriceRisk(game, state, steps, nowMs), [game, state, steps, nowMs]);
  const otherStep = evaluations.find((step) => step.gameweek !== gameweek && needsAttention(step));
  const problem = otherStep && findStepProblem(otherStep);

  return (
    <>
      {otherStep && problem && (
        <NoticeBar
          tone="error"
          icon="triangle-exclamation"
          message={`GW ${otherStep.gameweek}: ${describeStepProblem(game, problem)}`}
          action={{ label: 'Show', onPress: () => onSelectGameweek(otherStep.gameweek) }}
        />
      )}
      {risk && (
        <NoticeBar
          icon="arrow-trend-up"
          message={`Tonight’s estimated price changes would leave GW ${risk.gameweek} short by ${formatPrice(risk.shortfallTenths)}`}
        />
      )}
    </>
  );
}
