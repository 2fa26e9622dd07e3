import { createScratchDatabase } from '@/dev/database';
import { startMailStandIn } from '@/dev/mail';
import { startServerProcess } from '@/dev/testing/server-process';

import { test as base, expect } from './fixtures';
import { signInByLink } from './sign-in-steps';
import { choose, expectValue, metricCard, press } from './today-steps';

/** What `npm start` runs, from the required settings alone. */
const test = base.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const [database, mail] = await Promise.all([createScratchDatabase(), startMailStandIn()]);
      const server = await startServerProcess({ DATABASE_URL: database.url, ...mail.settings }, [
        'dist/server/main.mjs',
      ]);
      await provide({ ...server, mail });
      await server.stop();
      await Promise.all([database.drop(), mail.stop()]);
    },
    { scope: 'worker' },
  ],
});

test.use({ serviceWorkers: 'allow' });

test('the release has no stand-in, logs nothing private, and opens offline once loaded', async ({
  page,
  context,
  request,
  backend,
}) => {
  expect((await request.post('/dev/demo', { data: {} })).status()).toBe(404);
  await page.goto('/');
  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect(page.getByText('Try the demo')).toHaveCount(0);

  await signInByLink(page, backend, 'alex@example.com');
  await page.getByLabel('Name').fill('Alex');
  await page.getByLabel('Birth year').fill('1990');
  await press(page, 'Start my journal');
  await choose(metricCard(page, 'Mood'), '4 of 5');
  await expectValue(page, 'Mood', '4 of 5');
  await page.goto('/connections');
  await expect(page.getByText('This needs the phone app')).toBeVisible();
  await page.goto('/premium');
  await expect(page.getByText(/purchases are (not |un)available/i)).toBeVisible();
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));

  expect(await backend.stop()).toBe(0);
  expect(backend.log()).toContain('/auth/verify');
  expect(backend.log()).not.toMatch(/alex|token=/i);

  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto('/');
  await expectValue(page, 'Mood', '4 of 5');
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.getByRole('tab', { name: 'Insight' }).click();
  await expect(page.getByRole('img', { name: /Mood/ }).first()).toBeVisible();
});
