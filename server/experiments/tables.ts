import { doublePrecision, integer, text, uuid } from 'drizzle-orm/pg-core';

import { localDate } from '@/server/db/columns';
import { recordTable } from '@/server/sync/record-table';

export const experiments = recordTable('experiments', {
  title: text('title').notNull(),
  metricId: uuid('metric_id').notNull(),
  outcomeMetricId: uuid('outcome_metric_id').notNull(),
  operator: text('operator').notNull(),
  target: doublePrecision('target').notNull(),
  days: integer('days').notNull(),
  startDate: localDate('start_date').notNull(),
  abandonedOn: localDate('abandoned_on'),
});
