import * as z from 'zod';
import {makeOptional, timestampSchema} from './fields';
import {requestStatusSchema} from './request';

export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  requestId: makeOptional(z.string()),
  kind: z.enum(['reminder', 'status']),
  /** The status that a notification of kind `status` reports. */
  requestStatus: makeOptional(requestStatusSchema),
  title: z.string(),
  body: z.string(),
  sentAt: timestampSchema,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;
