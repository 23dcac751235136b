import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useActiveTeam } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { listExpiredPlans } from '@/lib/domain/plans/planCollection';
import { removePlan } from '@/lib/plans/planActions';

import { describeSteps } from './describePlan';

/** 2026 gives "2026/27". */
function formatSeason(season: number): string {
  return `${season}/${String(season + 1).slice(-2)}`;
}

/** Plans of earlier seasons, without their players: those ids now belong to other players. */
export function ExpiredPlans(): ReactElement | null {
  const runtime = useRuntime();
  const storedPlans = useUserStore('plans', (collection) => collection.plans);
  const plans = listExpiredPlans(storedPlans, useActiveTeam());
  if (plans.length === 0) return null;

  return (
    <>
      <SectionHeader label="Earlier seasons" />
      <RowGroup>
        {plans.map((plan) => (
          <ListRow
            key={plan.id}
            title={plan.name}
            subtitle={`Expired · ${formatSeason(plan.season)} · ${describeSteps(plan.steps)}`}
            trailing={
              <IconButton
                variant="plain"
                icon="trash"
                accessibilityLabel={`Delete expired plan ${plan.name}`}
                onPress={() => removePlan(runtime, plan)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
