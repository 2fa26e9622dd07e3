import { groupBy } from '@/core/collections';
import { addDays, datesIn, spanEnding, type DailySeries, type LocalDate } from '@/core/dates';
import { sickDays } from '@/core/events';
import {
  builtInMetric,
  dailySeries,
  dayValue,
  type BuiltInKey,
  type EntryDraft,
} from '@/core/metrics';
import { isProviderSource } from '@/core/records';
import type { JournalEvent, Source } from '@/core/schemas';

import { average, known } from './arithmetic';

export const BASELINE_DAYS = 28;
export const BASELINE_MIN_VALUES = 7;

export type HrvMeasure = 'hrv_rmssd' | 'hrv_sdnn';
export type DatedEvent = Pick<JournalEvent, 'type' | 'startDate' | 'endDate'>;
export type SeriesOf = (key: BuiltInKey) => DailySeries;

/** One day's value beside the person's own previous 28 days. */
export interface Reading {
  value: number;
  /** How many of those days have a value, sick days left out. */
  baselineDays: number;
  /** Null under 7 values. "Usual" is within one standard deviation of the mean. */
  baseline: {
    mean: number;
    deviation: number;
    difference: number;
    standing: 'below' | 'usual' | 'above';
  } | null;
}

export interface ThatDay {
  /** In minutes. */
  sleep: Reading | null;
  hrv: (Reading & { measure: HrvMeasure }) | null;
  restingHr: Reading | null;
  energy: number | null;
  stress: number | null;
  ill: boolean;
}

export const builtInSeries =
  (profileId: string, entries: readonly EntryDraft[]): SeriesOf =>
  (key) =>
    dailySeries(builtInMetric(profileId, key), entries);

const READINGS: readonly BuiltInKey[] = ['sleep', 'hrv_rmssd', 'hrv_sdnn', 'resting_heart_rate'];

/** The providers whose values count on some day, since their terms ask for credit. */
export function readingProviders(profileId: string, entries: readonly EntryDraft[]): Source[] {
  const sources = READINGS.flatMap((key) => {
    const metric = builtInMetric(profileId, key);
    const own = entries.filter(({ metricId }) => metricId === metric.id);
    return [...groupBy(own, ({ date }) => date).values()].flatMap(
      (day) => dayValue(metric, day)?.source ?? [],
    );
  });
  return [...new Set(sources)].filter(isProviderSource);
}

function baselineOf(value: number, earlier: readonly number[]): Reading['baseline'] {
  if (earlier.length < BASELINE_MIN_VALUES) return null;
  const mean = average(earlier);
  const spread = Math.sqrt(average(earlier.map((other) => (other - mean) ** 2)));
  // Someone who logs the same figure every day is not unusual for being a hair off it.
  const deviation = Math.max(spread, 0.02 * mean);
  const difference = value - mean;
  const side = difference < 0 ? 'below' : 'above';
  return {
    mean,
    deviation,
    difference,
    standing: Math.abs(difference) > deviation ? side : 'usual',
  };
}

export function thatDay(
  date: LocalDate,
  seriesOf: SeriesOf,
  events: readonly DatedEvent[],
): ThatDay {
  const sick = sickDays(events, spanEnding(date, BASELINE_DAYS + 1));
  const wellDays = datesIn(spanEnding(addDays(date, -1), BASELINE_DAYS)).filter(
    (day) => !sick.has(day),
  );
  const read = (key: BuiltInKey): Reading | null => {
    const series = seriesOf(key);
    const value = series.get(date);
    if (value === undefined) return null;
    const earlier = known(wellDays.map((day) => series.get(day)));
    return { value, baselineDays: earlier.length, baseline: baselineOf(value, earlier) };
  };
  const hrvs = (['hrv_rmssd', 'hrv_sdnn'] as const).flatMap((measure) => {
    const reading = read(measure);
    return reading ? [{ ...reading, measure }] : [];
  });
  return {
    sleep: read('sleep'),
    hrv: hrvs.find((reading) => reading.baseline) ?? hrvs[0] ?? null,
    restingHr: read('resting_heart_rate'),
    energy: seriesOf('energy').get(date) ?? null,
    stress: seriesOf('stress').get(date) ?? null,
    ill: sick.has(date),
  };
}
