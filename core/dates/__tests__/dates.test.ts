import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import {
  addDays,
  dateOfDayNumber,
  datesIn,
  daysBetween,
  isWithin,
  localDateOf,
  spanEnding,
  weekdayOf,
} from '@/core/dates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Europe/Berlin', '2026-06-10T00:30+02:00'],
  ['America/Los_Angeles', '2026-06-10T23:30-07:00'],
  ['Pacific/Auckland', '2026-06-10T08:00+12:00'],
])('in %s, %s is on its local date and not on that of UTC', (zone, instant) => {
  vi.stubEnv('TZ', zone);
  expect(localDateOf(Date.parse(instant))).toBe('2026-06-10');
  expect(weekdayOf('2026-06-10')).toBe(3);
});

test('a clock change neither repeats nor skips a date', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(datesIn(spanEnding('2026-03-30', 3))).toEqual(['2026-03-28', '2026-03-29', '2026-03-30']);
  expect(datesIn(spanEnding('2026-10-26', 3))).toEqual(['2026-10-24', '2026-10-25', '2026-10-26']);
});

test('days run over leap days and year ends, and Sunday is the seventh', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(weekdayOf('2026-06-07')).toBe(7);
});

test('a span holds as many dates as it has days, and nothing beyond its ends', () => {
  fc.assert(
    fc.property(
      fc.nat(40_000).map(dateOfDayNumber),
      fc.integer({ min: 1, max: 400 }),
      (end, days) => {
        const span = spanEnding(end, days);
        expect(new Set(datesIn(span).filter((date) => isWithin(date, span))).size).toBe(days);
        expect(daysBetween(span.from, end)).toBe(days - 1);
        expect(isWithin(addDays(end, 1), span) || isWithin(addDays(end, -days), span)).toBe(false);
      },
    ),
    { seed: 1 },
  );
});
