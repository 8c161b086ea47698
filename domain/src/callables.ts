import * as z from 'zod';
import {serviceTypeSchema} from './documents/request';
import {
  cancelReasonSchema,
  descriptionSchema,
  documentIdSchema,
  emailSchema,
  giftCardCodeSchema,
  phoneSchema,
  signInCodeSchema,
} from './input/fields';
import {addressInputSchema} from './input/forms';

export const DEFAULT_FUNCTIONS_REGION = 'us-central1';
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const SIGN_IN_CODE_MAX_ATTEMPT_COUNT = 5;
export const SIGN_IN_CODE_RESEND_INTERVAL_MS = 30_000;

// Accepts and discards any payload; the callable protocol encodes `undefined` as null.
const voidSchema = z.unknown().transform((): void => undefined);

const pushTokenInputSchema = z.object({pushToken: z.string().min(1).max(1024)});

const fileSchema = z.object({fileName: z.string(), contentBase64: z.string()});
export type GeneratedFile = z.infer<typeof fileSchema>;

/** The contract of each callable, shared by the app and the functions. */
export const callableSchemas = {
  requestCode: {input: z.object({email: emailSchema}), output: voidSchema},
  verifyCode: {
    input: z.object({email: emailSchema, code: signInCodeSchema}),
    output: z.object({customToken: z.string(), isPasswordRemoved: z.boolean()}),
  },
  createBooking: {
    input: z.object({
      requestId: documentIdSchema,
      assetId: documentIdSchema,
      serviceType: serviceTypeSchema,
      description: descriptionSchema,
      slotId: documentIdSchema,
      address: addressInputSchema,
      contactPhone: phoneSchema,
    }),
    output: z.object({reference: z.string()}),
  },
  rescheduleBooking: {
    input: z.object({requestId: documentIdSchema, slotId: documentIdSchema}),
    output: voidSchema,
  },
  cancelBooking: {
    input: z.object({requestId: documentIdSchema, cancelReason: cancelReasonSchema}),
    output: voidSchema,
  },
  claimGiftCard: {
    input: z.object({code: giftCardCodeSchema}),
    output: z.object({giftCardId: z.string()}),
  },
  applyGiftCard: {
    input: z.object({
      redemptionId: documentIdSchema,
      billId: documentIdSchema,
      giftCardId: documentIdSchema,
    }),
    output: z.object({appliedAmount: z.number()}),
  },
  getInvoicePdf: {input: z.object({billId: documentIdSchema}), output: fileSchema},
  getCalendarEvent: {input: z.object({requestId: documentIdSchema}), output: fileSchema},
  getBillsCsv: {input: z.object({year: z.int().min(2000).max(2999)}), output: fileSchema},
  registerPushToken: {input: pushTokenInputSchema, output: voidSchema},
  unregisterPushToken: {input: pushTokenInputSchema, output: voidSchema},
  requestAccountDeletion: {input: voidSchema, output: voidSchema},
  cancelAccountDeletion: {input: voidSchema, output: voidSchema},
};

export type CallableName = keyof typeof callableSchemas;
export type CallableInput<Name extends CallableName> = z.infer<
  (typeof callableSchemas)[Name]['input']
>;
export type CallableOutput<Name extends CallableName> = z.infer<
  (typeof callableSchemas)[Name]['output']
>;
