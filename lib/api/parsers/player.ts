import { z } from 'zod';

import { POSITIONS, type Player, type PlayerStatus } from '@/types/player';

import {
  joinNames,
  optionalNumber,
  optionalText,
  parseDecimal,
  parseOptionalTimestamp,
} from './fields';

export const elementSchema = z.object({
  id: z.number(),
  web_name: z.string(),
  team: z.number(),
  element_type: z.number(),
  now_cost: z.number(),
  cost_change_start: z.number(),
  status: z.string(),
  first_name: optionalText,
  second_name: optionalText,
  known_name: optionalText,
  news: optionalText,
  news_added: optionalText,
  can_select: z.boolean().nullish(),
  chance_of_playing_next_round: optionalNumber,
  form: optionalText,
  selected_by_percent: optionalText,
  transfers_in_event: optionalNumber,
  transfers_out_event: optionalNumber,
  total_points: optionalNumber,
  minutes: optionalNumber,
  goals_scored: optionalNumber,
  assists: optionalNumber,
  clean_sheets: optionalNumber,
  saves: optionalNumber,
  yellow_cards: optionalNumber,
  bonus: optionalNumber,
  defensive_contribution: optionalNumber,
  ict_index: optionalText,
  expected_goals: optionalText,
  expected_assists: optionalText,
  expected_goals_conceded: optionalText,
  penalties_order: optionalNumber,
  direct_freekicks_order: optionalNumber,
  corners_and_indirect_freekicks_order: optionalNumber,
  price_change_percent: optionalText,
  price_change_projections: z.array(z.object({ projected_percent: optionalText })).nullish(),
  price_change_locked_until: optionalText,
});

const PLAYER_STATUSES = new Map<string, PlayerStatus>([
  ['a', 'available'],
  ['d', 'doubtful'],
  ['i', 'injured'],
  ['s', 'suspended'],
]);

/** Null for an `element_type` that is not one of the four squad positions. */
export function mapPlayer(element: z.infer<typeof elementSchema>): Player | null {
  const position = POSITIONS[element.element_type - 1];
  if (!position) return null;

  return {
    id: element.id,
    name: element.web_name,
    fullName:
      element.known_name || joinNames(element.first_name, element.second_name) || element.web_name,
    clubId: element.team,
    position,
    priceTenths: element.now_cost,
    seasonStartPriceTenths: element.now_cost - element.cost_change_start,
    status: PLAYER_STATUSES.get(element.status) ?? 'unavailable',
    chanceNextPct: element.chance_of_playing_next_round ?? null,
    news: element.news ?? '',
    flaggedAtMs: parseOptionalTimestamp(element.news_added),
    isSelectable: element.can_select ?? element.status !== 'u',
    form: parseDecimal(element.form),
    ownershipPct: parseDecimal(element.selected_by_percent),
    gameweekNetTransferCount:
      (element.transfers_in_event ?? 0) - (element.transfers_out_event ?? 0),
    totalPoints: element.total_points ?? 0,
    minutes: element.minutes ?? 0,
    goalCount: element.goals_scored ?? 0,
    assistCount: element.assists ?? 0,
    cleanSheetCount: element.clean_sheets ?? 0,
    saveCount: element.saves ?? 0,
    yellowCardCount: element.yellow_cards ?? 0,
    bonus: element.bonus ?? 0,
    defensiveActionCount: element.defensive_contribution ?? 0,
    ictIndex: parseDecimal(element.ict_index),
    expectedGoals: parseDecimal(element.expected_goals),
    expectedAssists: parseDecimal(element.expected_assists),
    expectedGoalsConceded: parseDecimal(element.expected_goals_conceded),
    penaltyOrder: element.penalties_order ?? null,
    freeKickOrder: element.direct_freekicks_order ?? null,
    cornerOrder: element.corners_and_indirect_freekicks_order ?? null,
    priceProgressPct: element.price_change_percent
      ? parseDecimal(element.price_change_percent)
      : null,
    projectedPriceProgressPcts: (element.price_change_projections ?? []).map((projection) =>
      parseDecimal(projection.projected_percent),
    ),
    priceLockedUntilMs: parseOptionalTimestamp(element.price_change_locked_until),
  };
}
