import { eq } from 'drizzle-orm';

import { addDays, MINUTE_MS } from '@/core/dates';
import { builtInMetricId } from '@/core/metrics';
import { put } from '@/core/records';
import { connect } from '@/dev/providers/connect';
import { sampleHevy } from '@/dev/providers/sample/hevy';
import { plannedTrackSession, stravaStub } from '@/dev/providers/sample/intervals';
import { samplePolar } from '@/dev/providers/sample/polar';
import { DEV_WEB_ROOT } from '@/dev/testing/browser';
import { startTestBackend } from '@/dev/testing/test-backend';
import { accounts } from '@/server/account/tables';
import { grantPremium } from '@/server/premium';

import { addSam, pinField, SAMS_PIN } from './account-steps';
import { expect, expectAccessible, goOffline, openAs, returnToApp, test, today } from './fixtures';

const cardOf = (page, name: string) => page.getByRole('group', { name });
const press = (within, name: string) => within.getByRole('button', { name }).click();

test('acceptance 10: when Premium expires the connection shows paused and its workouts remain', async ({
  page,
  backend,
  user,
}) => {
  const yesterday = addDays(today(), -1);
  const { activity, event } = plannedTrackSession(yesterday);
  backend.providers.intervals.signUp({
    activities: [activity, stravaStub('9001', `${yesterday}T18:00:00`)],
    events: [event],
  });
  await grantPremium(backend.context, user.account.id);
  await addSam(user);
  await openAs(page, user);
  await press(page, 'Sam');
  await pinField(page).fill(SAMS_PIN);
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, 'Connections');
  const card = cardOf(page, 'Intervals.icu');
  // The app starts afresh on the way back, so the answer has to wait behind the PIN.
  async function answerConsent(name) {
    await press(card, 'Connect');
    await page.getByRole('link', { name }).click();
    await pinField(page).fill(SAMS_PIN);
  }

  await answerConsent('Deny');
  await expect(page.getByText('Access was not allowed')).toBeVisible();
  await answerConsent('Allow');
  await expect(card).toContainText('Last sync');
  await expect(card).toContainText('1 activity came through Strava');
  await expect(page).toHaveURL('/connections');

  // Time alone ends it, so the app shows the pause before the server has written it down.
  await backend.context.db
    .update(accounts)
    .set({ premiumExpiresAt: Date.now() - MINUTE_MS })
    .where(eq(accounts.id, user.account.id));
  await returnToApp(page);
  await expect(card).toContainText('Paused');
  await expect(card.getByRole('button')).toHaveText(['Disconnect']);
  await expectAccessible(page);

  await press(page, 'See your workouts');
  await expect(page.getByRole('button', { name: /Track session/ })).toBeVisible();
});

test('a failed sync says what to do, and disconnecting keeps what came in', async ({
  page,
  backend,
  user,
}) => {
  const lifter = backend.providers.hevy.signUp(sampleHevy());
  await grantPremium(backend.context, user.account.id);
  await connect(user, 'strength_logger');
  await openAs(page, user, '/connections');
  const card = cardOf(page, 'Hevy');

  lifter.endTokens('access');
  lifter.endTokens('refresh');
  await press(card, 'Sync now');
  await expect(card.getByRole('alert')).toContainText('Connect again to carry on');

  await goOffline(page);
  await expect(page.getByText('Connecting and syncing need the internet')).toBeVisible();
  await expect(card.getByRole('button', { name: 'Connect again' })).toBeDisabled();
  await page.context().setOffline(false);

  // A sheet shows its own failure, and not one from before it opened.
  const sheet = page.getByRole('dialog');
  await page.route('**/connections/*-*{,/sync}', (route) => route.fulfill({ status: 502 }), {
    times: 2,
  });
  await press(card, 'Sync now');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await press(card, 'Disconnect');
  await expect(sheet).toContainText('Disconnect Hevy?');
  expect(await sheet.getByRole('alert').count()).toBe(0);
  await press(sheet, 'Disconnect');
  await expect(sheet.getByRole('alert')).toContainText('Something went wrong');
  await expectAccessible(page);

  await press(sheet, 'Disconnect');
  await expect(card).toContainText('remove the app or the key in your Hevy settings');
  expect(await user.stored('workout')).toHaveLength(lifter.data.workouts.length);
});

test('Polar is credited beside what is worked out from its data, also after disconnecting', async ({
  page,
  backend,
  user,
}) => {
  backend.providers.polar.signUp(samplePolar());
  await grantPremium(backend.context, user.account.id);
  await connect(user, 'activity_platform');
  const sleep = builtInMetricId(user.profileId, 'sleep');
  const experiment = {
    id: crypto.randomUUID(),
    profileId: user.profileId,
    title: 'Earlier nights',
    metricId: sleep,
    outcomeMetricId: sleep,
    operator: 'gte',
    target: 450,
    days: 7,
    startDate: addDays(today(), -6),
    abandonedOn: null,
  };
  await user.seed([put('experiment', experiment)]);
  await openAs(page, user, '/connections');
  await press(cardOf(page, 'Polar'), 'Disconnect');
  await press(page.getByRole('dialog'), 'Disconnect');
  await expect(cardOf(page, 'Polar')).not.toContainText('Last sync');

  for (const path of ['/workouts', `/experiments/${experiment.id}`]) {
    await page.goto(path);
    await expect(page.getByText('With data from Polar.')).toBeVisible();
  }
  // Under the chart, and under the list of every series.
  await page.goto('/insight?series=metric:sleep');
  await expect(page.getByText('With data from Polar.')).toHaveCount(2);
  await page.goto('/companion');
  await expect(page.getByText('May use data from Polar.')).toBeVisible();
});

test('a server without OAuth clients takes a personal key, and says what it is not set up for', async ({
  page,
}) => {
  const backend = await startTestBackend({
    webRoot: DEV_WEB_ROOT,
    environment: {
      INTERVALS_CLIENT_ID: '',
      INTERVALS_CLIENT_SECRET: '',
      INTERVALS_PERSONAL_KEYS: 'true',
      POLAR_CLIENT_ID: '',
      POLAR_CLIENT_SECRET: '',
    },
  });
  try {
    const user = await backend.createUser();
    await grantPremium(backend.context, user.account.id);
    await openAs(page, user, `${backend.url}/connections`);
    await expect(cardOf(page, 'Polar')).toContainText('This server is not set up for Polar');

    await press(cardOf(page, 'Intervals.icu'), 'Connect');
    const sheet = page.getByRole('dialog');
    await sheet.getByLabel('API key').fill('mistyped');
    await press(sheet, 'Connect');
    await expect(sheet.getByRole('alert')).toContainText('did not accept this key');
    await expectAccessible(page);

    await sheet.getByLabel('API key').fill('sample');
    await press(sheet, 'Connect');
    await expect(cardOf(page, 'Intervals.icu')).toContainText('Last sync');
  } finally {
    await page.close();
    await backend.stop();
  }
});
