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
  const logged = [...series]
    .map(([date, value]) => ({ date, value, day: dayNumber(date) }))
    .sort((a, b) => a.day - b.day);
  return new Map(
    logged.map(({ date, value, day }, index) => {
      const recent = logged
        .slice(Math.max(0, index + 1 - days), index + 1)
        .filter((earlier) => earlier.day > day - days);
      return [date, meanOf(recent.map((earlier) => earlier.value)) ?? value];
    }),
  );
}

/** Every value moved so many days later. */
export const shiftSeries = (series: DailySeries, days: number): DailySeries =>
  new Map([...series].map(([date, value]) => [addDays(date, days), value]));
