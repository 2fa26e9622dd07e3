import { addDays } from '@/core/dates';
import { loggedReading } from '@/dev/testing/measurements';
import { loggedDays, loggedEvent } from '@/dev/testing/records';

import { expect, expectAccessible, goOffline, openAs, test, today } from './fixtures';
import { chooseCsv } from './import-steps';

const TODAY = '2026-06-28';
const ago = (days) => addDays(TODAY, -days);

/** Seeds readings given as [type, days ago, value, unit], and opens the app at noon today. */
async function openWith(page, user, readings, path = '/body') {
  await user.seed(
    readings.map(([type, days, value, unit]) =>
      loggedReading(user.profileId, type, ago(days), value, unit),
    ),
  );
  await page.clock.setSystemTime(`${TODAY}T12:00`);
  await openAs(page, user, path);
}

const button = (page, name) => page.getByRole('button', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

const expectStored = (user, readings) =>
  expect
    .poll(async () =>
      (await user.stored('measurement'))
        .map(({ type, date, value, unit }) => [type, date, value, unit])
        .sort(),
    )
    .toEqual(readings.map(([type, days, ...amount]) => [type, ago(days), ...amount]).sort());

test('a history is imported, added to, given a goal and laid over sleep', async ({
  page,
  user,
}) => {
  const days = Array.from({ length: 100 }, (_, index) => index + 1);
  await user.seed(loggedDays(user.profileId, 'sleep', TODAY, [420, 450, 480, 450, 420, 465, 435]));
  await openWith(page, user, []);

  await button(page, /^Import your history/).click();
  const rows = days.map((day) => `${ago(day)},${(80 + day / 10).toFixed(1)}`);
  await chooseCsv(page, ['Date,Weight (kg)', ...rows].join('\n'));
  await button(page, 'Import 100 readings').click();
  await button(page, 'Open Body').click();

  await button(page, 'Add weight').click();
  await button(page, 'Decrease Weight').click();
  await button(page, 'Save').click();
  // On a steady fall, the trend runs nine days behind the readings.
  await expect(shown(page, 'trend')).toHaveText('80.9 kg');
  await expect(page.getByText('−0.7 kg a week')).toBeVisible();

  await button(page, 'Set a goal').click();
  await page.getByLabel('Target (kg)').fill('85');
  await button(page, 'Save goal').click();
  await expect(page.getByText('To lose, choose a target below 80.9 kg.')).toBeVisible();
  await page.getByLabel('Target (kg)').fill('76');
  await page.getByLabel('Starting from (kg)').fill('90');
  await button(page, 'Save goal').click();
  await expect(page.getByText('4.9 kg to go. At this rate, around 16 Aug 2026.')).toBeVisible();
  await expect(page.getByLabel('Progress to the goal')).toHaveAttribute('aria-valuenow', '65');

  await button(page, /^Weight history/).click();
  await expect(page.getByRole('group', { name: 'Highest, 90 kg, 20 Mar' })).toBeVisible();
  await expect(page.getByRole('group', { name: '30 days, −3 kg, since 29 May' })).toBeVisible();
  await button(page, /^Compare in Insight/).click();
  await button(page, 'Choose what to compare').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Sleep' }).click();
  await button(page, 'Done').click();
  await expect(
    page.getByRole('img', { name: /Weight: 84 days, from 80 kg to 88.3 kg.*Sleep: 7 days/ }),
  ).toBeVisible();
});

test("today's weight takes three taps offline, and a check-in saves only what was touched", async ({
  page,
  user,
}) => {
  const yesterday = addDays(today(), -1);
  await user.seed([
    loggedReading(user.profileId, 'weight', yesterday, 72.4, 'kg'),
    loggedReading(user.profileId, 'waist', yesterday, 81, 'cm'),
  ]);
  await openAs(page, user);
  await expect(button(page, 'Add weight')).toBeVisible();
  await goOffline(page);

  await button(page, 'Add weight').click();
  await button(page, 'Decrease Weight').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Weight' })).toContainText('72.3 kg');

  await page.getByRole('tab', { name: 'Body' }).click();
  await button(page, 'Check in').click();
  await expect(page.getByLabel('Waist (cm)')).toHaveValue('81');
  await page.getByLabel('Weight (kg)').fill('72,95');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(page, 'More sites').click();
  await expectAccessible(page);
  await button(page, 'Save 1 reading').click();
  await expect(button(page, /^Weight history, Today: 72.95 kg/)).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await user.stored('measurement')).map(({ value }) => value).sort())
    .toEqual([72.3, 72.4, 72.95, 81]);
});

test('what was typed never drifts, however often the units are switched', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser({ unitSystem: 'imperial' });
  const typed = [
    ['weight', 0, 233, 'lb'],
    ['waist', 0, 32.5, 'in'],
  ];
  await openWith(page, user, typed);

  for (const [name, metric, imperial, inMetric, asTyped] of [
    ['Weight', 'kg', 'lb', '105.7', '233'],
    ['Waist', 'cm', 'in', '82.6', '32.5'],
  ]) {
    await button(page, new RegExp(`^${name} `)).click();
    await shown(page, 'reading').click();
    for (let round = 0; round < 5; round++) {
      await radio(page, imperial).click();
      await expect(page.getByLabel(`${name} (${imperial})`)).toHaveValue(asTyped);
      await radio(page, metric).click();
      await expect(page.getByLabel(`${name} (${metric})`)).toHaveValue(inMetric);
    }
    await page.getByRole('textbox', { name: 'Time' }).fill('7.30');
    await button(page, 'Save').click();
    await expect(shown(page, 'reading')).toContainText(`07:30${asTyped} ${imperial}`);
    await button(page, 'Back').click();
  }

  await button(page, /^Units/).click();
  await radio(page, 'kg').click();
  await expect(shown(page, 'trend')).toHaveText('105.7 kg');
  await radio(page, 'st and lb').click();
  await expect(shown(page, 'trend')).toHaveText('16 st 9 lb');
  await expect
    .poll(() => user.stored('measurement'))
    .toMatchObject([{ time: '07:30' }, { time: '07:30' }]);
  await expectStored(user, typed);
});

test('a slip is questioned, and a reading can be moved, deleted and brought back', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser({ unitSystem: 'imperial' });
  await openWith(page, user, [['weight', 1, 183, 'lb']], '/body/weight');

  await button(page, 'Add a reading').click();
  await expect(page.getByLabel('Weight (lb)')).toHaveValue('183');
  await page.getByLabel('Weight (lb)').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a value from');
  await page.getByLabel('Weight (lb)').fill('18.2');
  await button(page, 'Save').click();
  await expect(page.getByText('18.2 lb: did you mean 182?')).toBeVisible();
  await button(page, 'Use 182 lb').click();

  await button(page, /28 Jun.*182 lb/).click();
  await button(page, 'Date: Today').click();
  await button(page, 'Previous month').click();
  await button(page, /30 May 2026/).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'reading')).toHaveText([/27 Jun.*183 lb\+1 lb/, /30 May.*182 lb/]);

  await button(page, /27 Jun.*183 lb/).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'trend')).toHaveText('182 lb');
  await button(page, 'Undo').click();
  await expect(shown(page, 'trend')).toHaveText('182.9 lb');
  await expectStored(user, [
    ['weight', 1, 183, 'lb'],
    ['weight', 29, 182, 'lb'],
  ]);
});

test('the tab finds readings from years ago and agrees with the detail', async ({ page, user }) => {
  await user.seed([
    loggedEvent(user.profileId, 'illness', { from: ago(799), to: ago(798) }),
    loggedReading(user.profileId, 'weight', ago(807), 100, 'kg', { source: 'strength_logger' }),
  ]);
  await openWith(page, user, [
    ['height', 3000, 180, 'cm'],
    ['weight', 800, 97, 'kg'],
    ['weight', 799, 90.7, 'kg'],
  ]);
  await expect(page.getByTestId('bmi')).toHaveText(
    'BMI2890.7 kg on 20 Apr 2024, 180 cm on 11 Apr 2018',
  );
  await expect(shown(page, 'trend')).toHaveText('98.4 kg');

  await button(page, /^Weight history/).click();
  await button(page, 'Show all time').click();
  await expect(shown(page, 'trend')).toHaveText('98.4 kg');
  await expect(
    page.getByRole('img', { name: /Reading: 2 days, from 97 kg to 100 kg/ }),
  ).toBeVisible();
  await page.getByRole('switch', { name: 'Include sick days' }).click();
  await expect(shown(page, 'trend')).toHaveText('97.7 kg');
  await button(page, /Synced 100 kg/).click();
  await expect(page.getByText('This reading cannot be changed here')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'trend')).toHaveText('97.7 kg');
});

test('a child gets no weight goal or BMI, and a custom type has its own unit and goal', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser({ birthYear: 2015 });
  const builtIn = [
    ['height', 2, 145, 'cm'],
    ['weight', 2, 37, 'kg'],
  ];
  await openWith(page, user, builtIn);
  await expect(shown(page, 'trend')).toHaveText('37 kg');
  await expect(button(page, 'Set a goal')).toBeHidden();
  await expect(page.getByText('BMI')).toBeHidden();

  await button(page, /^New measurement/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' waist');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('exists already');
  await page.getByRole('textbox', { name: 'Name' }).fill('Foot length');
  await page.getByRole('textbox', { name: 'Unit' }).fill('mm');
  await button(page, 'Save').click();
  await button(page, 'Add the first').click();
  await page.getByLabel('Foot length (mm)').fill('221');
  await button(page, 'Save').click();
  await button(page, 'Set a goal').click();
  await radio(page, 'Hold').click();
  await expectAccessible(page);
  await button(page, 'Save goal').click();
  await expect(page.getByText('Holding, within 4.4 mm of your goal.')).toBeVisible();
  await expect.poll(() => user.stored('goal')).toMatchObject([{ target: 221, unit: 'mm' }]);

  await button(page, 'Edit measurement').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Its reading is deleted too.')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(shown(page, 'trend')).toHaveText('37 kg');
  await expect.poll(() => user.stored('goal')).toEqual([]);
  await expectStored(user, builtIn);
});

test('deleting or moving a reading leaves the history where it was', async ({ page, user }) => {
  const readings = Array.from({ length: 150 }, (_, day) => ['weight', day, 70 + day / 10, 'kg']);
  await openWith(page, user, readings, '/body/weight');
  await page.getByTestId('chart').hover();
  const row = (text) => page.getByTestId('reading').filter({ hasText: text });
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(row('74.5 kg')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await row('74.3 kg').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await expect(row('74.3 kg')).toBeHidden();
  await expect(row('74.4 kg')).toBeInViewport();

  await row('74.2 kg').click();
  await button(page, /^Date/).click();
  await button(page, /^Saturday,? 2 May/).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(row('74.4 kg')).toBeInViewport();
});

test('the browser’s Back asks before it drops a typed weight', async ({ page, user }) => {
  await openWith(page, user, [['weight', 1, 70, 'kg']]);
  await button(page, /^Weight history/).click();
  await button(page, /^Add a reading/).click();
  await page.getByRole('textbox', { name: /^Weight/ }).fill('71');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expectStored(user, [
    ['weight', 1, 70, 'kg'],
    ['weight', 0, 71, 'kg'],
  ]);
  await expect(page).toHaveURL('/body/weight');
});
