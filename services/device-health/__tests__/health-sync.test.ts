import { beforeEach, expect, test, vi } from 'vitest';

import { DAY_MS } from '@/core/dates';
import { put, remove } from '@/core/records';
import { testProfile } from '@/dev/testing/test-backend';
import { openTestJournal } from '@/dev/testing/test-device';
import { healthSetupOf, syncHealth, turnOnHealth } from '@/services/device-health/health-sync';

const [alex, sam] = [testProfile(), testProfile({ name: 'Sam' })];
let parties, journal, read, time;
const stepsOf = async ({ id }) => (await journal.read('entry', id)).map(({ value }) => value);

beforeEach(async () => {
  time = Date.parse('2026-06-10T12:00');
  journal = await openTestJournal();
  read = vi.fn().mockResolvedValue({ steps: new Map([['2026-06-10', 6200]]) });
  parties = {
    journal,
    now: () => time,
    health: { historyDays: 90, requestAccess: async () => {}, read },
  };
  await journal.write([put('profile', alex), put('profile', sam)]);
  await turnOnHealth(parties, { id: 'link', profileId: alex.id });
});

test('readings go to the one profile that it was turned on for', async () => {
  read.mockResolvedValue({ steps: new Map([['2026-06-10', 5900]]) });
  await syncHealth(parties);
  expect([await stepsOf(alex), await stepsOf(sam)]).toEqual([[5900], []]);
});

test('the first sync fills in history, and one after a long absence covers the gap', async () => {
  time += 60 * DAY_MS;
  await syncHealth(parties);
  expect(read.mock.calls.map(([span]) => span.from)).toEqual(['2026-03-13', '2026-06-09']);
});

test('revoked access turns it off and keeps what was synced; a failed read leaves it on', async () => {
  read.mockRejectedValueOnce(new Error('locked'));
  await syncHealth(parties);
  expect(healthSetupOf(journal).status).toBe('failed');
  read.mockResolvedValue(null);
  await syncHealth(parties);
  expect([healthSetupOf(journal).status, await stepsOf(alex)]).toEqual(['denied', [6200]]);
});

test('it ends with its profile', async () => {
  await journal.write([remove('profile', alex)]);
  await syncHealth(parties);
  expect([healthSetupOf(journal), read.mock.calls.length]).toEqual([null, 1]);
});
