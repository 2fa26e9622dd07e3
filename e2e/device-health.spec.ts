import { expect, expectAccessible, openAs, test } from './fixtures';
import { expectValue, metricCard, press } from './today-steps';

const toggle = (page) => page.getByRole('switch', { name: 'Health Connect' });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('acceptance 9: denied health access turns the toggle off and links to settings', async ({
  page,
  user,
}) => {
  await openAs(page, user, '/connections');
  await toggle(page).click();
  await press(page, "Don't allow");
  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();
  await expectAccessible(page);
  expect(await user.stored('entry')).toEqual([]);
});

test('granted, it fills in Today and applies a revision; revoked, it turns off and keeps the data', async ({
  page,
  user,
}) => {
  await openAs(page, user, '/connections');
  await toggle(page).click();
  await press(page, 'Allow');
  await expect(toggle(page)).toContainText('Last synced');
  await press(page, 'Back');
  await expectValue(page, 'Steps', /6,200/);
  await expect(metricCard(page, 'Steps')).toContainText(/synced/i);

  await openTab(page, 'More');
  await press(page, 'Revise steps');
  await expect(page.getByText('300 fewer steps')).toBeVisible();
  await press(page, 'Revoke access');
  await page.getByRole('button', { name: 'Connections' }).click();
  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();
  await page.goto('/');
  await expectValue(page, 'Steps', /5,900/);
});
