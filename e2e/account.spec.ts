import { eq } from 'drizzle-orm';

import { testEmail } from '@/dev/testing/test-backend';
import { profiles } from '@/server/account/tables';
import { startSession } from '@/server/auth/sessions';
import { sessions } from '@/server/auth/tables';

import {
  addSam,
  button,
  keptInBrowser,
  openSettings,
  pinField,
  SAMS_PIN,
  water,
  waterCard,
} from './account-steps';
import { expect, expectAccessible, openAs, returnToApp, test } from './fixtures';
import { signInByLink } from './sign-in-steps';

const SYNC = (url) => url.pathname === '/sync';

const profileNames = async ({ context: { db } }, { account }) =>
  (await db.select().from(profiles).where(eq(profiles.accountId, account.id))).map(
    ({ name }) => name,
  );

async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), /^Sign out$/).click();
  await expect(page.getByLabel('Email address')).toBeVisible();
}

test('acceptance 12: typing DELETE removes the account from the server and every device', async ({
  page,
  browser,
  backend,
  user,
}) => {
  await addSam(user);
  const otherDevice = await browser.newPage();
  await openAs(otherDevice, await startSession(backend.context, user.account));
  await expect(button(otherDevice, /^Sam/)).toBeVisible();
  expect(await keptInBrowser(otherDevice)).toContain(user.profileId);

  await openAs(page, user, '/settings');
  await button(page, /^Alex/).click();
  await button(page, /^Delete account/).click();
  await pinField(page).fill(SAMS_PIN);
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText('Nothing is deleted until you type DELETE.');
  await expectAccessible(page);
  expect(await profileNames(backend, user)).toHaveLength(2);

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(page.getByLabel('Email address')).toBeVisible();
  expect(await profileNames(backend, user)).toEqual([]);

  await returnToApp(otherDevice);
  for (const device of [page, otherDevice]) {
    await expect(device.getByText('Your account and its data have been deleted.')).toBeVisible();
    const kept = await keptInBrowser(device);
    expect(kept).not.toContain(user.profileId);
    expect(kept).not.toContain(user.account.email);
  }
  await otherDevice.close();
});

test('a profile is deleted after its PIN, but not the last one', async ({
  page,
  backend,
  user,
}) => {
  const sam = await addSam(user);
  await openAs(page, user, `/?profile=${sam.id}`);
  await pinField(page).fill(SAMS_PIN);
  await openSettings(page);
  await button(page, /^Delete profile/).click();
  await pinField(page).fill(SAMS_PIN);
  await page.getByLabel('Type DELETE to confirm').fill('Delete ');
  await button(page, 'Delete this profile').click();

  await expect(water(page)).toContainText('330');
  await expect.poll(() => profileNames(backend, user)).toEqual(['Alex']);
  expect(await keptInBrowser(page)).not.toContain(`rows/entry/${sam.id}`);

  await openSettings(page);
  await button(page, /^Delete profile/).click();
  await expect(page.getByRole('dialog')).toContainText(
    'The last profile goes only with the account',
  );
});

test('a passkey is offered after sign-up, signs in without an address, and can be removed', async ({
  page,
  context,
  backend,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await signInByLink(page, backend, testEmail());
  await page.getByLabel('Name').fill('Jordan');
  await button(page, 'Start my journal').click();
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('Passkey added.')).toBeVisible();
  await expect(button(page, 'Add a passkey')).toHaveCount(0);

  await openSettings(page);
  await signOut(page);
  expect(await keptInBrowser(page)).not.toContain('Jordan');
  await button(page, 'Sign in with a passkey').click();
  await expect(button(page, 'Switch profile: Jordan')).toBeVisible();

  await openSettings(page);
  await button(page, /^Passkeys/).click();
  await expect(page.getByText(/^Last used/)).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('This device already has a passkey')).toBeVisible();
  await button(page, /^Remove Chrome on/).click();
  await button(page, 'Remove passkey').click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();

  await button(page, /^Back$/).click();
  await signOut(page);
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('alert')).toContainText('That passkey was removed');
});

test('an unsent change survives signing out and a 401, and then arrives once', async ({
  page,
  backend,
  user,
}) => {
  await openAs(page, user);
  await expect(waterCard(page)).toBeVisible();
  await page.route(SYNC, (route) => route.abort());
  await button(waterCard(page), 'Add 250 ml').click();
  await expect(button(page, /You're offline 1 change is kept/)).toBeVisible();

  await openSettings(page);
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change has not been sent');
  await expectAccessible(page);
  await button(page, 'Sign out anyway').click();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await signInByLink(page, backend, user.account.email);
  await expect(water(page)).toContainText('250');

  await backend.context.db.delete(sessions).where(eq(sessions.accountId, user.account.id));
  await page.unroute(SYNC);
  await returnToApp(page);
  await expect(page.getByText('Everything you logged is still on this device')).toBeVisible();
  expect(await user.stored('entry')).toEqual([]);
  await signInByLink(page, backend, user.account.email);
  await expect.poll(() => user.stored('entry')).toMatchObject([{ value: 250 }]);
});

test('a refused change shows its reason, and is retried or discarded', async ({ page, user }) => {
  // The app saves only what is valid, so the values are spoiled on their way to the real server.
  await page.route(SYNC, (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/"value":\d+/g, '"value":1e12'),
    }),
  );
  await openAs(page, user);
  await button(waterCard(page), 'Add 250 ml').click();
  await button(waterCard(page), 'Add 500 ml').click();
  await button(page, /2 changes were not accepted/).press('Enter');

  const refused = (amount) => page.getByRole('group', { name: `Water: ${amount} ml` });
  await expect(refused(250)).toContainText('The server did not accept its value. It is too large');
  await expectAccessible(page);

  await page.unroute(SYNC);
  await button(refused(500), 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await button(refused(250), 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  expect(await user.stored('entry')).toMatchObject([{ value: 250 }]);
  await button(page, /^Back$/).click();
  await expect(water(page)).toContainText('250');
});

test('a screen that fails to load says so, and opens at the next try', async ({
  page,
  user,
  pageErrors,
}) => {
  const settingsCode = /settings-screen-\w+\.js/;
  await page.route(settingsCode, (route) => route.abort());
  await openAs(page, user, '/settings');
  await expect(page.getByRole('heading', { name: 'This screen did not load' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go to Today').click();
  await expect(waterCard(page)).toBeVisible();

  await openSettings(page);
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unroute(settingsCode);
  await button(page, 'Try again').click();
  await expect(page.getByRole('switch', { name: 'Hide streaks' })).toBeVisible();
  // React logs each error that a boundary catches.
  expect(pageErrors.splice(0).filter((text) => !settingsCode.test(text))).toEqual([]);
});
