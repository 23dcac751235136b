import { useState, type ReactElement } from 'react';

import { useActiveTeam } from '@/hooks/useGame';
import type { SquadState } from '@/lib/domain/squad/squadState';

import type { PlayerConstraints } from './ConstraintChips';
import { OpenSuggestSheet } from './OpenSuggestSheet';

interface SuggestSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Before any planned move. */
  state: SquadState;
  onPlanCreated?: () => void;
}

const NO_CONSTRAINTS: PlayerConstraints = { retainedIds: [], excludedIds: [] };

/** Does no work while closed, but remembers each team's kept and excluded players. */
export function SuggestSheet({ isOpen, ...sheetProps }: SuggestSheetProps): ReactElement | null {
  const { id, season } = useActiveTeam();
  const teamKey = `${id}:${season}`;
  const [constraintsByTeam, setConstraintsByTeam] = useState<Record<string, PlayerConstraints>>({});

  if (!isOpen) return null;
  return (
    <OpenSuggestSheet
      {...sheetProps}
      key={teamKey}
      constraints={constraintsByTeam[teamKey] ?? NO_CONSTRAINTS}
      onConstraintsChange={(constraints) =>
        setConstraintsByTeam({ ...constraintsByTeam, [teamKey]: constraints })
      }
    />
  );
}
