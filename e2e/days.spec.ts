import { unzipTexts } from '@/dev/testing/unzip';

import { expect, openAs, returnToApp, test as base } from './fixtures';
import { choose, expectValue, metricCard, press } from './today-steps';

const test = base.extend({
  /** Opens the user's journal on another device, whose clock and time zone are its own. */
  async deviceIn({ browser, user }, provide) {
    const contexts = [];
    await provide(async (timezoneId, time) => {
      const context = await browser.newContext({ timezoneId });
      contexts.push(context);
      const page = await context.newPage();
      await page.clock.install({ time });
      await openAs(page, user);
      await expect(metricCard(page, 'Mood')).toBeVisible();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

const isSync = ({ pathname }) => pathname === '/sync';

const storedDays = async (user) =>
  (await user.stored('entry')).map(({ date, value }) => `${date}: ${value}`).sort();

test('an entry stays on the local date of its logging, wherever it is read', async ({
  user,
  deviceIn,
}) => {
  const auckland = await deviceIn('Pacific/Auckland', '2026-06-10T08:00+12:00');
  await choose(metricCard(auckland, 'Mood'), '4 of 5');
  const losAngeles = await deviceIn('America/Los_Angeles', '2026-06-10T23:30-07:00');
  await choose(metricCard(losAngeles, 'Stress'), '2 of 5');
  await expect(losAngeles.getByRole('button', { name: 'Log yesterday' })).toHaveCount(0);
  await expect.poll(() => storedDays(user)).toEqual(['2026-06-10: 2', '2026-06-10: 4']);

  const berlin = await deviceIn('Europe/Berlin', '2026-06-11T00:30+02:00');
  await expectValue(berlin, 'Mood', 'Not logged');
  await choose(metricCard(berlin, 'Energy'), '1 of 5');
  await press(berlin, 'Log yesterday');
  await expectValue(berlin, 'Mood', '4 of 5');
  await expectValue(berlin, 'Energy', 'Not logged');
  await expect
    .poll(() => storedDays(user))
    .toEqual(['2026-06-10: 2', '2026-06-10: 4', '2026-06-11: 1']);

  await berlin.goto('/insight?series=metric:mood');
  await expect(berlin.getByRole('img', { name: /Mood: 1 day/ })).toBeVisible();
  await expect(berlin.getByRole('slider')).toHaveAttribute('aria-valuetext', /10 Jun.*4/);

  const zip = await user.api.post('/export', {}, { responseType: 'arraybuffer' });
  const [, csv] = Object.entries(unzipTexts(zip.data)).find(([path]) =>
    path.endsWith('entries.csv'),
  );
  expect(csv.split('\n').filter((line) => line.includes('Mood'))).toEqual([
    expect.stringContaining('2026-06-10,'),
  ]);
});

test('a device left open overnight logs on the new day, beside another', async ({
  user,
  deviceIn,
}) => {
  const leftOpen = await deviceIn('Europe/Berlin', '2026-05-31T23:00+02:00');
  await leftOpen.route(isSync, (route) => route.abort('internetdisconnected'));
  await leftOpen.clock.fastForward('08:00:00');
  await expect(leftOpen.getByText('Today, 1 Jun')).toBeVisible();

  const other = await deviceIn('Europe/Berlin', '2026-06-01T07:00+02:00');
  await choose(metricCard(other, 'Mood'), '4 of 5');
  await press(leftOpen, 'Add 250 ml');
  await expect(leftOpen.getByText("You're offline")).toBeVisible();
  await leftOpen.unroute(isSync);
  await returnToApp(leftOpen);
  await expect.poll(() => storedDays(user)).toEqual(['2026-06-01: 250', '2026-06-01: 4']);
  for (const page of [leftOpen, other]) {
    await returnToApp(page);
    await expectValue(page, 'Mood', '4 of 5');
    await expectValue(page, 'Water', '250 ml');
  }
});
