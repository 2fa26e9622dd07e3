import { randomUUID } from 'node:crypto';

import { datesIn } from '@/core/dates';
import { EVERY_DAY, habitCheck, isDue } from '@/core/habits';
import { put } from '@/core/records';

import { expect, expectAccessible, openAs, returnToApp, test } from './fixtures';
import { choose, editValue, expectValue, press } from './today-steps';

test.use({ timezoneId: 'Europe/Berlin' });

/** A habit that was done on each of its days in a span. */
function keptHabit({ profileId }, name, weekdays, span) {
  const habit = {
    id: randomUUID(),
    profileId,
    name,
    schedules: [{ from: span.from, weekdays }],
    reminderTime: null,
    active: true,
  };
  const due = datesIn(span).filter((date) => isDue(habit, date));
  return [
    put('habit', habit),
    ...due.map((date) => put('habitCheck', habitCheck(habit, date, true))),
  ];
}

const streak = (page, days) => page.getByRole('img', { name: `${days}-day streak`, exact: true });

async function setHideStreaks(page, hidden) {
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, /^Settings/);
  const setting = page.getByRole('switch', { name: 'Hide streaks' });
  await setting.click();
  await expect(setting).toBeChecked({ checked: hidden });
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Today' }).click();
}

test('acceptance 5: a streak of three, over a clock change, hides and comes back', async ({
  page,
  user,
}) => {
  await page.clock.setSystemTime('2026-03-30T12:00+02:00');
  await openAs(page, user);
  await press(page, 'Add habit');
  await page.getByLabel('Name').fill('Walk');

  // The browser's own Back and reload ask first, and staying keeps the form and its address.
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(page).toHaveURL('/habits/new');
  const reloadQuestion = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await reloadQuestion).dismiss();
  await expect(page.getByLabel('Name')).toHaveValue('Walk');

  await press(page, 'First day: Today');
  await press(page, 'Saturday, 28 March 2026');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await expect(page.getByText('Reminders need the phone app')).toBeVisible();
  await page.getByLabel('Reminder time').fill('7.30 pm');
  await press(page, 'Save');
  await expect.poll(() => user.stored('habit')).toMatchObject([{ reminderTime: '19:30' }]);

  const strip = page.getByRole('radiogroup', { name: 'Days' });
  await expect(strip.getByRole('radio')).toHaveText(
    'Tue24 Wed25 Thu26 Fri27 Sat28 Sun29 Mon30'.split(' '),
  );
  const walk = page.getByRole('checkbox', { name: 'Walk' });
  for (const [index, day] of ['28 March', '29 March', '30 March'].entries()) {
    await choose(strip, day);
    await expect(walk).not.toBeChecked();
    await walk.click();
    await expect(streak(page, index + 1)).toBeVisible();
  }

  await setHideStreaks(page, true);
  await expect(walk).toBeChecked();
  await expect(page.getByTestId('streak')).toHaveCount(0);
  await setHideStreaks(page, false);
  await expect(streak(page, 3)).toBeVisible();

  await choose(strip, '29 March');
  await editValue(page, 'Sleep');
  await choose(page, 'From and to');
  await page.getByLabel('Fell asleep').fill('23:00');
  await page.getByLabel('Woke up').fill('7');
  await press(page, 'Save 7 h');
  await expectValue(page, 'Sleep', '7 h');
});

test('a habit keeps its streak when made daily, and is archived, restored and deleted', async ({
  page,
  user,
}) => {
  await user.seed([
    ...keptHabit(user, 'Stretch', [1, 3, 5], { from: '2026-06-01', to: '2026-06-08' }),
    ...keptHabit(user, 'Floss', EVERY_DAY, { from: '2026-03-01', to: '2026-06-08' }),
  ]);
  await page.clock.setSystemTime('2026-06-09T12:00+02:00');
  await openAs(page, user);
  await expect(streak(page, 100)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Stretch' })).toHaveCount(0);

  await press(page, 'All habits');
  await press(page, /^Stretch Mon, Wed, Fri/);
  await press(page, 'Edit habit');
  await choose(page, 'Every day');
  // A reminder that another device sets while the form is open outlives the save.
  const stretch = (await user.stored('habit')).find(({ name }) => name === 'Stretch');
  await user.seed([put('habit', { ...stretch, reminderTime: '20:00' })]);
  await returnToApp(page);
  await expect(page.getByText('Mon, Wed, Fri at 20:00, since')).toBeAttached();
  await press(page, 'Save');
  await expect(page.getByText('Every day at 20:00, since 1 Jun 2026')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Streak, 4,' })).toBeVisible();
  await press(page, 'Tuesday, 9 June 2026');
  await expect(page.getByRole('group', { name: 'Streak, 5,' })).toBeVisible();

  await press(page, 'Archive');
  await press(page, 'Restore');
  await expect(page.getByRole('group', { name: 'Streak, 5,' })).toBeVisible();
  await press(page, 'Delete habit');
  await expect(page.getByRole('heading', { name: 'Delete Stretch?' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Delete for good');
  await expect(page.getByRole('button', { name: /^Floss/ })).toBeVisible();
  await expect.poll(() => user.stored('habit')).toMatchObject([{ name: 'Floss' }]);
  expect(await user.stored('habitCheck')).toHaveLength(100);
});
