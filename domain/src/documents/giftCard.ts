import * as z from 'zod';
import {calendarDateSchema, currencySchema, makeOptional} from './fields';

export const giftCardSchema = z.object({
  id: z.string(),
  code: z.string(),
  userId: makeOptional(z.string()),
  initialValue: z.number(),
  balance: z.number(),
  currency: currencySchema,
  expiresAt: calendarDateSchema,
  status: z.enum(['active', 'used_up', 'expired']),
});
export type GiftCard = z.infer<typeof giftCardSchema>;
export type GiftCardStatus = GiftCard['status'];
