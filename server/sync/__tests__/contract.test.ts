import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/core/dates';
import { put, remove } from '@/core/records';
import { PULL_PAGE_ROWS, stamped } from '@/core/sync';
import { startMemoryServer } from '@/dev/memory-server';
import { loggedDays, loggedEvent } from '@/dev/testing/records';
import { startTestBackend, testEmail, testProfile } from '@/dev/testing/test-backend';
import { createApi } from '@/services/api';

const DAY = '2026-06-10';
const at = (updatedAt, edit, mutationId = randomUUID()) => stamped(edit, { updatedAt, mutationId });
const mood = (profileId, value, source?) => loggedDays(profileId, 'mood', DAY, [value], source)[0];
const altered = ({ type, row }, fields) => ({ type, row: { ...row, ...fields } });

const SERVERS = {
  'the real server': async (now) => {
    const backend = await startTestBackend({ now });
    const linkTokenFor = (email) =>
      new URL(backend.mail.inbox.find(({ to }) => to === email).link).searchParams.get('token');
    return { ...backend, linkTokenFor };
  },
  'the in-memory server': startMemoryServer,
};

describe.each(Object.entries(SERVERS))('%s', (_name, start) => {
  let server;
  let open;
  let clockShift = 0;
  beforeAll(async () => {
    server = await start(() => Date.now() + clockShift);
    open = createApi({ serverUrl: server.url });
  });
  afterAll(() => server.stop());

  async function linkToken(email) {
    await open.post('/auth/email-link', { email });
    return server.linkTokenFor(email.trim().toLowerCase());
  }

  async function signUp(email = testEmail()) {
    const { data } = await open.post('/auth/verify', { token: await linkToken(email) });
    const api = createApi({ serverUrl: server.url, token: data.token });
    const push = async (...changes) => (await api.put('/sync', { changes })).data.results;
    const pull = async (cursor?) => (await api.get('/sync', { params: { cursor } })).data;
    const profile = testProfile();
    await push(at(1, put('profile', profile)));
    const { cursor } = await pull();
    return {
      ...data,
      api,
      push,
      pull,
      profile,
      profileId: profile.id,
      news: async () => (await pull(cursor)).changes,
    };
  }

  const outcomes = (results) => results.map((result) => result.reason?.code ?? result.status);

  test('a link works once', async () => {
    const token = await linkToken(testEmail());
    const replies = await Promise.allSettled(
      [1, 2, 3].map(() => open.post('/auth/verify', { token })),
    );
    expect(replies.map((reply) => reply.reason?.code ?? 'ok').sort()).toEqual([
      'link_expired',
      'link_expired',
      'ok',
    ]);
  });

  test('a link lasts 15 minutes', async () => {
    const [first, second] = [await linkToken(testEmail()), await linkToken(testEmail())];
    clockShift += 14 * MINUTE_MS;
    expect((await open.post('/auth/verify', { token: first })).data.token).toBeTypeOf('string');
    clockShift += MINUTE_MS;
    await expect(open.post('/auth/verify', { token: second })).rejects.toMatchObject({
      status: 400,
      code: 'link_expired',
    });
  });

  test('an address is one account however it is typed', async () => {
    const first = await signUp();
    const again = await signUp(`  ${first.account.email.toUpperCase()} `);
    expect(again.account.id).toBe(first.account.id);
  });

  test('sync needs a token, and signing out ends it', async () => {
    await expect(open.get('/sync')).rejects.toMatchObject({ status: 401 });
    const { api, pull } = await signUp();
    await api.delete('/auth/session');
    await expect(pull()).rejects.toMatchObject({ status: 401 });
  });

  test('a record comes back as sent, once, however often it is sent', async () => {
    const { push, news, profileId } = await signUp();
    const changes = [
      at(5, altered(mood(profileId, 3.3), { emotions: ['calm', 'a "b", {c}'] })),
      at(5, loggedEvent(profileId, 'other', { from: DAY, to: DAY }, "Müde 🤒\n'; drop table")),
    ];
    expect(outcomes([...(await push(...changes)), ...(await push(...changes))])).toEqual(
      Array(4).fill('applied'),
    );
    expect(await news()).toEqual(changes);
  });

  test('the later write wins, then the higher mutation id, and the loser is told the winner', async () => {
    const { push, news, profileId } = await signUp();
    const [low, high] = [randomUUID(), randomUUID()].sort();
    const winner = at(20, mood(profileId, 5), high);
    await push(at(20, mood(profileId, 1), low), winner);
    const stale = { status: 'stale', winner };
    expect(await push(at(19, mood(profileId, 2)), at(20, mood(profileId, 1), low))).toEqual([
      stale,
      stale,
    ]);
    expect(await news()).toEqual([winner]);
  });

  test('a deleted record keeps no content, and a later write brings it back', async () => {
    const { push, news, profileId } = await signUp();
    const event = loggedEvent(profileId, 'illness', { from: DAY, to: DAY }, 'private');
    await push(at(1, event));
    await push(at(2, altered(event, remove('event', event.row).row)));
    expect(await news()).toMatchObject([{ row: { deleted: true } }]);
    expect(JSON.stringify(await news())).not.toMatch(/private|illness/);
    const revived = at(3, event);
    await push(revived);
    expect(await news()).toEqual([revived]);
  });

  test('an invalid row is refused with its reason, and the rest are applied', async () => {
    const { push, news, profileId } = await signUp();
    const good = at(1, mood(profileId, 3));
    const backwards = at(1, loggedEvent(profileId, 'travel', { from: DAY, to: '2026-01-01' }));
    const results = await push(
      null,
      altered(good, { date: '2026-02-30' }),
      altered(good, { externalId: '\0' }),
      backwards,
      good,
    );
    expect(results.map((result) => result.reason?.field ?? result.status)).toEqual([
      'type',
      'date',
      'externalId',
      'endDate',
      'applied',
    ]);
    expect(await news()).toEqual([good]);
  });

  test('a row needs its parent, keeps its month, and cannot pose as a provider', async () => {
    const { push, profileId } = await signUp();
    const entry = mood(profileId, 3);
    const results = await push(
      at(1, entry),
      at(2, altered(entry, { date: '2026-07-01' })),
      at(2, altered(entry, { metricId: randomUUID() })),
      at(2, mood(randomUUID(), 3)),
      at(2, mood(profileId, 3, 'training_platform')),
    );
    expect(outcomes(results)).toEqual([
      'applied',
      'moved',
      'parent_missing',
      'parent_missing',
      'read_only',
    ]);
  });

  test("one account can neither read nor overwrite another's rows", async () => {
    const [owner, other] = [await signUp(), await signUp()];
    const entry = at(1, mood(owner.profileId, 4));
    await owner.push(entry);
    const results = await other.push(
      at(9, altered(entry, { value: 1 })),
      at(9, altered(mood(other.profileId, 1), { id: entry.row.id })),
      at(9, altered(entry, { id: randomUUID() })),
      at(9, remove('entry', { ...entry.row, profileId: other.profileId })),
      at(9, put('profile', owner.profile)),
      at(9, remove('profile', owner.profile)),
    );
    expect(outcomes(results)).toEqual(Array(6).fill('not_yours'));
    expect(await owner.news()).toEqual([entry]);
    const withOwnersCursor = await other.pull((await owner.pull()).cursor);
    expect(JSON.stringify(withOwnersCursor)).not.toContain(owner.profileId);
  });

  test('deleting a profile beats later edits and leaves only its tombstone', async () => {
    const { push, pull, profile, profileId } = await signUp();
    await push(at(5, mood(profileId, 4)), at(50, put('profile', profile)));
    const deletion = at(10, remove('profile', profile));
    await push(deletion);
    const stale = { status: 'stale', winner: deletion };
    expect(await push(at(99, put('profile', profile)), at(99, mood(profileId, 2)))).toEqual([
      stale,
      stale,
    ]);
    expect((await pull()).changes).toEqual([deletion]);
  });

  test('a long history arrives in pages', async () => {
    const { push, pull, profileId } = await signUp();
    const start = (await pull()).cursor;
    const days = loggedDays(profileId, 'steps', DAY, Array(PULL_PAGE_ROWS + 10).fill(1));
    await push(...days.map((edit) => at(1, edit)));
    const first = await pull(start);
    const second = await pull(first.cursor);
    expect([first, second].map((page) => [page.changes.length, page.remaining])).toEqual([
      [PULL_PAGE_ROWS, 10],
      [10, 0],
    ]);
  });
});
