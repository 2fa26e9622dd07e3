import { loggedDays } from '@/dev/testing/records';
import { testEmail } from '@/dev/testing/test-backend';
import { WHOLE_DAY_TAPS } from '@/dev/testing/whole-day';

import { expect, expectAccessible, goOffline, openAs, returnToApp, test } from './fixtures';
import { signInByLink } from './sign-in-steps';
import { choose, editValue, expectValue, metricCard, press } from './today-steps';

const TODAY = '2026-06-10';

async function openToday(page, user, path = '/') {
  await page.clock.setSystemTime(`${TODAY}T12:00`);
  await openAs(page, user, path);
}

test('acceptance 1: a new account sees the built-in metrics with no values', async ({
  page,
  backend,
}) => {
  await signInByLink(page, backend, testEmail());
  await page.getByLabel('Name').fill('Alex');
  await page.getByLabel('Birth year').fill('1990');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Switch profile: Alex' })).toBeVisible();
  await expect(page.getByText('No entries yet — log your first metric')).toBeVisible();
  const log = page.getByTestId('day-log');
  const names = 'Sleep Mood Energy Stress Focus Water Meals Caffeine Alcohol Steps'.split(' ');
  await expect(log.getByRole('heading')).toHaveText(names);
  await expect(log.getByTestId('day-value')).toHaveText(names.map(() => 'Not logged'));
  await expect(log.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('acceptance 2: a custom scale is logged and appears on Today and in Insight', async ({
  page,
  user,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openToday(page, user);
  await press(page, 'Choose metrics');
  await page.getByRole('switch', { name: 'Alcohol' }).click();
  await press(page, 'Add metric');
  await page.getByLabel('Name').fill(' sleep ');
  await choose(page, 'Scale');
  await page.getByLabel('Lowest').fill('10');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([/already have a metric/, /must be below/]);

  await page.getByLabel('Name').fill('Headache');
  await page.getByLabel('Lowest').fill('0');
  await press(page, 'Save');
  await expect(page.getByRole('switch', { name: 'Headache' })).toBeChecked();
  await press(page, 'Back');
  await choose(metricCard(page, 'Headache'), '6 of 10');
  await expectValue(page, 'Headache', '6 of 10');
  await expect(metricCard(page, 'Alcohol')).toHaveCount(0);
  const narrowest = await metricCard(page, 'Headache').getByRole('radio').first().boundingBox();
  expect(narrowest.width).toBeGreaterThanOrEqual(44);

  await page.getByRole('tab', { name: 'Insight' }).click();
  await expect(page.getByRole('img', { name: /Headache: .*\b6\b/ })).toBeVisible();

  await page.goto('/metrics');
  await press(page, 'Edit Headache');
  await expect(page.getByText('Kind and scale are fixed')).toBeVisible();
  await expect(page.getByLabel('Lowest')).toHaveCount(0);
});

test('acceptance 8: mood logged offline reaches the server once', async ({
  page,
  context,
  user,
}) => {
  await openAs(page, user, `/?date=${TODAY}`);
  await expectValue(page, 'Mood', 'Not logged');
  await goOffline(page);
  await choose(metricCard(page, 'Mood'), '2 of 5');
  await choose(metricCard(page, 'Mood'), '4 of 5');
  await expectValue(page, 'Mood', '4 of 5');
  await expect(page.getByText("You're offline")).toBeVisible();
  expect(await user.stored('entry')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => user.stored('entry')).toMatchObject([{ date: TODAY, value: 4 }]);
  await page.reload();
  await expectValue(page, 'Mood', '4 of 5');
  expect(await user.stored('entry')).toHaveLength(1);
});

test('a whole day takes at most twelve taps, and each value can be corrected', async ({
  page,
  user,
}) => {
  await user.seed(loggedDays(user.profileId, 'steps', TODAY, [8200], 'health_platform'));
  await openToday(page, user);
  expect(WHOLE_DAY_TAPS.length).toBeLessThanOrEqual(12);
  for (const [metric, role, name] of WHOLE_DAY_TAPS) {
    await metricCard(page, metric).getByRole(role, { name }).click();
  }
  await expect(page.getByText('The whole day is logged.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Calm' })).toBeChecked();
  await expectValue(page, 'Alcohol', '0 drinks');
  await expectValue(page, 'Water', '1,500 ml');

  await editValue(page, 'Water');
  await page.getByLabel('Value').fill('lots');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a number.');
  await expectAccessible(page);
  await page.getByLabel('Value').fill('2,100');
  await press(page, 'Save');
  await expectValue(page, 'Water', '2,100 ml');
  await press(page, 'Undo the last change to Water');
  await expectValue(page, 'Water', '1,500 ml');
  await press(page, 'Take back 500 ml');
  await expectValue(page, 'Water', '1,000 ml');
});

test('a typed value wins over a synced one until it is cleared', async ({ page, backend }) => {
  const user = await backend.createUser({ unitSystem: 'imperial' });
  await openToday(page, user);
  await choose(page, '7 h 30 min');
  await user.seed([
    ...loggedDays(user.profileId, 'sleep', TODAY, [408], 'health_platform'),
    ...loggedDays(user.profileId, 'hrv_sdnn', TODAY, [41], 'health_platform'),
    ...loggedDays(user.profileId, 'water', TODAY, [473.2], 'file_import'),
  ]);
  await returnToApp(page);
  await expectValue(page, 'HRV (SDNN)', '41 ms');
  await expectValue(page, 'Sleep', '7 h 30 min');
  await expect(metricCard(page, 'Sleep')).not.toContainText('synced');

  await editValue(page, 'Sleep');
  await press(page, 'Clear, and go back to 6 h 48 min');
  await expectValue(page, 'Sleep', '6 h 48 min');
  await editValue(page, 'Sleep');
  await press(page, 'Save');

  await press(page, 'Add 8 fl oz');
  await expectValue(page, 'Water', '24 fl oz');
  await expect(metricCard(page, 'Sleep')).toContainText('synced');
  await page.goto('/insight?series=metric:water');
  await expect(page.getByRole('img', { name: /Water: .*24 fl oz/ })).toBeVisible();
});

test('an event is added to a past day, edited and deleted', async ({ page, user }) => {
  await openToday(page, user, '/?date=2026-02-30');
  await press(page, 'Choose a day: Today, 10 Jun');
  await expect(page.getByRole('button', { name: '11 June 2026' })).toBeDisabled();
  await expectAccessible(page);
  await press(page, 'Monday, 1 June 2026');
  await press(page, 'Add event');
  await page.getByLabel('Note').fill('Sore throat');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'End date: Mon, 1 Jun');
  await press(page, 'Wednesday, 3 June 2026');
  await press(page, 'Save');
  await expect(page.getByText('Sick day', { exact: true })).toBeVisible();

  await press(page, /Illness Sore throat 1 Jun – 3 Jun · 3 days/);
  await choose(page, 'Travel');
  await press(page, 'Save');
  await press(page, /Travel Sore throat/);
  await press(page, 'Delete event');
  await expect(page.getByRole('heading', { name: 'Your day' })).toBeVisible();
  await expect(page.getByText('Sore throat')).toHaveCount(0);
  await expect.poll(() => user.stored('event')).toEqual([]);
});
