import { z } from 'zod';

import { isTransferChip } from '@/dev/sampleSeason/chips';
import { sortDescending } from '@/dev/sampleSeason/collections';
import { STARTER_COUNT } from '@/dev/sampleSeason/lineup';
import { POSITION_RULES } from '@/dev/sampleSeason/players';
import { SQUAD_SIZE } from '@/dev/sampleSeason/squad';

import {
  canPlayChip,
  getElement,
  type FindElement,
  type ManagedPick,
  type ManagedTeam,
  type RuleResult,
} from './managedTeam';
import {
  createInvalidBodyRejection,
  createRejection,
  findViolation,
  type Rule,
} from './ruleErrors';

const lineupSchema = z.object({
  chip: z.enum(['bboost', '3xc']).nullable(),
  picks: z
    .array(
      z.object({
        element: z.int(),
        position: z.int().min(1).max(SQUAD_SIZE),
        is_captain: z.boolean(),
        is_vice_captain: z.boolean(),
      }),
    )
    .length(SQUAD_SIZE)
    .refine((picks) => new Set(picks.map(({ position }) => position)).size === SQUAD_SIZE, {
      error: 'Each position must appear once',
    }),
});

function listLineupRules(picks: ManagedPick[], findElement: FindElement): Rule[] {
  const types = picks.map(({ elementId }) => getElement(findElement, elementId).element_type);
  const starterTypes = types.slice(0, STARTER_COUNT);
  const isFormationValid = Object.values(POSITION_RULES).every((rules) => {
    const count = starterTypes.filter((type) => type === rules.elementType).length;
    return count >= rules.minStarterCount && count <= rules.maxStarterCount;
  });
  const isOrderValid =
    String(starterTypes) === String([...starterTypes].sort()) &&
    types[STARTER_COUNT] === POSITION_RULES.GKP.elementType;
  const captaincyPicks = picks.filter((pick) => pick.isCaptain || pick.isViceCaptain);
  const isCaptaincyValid =
    captaincyPicks.length === 2 &&
    captaincyPicks.filter((pick) => pick.isCaptain).length === 1 &&
    captaincyPicks.filter((pick) => pick.isViceCaptain).length === 1 &&
    captaincyPicks.every((pick) => picks.indexOf(pick) < STARTER_COUNT);
  return [
    [!isFormationValid, 'picks_formation_invalid', 'The formation is not valid'],
    [!isOrderValid, 'picks_order_invalid', 'Order the starters by type, with a goalkeeper at 12'],
    [!isCaptaincyValid, 'picks_captain_invalid', 'Captain and vice-captain must be two starters'],
  ];
}

/** Has no deadline rule: the service accepts a late lineup. */
export function saveLineup(team: ManagedTeam, body: unknown, findElement: FindElement): RuleResult {
  const { data, error } = lineupSchema.safeParse(body);
  if (error) return createInvalidBodyRejection(error);

  const picks = sortDescending(data.picks, ({ position }) => -position).flatMap((row) =>
    team.picks
      .filter(({ elementId }) => elementId === row.element)
      .map((pick) => ({ ...pick, isCaptain: row.is_captain, isViceCaptain: row.is_vice_captain })),
  );
  const hasWholeSquad = new Set(picks.map(({ elementId }) => elementId)).size === SQUAD_SIZE;
  // A save replaces a team chip, so null cancels it. A transfer chip stays.
  const baseTeam = {
    ...team,
    activeChip: isTransferChip(team.activeChip) ? team.activeChip : null,
  };
  const isChipRejected = data.chip !== null && !canPlayChip(baseTeam, data.chip);
  const violation = findViolation([
    [!hasWholeSquad, 'picks_squad_mismatch', 'Picks must be the current squad'],
    ...listLineupRules(picks, findElement),
    [isChipRejected, 'chip_unavailable', 'This chip is not available'],
  ]);
  if (violation) return createRejection(violation);
  return { team: { ...team, picks, activeChip: data.chip ?? baseTeam.activeChip } };
}
