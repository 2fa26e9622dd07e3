import { and, eq, isNull, lte, sql } from 'drizzle-orm';

import { hasPremium } from '@/core/account';
import { accounts } from '@/server/account/tables';
import type { ServerContext } from '@/server/context';
import { runOnSchedule } from '@/server/jobs';

import { removeExpiredStates } from './oauth-states';
import { followPremium } from './status';
import { syncConnection } from './sync-connection';
import { providerLinks } from './tables';

const QUEUE = 'sync-connection';
const WORKERS = 4;
/** Every minute but those around the full hour, which Hevy asks schedules to avoid. */
const SCHEDULE = '3-57 * * * *';

/** A job only says which link to look at. The link knows if it is due, so a lost job loses nothing. */
const jobFor = (connectionId: string, priority = 0) => ({
  name: QUEUE,
  data: { connectionId },
  singletonKey: connectionId,
  priority,
});

/** Premium also ends by time alone, with no request to notice it. */
async function followLapses(context: ServerContext): Promise<void> {
  const { id, premiumStatus, premiumExpiresAt } = accounts;
  const linked = await context.db
    .selectDistinct({
      id,
      premiumStatus,
      premiumExpiresAt,
      paused: sql<boolean>`${isNull(providerLinks.dueAt)}`,
    })
    .from(providerLinks)
    .innerJoin(accounts, eq(accounts.id, providerLinks.accountId));
  for (const account of linked) {
    if (account.paused === hasPremium(account, context.now())) {
      await followPremium(context, account.id);
    }
  }
}

export async function queueDueSyncs(context: ServerContext): Promise<void> {
  const { db, jobs, now } = context;
  await followLapses(context);
  const due = await db
    .select({ id: providerLinks.id })
    .from(providerLinks)
    .where(and(lte(providerLinks.dueAt, now()), lte(providerLinks.leasedUntil, now())));
  await jobs.insert(due.map(({ id }) => jobFor(id)));
}

/** Starts this instance's workers. Returns a function that puts a sync at the head of the queue. */
export async function startSyncJobs(context: ServerContext, stopping: AbortSignal) {
  const { jobs, log } = context;
  // "short" keeps one waiting job for each connection.
  await jobs.createQueue(QUEUE, {
    name: QUEUE,
    policy: 'short',
    retryLimit: 0,
    retentionMinutes: 60,
  });
  const startWorker = () =>
    jobs.work<{ connectionId: string }>(QUEUE, async ([job]) => {
      if (!job) return;
      // The queue would store a thrown error's message, which can quote people's data.
      await syncConnection(context, job.data.connectionId, stopping).catch((error: unknown) =>
        log.error({ err: error, job: QUEUE }, 'job failed'),
      );
      // Left to the queue, the id would stay in its archive after its account had been deleted.
      await jobs.deleteJob(QUEUE, job.id);
    });
  const workers = await Promise.all(Array.from({ length: WORKERS }, startWorker));

  await runOnSchedule(context, 'queue-due-syncs', SCHEDULE, async () => {
    await queueDueSyncs(context);
    await removeExpiredStates(context);
  });

  return async (connectionId: string) => {
    await jobs.insert([jobFor(connectionId, 1)]);
    for (const worker of workers) jobs.notifyWorker(worker);
  };
}
