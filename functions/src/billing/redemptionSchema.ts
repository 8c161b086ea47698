import {makeOptional, timestampSchema} from '@permea/domain';
import * as z from 'zod';

/** `bills/{billId}/redemptions/{redemptionId}`: one application of a gift card. */
export const redemptionSchema = z.object({
  giftCardId: z.string(),
  amount: z.number(),
  createdAt: timestampSchema,
  refundedAt: makeOptional(timestampSchema),
});
