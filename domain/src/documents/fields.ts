import * as z from 'zod';

type FirestoreTimestamp = {toMillis: () => number};

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return (
    typeof value === 'object' &&
    value !== null &&
    'toMillis' in value &&
    typeof value.toMillis === 'function'
  );
}

/**
 * Parses a Firestore Timestamp to epoch milliseconds. It also accepts its own
 * output, so one schema validates both a snapshot and its JSON cache entry.
 */
export const timestampSchema = z.union([
  z.custom<FirestoreTimestamp>(isFirestoreTimestamp).transform(value => value.toMillis()),
  z.number(),
]);

/** A calendar date in `YYYY-MM-DD` format. */
export const calendarDateSchema = z.iso.date();

/** An ISO 4217 currency code. */
export const currencySchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);

/** Accepts an absent or null field, and parses both to `undefined`. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema
    .nullable()
    .transform(value => value ?? undefined)
    .optional();
}

export const addressSchema = z.object({
  line: z.string(),
  city: z.string(),
  postcode: z.string(),
  lat: makeOptional(z.number()),
  lng: makeOptional(z.number()),
});
export type Address = z.infer<typeof addressSchema>;
