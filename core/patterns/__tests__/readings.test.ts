import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findPatterns, readPairs, strongestPatterns } from '@/core/patterns';
import { seededRandom } from '@/dev/demo/random';

import { daily, noise, related } from './series';

test('five days that rise together are too few for a reading', () => {
  const rising = daily([1, 2, 3, 4, 5]);
  expect(readPairs({ sleep: rising, mood: rising })).toEqual([
    { a: 'sleep', b: 'mood', state: 'tooFewDays', days: 5 },
  ]);
});

test('enough days without a pattern, and a series that never varies, each say so', () => {
  const random = seededRandom('states');
  const overlay = {
    sleep: daily(noise(random, 60)),
    mood: daily(noise(random, 60)),
    water: daily(Array(60).fill(2)),
  };
  expect(readPairs(overlay)).toMatchObject([
    { a: 'sleep', b: 'mood', state: 'unclear', days: 60 },
    { a: 'sleep', b: 'water', state: 'tooSteady', steady: 'water' },
    { a: 'mood', b: 'water', state: 'tooSteady', steady: 'water' },
  ]);
});

test('a next-day pattern names what came first, with plain averages as its evidence', () => {
  const random = seededRandom('drinks');
  const drinks = Array.from({ length: 90 }, () => (random.chance(0.3) ? 2 : 0));
  const hrv = [null, ...drinks.map((count) => (count > 0 ? 45 : 60))];
  const evenings = drinks.filter(Boolean).length;

  const [pattern] = findPatterns({ hrv: daily(hrv), drinks: daily(drinks) }, 0.03);
  expect(pattern).toEqual({
    a: 'drinks',
    b: 'hrv',
    lagDays: 1,
    strength: expect.closeTo(-1),
    days: 90,
    evidence: {
      threshold: 2,
      higher: { mean: 45, days: evenings },
      lower: { mean: 60, days: 90 - evenings },
    },
  });
});

test('a pattern is withheld when the plain averages point the other way', () => {
  const wobble = noise(seededRandom('wobble'), 120);
  const drifting = (slope: number) => daily(wobble.map((value, day) => value + slope * day));
  expect(findPatterns({ a: drifting(0.1), b: drifting(0.1) }, 0.03)[0]?.lagDays).toBe(0);
  expect(findPatterns({ a: drifting(0.1), b: drifting(-0.1) }, 0.03)).toEqual([]);
});

test("a journal's patterns come strongest first, one for each pair", () => {
  const random = seededRandom('journal');
  const [sleep, stress, water] = [1, 2, 3].map(() => noise(random, 300));
  const journal = {
    sleep: daily(sleep),
    energy: daily(related(random, sleep, 0.5)),
    stress: daily(stress),
    mood: daily(stress.map((value, day) => -value - 0.6 * (stress[day - 1] ?? 0))),
    water: daily(water),
  };
  expect([...strongestPatterns(journal)]).toMatchObject([
    { a: 'stress', b: 'mood', lagDays: 0 },
    { a: 'sleep', b: 'energy', lagDays: 0 },
  ]);
});

test('any values, in any order of dates, give finite figures or no pattern', () => {
  const values = fc.array(fc.option(fc.integer({ min: 0, max: 3 })), {
    maxLength: 90,
    size: 'max',
  });
  fc.assert(
    fc.property(values, values, (a, b) => {
      const patterns = findPatterns({ a: daily(a), b: daily(b) }, 1);
      for (const { strength, days } of patterns) {
        expect(Math.abs(strength)).toBeLessThan(1.000001);
        expect(days).toBeGreaterThanOrEqual(21);
      }
      expect(findPatterns({ a: new Map([...daily(a)].reverse()), b: daily(b) }, 1)).toEqual(
        patterns,
      );
    }),
    { seed: 1 },
  );
});
