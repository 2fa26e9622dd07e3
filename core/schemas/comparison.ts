import { z } from 'zod';

import { MAX_COMPARED, RANGES } from '@/core/trends';

import { profileRecord, requiredText } from './fields';

export const comparisonSchema = profileRecord.extend({
  seriesIds: z.array(requiredText(80)).min(1).max(MAX_COMPARED),
  range: z.enum(RANGES),
});
