import { z } from 'zod';

import { instant, profileRecord, source } from './fields';

export const providerSchema = source.extract([
  'training_platform',
  'activity_platform',
  'strength_logger',
]);
export type ProviderId = z.infer<typeof providerSchema>;

export const connectionSchema = profileRecord.extend({
  provider: providerSchema,
  status: z.enum(['disconnected', 'connected', 'error', 'paused_no_premium']),
  lastSyncAt: instant.nullable(),
  /** A first import, or a sync that the person asked for, has not finished. */
  syncing: z.boolean(),
  /** Why the last sync failed. */
  problem: z.enum(['unauthorized', 'forbidden', 'rate_limited', 'unavailable']).nullable(),
  /** The person allowed only part of what was asked for. */
  partialAccess: z.boolean(),
  /** How many of the provider's records made no sense and were left out. */
  unreadable: z.int32().min(0),
  /** How many activities the provider lists but may not pass on. */
  withheld: z.int32().min(0),
});
export type Connection = z.infer<typeof connectionSchema>;

/** A personal key as it is pasted. It travels in a header, so it can only be visible ASCII. */
export const providerKeySchema = z
  .string()
  .trim()
  .min(1)
  .max(200)
  .regex(/^[!-~]*$/, 'invalid');
