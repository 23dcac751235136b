import { z } from 'zod';

import { sumBy } from '@/dev/sampleSeason/collections';
import { GAME_SETTINGS } from '@/dev/sampleSeason/responses/gameSettings';

import {
  canPlayChip,
  getElement,
  getSellingPrice,
  hasUnlimitedTransfers,
  type FindElement,
  type ManagedTeam,
  type RuleResult,
} from './managedTeam';
import {
  createInvalidBodyRejection,
  createRejection,
  findViolation,
  type Rule,
} from './ruleErrors';

const transferSchema = z.object({
  element_in: z.int(),
  element_out: z.int(),
  purchase_price: z.int(),
  selling_price: z.int(),
});

const submissionSchema = z.object({
  chip: z.enum(['wildcard', 'freehit']).nullable(),
  entry: z.int(),
  event: z.int(),
  transfers: z.array(transferSchema),
});

type Transfer = z.infer<typeof transferSchema>;
type Submission = z.infer<typeof submissionSchema>;

function listTransferRules(
  team: ManagedTeam,
  transfer: Transfer,
  earlierTransfers: Transfer[],
  findElement: FindElement,
): Rule[] {
  const pickOut = team.picks.find(({ elementId }) => elementId === transfer.element_out);
  const elementIn = findElement(transfer.element_in);
  if (!pickOut || earlierTransfers.some((other) => other.element_out === transfer.element_out)) {
    return [[true, 'transfer_element_out_not_pick', 'Element out is not a current pick']];
  }
  if (!elementIn?.can_select) {
    return [[true, 'transfer_element_in_unavailable', 'Element in cannot be selected']];
  }
  const isOwned =
    team.picks.some(({ elementId }) => elementId === elementIn.id) ||
    earlierTransfers.some((other) => other.element_in === elementIn.id);
  return [
    [isOwned, 'transfer_element_in_is_pick', 'Element in is already picked'],
    [
      elementIn.element_type !== getElement(findElement, pickOut.elementId).element_type,
      'transfer_element_type_mismatch',
      'Element in and element out must be of the same type',
    ],
    [
      transfer.purchase_price !== elementIn.now_cost,
      'transfer_element_in_price_mismatch',
      'The price of element in has changed',
    ],
    [
      transfer.selling_price !== getSellingPrice(pickOut, findElement),
      'transfer_element_out_price_mismatch',
      'The selling price of element out has changed',
    ],
  ];
}

function applyTransfers(team: ManagedTeam, { chip, transfers }: Submission): ManagedTeam {
  return {
    ...team,
    picks: team.picks.map((pick) => {
      const transfer = transfers.find((item) => item.element_out === pick.elementId);
      if (!transfer) return pick;
      return { ...pick, elementId: transfer.element_in, purchasePrice: transfer.purchase_price };
    }),
    bank: team.bank + sumBy(transfers, (item) => item.selling_price - item.purchase_price),
    madeTransferCount: team.madeTransferCount + transfers.length,
    activeChip: chip ?? team.activeChip,
  };
}

function listSquadRules(team: ManagedTeam, findElement: FindElement): Rule[] {
  const clubIds = team.picks.map(({ elementId }) => getElement(findElement, elementId).team);
  const exceedsClubLimit = clubIds.some(
    (clubId) => clubIds.filter((id) => id === clubId).length > GAME_SETTINGS.squad_team_limit,
  );
  const exceedsCap =
    !hasUnlimitedTransfers(team) && team.madeTransferCount > GAME_SETTINGS.transfers_cap;
  return [
    [team.bank < 0, 'transfer_insufficient_balance', 'You do not have enough money'],
    [exceedsClubLimit, 'transfer_team_limit_reached', 'Too many players from one club'],
    [exceedsCap, 'transfer_cap_exceeded', 'Too many transfers in this gameweek'],
  ];
}

/** Applies all of the transfers or none. */
export function submitTransfers(
  team: ManagedTeam,
  body: unknown,
  findElement: FindElement,
  nowMs: number,
): RuleResult {
  const { data, error } = submissionSchema.safeParse(body);
  if (error) return createInvalidBodyRejection(error);
  if (data.entry !== team.entryId) {
    const entryError = {
      message: 'Entry did not match logged in entry',
      code: 'transfer_entry_mismatch',
    };
    return { errors: { entry: [entryError] } };
  }

  const requestViolation = findViolation([
    [
      data.event < team.gameweek || nowMs >= team.deadlineMs,
      'transfer_deadline_passed',
      'The deadline has passed',
    ],
    [data.event > team.gameweek, 'transfer_event_mismatch', 'Event is not the next gameweek'],
    [
      data.chip !== null && !canPlayChip(team, data.chip),
      'chip_unavailable',
      'This chip is not available',
    ],
  ]);
  if (requestViolation) return createRejection(requestViolation);

  const rowViolations = data.transfers.map((transfer, index) =>
    findViolation(listTransferRules(team, transfer, data.transfers.slice(0, index), findElement)),
  );
  if (rowViolations.some(Boolean)) {
    const rows = rowViolations.map((violation) =>
      violation ? { non_field_errors: [violation] } : {},
    );
    return { errors: { transfers: rows } };
  }

  const newTeam = applyTransfers(team, data);
  const squadRules = data.transfers.length > 0 ? listSquadRules(newTeam, findElement) : [];
  const squadViolation = findViolation(squadRules);
  return squadViolation ? createRejection(squadViolation) : { team: newTeam };
}
