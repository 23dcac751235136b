import { useState, type ReactElement } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { Planner } from '@/hooks/transfers/usePlanner';
import { useGame } from '@/hooks/useGame';
import { findChipError, type StepEvaluation } from '@/lib/domain/plans/evaluatePlan';
import { CHIP_ABBREVIATIONS, CHIP_LABELS } from '@/lib/format/labels';
import { CHIP_NAMES, type ChipName } from '@/types/game';

import { CHIP_ERROR_LABELS } from './describePlan';
import { StatButton } from './StatButton';

const CHIP_DETAILS: Record<ChipName, { icon: string; effect: string }> = {
  wildcard: { icon: 'shuffle', effect: 'Every transfer is free' },
  freehit: { icon: 'bolt', effect: 'A new squad for one gameweek only' },
  bboost: { icon: 'couch', effect: 'The bench scores. Play it on Pick Team.' },
  '3xc': { icon: 'star', effect: 'Captain scores ×3. Play it on Pick Team.' },
};

interface ChipStatProps {
  planner: Planner;
  step: StepEvaluation;
}

export function ChipStat({ planner, step }: ChipStatProps): ReactElement {
  const game = useGame();
  const [isOpen, setIsOpen] = useState(false);
  const { gameweek, openingState, plannedChip, chipError } = step;
  const shownChip = plannedChip ?? openingState.activeChip;
  const isSettled = openingState.activeChip !== null && plannedChip === null;

  const options = CHIP_NAMES.map((chip) => {
    const error = findChipError(game, openingState, chip);
    return {
      value: chip,
      label: CHIP_LABELS[chip],
      subtitle: error ? CHIP_ERROR_LABELS[error] : CHIP_DETAILS[chip].effect,
      icon: CHIP_DETAILS[chip].icon,
      isDisabled: error !== null,
    };
  });

  return (
    <>
      <StatButton
        label="Chip"
        value={shownChip ? CHIP_ABBREVIATIONS[shownChip] : 'None'}
        accessibilityLabel={`Chip: ${shownChip ? CHIP_LABELS[shownChip] : 'none'}`}
        tone={chipError ? 'error' : shownChip ? 'primary' : 'default'}
        isDisabled={isSettled || planner.isLocked(gameweek)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<ChipName | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={`Gameweek ${gameweek}`}
        title="Plan a chip"
        options={[{ value: null, label: 'No chip', icon: 'ban' }, ...options]}
        value={plannedChip}
        onChange={(chip) => chip !== plannedChip && planner.setChip(gameweek, chip)}
      />
    </>
  );
}
