import { sql } from 'drizzle-orm';

import { connections } from '@/server/connections/tables';
import type { Queryable } from '@/server/db';

/**
 * Deletes the waiting and finished jobs of connections that are gone. No cascade reaches the
 * queue's tables, and it has no call that finds jobs by what they hold.
 */
export async function deleteOrphanedJobs(db: Queryable): Promise<void> {
  for (const table of [sql`pgboss.job`, sql`pgboss.archive`]) {
    await db.execute(sql`
      delete from ${table} as job
      where job.data ->> 'connectionId' is not null and not exists (
        select from ${connections} where ${connections.id}::text = job.data ->> 'connectionId'
      )`);
  }
}
