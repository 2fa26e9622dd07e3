import { sql } from 'drizzle-orm';

import { put } from '@/core/records';
import { journalPaths, ownMetric } from '@/dev/testing/__tests__/every-screen';
import { startSignedIn } from '@/dev/testing/browser';
import { selectRecords, writeRecords } from '@/server/sync';

import { accessibilityFaults, expect, openAs, test } from './fixtures';
import { layoutFaults } from './screen-steps';

const SIGNED_OUT = [
  '/sign-in',
  '/verify?token=x',
  '/verify',
  '/verify-pin-reset',
  '/privacy',
  '/nowhere',
];

async function expectFinished(page, path) {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready.then(() => new Promise(requestIdleCallback)));
  expect
    .soft([...(await accessibilityFaults(page)), ...(await layoutFaults(page))], path)
    .toEqual([]);
}

async function demoPaths({ context: { db } }, { account }) {
  const rowsOf = (type) => selectRecords(db, type, sql`account_id = ${account.id} order by seq`);
  const [profile] = await rowsOf('profile');
  await writeRecords(db, account.id, [ownMetric(profile.id)], Date.now());
  return journalPaths(rowsOf);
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

    await startSignedIn(page.context(), demoUser);
    for (const path of await demoPaths(backend, demoUser)) await expectFinished(page, path);
  });
}

test('a calendar’s days fit a thumb on narrow phones, in a card and in a sheet', async ({
  page,
  user,
}) => {
  const habit = {
    id: crypto.randomUUID(),
    profileId: user.profileId,
    name: 'Walk',
    schedules: [{ from: '2024-01-01', weekdays: [1] }],
    reminderTime: null,
    active: true,
  };
  await user.seed([put('habit', habit)]);
  async function expectWideDays() {
    const day = (name) => page.getByRole('button', { name }).first();
    for (const width of [320, 360, 375]) {
      await page.setViewportSize({ width, height: 844 });
      await expect(day(/^Monday,/)).toBeInViewport({ ratio: 1 });
      await expect(day(/^Sunday,/)).toBeInViewport({ ratio: 1 });
      expect(await layoutFaults(page), `${width} wide`).toEqual([]);
    }
  }

  await openAs(page, user, `/habits/${habit.id}`);
  await expectWideDays();
  await page.getByRole('button', { name: 'Edit habit' }).click();
  await page.getByRole('button', { name: /^First day/ }).click();
  await expectWideDays();
});
