import { eq } from 'drizzle-orm';

import { emailLinks } from '@/server/auth/tables';
import { revokeConnections } from '@/server/connections/revoke';
import type { ServerContext } from '@/server/context';

import { deleteOrphanedJobs } from './orphaned-jobs';
import { accounts, deletedAccounts } from './tables';

/** Leaves the account's id, and the hashes of its tokens, which tell its devices to wipe. */
export async function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  await revokeConnections(context, accountId);
  await context.db.transaction(async (tx) => {
    const [deleted] = await tx.delete(accounts).where(eq(accounts.id, accountId)).returning();
    if (!deleted) return;
    await tx.insert(deletedAccounts).values({ id: accountId }).onConflictDoNothing();
    await tx.delete(emailLinks).where(eq(emailLinks.email, deleted.email));
    await deleteOrphanedJobs(tx);
  });
}
