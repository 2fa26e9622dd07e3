import { eq } from 'drizzle-orm';

import type { SyncHead } from '@/core/sync';
import { accounts } from '@/server/account/tables';
import type { Queryable } from '@/server/db';
import { accountDeleted } from '@/server/http/errors';

import { syncEpoch } from './tables';

export async function ensureEpoch(db: Queryable): Promise<void> {
  await db.insert(syncEpoch).values({}).onConflictDoNothing();
}

/** Voids every cursor, so that each device sends what it holds and pulls from the start. */
export async function startNewEpoch(db: Queryable): Promise<void> {
  await db.update(syncEpoch).set({ epoch: crypto.randomUUID() });
}

export async function syncHead(db: Queryable, accountId: string): Promise<SyncHead> {
  const [head] = await db
    .select({ epoch: syncEpoch.epoch, accountId: accounts.id, seq: accounts.seq })
    .from(accounts)
    .crossJoin(syncEpoch)
    .where(eq(accounts.id, accountId));
  if (!head) throw accountDeleted();
  return head;
}
