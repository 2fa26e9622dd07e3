import { addDays, type DailySeries, type DateSpan, type LocalDate } from '@/core/dates';

import { meanOf } from './series';

export const WEEK_DAYS = 7;
export const MIN_WEEK_VALUES = 4;
/** With fewer logged days than this, a series gets no summary. */
export const MIN_TREND_DAYS = 7;

const STEADY_PCT = 5;
/** Exactly 5% is a change, even where floating point makes it 4.999999999999997. */
const ROUNDING = 1e-9;

export interface Week {
  /** Longer than seven days where it steps over excluded ones. */
  span: DateSpan;
  /** How many of its seven days have a value. */
  logged: number;
  mean: number | null;
}

export interface WeekChange {
  current: number;
  previous: number;
  /** Null when the previous mean is 0. */
  changePct: number | null;
  steady: boolean;
}

function weekEnding(series: DailySeries, end: LocalDate, excluded: ReadonlySet<LocalDate>): Week {
  const days: LocalDate[] = [];
  for (let date = end; days.length < WEEK_DAYS; date = addDays(date, -1)) {
    if (!excluded.has(date)) days.push(date);
  }
  const values = days.flatMap((date) => series.get(date) ?? []);
  return {
    span: { from: days.at(-1) ?? end, to: days[0] ?? end },
    logged: values.length,
    mean: meanOf(values),
  };
}

/** The last seven days that are not excluded, and the seven before them. */
export function lastTwoWeeks(
  series: DailySeries,
  end: LocalDate,
  excluded: ReadonlySet<LocalDate>,
): { current: Week; previous: Week } {
  const current = weekEnding(series, end, excluded);
  return { current, previous: weekEnding(series, addDays(current.span.from, -1), excluded) };
}

const reportedMean = ({ logged, mean }: Week) => (logged >= MIN_WEEK_VALUES ? mean : null);

/** Null unless each week has four values. */
export function weekOverWeek(
  series: DailySeries,
  end: LocalDate,
  excluded: ReadonlySet<LocalDate>,
): WeekChange | null {
  const weeks = lastTwoWeeks(series, end, excluded);
  const current = reportedMean(weeks.current);
  const previous = reportedMean(weeks.previous);
  if (current === null || previous === null) return null;

  if (Math.abs(previous) < ROUNDING) {
    return { current, previous: 0, changePct: null, steady: Math.abs(current) < ROUNDING };
  }
  const changePct = ((current - previous) / Math.abs(previous)) * 100;
  return { current, previous, changePct, steady: Math.abs(changePct) < STEADY_PCT - ROUNDING };
}
