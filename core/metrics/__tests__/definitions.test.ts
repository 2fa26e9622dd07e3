import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  builtInMetric,
  dayEntry,
  durationChoices,
  isMetricNameTaken,
  metricsOf,
  quickAmounts,
  scaleStops,
  shownMetrics,
  shownUnit,
  type EntryDraft,
  type MetricDef,
} from '@/core/metrics';

test('names are unique without regard to case, outer spaces or how an accent is encoded', () => {
  const metrics = [{ ...builtInMetric('alex', 'mood'), name: 'Migräne' }];
  expect(isMetricNameTaken(' MIGRA\u0308NE ', metrics)).toBe(true);
  expect(isMetricNameTaken('Migraine', metrics)).toBe(false);
});

test('a metric that is off by default shows once it is synced, unless it was switched off', () => {
  const hrv = builtInMetric('alex', 'hrv_sdnn');
  const reading = dayEntry(
    { profileId: 'alex', metricId: hrv.id, date: '2026-06-10', source: 'health_platform' },
    40,
  );
  const keys = (stored: MetricDef[], recent: EntryDraft[]) =>
    shownMetrics(metricsOf('alex', stored), stored, recent).map(({ key }) => key);

  expect(keys([], [])).not.toContain('hrv_sdnn');
  expect(keys([], [reading])).toEqual([...keys([], []), 'hrv_sdnn']);
  expect(keys([hrv], [reading])).not.toContain('hrv_sdnn');
});

test('a slider has every value of a short scale, and round values of a wide one', () => {
  expect(scaleStops(0, 10)).toHaveLength(11);
  expect(scaleStops(1, 100)).toEqual([1, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100]);
  const end = fc.integer({ min: -100, max: 100 });
  fc.assert(
    fc.property(end, end, (min, max) => {
      fc.pre(max - min > 1);
      const stops = scaleStops(min, max);
      expect([stops[0], stops.at(-1)]).toEqual([min, max]);
      expect(stops.length).toBeGreaterThan(2);
      expect(stops.length).toBeLessThanOrEqual(12);
    }),
    { seed: 1 },
  );
});

test('durations on offer follow the usual one and stay within a day', () => {
  const sleep = builtInMetric('alex', 'sleep');
  expect(durationChoices(sleep)).toEqual([390, 420, 450, 480, 510]);
  expect(durationChoices(sleep, 605)).toEqual([540, 570, 600, 630, 660]);
  expect(durationChoices(sleep, 0)).toEqual([15, 30, 45, 60]);
  expect(durationChoices(sleep, 1440).at(-1)).toBe(1440);
});

test('an imperial profile adds fluid ounces of water, stored as millilitres', () => {
  const water = builtInMetric('alex', 'water');
  expect(quickAmounts(water, 'imperial')[0]).toBeCloseTo(236.588, 3);
  expect(shownUnit(water, 'imperial').name).toBe('fl oz');
  expect(shownUnit({ ...water, builtIn: false }, 'imperial')).toEqual({ name: 'ml', size: 1 });
});
