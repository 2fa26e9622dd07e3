import { pbkdf2Sync } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/core/dates';
import { hashPin, pinMatches, pinWaitMs } from '@/core/profiles';

test('a hash matches its own PIN and no other', () => {
  const pins = fc.nat(9999).map((value) => String(value).padStart(4, '0'));
  fc.assert(
    fc.property(pins, pins, fc.uuid(), (pin, guess, salt) => {
      const pinHash = hashPin(pin, salt);
      expect(pinMatches(pin, pinHash)).toBe(true);
      expect(pinMatches(guess, pinHash)).toBe(guess === pin);
    }),
    { seed: 6, numRuns: 20 },
  );
});

test('the stored form is standard salted PBKDF2', () => {
  const digest = pbkdf2Sync('0042', 'salt', 1000, 32, 'sha256').toString('hex');
  expect(hashPin('0042', 'salt')).toBe(`pbkdf2-sha256-1k$salt$${digest}`);
  expect(hashPin('0042', 'other')).not.toContain(digest);
});

test.each(['', '1234', '$$', 'later-scheme$salt$00'])(
  'nothing opens the damaged hash "%s"',
  (hash) => {
    expect(pinMatches('1234', hash)).toBe(false);
  },
);

test('five guesses are free, and then the wait grows to an hour', () => {
  const waits = [4, 5, 6, 7, 8, 50].map((count) => pinWaitMs({ count, lastAt: 0 }, 0) / MINUTE_MS);
  expect(waits).toEqual([0, 1, 5, 15, 60, 60]);
});

test('a wait runs from the last miss', () => {
  const misses = { count: 5, lastAt: 10 * MINUTE_MS };
  expect(pinWaitMs(misses, 10.5 * MINUTE_MS)).toBe(MINUTE_MS / 2);
  expect(pinWaitMs(misses, 11 * MINUTE_MS)).toBe(0);
});
