import { expect, test } from 'vitest';

import { goalProgress, isChild, isOutOfReach, mayHaveGoal, pointsTheRightWay } from '@/core/body';

import { ago, TODAY } from './readings';

const lose = { direction: 'lose', startValue: 90, target: 80, unit: 'kg' } as const;
const at = (trend: number, weeklyRate: number | null, unit = 'kg') => ({
  trend,
  weeklyRate,
  unit,
  today: TODAY,
  precision: 0.1,
});

test('a date is projected while the trend moves toward the goal', () => {
  expect(goalProgress(lose, at(84, -0.5))).toEqual({
    state: 'approaching',
    remaining: 4,
    share: 0.6,
    projectedDate: ago(-56),
  });
  expect(goalProgress({ ...lose, direction: 'gain', startValue: 70 }, at(79, 0.25))).toMatchObject({
    share: 0.9,
    projectedDate: ago(-28),
  });
});

test.each([
  [null, 'noRate'],
  [0, 'notApproaching'],
  [-1e-14, 'notApproaching'],
  [0.3, 'notApproaching'],
  [-28 / 731, 'distant'],
])('a weekly rate of %s projects no date', (rate, state) => {
  expect(goalProgress(lose, at(84, rate))).toEqual({ state, remaining: 4, share: 0.6 });
});

test('a goal is reached at the precision shown, and progress never runs below zero', () => {
  expect(goalProgress(lose, at(80.04, -0.5)).state).toBe('reached');
  expect(goalProgress(lose, at(78, 0.5)).state).toBe('reached');
  expect(goalProgress(lose, at(93, null))).toMatchObject({ share: 0, remaining: 13 });
});

test('a goal set in one unit is followed in another', () => {
  expect(
    goalProgress({ ...lose, startValue: 14, target: 12, unit: 'st' }, at(182, -1, 'lb')),
  ).toMatchObject({
    share: expect.closeTo(0.5),
    projectedDate: ago(-98),
  });
});

test('holding allows two per cent either way', () => {
  const states = [78, 78.5, 81.5, 82].map(
    (trend) => goalProgress({ ...lose, direction: 'hold' }, at(trend, -1)).state,
  );
  expect(states).toEqual(['below', 'holding', 'holding', 'above']);
});

test('a target must lie on the side that the direction says', () => {
  expect(pointsTheRightWay(lose)).toBe(true);
  expect(pointsTheRightWay({ ...lose, target: 90 })).toBe(false);
  expect(pointsTheRightWay({ ...lose, direction: 'gain' })).toBe(false);
});

test('a target with a digit too few or too many is out of reach, unless the type is one’s own', () => {
  const targets = [8, 45, 180, 800].map((target) => isOutOfReach('weight', { ...lose, target }));
  expect(targets).toEqual([true, false, false, true]);
  expect(isOutOfReach('a-custom-type', { ...lose, target: 8 })).toBe(false);
});

test('someone who may be under 18 has no weight goal', () => {
  expect([2016, 2008, 2007, null].map((year) => isChild(year, TODAY))).toEqual([
    true,
    true,
    false,
    false,
  ]);
  expect(mayHaveGoal('weight', { child: true })).toBe(false);
  expect(mayHaveGoal('height', { child: true })).toBe(true);
});
