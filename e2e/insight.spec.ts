import { addDays } from '@/core/dates';
import { seededRandom } from '@/dev/demo/random';
import { loggedDays, loggedEvent } from '@/dev/testing/records';

import { countChanges, cursorOf, dragFinger, drawnLines, expectLegibleChart } from './chart-steps';
import { expect, expectAccessible, goOffline, openAs, test, today } from './fixtures';
import { choose, expectValue, metricCard } from './today-steps';

const TODAY = '2026-06-28';
const ago = (days) => addDays(TODAY, -days);
const times = (count, value) => Array(count).fill(value);

/** Seeds built-in metrics whose values end on a day, and opens Insight on that day. */
async function openInsight(page, user, metrics, { events = [], series = [], on = TODAY } = {}) {
  await user.seed([
    ...Object.entries(metrics).flatMap(([key, values]) =>
      loggedDays(user.profileId, key, on, values),
    ),
    ...events.map(([type, from, to, note]) =>
      loggedEvent(user.profileId, type, { from, to }, note),
    ),
  ]);
  if (on !== today()) await page.clock.setSystemTime(`${on}T12:00`);
  await openAs(page, user, `/insight?series=${series.map((key) => `metric:${key}`)}`);
}

const button = (scope, name) => scope.getByRole('button', { name });
const weeksOf = (page, name) => page.getByTestId('week-over-week').getByRole('group', { name });
const drawnDays = async (page) =>
  (await drawnLines(page, 28)).map(({ strokes }) =>
    strokes.map((points) => points.map(([day]) => day)),
  );

/** Twenty weeks in which sleep goes with energy, and a drink with the next day's pulse. */
function linkedLife() {
  const { normal, chance } = seededRandom('linked');
  const rest = times(140).map(() => normal());
  const alcohol = rest.map(() => (chance(0.35) ? 2 : 0));
  return {
    sleep: rest.map((value) => 435 + 15 * Math.round(3 * value)),
    energy: rest.map((value) => Math.min(5, Math.max(1, Math.round(normal(3 + value, 0.5))))),
    alcohol,
    steps: rest.map(() => Math.round(normal(9000, 2000))),
    resting_heart_rate: rest.map((_, day) => Math.round(normal(alcohol[day - 1] ? 60 : 54, 1.5))),
  };
}

test('acceptance 3: sick days are absent from the trend and the weekly figure', async ({
  page,
  user,
}) => {
  const sleep = [420, 420, 720, 720, 720, 420, 420, ...times(7, 480)];
  await openInsight(page, user, { sleep }, { events: [['illness', ago(11), ago(9)]] });

  await expect(page.getByRole('img', { name: /Sleep: 11 days, from 7 h to 8 h/ })).toBeVisible();
  await expect
    .poll(() => drawnDays(page))
    .toEqual([
      [
        [15, 16],
        [20, 21, 22, 23, 24, 25, 26, 27, 28],
      ],
    ]);
  const weeks = weeksOf(page, 'Sleep');
  await expect(weeks).toContainText('Up 14.3% (+1 h)');
  await expect(weeks.getByTestId('week')).toHaveText([
    /12 Jun – 21 Jun\s*7 h\s*4 of 7 days/,
    /22 Jun – 28 Jun\s*8 h\s*7 of 7 days/,
  ]);

  await page.getByRole('switch', { name: 'Include sick days', checked: false }).click();
  await expect(page.getByRole('img', { name: /Sleep: 14 days, from 7 h to 12 h/ })).toBeVisible();
  await expect.poll(async () => (await drawnDays(page))[0][0]).toHaveLength(14);
  await expect(weeks).toContainText('Down 12.5%');
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('scrubbing reads only what was logged, and redraws no line', async ({ page, user }) => {
    const sleep = [400, 410, 700, 700, 700, 420, 430, 440, 450, 465, ...times(4, null)];
    await openInsight(page, user, { sleep }, { events: [['illness', ago(11), ago(9), 'Flu']] });
    await expect
      .poll(() => drawnDays(page))
      .toEqual([
        [
          [15, 16],
          [20, 21, 22, 23, 24],
        ],
      ]);
    await expectLegibleChart(page);
    await expect(page.getByTestId('worth-a-look')).toContainText('Log two things for 21 days');

    const [cursor, readout] = [cursorOf(page), page.getByTestId('chart-readout')];
    const redraws = await countChanges(page.getByTestId('chart-lines'));
    const box = await cursor.boundingBox();
    const overDay = (day) => ({ x: box.x + ((day - 0.5) / 28) * box.width, y: box.y + 180 });
    await expect(readout).toHaveText(/Wed, 24 Jun.*7 h 45 min/);
    await cursor.press('ArrowRight');
    await expect(cursor).toHaveAttribute('aria-valuetext', /25 June 2026. Sleep: Not logged/);
    await page.mouse.move(overDay(18).x, overDay(18).y);
    await expect(readout).toHaveText(/Thu, 18 Jun.*Illness.*Left out.*Flu/);
    await dragFinger(page, overDay(5), overDay(20));
    await expect(readout).toHaveText(/Sat, 20 Jun.*7 h$/);
    expect(await redraws()).toBe(0);

    await page.getByRole('switch', { name: '7-day average' }).click();
    await expect(readout).toContainText('avg 6 h 50 min');
    await button(readout, 'Open day').click();
    const sleepCard = page.getByRole('group', { name: 'Sleep', exact: true });
    await expect(sleepCard.getByTestId('day-value')).toHaveText('7 h');

    const hiddenWork = await countChanges(page.getByTestId('chart'));
    const longest = sleepCard.getByRole('radio').last();
    const corrected = await longest.getAttribute('aria-label');
    await longest.click();
    await expect(sleepCard.getByTestId('day-value')).toHaveText(corrected);
    expect(await hiddenWork()).toBe(0);
    await page.getByRole('tab', { name: 'Insight' }).click();
    await expect(readout).toHaveText(new RegExp(`Sat, 20 Jun.*${corrected}$`));

    // A drag upward scrolls the page, once the browser has drawn the tab that it returned to.
    await expect(async () => {
      await dragFinger(page, overDay(20), { x: overDay(20).x, y: box.y });
      expect((await cursor.boundingBox()).y).toBeLessThan(box.y);
    }).toPass();
  });
});

test('each series has its own axis, colour and dash, and few days give no reading', async ({
  page,
  user,
}) => {
  const metrics = { steps: [4000, 8000, 12_000], mood: [1, 3, 5], water: [2, 2, 2] };
  await openInsight(page, user, metrics, { series: Object.keys(metrics) });

  const heights = async () =>
    (await drawnLines(page, 28)).map(({ strokes }) => strokes[0].map(([, height]) => height));
  await expect.poll(heights).toEqual([
    [0.1, 0.5, 0.9],
    [0.1, 0.5, 0.9],
    [0.5, 0.5, 0.5],
  ]);
  const lines = await drawnLines(page, 28);
  expect(new Set(lines.map(({ color }) => color)).size).toBe(3);
  expect(new Set(lines.map(({ dashes }) => dashes)).size).toBe(3);
  await expect(page.getByTestId('chart-readout')).toHaveText(/12,000 steps.*Mood\s*5.*2 ml/);
  await expect(page.getByTestId('readings')).toContainText('Not enough days yet (2 of 21)');
  await expect(weeksOf(page, 'Mood')).toContainText('Log at least 7 days to see trends');
});

test('weekly changes count no blank day, and never mix two measures of HRV', async ({
  page,
  user,
}) => {
  const metrics = {
    sleep: [...times(7, 480), 420, null, 480, null, 360, null, 420],
    alcohol: [...times(7, 0), 0, null, 0, null, 0, null, 4, null],
    mood: [...times(7, 3), 5, null, 5, null, 5, null, null],
    hrv_sdnn: [...times(14, 40), null],
    hrv_rmssd: [70],
  };
  await openInsight(page, user, metrics, { series: ['sleep', 'alcohol', 'mood'] });

  await expect(weeksOf(page, 'Sleep').getByTestId('week').last()).toHaveText(/7 h\s*4 of 7 days/);
  await expect(weeksOf(page, 'Alcohol')).toContainText('Up from 0 to 1 drink a day');
  await expect(weeksOf(page, 'Mood')).toContainText('each week needs 4 logged days');

  const list = page.getByTestId('all-series');
  await expect(button(list, 'HRV (SDNN)')).toContainText('Steady');
  await button(list, 'HRV (RMSSD) Latest: 70 ms').click();
  await expect(page.getByRole('img', { name: /HRV \(RMSSD\): 1 day, 70 ms$/ })).toBeInViewport();
  await expect(weeksOf(page, 'HRV (RMSSD)')).toContainText('Log at least 7 days to see trends');
});

test('one, two and three series stay legible, and the choice is kept', async ({ page, user }) => {
  const events = [
    ['illness', ago(9), ago(7)],
    ['travel', ago(6), ago(4)],
    ['other', ago(1), ago(0)],
    ['illness', ago(60), ago(58)],
  ];
  await openInsight(page, user, linkedLife(), { events });

  async function expectLegible() {
    for (const size of [
      { width: 320, height: 640 },
      { width: 390, height: 844 },
    ]) {
      await page.setViewportSize(size);
      for (const name of ['4 weeks', '1 year']) {
        await page.getByRole('radio', { name }).click();
        await expectLegibleChart(page);
      }
    }
  }
  await expectLegible();
  await button(page, 'Compare with Energy').click();
  await expectLegible();

  await button(page, 'Choose what to compare').click();
  await page.getByRole('searchbox', { name: 'Search' }).fill(' STE');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Steps' }).click();
  await page.getByRole('searchbox', { name: 'Search' }).clear();
  await page.getByRole('checkbox', { name: 'Alcohol' }).click();
  await expect(page.getByText('Take one off to make room for Alcohol.')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Done').click();
  await expectLegible();

  await button(page, 'Saved').click();
  await button(page, 'Save Sleep + Energy + Steps').click();
  await expect
    .poll(() => user.stored('comparison'))
    .toMatchObject([{ range: '1y', seriesIds: ['metric:sleep', 'metric:energy', 'metric:steps'] }]);
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('radio', { name: '1 year' })).toBeChecked();
  await button(page, 'Take Steps off the chart').click();
  await page.getByRole('radio', { name: '4 weeks' }).click();
  await button(page, 'Saved').click();
  await button(page, 'Sleep + Energy + Steps 1 year').click();
  await expect(page.getByRole('img', { name: /29 Jun 2025.*Sleep.*Energy.*Steps/ })).toBeVisible();
});

test('patterns are found offline, and open as an overlay with their evidence', async ({
  page,
  user,
}) => {
  const on = today();
  const events = [['illness', addDays(on, -35), addDays(on, -32)]];
  await openInsight(page, user, linkedLife(), { events, on });
  await button(page, 'Compare with Energy').click();
  await goOffline(page);
  await expect(page.getByRole('radio', { name: '12 weeks' })).toBeChecked();

  const readings = page.getByTestId('readings');
  const together = button(readings, 'Sleep and Energy tend to rise and fall together');
  await expect(together).toHaveText(/Energy averaged [\d.]+ on days with Sleep at 7.*\(80\sdays\)/);
  await page.getByRole('switch', { name: 'Include sick days' }).click();
  await together.click();
  const scatter = page.getByRole('img', { name: /Scatter chart of 84 paired days/ });
  await expectLegibleChart(page, scatter);
  await expectAccessible(page);
  await button(page, 'Close').click();

  const nextDay = 'Alcohol and the next day’s Resting heart rate tend to rise and fall together';
  await button(page.getByTestId('worth-a-look'), nextDay).click();
  await expect(page.getByRole('img', { name: /Alcohol.*Resting heart rate/ })).toBeInViewport();
  await expect(button(readings, nextDay)).toBeVisible();
  await readings.getByRole('switch', { name: 'Draw Alcohol a day later' }).click();
  await page.getByRole('radio', { name: '4 weeks' }).click();
  await expect(page.getByTestId('chart-readout')).toContainText('Alcohol, day before');
  await expect(async () => {
    const [drinks] = await drawnLines(page, 28);
    const drawn = drinks.strokes.flat().map(([, height]) => (height > 0.5 ? 2 : 0));
    expect(drawn).toEqual(linkedLife().alcohol.slice(-29, -1));
  }).toPass();
});

test('a history that ended years ago is one tap away', async ({ page, user }) => {
  await user.seed([
    ...loggedDays(user.profileId, 'pain', '2019-03-10', [...times(35, 4), ...times(7, 2)]),
    ...loggedDays(user.profileId, 'mood', '2023-08-01', [3]),
  ]);
  await openInsight(page, user, {}, { series: ['pain'] });

  await button(page, 'Find earlier entries').click();
  await expect(button(page, 'Period: 11 Feb – 10 Mar 2019')).toBeVisible();
  await expect(weeksOf(page, 'Pain')).toContainText('Down 50%');
  await button(page, 'Earlier period').click();
  await expect(page.getByRole('img', { name: /to 10 Feb 2019. Pain: 14 days/ })).toBeVisible();

  await button(page, 'Period:').click();
  await expect(page.getByText('February 2019')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^2019$/).click();
  await expect(page.getByRole('img', { name: /to 31 Dec 2019. Pain: 42 days/ })).toBeVisible();
});

test('a chart prepared in the background is out of the keyboard’s reach, and opens up to date', async ({
  page,
  user,
}) => {
  await user.seed(loggedDays(user.profileId, 'mood', today(), [2, 3, null]));
  await openAs(page, user);
  const cursor = page.locator('[aria-label="Day on the chart"]');
  await cursor.focus();
  await expect(cursor).not.toBeFocused();

  await choose(metricCard(page, 'Mood'), '5 of 5');
  await expectValue(page, 'Mood', '5 of 5');
  await page.getByRole('tab', { name: 'Insight' }).click();
  expect(await cursor.getAttribute('aria-valuetext')).toContain('Mood: 5');
});

test('a clicked day opens at the top of Today, and Back returns to the chart', async ({
  page,
  user,
}) => {
  await user.seed(loggedDays(user.profileId, 'mood', TODAY, times(28, 3)));
  await page.clock.setSystemTime(`${TODAY}T12:00`);
  await openAs(page, user);
  await metricCard(page, 'Steps').scrollIntoViewIfNeeded();
  for (const name of ['Insight', 'Today']) await page.getByRole('tab', { name }).click();
  await expect(metricCard(page, 'Steps')).toBeInViewport();
  await page.getByRole('tab', { name: 'Insight' }).click();

  await cursorOf(page).click({ position: { x: 5, y: 50 } });
  const { x, y } = await button(page, 'Open day').boundingBox();
  await page.mouse.move(x + 20, y + 20, { steps: 10 });
  await button(page, 'Open day').click();
  await expect(button(page, /^Choose a day.*Mon, 1 Jun/)).toBeInViewport();

  await metricCard(page, 'Steps').scrollIntoViewIfNeeded();
  await page.getByRole('tab', { name: 'Insight' }).click();
  await button(page, 'Open day').click();
  await expect(button(page, /^Choose a day.*Mon, 1 Jun/)).toBeInViewport();

  await page.goBack();
  await button(page, /^Choose what/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(button(page, /^Choose a day/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
