import { boolean, jsonb, text, uuid } from 'drizzle-orm/pg-core';

import { instant, localDate } from '@/server/db/columns';
import { datedRecordTable } from '@/server/sync/record-table';

export const chatMessages = datedRecordTable('chat_messages', {
  role: text('role').notNull(),
  text: text('text').notNull(),
  workoutId: uuid('workout_id'),
  workoutDate: localDate('workout_date'),
  hadAttachment: boolean('had_attachment').notNull(),
  unverified: jsonb('unverified').notNull(),
  createdAt: instant('created_at').notNull(),
});
