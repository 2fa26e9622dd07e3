import { expect } from './fixtures';

/** Asks for a sign-in link on the sign-in screen, and returns the link from the inbox. */
export async function askForLink(page, backend, email) {
  await page.goto('/');
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return backend.mail.inbox.find(({ to }) => to === email).link;
}

export async function signInByLink(page, backend, email) {
  await page.goto(await askForLink(page, backend, email));
  await page.getByRole('button', { name: 'Continue' }).click();
}
