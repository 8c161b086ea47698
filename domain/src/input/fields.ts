import * as z from 'zod';
import {
  countCharacters,
  normalizeCode,
  normalizeEmail,
  normalizePhone,
  removeInvisibleCharacters,
} from './normalize';

/** The `message` of each issue that a form can raise. The app translates it. */
export const VALIDATION_CODES = [
  'required',
  'too_long',
  'invalid_email',
  'invalid_phone',
  'password_too_short',
  'invalid_sign_in_code',
  'invalid_gift_card_code',
  'invalid_date',
  'invalid_interval',
] as const;
export type ValidationCode = (typeof VALIDATION_CODES)[number];

/** Maximum lengths in code points. firestore.rules repeats those of client-written fields. */
export const TEXT_LIMITS = {
  fullName: 100,
  addressLine: 200,
  city: 100,
  postcode: 20,
  nickname: 40,
  brand: 80,
  model: 80,
  serialNumber: 80,
  locationNote: 200,
  description: 500,
  cancelReason: 500,
} as const;

export const MIN_PASSWORD_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 6;
export const GIFT_CARD_CODE_LENGTH = 16;

function createTextSchema(maxLength: number) {
  return z
    .string('required')
    .trim()
    .refine(text => countCharacters(text) <= maxLength, 'too_long');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).refine(
    text => removeInvisibleCharacters(text).trim() !== '',
    'required',
  );
}

/** Parses absent, null and blank text to `undefined`. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullable()
    .transform(text => text || undefined)
    .optional();
}

// zod's default pattern rejects `&` in the local part, and a Punycode top-level domain.
const EMAIL_PATTERN = /^[\w&'+-]+(\.[\w&'+-]+)*@([a-z\d][a-z\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;

export const emailSchema = z
  .string('required')
  .overwrite(normalizeEmail)
  .min(1, 'required')
  .pipe(z.email({pattern: EMAIL_PATTERN, error: 'invalid_email'}).max(254, 'invalid_email'));

export const newPasswordSchema = z
  .string('required')
  .min(MIN_PASSWORD_LENGTH, 'password_too_short');

export const phoneSchema = z
  .string('required')
  .overwrite(normalizePhone)
  .regex(/^\+?\d{7,15}$/, 'invalid_phone');

export const signInCodeSchema = z
  .string('required')
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'invalid_sign_in_code');

export const giftCardCodeSchema = z
  .string('required')
  .overwrite(normalizeCode)
  .regex(new RegExp(`^[A-Z0-9]{${GIFT_CARD_CODE_LENGTH}}$`), 'invalid_gift_card_code');

export const nicknameSchema = createRequiredTextSchema(TEXT_LIMITS.nickname);
export const descriptionSchema = createOptionalTextSchema(TEXT_LIMITS.description);
export const cancelReasonSchema = createRequiredTextSchema(TEXT_LIMITS.cancelReason);

/** One Firestore path segment: no slash, and none of the reserved ids `.`, `..` and `__*__`. */
export const documentIdSchema = z
  .string()
  .max(200)
  .regex(/^(?!\.\.?$|__.*__$)[^/]+$/);
