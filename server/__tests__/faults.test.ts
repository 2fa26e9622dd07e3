import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createScratchDatabase } from '@/dev/database';
import { syncCrowd } from '@/dev/testing/crowd';
import { loggedDays } from '@/dev/testing/records';
import { startServerProcess } from '@/dev/testing/server-process';
import { startTestBackend } from '@/dev/testing/test-backend';
import { openTestDevice } from '@/dev/testing/test-device';
import { createApi } from '@/services/api';

const PATIENTLY = { timeout: 20_000 };
let backend;
let DATABASE_URL;
let loseNextPushReply = false;

beforeAll(async () => {
  backend = await startTestBackend({
    environment: { LOG_LEVEL: 'silent' },
    prepare: (app) =>
      app.addHook('onSend', async (request) => {
        if (!loseNextPushReply || request.method !== 'PUT') return;
        loseNextPushReply = false;
        request.socket.destroy();
      }),
  });
  ({ DATABASE_URL } = backend.context.settings);
});
afterAll(() => backend.stop());

async function startInstance(environment = {}) {
  const instance = await startServerProcess({ DATABASE_URL, ...environment });
  onTestFinished(() => instance.stop('SIGKILL'));
  return instance;
}

async function deviceWithQueue(serverUrl) {
  const user = await backend.createUser();
  const device = await openTestDevice(createApi({ serverUrl, token: user.token }));
  await device.write(loggedDays(user.profileId, 'steps', '2026-06-10', Array(300).fill(1)));

  async function expectRecovery() {
    await vi.waitFor(device.sync, PATIENTLY);
    const second = await openTestDevice(user.api);
    await second.sync();
    expect(await second.read('entry', user.profileId)).toHaveLength(300);
    expect([device.meta().dirty, device.meta().refused]).toEqual([{}, {}]);
  }
  return { user, device, expectRecovery };
}

/** Holds a push inside its transaction while `fault` strikes, and returns how the push ended. */
const duringPush = (device, fault) =>
  backend.context.db.transaction(async (tx) => {
    await tx.execute(sql`lock table entries in share mode`);
    const outcome = device.sync().catch((error) => error);
    await vi.waitFor(async () => {
      const { rows } = await tx.execute(
        sql`select from pg_locks where relation = 'entries'::regclass and pg_backend_pid() = any(pg_blocking_pids(pid))`,
      );
      expect(rows).not.toEqual([]);
    }, PATIENTLY);
    await fault(tx);
    return outcome;
  });

test('the server is killed during a push', async () => {
  const first = await startInstance();
  const { user, device, expectRecovery } = await deviceWithQueue(first.url);
  expect(await duringPush(device, () => first.stop('SIGKILL'))).toMatchObject({
    code: 'unreachable',
  });
  expect(await user.stored('entry')).toEqual([]);
  await startInstance({ PORT: first.PORT });
  await expectRecovery();
});

test('a reply is lost after the commit', async () => {
  const { user, device, expectRecovery } = await deviceWithQueue(backend.url);
  loseNextPushReply = true;
  await expect(device.sync()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await user.stored('entry')).toHaveLength(300);
  await expectRecovery();
});

test("the server's database connections are cut during a push", async () => {
  const instance = await startInstance({
    DATABASE_URL: `${DATABASE_URL}${DATABASE_URL.includes('?') ? '&' : '?'}application_name=doomed`,
  });
  const { device, expectRecovery } = await deviceWithQueue(instance.url);
  const cut = (tx) =>
    tx.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'doomed'`,
    );
  expect(await duringPush(device, cut)).toMatchObject({ status: 500 });
  await expectRecovery();
  expect(instance.log()).not.toContain('2026-06-10');
});

test('200 devices sync at once through two instances', async () => {
  const second = await startInstance();
  const users = await Promise.all(Array.from({ length: 50 }, () => backend.createUser()));
  const { syncTimes, wrongRows } = await syncCrowd(users, 4, [backend.url, second.url]);
  expect([syncTimes.length, wrongRows]).toEqual([600, 0]);
});

test('two instances start together on an empty database, and stop gracefully', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const instances = await Promise.all(
    [1, 2].map(() => startInstance({ DATABASE_URL: database.url })),
  );
  for (const { url } of instances)
    expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
  expect(await Promise.all(instances.map((instance) => instance.stop()))).toEqual([0, 0]);
});
