import { expect, expectAccessible, goOffline, openAs, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance 6: a free user gets the paywall, and no AI call is made', async ({
  page,
  backend,
  user,
}) => {
  const calls = backend.ai.received.length;
  await openAs(page, user);
  await page.getByRole('tab', { name: 'Companion' }).click();

  await expect(page.getByRole('radio', { name: /Monthly/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Yearly.*Save 33%/ })).toBeChecked();
  await expect(page.getByLabel('Your question')).toBeHidden();
  await expect(button(page, 'Workouts')).toBeVisible();

  await button(page, 'Restore purchases').click();
  await expect(page.getByText('No active subscription was found')).toBeVisible();
  await goOffline(page);
  await expect(page.getByText('Connect to subscribe or restore')).toBeVisible();
  await expect(button(page, 'Subscribe yearly')).toBeDisabled();
  expect(backend.ai.received).toHaveLength(calls);
});

test('a purchase is cancelled, declined, missed by the server and restored, and then lapses', async ({
  page,
  user,
}) => {
  await openAs(page, user, '/companion');
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await page.route('**/premium/purchases', (route) => route.abort(), { times: 1 });
  for (const [choice, outcome] of [
    ['Cancel', 'Purchase cancelled'],
    ['Decline the payment', 'The store could not finish that'],
    ['Confirm purchase', 'could not confirm it yet'],
  ]) {
    await button(page, 'Subscribe monthly').click();
    await button(page.getByRole('dialog'), choice).click();
    await expect(page.getByText(outcome)).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Restore purchases').click();
  await expect(page.getByLabel('Your question')).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Monthly, paid until')).toBeVisible();
  await button(page, 'Start grace').click();
  await expect(page.getByText('Payment problem, on until')).toBeVisible();
  await button(page, 'Expire').click();
  await page.getByRole('tab', { name: 'Companion' }).click();
  await expect(page.getByText('Your Premium has ended')).toBeVisible();
});
