import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { fields } from '@/core/schemas';
import { instantOf, minutesEndingOn, parseTimeOfDay, spanOfMonth } from '@/core/times';

afterEach(() => vi.unstubAllEnvs());

test.each(['20:30', ' 20.30 ', '2030', '20h30', '20 30', '8:30 pm', '8.30PM', '8:30\u202fp.m.'])(
  '%j is half past eight in the evening',
  (text) => expect(parseTimeOfDay(text)).toBe('20:30'),
);

test.each([
  ['7', '07:00'],
  ['730', '07:30'],
  ['12 am', '00:00'],
  ['12 pm', '12:00'],
  ['20h', '20:00'],
])('%j is %s', (text, time) => expect(parseTimeOfDay(text)).toBe(time));

test.each(['', 'noon', '25:00', '8:60', '13 pm', '7.5', '-7'])('%j is no time', (text) =>
  expect(parseTimeOfDay(text)).toBeNull(),
);

test('whatever is read can be stored', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9:. apmh]{0,7}$/), (text) => {
      expect(fields.timeOfDay.nullable().safeParse(parseTimeOfDay(text)).success).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a night is as long as the time that passed, also when the clocks change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(minutesEndingOn('2026-03-28', '23:00', '07:00')).toBe(8 * 60);
  expect(minutesEndingOn('2026-03-29', '23:00', '07:00')).toBe(7 * 60);
  expect(minutesEndingOn('2026-10-25', '23:00', '07:00')).toBe(9 * 60);
  expect(minutesEndingOn('2026-03-28', '01:15', '07:00')).toBe(345);
});

test('20:00 stays 20:00 across a clock change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(instantOf('2026-03-27', '20:00')).toBe(Date.parse('2026-03-27T20:00+01:00'));
  expect(instantOf('2026-03-30', '20:00')).toBe(Date.parse('2026-03-30T20:00+02:00'));
});

test('a month ends on its own last day', () => {
  expect(spanOfMonth('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
