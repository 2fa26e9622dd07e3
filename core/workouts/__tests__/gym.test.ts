import { expect, test } from 'vitest';

import { breakDownGym, estimateOneRepMax } from '@/core/workouts';
import { setOf } from '@/dev/testing/workouts';

test('one-rep max is Epley’s, up to 12 reps', () => {
  expect(estimateOneRepMax(100, 5)).toBeCloseTo(116.7, 1);
  expect(estimateOneRepMax(100, 1)).toBe(100);
  expect(estimateOneRepMax(100, 12)).toBe(140);
  expect([estimateOneRepMax(100, 13), estimateOneRepMax(100, 0), estimateOneRepMax(0, 5)]).toEqual([
    null,
    null,
    null,
  ]);
});

test('volume leaves out warm-ups and assistance', () => {
  const session = breakDownGym([
    setOf('Squat', 60, 8, { warmup: true }),
    setOf('Squat', 100, 5),
    setOf('Dip', 30, 8, { assisted: true }),
    setOf('Squat', 105, 3),
    setOf('Dip', 20, 6, { assisted: true }),
  ]);
  expect(session).toMatchObject({ volumeKg: 815, workingSets: 4 });
  expect(session.exercises).toMatchObject([
    { name: 'Squat', bestSet: { weightKg: 100 }, heaviestKg: 105, records: [], lastTime: null },
    { name: 'Dip', volumeKg: null, oneRepMaxKg: null, bestSet: { weightKg: 20 } },
  ]);
});

test('the change is from last time, and a record has to beat every time', () => {
  const { exercises } = breakDownGym(
    [setOf('Squat', 100, 5), setOf('Pull-up', null, 11)],
    [
      { date: '2026-05-10', sets: [setOf('Squat', 40, 10, { warmup: true })] },
      { date: '2026-05-08', sets: [setOf('squat ', 90, 5), setOf('Pull-up', null, 9)] },
      { date: '2025-01-08', sets: [setOf('Squat', 110, 1)] },
    ],
  );
  expect(exercises).toMatchObject([
    {
      lastTime: { date: '2026-05-08' },
      change: { volumeKg: 50, heaviestKg: 10 },
      records: ['oneRepMaxKg', 'volumeKg'],
    },
    { change: { mostReps: 2, volumeKg: null }, records: ['mostReps'] },
  ]);
});

test('a failed attempt, a rounding of pounds and an unnamed set are no records', () => {
  const { exercises } = breakDownGym(
    [
      setOf('Bench', 102.0625, 10),
      setOf('Bench', 102.0625, 10),
      setOf('Bench', 140, 0),
      setOf(null, 50, 10),
    ],
    [
      {
        date: '2026-05-08',
        sets: [setOf('Bench', 102.058, 10), setOf('Bench', 102.058, 10), setOf(null, 5, 10)],
      },
    ],
  );
  expect(exercises.map((exercise) => exercise.records)).toEqual([[], []]);
});
