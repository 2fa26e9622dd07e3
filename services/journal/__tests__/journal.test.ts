import { expect, test } from 'vitest';

import { BUILT_IN_KEYS } from '@/core/metrics';
import { put, remove } from '@/core/records';
import { loggedReading } from '@/dev/testing/measurements';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { loggedDays, loggedEvent } from '@/dev/testing/records';
import { testProfile } from '@/dev/testing/test-backend';
import { openTestJournal } from '@/dev/testing/test-device';
import { NewerFormatError } from '@/services/journal';
import { BODY_DIGEST } from '@/services/journal/digests';
import { countRows } from '@/services/journal/meta';
import { shardsOf } from '@/services/journal/shards';

const DAY = '2026-06-20';
const profile = testProfile();
const mood = (value, date = DAY) => loggedDays(profile.id, 'mood', date, [value]);
const values = async (journal) => (await journal.read('entry', profile.id)).map((row) => row.value);
const open = (storage?) => openTestJournal(storage, () => Date.parse(DAY));

test('an edit and its place in the queue survive a restart', async () => {
  const storage = createMemoryStorage();
  await (await open(storage)).write(mood(4));
  const restarted = await open(storage);
  expect([await values(restarted), countRows(restarted.meta().dirty)]).toEqual([[4], 1]);
});

test('a write returns the edits that undo it', async () => {
  const journal = await open();
  const undoFirst = await journal.write(mood(2));
  await journal.write(await journal.write(mood(5)));
  expect(await values(journal)).toEqual([2]);
  await journal.write(undoFirst);
  expect(await values(journal)).toEqual([]);
});

test('edits that are worked out in their turn see the writes before them', async () => {
  const journal = await open();
  const increment = async (read) => mood(((await read('entry', profile.id))[0]?.value ?? 0) + 1);
  await Promise.all([1, 2, 3].map(() => journal.write(increment)));
  expect(await values(journal)).toEqual([3]);
});

test('a digest outlasts later readings, and goes with any change to those that it sums up', async () => {
  const journal = await open();
  const digest = { before: '2026-03-01' };
  await journal.setPreference(profile.id, BODY_DIGEST, digest);
  await journal.write([loggedReading(profile.id, 'weight', '2026-03-01', 70, 'kg')]);
  expect(journal.preference(profile.id, BODY_DIGEST)).toEqual(digest);
  await journal.write([loggedReading(profile.id, 'height', '2026-02-28', 170, 'cm')]);
  expect(journal.preference(profile.id, BODY_DIGEST)).toBeUndefined();
});

test('a failed write shows nothing and loses nothing', async () => {
  const storage = createMemoryStorage();
  const journal = await open(storage);
  journal.documents.watch(() => true);
  await journal.write(mood(2));
  const shown = journal.documents.cache.getState();
  storage.faults.write = () => true;
  await expect(journal.write(mood(5))).rejects.toThrow('full');
  expect(journal.documents.cache.getState()).toBe(shown);
  expect(await values(await open(storage))).toEqual([2]);
});

test('five years load from a store that refuses reads over 2 MB; a failed read overwrites nothing', async () => {
  const storage = createMemoryStorage();
  const years = BUILT_IN_KEYS.flatMap((key) =>
    loggedDays(profile.id, key, DAY, Array(1826).fill(3)),
  );
  await (await open(storage)).write(years);

  const journal = await open(storage);
  const cached = () =>
    Object.keys(journal.documents.cache.getState().values).filter((key) => key.includes('entry'));
  expect(cached()).toHaveLength(1);

  const before = new Map(storage.values);
  storage.faults.read = (key) => key.endsWith('2024-02');
  await expect(journal.documents.load(shardsOf('entry', profile.id))).rejects.toThrow(
    'read failed',
  );
  expect(journal.documents.cache.getState().unreadable).not.toEqual([]);
  await expect(journal.write(mood(1, '2024-02-03'))).rejects.toThrow('read failed');
  expect(storage.values).toEqual(before);

  storage.faults.read = () => false;
  await journal.documents.load(shardsOf('entry', profile.id));
  expect([cached().length, journal.documents.cache.getState().unreadable]).toEqual([61, []]);
  expect(await values(journal)).toHaveLength(years.length);
});

test('a shard over 2 MB is stored in parts, which go when it shrinks', async () => {
  const storage = createMemoryStorage();
  const events = Array.from({ length: 1500 }, () =>
    loggedEvent(profile.id, 'other', { from: DAY, to: DAY }, '🌱'.repeat(500)),
  );
  const undo = await (await open(storage)).write(events);
  expect([...storage.values.values()].every((part) => part.isWellFormed())).toBe(true);

  const journal = await open(storage);
  expect(await journal.read('event', profile.id)).toMatchObject(events.map(({ row }) => row));
  await journal.write(undo);
  expect([...storage.values.values()].join()).not.toContain('🌱');
});

test("deleting a profile removes its rows and preferences, and leaves another's alone", async () => {
  const storage = createMemoryStorage();
  const journal = await open(storage);
  const other = testProfile({ name: 'Sam' });
  await journal.write([
    put('profile', profile),
    put('profile', other),
    ...mood(4),
    ...loggedDays(other.id, 'mood', DAY, [2]),
  ]);
  await journal.setPreference(profile.id, 'draft', 'secret');
  await journal.write([remove('profile', profile)]);
  await journal.write(mood(5));

  expect([...storage.values.keys()].join()).not.toContain(profile.id);
  expect([...storage.values.values()].join()).not.toMatch(/secret|Alex/);
  expect(await journal.read('entry', other.id)).toHaveLength(1);
});

test('a store from a newer release is not opened', async () => {
  await expect(open(createMemoryStorage({ meta: '{"format":99}' }))).rejects.toBeInstanceOf(
    NewerFormatError,
  );
});
