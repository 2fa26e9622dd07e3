import { expect, test } from 'vitest';

import { builtInMetric, dailySeries } from '@/core/metrics';
import { distinctWorkouts, trainingSeries } from '@/core/workouts';
import { connect, syncNow } from '@/dev/providers/connect';
import { intervalsActivity } from '@/dev/providers/sample/intervals';
import { steadyRun } from '@/dev/providers/sample/life';
import { polarExercise, polarTraining } from '@/dev/providers/sample/polar';

import { daysAgo, testWorld } from './setup';

const PROVIDER = 'activity_platform';
const world = testWorld();

test('an exercise gets its laps from its FIT file once, and stays when Polar stops listing it', async () => {
  const { backend, user } = world;
  const { polar } = backend.providers;
  const run = steadyRun(daysAgo(2), 4);
  const { data } = polar.signUp(polarTraining([run]));
  Object.assign(data.exercises[0]!, {
    start_time: `${daysAgo(2)}T00:30:00`,
    start_time_utc_offset: 180,
    duration: 'PT1H2M3.6S',
  });
  await connect(user, PROVIDER);
  await syncNow(user, PROVIDER);
  data.exercises = [];
  await syncNow(user, PROVIDER);

  expect(await user.stored('workout')).toMatchObject([
    {
      sport: 'run',
      date: daysAgo(2),
      startAt: Date.parse(`${daysAgo(3)}T21:30:00Z`),
      durationS: 3724,
      intervals: run.laps,
      hrZoneFloors: [100, 135, 150, 162, 173],
      deviceName: 'Polar Pacer Pro',
    },
  ]);
  expect(polar.requests.filter((line) => line.endsWith('/fit'))).toHaveLength(1);
});

test('a missing or broken FIT file costs only the laps, and an empty reply is no error', async () => {
  const { backend, user } = world;
  const { polar } = backend.providers;
  const [typedIn, broken] = [steadyRun(daysAgo(1), 3), steadyRun(daysAgo(2), 3)];
  polar.signUp({
    exercises: [polarExercise(typedIn), polarExercise(broken), { id: 'bad', duration: 'soon' }],
    files: { [broken.id]: new Uint8Array(64) },
  });
  polar.faults.push({ on: /sleep/, reply: [204] }, { on: /users\/activities/, reply: [204] });

  expect(await connect(user, PROVIDER)).toMatchObject({ status: 'connected', unreadable: 1 });
  expect((await user.stored('workout')).map(({ intervals }) => intervals)).toEqual([[], []]);
});

test('sleep stages add up, HRV is RMSSD, and steps reach back a year without a gap', async () => {
  const { backend, user } = world;
  const date = daysAgo(0);
  backend.providers.polar.signUp({
    nights: [
      {
        date,
        light_sleep: 15_000,
        deep_sleep: 5000,
        rem_sleep: 6000,
        'unrecognized-sleep-stage': 1000,
        total_interruption_duration: 900,
      },
    ],
    recharges: [{ date, heart_rate_variability_avg: 48 }],
    days: Array.from({ length: 360 }, (_, days) => ({
      start_time: `${daysAgo(days)}T00:00`,
      steps: 8000,
    })),
  });
  await connect(user, PROVIDER);

  const entries = await user.stored('entry');
  const series = (key: 'sleep' | 'hrv_rmssd' | 'steps') =>
    dailySeries(builtInMetric(user.profileId, key), entries);
  expect([...series('sleep')]).toEqual([[date, 450]]);
  expect([...series('hrv_rmssd')]).toEqual([[date, 48]]);
  expect(series('steps').size).toBe(360);
});

test('someone who is already registered can connect, and disconnecting deregisters them', async () => {
  const { backend, user } = world;
  const member = backend.providers.polar.signUp({ registered: true });
  const { id, status } = await connect(user, PROVIDER);

  expect(status).toBe('connected');
  expect((await user.api.delete(`/connections/${id}`)).data).toEqual({ revoked: true });
  expect(member.data.registered).toBe(false);
});

test('one run, two services: the run and the night each count once', async () => {
  const { backend, user } = world;
  const date = daysAgo(1);
  const run = (id: string, time: string) => ({
    id,
    start: `${date}T${time}`,
    laps: [{ durationS: 2700, distanceM: 8000, avgHr: 140 }],
  });
  backend.providers.intervals.signUp({
    activities: [run('1', '07:00:00'), run('2', '18:00:00')].map((outing) =>
      intervalsActivity(outing),
    ),
    wellness: [{ id: date, sleepSecs: 27_000 }],
  });
  backend.providers.polar.signUp({
    ...polarTraining([run('3', '07:00:40')]),
    nights: [{ date, light_sleep: 26_400 }],
  });
  await connect(user, 'training_platform');
  await connect(user, PROVIDER);

  const stored = await user.stored('workout');
  expect(stored).toHaveLength(3);
  expect(distinctWorkouts(stored)).toHaveLength(2);
  expect(trainingSeries(stored).minutes.get(date)).toBe(90);
  expect(
    dailySeries(builtInMetric(user.profileId, 'sleep'), await user.stored('entry')).get(date),
  ).toBe(450);
});
