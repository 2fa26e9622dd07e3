import { groupBy } from '@/core/collections';
import { addDays, daysBetween, type DailySeries, type LocalDate } from '@/core/dates';
import type { Measurement } from '@/core/schemas';
import { convert, inUnit, type Amount } from '@/core/units';

import { pointsOf, trendLine, type Point } from './trend';

export type Reading = Pick<Measurement, 'type' | 'value' | 'unit' | 'date' | 'time' | 'sortKey'>;

/** The trend as it stood after an earlier day. */
export type TrendSeed = Amount & { date: LocalDate };

const byText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** Oldest first. A day goes by the clock if all of its readings have a time, else as they were added. */
export function inOrder<R extends Reading>(readings: readonly R[]): R[] {
  return [...groupBy(readings, ({ date }) => date)]
    .sort(([a], [b]) => byText(a, b))
    .flatMap(([, day]) => {
      const timeOf = day.every(({ time }) => time) ? (reading: R) => reading.time ?? '' : () => '';
      return day.sort(
        (a, b) => byText(timeOf(a), timeOf(b)) || a.sortKey - b.sortKey || a.value - b.value,
      );
    });
}

/** Each type's readings, oldest first. */
export const readingsByType = <R extends Reading>(readings: readonly R[]): Map<string, R[]> =>
  new Map(
    Array.from(
      groupBy(readings, ({ type }) => type),
      ([type, own]) => [type, inOrder(own)],
    ),
  );

/** Each day's first reading in one unit, from one type's readings in order. */
export function firstOfEachDay(readings: readonly Reading[], unit: string): DailySeries {
  const days = new Map<LocalDate, number>();
  for (const reading of readings) {
    const value = convert(reading.value, reading.unit, unit);
    if (value !== null && !days.has(reading.date)) days.set(reading.date, value);
  }
  return days;
}

export interface History<R extends Reading = Reading> {
  /** Oldest first, each as it was typed. */
  readings: readonly R[];
  /** Each day's first reading, without the excluded days. */
  days: DailySeries;
  trend: readonly Point[];
}

/** One type's readings, which are in order, with their trend in one unit. */
export function historyOf<R extends Reading>(
  readings: readonly R[],
  unit: string,
  excluded: ReadonlySet<LocalDate>,
  seed?: TrendSeed,
): History<R> {
  const days = [...firstOfEachDay(readings, unit)].filter(([date]) => !excluded.has(date));
  const feed: typeof days = seed
    ? [[seed.date, inUnit(seed, unit).value], ...days.filter(([date]) => date > seed.date)]
    : days;
  return { readings, days: new Map(days), trend: pointsOf(trendLine(new Map(feed))) };
}

/** The reading closest to a date; of equally close ones, the first. */
export function nearestReading<R extends Reading>(
  readings: readonly R[],
  date: LocalDate,
): R | undefined {
  const after = readings.find((reading) => reading.date >= date);
  const dayBefore = readings.findLast((reading) => reading.date < date)?.date;
  return dayBefore && (!after || daysBetween(dayBefore, date) <= daysBetween(date, after.date))
    ? readings.find((reading) => reading.date === dayBefore)
    : after;
}

/** The last reading up to a date or, before the history begins, its first. */
export const lastReadingBy = <R extends Reading>(readings: readonly R[], date: LocalDate) =>
  readings.findLast((reading) => reading.date <= date) ?? readings[0];

/** The lowest and highest of all readings; of equal ones, the latest. */
export function extremesOf<R extends Reading>(readings: readonly R[], unit: string) {
  const [first] = readings;
  if (!first) return null;
  const size = (reading: R) => inUnit(reading, unit).value;
  return {
    lowest: readings.reduce((low, next) => (size(next) <= size(low) ? next : low), first),
    highest: readings.reduce((high, next) => (size(next) >= size(high) ? next : high), first),
  };
}

export const GLANCE = { days: 84, minPoints: 4 };

/** With more days than this on a line, two single readings say more about noise than about change. */
const FREQUENT_DAYS = 20;

/** What a tile draws and measures: the readings or, for a type measured often, their trend. */
export function tileLine({ days, trend }: History, today: LocalDate) {
  const points = glanceAt(pointsOf(days), today);
  const isTrend = points.length > FREQUENT_DAYS;
  return { points: isTrend ? glanceAt(trend, today) : points, isTrend };
}

/** What a sparkline shows: the last twelve weeks or, for a type seldom measured, its last few days. */
export function glanceAt(points: readonly Point[], today: LocalDate): Point[] {
  const from = addDays(today, -GLANCE.days);
  return points.filter(
    ({ date }, index) => date > from || index >= points.length - GLANCE.minPoints,
  );
}
