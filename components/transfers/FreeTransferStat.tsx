import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { useFreeTransferCorrection } from '@/hooks/transfers/useFreeTransferCorrection';
import type { Planner } from '@/hooks/transfers/usePlanner';
import { useActiveTeam } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import type { StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { MAX_FREE_TRANSFER_COUNT } from '@/lib/domain/squad/freeTransfers';
import { correctFreeTransferCount } from '@/lib/plans/planActions';

import { StatButton } from './StatButton';

const COUNT_OPTIONS = Array.from({ length: MAX_FREE_TRANSFER_COUNT + 1 }, (_, count) => ({
  value: count,
  label: String(count),
}));

interface FreeTransferStatProps {
  planner: Planner;
  step: StepEvaluation;
}

/** A follower can correct the count of the next deadline. Later counts follow from it. */
export function FreeTransferStat({ planner, step }: FreeTransferStatProps): ReactElement {
  const runtime = useRuntime();
  const team = useActiveTeam();
  const { source, gameweek, freeTransferCount } = planner.state;
  const isCorrected = useFreeTransferCorrection(gameweek) !== null;
  const [isOpen, setIsOpen] = useState(false);

  function saveCount(count: number | null): void {
    correctFreeTransferCount(runtime, team, gameweek, count);
    setIsOpen(false);
  }

  return (
    <>
      <StatButton
        label="Free"
        value={String(step.freeTransferCount ?? '∞')}
        accessibilityLabel={`Free transfers: ${step.freeTransferCount ?? 'unlimited'}`}
        isDisabled={source === 'manager' || step.gameweek !== gameweek}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={`Gameweek ${gameweek}`}
        title="Free transfers"
      >
        <AppText tone="muted">
          Armband works this out from your team’s history. If the official game shows another
          number, choose it here. It applies until the deadline.
        </AppText>
        <SegmentedControl
          options={COUNT_OPTIONS}
          value={freeTransferCount ?? 0}
          onChange={saveCount}
        />
        {isCorrected && (
          <TextButton
            label="Use Armband’s count"
            icon="rotate-left"
            onPress={() => saveCount(null)}
          />
        )}
      </Sheet>
    </>
  );
}
