import { expect, test } from 'vitest';

import { derivedValues, readingsByType, type Reading } from '@/core/body';

import { reading } from './readings';

const derive = (readings: Reading[], child = false) =>
  Object.fromEntries(
    derivedValues(readingsByType(readings), { child }).map(({ key, ...rest }) => [key, rest]),
  );

const height = reading('height', 2000, 70, 'in');
const weight = reading('weight', 0, 80, 'kg');
const waist = reading('waist', 3, 88.9, 'cm');

test('each value names the readings it used, whatever their units', () => {
  const hips = reading('hips', 10, 40, 'in');
  expect(derive([height, reading('weight', 5, 99, 'kg'), weight, waist, hips])).toEqual({
    bmi: { value: expect.closeTo(25.31), from: [weight, height] },
    waistToHeight: { value: expect.closeTo(0.5), from: [waist, height] },
    waistToHip: { value: expect.closeTo(0.875), from: [waist, hips] },
  });
});

test("fat and lean mass use the weight nearest to the body fat, not today's", () => {
  const from = [reading('weight', 201, 100, 'kg'), reading('body_fat', 200, 30, '%')];
  expect(derive([...from, weight])).toEqual({
    fatMass: { value: 30, from },
    leanMass: { value: 70, from },
  });
});

test('readings too far apart are not combined', () => {
  expect(
    derive([weight, reading('body_fat', 8, 30, '%'), waist, reading('hips', 40, 100, 'cm')]),
  ).toEqual({});
});

test('a child gets no BMI, and nothing from an outgrown height', () => {
  expect(Object.keys(derive([weight, waist, reading('height', 20, 150, 'cm')], true))).toEqual([
    'waistToHeight',
  ]);
  expect(derive([weight, waist, height], true)).toEqual({});
});
