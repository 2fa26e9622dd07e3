import { getTableColumns, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { addDays, DAY_MS, localDateOf } from '@/core/dates';
import { BUILT_IN_KEYS } from '@/core/metrics';
import { put, RECORD_TYPES, remove, rulesOf } from '@/core/records';
import { loggedDays } from '@/dev/testing/records';
import { startTestBackend, testEmail } from '@/dev/testing/test-backend';
import { openTestDevice } from '@/dev/testing/test-device';
import { removeExpiredTokens } from '@/server/auth/routes';
import { emailLinks, quotas } from '@/server/auth/tables';
import { headStart } from '@/server/sync/read-records';
import { RECORD_TABLES } from '@/server/sync/table-registry';
import { discardRefused, refusedChanges } from '@/services/sync/outbox';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

test.each(RECORD_TYPES)('the table of %s has a column for each field of its schema', (type) => {
  const columns = Object.keys(getTableColumns(RECORD_TABLES[type]));
  const fields = Object.keys(rulesOf(type).schema().shape);
  expect([...columns, 'deleted'].sort()).toEqual([...fields, 'accountId', 'seq'].sort());
});

test('a reader that pulls during eight concurrent writers misses no row', async () => {
  const { api, profileId } = await backend.createUser();
  const reader = await openTestDevice(api);
  let writing = true;
  const reading = (async () => {
    while (writing) await reader.sync();
  })();

  await Promise.all(
    BUILT_IN_KEYS.slice(0, 8).map(async (key) => {
      const device = await openTestDevice(api);
      for (let day = 0; day < 25; day++) {
        await device.write(loggedDays(profileId, key, addDays('2026-01-01', day), [1]));
        await device.sync();
      }
    }),
  ).finally(() => (writing = false));
  await reading;
  await reader.sync();
  expect(await reader.read('entry', profileId)).toHaveLength(200);
});

test("a first sync's first page holds the profile and today, however late they were written", async () => {
  const { api, seed, profile, profileId } = await backend.createUser();
  const today = localDateOf(Date.now());
  await seed(loggedDays(profileId, 'steps', today, Array(4500).fill(1)));
  await seed([put('profile', { ...profile, name: 'Renamed' })]);
  const { changes, remaining } = (await api.get('/sync')).data;
  expect(remaining).toBeGreaterThan(0);
  expect(changes.filter(({ row }) => row.name === 'Renamed' || row.date === today)).toHaveLength(2);
});

test("a device cannot delete a provider's row, and discarding the attempt brings it back", async () => {
  const { api, seed, profileId } = await backend.createUser();
  const [night] = loggedDays(profileId, 'sleep', '2026-06-10', [400], 'training_platform');
  await seed([night]);
  const device = await openTestDevice(api);
  await device.sync();
  await device.write([remove('entry', night.row)]);
  await device.sync();

  const refused = await refusedChanges(device);
  expect(refused).toMatchObject([{ reason: { code: 'read_only' } }]);
  await discardRefused(device, refused);
  await device.sync();
  expect(await device.read('entry', profileId)).toMatchObject([{ value: 400 }]);
});

test('the sixth link to one address within 15 minutes is refused, and is not mailed', async () => {
  const email = testEmail();
  const statuses = [];
  for (let attempt = 0; attempt < 6; attempt++) {
    statuses.push(
      (await backend.app.inject({ method: 'POST', url: '/auth/email-link', payload: { email } }))
        .statusCode,
    );
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  expect(backend.mail.inbox.filter(({ to }) => to === email)).toHaveLength(5);
});

test("expired tokens are cleaned away, but a deleted account's still answer 410", async () => {
  const [stayer, leaver] = [await backend.createUser(), await backend.createUser()];
  await stayer.api.post('/auth/email-link', { email: testEmail() });
  await leaver.api.delete('/account');
  const { db } = backend.context;
  const cleanAfter = (days) => removeExpiredTokens({ db, now: () => Date.now() + days * DAY_MS });

  await cleanAfter(1);
  expect([await db.$count(emailLinks), await db.$count(quotas)]).toEqual([0, 0]);
  expect((await stayer.api.get('/sync')).status).toBe(200);
  await cleanAfter(181);
  await expect(stayer.api.get('/sync')).rejects.toMatchObject({ status: 401 });
  await expect(leaver.api.get('/sync')).rejects.toMatchObject({ status: 410 });
});

test('a row that is rewritten during a pull is in that pull', async () => {
  const { api, seed, profile } = await backend.createUser();
  let pulling = true;
  const rewriting = (async () => {
    while (pulling) await seed([put('profile', profile)]);
  })();
  const counts = new Set();
  try {
    for (let pull = 0; pull < 60; pull++) counts.add((await api.get('/sync')).data.changes.length);
  } finally {
    pulling = false;
    await rewriting;
  }
  expect([...counts]).toEqual([1]);
});

test("a first sync finds an account's recent days by profile and date, without a search", async () => {
  const { seed, account, profileId } = await backend.createUser();
  await seed(loggedDays(profileId, 'mood', '2040-01-31', Array(2000).fill(3)));
  const { db } = backend.context;
  await db.execute('analyze entries');
  const explaining = { execute: (query) => db.execute(sql`explain ${query}`) };

  expect(await headStart(db, account.id, 0, '2040-01-01')).toHaveLength(1 + 31);
  const plan = await headStart(explaining, account.id, 0, '2040-01-01');
  expect(plan.flatMap(Object.values).join('\n')).toMatch(
    /entries_profile_id_date_index.*\n.*Index Cond: .*profile_id.* AND .*date/,
  );
});
