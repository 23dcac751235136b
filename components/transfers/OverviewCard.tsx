import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SuggestSheet } from '@/components/suggestions/SuggestSheet';
import { Card } from '@/components/ui/Card';
import { FilterChip } from '@/components/ui/FilterChip';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { Stat } from '@/components/ui/Stat';
import { GAPS } from '@/constants/tokens';
import type { Planner } from '@/hooks/transfers/usePlanner';
import { useActiveTeam } from '@/hooks/useGame';
import type { StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { formatPrice } from '@/lib/format/numbers';

import { ChipStat } from './ChipStat';
import { describeSquadState } from './describePlan';
import { FreeTransferStat } from './FreeTransferStat';

interface OverviewCardProps {
  planner: Planner;
  step: StepEvaluation;
  onSelectGameweek: (gameweek: number) => void;
}

/** What the gameweek starts with. */
export function OverviewCard({ planner, step, onSelectGameweek }: OverviewCardProps): ReactElement {
  const { state } = planner;
  const [isSuggestOpen, setIsSuggestOpen] = useState(false);
  const stateDescription = describeSquadState(state, useActiveTeam().teamName);
  const footer = stateDescription !== null && (
    <NoticeBar variant="strip" tone="neutral" icon="clock-rotate-left" message={stateDescription} />
  );

  return (
    <Card footer={footer} contentStyle={styles.content}>
      <Stat label="Bank" value={formatPrice(step.openingState.bankTenths)} />
      <FreeTransferStat planner={planner} step={step} />
      <ChipStat planner={planner} step={step} />
      <FilterChip
        label="Suggest"
        accessibilityLabel="Suggest transfers"
        icon="wand-magic-sparkles"
        isSelected
        isDisabled={planner.isLocked(state.gameweek)}
        onPress={() => setIsSuggestOpen(true)}
      />
      <SuggestSheet
        isOpen={isSuggestOpen}
        onClose={() => setIsSuggestOpen(false)}
        state={state}
        onPlanCreated={() => onSelectGameweek(state.gameweek)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAPS.sm,
    paddingVertical: GAPS.sm,
  },
});
