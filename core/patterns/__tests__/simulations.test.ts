import { describe, expect, test } from 'vitest';

import { findPatterns, JOURNAL_DISCOVERY_RATE, OVERLAY_DISCOVERY_RATE } from '@/core/patterns';
import { seededRandom, type Random } from '@/dev/demo/random';

import { daily, noise, related } from './series';

const TRIALS = 500;

function remembering(values: readonly number[], memory: number) {
  let level = 0;
  return values.map((value) => (level = memory * level + value));
}

/** Ways in which two unrelated series come to look alike. */
const UNRELATED: Record<string, (random: Random, days: number) => (number | null)[]> = {
  noise,
  autocorrelation: (random, days) => remembering(noise(random, days), 0.7),
  drift: (random, days) => noise(random, days).map((value, day) => value + (4 * day) / days),
  'random walks': (random, days) => remembering(noise(random, days), 1),
  'a shared weekend rhythm': (random, days) =>
    noise(random, days).map((value, day) => value + (day % 7 < 2 ? 2 : 0)),
  'ratings with blank days': (random, days) =>
    noise(random, days).map((value) => (random.chance(0.1) ? null : Math.round(3 + value))),
};

function shareOfTrials(seed: string, trial: (random: Random) => boolean, trials = TRIALS) {
  const random = seededRandom(seed);
  return Array.from({ length: trials }).filter(() => trial(random)).length / trials;
}

describe.each(Object.entries(UNRELATED))('under %s', (name, simulate) => {
  test.each([28, 84, 365])(
    'unrelated pairs of %i days get a reading at most 1 time in 20',
    (days) => {
      const share = shareOfTrials(`${name}/${days}`, (random) => {
        const pair = { a: daily(simulate(random, days)), b: daily(simulate(random, days)) };
        return findPatterns(pair, OVERLAY_DISCOVERY_RATE).length > 0;
      });
      expect(share).toBeLessThanOrEqual(0.05);
    },
  );
});

test('at most 5% of journals of 15 unrelated metrics show any pattern', () => {
  const kinds = Object.values(UNRELATED);
  const showsPattern = (random: Random) => {
    const journal = Array.from({ length: 15 }, (_, metric) => [
      metric,
      daily(kinds[metric % kinds.length](random, 180)),
    ]);
    return findPatterns(Object.fromEntries(journal), JOURNAL_DISCOVERY_RATE).length > 0;
  };
  const share = shareOfTrials('journals', showsPattern, 100);
  expect(share).toBeLessThanOrEqual(0.05);
});

test.each([0, 1])('12 weeks correlated 0.5 at lag %i are found at least 85 times in 100', (lag) => {
  const share = shareOfTrials(`related/${lag}`, (random) => {
    const values = noise(random, 84 + lag);
    const pair = {
      a: daily(values.slice(lag)),
      b: daily(related(random, values, 0.5).slice(0, 84)),
    };
    return findPatterns(pair, OVERLAY_DISCOVERY_RATE).some(
      ({ a, lagDays, strength }) => a === 'a' && lagDays === lag && strength > 0,
    );
  });
  expect(share).toBeGreaterThanOrEqual(0.85);
});
