import { z } from 'zod';

import { instant, profileRecord, text } from './fields';

export const fileImportSchema = profileRecord.extend({
  fileName: text(255),
  readings: z.int32().min(0),
  createdAt: instant,
});
export type FileImport = z.infer<typeof fileImportSchema>;
