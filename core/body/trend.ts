import {
  addDays,
  dayNumber,
  daysBetween,
  isWithin,
  spanEnding,
  type DailySeries,
  type LocalDate,
} from '@/core/dates';

export interface Point {
  date: LocalDate;
  value: number;
}

const KEPT_PER_DAY = 0.9;

export const RATE_RULE = { windowDays: 28, minReadings: 4, minSpanDays: 14 };

/** A series' days, oldest first. */
export const pointsOf = (series: DailySeries): Point[] =>
  Array.from(series, ([date, value]) => ({ date, value })).sort((a, b) =>
    a.date < b.date ? -1 : 1,
  );

/** A smoothed value for each day with a reading. The longer the gap, the more a reading counts. */
export function trendLine(series: DailySeries): DailySeries {
  const trend = new Map<LocalDate, number>();
  let previous: { day: number; value: number } | undefined;
  for (const { date, value } of pointsOf(series)) {
    const day = dayNumber(date);
    previous = {
      day,
      value: previous
        ? previous.value + (1 - KEPT_PER_DAY ** (day - previous.day)) * (value - previous.value)
        : value,
    };
    trend.set(date, previous.value);
  }
  return trend;
}

/** The least-squares slope of the last four weeks, per week, or null with too few readings. */
export function weeklyRate(series: DailySeries, today: LocalDate): number | null {
  const span = spanEnding(today, RATE_RULE.windowDays);
  const points = [...series]
    .filter(([date]) => isWithin(date, span))
    .map(([date, value]) => ({ day: daysBetween(span.from, date), value }));
  const days = points.map(({ day }) => day);
  if (days.length < RATE_RULE.minReadings) return null;
  if (Math.max(...days) - Math.min(...days) < RATE_RULE.minSpanDays) return null;

  const middle = days.reduce((sum, day) => sum + day) / days.length;
  const rise = points.reduce((sum, { day, value }) => sum + (day - middle) * value, 0);
  const run = days.reduce((sum, day) => sum + (day - middle) ** 2, 0);
  return (7 * rise) / run;
}

export interface Change {
  since: LocalDate;
  difference: number;
}

export const changeBetween = (from: Point | undefined, to: Point | undefined): Change | null =>
  from && to && from.date < to.date
    ? { since: from.date, difference: to.value - from.value }
    : null;

/**
 * How far the trend has moved in the last so many days. It counts from the last reading before
 * them, unless that is over twice as old: a change over a year must not pass for a week's.
 */
export function changeOver(trend: readonly Point[], today: LocalDate, days: number): Change | null {
  const start = addDays(today, -days);
  const from = trend.findLast(({ date }) => date <= start);
  return from && from.date >= addDays(start, -days) ? changeBetween(from, trend.at(-1)) : null;
}
