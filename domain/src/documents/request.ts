import * as z from 'zod';
import {assetTypeSchema} from './asset';
import {addressSchema, makeOptional, timestampSchema} from './fields';

export const SERVICE_TYPES = [
  'installation',
  'maintenance',
  'repair',
  'consumable_change',
  'inspection',
] as const;
export const serviceTypeSchema = z.enum(SERVICE_TYPES);
export type ServiceType = z.infer<typeof serviceTypeSchema>;

export const requestStatusSchema = z.enum([
  'requested',
  'confirmed',
  'assigned',
  'in_progress',
  'completed',
  'cancelled',
]);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const serviceRequestSchema = z.object({
  id: z.string(),
  reference: z.string(),
  userId: z.string(),
  assetId: z.string(),
  assetNickname: makeOptional(z.string()),
  assetType: makeOptional(assetTypeSchema),
  serviceType: serviceTypeSchema,
  description: makeOptional(z.string()),
  slotId: makeOptional(z.string()),
  slotStart: timestampSchema,
  slotEnd: timestampSchema,
  address: addressSchema,
  contactPhone: z.string(),
  status: requestStatusSchema,
  technicianName: makeOptional(z.string()),
  cancelReason: makeOptional(z.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type ServiceRequest = z.infer<typeof serviceRequestSchema>;

export const statusEventSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  status: requestStatusSchema,
  note: makeOptional(z.string()),
  at: timestampSchema,
  by: z.enum(['customer', 'service_team']),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;
