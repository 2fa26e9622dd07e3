import { sql, type SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import type { RecordType, Row } from '@/core/records';
import type { Database } from '@/server/db';
import { selectRecords } from '@/server/sync';
import { recordSql } from '@/server/sync/record-sql';

const PAGE_ROWS = 500;

/** The database as it is now, for as long as it takes to read. It holds a connection until closed. */
export async function openSnapshot(pool: Database) {
  const client = await pool.$client.connect();
  const db = drizzle(client);
  // Ending the connection ends its transaction, whatever state a broken download left that in.
  const close = () => client.release(true);

  try {
    await db.execute(sql`begin isolation level repeatable read read only`);
  } catch (error) {
    close();
    throw error;
  }

  /** `where` names columns as SQL does, and may end in an order. */
  async function* pages<T extends RecordType>(type: T, where: SQL): AsyncGenerator<Row<T>[]> {
    await db.execute(sql`declare records no scroll cursor for ${recordSql[type].select(where)}`);
    for (let count = PAGE_ROWS; count === PAGE_ROWS;) {
      const { rows } = await db.execute(sql.raw(`fetch ${PAGE_ROWS} from records`));
      count = rows.length;
      if (count > 0) yield rows.map(({ row }) => row as Row<T>);
    }
    await db.execute(sql`close records`);
  }

  const all = <T extends RecordType>(type: T, where: SQL) => selectRecords(db, type, where);

  return { pages, all, close };
}

export type Snapshot = Awaited<ReturnType<typeof openSnapshot>>;
