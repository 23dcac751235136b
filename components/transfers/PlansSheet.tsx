import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { GAPS, SIZES } from '@/constants/tokens';
import type { Planner } from '@/hooks/transfers/usePlanner';
import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { dropCompletedMoves } from '@/lib/domain/plans/completedMoves';
import { evaluatePlan } from '@/lib/domain/plans/evaluatePlan';
import { listPlans } from '@/lib/domain/plans/planCollection';
import { calculatePlanPoints } from '@/lib/domain/plans/planOutlook';
import { needsAttention } from '@/lib/domain/plans/planProblems';
import { activatePlan, createPlan, removePlan } from '@/lib/plans/planActions';
import type { TransferPlan } from '@/types/plan';
import type { Projections } from '@/types/projection';

import { describeSteps } from './describePlan';
import { ExpiredPlans } from './ExpiredPlans';
import { RenamePlanSheet } from './RenamePlanSheet';

interface PlansSheetProps {
  planner: Planner;
  projections: Projections | undefined;
  onClose: () => void;
}

interface PlanRowProps extends Omit<PlansSheetProps, 'onClose'> {
  plan: TransferPlan;
  onPress: () => void;
}

function PlanRow({ plan, planner, projections, onPress }: PlanRowProps): ReactElement {
  const game = useGame();
  const steps = dropCompletedMoves(planner.state, planner.transfers, plan.steps);
  const evaluations = evaluatePlan(game, planner.state, steps);
  const points = projections && calculatePlanPoints(game, projections, evaluations).toFixed(1);
  const isActive = plan.id === planner.plan?.id;
  const subtitle =
    describeSteps(steps) + (evaluations.some(needsAttention) ? ' · Needs attention' : '');

  return (
    <ListRow
      title={plan.name}
      subtitle={subtitle}
      accessibilityLabel={`${plan.name}, ${subtitle}${points ? `, ${points} estimated points` : ''}`}
      trailing={
        <AppText variant="number" tone="warning" style={!isActive && styles.uncheckedPoints}>
          {points}
        </AppText>
      }
      icon="list-check"
      isChecked={isActive}
      onPress={onPress}
    />
  );
}

export function PlansSheet({ planner, projections, onClose }: PlansSheetProps): ReactElement {
  const runtime = useRuntime();
  const team = useActiveTeam();
  const storedPlans = useUserStore('plans', (collection) => collection.plans);
  const [isRenaming, setIsRenaming] = useState(false);
  const plans = listPlans(storedPlans, team);
  const { plan: activePlan, steps } = planner;

  function runAndClose(action: () => void): void {
    action();
    onClose();
  }

  if (isRenaming && activePlan)
    return <RenamePlanSheet plan={activePlan} plans={plans} onClose={onClose} />;

  return (
    <Sheet isOpen onClose={onClose} overline={team.teamName} title="Your plans">
      {plans.length === 0 ? (
        <AppText tone="muted">
          Your first move starts a plan. Keep several to compare their estimated points.
        </AppText>
      ) : (
        <SectionHeader label="Plans" trailingText="Estimated points after hits" />
      )}
      <RowGroup>
        {plans.map((plan) => (
          <PlanRow
            key={plan.id}
            plan={plan}
            planner={planner}
            projections={projections}
            onPress={() => runAndClose(() => activatePlan(runtime, plan))}
          />
        ))}
        <ListRow
          title="New plan"
          icon="plus"
          hasChevron={false}
          onPress={() => runAndClose(() => createPlan(runtime, team))}
        />
      </RowGroup>
      {activePlan && (
        <>
          <SectionHeader label={activePlan.name} />
          <RowGroup>
            <ListRow title="Rename" icon="pen" onPress={() => setIsRenaming(true)} />
            <ListRow
              title="Duplicate"
              icon="clone"
              hasChevron={false}
              onPress={() => runAndClose(() => createPlan(runtime, team, steps, activePlan.name))}
            />
            <ListRow
              title="Delete"
              subtitle="You can undo this"
              icon="trash"
              isDestructive
              hasChevron={false}
              onPress={() => runAndClose(() => removePlan(runtime, activePlan))}
            />
          </RowGroup>
        </>
      )}
      <ExpiredPlans />
    </Sheet>
  );
}

// The margin takes the width of the active row's check mark, so that the figures line up.
const styles = StyleSheet.create({ uncheckedPoints: { marginRight: SIZES.icon + GAPS.md } });
