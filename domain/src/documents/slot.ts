import * as z from 'zod';
import {timestampSchema} from './fields';

export const slotSchema = z.object({
  id: z.string(),
  start: timestampSchema,
  end: timestampSchema,
  capacity: z.int(),
  booked: z.int(),
});
export type Slot = z.infer<typeof slotSchema>;
