import { randomUUID } from 'node:crypto';

import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/sprigday';

const NO_SUCH_DATABASE = '3D000';

const withDatabase = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

const quotedName = (url: string) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

export async function runSql(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const runOnServer = (url: string, statement: string) =>
  runSql(withDatabase(url, 'postgres'), statement);

export async function ensureDatabase(url: string): Promise<void> {
  await runSql(url, 'select 1').catch((error: pg.DatabaseError) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return runOnServer(url, `create database ${quotedName(url)}`);
  });
}

/** A database of its own for one test run or benchmark, optionally a copy of an idle one. */
export async function createScratchDatabase(copyOf?: string) {
  const url = withDatabase(DEV_DATABASE_URL, `sprigday_scratch_${randomUUID().slice(0, 8)}`);
  await runOnServer(
    url,
    `create database ${quotedName(url)} ${copyOf ? `template ${quotedName(copyOf)}` : ''}`,
  );
  return { url, drop: () => runOnServer(url, `drop database ${quotedName(url)} with (force)`) };
}
