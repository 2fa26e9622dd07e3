import { text } from 'drizzle-orm/pg-core';

import { recordTable } from '@/server/sync/record-table';

export const comparisons = recordTable('comparisons', {
  seriesIds: text('series_ids').array().notNull(),
  range: text('range').notNull(),
});
