import { z } from 'zod';

import { profileRecord, requiredText } from './fields';

export const comparisonSchema = profileRecord.extend({
  seriesIds: z.array(requiredText(80)).min(1).max(3),
  range: z.enum(['4w', '12w', '1y']),
});
export type Comparison = z.infer<typeof comparisonSchema>;
