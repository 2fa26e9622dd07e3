import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { classifyLaps } from '@/core/workouts';
import { lapOf, metresAt as m, secondsAt as s } from '@/dev/testing/workouts';

const LETTERS = { warmup: 'u', work: 'W', recovery: 'r', cooldown: 'c', split: '.' };
const kinds = (laps) =>
  classifyLaps(laps.flat(3))
    .map((kind) => LETTERS[kind])
    .join('');
const times = (count, ...laps) => Array.from({ length: count }, () => laps);
const kms = (...paces) => paces.map((pace) => m(1000, pace));
const stand = (seconds) => lapOf(seconds, 0);

describe('interval sessions', () => {
  test.each([
    [
      'reps between a warm-up and a cool-down',
      [s(600, 360), times(3, m(800, 240), s(90, 420)), s(600, 370)],
      'uWrWrWrc',
    ],
    ['no warm-up or cool-down', [times(2, m(1000, 250), s(60, 500)), m(1000, 252)], 'WrWrW'],
    ['two reps and nothing else', [m(2000, 250), s(180, 420), m(2000, 252)], 'WrW'],
    [
      'a pyramid',
      [
        kms(350, 340),
        [
          [200, 185],
          [400, 205],
          [800, 222],
          [1600, 240],
          [800, 222],
          [400, 203],
          [200, 180],
        ].map(([metres, pace]) => [m(metres, pace), m(200, 450)]),
        kms(360),
      ],
      'uuWrWrWrWrWrWrWrc',
    ],
    [
      'a pyramid with standing rests and no warm-up',
      [
        m(200, 185),
        stand(60),
        m(400, 200),
        stand(90),
        m(1600, 240),
        stand(180),
        m(400, 200),
        stand(90),
        m(200, 183),
      ],
      'WrWrWrWrW',
    ],
    [
      'a ladder down',
      [
        s(900, 340),
        [
          [2000, 245],
          [1600, 238],
          [1200, 230],
          [800, 220],
          [400, 200],
        ].map(([metres, pace]) => [m(metres, pace), s(120, 480)]),
        s(600, 360),
      ],
      'uWrWrWrWrWrc',
    ],
    [
      'hills no faster than the warm-up',
      [kms(335, 330), m(640, 330), times(4, s(60, 315), s(95, 490)), kms(345, 350)],
      'uuuWrWrWrWrcc',
    ],
    [
      'steep hills slower than the warm-up',
      [s(900, 330), stand(45), times(4, s(75, 365), s(130, 630)), s(700, 350)],
      'uuWrWrWrWrc',
    ],
    [
      'hills that end at the top',
      [s(700, 335), times(3, s(60, 315), s(95, 490)), s(60, 318), s(600, 345)],
      'uWrWrWrWc',
    ],
    [
      'standing rests',
      [s(720, 340), stand(120), times(3, m(400, 210), stand(60)), s(480, 365)],
      'uuWrWrWrc',
    ],
    [
      'automatic laps inside long reps',
      [kms(350, 345), times(3, kms(250, 247), m(410, 248), s(120, 430)), kms(360)],
      'uuWWWrWWWrWWWrc',
    ],
    [
      'a finishing kick in the scrap after an automatic lap',
      [s(600, 350), times(3, m(1000, 260), m(70, 205), s(90, 430)), s(600, 360)],
      'uWWrWWrWWrc',
    ],
    [
      'floats only a little slower',
      [s(600, 320), times(4, m(1000, 228), m(400, 272)), s(600, 330)],
      'uWrWrWrWrc',
    ],
    [
      'a brisk warm-up straight into the reps',
      [kms(300, 296), times(3, s(360, 270), stand(60)), kms(320)],
      'uuWrWrWrc',
    ],
    [
      'a kilometre on and a kilometre off',
      [kms(340, 335, 250, 330, 252, 335, 249, 340, 345)],
      'uuWrWrWrc',
    ],
    [
      'rests walked and then jogged',
      [s(600, 350), times(2, m(600, 220), s(30, 750), s(90, 400)), m(600, 222), s(600, 360)],
      'uWrrWrrWc',
    ],
    [
      'a jog between two sets',
      [
        s(600, 350),
        times(2, m(400, 205), stand(60)),
        s(240, 365),
        stand(30),
        times(2, m(400, 207), stand(60)),
        s(600, 360),
      ],
      'uWrWrrrWrWrc',
    ],
    [
      'a tempo and then short reps',
      [s(600, 345), s(1200, 255), s(180, 450), times(4, m(200, 185), m(200, 420)), s(600, 360)],
      'uWrWrWrWrWrc',
    ],
    [
      'strides before the main set',
      [
        s(600, 345),
        times(2, s(20, 190), s(40, 480)),
        times(3, m(1000, 245), s(90, 450)),
        s(600, 360),
      ],
      'uuuuuWrWrWrc',
    ],
    [
      'walks before and after the jogs',
      [
        s(240, 680),
        s(700, 335),
        s(80, 800),
        times(3, m(1200, 262), s(100, 700)),
        s(900, 400),
        s(600, 640),
      ],
      'uuuWrWrWrcc',
    ],
    [
      'a last rep that fell apart',
      [s(600, 360), times(3, m(1000, 240), s(90, 450)), m(1000, 290), s(90, 600), s(600, 380)],
      'uWrWrWrWrc',
    ],
    [
      'running and walking by turns',
      [s(300, 660), times(4, s(180, 410), s(90, 680)), s(300, 700)],
      'uWrWrWrWrc',
    ],
    ['one tempo block', [kms(350, 345, 262, 260, 264, 259, 355, 360)], 'uuWWWWcc'],
    [
      'laps of a few seconds',
      [
        lapOf(2, 14),
        s(600, 350),
        m(800, 230),
        s(90, 450),
        lapOf(4, 30),
        m(800, 232),
        s(90, 450),
        m(800, 231),
        lapOf(3, 25),
        s(600, 360),
      ],
      'uuWrrWrWcc',
    ],
  ])('%s', (_name, laps, expected) => expect(kinds(laps)).toBe(expected));
});

describe('runs without intervals', () => {
  test.each([
    ['even kilometres', [kms(310, 305, 298, 312, 301), m(420, 300)]],
    ['one slow kilometre', [kms(300, 302, 298, 301, 430, 299, 303, 300, 297)]],
    ['one slow kilometre of three', [kms(300, 420, 302)]],
    ['two slow kilometres', [kms(300, 302, 298, 400, 299, 303, 300, 410, 297, 301, 300)]],
    [
      'a slow start and a slow kilometre later',
      [kms(385, 300, 302, 298, 301, 400, 299, 303, 300, 298)],
    ],
    ['a slow first and last kilometre', [kms(395, 325, 322, 328, 320, 326, 324, 327, 400)]],
    ['one fast kilometre downhill', [kms(330, 335, 328, 268, 332, 336, 330)]],
    ['a progression', [kms(360, 345, 330, 315, 300, 285, 270, 255)]],
    ['a progression in three gears', [s(900, 370), s(900, 310), s(900, 262)]],
    ['a progression and a jog home', [kms(350, 335, 318, 300, 284, 268, 255, 370)]],
    ['a sprint finish', [kms(310, 305, 308, 304), m(180, 205)]],
    ['a hilly trail', [kms(365, 470, 380, 345, 505, 440, 350, 420, 338, 360, 480)]],
    [
      'two stops at crossings',
      [
        kms(320, 318),
        m(430, 320),
        stand(50),
        kms(322),
        m(260, 318),
        stand(35),
        kms(319, 321, 317, 320),
      ],
    ],
    ['one lap', [m(5000, 300)]],
    ['a treadmill that gave no distance', [times(5, stand(300))]],
  ])('%s', (_name, laps) => expect(kinds(laps)).toMatch(/^\.+$/));
});

const between = (min, max) => fc.integer({ min, max });
const wobbles = fc
  .infiniteStream(fc.noBias(between(-1000, 1000)))
  .map((stream) => (percent) => 1 + (stream.next().value * percent) / 100_000);

/** What a watch that also laps every kilometre records. */
function autoLapped({ durationS, distanceM }) {
  const whole = Math.floor(distanceM / 1000);
  const pace = (durationS / distanceM) * 1000;
  return whole === 0
    ? [lapOf(durationS, distanceM)]
    : [times(whole, m(1000, pace)), m(distanceM % 1000, pace)].flat(2);
}

test('finds every rep of generated sessions, and nothing else', () => {
  const sessions = fc.record({
    easy: between(280, 450),
    workPct: between(62, 82),
    reps: between(2, 14),
    metres: fc.constantFrom(200, 300, 400, 600, 800, 1000, 1200, 1600, 2000, 3000),
    restS: between(30, 240),
    restPct: fc.constantFrom(110, 130, 200, 2000),
    warmupS: between(420, 1200),
    cooldownS: between(360, 1200),
    waitsFirst: fc.boolean(),
    restsLast: fc.boolean(),
    autoLaps: fc.boolean(),
  });
  fc.assert(
    fc.property(sessions, wobbles, (plan, wobble) => {
      const { easy } = plan;
      const rest = () => s(plan.restS, (easy * plan.restPct * wobble(10)) / 100);
      const steps = [
        s(plan.warmupS, easy * wobble(4)),
        plan.waitsFirst ? stand(60) : [],
        ...Array.from({ length: plan.reps }, (_, index) => [
          { ...m(plan.metres, (easy * plan.workPct * wobble(4)) / 100), work: true },
          index < plan.reps - 1 || plan.restsLast ? rest() : [],
        ]),
        s(plan.cooldownS, easy * 1.05 * wobble(4)),
      ].flat(2);
      const laps = steps.flatMap((step) =>
        (plan.autoLaps ? autoLapped(step) : [step]).map((lap) => ({
          ...lap,
          work: 'work' in step && lap.durationS > 0,
        })),
      );
      expect(classifyLaps(laps).map((kind) => kind === 'work')).toEqual(
        laps.map((lap) => lap.work),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('finds no reps in generated steady runs with a slow kilometre', () => {
  fc.assert(
    fc.property(
      between(240, 480),
      between(3, 30),
      between(0, 29),
      between(100, 200),
      wobbles,
      (pace, count, slow, slowPct, wobble) => {
        const laps = Array.from({ length: count }, (_, index) =>
          m(1000, pace * wobble(8) * (index === slow % count ? slowPct / 100 : 1)),
        );
        expect(kinds(laps)).toMatch(/^\.+$/);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});

test('any laps get one kind each, in the order of a session', () => {
  const lap = fc.record({ durationS: between(0, 900), distanceM: between(0, 3000) });
  fc.assert(
    fc.property(fc.array(lap, { maxLength: 30 }), (laps) => {
      expect(kinds(laps)).toHaveLength(laps.length);
      expect(kinds(laps)).toMatch(/^(\.*|u*W[Wr]*c*)$/);
    }),
    { seed: 5, numRuns: 500 },
  );
});
