import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addDays, datesIn } from '@/core/dates';
import {
  lastFinishedDay,
  lastTwoWeeks,
  movingAverage,
  rangeSpan,
  steppedEnd,
  weekOverWeek,
} from '@/core/trends';

const END = '2026-03-31';
const NONE = new Set<string>();

/** Values on the days up to END. Null leaves a day blank. */
const series = (...values: (number | null)[]) =>
  new Map(
    values.flatMap((value, index) =>
      value === null ? [] : [[addDays(END, index + 1 - values.length), value] as const],
    ),
  );
const week = (value: number) => Array<number>(7).fill(value);

describe('week over week', () => {
  test('a blank day is not a zero, and a zero is not a blank', () => {
    const sleep = series(...week(8), 7, null, 8, null, 6, null, 7);
    const alcohol = series(...week(2), 0, null, 0, null, 0, null, 4);
    expect(weekOverWeek(sleep, END, NONE)).toEqual({
      current: 7,
      previous: 8,
      changePct: -12.5,
      steady: false,
    });
    expect(weekOverWeek(alcohol, END, NONE)?.current).toBe(1);
  });

  test('three values in either week are too few', () => {
    const sparse = [7, null, 8, null, 6, null, null];
    expect(weekOverWeek(series(...week(8), ...sparse), END, NONE)).toBeNull();
    expect(weekOverWeek(series(...sparse, ...week(8)), END, NONE)).toBeNull();
  });

  test('the weeks step over sick days, and their spans show it', () => {
    const values = series(...week(6), 9, 9, 9, 9, 1, 1, 1, 9, 9, 9, 1);
    const sick = new Set([...datesIn({ from: '2026-03-25', to: '2026-03-27' }), END]);
    expect(weekOverWeek(values, END, sick)).toMatchObject({ current: 9, previous: 6 });
    expect(lastTwoWeeks(values, END, sick)).toEqual({
      current: { span: { from: '2026-03-21', to: '2026-03-30' }, logged: 7, mean: 9 },
      previous: { span: { from: '2026-03-14', to: '2026-03-20' }, logged: 7, mean: 6 },
    });
  });

  test('a total that is still running is not a fall', () => {
    const steps = series(...week(10_000), ...week(10_000), 1000);
    expect(weekOverWeek(steps, lastFinishedDay(END, END, true), NONE)?.changePct).toBe(0);
    expect(lastFinishedDay(END, END, false)).toBe(END);
    expect(lastFinishedDay(END, '2026-04-01', true)).toBe(END);
  });

  test.each([
    { previous: 0, current: 0.5, changePct: null, steady: false },
    { previous: 0, current: 0, changePct: null, steady: true },
    { previous: -4, current: -2, changePct: 50, steady: false },
    { previous: 100, current: 104, changePct: 4, steady: true },
  ])('from $previous to $current', (expected) => {
    const values = series(...week(expected.previous), ...week(expected.current));
    expect(weekOverWeek(values, END, NONE)).toEqual(expected);
  });

  test('exactly 5% is never steady, whatever floating point makes of it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 9999 }),
        fc.constantFrom(95, 105),
        (tenths, percent) => {
          const values = series(...week(tenths / 10), ...week((tenths * percent) / 1000));
          expect(weekOverWeek(values, END, NONE)?.steady).toBe(false);
        },
      ),
      { seed: 1 },
    );
  });
});

test('a moving average keeps gaps, and reaches back seven calendar days', () => {
  const values = series(10, 20, null, null, null, null, 30, 70, null);
  expect(movingAverage(values)).toEqual(series(10, 15, null, null, null, null, 20, 40, null));
});

test('periods follow one another without a gap, and stop at today', () => {
  expect(rangeSpan('4w', END)).toEqual({ from: '2026-03-04', to: END });
  expect(steppedEnd('4w', END, -1, END)).toBe('2026-03-03');
  expect(steppedEnd('12w', '2026-03-03', 1, END)).toBe(END);
});
