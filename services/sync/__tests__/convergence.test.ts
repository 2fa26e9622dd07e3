import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { DAY_MS } from '@/core/dates';
import { put, remove } from '@/core/records';
import { startMemoryServer } from '@/dev/memory-server';
import { loggedDays } from '@/dev/testing/records';
import { testEmail, testProfile } from '@/dev/testing/test-backend';
import { openTestDevice } from '@/dev/testing/test-device';
import { createApi } from '@/services/api';
import { isUnreachable } from '@/services/api/api-error';
import { shardKeyOf } from '@/services/journal/shards';

let server;
beforeAll(async () => {
  server = await startMemoryServer();
});
afterAll(() => server.stop());

const edit = fc.record({
  kind: fc.constantFrom('rate', 'clear', 'drink'),
  date: fc.constantFrom('2026-05-31', '2026-06-01'),
  value: fc.integer({ min: 1, max: 5 }),
});
const step = fc.record({
  device: fc.nat(2),
  edit,
  next: fc.constantFrom(
    'wait',
    'sync',
    'lose push',
    'lose pull',
    'edit during push',
    'restart',
    'reset clock',
  ),
  second: edit,
  clockErrorDays: fc.integer({ min: -400, max: 400 }),
});

const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));

test('three devices with wrong clocks and lost replies converge, with nothing lost or doubled', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 5, maxLength: 25 }),
    async (steps) => {
      const { token, account } = server.signIn(testEmail());
      const api = createApi({ serverUrl: server.url, token });
      const errors = [0, 3 * DAY_MS, -365 * DAY_MS];
      const open = (index, storage?) =>
        openTestDevice(api, () => Date.now() + errors[index], storage);
      const devices = await Promise.all([0, 1, 2].map((index) => open(index)));
      const profile = testProfile();
      await devices[0].write([put('profile', profile)]);
      for (const device of devices) await device.sync();

      const written = [];
      async function apply(device, { kind, date, value }) {
        const [{ row }] = loggedDays(profile.id, kind === 'drink' ? 'water' : 'mood', date, [
          value,
        ]);
        const change =
          kind === 'clear'
            ? remove('entry', row)
            : put('entry', kind === 'drink' ? { ...row, id: randomUUID() } : row);
        const version = () =>
          JSON.parse(device.storage.values.get(shardKeyOf(change)) ?? '[]').find(
            (stored) => stored.row.id === change.row.id,
          )?.row;
        const replaced = version();
        await device.write([change]);
        expect(version().updatedAt).toBeGreaterThan(replaced?.updatedAt ?? 0);
        written.push(version());
      }

      for (const { device: index, next, ...plan } of steps) {
        const device = devices[index];
        await apply(device, plan.edit);
        if (next === 'restart') devices[index] = await open(index, device.storage);
        else if (next === 'reset clock') errors[index] = plan.clockErrorDays * DAY_MS;
        else if (next !== 'wait') {
          server.script.push({
            route: next === 'lose pull' ? 'GET /sync' : 'PUT /sync',
            loseReply: next.startsWith('lose'),
            meanwhile: next === 'edit during push' ? () => apply(device, plan.second) : undefined,
          });
          await device.sync().catch((error) => expect(isUnreachable(error)).toBe(true));
          server.script.length = 0;
        }
      }
      for (const device of [...devices, ...devices]) await device.sync();

      const inOrder = written.toSorted(
        (a, b) => a.updatedAt - b.updatedAt || (a.mutationId < b.mutationId ? -1 : 1),
      );
      const expected = byId(
        [...new Map(inOrder.map((row) => [row.id, row])).values()].filter((row) => !row.deleted),
      );
      const onServer = server.journal
        .changesOf(account.id)
        .filter(({ type, row }) => type === 'entry' && !row.deleted);
      expect(byId(onServer.map(({ row }) => row))).toEqual(expected);
      for (const device of devices) {
        expect(byId(await device.read('entry', profile.id))).toEqual(expected);
        expect([device.meta().dirty, device.meta().refused]).toEqual([{}, {}]);
      }
    },
  );
  await fc.assert(property, { seed: 20260610, numRuns: 50 });
});
