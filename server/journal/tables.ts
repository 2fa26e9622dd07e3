import { boolean, doublePrecision, integer, text, uuid } from 'drizzle-orm/pg-core';

import type { Source } from '@/core/schemas';
import { counter, localDate } from '@/server/db/columns';
import { datedRecordTable, recordTable } from '@/server/sync/record-table';

export const metrics = recordTable('metrics', {
  key: text('key').notNull(),
  name: text('name').notNull(),
  kind: text('kind').notNull(),
  unit: text('unit'),
  scaleMin: integer('scale_min'),
  scaleMax: integer('scale_max'),
  aggregation: text('aggregation').notNull(),
  builtIn: boolean('built_in').notNull(),
  enabled: boolean('enabled').notNull(),
});

export const entries = datedRecordTable('entries', {
  // No foreign key: a built-in metric has no row until the person changes it.
  metricId: uuid('metric_id').notNull(),
  value: doublePrecision('value'),
  emotions: text('emotions').array(),
  sortKey: counter('sort_key'),
  source: text('source').$type<Source>().notNull(),
  externalId: text('external_id'),
  importId: uuid('import_id'),
});

export const events = recordTable('events', {
  type: text('type').notNull(),
  startDate: localDate('start_date').notNull(),
  endDate: localDate('end_date').notNull(),
  note: text('note'),
});
