import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { connectionId } from '@/core/connections';
import { localDateOf } from '@/core/dates';
import { put, remove } from '@/core/records';
import { startBackend } from '@/dev/backend';
import { createScratchDatabase } from '@/dev/database';
import { connect } from '@/dev/providers/connect';
import { hevyWorkout } from '@/dev/providers/sample/hevy';
import { allowCompanion } from '@/dev/testing/companion';
import { loggedDays } from '@/dev/testing/records';
import { testEmail, testProfile } from '@/dev/testing/test-backend';
import { openTestDevice } from '@/dev/testing/test-device';
import { signInByEmail } from '@/server/auth/sessions';
import { providerLinks } from '@/server/connections/tables';
import { softwareAuthenticator } from '@/server/passkeys/__tests__/software-authenticator';
import { restoreCommands } from '@/server/restore/commands';
import { readRecords, writeRecords } from '@/server/sync';
import { createApi } from '@/services/api';

let backend, live, backup, folder;

beforeEach(async () => {
  live = await createScratchDatabase();
  folder = await mkdtemp(`${tmpdir()}/restore-`);
  backend = await startBackend({ databaseUrl: live.url });
  backup = undefined;
});
afterEach(async () => {
  await backend.stop();
  await Promise.all([live.drop(), backup?.drop(), rm(folder, { recursive: true })]);
});

async function startAgain({ url }) {
  backend = await startBackend({ databaseUrl: url, port: Number(new URL(backend.url).port) });
}

async function backUp() {
  await backend.stop();
  backup = await createScratchDatabase(live.url);
  await startAgain(live);
}

async function restore() {
  const list = `${folder}/deleted`;
  await writeFile(list, await restoreCommands['deleted-accounts'].run(backend.context.db));
  await backend.stop();
  await startAgain(backup);
  await restoreCommands['after-restore'].run(backend.context.db, [list]);
}

async function signIn({ account: { email }, profileId, storage = undefined }) {
  const { token, account } = await signInByEmail(backend.context, email);
  const api = createApi({ serverUrl: backend.url, token });
  const stored = (type) => readRecords(backend.context.db, type, profileId);
  return { ...(await openTestDevice(api, Date.now, storage)), api, account, profileId, stored };
}

async function signUp() {
  const profile = testProfile();
  const device = await signIn({ account: { email: testEmail() }, profileId: profile.id });
  await device.sync();
  await device.write([
    put('profile', profile),
    ...loggedDays(profile.id, 'mood', '2026-06-02', [1, 2]),
  ]);
  await device.sync();
  return device;
}

async function comeBack(device) {
  await expect(device.sync()).rejects.toMatchObject({ status: 401 });
  const again = await signIn(device);
  await again.sync();
  return again;
}

const values = (rows) => rows.map(({ value }) => value).sort();

test('after a restore from an older backup, devices bring back what it lacks and deletions stay', async () => {
  const [regular, leaver] = [await signUp(), await signUp()];
  const { profileId } = regular;
  await backUp();

  const [firstDay] = loggedDays(profileId, 'mood', '2026-06-01', [1]);
  await regular.write([
    remove('entry', firstDay.row),
    ...loggedDays(profileId, 'mood', '2026-06-03', [3, 4]),
  ]);
  const fromProvider = loggedDays(profileId, 'sleep', '2026-06-03', [500], 'training_platform');
  await writeRecords(backend.context.db, regular.account.id, fromProvider, Date.now());
  await regular.sync();
  const newcomer = await signUp();
  await leaver.api.delete('/account');
  await restore();

  const returned = await comeBack(regular);
  expect(values(await regular.stored('entry'))).toEqual([3, 4]);
  expect(values(await returned.read('entry', profileId))).toEqual([3, 4, 500]);

  await expect(leaver.sync()).rejects.toMatchObject({ status: 410 });
  expect(await leaver.stored('entry')).toEqual([]);

  await comeBack(newcomer);
  expect(values(await newcomer.stored('entry'))).toEqual([1, 2]);
});

test('a sign-in, a passkey and a link that were ended after the backup stay ended', async () => {
  const { api, account } = await signUp();
  const stranger = createApi({ serverUrl: backend.url });
  const at = { origin: backend.url };
  const key = softwareAuthenticator();
  const { data: creation } = await api.post('/auth/passkey/register-options', {});
  await api.post('/auth/passkey/register', { credential: key.create(creation, at), name: 'Lost' });
  await stranger.post('/auth/email-link', { email: account.email });
  const token = new URL(backend.mail.inbox[0].link).searchParams.get('token');
  await backUp();

  await stranger.post('/auth/verify', { token });
  await api.delete(`/auth/passkey/${(await api.get('/auth/passkey')).data[0].id}`);
  await api.delete('/auth/session');
  await restore();

  await expect(api.get('/sync')).rejects.toMatchObject({ status: 401 });
  await expect(stranger.post('/auth/verify', { token })).rejects.toMatchObject({
    code: 'link_expired',
  });
  const { data: request } = await stranger.post('/auth/passkey/sign-in-options', {});
  await expect(
    stranger.post('/auth/passkey/sign-in', { credential: key.get(request, at) }),
  ).rejects.toMatchObject({ code: 'passkey_unknown' });
});

test('withdrawn consent and a cleared chat do not come back', async () => {
  const user = await allowCompanion(backend, await signUp());
  const { api, profileId } = user;
  const today = localDateOf(Date.now());
  await api.postForm('/companion/messages', { id: randomUUID(), profileId, today, text: 'Well?' });
  await backUp();

  await api.delete('/companion/messages', { params: { profileId } });
  await api.put('/companion/consent', { granted: false });
  await user.sync();
  await restore();

  expect(await user.stored('chatMessage')).toHaveLength(2);
  const { account, refused } = (await comeBack(user)).meta();
  expect(account.aiConsent).toBe(false);
  expect(refused).toEqual({});
  expect(await user.stored('chatMessage')).toEqual([]);
});

test('no provider is read again, no device shows a connection, and imports stay', async () => {
  const user = await allowCompanion(backend, await signUp());
  backend.providers.hevy.signUp({ workouts: [hevyWorkout('2026-06-02')] });
  await connect(user, 'strength_logger');
  await backUp();

  await user.api.delete(`/connections/${connectionId(user.profileId, 'strength_logger')}`);
  backend.providers.intervals.signUp();
  await connect(user, 'training_platform');
  await user.sync();
  await restore();

  expect(await backend.context.db.select().from(providerLinks)).toEqual([]);
  expect(await user.stored('workout')).toHaveLength(1);
  expect(await (await comeBack(user)).read('connection', user.profileId)).toMatchObject([
    { provider: 'strength_logger', status: 'disconnected' },
  ]);
});
