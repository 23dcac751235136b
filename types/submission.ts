import { z } from 'zod';

import { chipNameSchema } from './game';
import { lineupChipSchema, lineupSchema } from './lineup';

const pricedMoveSchema = z.object({
  outId: z.number(),
  inId: z.number(),
  sellPriceTenths: z.number(),
  purchasePriceTenths: z.number(),
});
export type PricedMove = z.infer<typeof pricedMoveSchema>;

/** One gameweek's transfers, with every figure that the user confirms. */
const transferQuoteSchema = z.object({
  gameweek: z.number(),
  moves: z.array(pricedMoveSchema),
  /** The chip that the request activates. */
  chip: chipNameSchema.extract(['wildcard', 'freehit']).nullable(),
  /** After the moves. */
  bankTenths: z.number(),
  /** Of these moves alone; 0 or positive. */
  pointsCost: z.number(),
});
export type TransferQuote = z.infer<typeof transferQuoteSchema>;

/** The content of one POST. */
export const submissionSchema = z.discriminatedUnion('kind', [
  transferQuoteSchema.extend({ kind: z.literal('transfers') }),
  z.object({
    kind: z.literal('lineup'),
    gameweek: z.number(),
    lineup: lineupSchema,
    chip: lineupChipSchema.nullable(),
  }),
]);
export type Submission = z.infer<typeof submissionSchema>;
