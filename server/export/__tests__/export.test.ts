import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { fileNameOf } from '@/core/export';
import { put, RECORD_TYPES, remove, rulesOf } from '@/core/records';
import { signInToDemo } from '@/dev/demo';
import { loggedDays, loggedEvent } from '@/dev/testing/records';
import { startTestBackend, testEmail, testProfile } from '@/dev/testing/test-backend';
import { unzipTexts } from '@/dev/testing/unzip';
import { readRecords } from '@/server/sync';
import { createApi } from '@/services/api';

import { openSnapshot } from '../snapshot';

let backend;
beforeAll(async () => void (backend = await startTestBackend()));
afterAll(() => backend.stop());

async function exported({ token }, body = {}) {
  const api = createApi({ serverUrl: backend.url, token });
  return unzipTexts((await api.post('/export', body, { responseType: 'arraybuffer' })).data);
}

const table = (csv: string) =>
  Papa.parse(csv, { header: true, skipEmptyLines: true, delimiter: ',' });

test('every record type is there, with every record and every field', async () => {
  const files = await exported(await signInToDemo(backend.context, '2026-06-10', testEmail()));
  const { format, profiles } = JSON.parse(files['export.json']);
  expect(format).toBe(1);

  for (const { id, folder } of profiles) {
    for (const type of RECORD_TYPES) {
      const json = JSON.parse(files[`${folder}/json/${fileNameOf(type)}.json`]);
      const csv = table(files[`${folder}/csv/${fileNameOf(type)}.csv`]);
      const stored =
        type === 'profile' ? [{ id }] : await readRecords(backend.context.db, type, id);
      const byId = new Map(json.map((row) => [row.id, row]));

      expect(csv.errors, type).toEqual([]);
      expect(csv.meta.fields.length, type).toBeGreaterThan(2);
      expect(
        csv.data.map((row) => row.id),
        type,
      ).toEqual([...byId.keys()]);
      expect(
        stored.filter((row) => !byId.has(row.id)),
        type,
      ).toEqual([]);
      const { mutationId, partStamps, deleted, ...fields } = stored[0] ?? {};
      expect(Object.keys(byId.get(fields.id) ?? {})).toEqual(
        expect.arrayContaining(Object.keys(fields)),
      );
    }
  }
});

test('the only secret in any record is the PIN hash, and no export holds it or a token', async () => {
  const fields = RECORD_TYPES.flatMap((type) => Object.keys(rulesOf(type).schema().shape));
  expect(fields.filter((name) => /hash|token|secret|password/i.test(name))).toEqual(['pinHash']);

  const user = await backend.createUser({ pinHash: 'hash-of-the-pin' });
  const everything = Object.values(await exported(user)).join();
  expect(everything).toContain(user.account.email);
  expect(everything).not.toMatch(/pinHash|hash-of-the-pin/);
  expect(everything).not.toContain(user.token);
});

test("one profile's export holds nothing of another, or of the account", async () => {
  const user = await backend.createUser();
  const sam = testProfile({ name: 'Sam' });
  await user.seed([
    put('profile', sam),
    ...loggedDays(user.profileId, 'water', '2026-06-10', [250]),
  ]);

  const files = await exported(user, { profileId: sam.id });
  expect(JSON.parse(files['Sam/json/entries.json'])).toEqual([]);
  for (const foreign of ['Alex', user.profileId, user.account.email]) {
    expect(JSON.stringify(files)).not.toContain(foreign);
  }
});

test('each profile gets a folder of its own, whatever its name', async () => {
  const user = await backend.createUser({ createdAt: 1 });
  const names = ['alex', '../../etc', 'Zoë 🌱', '..', 'CON'];
  await user.seed(
    names.map((name, index) => put('profile', testProfile({ name, createdAt: index + 2 }))),
  );

  const paths = Object.keys(await exported(user)).filter((path) => path.endsWith('/entries.csv'));
  expect(paths.map((path) => path.replace('/csv/entries.csv', ''))).toEqual([
    'Alex',
    'alex 2',
    'etc',
    'Zoë 🌱',
    'Profile',
    'Profile CON',
  ]);
});

test('entries keep their local date and read without a key', async () => {
  const user = await backend.createUser();
  const [deleted, kept] = loggedDays(user.profileId, 'sleep', '2026-06-10', [400, 450]);
  await user.seed([deleted, kept, remove('entry', deleted.row)]);

  expect(JSON.parse((await exported(user))['Alex/json/entries.json'])).toMatchObject([
    {
      date: '2026-06-10',
      metric: 'Sleep',
      durationMin: 450,
      updatedAt: expect.stringMatching(/T.*Z$/),
    },
  ]);
});

test('in a spreadsheet each note is one record, with its accents, and no formula runs', async () => {
  const user = await backend.createUser();
  const notes = [
    'Müde, "grippe"\nzweite Zeile',
    '=1+1',
    '=1+1\nmore',
    ' @SUM(A1)',
    '-2 kg',
    'a;=1',
  ];
  const day = { from: '2026-06-10', to: '2026-06-10' };
  await user.seed(notes.map((note) => loggedEvent(user.profileId, 'illness', day, note)));

  const files = await exported(user);
  const csv = files['Alex/csv/events.csv'];
  expect(csv.startsWith('\ufeff')).toBe(true);
  expect(csv).toContain('"a;=1"');
  expect(table(csv).data.map(({ note }) => note)).toEqual([
    notes[0],
    "'=1+1",
    "'=1+1\nmore",
    "' @SUM(A1)",
    "'-2 kg",
    'a;=1',
  ]);
  expect(JSON.parse(files['Alex/json/events.json']).map(({ note }) => note)).toEqual(notes);
});

test('what is written during an export is not in it', async () => {
  const user = await backend.createUser();
  await user.seed(loggedDays(user.profileId, 'steps', '2026-06-10', Array(1200).fill(1)));
  const snapshot = await openSnapshot(backend.context.db);

  const pages = [];
  for (let pass = 0; pass < 2; pass++) {
    for await (const page of snapshot.pages('entry', sql`profile_id = ${user.profileId}`)) {
      pages.push(page);
      await user.seed(loggedDays(user.profileId, 'steps', '2026-06-11', [2, 2]));
    }
  }
  snapshot.close();
  expect(pages.map((page) => page.length)).toEqual([500, 500, 200, 500, 500, 200]);
  expect(new Set(pages.flat().map(({ value }) => value))).toEqual(new Set([1]));
});

test('abandoned downloads give their connections back', async () => {
  const user = await backend.createUser();
  await user.seed(loggedDays(user.profileId, 'steps', '2026-06-10', Array(2000).fill(1)));
  const openTransactions = () =>
    backend.context.db.execute(
      sql`select from pg_stat_activity where datname = current_database() and query ~ '^(fetch|declare|close)'`,
    );

  for (let attempt = 0; attempt < 5; attempt++) {
    const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
    const call = request(`${backend.url}/export`, { method: 'POST', headers }).end('{}');
    const [response] = await once(call, 'response');
    expect(response.statusCode).toBe(200);
    response.destroy();
    await vi.waitFor(async () => expect((await openTransactions()).rowCount).toBe(0), 20_000);
  }
});

test("another account's profile, an unknown one and a malformed id are refused", async () => {
  const [user, other] = [await backend.createUser(), await backend.createUser()];
  const statusFor = (profileId) =>
    user.api.post('/export', { profileId }).catch(({ status }) => status);
  expect(await Promise.all([other.profileId, randomUUID(), '', null].map(statusFor))).toEqual([
    404, 404, 400, 400,
  ]);
});
