import { sql, type SQL } from 'drizzle-orm';

import type { DateSpan, LocalDate } from '@/core/dates';
import { RECORD_TYPES, rulesOf, type Change, type RecordType, type Row } from '@/core/records';
import { PULL_PAGE_ROWS } from '@/core/sync';
import type { Queryable } from '@/server/db';
import { HttpError } from '@/server/http/errors';

import { recordSql, tombstoneSql, unionAll } from './record-sql';

/** Records of one type. `where` names columns as SQL does, and may end in an order and a limit. */
export async function selectRecords<T extends RecordType>(
  db: Pick<Queryable, 'execute'>,
  type: T,
  where: SQL,
): Promise<Row<T>[]> {
  const { rows } = await db.execute(recordSql[type].select(where));
  return rows.map(({ row }) => row as Row<T>);
}

/** A profile of this account. Any other id is answered as if it did not exist. */
export async function ownProfile(db: Queryable, accountId: string, profileId: string) {
  const [profile] = await selectRecords(
    db,
    'profile',
    sql`id = ${profileId} and account_id = ${accountId}`,
  );
  if (!profile) throw new HttpError(404, 'profile_not_found', 'This account has no such profile.');
  return profile;
}

/** A profile's records of one type; for a dated type, optionally only those within a span. */
export function readRecords<T extends Exclude<RecordType, 'profile'>>(
  db: Queryable,
  type: T,
  profileId: string,
  span?: DateSpan,
) {
  const within = span ? sql`and date between ${span.from} and ${span.to}` : sql``;
  return selectRecords(db, type, sql`profile_id = ${profileId} ${within}`);
}

async function selectChanges(db: Queryable, selects: SQL[]): Promise<Change[]> {
  const { rows } = await db.execute<Pick<Change, keyof Change>>(
    sql`select type, row from (${unionAll(selects)}) as changes order by seq`,
  );
  return rows;
}

export function changesBetween(db: Queryable, accountId: string, after: number, upTo: number) {
  const where = sql`account_id = ${accountId} and seq > ${after} and seq <= ${upTo}`;
  return selectChanges(
    db,
    [...Object.values(recordSql), tombstoneSql].map((table) => table.select(where)),
  );
}

/**
 * What Today needs from later pages: profiles, definitions and the days since `since`. A first
 * sync gets these ahead of their turn, so the app is usable while the years arrive.
 */
export function headStart(db: Queryable, accountId: string, after: number, since: LocalDate) {
  // Dates are indexed by profile, so asking by account would search every account's rows.
  const recent = sql`profile_id = any(array(select id from profiles where account_id = ${accountId}))
    and date >= ${since} order by date desc`;
  return selectChanges(
    db,
    RECORD_TYPES.map((type) => {
      const wanted = rulesOf(type).dated ? recent : sql`account_id = ${accountId}`;
      return recordSql[type].select(sql`seq > ${after} and ${wanted} limit ${PULL_PAGE_ROWS}`);
    }),
  );
}
