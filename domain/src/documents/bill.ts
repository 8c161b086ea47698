import * as z from 'zod';
import {calculateBillTotals} from '../rules/billTotals';
import {currencySchema, makeOptional, timestampSchema} from './fields';

const lineItemSchema = z.object({
  description: z.string(),
  // A negative qty is a credit, and unitPrice may have more than 2 decimals.
  qty: z.number(),
  unitPrice: z.number(),
  amount: z.number(),
});
export type LineItem = z.infer<typeof lineItemSchema>;

const storedBillSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  userId: z.string(),
  items: z.array(lineItemSchema),
  serviceCharge: z.number(),
  distanceKm: z.number(),
  distanceFee: z.number(),
  discounts: z.array(z.object({label: z.string(), amount: z.number()})),
  giftCardApplied: z.number(),
  taxRate: z.number(),
  tax: z.number(),
  total: z.number(),
  currency: currencySchema,
  status: z.enum(['issued', 'paid', 'void']),
  invoiceUrl: makeOptional(z.string()),
  invoiceNumber: makeOptional(z.string()),
  issuedAt: timestampSchema,
});
export type Bill = z.infer<typeof storedBillSchema>;
export type BillStatus = Bill['status'];

/** An `issued` bill with nothing due, as for a visit under warranty, parses as `paid`. */
export const billSchema = storedBillSchema.overwrite(bill =>
  bill.status === 'issued' && calculateBillTotals(bill).total === 0
    ? {...bill, status: 'paid' as const}
    : bill,
);
