import { put } from '@/core/records';
import { builtInMetric } from '@/core/metrics';
import { startSignedIn } from '@/dev/testing/browser';
import { selectRecords, writeRecords } from '@/server/sync';
import { sql } from 'drizzle-orm';

import { accessibilityFaults, expect, test } from './fixtures';
import { journalPaths, layoutFaults } from './screen-steps';

const SIGNED_OUT = ['/sign-in', '/verify?token=x', '/verify', '/verify-pin-reset', '/nowhere'];

async function expectFinished(page, path) {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready.then(() => new Promise(requestIdleCallback)));
  expect
    .soft([...(await accessibilityFaults(page)), ...(await layoutFaults(page))], path)
    .toEqual([]);
}

async function addOwnMetric({ context: { db } }, { account }) {
  const [profile] = await selectRecords(db, 'profile', sql`account_id = ${account.id}`);
  const name = 'A rather long name for a headache';
  const metric = {
    ...builtInMetric(profile.id, 'pain'),
    id: crypto.randomUUID(),
    key: name,
    name,
    builtIn: false,
    enabled: true,
  };
  await writeRecords(db, account.id, [put('metric', metric)], Date.now());
}

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
]) {
  test(`every screen is accessible and unclipped: ${colorScheme}, ${width} wide`, async ({
    page,
    backend,
    demoUser,
  }) => {
    test.setTimeout(360_000);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });
    for (const path of SIGNED_OUT) await expectFinished(page, path);

    await addOwnMetric(backend, demoUser);
    await startSignedIn(page.context(), demoUser);
    for (const path of await journalPaths(backend, demoUser)) await expectFinished(page, path);
  });
}
