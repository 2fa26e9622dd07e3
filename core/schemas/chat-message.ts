import { z } from 'zod';

import { id, instant, localDate, profileRecord, text } from './fields';

export const chatMessageSchema = profileRecord.extend({
  role: z.enum(['user', 'assistant']),
  text: text(20_000),
  workoutId: id.nullable(),
  hadAttachment: z.boolean(),
  date: localDate,
  createdAt: instant,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
