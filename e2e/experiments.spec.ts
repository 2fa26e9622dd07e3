import { builtInMetricId } from '@/core/metrics';
import { put } from '@/core/records';
import { loggedDays, loggedEvent } from '@/dev/testing/records';

import { expect, openAs, test } from './fixtures';

const TODAY = '2026-03-05';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test.beforeEach(({ page }) => page.clock.setSystemTime(`${TODAY}T12:00`));

test('acceptance 11: an experiment with three logged days shows adherence and "not enough data"', async ({
  page,
  user,
}) => {
  await user.seed(loggedDays(user.profileId, 'sleep', TODAY, [450, null, 420, 480, null]));
  await openAs(page, user, '/experiments');
  await button(page, 'Start an experiment').click();
  await page.getByLabel('Duration in days').fill('61');
  await button(page, 'Create experiment').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in.',
    'Fill this in.',
    'Enter 60 or less.',
  ]);

  await page.getByLabel('Title').fill('Earlier nights');
  await page.getByLabel('Target hours').fill('7,5');
  await page.getByLabel('Duration in days').fill('7');
  await button(page, 'Start date: Today').click();
  await button(page, /Sunday, 1 March 2026/).click();
  await button(page, 'Create experiment').click();

  await expect(page.getByRole('heading', { name: 'Sleep ≥ 7 h 30 min for 7 days' })).toBeVisible();
  await expect(page.getByText('2 of 5 days met (40%), 2 not logged')).toBeVisible();
  await expect(page.getByText('Not enough data')).toBeVisible();

  await button(page, 'Abandon experiment').click();
  await button(page, 'Abandon').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Abandoned' })).toBeVisible();
  await expect(button(page, /Earlier nights.*1 Mar – 7 Mar/)).toBeVisible();
  await expect
    .poll(() => user.stored('experiment'))
    .toMatchObject([{ target: 450, abandonedOn: TODAY }]);
});

test('a completed experiment compares its outcome without sick days', async ({ page, user }) => {
  const { profileId } = user;
  const id = crypto.randomUUID();
  await user.seed([
    ...loggedDays(
      profileId,
      'sleep',
      '2026-02-25',
      // Means of 419.6 and 450.4 minutes: the difference must be that of the figures shown.
      [418, 420, 420, 420, 420, 900, 450, 450, 450, 450, 452],
    ),
    ...loggedDays(profileId, 'alcohol', '2026-02-25', [0, 0, 2, 0, 0]),
    loggedEvent(profileId, 'illness', { from: '2026-02-20', to: '2026-02-20' }),
    put('experiment', {
      id,
      profileId,
      title: 'Dry days',
      metricId: builtInMetricId(profileId, 'alcohol'),
      outcomeMetricId: builtInMetricId(profileId, 'sleep'),
      operator: 'eq',
      target: 0,
      days: 5,
      startDate: '2026-02-21',
      abandonedOn: null,
    }),
  ]);
  await openAs(page, user, `/experiments/${id}`);

  await expect(page.getByText('Completed')).toBeVisible();
  await expect(page.getByText('4 of 5 days met (80%)', { exact: true })).toBeVisible();
  await expect(page.getByText('Sleep averaged 30 min higher')).toBeVisible();
  await expect(page.getByRole('img', { name: /Sleep: 10 days/ })).toBeVisible();
  await page.getByRole('switch', { name: 'Include sick days' }).click();
  await expect(page.getByTestId('before')).toContainText('8 h 20 min');

  await button(page, 'Delete experiment').click();
  await expect(button(page, 'Start an experiment')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /Dry days/)).toBeVisible();
});
