import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { chunks, groupBy } from '@/core/collections';
import {
  isProfileDeletion,
  profileIdOf,
  RECORD_TYPES,
  type Change,
  type Edit,
} from '@/core/records';
import {
  checkChange,
  isChange,
  judgePush,
  keyOf,
  keysToJudge,
  keyText,
  MAX_PUSH_ROWS,
  stamped,
  type Checked,
  type Held,
  type Lookup,
  type PushResult,
  type Writer,
} from '@/core/sync';
import type { Queryable, Transaction } from '@/server/db';
import { accountDeleted } from '@/server/http/errors';

import { idIn, recordSql, tombstoneSql, unionAll } from './record-sql';

/**
 * Takes the next places in an account's history and returns the first. The row lock lasts until
 * the commit, so places become visible in order and a pull cannot step over one.
 */
async function takePlaces(tx: Transaction, accountId: string, count: number): Promise<number> {
  const { rows } = await tx.execute<{ seq: string }>(
    sql`update accounts set seq = seq + ${count} where id = ${accountId} returning seq`,
  );
  if (!rows[0]) throw accountDeleted();
  return Number(rows[0].seq) - count + 1;
}

async function loadHeld(tx: Transaction, changes: Change[]): Promise<Lookup> {
  const keys = changes.flatMap(keysToJudge);
  const selects = [...groupBy(keys, (key) => key.type)].map(([type, ofType]) =>
    recordSql[type].select(idIn(ofType.map(({ id }) => id))),
  );
  const { rows } = await tx.execute<Pick<Held, keyof Held>>(
    unionAll([...selects, tombstoneSql.select(idIn(keys.map(({ id }) => id)))]),
  );
  const held = new Map(rows.map((row) => [keyText(keyOf(row)), row]));
  return (key) => held.get(keyText(key));
}

async function store(tx: Transaction, accepted: Held[], firstSeq: number, findHeld: Lookup) {
  const goneProfiles = accepted.filter(isProfileDeletion);
  const goneIds = new Set(goneProfiles.map(({ row }) => row.id));
  for (const { accountId, row } of goneProfiles) {
    await tx.execute(
      tombstoneSql.delete(sql`account_id = ${accountId} and profile_id = ${row.id}`),
    );
  }

  const placed = accepted
    .filter(({ type, row }) => type === 'profile' || !goneIds.has(profileIdOf(row)))
    .map(({ type, row, accountId }, index) => ({
      type,
      // Adding fields after a spread is many times slower in Node 20.
      row: Object.assign({}, row, { accountId, seq: firstSeq + index }),
    }));
  const rowsOf = (wanted: Change['type'], deleted: boolean) =>
    placed
      .filter(({ type, row }) => type === wanted && row.deleted === deleted)
      .map(({ row }) => row);

  for (const type of RECORD_TYPES) {
    const rows = rowsOf(type, false);
    if (rows.length > 0) await tx.execute(recordSql[type].upsert(rows));
    const revived = rows.map(({ id }) => id).filter((id) => findHeld({ type, id })?.row.deleted);
    if (revived.length > 0)
      await tx.execute(tombstoneSql.delete(sql`type = ${type} and ${idIn(revived)}`));
  }
  // Deletions come last, so that a row stored above still finds its parent.
  for (const type of RECORD_TYPES) {
    const rows = rowsOf(type, true);
    if (rows.length === 0) continue;
    await tx.execute(recordSql[type].delete(idIn(rows.map(({ id }) => id))));
    await tx.execute(tombstoneSql.upsert(rows.map((row) => ({ ...row, type }))));
  }
}

/** The one path by which synced rows reach the database. */
async function write(tx: Transaction, writer: Writer, items: Checked[]): Promise<PushResult[]> {
  const changes = items.filter(isChange);
  const firstSeq = await takePlaces(tx, writer.accountId, changes.length);
  const findHeld = await loadHeld(tx, changes);
  const final = items.map((item) =>
    writer.role === 'server' && isChange(item)
      ? stamped(item, item.row, findHeld(keyOf(item))?.row)
      : item,
  );
  const { results, accepted } = judgePush(final, writer, findHeld);
  await store(tx, accepted, firstSeq, findHeld);
  return results;
}

/** Applies what a device sent, with the device's own stamps. */
export function pushChanges(
  db: Queryable,
  accountId: string,
  checked: Checked[],
): Promise<PushResult[]> {
  return db.transaction((tx) => write(tx, { accountId, role: 'device' }, checked));
}

/**
 * Writes records as the server, in one transaction, and answers for each edit. Each replaces what
 * is held; they are validated and their ownership is checked as a device's would be.
 */
export function writeRecords(
  db: Queryable,
  accountId: string,
  edits: readonly Edit[],
  now: number,
): Promise<PushResult[]> {
  // Rising mutation ids let the later of two edits to one record win.
  const prefix = randomUUID().slice(0, -8);
  const checked = edits.map((edit, index) => {
    const mutationId = prefix + index.toString(16).padStart(8, '0');
    return checkChange(stamped(edit, { updatedAt: now, mutationId }, undefined));
  });
  return db.transaction(async (tx) => {
    const results: PushResult[] = [];
    for (const batch of chunks(checked, MAX_PUSH_ROWS)) {
      results.push(...(await write(tx, { accountId, role: 'server' }, batch)));
    }
    return results;
  });
}
