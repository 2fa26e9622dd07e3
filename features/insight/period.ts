import type { DailySeries, DateSpan, LocalDate } from '@/core/dates';
import { lastFinishedDay, seriesWithin } from '@/core/trends';
import type { Series } from '@/hooks/series';

/** The days on show, and which of them count. */
export interface Period {
  span: DateSpan;
  today: LocalDate;
  /** The sick days, unless they are included. */
  excluded: ReadonlySet<LocalDate>;
}

export const lastComparedDay = (series: Series, { span, today }: Period): LocalDate =>
  lastFinishedDay(span.to, today, series.unfinishedToday);

/** The values that figures are made of: no excluded day, and no total that is still running. */
export const comparedValues = (series: Series, period: Period): DailySeries =>
  seriesWithin(
    series.values,
    { from: period.span.from, to: lastComparedDay(series, period) },
    period.excluded,
  );

export const comparedById = (series: readonly Series[], period: Period) =>
  Object.fromEntries(series.map((one) => [one.id, comparedValues(one, period)]));

export function isLoggedIn(series: Series, { from, to }: DateSpan): boolean {
  for (const date of series.values.keys()) if (date >= from) return date <= to;
  return false;
}
