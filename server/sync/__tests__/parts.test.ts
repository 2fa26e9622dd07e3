import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { archived, EVERY_DAY, rescheduled } from '@/core/habits';
import { put } from '@/core/records';
import { startTestBackend } from '@/dev/testing/test-backend';
import { openTestDevice } from '@/dev/testing/test-device';
import { nextBatch, settleBatch } from '@/services/sync/outbox';

let backend;
let time = Date.now();
beforeAll(async () => {
  backend = await startTestBackend({ now: () => time });
});
afterAll(() => backend.stop());

/** Two devices in step, which hold one profile and one daily habit. */
async function household(profileFields?) {
  const { api, profileId, seed } = await backend.createUser(profileFields);
  const habit = { id: randomUUID(), profileId, name: 'Walk', reminderTime: null, active: true };
  await seed([
    put('habit', { ...habit, schedules: [{ from: '2026-06-01', weekdays: EVERY_DAY }] }),
  ]);
  const devices = await Promise.all([0, 1].map(() => openTestDevice(api, () => time)));
  for (const device of devices) await device.sync();

  return {
    devices,
    async edit(device, type, changed) {
      time += 1000;
      const [row] = await device.read(type, profileId);
      await device.write([put(type, { ...row, ...changed(row) })]);
    },
    /** The second half of a round whose pull came too early to see the other device's push. */
    async push(device) {
      const changes = await nextBatch(device);
      if (changes.length === 0) return;
      await settleBatch(device, changes, (await api.put('/sync', { changes })).data.results);
    },
    async expectEverywhere(type, fields) {
      const all = [...devices, await openTestDevice(api, () => time)];
      for (const device of [...devices, ...all]) await device.sync();
      for (const device of all) {
        expect(await device.read(type, profileId)).toMatchObject([fields]);
        expect([device.meta().dirty, device.meta().refused]).toEqual([{}, {}]);
      }
    },
  };
}

describe.each([
  ['the first syncs first', [0, 1], 'sync'],
  ['the second syncs first', [1, 0], 'sync'],
  ['both reconnect at once', [0, 1], 'push'],
  ['both reconnect at once, the second a moment sooner', [1, 0], 'push'],
])('two devices edit one record apart, and %s', (_name, order, how) => {
  async function editApart(home, type, first, second) {
    await home.edit(home.devices[0], type, first);
    await home.edit(home.devices[1], type, second);
    for (const device of order.map((index) => home.devices[index])) {
      await (how === 'sync' ? device.sync() : home.push(device));
    }
  }

  test.each([
    ['set', null, 'new'],
    ['changed', 'old', 'new'],
    ['removed', 'old', null],
  ])('a later rename and setting leave a PIN %s', async (_what, before, pinHash) => {
    const home = await household({ pinHash: before });
    const others = { name: 'Alexa', hideStreaks: true };
    await editApart(
      home,
      'profile',
      () => ({ pinHash }),
      () => others,
    );
    await home.expectEverywhere('profile', { pinHash, ...others });
  });

  test('a later rename leaves a habit rescheduled and archived', async () => {
    const home = await household();
    await editApart(
      home,
      'habit',
      (habit) => archived(rescheduled(habit, [1, 3], '2026-06-08'), '2026-06-20'),
      () => ({ name: 'Stroll' }),
    );
    await home.expectEverywhere('habit', {
      name: 'Stroll',
      active: false,
      schedules: [{ weekdays: EVERY_DAY }, { weekdays: [1, 3] }, { weekdays: [] }],
    });
  });
});

test('each part of a profile ends as it was last set, in any order of syncing', async () => {
  const step = fc.record({
    index: fc.nat(1),
    field: fc.constantFrom('name', 'pinHash'),
    next: fc.constantFrom('wait', 'sync', 'push'),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 4 }), async (steps) => {
    const home = await household();
    const expected = {};
    for (const [turn, { index, field, next }] of steps.entries()) {
      const device = home.devices[index];
      expected[field] = `turn ${turn}`;
      await home.edit(device, 'profile', () => ({ [field]: expected[field] }));
      if (next === 'sync') await device.sync();
      if (next === 'push') await home.push(device);
    }
    await home.expectEverywhere('profile', expected);
  });
  await fc.assert(property, { seed: 20260610, numRuns: 20 });
});
