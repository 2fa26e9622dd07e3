import { integer, text } from 'drizzle-orm/pg-core';

import { instant } from '@/server/db/columns';
import { recordTable } from '@/server/sync/record-table';

export const fileImports = recordTable('file_imports', {
  fileName: text('file_name').notNull(),
  readings: integer('readings').notNull(),
  createdAt: instant('created_at').notNull(),
});
