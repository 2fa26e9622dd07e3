import { afterAll, beforeAll, beforeEach } from 'vitest';

import { addDays, localDateOf } from '@/core/dates';
import type { BackendOptions } from '@/dev/backend';
import { startTestBackend, type TestBackend, type TestUser } from '@/dev/testing/test-backend';
import { providerLinks } from '@/server/connections/tables';
import { grantPremium } from '@/server/premium';

const today = localDateOf(Date.now());
export const daysAgo = (days: number) => addDays(today, -days);

/** One backend for a file, and for each test a Premium user and a clock that it can put forward. */
export function testWorld(environment?: BackendOptions['environment']) {
  const world = { aheadMs: 0 } as { backend: TestBackend; user: TestUser; aheadMs: number };

  beforeAll(async () => {
    world.backend = await startTestBackend({ environment, now: () => Date.now() + world.aheadMs });
    // Tests run the schedule's task themselves, so that no sync starts behind their back.
    await world.backend.context.jobs.offWork('queue-due-syncs');
  });
  afterAll(() => world.backend.stop());

  beforeEach(async () => {
    const { context, providers, createUser } = world.backend;
    world.aheadMs = 0;
    await context.db.delete(providerLinks);
    for (const { requests, faults } of [providers.intervals, providers.polar, providers.hevy]) {
      requests.length = faults.length = 0;
    }
    world.user = await createUser();
    await grantPremium(context, world.user.account.id);
  });
  return world;
}
