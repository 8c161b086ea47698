import * as z from 'zod';
import {addressSchema, calendarDateSchema, makeOptional, timestampSchema} from './fields';

export const ASSET_TYPES = [
  'ro_system',
  'water_dispenser',
  'vessel',
  'skid',
  'level_controller',
] as const;
export const assetTypeSchema = z.enum(ASSET_TYPES);
export type AssetType = z.infer<typeof assetTypeSchema>;

export const assetSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: assetTypeSchema,
  nickname: z.string(),
  brand: makeOptional(z.string()),
  model: makeOptional(z.string()),
  serialNumber: makeOptional(z.string()),
  installDate: makeOptional(calendarDateSchema),
  locationNote: makeOptional(z.string()),
  address: makeOptional(addressSchema),
  serviceIntervalMonths: makeOptional(z.int().positive()),
  lastServiceAt: makeOptional(timestampSchema),
  lastMaintenanceAt: makeOptional(timestampSchema),
  latestRequestId: makeOptional(z.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Asset = z.infer<typeof assetSchema>;
