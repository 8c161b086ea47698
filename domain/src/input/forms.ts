import * as z from 'zod';
import {ASSET_TYPES} from '../documents/asset';
import {makeOptional} from '../documents/fields';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  nicknameSchema,
  phoneSchema,
  TEXT_LIMITS,
} from './fields';

export const MAX_SERVICE_INTERVAL_MONTHS = 60;

export const addressInputSchema = z.object({
  line: createRequiredTextSchema(TEXT_LIMITS.addressLine),
  city: createRequiredTextSchema(TEXT_LIMITS.city),
  postcode: createRequiredTextSchema(TEXT_LIMITS.postcode),
  lat: makeOptional(z.number().min(-90).max(90)),
  lng: makeOptional(z.number().min(-180).max(180)),
});

export const profileInputSchema = z.object({
  fullName: createRequiredTextSchema(TEXT_LIMITS.fullName),
  phone: phoneSchema,
  address: addressInputSchema,
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

/** The asset fields that its owner may write. */
export const assetInputSchema = z.object({
  type: z.enum(ASSET_TYPES, 'required'),
  nickname: nicknameSchema,
  brand: createOptionalTextSchema(TEXT_LIMITS.brand),
  model: createOptionalTextSchema(TEXT_LIMITS.model),
  serialNumber: createOptionalTextSchema(TEXT_LIMITS.serialNumber),
  installDate: makeOptional(z.iso.date('invalid_date')),
  locationNote: createOptionalTextSchema(TEXT_LIMITS.locationNote),
  address: makeOptional(addressInputSchema),
  serviceIntervalMonths: makeOptional(
    z
      .int('invalid_interval')
      .min(1, 'invalid_interval')
      .max(MAX_SERVICE_INTERVAL_MONTHS, 'invalid_interval'),
  ),
});
export type AssetInput = z.infer<typeof assetInputSchema>;
