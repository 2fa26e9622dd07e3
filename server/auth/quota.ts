import { createHmac } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { ServerContext } from '@/server/context';
import { HttpError } from '@/server/http/errors';

import { quotas } from './tables';

export interface Quota {
  name: string;
  limit: number;
  windowMs: number;
}

/** Counts one use, across all instances, and refuses with 429 once the quota is spent. */
export async function spendQuota(
  { db, now, settings }: ServerContext,
  quota: Quota,
  subject: string,
): Promise<void> {
  const time = now();
  const keyHash = createHmac('sha256', settings.SECRET_KEY)
    .update(`${quota.name}/${subject}`)
    .digest('hex');
  const lapsed = sql`${quotas.expiresAt} <= ${time}`;
  const [state] = await db
    .insert(quotas)
    .values({ keyHash, used: 1, expiresAt: time + quota.windowMs })
    .onConflictDoUpdate({
      target: quotas.keyHash,
      set: {
        used: sql`case when ${lapsed} then 1 else ${quotas.used} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${quotas.expiresAt} end`,
      },
    })
    .returning();
  if (state && state.used > quota.limit) {
    const seconds = Math.ceil((state.expiresAt - time) / 1000);
    throw new HttpError(
      429,
      'rate_limited',
      `Too many requests. Try again in ${seconds} seconds.`,
      {
        'retry-after': String(seconds),
      },
    );
  }
}
