import PgBoss from 'pg-boss';

import type { ServerContext } from './context';

export async function startJobs(
  databaseUrl: string,
  onError: (error: Error) => void,
): Promise<PgBoss> {
  const jobs = new PgBoss({ connectionString: databaseUrl, max: 2 });
  jobs.on('error', onError);
  return jobs.start();
}

/** Runs a task on a cron schedule, on one instance at a time. */
export async function runOnSchedule(
  { jobs, log }: ServerContext,
  name: string,
  cron: string,
  task: () => Promise<void>,
): Promise<void> {
  await jobs.createQueue(name, { name, policy: 'stately' });
  await jobs.schedule(name, cron);
  // The queue would store a thrown error's message, which can quote people's data.
  await jobs.work(name, () =>
    task().catch((error: unknown) => log.error({ err: error, job: name }, 'job failed')),
  );
}
