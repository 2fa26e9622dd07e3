import { z } from 'zod';

import { instant, partStamps, requiredText, synced, text } from './fields';

export const profileSchema = synced.extend({
  name: requiredText(40),
  birthYear: z.int().min(1900).max(2200).nullable(),
  pinHash: text(200).nullable(),
  pinResetAt: instant.nullable(),
  hideStreaks: z.boolean(),
  unitSystem: z.enum(['metric', 'imperial']),
  createdAt: instant,
  partStamps,
});
export type Profile = z.infer<typeof profileSchema>;
export type UnitSystem = Profile['unitSystem'];
