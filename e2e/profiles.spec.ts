import { MINUTE_MS } from '@/core/dates';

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

/** Notes from now on whether any state of the page, however brief, holds all of these texts. */
async function watchFor(page, texts) {
  const seen = [];
  await page.exposeFunction('noteSighting', (path) => seen.push(path));
  const watch = (wanted) =>
    new MutationObserver(() => {
      const shown = document.body?.textContent ?? '';
      if (wanted.every((text) => shown.includes(text))) window.noteSighting(location.href);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  await page.addInitScript(watch, texts);
  await page.evaluate(watch, texts);
  return seen;
}

async function leaveFor(page, milliseconds) {
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  await page.clock.fastForward(milliseconds);
  await setVisibility('visible');
}

test('a new profile starts with nothing of the one before, and can be renamed', async ({
  page,
  user,
}) => {
  await openAs(page, user, '/insight?series=chosen-by-alex');
  await page.getByRole('tab', { name: 'Today' }).click();
  await button(waterCard(page), 'Add 250 ml').click();
  await expect(button(page, 'Undo')).toBeVisible();

  await button(page, 'Switch profile: Alex').click();
  await button(page, /^Add a profile/).click();
  await page.getByLabel('Name').fill(' Noor ');
  await page.getByLabel('Birth year').fill('85');
  await button(page, 'Create profile').click();
  await expect(page.getByRole('alert')).toContainText(`to ${new Date().getFullYear()}`);
  await page.getByLabel('Birth year').fill('1985');
  await button(page, 'Create profile').click();

  await expect(button(page, 'Switch profile: Noor')).toBeVisible();
  expect(await button(page, 'Undo').count()).toBe(0);
  await expect(waterCard(page)).toBeVisible();
  await expect(water(page).filter({ hasText: '250' })).toHaveCount(0);
  await page.getByRole('tab', { name: 'Insight' }).click();
  await expect(page).toHaveURL('/insight');

  await openSettings(page);
  await button(page, /Edit name and birth year/).click();
  await page.getByLabel('Name').fill('Noor Ali');
  await button(page, 'Save').click();
  await expect(button(page, /Noor Ali Edit name/)).toBeVisible();

  await page.goto('/profiles');
  await button(page, /^Alex/).click();
  await expect(water(page)).toContainText('250');
});

test('no link, reload or back button gets round a PIN', async ({ page, user }) => {
  const sam = await addSam(user);
  await openAs(page, user, `/?profile=${sam.id}`);
  await pinField(page).fill('1111');
  await expect(page.getByRole('alert')).toContainText('That is not the PIN');
  await expectAccessible(page);
  await pinField(page).fill(SAMS_PIN);
  await expect(water(page)).toContainText('770');

  await button(page, 'Switch profile: Sam').click();
  await button(page, /^Alex/).click();
  await expect(water(page)).toContainText('330');

  const sightings = await watchFor(page, ['770']);
  await page.goBack();
  await page.goForward();
  await expect(water(page)).toContainText('330');

  for (const path of [`/?profile=${sam.id}`, '/?profile=nobody', '/settings']) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'Sam' })).toBeVisible();
    await expect(pinField(page)).toBeFocused();
  }
  await page.reload();
  await expect(pinField(page)).toBeFocused();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(pinField(page)).toBeFocused();

  await button(page, 'Switch profile').click();
  await button(page, /^Sam/).click();
  await expect(page.getByRole('heading', { name: 'Enter the PIN for Sam' })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await button(page, /^Alex/).click();
  await expect(water(page)).toContainText('330');
  expect(sightings).toEqual([]);
});

test('guesses stay throttled after a restart, and an email link resets the PIN', async ({
  page,
  context,
  backend,
  user,
}) => {
  const sam = await addSam(user);
  await page.clock.setFixedTime(Date.now());
  await openAs(page, user, `/?profile=${sam.id}`);
  for (const guess of ['0001', '0002', '0003', '0004']) {
    await pinField(page).fill(guess);
    await expect(page.getByRole('alert')).toContainText('That is not the PIN');
  }
  await pinField(page).fill('0005');
  await expect(page.getByText('Try again in a minute.')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Try again in a minute.')).toBeVisible();
  await expect(pinField(page)).toHaveCount(0);

  await page.clock.setFixedTime(Date.now() + MINUTE_MS);
  await pinField(page).fill('0006');
  await expect(page.getByText('Try again in 5 minutes.')).toBeVisible();

  await button(page, 'Forgot the PIN?').click();
  await button(page, 'Email a reset link').click();
  await expect(page.getByText(`We sent a link to ${user.account.email}`)).toBeVisible();
  const mailTab = await context.newPage();
  await mailTab.goto(backend.mail.inbox.find(({ to }) => to === user.account.email).link);
  await button(mailTab, 'Reset the PIN').click();
  await expect(mailTab.getByRole('heading', { name: 'The PIN has been reset' })).toBeVisible();
  await mailTab.close();

  await returnToApp(page);
  await expect(water(page)).toContainText('770');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText(/PIN reset by email on/)).toBeVisible();
});

test('a PIN is set, locks after a minute away without losing a form, and is changed and removed', async ({
  page,
  user,
}) => {
  await page.clock.install();
  await openAs(page, user, '/settings');
  await button(page, /^Set a PIN/).click();
  await page.getByLabel('New PIN').fill('1357');
  await page.getByLabel('Repeat the PIN').fill('1358');
  await expect(page.getByRole('alert')).toHaveText('The two PINs are different.');
  await page.getByLabel('New PIN').fill('1357');
  await page.getByLabel('Repeat the PIN').fill('1357');
  await expect(page.getByText('PIN saved.')).toBeVisible();
  expect(await keptInBrowser(page)).toContain('pbkdf2');

  await button(page, /Edit name and birth year/).click();
  await page.getByLabel('Name').fill('Alexand');
  await button(page, /^Back$/).click();
  await leaveFor(page, 1000);
  await expect(page.getByRole('dialog')).toBeVisible();
  await leaveFor(page, MINUTE_MS);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByLabel('Name')).toBeHidden();
  await pinField(page).fill('1357');
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Name')).toHaveValue('Alexand');
  await button(page, 'Save').click();

  await button(page, /^PIN is on/).click();
  await pinField(page).fill('1357');
  await button(page, 'Change PIN').click();
  await page.getByLabel('New PIN').fill('9753');
  await page.getByLabel('Repeat the PIN').fill('9753');
  await button(page, /^PIN is on/).click();
  await pinField(page).fill('1357');
  await expect(page.getByRole('alert')).toContainText('That is not the PIN');
  await pinField(page).fill('9753');
  await button(page, 'Remove PIN').click();
  await expect(page.getByText('PIN removed.')).toBeVisible();
  await page.reload();
  await expect(button(page, /^Set a PIN/)).toBeVisible();
});
