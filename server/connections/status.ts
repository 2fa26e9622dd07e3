import { eq, sql } from 'drizzle-orm';

import { hasPremium } from '@/core/account';
import { connectionStatus, type ConnectionDraft } from '@/core/connections';
import { put } from '@/core/records';
import { accounts } from '@/server/account/tables';
import type { DatabaseContext } from '@/server/context';
import type { Transaction } from '@/server/db';
import { selectRecords, writeRecords } from '@/server/sync';

import { providerLinks } from './tables';

interface LockedAccount {
  tx: Transaction;
  premium: boolean;
  /** Changes what devices see of a connection. Its status follows from the rest. */
  show: (connectionId: string, changes?: Partial<ConnectionDraft>) => Promise<void>;
}

/**
 * A transaction that takes the account's row first, as a push and a deletion do. Taking a link's
 * row first could deadlock with either.
 */
export function withAccountLocked<T>(
  { db, now }: DatabaseContext,
  accountId: string,
  work: (locked: LockedAccount) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const [account] = await tx
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    const premium = account !== undefined && hasPremium(account, now());

    const show: LockedAccount['show'] = async (id, changes) => {
      const [held] = await selectRecords(tx, 'connection', sql`id = ${id}`);
      if (!held) return;
      const changed = { ...held, ...changes };
      const connection = {
        ...changed,
        status: connectionStatus(changed, premium),
        syncing: changed.syncing && premium,
      };
      await writeRecords(tx, accountId, [put('connection', connection)], now());
    };
    return work({ tx, premium, show });
  });
}

/** Pauses an account's connections if its Premium has ended, and resumes them if it is back. */
export function followPremium(context: DatabaseContext, accountId: string): Promise<void> {
  return withAccountLocked(context, accountId, async ({ tx, premium, show }) => {
    const turned = await tx
      .update(providerLinks)
      .set({ dueAt: premium ? context.now() : null })
      .where(
        sql`${providerLinks.accountId} = ${accountId} and (${providerLinks.dueAt} is null) = ${premium}`,
      )
      .returning({ id: providerLinks.id });
    for (const { id } of turned) await show(id);
  });
}
