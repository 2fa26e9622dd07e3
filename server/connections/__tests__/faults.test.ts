import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/core/dates';
import { connect, storedLink, syncNow } from '@/dev/providers/connect';
import type { Fault } from '@/dev/providers/provider-server';
import { hevyWorkout } from '@/dev/providers/sample/hevy';
import { intervalsActivity } from '@/dev/providers/sample/intervals';
import { steadyRun } from '@/dev/providers/sample/life';
import { polarExercise } from '@/dev/providers/sample/polar';

import { daysAgo, testWorld } from './setup';

const world = testWorld();

/** `signUp` returns a function that records one more workout at the provider. */
const CLIENTS = [
  {
    name: 'intervals',
    provider: 'training_platform',
    workoutCall: /activities\/i/,
    signUp() {
      const { data } = world.backend.providers.intervals.signUp();
      return (date: string) => data.activities.push(intervalsActivity(steadyRun(date, 5)));
    },
  },
  {
    name: 'polar',
    provider: 'activity_platform',
    workoutCall: /\/fit/,
    signUp() {
      const { data } = world.backend.providers.polar.signUp();
      return (date: string) => data.exercises.push(polarExercise(steadyRun(date, 5)));
    },
  },
  {
    name: 'hevy',
    provider: 'strength_logger',
    workoutCall: /exercise_templates/,
    signUp() {
      const { data } = world.backend.providers.hevy.signUp();
      return (date: string) => data.workouts.push(hevyWorkout(date));
    },
  },
] as const;

const FAULTS: [string, Omit<Fault, 'on'>, string][] = [
  ['401', { reply: [401, 'InvalidApiKey'] }, 'unauthorized'],
  ['403', { reply: [403, { error: 'Access denied' }] }, 'forbidden'],
  ['429', { reply: [429] }, 'rate_limited'],
  ['500', { reply: [500] }, 'unavailable'],
  ['a redirect', { reply: [302, '', { location: '/elsewhere' }] }, 'unavailable'],
  ['a time-out', { hang: true }, 'unavailable'],
];

describe.each(CLIENTS)('$name', ({ name, provider, workoutCall, signUp }) => {
  test.each(FAULTS)(
    '%s midway keeps the cursor, and the next sync catches up',
    async (_name, fault, problem) => {
      const { backend, user } = world;
      const { faults, requests } = backend.providers[name];
      const train = signUp();
      train(daysAgo(3));
      const { lastSyncAt } = await connect(user, provider);
      const { cursor } = (await storedLink(backend, user, provider))!;

      train(daysAgo(1));
      // Twice, since a 401 is tried again with a fresh token.
      faults.push({ on: workoutCall, ...fault }, { on: workoutCall, ...fault });
      const { settings } = backend.context;
      const usualMs = settings.PROVIDER_TIMEOUT_MS;
      if (fault.hang) settings.PROVIDER_TIMEOUT_MS = 500;
      const failed = await syncNow(user, provider);
      settings.PROVIDER_TIMEOUT_MS = usualMs;
      expect(failed).toMatchObject({ status: 'error', problem, lastSyncAt });
      expect((await storedLink(backend, user, provider))!.cursor).toEqual(cursor);
      expect(requests).not.toContain('GET /elsewhere');

      faults.length = 0;
      world.aheadMs = 6 * MINUTE_MS;
      expect(await syncNow(user, provider)).toMatchObject({ status: 'connected', problem: null });
      expect(await user.stored('workout')).toHaveLength(2);
    },
  );
});

test('no call is made before the time that a 429 names', async () => {
  const { backend, user } = world;
  const { intervals } = backend.providers;
  intervals.signUp();
  intervals.faults.push({ on: /wellness/, reply: [429, '', { 'retry-after': '3600' }] });
  await connect(user, 'training_platform');
  const calls = intervals.requests.length;

  world.aheadMs = 50 * MINUTE_MS;
  await expect(syncNow(user, 'training_platform')).rejects.toMatchObject({ status: 429 });
  expect((await storedLink(backend, user, 'training_platform'))!.dueAt).toBeGreaterThan(
    backend.context.now(),
  );
  expect(intervals.requests).toHaveLength(calls);

  world.aheadMs = 61 * MINUTE_MS;
  expect((await syncNow(user, 'training_platform')).status).toBe('connected');
});

test('a page that is not the API’s reply fails the sync and deletes nothing', async () => {
  const { backend, user } = world;
  const { intervals } = backend.providers;
  intervals.signUp({ activities: [intervalsActivity(steadyRun(daysAgo(1), 5))] });
  await connect(user, 'training_platform');

  intervals.faults.push({ on: /activities\/i/, reply: [200, '<html>Just a moment…</html>'] });
  expect((await syncNow(user, 'training_platform')).problem).toBe('unavailable');
  expect(await user.stored('workout')).toHaveLength(1);
});
