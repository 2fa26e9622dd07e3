import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { expect, onTestFinished, test } from 'vitest';

import { put, remove } from '@/core/records';
import { startBackend } from '@/dev/backend';
import { createScratchDatabase } from '@/dev/database';
import { loggedDays } from '@/dev/testing/records';
import { testEmail, testProfile } from '@/dev/testing/test-backend';
import { openTestDevice } from '@/dev/testing/test-device';
import { accounts } from '@/server/account/tables';
import { signInByEmail } from '@/server/auth/sessions';
import { restoreCommands } from '@/server/restore/commands';
import { readRecords, writeRecords } from '@/server/sync';
import { createApi } from '@/services/api';

test('after a restore from an older backup, devices bring back what it lacks and deletions stay', async () => {
  const live = await createScratchDatabase();
  const folder = await mkdtemp(`${tmpdir()}/restore-`);
  let backend = await startBackend({ databaseUrl: live.url });
  const port = Number(new URL(backend.url).port);
  let backup;
  onTestFinished(async () => {
    await backend.stop();
    await Promise.all([live.drop(), backup?.drop(), rm(folder, { recursive: true })]);
  });

  async function signIn(email, storage?) {
    const { token, account } = await signInByEmail(backend.context, email);
    const api = createApi({ serverUrl: backend.url, token });
    return { ...(await openTestDevice(api, Date.now, storage)), api, account };
  }
  async function signUp() {
    const device = await signIn(testEmail());
    const profile = testProfile();
    await device.sync();
    await device.write([
      put('profile', profile),
      ...loggedDays(profile.id, 'mood', '2026-06-02', [1, 2]),
    ]);
    await device.sync();
    return { ...device, profileId: profile.id };
  }
  const values = (rows) => rows.map(({ value }) => value).sort();
  const onServer = async ({ profileId }) =>
    values(await readRecords(backend.context.db, 'entry', profileId));

  const [regular, leaver] = [await signUp(), await signUp()];
  await backend.context.db.update(accounts).set({ aiConsent: true });
  await backend.stop();
  backup = await createScratchDatabase(live.url);
  backend = await startBackend({ databaseUrl: live.url, port });

  const [firstDay] = loggedDays(regular.profileId, 'mood', '2026-06-01', [1]);
  await regular.write([
    remove('entry', firstDay.row),
    ...loggedDays(regular.profileId, 'mood', '2026-06-03', [3, 4]),
  ]);
  const fromProvider = loggedDays(
    regular.profileId,
    'sleep',
    '2026-06-03',
    [500],
    'training_platform',
  );
  await writeRecords(backend.context.db, regular.account.id, fromProvider, Date.now());
  await regular.sync();
  const newcomer = await signUp();
  await leaver.api.delete('/account');
  await writeFile(
    `${folder}/deleted`,
    await restoreCommands['deleted-accounts'].run(backend.context.db),
  );

  await backend.stop();
  backend = await startBackend({ databaseUrl: backup.url, port });
  await restoreCommands['after-restore'].run(backend.context.db, [`${folder}/deleted`]);

  await regular.sync();
  expect(regular.meta().account.aiConsent).toBe(false);
  expect(await onServer(regular)).toEqual([3, 4]);
  expect(values(await regular.read('entry', regular.profileId))).toEqual([3, 4, 500]);

  await expect(leaver.sync()).rejects.toMatchObject({ status: 410 });
  expect(await onServer(leaver)).toEqual([]);

  await expect(newcomer.sync()).rejects.toMatchObject({ status: 401 });
  await (await signIn(newcomer.account.email, newcomer.storage)).sync();
  expect(await onServer(newcomer)).toEqual([1, 2]);
});
