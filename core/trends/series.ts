import {
  addDays,
  dayNumber,
  isWithin,
  type DailySeries,
  type DateSpan,
  type LocalDate,
} from '@/core/dates';

export const AVERAGE_DAYS = 7;

/** Null for no values: a blank is never a zero. */
export const meanOf = (values: readonly number[]): number | null =>
  values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length;

/** The logged days of a span, without the excluded ones. */
export function seriesWithin(
  series: DailySeries,
  span: DateSpan,
  excluded?: ReadonlySet<LocalDate>,
): DailySeries {
  const kept = new Map<LocalDate, number>();
  series.forEach((value, date) => {
    if (isWithin(date, span) && !excluded?.has(date)) kept.set(date, value);
  });
  return kept;
}

/** For each logged day, the mean of what was logged on it and the days before. Gaps stay gaps. */
export function movingAverage(series: DailySeries, days = AVERAGE_DAYS): DailySeries {
  const averages = new Map<LocalDate, number>();
  const recent = { days: [] as number[], values: [] as number[] };
  for (const date of [...series.keys()].sort()) {
    const day = dayNumber(date);
    while ((recent.days[0] ?? day) <= day - days) {
      recent.days.shift();
      recent.values.shift();
    }
    recent.days.push(day);
    recent.values.push(series.get(date) ?? NaN);
    averages.set(date, meanOf(recent.values) ?? NaN);
  }
  return averages;
}

/** Every value moved so many days later. */
export const shiftSeries = (series: DailySeries, days: number): DailySeries =>
  new Map([...series].map(([date, value]) => [addDays(date, days), value]));
