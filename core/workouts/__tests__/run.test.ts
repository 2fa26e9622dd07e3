import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  breakDownRun,
  clockText,
  foldZones,
  offTarget,
  paceFrom,
  parsePace,
  stretchOf,
  zonesOf,
  type IntervalRun,
  type SteadyRun,
} from '@/core/workouts';
import { lapOf, metresAt, secondsAt, workoutOn } from '@/dev/testing/workouts';

const band = (fastSPerKm, slowSPerKm = fastSPerKm) => ({ fastSPerKm, slowSPerKm });
const intervals = (laps, own?) => breakDownRun(laps.flat(2), own) as IntervalRun;
const steady = (laps, own?) => breakDownRun(laps, own) as SteadyRun;
const session = (reps, rest) => [
  secondsAt(600, 360),
  reps.map((rep) => [rep, rest].flat()),
  secondsAt(600, 375),
];

describe('pace', () => {
  test('is total time over total distance', () => {
    expect(clockText(stretchOf([metresAt(1000, 240), metresAt(400, 360)]).paceSPerKm!)).toBe(
      '4:34',
    );
  });

  test('is judged against a band, in the seconds that are shown', () => {
    const judged = [254, 250.4, 245, 239.6, 237].map((pace) => offTarget(pace, band(240, 250)));
    expect(judged).toEqual([4, 0, 0, 0, -3]);
    const perMile = (seconds) => paceFrom('imperial', seconds);
    expect(offTarget(perMile(400.4), band(perMile(400)), 'imperial')).toBe(0);
    expect(offTarget(perMile(401), band(perMile(400)), 'imperial')).toBe(perMile(1));
  });

  test('never reads 4:60', () =>
    expect([299.6, 3599.7].map(clockText)).toEqual(['5:00', '1:00:00']));

  test.each([
    ['4:05', 245],
    [' 4.05 ', 245],
    ['4,05', 245],
    ['4\'05"', 245],
    ['405', 245],
    ['04:05', 245],
    ['1030', 630],
    ['4', 240],
    ['10', 600],
    ['4.5', null],
    ['4:75', null],
    ['-4:05', null],
    ['fast', null],
    ['', null],
  ])('typed as %j is %j seconds', (text, seconds) => expect(parsePace(text)).toBe(seconds));

  test('reads back as it is written', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 3599 }),
        (seconds) => parsePace(clockText(seconds)) === seconds,
      ),
      { seed: 5 },
    );
  });
});

describe('an interval run', () => {
  test('with every lap called work still has four reps, each judged against the target', () => {
    const jog = secondsAt(120, 420);
    const laps = [
      secondsAt(600, 360),
      ...[238, 240, 242].flatMap((pace) => [secondsAt(240, pace), jog]),
      secondsAt(240, 250),
      secondsAt(600, 375),
    ];
    const run = intervals(
      laps.map((lap) => ({ ...lap, kind: 'work' })),
      band(240),
    );

    expect(run.reps.map((rep) => rep.offTargetSPerKm)).toEqual([-2, 0, 2, 10]);
    expect(clockText(run.work.paceSPerKm!)).toBe('4:02');
    expect(run.target).toEqual({ from: 'person', band: band(240), hit: 1, of: 4 });
    expect(run.pacing).toEqual({
      reps: 4,
      spreadSPerKm: expect.closeTo(12),
      fadeSPerKm: expect.closeTo(6.9, 1),
    });
    expect(run.segments.filter((segment) => segment.target)).toHaveLength(4);
  });

  test('follows a plan even where the paces show no contrast', () => {
    const hill = secondsAt(60, 340, { kind: 'work', target: band(330, 345) });
    const laps = [
      secondsAt(600, 335, { kind: 'warmup' }),
      hill,
      secondsAt(10, 340, { kind: 'recovery' }),
      hill,
      lapOf(3, 9, { kind: 'work' }),
    ];
    expect(intervals(laps)).toMatchObject({
      planned: true,
      target: { from: 'plan', hit: 2, of: 2 },
    });
    expect(intervals(laps, band(300)).target).toMatchObject({ from: 'person', hit: 0, of: 2 });
  });

  test('counts ten-second sprints that a plan repeats', () => {
    const sprint = [lapOf(10, 55, { kind: 'work' }), secondsAt(110, 700, { kind: 'recovery' })];
    expect(intervals([sprint, sprint, sprint, lapOf(2, 6, { kind: 'work' })]).reps).toHaveLength(3);
  });

  test('sees through a plan whose jogs are called work', () => {
    const reps = [1, 2, 3].map(() => [
      metresAt(800, 240, { kind: 'work', target: band(235, 245) }),
      secondsAt(90, 420, { kind: 'work', target: band(400, 440) }),
    ]);
    const run = intervals([secondsAt(600, 360, { kind: 'warmup' }), reps]);
    expect(run.target).toEqual({ from: 'plan', band: band(235, 245), hit: 3, of: 3 });
  });

  test('joins the automatic laps of a long rep, and invents no target or heart rate', () => {
    const rep = [metresAt(1000, 250), metresAt(1000, 246), lapOf(1, 3)];
    const run = intervals(session([rep, rep, rep], secondsAt(120, 450)));
    expect(run.reps.map((one) => [one.distanceM, one.paceSPerKm])).toEqual(
      Array(3).fill([2000, 248]),
    );
    expect(run).toMatchObject({
      target: null,
      work: { avgHr: null },
      recoveries: { avgHr: null, hrDrop: null },
    });
  });

  test('tells how far the heart rate fell in the recoveries', () => {
    const reps = [176, 180].map((maxHr) => metresAt(1000, 250, { avgHr: 168, maxHr }));
    const run = intervals(session(reps, secondsAt(90, 450, { avgHr: 150, minHr: 138 })));
    expect(run.recoveries).toEqual({ avgHr: 150, hrDrop: 40 });
  });

  test('does not call a change of rep length a fade', () => {
    const reps = [
      metresAt(400, 200),
      metresAt(400, 200),
      ...[240, 241, 243].map((pace) => metresAt(1600, pace)),
    ];
    expect(intervals(session(reps, secondsAt(90, 450))).pacing).toEqual({
      reps: 5,
      spreadSPerKm: expect.closeTo(3),
      fadeSPerKm: expect.closeTo(2.4),
    });
  });

  test.each([
    [
      'metres, though measured a little long',
      [lapOf(84, 407), lapOf(86, 411), lapOf(83, 398)],
      { unit: 'm', value: 400 },
    ],
    [
      'time, though close to a kilometre',
      [238, 240, 243].map((pace) => secondsAt(240, pace)),
      { unit: 's', value: 240 },
    ],
    [
      'miles',
      [245, 247, 250].map((pace) => metresAt(1609.34, pace)),
      { unit: 'm', value: 1609.344 },
    ],
  ])('is described in %s', (_name, reps, length) => {
    expect(intervals(session(reps, secondsAt(60, 470))).shape).toEqual({
      sets: [{ count: 3, length }],
      rest: { unit: 's', value: 60 },
    });
  });
});

describe('a steady run', () => {
  test('drifts 5.7% at the same pace with 150 and then 159 beats', () => {
    const run = steady([150, 150, 159, 159].map((avgHr) => metresAt(1000, 300, { avgHr })));
    expect(run.driftPct).toBeCloseTo(5.7, 1);
  });

  test('shares its middle split between the halves, and has no drift without a heart rate', () => {
    const run = steady([320, 310, 300].map((pace) => metresAt(1000, pace)));
    expect(run.halves?.map((half) => [half.distanceM, half.durationS])).toEqual([
      [1500, 475],
      [1500, 455],
    ]);
    expect(run.driftPct).toBeNull();
  });

  test('has no halves when one lap is nearly all of it', () => {
    expect(steady([metresAt(8000, 300), metresAt(200, 310)]).halves).toBeNull();
  });

  test('stays steady when a plan of one step calls every kilometre work', () => {
    const run = steady(
      [300, 304, 315].map((pace) => metresAt(1000, pace, { kind: 'work', target: band(295, 310) })),
    );
    expect(run).toMatchObject({ type: 'steady', target: { hit: 2, of: 3 } });
  });
});

describe('zones', () => {
  test('seven fold into five and lose no time', () => {
    expect(foldZones([600, 600, 300, 300, 120, 60, 20])).toEqual([600, 600, 300, 300, 200]);
    expect(foldZones([60, 30, 10])).toEqual([60, 30, 10, 0, 0]);
    expect(foldZones([0, 0, 0, 0, 0])).toBeNull();
  });

  test('time below zone 1 stands apart', () => {
    const zones = zonesOf(
      workoutOn('p', '2026-05-01', {
        belowZonesS: 100,
        hrZonesS: [300, 0, 0, 0, 0],
        hrZoneFloors: [100, 120, 140, 160, 175],
      }),
    );
    expect(zones?.slice(0, 2)).toEqual([
      { zone: 0, seconds: 100, share: 0.25, fromBpm: null, toBpm: 99 },
      { zone: 1, seconds: 300, share: 0.75, fromBpm: 100, toBpm: 119 },
    ]);
    expect(zones?.at(-1)).toMatchObject({ zone: 5, fromBpm: 175, toBpm: null });
  });
});
