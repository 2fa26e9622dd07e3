import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';

import { healthEdits, sleepByWakingDay } from '@/core/device-health';

vi.stubEnv('TZ', 'Europe/Berlin');
afterAll(() => vi.unstubAllEnvs());

const sleep = (...spans) => [
  ...sleepByWakingDay(
    spans.map(([start, end]) => ({ start: Date.parse(start), end: Date.parse(end) })),
  ),
];

test('overlapping records of one night count once, on the waking date', () => {
  const ends = ['01:00', '04:00', '06:00'];
  expect(sleep(...ends.map((end) => ['2026-06-09T22:30', `2026-06-10T${end}`]))).toEqual([
    ['2026-06-10', 450],
  ]);
});

test('the night on which clocks go forward is an hour shorter', () => {
  expect(sleep(['2026-03-28T23:00', '2026-03-29T07:00'])).toEqual([['2026-03-29', 420]]);
});

test('sleep before midnight goes with the morning after it, and time awake is left out', () => {
  expect(
    sleep(['2026-06-09T22:00', '2026-06-09T23:30'], ['2026-06-10T00:10', '2026-06-10T06:10']),
  ).toEqual([['2026-06-10', 450]]);
});

test('the total is the time that any span covers', () => {
  const spans = fc.array(fc.record({ from: fc.nat(3000), length: fc.nat(500) }));
  fc.assert(
    fc.property(spans, (list) => {
      const covered = new Set(
        list.flatMap(({ from, length }) => Array.from({ length }, (_, minute) => from + minute)),
      );
      const days = sleepByWakingDay(
        list.map(({ from, length }) => ({ start: from * 60_000, end: (from + length) * 60_000 })),
      );
      expect([...days.values()].reduce((sum, minutes) => sum + minutes, 0)).toBe(covered.size);
    }),
    { seed: 7 },
  );
});

const link = { id: 'phone', profileId: randomUUID() };
const steps = (days, held = [], from = link) =>
  healthEdits(
    from,
    { from: '2026-06-01', to: '2026-06-10' },
    { steps: new Map(Object.entries(days)) },
    held,
  ).map(({ row }) => row);

test('a revised total replaces the first, downward too, and an unchanged one is not written', () => {
  const first = steps({ '2026-06-10': 6200 });
  expect(steps({ '2026-06-10': 6200 }, first)).toEqual([]);
  expect(steps({ '2026-06-10': 5900 }, first)).toMatchObject([{ id: first[0].id, value: 5900 }]);
});

test('a missing total is no zero, and days outside the span are left alone', () => {
  expect(steps({ '2026-06-09': 0, '2026-05-31': 400 })).toEqual([]);
});

test('a day deleted from the store goes, but not for an empty store or another device', () => {
  const held = steps({ '2026-06-08': 100, '2026-06-09': 200 });
  expect(steps({ '2026-06-08': 100 }, held)).toMatchObject([{ date: '2026-06-09', deleted: true }]);
  expect(steps({}, held)).toEqual([]);
  expect(steps({ '2026-06-08': 100 }, held, { ...link, id: 'tablet' })).toEqual([]);
});
