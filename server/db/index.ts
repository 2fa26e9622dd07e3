import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const MIGRATIONS = 'server/db/migrations';
const STARTING_LOCK = 7_741_001;

export function openDatabase(url: string, onError: (error: Error) => void): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A cut connection emits an error, idle or in use. Unheard, it would end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return drizzle(pool);
}

/** Instances that start together take turns; closing the connection frees the lock. */
export async function inStartingTurn<T>(db: Database, task: () => Promise<T>): Promise<T> {
  const client = await db.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [STARTING_LOCK]);
    return await task();
  } finally {
    client.release(true);
  }
}

export const migrateDatabase = (db: Database): Promise<void> =>
  inStartingTurn(db, () => migrate(db, { migrationsFolder: MIGRATIONS }));
