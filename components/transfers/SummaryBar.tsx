import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SubmitTransfersButton } from '@/components/account/SubmitTransfersButton';
import { Stat } from '@/components/ui/Stat';
import { GAPS } from '@/constants/tokens';
import { useActiveTeam } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import type { StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { createTransferQuote } from '@/lib/domain/plans/transferQuote';
import { formatInteger, formatPrice } from '@/lib/format/numbers';
import { completeMoves } from '@/lib/plans/planActions';

import { ClubCountStat } from './ClubCountStat';

interface SummaryBarProps {
  step: StepEvaluation;
  disabledReason: string | null;
}

export function SummaryBar({ step, disabledReason }: SummaryBarProps): ReactElement {
  const runtime = useRuntime();
  const team = useActiveTeam();
  const { budgetTenths, transferPointsCost } = step;
  const hit = formatInteger(-transferPointsCost);

  return (
    <View style={styles.bar}>
      <View style={styles.stats}>
        <Stat
          label="Budget"
          value={formatPrice(budgetTenths)}
          tone={budgetTenths < 0 ? 'error' : 'default'}
        />
        <Stat
          label="Hit"
          value={hit}
          accessibilityLabel={`Hit ${hit} points`}
          tone={transferPointsCost > 0 ? 'error' : 'default'}
        />
        <ClubCountStat step={step} />
      </View>
      <View style={styles.action}>
        <SubmitTransfersButton
          quote={createTransferQuote(step)}
          disabledReason={disabledReason}
          onSubmitted={({ gameweek, moves }) => completeMoves(runtime, team, gameweek, moves)}
        />
      </View>
    </View>
  );
}

// With large text on a small screen, the button wraps to a line of its own.
const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAPS.lg, rowGap: GAPS.sm },
  stats: {
    flexGrow: 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAPS.md,
  },
  action: { flexGrow: 1 },
});
