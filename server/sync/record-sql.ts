import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { RECORD_TYPES, type RecordType } from '@/core/records';

import { RECORD_TABLES } from './table-registry';
import { tombstones } from './tables';

/** Statements for any synced table. Their raw parts come from table definitions, never from input. */
function statementsFor(table: PgTable, type: RecordType | null) {
  const name = `"${getTableName(table)}"`;
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    column: `"${column.name}"`,
    sqlType: column.getSQLType(),
  }));
  const list = (text: (column: (typeof columns)[number]) => string) => columns.map(text).join(', ');

  const internal = type ? ['accountId', 'seq'] : ['accountId', 'seq', 'type'];
  const pairs = columns
    .filter(({ field }) => !internal.includes(field))
    .map(({ field, column }) => `'${field}', ${column}`);
  const select = sql.raw(
    `select ${type ? `'${type}'::text` : 'type'} as type, account_id as "accountId", seq,
     json_build_object(${pairs.join(', ')}, 'deleted', ${type === null}) as row from ${name}`,
  );
  const insert = sql.raw(`insert into ${name} (${list(({ column }) => column)})`);
  const merge = sql.raw(
    `as incoming (${list(({ field, sqlType }) => `"${field}" ${sqlType}`)})
     on conflict (${type ? 'id' : 'id, type'})
     do update set ${list(({ column }) => `${column} = excluded.${column}`)}`,
  );

  return {
    /** Yields `type`, `accountId`, `seq` and the record as `row`. */
    select: (where: SQL) => sql`${select} where ${where}`,
    upsert: (rows: object[]) =>
      sql`${insert} select * from json_to_recordset(${JSON.stringify(rows)}) ${merge}`,
    delete: (where: SQL) => sql`delete from ${table} where ${where}`,
  };
}

export const recordSql = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, statementsFor(RECORD_TABLES[type], type)]),
) as Record<RecordType, ReturnType<typeof statementsFor>>;

export const tombstoneSql = statementsFor(tombstones, null);

export const idIn = (ids: Iterable<string>) =>
  sql`id = any(${sql.param([...new Set(ids)])}::uuid[])`;

export const unionAll = (selects: SQL[]) =>
  sql.join(
    selects.map((select) => sql`(${select})`),
    sql` union all `,
  );
