import { useState, type ReactElement } from 'react';

import { ChipRow } from '@/components/ui/ChipRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { useGame } from '@/hooks/useGame';
import { sortPlayers } from '@/lib/domain/players/playerSort';
import type { SquadState } from '@/lib/domain/squad/squadState';
import type { SuggestionRequest } from '@/lib/domain/suggestions/planSearch';
import type { Suggestion } from '@/lib/domain/suggestions/suggestPlans';
import type { Player } from '@/types/player';
import type { Projections } from '@/types/projection';

import { PlayerSelectionSheet } from './PlayerSelectionSheet';

export type PlayerConstraints = Pick<SuggestionRequest, 'retainedIds' | 'excludedIds'>;

interface ConstraintChipsProps {
  state: SquadState;
  projections: Projections;
  suggestions: readonly Suggestion[];
  constraints: PlayerConstraints;
  onChange: (constraints: PlayerConstraints) => void;
}

interface Selection {
  field: keyof PlayerConstraints;
  players: Player[];
}

const TEXTS = {
  retainedIds: {
    title: 'Keep players',
    overline: 'Never suggested for sale',
    countLabel: 'Keeping',
  },
  excludedIds: {
    title: 'Exclude players',
    overline: 'Never suggested to buy',
    countLabel: 'Excluding',
  },
};

export function ConstraintChips({
  state,
  projections,
  suggestions,
  constraints,
  onChange,
}: ConstraintChipsProps): ReactElement {
  const game = useGame();
  const [selection, setSelection] = useState<Selection | null>(null);
  const getPoints = ({ id }: Player): number => projections.byPlayerId.get(id)?.totalPoints ?? 0;

  /** The selected players first, then the suggested purchases, then the rest by expected points. */
  function openSelection(field: keyof PlayerConstraints): void {
    const memberIds = new Set(state.members.map(({ playerId }) => playerId));
    const isListed = ({ id, isSelectable }: Player): boolean =>
      field === 'retainedIds' ? memberIds.has(id) : isSelectable && !memberIds.has(id);
    const purchaseIds = new Set(
      suggestions.flatMap(({ steps }) => steps[0]?.moves.map(({ inId }) => inId) ?? []),
    );
    const isSelected = ({ id }: Player): boolean => constraints[field].includes(id);
    const getPriority = (player: Player): number =>
      isSelected(player) ? 2 : Number(purchaseIds.has(player.id));
    const players = game.players.filter((player) => isListed(player) || isSelected(player));
    setSelection({
      field,
      players: sortPlayers(players, getPoints).sort((a, b) => getPriority(b) - getPriority(a)),
    });
  }

  function renderChip(field: keyof PlayerConstraints, icon: string): ReactElement {
    const playerCount = constraints[field].length;
    const { title, countLabel } = TEXTS[field];
    return (
      <FilterChip
        hasMenu
        icon={icon}
        label={playerCount > 0 ? `${countLabel} ${playerCount}` : title}
        isSelected={playerCount > 0}
        onPress={() => openSelection(field)}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {renderChip('retainedIds', 'lock')}
        {renderChip('excludedIds', 'ban')}
      </ChipRow>
      {selection && (
        <PlayerSelectionSheet
          title={TEXTS[selection.field].title}
          overline={TEXTS[selection.field].overline}
          players={selection.players}
          getPoints={getPoints}
          initialIds={constraints[selection.field]}
          onChange={(playerIds) => onChange({ ...constraints, [selection.field]: playerIds })}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
