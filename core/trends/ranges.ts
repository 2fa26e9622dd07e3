import { addDays, spanEnding, type DateSpan, type LocalDate } from '@/core/dates';

/** How many series one chart may overlay. */
export const MAX_COMPARED = 3;

export const RANGES = ['4w', '12w', '1y'] as const;
export type Range = (typeof RANGES)[number];

export const RANGE_DAYS: Record<Range, number> = { '4w': 28, '12w': 84, '1y': 365 };

export const rangeSpan = (range: Range, end: LocalDate): DateSpan =>
  spanEnding(end, RANGE_DAYS[range]);

/** The end of the period before or after this one, which is never later than today. */
export function steppedEnd(
  range: Range,
  end: LocalDate,
  step: -1 | 1,
  today: LocalDate,
): LocalDate {
  const stepped = addDays(end, step * RANGE_DAYS[range]);
  return stepped < today ? stepped : today;
}

/** The last day that may be compared: a running total for today would read as a fall. */
export const lastFinishedDay = (
  end: LocalDate,
  today: LocalDate,
  unfinishedToday: boolean,
): LocalDate => (unfinishedToday && end >= today ? addDays(today, -1) : end);
