import { addSam, button, pinField, SAMS_PIN } from './account-steps';
import { expect, openAs, test } from './fixtures';

const healthPoint = (page) => page.getByText('From Apple Health or Health Connect');

test('Privacy opens without an account, from sign-in and by its address', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByLabel('Email address').fill('alex@example.com');
  await button(page, 'How your data is used').click();
  await expect(page.getByText('journals and chats go to localhost')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByLabel('Email address')).toHaveValue('alex@example.com');

  await page.goto('/privacy');
  await expect(healthPoint(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/sign-in');
});

test('reading Privacy leaves a profile with a PIN open where it was', async ({ page, user }) => {
  const sam = await addSam(user);
  await openAs(page, user, `/?profile=${sam.id}`);
  await pinField(page).fill(SAMS_PIN);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Privacy/).click();
  await expect(healthPoint(page)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Connections/).click();
  await button(page, 'How your data is used').click();
  await expect(healthPoint(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'This device' })).toBeVisible();
});
