import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '@/core/dates';

import { axisFor, ticksOf } from '../axis';
import { dayAt, strokesOf, xOf } from '../geometry';
import { placeLabels } from '../place-labels';
import { plotOf, pointedDay } from '../plot';

const format = (value: number) => String(Number(value.toFixed(Math.abs(value) < 100 ? 1 : 0)));
const frameOf = (days: number) => ({ width: 280, height: 204, inset: 10, days });
const samples = (values: (number | null)[]) =>
  values.flatMap((value, day) => (value === null ? [] : { day, value }));

test.each([
  { values: [4000, 8000, 12_000], ticks: [12_000, 8000, 4000] },
  { values: [2, 2, 2], ticks: [3, 2, 1] },
  { values: [0, 0], ticks: [2, 1, 0] },
  { values: [345, 525], duration: true, ticks: [540, 420, 300] },
  { values: [175, 234], largerUnit: 14, ticks: [252, 210, 168] },
  { values: [3, 4], bounds: { min: 1, max: 5 }, ticks: [5, 3, 1] },
])('the axis of $values', ({ values, ticks, ...quantity }) => {
  expect(ticksOf(axisFor(values, { ...quantity, format }))).toEqual(ticks);
});

test('an axis holds every value, under three different labels', () => {
  const value = fc.oneof(
    fc.integer({ min: -1e9, max: 1e9 }),
    fc.integer({ min: -20_000, max: 20_000 }).map((hundredths) => hundredths / 100),
  );
  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), fc.boolean(), (values, duration) => {
      const axis = axisFor(values, { duration, format });
      expect(axis.min).toBeLessThanOrEqual(Math.min(...values) + 1e-9);
      expect(axis.max).toBeGreaterThanOrEqual(Math.max(...values));
      expect(new Set(ticksOf(axis).map(format)).size).toBe(3);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('among narrow days the pointer finds a value near it, and among wide ones a blank day too', () => {
  const from = '2021-01-01';
  const pointed = (days: number, day: number) => {
    const plot = plotOf({
      span: { from, to: addDays(from, days - 1) },
      lines: [{ name: '', hue: 'action', format, values: new Map([[addDays(from, 20), 80]]) }],
      bands: [{ from, to: addDays(from, 5), label: '', hue: 'caution' }],
    });
    return pointedDay(xOf(day, frameOf(days)), plot, frameOf(days));
  };
  expect([3, 12, 30, 200].map((day) => pointed(365, day))).toEqual([3, 20, 20, 200]);
  expect(pointed(28, 21)).toBe(21);
});

test('lines have an axis each, unless they share one with the target', () => {
  const span = { from: '2026-05-01', to: '2026-05-03' };
  const line = (...values: number[]) => ({
    name: '',
    hue: 'action' as const,
    format,
    values: new Map(values.map((value, day) => [addDays(span.from, day), value])),
  });
  const lines = [line(80, 84), line(81, 83, 82, 500)];
  const axes = (options = {}) => plotOf({ span, lines, ...options }).lines.map(({ axis }) => axis);

  expect(axes()).toEqual([
    { min: 80, max: 84 },
    { min: 81, max: 83 },
  ]);
  const shared = { min: 76, max: 84 };
  expect(axes({ sharedAxis: true, target: { value: 76, label: '' } })).toEqual([shared, shared]);
});

test('a line breaks at blank days and a lone value is a dot, unless gaps are bridged', () => {
  const logged = samples([1, 2, null, 3, null, 2, 1, 2, null]);
  const draw = (bridge: boolean) => strokesOf(logged, { min: 1, max: 3 }, frameOf(9), bridge);
  expect(draw(false).strokes.map(({ length }) => length)).toEqual([2, 3]);
  expect(draw(false).lone).toEqual([{ x: xOf(3, frameOf(9)), y: 10 }]);
  expect(draw(true).strokes.map(({ length }) => length)).toEqual([6]);
});

test('ten years are thinned to the pixels, and keep their peak', () => {
  const years = samples(Array.from({ length: 3653 }, (_, day) => (day === 1234 ? 10 : day % 5)));
  const [stroke] = strokesOf(years, { min: 0, max: 10 }, frameOf(3653), false).strokes;
  expect(stroke.length).toBeLessThan(2 * 280);
  expect(stroke).toContainEqual({ x: xOf(1234, frameOf(3653)), y: 10 });
});

test('the cursor lands on the day that is drawn under it', () => {
  const days = Array.from({ length: 365 }, (_, day) => day);
  expect(days.map((day) => dayAt(xOf(day, frameOf(365)), frameOf(365)))).toEqual(days);
  expect([-50, 999].map((x) => dayAt(x, frameOf(28)))).toEqual([0, 27]);
});

test('band labels stay apart and within the row, and every kind is named', () => {
  const wish = fc.record({
    label: fc.constantFrom('Illness', 'Travel', 'Event'),
    centre: fc.integer({ min: 0, max: 200 }),
    width: fc.constant(50),
  });
  fc.assert(
    fc.property(fc.array(wish), (wishes) => {
      const placed = placeLabels(wishes, 200).sort((a, b) => a.left - b.left);
      const edges = [0, ...placed.flatMap(({ left, width }) => [left, left + width]), 200];
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
      const kinds = (labels: typeof wishes) => new Set(labels.map(({ label }) => label));
      expect(kinds(placed)).toEqual(kinds(wishes));
    }),
    { seed: 1 },
  );
});
