import { testEmail } from '@/dev/testing/test-backend';

import { expect, test } from './fixtures';
import { askForLink } from './sign-in-steps';

test('a used link says that it has expired, and offers another', async ({
  page,
  backend,
  request,
}) => {
  const link = await askForLink(page, backend, testEmail());
  await request.post('/auth/verify', { data: { token: new URL(link).searchParams.get('token') } });

  await page.goto(link);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
  await page.getByRole('button', { name: 'Get a new link' }).click();
  await expect(page.getByLabel('Email address')).toBeVisible();
});

test('opening a link spends nothing until Continue is tapped', async ({ page, backend }) => {
  const link = await askForLink(page, backend, testEmail());
  await page.goto(link);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Who is this journal for?' })).toBeVisible();
});

test('a mistyped address and a missing connection are explained, and the address is kept', async ({
  page,
  context,
}) => {
  await page.goto('/insight');
  await page.getByLabel('Email address').fill('alex@example');
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter an address like name@example.com.');

  await context.setOffline(true);
  await page.getByLabel('Email address').fill('alex@example.com');
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(page.getByLabel('Email address')).toHaveValue('alex@example.com');
});

test('the demo login opens a journal', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Try the demo' }).click();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});
