import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { put } from '@/core/records';
import { startMemoryServer } from '@/dev/memory-server';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { loggedDays } from '@/dev/testing/records';
import { testEmail, testProfile } from '@/dev/testing/test-backend';
import { createApi } from '@/services/api';
import { countRows } from '@/services/journal/meta';
import { NO_PEERS } from '@/services/journal/peers';
import { createSessions, databaseNameOf } from '@/services/session';
import { refusedChanges, retryRefused } from '@/services/sync/outbox';

let server, sessions, databases, email, profile;

const state = () => sessions.state.getState();
const session = () => state().session;
const logMood = () => session().journal.write(loggedDays(profile.id, 'mood', '2026-06-10', [4]));
const entriesOnServer = () =>
  server.journal.changesOf(server.signIn(email).account.id).filter(({ type }) => type === 'entry');
const signedOut = (cause) =>
  vi.waitFor(() => expect(state()).toEqual({ status: 'signedOut', cause }));
const deleteAccountElsewhere = () =>
  createApi({ serverUrl: server.url, token: server.signIn(email).token }).delete('/account');

beforeEach(async () => {
  server = await startMemoryServer();
  databases = {};
  let secret = null;
  sessions = createSessions({
    serverUrl: server.url,
    now: Date.now,
    newId: randomUUID,
    openStorage: (name) => (databases[name] ??= createMemoryStorage()),
    clearFileCopies: () => {},
    joinPeers: () => NO_PEERS,
    vault: { read: async () => secret, write: async (value) => void (secret = value) },
    presence: { onConnectivity: () => () => {}, onForeground: () => () => {} },
  });
  [email, profile] = [testEmail(), testProfile()];
  await sessions.signIn(server.signIn(email));
  await session().journal.write([put('profile', profile)]);
  await session().sync.now();
});

afterEach(async () => {
  session()?.sync.stop();
  await server.stop();
});

test('an edit is sent by itself, and again after a server error', async () => {
  server.script.push({ route: 'PUT /sync', status: 500 });
  await logMood();
  await vi.waitFor(() => expect(entriesOnServer()).toHaveLength(1), { timeout: 10_000 });
  expect(server.script).toEqual([]);
});

test('a slow call times out after 15 s, and the change stays queued', async () => {
  const { api, sync, journal } = session();
  expect(api.defaults.timeout).toBe(15_000);
  api.defaults.timeout = 300;
  server.script.push({ route: 'PUT /sync', delayMs: 20_000 });
  await logMood();
  await expect(sync.now()).rejects.toMatchObject({ code: 'timeout' });
  expect([sync.status.getState().trouble, countRows(journal.meta().dirty)]).toEqual(['offline', 1]);
});

test('a 401 leads to sign-in and keeps local data, which is sent after signing in again', async () => {
  await logMood();
  server.script.push({ route: 'GET /sync', status: 401 });
  await expect(session().sync.now()).rejects.toMatchObject({ status: 401 });
  await signedOut('expired');

  await sessions.signIn(server.signIn(email));
  await session().sync.now();
  expect(entriesOnServer()).toHaveLength(1);
});

test("another account sees nothing of the first, and does not send the first's queue", async () => {
  await logMood();
  await sessions.signOut(session());
  const other = server.signIn(testEmail());
  await sessions.signIn(other);
  await session().sync.now();
  expect(await session().journal.read('profile', profile.id)).toEqual([]);
  expect([server.journal.changesOf(other.account.id), entriesOnServer()]).toEqual([[], []]);

  await sessions.signIn(server.signIn(email));
  await session().sync.now();
  expect(entriesOnServer()).toHaveLength(1);
});

test('signing out with everything sent erases the journal from the device', async () => {
  await sessions.signOut(session());
  expect(databases[databaseNameOf(email)].values.size).toBe(0);
});

test('a device wipes itself when its account was deleted elsewhere', async () => {
  await logMood();
  await deleteAccountElsewhere();
  await expect(session().sync.now()).rejects.toMatchObject({ status: 410 });
  await signedOut('deleted');
  expect(databases[databaseNameOf(email)].values.size).toBe(0);
});

test("a deleted account's leftovers do not enter a new account at the same address", async () => {
  await logMood();
  await sessions.signOut(session());
  await deleteAccountElsewhere();
  await sessions.signIn(server.signIn(email));
  await session().sync.now();
  expect([await session().journal.read('entry', profile.id), entriesOnServer()]).toEqual([[], []]);
});

test('a refused row stays on the device with its reason, and can be sent again', async () => {
  const { journal, sync } = session();
  server.script.push({ route: 'PUT /sync', status: 422 });
  await logMood();
  await sync.now();
  const refused = await refusedChanges(journal);
  expect(refused).toMatchObject([{ row: { value: 4 }, reason: { message: 'Refused: scripted' } }]);

  await retryRefused(journal, refused);
  await sync.now();
  expect([entriesOnServer().length, await refusedChanges(journal)]).toEqual([1, []]);
});
