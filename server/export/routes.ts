import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { MINUTE_MS } from '@/core/dates';
import { MAX_EXPORT_REQUEST_BYTES, type ExportRequest } from '@/core/export';
import { fields } from '@/core/schemas';
import { spendQuota } from '@/server/auth/quota';
import type { Routes } from '@/server/context';
import { HttpError } from '@/server/http/errors';
import { ownProfile } from '@/server/sync';

import { exportFiles } from './export-files';
import { openSnapshot, type Snapshot } from './snapshot';
import { zipOf } from './zip';

const QUOTA = { name: 'export', limit: 30, windowMs: 60 * MINUTE_MS };
/** Each holds a database connection for as long as its download lasts, and sync needs the rest. */
const MAX_AT_ONCE = 3;
const STALLED_MS = 30_000;

const requestSchema: z.ZodType<ExportRequest> = z.object({
  profileId: fields.id.optional(),
  refused: z.string().optional(),
});

export const exportRoutes: Routes = (app, context) => {
  let running = 0;

  app.post(
    '/export',
    { bodyLimit: MAX_EXPORT_REQUEST_BYTES, schema: { body: requestSchema } },
    async ({ account, body }, reply) => {
      const { profileId, refused } = body;
      if (profileId) await ownProfile(context.db, account.id, profileId);
      await spendQuota(context, QUOTA, account.id);
      if (running >= MAX_AT_ONCE) {
        throw new HttpError(429, 'rate_limited', 'Other exports are running. Try again shortly.', {
          'retry-after': '10',
        });
      }

      let snapshot: Snapshot | undefined;
      running++;
      try {
        snapshot = await openSnapshot(context.db);
        const only = profileId ? sql`and id = ${profileId}` : sql``;
        const files = exportFiles(snapshot, {
          profiles: await snapshot.all(
            'profile',
            sql`account_id = ${account.id} ${only} order by created_at, id`,
          ),
          account: profileId ? null : account,
          refused,
          now: context.now(),
        });

        const zip = Readable.from(zipOf(files), { objectMode: false });
        reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
        void reply
          .type('application/zip')
          .header('content-disposition', 'attachment; filename="sprigday-export.zip"')
          .send(zip);
        // Fastify logs a failed stream and cuts the response, so that half a zip never looks whole.
        await finished(reply.raw).catch(() => zip.destroy());
      } finally {
        running--;
        snapshot?.close();
      }
      return reply;
    },
  );
};
