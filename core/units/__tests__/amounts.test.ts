import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  convert,
  FEET_AND_INCHES,
  inUnit,
  joinAmount,
  roundTo,
  splitAmount,
  STONES_AND_POUNDS,
} from '@/core/units';

const inStones = (kg: number) =>
  splitAmount(inUnit({ value: kg, unit: 'kg' }, 'st').value, STONES_AND_POUNDS);

test('233 lb is 105.7 kg, and 32.5 in is 82.55 cm', () => {
  expect(roundTo(inUnit({ value: 233, unit: 'lb' }, 'kg').value, 1)).toBe(105.7);
  expect(convert(32.5, 'in', 'cm')).toBeCloseTo(82.55, 9);
});

test('an amount in its own unit is untouched, and units of different kinds do not convert', () => {
  expect(convert(0.1 + 0.2, 'mmHg', 'mmHg')).toBe(0.1 + 0.2);
  expect(convert(18, 'kg', '%')).toBeNull();
  expect(convert(18, 'constructor', 'kg')).toBeNull();
});

test('pounds that round up to fourteen become the next stone', () => {
  expect(inStones(63.49)).toEqual([10, 0]);
  expect(inStones(87)).toEqual([13, 9.8]);
  expect(splitAmount(71.98, FEET_AND_INCHES)).toEqual([6, 0]);
});

test('stones and pounds, and feet and inches, come back as they were typed', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(STONES_AND_POUNDS, FEET_AND_INCHES),
      fc.nat(70),
      fc.nat(1199),
      (compound, major, hundredths) => {
        const minor = hundredths / 100;
        expect(splitAmount(joinAmount(major, minor, compound), compound, 2)).toEqual([
          major,
          minor,
        ]);
      },
    ),
    { seed: 1 },
  );
});
