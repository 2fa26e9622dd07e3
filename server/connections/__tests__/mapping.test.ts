import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { hevyWorkout } from '@/dev/providers/sample/hevy';
import { intervalsActivity, plannedTrackSession } from '@/dev/providers/sample/intervals';
import { steadyRun } from '@/dev/providers/sample/life';
import { polarExercise } from '@/dev/providers/sample/polar';
import { mapEvent, mapMeasurements } from '@/server/connections/hevy/mappers';
import { mapActivity } from '@/server/connections/intervals/activities';
import { plannedSteps } from '@/server/connections/intervals/plan';
import { mapWellness } from '@/server/connections/intervals/wellness';
import { mapDailyActivity, mapExercise, mapNight } from '@/server/connections/polar/mappers';
import type { Finding } from '@/server/connections/provider';

type LapSize = [durationS: number, distanceM: number];

/** The fast end of each lap's target, when laps are run to a plan. */
function targets(sizes: LapSize[], steps: object[]) {
  const laps = sizes.map(([durationS, distanceM]) => ({ durationS, distanceM, avgHr: 150 }));
  const activity = intervalsActivity({ id: '1', start: '2026-06-10T07:00:00', laps });
  const [found] = mapActivity(activity, { workout_doc: { steps } }, 'UTC');
  return (
    found?.kind === 'workout' &&
    found.workout.intervals!.map(({ target }) => target?.fastSPerKm ?? 0)
  );
}

const at = (value: number) => ({ units: 'secs/km', value });

describe('a plan’s targets', () => {
  const threeByOneKm = [
    { distance: 2000, warmup: true },
    {
      reps: 3,
      duration: 1080,
      steps: [
        { distance: 1000, pace: at(240) },
        { duration: 120, intensity: 'rest' },
      ],
    },
    { distance: 1000, cooldown: true },
  ];
  const [easy, rep, jog, blip]: LapSize[] = [
    [360, 1000],
    [243, 1004],
    [120, 280],
    [3, 8],
  ];

  test('go to the reps, past automatic laps and double presses', () => {
    expect(targets([easy, easy, rep, jog, rep, blip, jog, rep, jog, easy], threeByOneKm)).toEqual([
      0,
      0,
      240,
      0,
      240,
      expect.any(Number),
      0,
      240,
      0,
      0,
    ]);
  });

  test('survive a long rest, and a skipped rep does not become the jog home', () => {
    expect(targets([easy, easy, rep, [200, 300], rep, jog, rep, jog, easy], threeByOneKm)).toEqual([
      0, 0, 240, 0, 240, 0, 240, 0, 0,
    ]);
    expect(targets([easy, easy, rep, jog, rep, jog, easy, easy], threeByOneKm)).toEqual([
      0, 0, 240, 0, 240, 0, 0, 0,
    ]);
  });

  test('are left out when the run did not follow the plan', () => {
    expect(targets(Array(9).fill([280, 1000]), threeByOneKm)).toEqual(Array(9).fill(0));
  });

  test('cover every kilometre of one long step', () => {
    expect(targets([easy, easy, easy], [{ distance: 3000, pace: at(350) }])).toEqual([
      350, 350, 350,
    ]);
  });

  test.each([
    ['a range in either order', { pace: { units: 'secs/km', start: 250, end: 240 } }, [240, 250]],
    [
      'that day’s threshold',
      { pace: { units: '%pace', start: 80, end: 100 }, _pace: { value: 9 } },
      [200, 250],
    ],
    ['a zone', { pace: { units: 'pace_zone', value: 3 }, _pace: { start: 4, end: 5 } }, [200, 250]],
  ])('are read from %s', (_name, step, [fastSPerKm, slowSPerKm]) => {
    expect(plannedSteps({ workout_doc: { steps: [step] } }, 5)).toMatchObject([
      { target: { fastSPerKm, slowSPerKm } },
    ]);
  });

  test('are bounded, however repeats are nested', () => {
    const repeat = (step: object) => ({ reps: 200, steps: [step] });
    const steps = [repeat(repeat(repeat(repeat({ duration: 60 }))))];
    expect(plannedSteps({ workout_doc: { steps } }, null)).toHaveLength(200);
  });
});

const date = '2026-06-10';
const { activity, event } = plannedTrackSession(date);

test.each<[string, object, (record: unknown) => Finding[]]>([
  ['an activity', activity, (record) => mapActivity(record, event, 'UTC')],
  ['a plan', event, (record) => mapActivity(activity, record, 'UTC')],
  ['a wellness day', { id: date, sleepSecs: 1, hrv: 1 }, mapWellness],
  ['an exercise', polarExercise(steadyRun(date, 2)), mapExercise],
  ['a night', { date, light_sleep: 1 }, mapNight],
  ['a day of steps', { start_time: `${date}T00:00:00`, steps: 1 }, mapDailyActivity],
  [
    'a gym session',
    hevyWorkout(date),
    (workout) => mapEvent({ type: 'updated', workout }, new Set(), 'UTC'),
  ],
  ['measurements', { date, waist: 80 }, mapMeasurements],
])('anything in place of %s or one of its fields is mapped or counted', (_name, sound, map) => {
  const damaged = fc
    .tuple(fc.constantFrom(...Object.keys(sound)), fc.jsonValue())
    .map(([field, value]) => ({ ...sound, [field]: value }));
  fc.assert(
    fc.property(fc.oneof(damaged, fc.jsonValue()), (record) => {
      expect(map(record)).not.toEqual([]);
    }),
    { seed: 7, numRuns: 300 },
  );
});
