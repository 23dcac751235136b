import type { ReactElement } from 'react';

import { ChipRow } from '@/components/ui/ChipRow';
import { FilterChip } from '@/components/ui/FilterChip';
import type { StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { needsAttention } from '@/lib/domain/plans/planProblems';
import { CHIP_LABELS } from '@/lib/format/labels';
import { formatCount } from '@/lib/format/numbers';

interface GameweekChipsProps {
  steps: readonly StepEvaluation[];
  gameweek: number;
  onSelect: (gameweek: number) => void;
}

function getIcon(step: StepEvaluation): string | undefined {
  if (needsAttention(step)) return 'triangle-exclamation';
  return step.chip ? 'bolt' : undefined;
}

function describeStep(step: StepEvaluation): string {
  return [
    `Gameweek ${step.gameweek}`,
    step.moves.length > 0 && formatCount(step.moves.length, 'move'),
    step.chip && CHIP_LABELS[step.chip],
    needsAttention(step) && 'needs attention',
  ]
    .filter(Boolean)
    .join(', ');
}

export function GameweekChips({ steps, gameweek, onSelect }: GameweekChipsProps): ReactElement {
  return (
    <ChipRow>
      {steps.map((step) => (
        <FilterChip
          key={step.gameweek}
          label={`GW ${step.gameweek}${step.moves.length > 0 ? ` · ${step.moves.length}` : ''}`}
          accessibilityLabel={describeStep(step)}
          icon={getIcon(step)}
          isSelected={step.gameweek === gameweek}
          onPress={() => onSelect(step.gameweek)}
        />
      ))}
    </ChipRow>
  );
}
