import { eq } from 'drizzle-orm';

import { emailLinks } from '@/server/auth/tables';
import { revokeConnections } from '@/server/connections/revoke';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db';

import { deleteOrphanedJobs } from './orphaned-jobs';
import { accounts, deletedAccounts } from './tables';

/** Leaves the account's id, and the hashes of its tokens, which tell its devices to wipe. */
export const eraseAccount = (db: Queryable, accountId: string): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.insert(deletedAccounts).values({ id: accountId }).onConflictDoNothing();
    const [deleted] = await tx.delete(accounts).where(eq(accounts.id, accountId)).returning();
    if (!deleted) return;
    await tx.delete(emailLinks).where(eq(emailLinks.email, deleted.email));
    await deleteOrphanedJobs(tx);
  });

export async function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  await revokeConnections(context, accountId);
  await eraseAccount(context.db, accountId);
}
