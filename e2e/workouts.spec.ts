import { addDays } from '@/core/dates';
import { MAX_FIT_BYTES } from '@/core/fit';
import { put } from '@/core/records';
import { writeFit } from '@/dev/fit';
import { loggedDays } from '@/dev/testing/records';
import { metresAt, secondsAt, setOf, workoutOn } from '@/dev/testing/workouts';

import { expect, expectAccessible, goOffline, openAs, test, today } from './fixtures';

const ago = (days) => addDays(today(), -days);
const press = (page, name) => page.getByRole('button', { name }).click();
const back = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();
const figure = (page, name) => page.getByRole('group', { name });

async function importFile(page, name, bytes) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Import a FIT file');
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

const trackFile = () =>
  writeFit({
    startAt: Date.parse(`${ago(1)}T07:00:00Z`),
    device: { maker: 'garmin', product: 4315 },
    laps: [
      secondsAt(600, 360, { avgHr: 130 }),
      ...[246, 249, 250, 254].flatMap((pace) => [
        metresAt(1000, pace, { avgHr: 168 }),
        secondsAt(60, 480, { avgHr: 141 }),
      ]),
      secondsAt(400, 370, { avgHr: 135 }),
    ],
    zones: { limits: [100, 120, 140, 160, 175, 190] },
  });

test('a runner imports a file offline, sets a target and reads it beside earlier sessions', async ({
  page,
  user,
}) => {
  const { profileId } = user;
  const earlier = [
    [8, 244],
    [15, 256],
    [22, 246],
  ].map(([days, pace]) =>
    workoutOn(profileId, ago(days), {
      intervals: [
        secondsAt(600, 360),
        ...Array(4)
          .fill([metresAt(1000, pace), secondsAt(60, 480)])
          .flat(),
      ],
    }),
  );
  const nights = Array.from({ length: 22 }, (_, day) => (day === 7 || day === 21 ? 360 : 480));
  await user.seed([
    ...earlier.map((run) => put('workout', run)),
    ...loggedDays(profileId, 'sleep', ago(1), nights),
  ]);
  await openAs(page, user, '/workouts');
  await expect(page.getByTestId('workout-row')).toHaveCount(3);
  await goOffline(page);

  await importFile(page, 'track.fit', trackFile());
  await expect(page.getByRole('heading', { name: '4 × 1 km, 1:00 rests' })).toBeVisible();
  await expect(page.getByTestId('workout-hero')).toContainText('Garmin Forerunner 965');
  await expect(page.getByText('No target to judge them by')).toBeVisible();
  await expect(figure(page, 'Zone 4, 160–174 bpm, 16:39')).toBeVisible();
  await expect(figure(page, 'Sleep, 6 h, 1 h 54 min below your usual 7 h 54 min')).toBeVisible();
  await expect(figure(page, 'HRV, Not logged')).toBeVisible();
  await expect(page.getByText('2 shorter nights').locator('..')).toContainText('4:13/km');
  await expect(page.getByText('These are only 4 sessions')).toBeVisible();

  await press(page, 'Set target');
  await page.getByLabel('Fastest pace').fill('4.1');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('two digits of seconds');
  await back(page);
  await press(page, 'Keep editing');
  await page.getByLabel('Fastest pace').fill('4.10');
  await page.getByLabel('Slowest pace').fill('400');
  await press(page, 'Save');

  const reps = page.getByRole('table', { name: 'Reps' }).getByRole('row');
  await expect(page.getByText('Target 4:00–4:10/km, set by you')).toBeVisible();
  await expect(reps).toHaveText([
    /Pace/,
    /4:06On target168fell to 141/,
    /4:09On target/,
    /4:10On target/,
    /4:144 s slow/,
  ]);

  await back(page);
  await importFile(page, 'track (copy).fit', trackFile());
  await expect(page.getByText('That workout is already in your journal')).toBeVisible();
  await expect(page.getByTestId('workout-hero')).toContainText('3 of 4 reps on target');

  await press(page, 'Delete workout');
  await expect(page.getByTestId('workout-row')).toHaveCount(3);
  await press(page, 'Undo');
  await expect(page.getByTestId('workout-row')).toHaveCount(4);
  await press(page, /3 of 4 on target/);
  await press(page, 'Ask companion');
  await expect(page).toHaveURL(/\/companion/);
});

test('a file that cannot be read says why, and adds nothing', async ({ page, user }) => {
  await openAs(page, user, '/workouts');
  const files = [
    ['run.gpx', '<gpx></gpx>', 'It is not a FIT file'],
    ['cut.fit', trackFile().slice(0, 900), 'It is damaged or incomplete'],
    ['huge.fit', new Uint8Array(MAX_FIT_BYTES + 1), 'It is larger than 10 MB'],
  ] as const;
  for (const [name, bytes, reason] of files) {
    await importFile(page, name, bytes);
    await expect(page.getByRole('alert')).toContainText(`${name} was not imported${reason}`);
  }
  await expect(page.getByText('Bring in a workout to begin')).toBeVisible();
  await expectAccessible(page);
});

test('Today leads to a gym session, and the list reaches back through the years', async ({
  page,
  user,
}) => {
  const { profileId } = user;
  const squats = (days, kg) =>
    workoutOn(profileId, ago(days), {
      title: 'Legs',
      sets: [setOf('Squat', 40, 8, { warmup: true }), setOf('Squat', kg, 5)],
    });
  const runs = Array.from({ length: 80 }, (_, index) =>
    workoutOn(profileId, ago(2 + index * 10), {
      title: `Run ${index + 1}`,
      intervals: [150, 150, 159, 159].map((avgHr) => metresAt(1000, 300, { avgHr })),
    }),
  );
  await user.seed(
    [squats(0, 100), squats(7, 90), ...runs].map((workout) => put('workout', workout)),
  );
  await openAs(page, user);

  await press(page, /^Legs/);
  await expect(figure(page, 'Working volume, 500 kg')).toBeVisible();
  await expect(figure(page, 'One-rep max, ≈ 116.7 kg, +11.7 kg')).toBeVisible();
  await expect(page.getByText('Heaviest weight')).toBeVisible();
  await expect(page.getByText('No heart rate was recorded')).toBeVisible();
  await back(page);

  await press(page, 'All workouts');
  await page.getByRole('radio', { name: 'Gym' }).click();
  await expect(page.getByTestId('workout-row')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Runs' }).click();
  await page.getByTestId('workout-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Run 80')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await press(page, /^Run 80/);
  await expect(figure(page, 'Heart-rate drift, 5.7%')).toBeVisible();
  await expect(page.getByText('The companion sees only the last 90 days')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ask companion' })).toHaveCount(0);
  await back(page);

  const firstYear = runs[79].date.slice(0, 4);
  await press(page, 'Go to a year');
  await expect(page.getByRole('radio', { name: firstYear })).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole('radio', { name: firstYear }).click();
  await expect(page.getByTestId('workout-row').first()).toContainText(firstYear);
});

test('scrolling reuses a few rows, and a visit to one leaves the list where it was', async ({
  page,
  user,
}) => {
  const target = { fastSPerKm: 240, slowSPerKm: 260 };
  const rep = [
    metresAt(1000, 250, { kind: 'work', target }),
    secondsAt(60, 480, { kind: 'recovery' }),
  ];
  const kinds = [
    { intervals: [...rep, ...rep, ...rep] },
    { sets: [setOf('Squat', 90, 5)] },
    { intervals: [metresAt(5000, 300)] },
  ];
  await user.seed(
    Array.from({ length: 60 }, (_, day) =>
      put(
        'workout',
        workoutOn(user.profileId, ago(day), { ...kinds[day % 3], title: `Session ${day + 1}` }),
      ),
    ),
  );
  await openAs(page, user, '/workouts');
  await page.getByText('3 of 3 on target').first().hover();
  await page.evaluate(() => {
    window.rebuilt = 0;
    new MutationObserver((changes) => {
      window.rebuilt += changes.filter(
        ({ target, removedNodes: [node] }) =>
          node instanceof Element && target.closest('[data-testid=workout-row]'),
      ).length;
    }).observe(document.body, { childList: true, subtree: true });
  });

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByText('Session 60')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  expect(await page.evaluate(() => window.rebuilt)).toBe(0);

  await page.getByText('Session 59').click();
  await expect(page.getByTestId('earlier-sessions')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Session 60')).toBeInViewport();
  expect(await page.getByTestId('workout-row').count()).toBeLessThan(25);
});
