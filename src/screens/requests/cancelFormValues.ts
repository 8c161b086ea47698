import {cancelReasonSchema} from '@permea/domain';
import * as z from 'zod';

export const CANCEL_REASON_OPTIONS = ['resolved', 'unavailable', 'mistake', 'other'] as const;
const optionSchema = z.enum(CANCEL_REASON_OPTIONS);

const cancelFormValuesSchema = z.object({option: optionSchema.nullable(), otherReason: z.string()});
export type CancelFormValues = z.infer<typeof cancelFormValuesSchema>;

export const cancelDraftSchema = cancelFormValuesSchema.partial();

/** Requires an `option`, and validates `otherReason` only when that option is `other`. */
export const cancelFormSchema = cancelFormValuesSchema.pipe(
  z.discriminatedUnion('option', [
    z.object({option: optionSchema.exclude(['other']), otherReason: z.string()}),
    z.object({option: z.literal('other'), otherReason: cancelReasonSchema}),
  ]),
);
export type CancelFormOutput = z.infer<typeof cancelFormSchema>;
