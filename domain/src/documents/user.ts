import * as z from 'zod';
import {addressSchema, makeOptional, timestampSchema} from './fields';

export const LANGUAGES = ['en', 'hi'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  fullName: z.string(),
  email: z.string(),
  phone: z.string(),
  address: addressSchema,
  pushTokens: z.array(z.string()).default([]),
  notifyAppointments: z.boolean(),
  notifyStatus: z.boolean(),
  language: makeOptional(languageSchema),
  deletionRequestedAt: makeOptional(timestampSchema),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
