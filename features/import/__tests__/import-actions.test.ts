import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { datesIn, spanEnding } from '@/core/dates';
import { MAX_FILE_BYTES } from '@/core/import';
import { builtInMetric, dailySeries } from '@/core/metrics';
import { put } from '@/core/records';
import { importText } from '@/dev/testing/import-text';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { loggedDays } from '@/dev/testing/records';
import { openTestJournal } from '@/dev/testing/test-device';

import { openFile, undoImport } from '../import-actions';

const profileId = randomUUID();
const SCALE = 'Date,Weight (kg),Bone mass (kg),Steps\n2026-04-13,70,3,8000\n2026-04-14,71,3,500';
const stepsOn14th = (steps: number) => `Date,Steps\n2026-04-14,${steps}`;

async function setUp() {
  const storage = createMemoryStorage();
  const journal = await openTestJournal(storage);
  return {
    storage,
    journal,
    add: (text: string, options?) => importText(journal, profileId, text, options),
    undo: ({ id }) => undoImport(journal, { id, profileId }),
    held: (type) => journal.read(type, profileId),
    steps: async () => [
      ...dailySeries(
        builtInMetric(profileId, 'steps'),
        await journal.read('entry', profileId),
      ).values(),
    ],
  };
}

test('importing twice adds nothing, and a longer file adds only what is new', async () => {
  const { add, held, steps } = await setUp();
  expect((await add(SCALE)).count).toBe(6);
  expect(await add(SCALE)).toMatchObject({ count: 0, plan: { alreadyHeld: 6 } });
  expect((await add(`${SCALE}\n2026-04-15,72,,`)).count).toBe(1);

  expect(await steps()).toEqual([8000, 500]);
  expect(await held('measurementType')).toMatchObject([{ name: 'Bone mass', unit: 'kg' }]);
  expect(await held('fileImport')).toHaveLength(2);
});

test('two devices that import one file write the same records', async () => {
  const idsOn = async ({ add, held }) => {
    await add(SCALE);
    const rows = await Promise.all(['entry', 'measurement', 'measurementType'].map(held));
    return rows.flat().map(({ id }) => id);
  };
  expect(await idsOn(await setUp())).toEqual(await idsOn(await setUp()));
});

test('a typed value wins over the file, and a weight that was also typed is not doubled', async () => {
  const { journal, add, held, steps } = await setUp();
  const typed = {
    id: randomUUID(),
    profileId,
    type: 'weight',
    value: 70,
    unit: 'kg',
    date: '2026-04-13',
    time: '07:00',
    sortKey: 1,
    source: 'manual',
    externalId: null,
    importId: null,
  };
  await journal.write([
    put('measurement', typed),
    ...loggedDays(profileId, 'steps', '2026-04-14', [9000]),
  ]);

  await add(SCALE);
  expect(await steps()).toEqual([8000, 9000]);
  expect((await held('measurement')).filter(({ type }) => type === 'weight')).toHaveLength(2);
});

test("a day's earlier reading is kept when a later file lists another before it", async () => {
  const { add, held } = await setUp();
  await add('Date,kg\n2026-04-13,80');
  await add('Date,kg\n2026-04-13,79\n2026-04-13,80', { replace: true });
  expect((await held('measurement')).map(({ value }) => value).sort()).toEqual([79, 80]);
});

test("an earlier import's value is replaced only on request, and undoing brings it back", async () => {
  const { add, undo, steps } = await setUp();
  await add(SCALE);
  expect((await add(stepsOn14th(9000))).count).toBe(0);

  const second = await add(stepsOn14th(9000), { replace: true });
  const third = await add(stepsOn14th(9500), { replace: true });
  await undo(second);
  expect(await steps()).toEqual([8000, 9500]);
  await undo(third);
  expect(await steps()).toEqual([8000, 500]);
});

test('undoing removes the readings and the types made for them, and the file imports again', async () => {
  const { add, undo, held } = await setUp();
  await undo(await add(SCALE));
  for (const type of ['entry', 'measurement', 'measurementType', 'fileImport']) {
    expect(await held(type)).toEqual([]);
  }
  expect((await add(SCALE)).count).toBe(6);
});

test('undoing keeps a type that has gained other readings', async () => {
  const { add, undo, held } = await setUp();
  const first = await add(SCALE);
  await add('Date,Bone mass (kg)\n2020-01-05,2.9');
  await undo(first);
  expect(await held('measurement')).toMatchObject([{ value: 2.9 }]);
  expect(await held('measurementType')).toHaveLength(1);
});

test('ten years import with rising progress, and a failure leaves the journal as it was', async () => {
  const { storage, add, held } = await setUp();
  const days = datesIn(spanEnding('2026-04-13', 3653));
  const text = ['Date,kg,Steps', ...days.map((date) => `${date},70,8000`)].join('\n');
  await add(stepsOn14th(500));
  const before = new Map(storage.values);

  storage.faults.write = () => true;
  await expect(add(text)).rejects.toThrow('full');
  expect(storage.values).toEqual(before);

  storage.faults.write = () => false;
  // A clock that races makes every step long enough to report.
  let time = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => (time += 100));
  const reports: number[] = [];
  await add(text, { onProgress: (done) => reports.push(done) });
  clock.mockRestore();
  expect(reports.length).toBeGreaterThan(20);
  expect(reports).toEqual(reports.toSorted((a, b) => a - b));
  expect(await held('measurement')).toHaveLength(days.length);
});

test('a file over the limit is refused unread', async () => {
  const file = { size: MAX_FILE_BYTES + 1, readBytes: vi.fn(), discard: vi.fn() };
  expect(await openFile(file)).toEqual({ problem: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.discard).toHaveBeenCalled();
});

test('the preview counts what is then saved, and a row that an export lists twice is one', async () => {
  const { add } = await setUp();
  await add(stepsOn14th(500));
  expect(await add(SCALE)).toMatchObject({ count: 5, plan: { added: 5, alreadyHeld: 1 } });

  const header = 'date,type,value,unit,source,typeKey,typeUnit,sortKey,id';
  const row = `2020-01-05,waist,80,cm,manual,waist,,0,${randomUUID()}`;
  expect(await add([header, row, row].join('\n'))).toMatchObject({
    count: 1,
    plan: { added: 1 },
    preview: { skipped: [{ reason: 'repeated', count: 1 }] },
  });
});
