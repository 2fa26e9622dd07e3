import { text } from 'drizzle-orm/pg-core';

import type { Connection } from '@/core/schemas';
import { instant } from '@/server/db/columns';
import { recordTable } from '@/server/sync/record-table';

export const connections = recordTable('connections', {
  provider: text('provider').$type<Connection['provider']>().notNull(),
  status: text('status').$type<Connection['status']>().notNull(),
  lastSyncAt: instant('last_sync_at'),
});
