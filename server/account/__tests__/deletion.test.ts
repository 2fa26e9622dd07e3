import { randomUUID } from 'node:crypto';

import { getTableName, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { localDateOf, spanEnding } from '@/core/dates';
import { builtInMetric } from '@/core/metrics';
import { put, remove } from '@/core/records';
import { stamped } from '@/core/sync';
import { demoRecords } from '@/dev/demo/records';
import { createStory } from '@/dev/demo/story';
import { connect, giveConsent } from '@/dev/providers/connect';
import { loggedEvent } from '@/dev/testing/records';
import { startTestBackend, testProfile, type TestBackend } from '@/dev/testing/test-backend';
import { signInByEmail } from '@/server/auth/sessions';
import { passkeys } from '@/server/passkeys/tables';
import { grantPremium } from '@/server/premium';
import { RECORD_TABLES } from '@/server/sync/table-registry';

let backend: TestBackend;
beforeAll(async () => void (backend = await startTestBackend()));
afterAll(() => backend.stop());

/** How many rows hold any of these texts, in each table of each schema that has such rows. */
async function traces(texts: string[]): Promise<Record<string, number>> {
  const { db } = backend.context;
  const { rows: tables } = await db.execute<{ schema: string; name: string }>(sql`
    select schemaname as schema, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const found: Record<string, number> = {};
  for (const { schema, name } of tables) {
    const { rowCount } = await db.execute(sql`
      select from ${sql.identifier(schema)}.${sql.identifier(name)} as held
      where held::text like any(${sql.param(texts.map((text) => `%${text}%`))})`);
    if (rowCount) found[`${schema}.${name}`] = rowCount;
  }
  return found;
}

/** An account with something in every table, and the texts by which its rows can be found. */
async function busyUser() {
  const { context, providers } = backend;
  const date = localDateOf(Date.now());
  const secret = randomUUID();
  const user = await backend.createUser({ name: secret });
  const { profileId, account, api } = user;
  const own = () => ({ id: randomUUID(), profileId });

  await user.seed([
    ...demoRecords(createStory(profileId, spanEnding(date, 120), 'deletion')),
    loggedEvent(profileId, 'illness', { from: date, to: date }, secret),
    remove('event', own()),
    put('metric', { ...builtInMetric(profileId, 'pain'), enabled: true }),
    put('measurementType', { ...own(), name: secret, unit: 'cm' }),
    put('comparison', { ...own(), seriesIds: [secret], range: '4w' }),
    put('workoutTarget', { ...own(), date, workoutId: randomUUID(), fastSPerKm: 1, slowSPerKm: 2 }),
    put('fileImport', {
      ...own(),
      fileName: secret,
      readings: 0,
      firstDate: date,
      lastDate: date,
      definitionIds: [],
      replaced: [],
      createdAt: 1,
    }),
    put('chatMessage', {
      ...own(),
      date,
      role: 'user',
      text: secret,
      workoutId: null,
      workoutDate: null,
      hadAttachment: false,
      unverified: [],
      createdAt: 1,
    }),
  ]);

  await grantPremium(context, account.id);
  const athlete = providers.intervals.signUp();
  const connection = await connect(user, 'training_platform');
  await context.jobs.send(
    'sync-connection',
    { connectionId: connection.id },
    { singletonKey: secret, startAfter: 3600 },
  );
  await giveConsent(user, 'training_platform');
  await api.post('/auth/email-link', { email: account.email });
  await api.post('/auth/pin-reset-link', { profileId });
  await api.post('/auth/passkey/register-options', {});
  await context.db.insert(passkeys).values({
    accountId: account.id,
    credentialId: randomUUID(),
    publicKey: '',
    counter: 0,
    name: 'iPhone',
    createdAt: 1,
  });

  const ofProfile = [profileId, secret, connection.id];
  return { ...user, athlete, ofProfile, ofAccount: [...ofProfile, account.id, account.email] };
}

test('a deleted account leaves its bare id, and takes nothing of another along', async () => {
  const bystander = await busyUser();
  const user = await busyUser();
  const bystanderBefore = await traces([bystander.account.id, bystander.account.email]);
  expect(Object.keys(await traces(user.ofAccount))).toEqual(
    expect.arrayContaining([
      ...Object.values(RECORD_TABLES).map((table) => `public.${getTableName(table)}`),
      'public.provider_links',
      'public.email_links',
      'pgboss.job',
    ]),
  );

  expect((await user.api.delete('/account')).status).toBe(204);

  expect(await traces(user.ofAccount)).toEqual({ 'public.deleted_accounts': 1 });
  expect([user.athlete.wasRevoked(), bystander.athlete.wasRevoked()]).toEqual([true, false]);
  expect(await traces([bystander.account.id, bystander.account.email])).toEqual(bystanderBefore);
  expect(Object.keys(await traces(bystander.ofProfile))).toContain('pgboss.job');
});

test('its tokens answer 410, even once the address has signed up again', async () => {
  const { api, account } = await backend.createUser();
  await api.delete('/account');
  const again = await signInByEmail(backend.context, account.email);

  expect(again.account.id).not.toBe(account.id);
  await expect(api.get('/sync')).rejects.toMatchObject({ status: 410, code: 'account_deleted' });
  await expect(api.delete('/account')).rejects.toMatchObject({ status: 410 });
});

test('a deleted profile leaves one tombstone, and the other profile as it was', async () => {
  const user = await busyUser();
  const sam = testProfile({ name: 'Sam' });
  await user.seed([
    put('profile', sam),
    loggedEvent(sam.id, 'travel', spanEnding('2026-06-10', 3)),
  ]);

  const stamp = { updatedAt: Date.now(), mutationId: randomUUID() };
  await user.api.put('/sync', {
    changes: [stamped(remove('profile', user.profile), stamp, undefined)],
  });

  expect(await traces(user.ofProfile)).toEqual({ 'public.tombstones': 1 });
  expect(user.athlete.wasRevoked()).toBe(true);
  expect(await traces([sam.id])).toEqual({ 'public.profiles': 1, 'public.events': 1 });
});
