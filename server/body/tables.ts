import { doublePrecision, text, uuid } from 'drizzle-orm/pg-core';

import type { Source } from '@/core/schemas';
import { counter, localDate } from '@/server/db/columns';
import { datedRecordTable, recordTable } from '@/server/sync/record-table';

export const measurements = datedRecordTable('measurements', {
  type: text('type').notNull(),
  value: doublePrecision('value').notNull(),
  unit: text('unit').notNull(),
  time: text('time'),
  sortKey: counter('sort_key'),
  source: text('source').$type<Source>().notNull(),
  externalId: text('external_id'),
  importId: uuid('import_id'),
});

export const measurementTypes = recordTable('measurement_types', {
  name: text('name').notNull(),
  unit: text('unit').notNull(),
});

export const goals = recordTable('goals', {
  type: text('type').notNull(),
  direction: text('direction').notNull(),
  target: doublePrecision('target').notNull(),
  startValue: doublePrecision('start_value').notNull(),
  unit: text('unit').notNull(),
  startDate: localDate('start_date').notNull(),
});
