import { z } from 'zod';

import { chipNameSchema } from './game';

/** The chips that are saved with a lineup and can be cancelled until the deadline. */
export const lineupChipSchema = chipNameSchema.extract(['bboost', '3xc']);
export type LineupChip = z.infer<typeof lineupChipSchema>;

export const lineupSchema = z.object({
  /** 11 starters by position, the reserve goalkeeper, then the bench in priority order. */
  playerIds: z.array(z.number()).length(15),
  captainId: z.number(),
  viceId: z.number(),
});
export type Lineup = z.infer<typeof lineupSchema>;

/** Unsaved edits of one entry for one gameweek. */
export const lineupDraftSchema = z.object({
  teamId: z.string(),
  season: z.number(),
  gameweek: z.number(),
  /** Null while only the chip has been edited. */
  lineup: lineupSchema.nullable(),
  /** `unchanged` keeps whichever chip is active in the game, even one that the app has not seen. */
  chipChoice: z.enum([...lineupChipSchema.options, 'none', 'unchanged']),
});
type LineupDraft = z.infer<typeof lineupDraftSchema>;
export type LineupEdits = Pick<LineupDraft, 'lineup' | 'chipChoice'>;
export type ChipChoice = LineupDraft['chipChoice'];
