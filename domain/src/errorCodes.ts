import * as z from 'zod';

/** The values of `details.errorCode` in a callable's error. */
export const errorCodeSchema = z.enum([
  'invalid_input',
  'not_found',
  'rate_limited',
  'invalid_code',
  'mail_failed',
  'slot_full',
  'slot_out_of_range',
  'asset_has_open_request',
  'request_not_modifiable',
  'gift_card_not_found',
  'gift_card_claimed',
  'gift_card_expired',
  'gift_card_used_up',
  'currency_mismatch',
  'bill_not_payable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;
