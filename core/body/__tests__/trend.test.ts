import fc from 'fast-check';
import { linearRegression } from 'simple-statistics';
import { describe, expect, test } from 'vitest';

import {
  changeOver,
  derivedValues,
  digestOf,
  extremesOf,
  glanceAt,
  historyOf,
  inOrder,
  pointsOf,
  readingsByType,
  tileLine,
  trendLine,
  weeklyRate,
} from '@/core/body';

import { ago, reading, series, TODAY } from './readings';

test('a tile follows the readings of a tape, and the trend of a daily scale', () => {
  const lineOf = (readings) => tileLine(historyOf(readings, readings[0].unit, new Set()), TODAY);
  const tape = [reading('waist', 7, 81, 'cm'), reading('waist', 0, 80, 'cm')];
  expect(lineOf(tape).points.map(({ value }) => value)).toEqual([81, 80]);

  // Body fat falls by 0.02 a day, and the last morning reads two points high.
  const scale = Array.from({ length: 80 }, (_, day) =>
    reading('body_fat', 79 - day, 25 - 0.02 * day + (day === 79 ? 2 : 0), '%'),
  );
  expect(lineOf(scale).isTrend).toBe(true);
  expect(lineOf(scale).points.at(-1)?.value).toBeCloseTo(23.8, 1);
});

describe('the trend', () => {
  test('of 200, then 197 a week later, is 198.4', () => {
    const trend = trendLine(series({ 7: 200, 0: 197 }));
    expect([...trend.keys()]).toEqual([ago(7), TODAY]);
    expect(trend.get(ago(7))).toBe(200);
    expect(trend.get(TODAY)).toBeCloseTo(198.4, 1);
  });

  test("is fed by each day's first reading, and not by sick days", () => {
    const readings = inOrder([
      reading('weight', 0, 83, 'kg', { time: '21:00', sortKey: 1 }),
      reading('weight', 0, 81, 'kg', { time: '07:00', sortKey: 2 }),
      reading('weight', 1, 70, 'kg'),
      reading('weight', 2, 80, 'kg'),
    ]);
    expect(historyOf(readings, 'kg', new Set([ago(1)])).trend).toEqual([
      { date: ago(2), value: 80 },
      { date: TODAY, value: expect.closeTo(80.19) },
    ]);
  });

  test('takes a day in the order it was added when a time is missing', () => {
    const added = [
      reading('weight', 0, 81, 'kg', { time: '07:00', sortKey: 1 }),
      reading('weight', 0, 80, 'kg', { sortKey: 2 }),
    ];
    expect(inOrder([...added].reverse())).toEqual(added);
  });

  test('of a history in mixed units is in one', () => {
    const readings = [
      reading('weight', 2, 90, 'kg'),
      reading('weight', 1, 196, 'lb'),
      reading('weight', 0, 14.1, 'st'),
    ];
    expect([...historyOf(readings, 'lb', new Set()).days.values()]).toEqual([
      expect.closeTo(198.42),
      196,
      expect.closeTo(197.4),
    ]);
    expect(extremesOf(readings, 'kg')).toEqual({ lowest: readings[1], highest: readings[0] });
  });
});

describe('the weekly rate', () => {
  test('is the least-squares slope of the last 28 days', () => {
    const recent = { 27: 82.3, 20: 81.1, 11: 81.6, 3: 80.2, 0: 80.9 };
    const { m } = linearRegression(Object.entries(recent).map(([days, value]) => [-days, value]));
    expect(weeklyRate(series({ ...recent, 28: 120 }), TODAY)).toBeCloseTo(7 * m, 9);
  });

  test('needs four readings that span fourteen days', () => {
    expect(weeklyRate(series({ 14: 81, 7: 80.5, 1: 80, 0: 80 }), TODAY)).toBeLessThan(0);
    expect(weeklyRate(series({ 13: 81, 7: 80.5, 1: 80, 0: 80 }), TODAY)).toBeNull();
    expect(weeklyRate(series({ 27: 81, 7: 80.5, 0: 80 }), TODAY)).toBeNull();
  });
});

test('a change is given only for a period that was measured', () => {
  const trend = pointsOf(series({ 400: 90, 31: 82, 0: 80 }));
  expect(changeOver(trend, TODAY, 30)).toEqual({ since: ago(31), difference: -2 });
  expect(changeOver(trend, TODAY, 7)).toBeNull();
  expect(changeOver(trend, TODAY, 90)).toBeNull();
  expect(changeOver(pointsOf(series({ 10: 81, 8: 80 })), TODAY, 7)).toBeNull();
});

describe('a digest of the past', () => {
  const before = ago(100);

  test('gives the same overview as the whole history', () => {
    const anyReading = fc
      .tuple(
        fc.constantFrom(['weight', 'kg'], ['weight', 'lb'], ['body_fat', '%'], ['height', 'cm']),
        fc.oneof(fc.integer({ min: 90, max: 130 }), fc.nat(900)),
        fc.integer({ min: 20, max: 200 }),
      )
      .map(([[type, unit], days, value]) => reading(type, days, value, unit));

    fc.assert(
      fc.property(
        fc.array(anyReading, { maxLength: 60, size: 'max' }),
        fc.array(fc.integer({ min: 90, max: 130 })),
        (all, sickDaysAgo) => {
          const sick = new Set(sickDaysAgo.map(ago));
          const digest = digestOf(all, before, sick);
          const overview = (readings: typeof all, seed?: (typeof digest.trends)[string]) => {
            const byType = readingsByType(readings);
            const weight = historyOf(byType.get('weight') ?? [], 'kg', sick, seed);
            return {
              trend: weight.trend.at(-1)?.value.toFixed(5),
              latest: weight.readings.at(-1),
              sparkline: glanceAt(pointsOf(weight.days), TODAY),
              derived: [true, false].map((child) => derivedValues(byType, { child })),
            };
          };
          const recent = all.filter(({ date }) => date >= before);
          expect(overview([...digest.readings, ...recent], digest.trends.weight)).toEqual(
            overview(all),
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('of ten years holds a few readings', () => {
    const decade = Array.from({ length: 3653 }, (_, days) => reading('weight', days, 80, 'kg'));
    expect(digestOf(decade, before, new Set()).readings).toHaveLength(4);
  });
});
