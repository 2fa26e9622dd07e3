import dayjs from 'dayjs';

/** A calendar day as YYYY-MM-DD. It has no time zone, so it never moves. */
export type LocalDate = string;

/** A run of days, both ends included. */
export interface DateSpan {
  from: LocalDate;
  to: LocalDate;
}

/** One value per day. An absent date was not logged. */
export type DailySeries = ReadonlyMap<LocalDate, number>;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Days since 1970-01-01. Counting in UTC keeps clock changes out of date arithmetic. */
export const dayNumber = (date: LocalDate): number => Date.parse(date) / DAY_MS;

export const dateOfDayNumber = (day: number): LocalDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

export const isLocalDate = (text: unknown): text is LocalDate =>
  typeof text === 'string' &&
  text >= '1900' &&
  Number.isInteger(dayNumber(text)) &&
  dateOfDayNumber(dayNumber(text)) === text;

export const addDays = (date: LocalDate, days: number): LocalDate =>
  dateOfDayNumber(dayNumber(date) + days);

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  dayNumber(to) - dayNumber(from);

/** The day on which an instant falls in this device's time zone. */
export const localDateOf = (instant: number | Date): LocalDate =>
  dayjs(instant).format('YYYY-MM-DD');

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

export const monthOf = (date: LocalDate): string => date.slice(0, 7);

export const spanEnding = (to: LocalDate, days: number): DateSpan => ({
  from: addDays(to, 1 - days),
  to,
});

export const isWithin = (date: LocalDate, { from, to }: DateSpan): boolean =>
  date >= from && date <= to;

export function datesIn({ from, to }: DateSpan): LocalDate[] {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(to) - first + 1 }, (_, day) =>
    dateOfDayNumber(first + day),
  );
}
