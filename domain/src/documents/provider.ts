import * as z from 'zod';
import {isTimeZone} from '../rules/calendarDates';
import {makeOptional} from './fields';

/** The `settings/provider` document. */
export const providerSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string().refine(isTimeZone, 'timeZone is not an IANA time zone name'),
  address: makeOptional(z.string()),
  taxId: makeOptional(z.string()),
  supportPhone: makeOptional(z.string()),
  supportEmail: makeOptional(z.string()),
  openingHours: makeOptional(z.string()),
  paymentInstructions: makeOptional(z.string()),
  privacyPolicyUrl: makeOptional(z.string()),
  termsUrl: makeOptional(z.string()),
});
export type Provider = z.infer<typeof providerSchema>;
