import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { RecordType } from '@/core/records';
import { accountRef } from '@/server/account/tables';
import { localDate, stampColumns } from '@/server/db/columns';

/** Deleted records leave their own table, so no query has to filter them out. */
export const tombstones = pgTable(
  'tombstones',
  {
    id: uuid('id').notNull(),
    type: text('type').$type<RecordType>().notNull(),
    accountId: accountRef(),
    profileId: uuid('profile_id').notNull(),
    date: localDate('date'),
    ...stampColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.type] }),
    index().on(table.accountId, table.seq),
  ],
);

/** One row. Restoring a backup changes the epoch, which voids every cursor. */
export const syncEpoch = pgTable('sync_epoch', {
  only: boolean('only').primaryKey().default(true),
  epoch: uuid('epoch').notNull().defaultRandom(),
});
