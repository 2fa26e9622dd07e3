import { integer, jsonb, text } from 'drizzle-orm/pg-core';

import { instant, localDate } from '@/server/db/columns';
import { recordTable } from '@/server/sync/record-table';

export const fileImports = recordTable('file_imports', {
  fileName: text('file_name').notNull(),
  readings: integer('readings').notNull(),
  firstDate: localDate('first_date').notNull(),
  lastDate: localDate('last_date').notNull(),
  definitionIds: jsonb('definition_ids').notNull(),
  replaced: jsonb('replaced').notNull(),
  createdAt: instant('created_at').notNull(),
});
