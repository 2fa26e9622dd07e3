import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  addValue,
  builtInMetric,
  dailySeries,
  metricsOf,
  setValue,
  toggleEmotion,
} from '@/core/metrics';
import { put, remove } from '@/core/records';
import { importText } from '@/dev/testing/import-text';
import { loggedDays } from '@/dev/testing/records';
import { startTestBackend, testProfile } from '@/dev/testing/test-backend';
import { openTestDevice } from '@/dev/testing/test-device';
import { unzipTexts } from '@/dev/testing/unzip';

const date = '2026-06-13';

let backend;
beforeAll(async () => void (backend = await startTestBackend()));
afterAll(() => backend.stop());

function variedJournal(profileId: string) {
  const own = (key, fields) => {
    const id = randomUUID();
    return { ...builtInMetric(profileId, key), id, key: id, builtIn: false, ...fields };
  };
  const metrics = [
    own('mood', { name: '=Müde, "sehr"', scaleMin: -3, scaleMax: 3 }),
    own('water', { name: "'+Tea", unit: 'cups', enabled: false }),
    own('sleep', { name: 'Reading' }),
  ];
  const day = (metric) => ({ metric, date, entries: [] });
  const [water, mood] = ['water', 'mood'].map((key) => day(builtInMetric(profileId, key)));
  const wrist = { id: randomUUID(), profileId, name: '-Wrist', unit: 'cm' };
  const reading = (type, value, unit, time) =>
    put('measurement', {
      id: randomUUID(),
      profileId,
      type,
      value,
      unit,
      date,
      time,
      sortKey: 1_781_000_000_000,
      source: 'manual',
      externalId: null,
      importId: null,
    });

  return [
    ...metrics.map((metric) => put('metric', metric)),
    ...metrics.flatMap((metric, index) => setValue(day(metric), [-2, 1.125, 45][index])),
    ...[1, 2].flatMap(() => addValue(water, 250, { id: randomUUID(), now: 5 })),
    ...setValue(mood, 4),
    ...toggleEmotion(mood, 'calm'),
    ...loggedDays(profileId, 'alcohol', date, [0]),
    ...loggedDays(profileId, 'sleep', date, [450]),
    ...loggedDays(profileId, 'sleep', date, [400, 408], 'health_platform'),
    put('measurementType', wrist),
    reading(wrist.id, 6.5, 'in', null),
    reading('weight', 13 + 9.8 / 14, 'st', '07:05'),
    reading('weight', 233, 'lb', null),
    reading('weight', 233, 'lb', null),
  ];
}

async function setUp(journalOf = variedJournal) {
  const user = await backend.createUser();
  const fresh = testProfile({ name: 'Fresh' });
  await user.seed([put('profile', fresh), ...journalOf(user.profileId)]);
  const device = await openTestDevice(user.api);
  await device.sync();
  const files = unzipTexts(
    (await user.api.post('/export', {}, { responseType: 'arraybuffer' })).data,
  );
  const tables = [files['Alex/csv/entries.csv'], files['Alex/csv/measurements.csv']];

  async function importInto(profileId: string, texts = tables) {
    let count = 0;
    for (const text of texts) count += (await importText(device, profileId, text)).count;
    await device.sync();
    expect(device.meta().refused).toEqual({});
    return count;
  }

  /** All that the server holds of a profile's readings, with definitions in place of their ids. */
  async function contentOf(profileId: string) {
    const plain = ({ id, key, profileId, importId, updatedAt, mutationId, deleted, ...rest }) =>
      rest;
    const [entries, measurements, metrics, types] = await Promise.all(
      ['entry', 'measurement', 'metric', 'measurementType'].map((type) =>
        user.stored(type, profileId),
      ),
    );
    const definitions = new Map(
      [...metricsOf(profileId, metrics), ...types].map((row) => [row.id, plain(row)]),
    );
    return [...entries, ...measurements]
      .map(({ metricId, type, ...row }) =>
        JSON.stringify([definitions.get(metricId ?? type) ?? type, plain(row)]),
      )
      .sort();
  }
  return { user, device, freshId: fresh.id, tables, importInto, contentOf };
}

test('into the same profile nothing is added, bar what has been deleted since', async () => {
  const { user, device, importInto, contentOf } = await setUp();
  const before = await contentOf(user.profileId);
  expect(await importInto(user.profileId)).toBe(0);

  const glass = (await user.stored('entry')).find(({ value }) => value === 250);
  await device.write([remove('entry', glass)]);
  expect(await importInto(user.profileId)).toBe(1);
  expect(await contentOf(user.profileId)).toEqual(before);
});

test('into a fresh profile everything comes back, once', async () => {
  const { user, freshId, importInto, contentOf } = await setUp();
  expect(await importInto(freshId)).toBe(15);
  expect(await contentOf(freshId)).toEqual(await contentOf(user.profileId));
  expect(await importInto(freshId)).toBe(0);
});

test('also after a German spreadsheet has saved the files again', async () => {
  const { user, freshId, tables, importInto, contentOf } = await setUp();
  const localised = (cell: string) =>
    cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1').replace(/^(\d+)\.(\d+)$/, '$1,$2');
  const resaved = tables.map((text) =>
    Papa.unparse(
      Papa.parse(text).data.map((row) => row.map(localised)),
      { delimiter: ';' },
    ),
  );
  await importInto(freshId, resaved);
  expect(await contentOf(freshId)).toEqual(await contentOf(user.profileId));
});

test("providers' values come back as the day's value, and a later sync does not double one", async () => {
  const { user, device, freshId, tables, importInto } = await setUp((profileId) => [
    ...loggedDays(profileId, 'steps', date, [null, 6000], 'health_platform'),
    ...loggedDays(profileId, 'steps', date, [7000, 7000], 'training_platform'),
    ...loggedDays(profileId, 'steps', date, [8000, 8000], 'activity_platform'),
  ]);
  await importInto(freshId, tables.slice(0, 1));
  await device.write(loggedDays(freshId, 'steps', date, [6200], 'health_platform'));

  const steps = dailySeries(builtInMetric(freshId, 'steps'), await device.read('entry', freshId));
  expect([...steps.values()]).toEqual([7000, 6200]);
  expect(await importInto(user.profileId, tables.slice(0, 1))).toBe(0);
});
