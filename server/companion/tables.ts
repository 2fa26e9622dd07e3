import { boolean, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '@/server/db/columns';
import { datedRecordTable } from '@/server/sync/record-table';

export const chatMessages = datedRecordTable('chat_messages', {
  role: text('role').notNull(),
  text: text('text').notNull(),
  workoutId: uuid('workout_id'),
  hadAttachment: boolean('had_attachment').notNull(),
  createdAt: instant('created_at').notNull(),
});
