import { readdirSync, readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { checkChange, isChange } from '@/core/sync';
import { startBackend } from '@/dev/backend';
import { createScratchDatabase, runSql } from '@/dev/database';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { openTestDevice } from '@/dev/testing/test-device';
import { signInByEmail } from '@/server/auth/sessions';
import { createApi } from '@/services/api';

/** Each folder is what one release stored: every record type, and one edit that was never sent. */
const RELEASED = 'dev/released';

test.each(readdirSync(RELEASED))('what format %s stored opens whole, and syncs', async (format) => {
  const read = (file) => readFileSync(`${RELEASED}/${format}/${file}`, 'utf8');
  const store = JSON.parse(read('store.json'));
  const records = Object.entries(store)
    .filter(([key]) => key.startsWith('rows/'))
    .flatMap(([key, text]) => JSON.parse(text).map(({ row }) => ({ type: key.split('/')[1], row })))
    .filter(({ row }) => !row.deleted);
  expect(new Set(records.map(({ type }) => type)).size).toBeGreaterThanOrEqual(16);

  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  await runSql(database.url, read('database.sql'));
  const { account, lastSyncAt } = JSON.parse(store.meta);
  // At the time of the release, so that no provider sync falls due and changes a row.
  const backend = await startBackend({ databaseUrl: database.url, now: () => lastSyncAt });
  onTestFinished(backend.stop);

  const { token } = await signInByEmail(backend.context, account.email);
  const api = createApi({ serverUrl: backend.url, token });
  async function expectWhole(device) {
    for (const { type, row } of records) {
      const held = (await device.read(type, row.profileId)).find(({ id }) => id === row.id);
      expect(held).toMatchObject(row);
      expect(isChange(checkChange({ type, row: held }))).toBe(true);
    }
  }

  const upgraded = await openTestDevice(api, Date.now, createMemoryStorage(store));
  await expectWhole(upgraded);
  await upgraded.sync();
  const fresh = await openTestDevice(api);
  await fresh.sync();
  await expectWhole(fresh);
});
