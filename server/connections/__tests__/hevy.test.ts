import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/core/dates';
import { afterSync, connect, syncNow } from '@/dev/providers/connect';
import { hevyWorkout } from '@/dev/providers/sample/hevy';
import { syncConnection } from '@/server/connections/sync-connection';

import { daysAgo, testWorld } from './setup';

const PROVIDER = 'strength_logger';
const world = testWorld();

const history = (length: number) =>
  Array.from({ length }, (_, index) => hevyWorkout(daysAgo(index + 2)));
const justNow = () => new Date().toISOString();
const callsTo = (path: string) =>
  world.backend.providers.hevy.requests.filter((line) => line.includes(path));

test('sets come in with warm-ups and assistance marked', async () => {
  const { backend, user } = world;
  backend.providers.hevy.signUp({ workouts: history(1) });
  await connect(user, PROVIDER);

  const [workout] = await user.stored('workout');
  expect(workout).toMatchObject({ sport: 'strength', title: 'Evening lift', durationS: 2700 });
  expect(workout!.sets!.filter(({ warmup }) => warmup)).toMatchObject([
    { exercise: 'Romanian Deadlift (Barbell)', weightKg: 20, assisted: false },
    { exercise: 'Overhead Press (Barbell)', weightKg: 20, assisted: false },
    { exercise: 'Chin Up (Assisted)', weightKg: 20, assisted: true },
  ]);
  expect(workout!.sets).toHaveLength(12);
});

test('every page is read, and later edits and deletions follow', async () => {
  const { backend, user } = world;
  const { data } = backend.providers.hevy.signUp({ workouts: history(25) });
  await connect(user, PROVIDER);
  expect(await user.stored('workout')).toHaveLength(25);
  expect(callsTo('/events')).toHaveLength(3);

  Object.assign(data.workouts[20]!, { title: 'Renamed', updated_at: justNow() });
  data.deleted.push(
    { id: String(data.workouts.pop()!.id), deleted_at: justNow() },
    { id: 'never-imported', deleted_at: justNow() },
  );
  await syncNow(user, PROVIDER);
  const titles = (await user.stored('workout')).map(({ title }) => title);
  expect(titles).toHaveLength(24);
  expect(titles).toContain('Renamed');
  expect(callsTo('/events')).toHaveLength(4);
});

test('an import that stops between pages misses nothing that changes meanwhile', async () => {
  const { backend, user } = world;
  const { hevy } = backend.providers;
  const { data } = hevy.signUp({ workouts: history(35) });
  hevy.faults.push({ on: /events.*page=3/, reply: [500] });
  await connect(user, PROVIDER);
  expect(await user.stored('workout')).toHaveLength(20);

  data.workouts[30]!.updated_at = justNow();
  data.workouts.push(hevyWorkout(daysAgo(1)));
  await syncNow(user, PROVIDER);
  expect(await user.stored('workout')).toHaveLength(36);
});

test.each([false, true])(
  'an empty account syncs cleanly (older reply shapes: %s)',
  async (oldShapes) => {
    const { backend, user } = world;
    backend.providers.hevy.signUp({ oldShapes });
    expect(await connect(user, PROVIDER)).toMatchObject({ status: 'connected', unreadable: 0 });
  },
);

test.each([false, true])(
  'a list may shrink while it is paged (older reply shapes: %s)',
  async (oldShapes) => {
    const { backend, user } = world;
    const { hevy } = backend.providers;
    const measurements = Array.from({ length: 11 }, (_, days) => ({
      date: daysAgo(days),
      waist: 80,
    }));
    hevy.signUp({ oldShapes, measurements });
    hevy.faults.push({ on: /body_measurements/, meanwhile: async () => measurements.pop() });

    expect((await connect(user, PROVIDER)).status).toBe('connected');
    expect(await user.stored('measurement')).toHaveLength(10);
  },
);

test('a workout is dated where the person is, and keeps that date when they move', async () => {
  const { backend, user } = world;
  const workout = hevyWorkout(daysAgo(2), {
    start_time: '2026-06-09T20:00:00+00:00',
    end_time: '2026-06-09T21:00:00+00:00',
  });
  backend.providers.hevy.signUp({ workouts: [workout] });
  await connect(user, PROVIDER, 'Pacific/Auckland');

  Object.assign(workout, { title: 'Renamed', updated_at: justNow() });
  await syncNow(user, PROVIDER, 'Europe/Berlin');
  expect(await user.stored('workout')).toMatchObject([{ title: 'Renamed', date: '2026-06-10' }]);
});

test('body measurements come in clean, and recent ones follow edits and deletions', async () => {
  const { backend, user } = world;
  const { data } = backend.providers.hevy.signUp({
    measurements: [
      { date: daysAgo(1), weight_kg: 80.50000000000045, waist: 84, fat_percent: 900 },
      { date: daysAgo(2), left_bicep_cm: 35 },
      { date: daysAgo(90), hips: 99 },
    ],
  });
  const readings = async () =>
    (await user.stored('measurement'))
      .map(({ type, value, unit }) => `${type} ${value} ${unit}`)
      .sort();

  expect((await connect(user, PROVIDER)).unreadable).toBe(1);
  expect(await readings()).toEqual([
    'arm_left 35 cm',
    'hips 99 cm',
    'waist 84 cm',
    'weight 80.5 kg',
  ]);

  data.measurements.splice(0, 2, { date: daysAgo(1), weight_kg: 80.1 });
  expect((await syncNow(user, PROVIDER)).unreadable).toBe(0);
  expect(await readings()).toEqual(['hips 99 cm', 'weight 80.1 kg']);
});

test('an expired token is refreshed once, however many syncs want it', async () => {
  const { backend, user } = world;
  const lifter = backend.providers.hevy.signUp();
  const { id } = await connect(user, PROVIDER);

  for (const refreshes of [1, 2]) {
    world.aheadMs += 100 * MINUTE_MS;
    lifter.endTokens('access');
    await Promise.all(Array.from({ length: 5 }, () => syncConnection(backend.context, id)));
    expect(callsTo('/api/token')).toHaveLength(1 + refreshes);
    expect((await afterSync(user, PROVIDER)).status).toBe('connected');
  }
});

test('a rotated token is kept even if the sync then fails, and a revoked one asks to reconnect', async () => {
  const { backend, user } = world;
  const { hevy } = backend.providers;
  const lifter = hevy.signUp();
  await connect(user, PROVIDER);

  lifter.endTokens('access');
  hevy.faults.push({ on: /events/, after: 1, reply: [500] });
  expect((await syncNow(user, PROVIDER)).problem).toBe('unavailable');

  lifter.endTokens('access');
  expect((await syncNow(user, PROVIDER)).problem).toBeNull();

  lifter.endTokens('access');
  lifter.endTokens('refresh');
  expect((await syncNow(user, PROVIDER)).problem).toBe('unauthorized');
  expect((await connect(user, PROVIDER)).problem).toBeNull();
});
