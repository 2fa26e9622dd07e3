import { expect, test } from 'vitest';

import { DAY_MS } from '@/core/dates';
import { builtInMetric } from '@/core/metrics';
import { put } from '@/core/records';
import { ownTarget, sessionOf } from '@/core/workouts';
import { connect, syncNow } from '@/dev/providers/connect';
import {
  intervalsActivity,
  plannedTrackSession,
  sampleIntervals,
  stravaStub,
} from '@/dev/providers/sample/intervals';
import { steadyRun } from '@/dev/providers/sample/life';

import { daysAgo, testWorld } from './setup';

const PROVIDER = 'training_platform';
const world = testWorld();

const run = (days: number, fields?: object) =>
  intervalsActivity(steadyRun(daysAgo(days), 5), fields);
const externalIds = async () =>
  (await world.user.stored('workout')).map(({ externalId }) => externalId).sort();

test('a planned session comes in with its reps, their target and seven zones as five', async () => {
  const { backend, user } = world;
  const { activity, event } = plannedTrackSession(daysAgo(40));
  const zones = {
    icu_hr_zones: [120, 140, 150, 160, 170, 175, 190],
    icu_hr_zone_times: [600, 600, 300, 300, 120, 60, 20],
  };
  backend.providers.intervals.signUp({ activities: [{ ...activity, ...zones }], events: [event] });
  await connect(user, PROVIDER);

  const [workout] = await user.stored('workout');
  expect(workout).toMatchObject({
    sport: 'run',
    date: daysAgo(40),
    deviceName: 'Garmin Forerunner 265',
    hrZonesS: [600, 600, 300, 300, 200],
    hrZoneFloors: [0, 121, 141, 151, 161],
  });
  expect(sessionOf(workout!)).toMatchObject({
    planned: true,
    target: { from: 'plan', band: { fastSPerKm: 255, slowSPerKm: 265 }, of: 5 },
  });
});

test('wellness keeps the two HRV measures apart, and follows revisions', async () => {
  const { backend, user } = world;
  const id = daysAgo(1);
  const day = {
    id,
    sleepSecs: 27_000,
    hrv: 70,
    hrvSDNN: 41.5,
    restingHR: 50,
    tempRestingHR: true,
    steps: 0,
  };
  await user.seed([put('metric', builtInMetric(user.profileId, 'hrv_sdnn'))]);
  backend.providers.intervals.signUp({ wellness: [day] });
  const values = async () =>
    Object.fromEntries(
      (await user.stored('entry')).map((entry) => [entry.externalId!.split('/')[0], entry.value]),
    );

  await connect(user, PROVIDER);
  expect(await values()).toEqual({ sleep: 450, hrv_rmssd: 70, hrv_sdnn: 41.5 });
  const switches = (await user.stored('metric')).map(({ key, enabled }) => [key, enabled]);
  expect(Object.fromEntries(switches)).toEqual({ hrv_rmssd: true, hrv_sdnn: false });

  Object.assign(day, { sleepSecs: 24_480, hrv: null, steps: 5900 });
  await syncNow(user, PROVIDER);
  expect(await values()).toEqual({ sleep: 408, hrv_sdnn: 41.5, steps: 5900 });
});

test('placeholder workout: a Strava stub is explained, and no 0 km run appears', async () => {
  const { backend, user } = world;
  const { data } = backend.providers.intervals.signUp({
    activities: [run(3), run(2), stravaStub('9001', `${daysAgo(1)}T07:00:00`)],
  });
  await connect(user, PROVIDER);

  expect(await syncNow(user, PROVIDER)).toMatchObject({
    status: 'connected',
    withheld: 1,
    unreadable: 0,
  });
  expect((await user.stored('workout')).map(({ distanceM }) => distanceM)).toEqual([5000, 5000]);

  data.activities.pop();
  expect((await syncNow(user, PROVIDER)).withheld).toBe(0);
});

test('malformed records are counted once and stop nothing', async () => {
  const { backend, user } = world;
  const broken = run(2, { id: 'i2', moving_time: 'long' });
  backend.providers.intervals.signUp({
    activities: [
      run(1, { id: 'i1', name: `\0${'🏃'.repeat(300)}`, distance: 'Infinity' }),
      broken,
      run(3, { id: '../../disconnect-app' }),
      run(4, { id: 'i4', moving_time: 1e15 }),
    ],
  });
  await connect(user, PROVIDER);
  expect(await syncNow(user, PROVIDER)).toMatchObject({ status: 'connected', unreadable: 3 });
  expect(await externalIds()).toEqual(['i1']);

  broken.moving_time = 1700;
  expect((await syncNow(user, PROVIDER)).unreadable).toBe(2);
  expect(await externalIds()).toEqual(['i1', 'i2']);
});

test('a deleted activity goes, and one that only grew old stays', async () => {
  const { backend, user } = world;
  const { data } = backend.providers.intervals.signUp({
    activities: [run(13, { id: 'old' }), run(1, { id: 'deleted' })],
  });
  await connect(user, PROVIDER);

  data.activities.pop();
  world.aheadMs = 5 * DAY_MS;
  await syncNow(user, PROVIDER);
  await syncNow(user, PROVIDER);
  expect(await externalIds()).toEqual(['old']);
});

test('a workout moved to another month gets a new id and keeps the person’s target', async () => {
  const { backend, user } = world;
  const { data } = backend.providers.intervals.signUp({ activities: [run(1, { id: 'i1' })] });
  await connect(user, PROVIDER);
  const [before] = await user.stored('workout');
  const band = { fastSPerKm: 330, slowSPerKm: 340 };
  await user.seed([put('workoutTarget', ownTarget(before!, band))]);

  data.activities = [run(45, { id: 'i1' })];
  await syncNow(user, PROVIDER);
  const after = await user.stored('workout');
  expect(after).toMatchObject([{ externalId: 'i1', date: daysAgo(45) }]);
  expect(after[0]!.id).not.toBe(before!.id);
  expect(await user.stored('workoutTarget')).toMatchObject([{ workoutId: after[0]!.id, ...band }]);
});

test('a long history that fails midway goes on from where it stopped', async () => {
  const { backend, user } = world;
  const { intervals } = backend.providers;
  intervals.signUp({ activities: Array.from({ length: 120 }, (_, index) => run(20 + index * 3)) });
  intervals.faults.push({ on: /activities\/i/, after: 2, reply: [500] });
  await connect(user, PROVIDER);
  expect(await externalIds()).toHaveLength(100);

  intervals.requests.length = 0;
  await syncNow(user, PROVIDER);
  expect(await externalIds()).toHaveLength(120);
  expect(intervals.requests.filter((line) => line.includes('intervals=true'))).toHaveLength(1);
});

test('what was unticked on the consent page is not asked for', async () => {
  const { backend, user } = world;
  backend.providers.intervals.signUp({ ...sampleIntervals(), scope: 'ACTIVITY:READ' });

  expect(await connect(user, PROVIDER)).toMatchObject({ status: 'connected', partialAccess: true });
  expect((await externalIds()).length).toBeGreaterThan(10);
  expect(await user.stored('entry')).toEqual([]);
});

test('connecting another athlete revokes the first and removes nothing of theirs', async () => {
  const { backend, user } = world;
  const { intervals } = backend.providers;
  const first = intervals.signUp({
    activities: [run(2, { id: 'a' })],
    wellness: [{ id: daysAgo(2), hrv: 60 }],
  });
  await connect(user, PROVIDER);
  await connect(user, PROVIDER);
  expect(first.wasRevoked()).toBe(false);

  intervals.signUp({ activities: [run(1, { id: 'b' })], wellness: [{ id: daysAgo(2) }] });
  await connect(user, PROVIDER);
  await syncNow(user, PROVIDER);
  expect(first.wasRevoked()).toBe(true);
  expect(await externalIds()).toEqual(['a', 'b']);
  expect(await user.stored('entry')).toMatchObject([{ value: 60 }]);
});
