import { z } from 'zod';

import { instant, profileRecord, source } from './fields';

export const connectionSchema = profileRecord.extend({
  provider: source.extract(['training_platform', 'activity_platform', 'strength_logger']),
  status: z.enum(['disconnected', 'connected', 'error', 'paused_no_premium']),
  lastSyncAt: instant.nullable(),
});
export type Connection = z.infer<typeof connectionSchema>;
