import { describe, expect, test } from 'vitest';

import { addDays, spanEnding } from '@/core/dates';
import { breakDown, ownTarget } from '@/core/workouts';
import { loggedDays } from '@/dev/testing/records';
import { metresAt, secondsAt, setOf, workoutOn } from '@/dev/testing/workouts';

const DAY = '2026-05-20';
const ago = (days) => addDays(DAY, -days);
const logged = (key, values, last = DAY, profileId = 'p') =>
  loggedDays(profileId, key, last, values).map(({ row }) => row);
const repeats = (date, pace, { count = 4, metres = 1000 } = {}) =>
  workoutOn('p', date, {
    intervals: [
      secondsAt(600, 360),
      ...Array(count)
        .fill([metresAt(metres, pace), secondsAt(90, 450)])
        .flat(),
    ],
  });
const run = repeats(DAY, 251);
const of = (workout, journal = {}) =>
  breakDown(workout, {
    workouts: [workout],
    targets: [],
    entries: [],
    events: [],
    span: spanEnding(DAY, 90),
    ...journal,
  });

describe('that day', () => {
  test('stands against the previous 28 days, without sick days or the day itself', () => {
    const entries = logged('sleep', [900, ...Array(25).fill(480), 700, 700, 700, 390]);
    const events = [{ type: 'illness', startDate: ago(3), endDate: ago(1) }];
    expect(of(run, { entries, events }).day).toMatchObject({
      sleep: {
        value: 390,
        baselineDays: 25,
        baseline: { mean: 480, difference: -90, standing: 'below' },
      },
      ill: false,
    });
  });

  test('needs seven values for a baseline', () => {
    const restingHr = (days) =>
      of(run, { entries: logged('resting_heart_rate', Array(days + 1).fill(50)) }).day.restingHr;
    expect(restingHr(6)).toEqual({ value: 50, baselineDays: 6, baseline: null });
    expect(restingHr(7)?.baseline?.standing).toBe('usual');
  });

  test('claims no rise when the HRV measure changes', () => {
    const earlier = repeats(ago(7), 251);
    const entries = [
      ...logged('hrv_sdnn', Array(14).fill(40), ago(1)),
      ...logged('hrv_rmssd', [70]),
    ];
    const breakdown = of(run, { entries, workouts: [run, earlier] });
    expect(breakdown.day.hrv).toEqual({
      measure: 'hrv_rmssd',
      value: 70,
      baselineDays: 0,
      baseline: null,
    });
    expect(breakdown.earlier).toMatchObject([{ hrvMs: null }]);
  });

  test('has its energy, stress and illness', () => {
    const entries = [...logged('energy', [2]), ...logged('stress', [4])];
    const events = [{ type: 'illness', startDate: DAY, endDate: DAY }];
    expect(of(run, { entries, events }).day).toMatchObject({ energy: 2, stress: 4, ill: true });
  });
});

test('what is missing is named, and is null rather than zero', () => {
  const { missing, overall, zones, outcome } = of(run);
  expect(missing).toEqual(['target', 'heartRate', 'zones', 'sleep', 'hrv', 'restingHr']);
  expect([overall.avgHr, zones, outcome.sleepMin, outcome.onTarget]).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

describe('earlier sessions', () => {
  test('are those of the same shape, each once, and never a later one or its own copy', () => {
    const [same, oneMore] = [repeats(ago(7), 253), repeats(ago(14), 256, { count: 5 })];
    const steady = workoutOn('p', ago(2), { intervals: Array(6).fill(metresAt(1000, 320)) });
    const others = [
      repeats(ago(7), 253),
      repeats(DAY, 251),
      repeats(ago(3), 222, { metres: 400 }),
      steady,
    ];
    const journal = { workouts: [run, same, oneMore, ...others] };
    expect(of(run, journal).earlier.map(({ date }) => date)).toEqual([same.date, oneMore.date]);
    expect(of(same, journal).earlier.map(({ date }) => date)).toEqual([oneMore.date]);
  });

  test('say what went together only from four sessions on well days', () => {
    const sessions = [
      [0, 251, 480],
      [7, 262, 360],
      [14, 253, 500],
      [21, 258, 380],
    ];
    const workouts = sessions.map(([days, pace]) => repeats(ago(days), pace));
    const entries = sessions.flatMap(([days, , sleep]) => logged('sleep', [sleep], ago(days)));
    expect(of(workouts[0], { workouts, entries }).together).toEqual([
      {
        factor: 'sleepMin',
        result: 'paceSPerKm',
        higher: { sessions: 2, factor: 490, result: 252 },
        lower: { sessions: 2, factor: 370, result: 260 },
      },
    ]);
    const events = [{ type: 'illness', startDate: ago(7), endDate: ago(7) }];
    expect(of(workouts[0], { workouts, entries, events }).together).toEqual([]);
    expect(of(workouts[0], { workouts: workouts.slice(0, 3), entries }).together).toEqual([]);
    expect(
      of(workouts[0], { workouts, entries: logged('sleep', Array(30).fill(450)) }).together,
    ).toEqual([]);
  });
});

test('nothing outside the span or of another profile is read', () => {
  const squats = (profileId, date, kg) =>
    workoutOn(profileId, date, { sets: [setOf('Squat', kg, 5)] });
  const gym = squats('p', DAY, 100);
  const breakdown = of(gym, {
    span: spanEnding(DAY, 5),
    workouts: [gym, squats('p', ago(5), 90), squats('other', ago(1), 80)],
    entries: [...logged('sleep', Array(20).fill(450)), ...logged('energy', [5], DAY, 'other')],
  });
  expect(breakdown).toMatchObject({
    earlier: [],
    session: { exercises: [{ lastTime: null }] },
    day: { sleep: { baselineDays: 4, baseline: null }, energy: null },
  });
});

test('a target set on one copy holds when a richer copy arrives', () => {
  const poorer = workoutOn('p', DAY, { source: 'activity_platform', durationS: run.durationS });
  const targets = [ownTarget(poorer, { fastSPerKm: 245, slowSPerKm: 255 })];
  expect(of(run, { workouts: [run, poorer], targets }).outcome.onTarget).toEqual({ hit: 4, of: 4 });
});
