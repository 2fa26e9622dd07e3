import { boolean, jsonb, text, uuid } from 'drizzle-orm/pg-core';

import { partStamps } from '@/server/db/columns';
import { datedRecordTable, recordTable } from '@/server/sync/record-table';

export const habits = recordTable('habits', {
  name: text('name').notNull(),
  schedules: jsonb('schedules').notNull(),
  reminderTime: text('reminder_time'),
  active: boolean('active').notNull(),
  partStamps: partStamps(),
});

export const habitChecks = datedRecordTable('habit_checks', {
  habitId: uuid('habit_id')
    .notNull()
    .references(() => habits.id, { onDelete: 'cascade' }),
  done: boolean('done').notNull(),
});
