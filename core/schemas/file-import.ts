import { z } from 'zod';

import { amount, id, instant, localDate, profileRecord, text } from './fields';

export const MAX_REPLACED_READINGS = 2000;

/** One import of a file, with all that is needed to undo it. Its rows name it in `importId`. */
export const fileImportSchema = profileRecord.extend({
  fileName: text(255),
  readings: z.int32().min(0),
  firstDate: localDate,
  lastDate: localDate,
  /** The metrics and measurement types that it created. */
  definitionIds: z.array(id).max(1000),
  /** What earlier imports held, where this one put another value. */
  replaced: z
    .array(z.object({ id, value: amount, unit: text(16), importId: id }))
    .max(MAX_REPLACED_READINGS),
  createdAt: instant,
});
export type FileImport = z.infer<typeof fileImportSchema>;
