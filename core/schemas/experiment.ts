import { z } from 'zod';

import { amount, id, localDate, profileRecord, requiredText } from './fields';

export const experimentSchema = profileRecord.extend({
  title: requiredText(80),
  metricId: id,
  outcomeMetricId: id,
  operator: z.enum(['gte', 'lte', 'eq']),
  target: amount,
  days: z.int().min(3).max(60),
  startDate: localDate,
  abandonedOn: localDate.nullable(),
});
export type Experiment = z.infer<typeof experimentSchema>;
