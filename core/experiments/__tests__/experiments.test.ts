import { expect, test } from 'vitest';

import { addDays } from '@/core/dates';
import {
  adherence,
  beforeAndDuring,
  experimentStatus,
  meetsTarget,
  observedSpan,
} from '@/core/experiments';

const week = {
  startDate: '2026-03-01',
  days: 7,
  abandonedOn: null,
  operator: 'gte',
  target: 7.5,
} as const;
const format = (value: number) => value.toFixed(1);
const from = (first: string, values: (number | null)[]) =>
  new Map(
    values.flatMap((value, day) => (value === null ? [] : [[addDays(first, day), value] as const])),
  );

test('seven days from 1 March end on 7 March', () => {
  const statuses = ['2026-02-28', '2026-03-01', '2026-03-07', '2026-03-08'].map((today) =>
    experimentStatus(week, today),
  );
  expect(statuses).toEqual(['planned', 'running', 'running', 'completed']);
  expect(observedSpan(week)).toEqual({ from: '2026-02-15', to: '2026-03-07' });
});

test('adherence is days met over days elapsed, and counts the blank ones', () => {
  const sleep = from('2026-02-28', [9, 7.5, null, 6, 8, null, 8, 8, 9]);
  expect(adherence(week, sleep, '2026-03-05', format)).toEqual({
    met: 2,
    elapsed: 5,
    notLogged: 2,
    share: 0.4,
  });
  expect(adherence(week, sleep, '2026-06-01', format)).toMatchObject({ met: 4, elapsed: 7 });
  expect(adherence(week, sleep, '2026-02-20', format)).toEqual({
    met: 0,
    elapsed: 0,
    notLogged: 0,
    share: 0,
  });
});

test('a blank day does not meet "at most", and a logged zero does', () => {
  const dry = { ...week, operator: 'lte', target: 0 } as const;
  expect(adherence(dry, from('2026-03-01', [0, null, 2]), '2026-03-03', format)).toMatchObject({
    met: 1,
    notLogged: 1,
  });
});

test('"=" compares at the precision shown, and a floating-point error misses no target', () => {
  expect(meetsTarget({ operator: 'eq', target: 3.3 }, 10 / 3, format)).toBe(true);
  expect(meetsTarget({ operator: 'eq', target: 3.3 }, 3.4, format)).toBe(false);
  expect(meetsTarget({ operator: 'lte', target: 0.3 }, 0.1 + 0.2, format)).toBe(true);
});

test('an abandoned experiment stops counting on that day', () => {
  const abandoned = { ...week, abandonedOn: '2026-03-03' };
  expect(experimentStatus(abandoned, '2026-06-01')).toBe('abandoned');
  expect(observedSpan(abandoned).to).toBe('2026-03-03');
  expect(
    adherence(abandoned, from('2026-03-01', [8, 8, 8, 8]), '2026-06-01', format),
  ).toMatchObject({ met: 3, elapsed: 3 });
});

const outcome = new Map([
  ...from('2026-02-14', [99, 2, 2, 2, 2, 2, 8]),
  ...from('2026-03-01', [4, 4, null, 4, 4, 4, 10, 99]),
]);

test('the outcome is compared with the fourteen days before', () => {
  expect(beforeAndDuring(week, outcome, '2026-06-01', new Set())).toEqual({
    days: { before: 6, during: 6 },
    means: { before: 3, during: 5 },
  });
});

test('sick days leave both sides, and under five days on either is not enough', () => {
  const meansWithout = (...sick: string[]) =>
    beforeAndDuring(week, outcome, '2026-06-01', new Set(sick)).means;
  expect(meansWithout('2026-02-20', '2026-03-07')).toEqual({ before: 2, during: 4 });
  expect(meansWithout('2026-02-19', '2026-02-20')).toBeNull();
  expect(meansWithout('2026-03-06', '2026-03-07')).toBeNull();
});
