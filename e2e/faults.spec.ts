import { loggedDays } from '@/dev/testing/records';

import { expect, openAs, test } from './fixtures';
import { choose, expectValue, metricCard, press } from './today-steps';

const DAY = '/?date=2026-06-10';
const addWater = (page) =>
  metricCard(page, 'Water')
    .getByRole('button', { name: /^Add 250/ })
    .click();

/** Makes a tab's storage wait until `resumeStorage()` is called in it. */
const stallStorage = (page) =>
  page.evaluate(() => {
    const request = navigator.locks.request.bind(navigator.locks);
    const resumed = new Promise((resume) => (window.resumeStorage = resume));
    navigator.locks.request = (...task) => resumed.then(() => request(...task));
  });

test('an edit survives its tab being closed at once, and is sent from the next', async ({
  page,
  context,
  user,
}) => {
  await openAs(page, user, DAY);
  await expectValue(page, 'Mood', 'Not logged');
  await page.route('**/sync*', (route) => route.abort());
  await choose(metricCard(page, 'Mood'), '4 of 5');
  await expectValue(page, 'Mood', '4 of 5');
  await page.close();
  expect(await user.stored('entry')).toEqual([]);

  const next = await context.newPage();
  await next.goto(DAY);
  await expectValue(next, 'Mood', '4 of 5');
  await expect.poll(() => user.stored('entry')).toMatchObject([{ value: 4 }]);
});

test('an addition that is shown before storage has answered survives its tab, once', async ({
  page,
  context,
  user,
}) => {
  await openAs(page, user, DAY);
  await expectValue(page, 'Water', 'Not logged');
  await stallStorage(page);
  await addWater(page);
  await expectValue(page, 'Water', '250 ml');
  await page.close();

  for (const next of [await context.newPage(), await context.newPage()]) {
    await next.goto(DAY);
    await expectValue(next, 'Water', '250 ml');
    expect(await next.evaluate(() => JSON.stringify(localStorage))).not.toContain('entry');
  }
  await expect.poll(() => user.stored('entry')).toMatchObject([{ value: 250 }]);

  const [closing, open] = context.pages();
  await stallStorage(closing);
  await addWater(closing);
  await closing.close();
  await expectValue(open, 'Water', '500 ml');
});

test('Undo takes back the latest taps, also while storage is still busy with them', async ({
  page,
  user,
}) => {
  await openAs(page, user, DAY);
  await addWater(page);
  await expect(page.getByLabel('Undo the last change to Water')).toBeVisible();
  await stallStorage(page);
  for (const name of [/^Add 500/, /^Add 500/, /^Undo/, /^Undo/]) {
    await press(metricCard(page, 'Water'), name);
  }
  await page.evaluate(() => window.resumeStorage());
  await expectValue(page, 'Water', '250 ml');
});

test('two tabs that log at the same time lose and double nothing', async ({
  page,
  context,
  user,
}) => {
  await openAs(page, user, DAY);
  const second = await context.newPage();
  await second.goto(DAY);
  await Promise.all(
    [page, second].map(async (tab) => {
      for (let glass = 0; glass < 10; glass++) await addWater(tab);
    }),
  );
  for (const tab of [page, second]) await expectValue(tab, 'Water', '5,000 ml');
  await expect.poll(() => user.stored('entry')).toHaveLength(20);
});

test('full storage is reported, keeps what was saved, and recovers', async ({ page, user }) => {
  await openAs(page, user, DAY);
  await addWater(page);
  await expectValue(page, 'Water', '250 ml');

  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await addWater(page);
  await expect(page.getByText('That was not saved')).toBeVisible();
  await expectValue(page, 'Water', '250 ml');

  await page.evaluate(() => void window.freeSpace());
  await addWater(page);
  await expectValue(page, 'Water', '500 ml');
  await expect.poll(() => user.stored('entry')).toHaveLength(2);
});

test('a month that cannot be read shows an error, not an empty day', async ({ page, user }) => {
  await user.seed(loggedDays(user.profileId, 'mood', '2026-06-10', [4]));
  await openAs(page, user, DAY);
  await expectValue(page, 'Mood', '4 of 5');

  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    // Mended any sooner, the month could be read again before the button is pressed.
    addEventListener('click', () => (IDBObjectStore.prototype.get = get), { capture: true });
    IDBObjectStore.prototype.get = function (key) {
      if (key.endsWith('2026-06')) throw new DOMException('Unreadable', 'UnknownError');
      return get.call(this, key);
    };
  });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('could not be read');
  await expect(metricCard(page, 'Mood')).toHaveCount(0);
  await press(page, 'Try again');
  await expectValue(page, 'Mood', '4 of 5');
});
