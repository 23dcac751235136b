import { z } from 'zod';

import { chipNameSchema } from './game';

const plannedMoveSchema = z.object({
  outId: z.number(),
  /** Null while the removed player has no replacement. */
  inId: z.number().nullable(),
  // Market prices when the move was planned. They identify a later price change.
  outPriceTenths: z.number(),
  inPriceTenths: z.number().nullable(),
});
export type PlannedMove = z.infer<typeof plannedMoveSchema>;

const planStepSchema = z.object({
  gameweek: z.number(),
  chip: chipNameSchema.nullable(),
  moves: z.array(plannedMoveSchema),
});
export type PlanStep = z.infer<typeof planStepSchema>;

const transferPlanSchema = z.object({
  id: z.string(),
  /** `FollowedTeam.id`. */
  teamId: z.string(),
  /** The season in which the player ids are valid. */
  season: z.number(),
  name: z.string(),
  createdAtMs: z.number(),
  /** One per gameweek that has a move or a chip, ascending. */
  steps: z.array(planStepSchema),
});
export type TransferPlan = z.infer<typeof transferPlanSchema>;

/** A move with both players chosen. */
export interface Move {
  outId: number;
  inId: number;
}

const undoRecordSchema = z.object({
  teamId: z.string(),
  season: z.number(),
  planId: z.string(),
  /** Null when the change created the plan. */
  previousPlan: transferPlanSchema.nullable(),
  /** Null when the change concerned the whole plan. */
  gameweek: z.number().nullable(),
});
export type UndoRecord = z.infer<typeof undoRecordSchema>;

/** The plans of every followed team. */
export const planCollectionSchema = z.object({
  plans: z.array(transferPlanSchema),
  selections: z.array(z.object({ teamId: z.string(), planId: z.string() })),
  /** Oldest first. */
  undoRecords: z.array(undoRecordSchema),
});
export type PlanCollection = z.infer<typeof planCollectionSchema>;
