import { z } from 'zod';

import { id, localDate, partStamps, profileRecord, requiredText, timeOfDay } from './fields';

export const habitSchema = profileRecord.extend({
  name: requiredText(60),
  /** Each schedule holds from its date until the next one's. Weekdays run from 1 (Monday) to 7. */
  schedules: z
    .array(z.object({ from: localDate, weekdays: z.array(z.int().min(1).max(7)).max(7) }))
    .min(1)
    .max(1000),
  reminderTime: timeOfDay.nullable(),
  active: z.boolean(),
  partStamps,
});

export const habitCheckSchema = profileRecord.extend({
  habitId: id,
  date: localDate,
  done: z.boolean(),
});
