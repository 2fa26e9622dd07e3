import { z } from 'zod';

import { id, instant, localDate, profileRecord, text } from './fields';

export const chatMessageSchema = profileRecord.extend({
  role: z.enum(['user', 'assistant']),
  text: text(20_000),
  workoutId: id.nullable(),
  /** Workouts are stored by month, so the id alone would not find one. */
  workoutDate: localDate.nullable(),
  hadAttachment: z.boolean(),
  /** Figures in a reply that were not in what was sent, each with its place in the text. */
  unverified: z.array(z.object({ at: z.int().min(0), text: text(200) })),
  date: localDate,
  createdAt: instant,
});
