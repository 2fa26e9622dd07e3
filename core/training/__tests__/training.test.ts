import fc from 'fast-check';
import { expect, test } from 'vitest';

import { distinctWorkouts, trainingSeries } from '@/core/training';
import { metresAt, setOf, workoutOn } from '@/dev/testing/workouts';

const DAY = '2026-05-20';
const at = (time, rest = {}) =>
  workoutOn('p', DAY, { startAt: Date.parse(`${DAY}T${time}Z`), ...rest });

test('one run from two services shows and counts once, as its richer copy', () => {
  const bare = at('07:00:00', { source: 'activity_platform', distanceM: 8950, avgHr: 150 });
  const withLaps = at('07:00:40', {
    source: 'training_platform',
    intervals: Array(9).fill(metresAt(1000, 300)),
  });
  const evening = at('18:00:00');

  expect(distinctWorkouts([bare, withLaps, evening])).toEqual([evening, withLaps]);
  expect(trainingSeries([bare, withLaps, evening])).toEqual({
    minutes: new Map([[DAY, 90]]),
    distanceM: new Map([[DAY, 9000]]),
  });
});

test.each([
  ['70% overlap', at('07:13:30'), 1],
  ['less overlap', at('07:13:31'), 2],
  ['another sport', at('07:00:00', { sport: 'ride' }), 2],
  ['a short piece within it', at('07:05:00', { durationS: 300 }), 2],
])('a second recording with %s', (_name, other, count) => {
  expect(distinctWorkouts([at('07:00:00'), other])).toHaveLength(count);
});

test('a logged gym session wins over the watch’s guesses at it', () => {
  const watch = at('07:00:00', {
    sets: [setOf(null, 4, 10), setOf('Row', 14, 8)],
    avgHr: 110,
    hrZonesS: [9, 0, 0, 0, 0],
  });
  const logged = at('07:01:00', { source: 'strength_logger', sets: [setOf('Squat', 100, 5)] });
  expect(distinctWorkouts([watch, logged])).toEqual([logged]);
});

test('a day without a distance is absent from that series, not zero', () => {
  expect(trainingSeries([at('07:00:00', { sport: 'yoga' })]).distanceM.size).toBe(0);
});

test('every device picks the same copies, whatever order it holds them in', () => {
  const all = ['07:00:00', '07:00:00', '07:04:00', '07:20:00', '07:31:00', '18:00:00'].map((time) =>
    at(time),
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(all, { minLength: all.length }), (shuffled) => {
      expect(distinctWorkouts(shuffled)).toEqual(distinctWorkouts(all));
    }),
    { seed: 5 },
  );
});
