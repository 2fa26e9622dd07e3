import { expect, test } from 'vitest';

import { isPossible, suspectedTypo } from '@/core/body';

import { reading } from './readings';

const after = (last: number, value: number, unit = 'lb', daysSince = 1) =>
  suspectedTypo(
    'weight',
    reading('weight', 0, value, unit),
    reading('weight', daysSince, last, 'lb'),
  );

test('18.2 lb after 183 lb was probably 182', () => {
  expect(after(183, 18.2)).toEqual({ meant: { value: 182, unit: 'lb' } });
  expect(after(183, 1824)).toEqual({ meant: { value: 182.4, unit: 'lb' } });
});

test('the right number in the wrong unit is recognised', () => {
  expect(after(183, 182, 'kg')).toEqual({ meant: { value: 182, unit: 'lb' } });
});

test('a jump with no likely cause is asked about without a suggestion', () => {
  expect(after(183, 138)).toEqual({ meant: null });
});

test('an ordinary swing, a change over months and a first reading pass', () => {
  expect(after(183, 188)).toBeNull();
  expect(after(183, 83, 'kg')).toBeNull();
  expect(after(183, 150, 'lb', 180)).toBeNull();
  expect(suspectedTypo('weight', reading('weight', 0, 18.2, 'lb'), undefined)).toBeNull();
});

test('a built-in type refuses what nobody measures, and a custom one takes zero or less', () => {
  expect(isPossible('weight', { value: 0, unit: 'kg' })).toBe(false);
  expect(isPossible('height', { value: 1.78, unit: 'cm' })).toBe(false);
  expect(isPossible('body_fat', { value: 18, unit: 'kg' })).toBe(false);
  expect(isPossible('toe reach', { value: -3, unit: 'cm' })).toBe(true);
});
