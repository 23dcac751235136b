import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useRuntime } from '@/hooks/useRuntime';
import {
  findPlanNameError,
  MAX_PLAN_NAME_LENGTH,
  type PlanNameError,
} from '@/lib/domain/plans/planNames';
import { renamePlan } from '@/lib/plans/planActions';
import type { TransferPlan } from '@/types/plan';

const ERROR_LABELS: Record<PlanNameError, string> = {
  empty: 'Enter a name',
  duplicate: 'Another plan has this name',
};

interface RenamePlanSheetProps {
  plan: TransferPlan;
  /** All plans of the team. */
  plans: readonly TransferPlan[];
  onClose: () => void;
}

export function RenamePlanSheet({ plan, plans, onClose }: RenamePlanSheetProps): ReactElement {
  const runtime = useRuntime();
  const [name, setName] = useState(plan.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const otherPlans = plans.filter(({ id }) => id !== plan.id);
  const error = findPlanNameError(otherPlans, name);

  function saveName(): void {
    setHasSubmitted(true);
    if (error) return;
    renamePlan(runtime, plan, name);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Rename plan"
      footer={<Button label="Save name" onPress={saveName} />}
    >
      <TextField
        label="Plan name"
        defaultValue={plan.name}
        error={hasSubmitted && error ? ERROR_LABELS[error] : null}
        maxLength={MAX_PLAN_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
