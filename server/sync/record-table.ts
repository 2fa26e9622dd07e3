import { index, pgTable, uuid, type PgColumnBuilderBase } from 'drizzle-orm/pg-core';

import { accountRef, profileRef } from '@/server/account/tables';
import { localDate, stampColumns } from '@/server/db/columns';

type Columns = Record<string, PgColumnBuilderBase>;

const recordColumns = () => ({
  id: uuid('id').primaryKey(),
  accountId: accountRef(),
  profileId: profileRef(),
  ...stampColumns(),
});

/** The table of a synced type. Its column keys are the fields of the type's schema. */
export const recordTable = <C extends Columns>(name: string, columns: C) =>
  pgTable(name, { ...recordColumns(), ...columns }, (table) => [
    index().on(table.accountId, table.seq),
    index().on(table.profileId),
  ]);

export const datedRecordTable = <C extends Columns>(name: string, columns: C) =>
  pgTable(name, { ...recordColumns(), date: localDate('date').notNull(), ...columns }, (table) => [
    index().on(table.accountId, table.seq),
    index().on(table.profileId, table.date),
  ]);
