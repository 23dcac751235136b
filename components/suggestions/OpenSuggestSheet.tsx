import { useIsFocused } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';

import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { DataFallback } from '@/components/shell/DataFallback';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useProjections } from '@/hooks/advice/useProjections';
import { useSuggestions } from '@/hooks/suggestions/useSuggestions';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useSeasonFixturesQuery } from '@/hooks/useGameQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { isTransferChip, type TransferChip } from '@/lib/domain/squad/chips';
import type { SquadState } from '@/lib/domain/squad/squadState';
import type { Suggestion } from '@/lib/domain/suggestions/suggestPlans';
import { CHIP_LABELS } from '@/lib/format/labels';
import { createPlanFromMoves } from '@/lib/plans/planActions';

import { ConstraintChips, type PlayerConstraints } from './ConstraintChips';
import { formatEstimateOverline, formatPlanName } from './describeSuggestion';
import { SearchOutcome } from './SearchOutcome';

interface OpenSuggestSheetProps {
  state: SquadState;
  constraints: PlayerConstraints;
  onConstraintsChange: (constraints: PlayerConstraints) => void;
  onClose: () => void;
  onPlanCreated?: () => void;
}

type SearchMode = TransferChip | 'transfers';

export function OpenSuggestSheet({
  state,
  constraints,
  onConstraintsChange,
  onClose,
  onPlanCreated,
}: OpenSuggestSheetProps): ReactElement {
  const runtime = useRuntime();
  const game = useGame();
  const team = useActiveTeam();
  const projections = useProjections();
  const dataStatus = useDataStatus([useSeasonFixturesQuery()]);
  // The sheet gives way to Player Detail, and returns with its results.
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<SearchMode>('transfers');
  const isPlanCreatedRef = useRef(false);

  const chips = state.activeChip === null ? state.availableChips.filter(isTransferChip) : [];
  const chip = mode !== 'transfers' && chips.includes(mode) ? mode : null;
  const request = useMemo(
    () => (projections ? { game, projections, state, chip, ...constraints } : null),
    [game, projections, state, chip, constraints],
  );
  const { status, cancel, restart } = useSuggestions(request);

  function createPlan(suggestion: Suggestion): void {
    // The buttons stay pressable during the sheet's exit animation.
    if (isPlanCreatedRef.current) return;
    isPlanCreatedRef.current = true;
    const name = formatPlanName(suggestion);
    createPlanFromMoves(runtime, game, team, { name, steps: suggestion.steps });
    onPlanCreated?.();
    onClose();
  }

  return (
    <Sheet
      isOpen={isFocused}
      onClose={onClose}
      size="tall"
      overline={formatEstimateOverline(projections?.gameweekIds ?? [])}
      title="Suggested plans"
    >
      {chips.length > 0 && (
        <SegmentedControl<SearchMode>
          options={[
            { value: 'transfers', label: 'Transfers' },
            ...chips.map((name) => ({ value: name, label: CHIP_LABELS[name] })),
          ]}
          value={chip ?? 'transfers'}
          onChange={setMode}
        />
      )}
      {request ? (
        <>
          <ConstraintChips
            state={state}
            projections={request.projections}
            suggestions={status.phase === 'complete' ? status.suggestions : []}
            constraints={constraints}
            onChange={onConstraintsChange}
          />
          <ConnectionNotice status={dataStatus} />
          <SearchOutcome
            status={status}
            chip={chip}
            onCancel={cancel}
            onRestart={restart}
            onSelect={createPlan}
          />
        </>
      ) : (
        <DataFallback status={dataStatus} />
      )}
    </Sheet>
  );
}
