import { readFile } from 'node:fs/promises';

import { hashPin } from '@/core/profiles';
import { put } from '@/core/records';
import { testProfile } from '@/dev/testing/test-backend';
import { unzipTexts } from '@/dev/testing/unzip';

import { expect, expectAccessible, openAs, test, today } from './fixtures';

const button = (page, name) => page.getByRole('button', { name });
const water = (page) => page.getByRole('group', { name: 'Water', exact: true });

/** The files in the zip that an action downloads. */
async function downloaded(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return unzipTexts(await readFile(await download.path()));
}

test("acceptance 4: water logged in one profile is in neither the other's Today nor its export", async ({
  page,
  user,
}) => {
  const sam = testProfile({ name: 'Sam' });
  await user.seed([put('profile', sam)]);
  await openAs(page, user);
  await button(page, /^Alex/).click();
  await button(page, 'Add 250 ml').click();
  await expect(water(page).getByTestId('day-value')).toHaveText('250 ml');

  await page.goto('/profiles');
  await button(page, /^Sam/).click();
  await expect(water(page)).toBeVisible();
  await expect(water(page).getByTestId('day-value').filter({ hasText: '250' })).toHaveCount(0);

  await page.goto('/export');
  const own = await downloaded(page, () => button(page, 'Export this profile').click());
  expect(JSON.parse(own['Sam/json/entries.json'])).toEqual([]);
  expect(JSON.stringify(own)).not.toMatch(new RegExp(`Alex|${user.profileId}`));
  await expect(page.getByText('Your export is ready')).toBeVisible();
  await expectAccessible(page);

  // A PIN set a moment ago on another device is asked for too.
  await user.seed([put('profile', { ...user.profile, pinHash: hashPin('1234', 'salt') })]);
  await button(page, 'Export everything').click();
  const all = await downloaded(page, () => page.getByLabel('PIN', { exact: true }).fill('1234'));
  expect(JSON.parse(all['Alex/json/entries.json'])).toMatchObject([
    { metric: 'Water', value: 250 },
  ]);
  expect(all).toHaveProperty(['Sam/csv/entries.csv']);
});

test('an export waits for queued changes, and holds refused ones too', async ({ page, user }) => {
  let push = (route) => route.abort();
  await page.route('**/sync', (route) =>
    route.request().method() === 'PUT' ? push(route) : route.continue(),
  );
  async function logWaterAndOpenExport(total) {
    await button(page, 'Add 250 ml').click();
    await expect(water(page).getByTestId('day-value')).toHaveText(total);
    await page.goto('/export');
  }

  const day = `/?date=${today()}`;
  await openAs(page, user, day);
  await logWaterAndOpenExport('250 ml');
  await button(page, 'Export this profile').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");

  push = (route) => route.continue();
  const files = await downloaded(page, () => button(page, 'Try again').click());
  expect(files['Alex/csv/entries.csv']).toContain(',Water,250,ml,');

  const reason = { code: 'invalid', message: 'Not this one' };
  push = (route) => route.fulfill({ json: { results: [{ status: 'refused', reason }] } });
  await page.goto(day);
  await logWaterAndOpenExport('500 ml');
  const withRefused = await downloaded(page, () => button(page, 'Export this profile').click());
  expect(JSON.parse(withRefused['refused-changes.json'])).toMatchObject([
    { type: 'entry', record: { value: 250 }, reason },
  ]);
  await expect(page.getByText('The server refused 1 of your changes')).toBeVisible();
});
