import { z } from 'zod';

import { addDays, localDateOf } from '@/core/dates';
import { isProfileDeletion } from '@/core/records';
import {
  checkChange,
  CURSOR_PATTERN,
  isChange,
  MAX_PUSH_BYTES,
  MAX_PUSH_ROWS,
  nextPage,
  type PullReply,
  type PushReply,
} from '@/core/sync';
import { deleteOrphanedJobs } from '@/server/account/orphaned-jobs';
import { revokeConnections } from '@/server/connections/revoke';
import type { Routes } from '@/server/context';

import { syncHead } from './epoch';
import { changesBetween, headStart } from './read-records';
import { pushChanges } from './write-records';

const HEAD_START_DAYS = 35;

/** Without it, a row rewritten between reading the counter and the page would be in neither form. */
const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

export const syncRoutes: Routes = (app, context) => {
  const { db, now } = context;

  app.get(
    '/sync',
    { schema: { querystring: z.object({ cursor: z.string().regex(CURSOR_PATTERN).optional() }) } },
    ({ account, query }) =>
      db.transaction(async (tx): Promise<PullReply> => {
        const { after, upTo, ...page } = nextPage(query.cursor, await syncHead(tx, account.id));
        const changes = upTo > after ? await changesBetween(tx, account.id, after, upTo) : [];
        const ahead =
          after === 0 && page.remaining > 0
            ? await headStart(tx, account.id, upTo, addDays(localDateOf(now()), -HEAD_START_DAYS))
            : [];
        return { ...page, changes: [...changes, ...ahead], account, serverTime: now() };
      }, ONE_SNAPSHOT),
  );

  app.put(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: { body: z.object({ changes: z.array(z.unknown()).max(MAX_PUSH_ROWS) }) },
    },
    async ({ account, body }): Promise<PushReply> => {
      const checked = body.changes.map(checkChange);
      const deletions = checked.filter(isChange).filter(isProfileDeletion);
      // A profile's provider tokens go with it, so they are revoked while they can still be read.
      for (const { row } of deletions) await revokeConnections(context, account.id, row.id);
      const results = await pushChanges(db, account.id, checked);
      if (deletions.length > 0) await deleteOrphanedJobs(db);
      return { results };
    },
  );
};
