import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import type { Planner } from '@/hooks/transfers/usePlanner';
import { useActiveTeam } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import type { StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { findUndoRecord } from '@/lib/domain/plans/planCollection';
import { undoPlanChange } from '@/lib/plans/planActions';
import type { Projections } from '@/types/projection';

import { PlansSheet } from './PlansSheet';

interface PlanHeaderProps {
  planner: Planner;
  step: StepEvaluation;
  projections: Projections | undefined;
  onSelectGameweek: (gameweek: number) => void;
}

/** The plan's name, which opens the list of plans, and Undo. */
export function PlanHeader({
  planner,
  step,
  projections,
  onSelectGameweek,
}: PlanHeaderProps): ReactElement {
  const runtime = useRuntime();
  const team = useActiveTeam();
  const undoRecord = useUserStore('plans', (collection) => findUndoRecord(collection, team));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function undoChange(): void {
    undoPlanChange(runtime, team);
    if (undoRecord?.gameweek) onSelectGameweek(undoRecord.gameweek);
  }

  return (
    <View style={styles.header}>
      <Touchable
        accessibilityLabel={`Plan: ${planner.planName}`}
        accessibilityHint="Shows your plans"
        onPress={() => setIsSheetOpen(true)}
        style={styles.selector}
      >
        <AppText variant="overline" tone="primary" numberOfLines={1} style={styles.name}>
          {planner.planName}
        </AppText>
        <Icon name="caret-down" size={SIZES.iconSmall} tone="primary" />
        <AppText variant="overline" tone="muted">
          {` Gameweek ${step.gameweek}`}
        </AppText>
      </Touchable>
      {undoRecord && <TextButton label="Undo" icon="rotate-left" onPress={undoChange} />}
      {isSheetOpen && (
        <PlansSheet
          planner={planner}
          projections={projections}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins let the touch targets overlap the gaps, which keeps the height of a section header.
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: GAPS.md,
    marginTop: -GAPS.xs,
    marginBottom: -GAPS.sm,
  },
  selector: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.xs,
  },
  name: { flexShrink: 1 },
});
