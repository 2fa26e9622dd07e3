import { eq, sql } from 'drizzle-orm';

import { emailLinks } from '@/server/auth/tables';
import { revokeConnections } from '@/server/connections/revoke';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db';

import { accounts, deletedAccounts } from './tables';

/** The queue has no foreign keys, and no call that finds jobs by what they hold. */
async function deleteJobsOf(tx: Transaction, accountId: string) {
  for (const table of [sql`pgboss.job`, sql`pgboss.archive`]) {
    await tx.execute(sql`delete from ${table} where data ->> 'accountId' = ${accountId}`);
  }
}

/** Leaves the account's id, and the hashes of its tokens, which tell its devices to wipe. */
export async function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  await revokeConnections(context, accountId);
  await context.db.transaction(async (tx) => {
    const [deleted] = await tx.delete(accounts).where(eq(accounts.id, accountId)).returning();
    if (!deleted) return;
    await tx.insert(deletedAccounts).values({ id: accountId }).onConflictDoNothing();
    await tx.delete(emailLinks).where(eq(emailLinks.email, deleted.email));
    await deleteJobsOf(tx, accountId);
  });
}
