import { dateOfDayNumber, DAY_MS, spanEnding, type DateSpan, type LocalDate } from '@/core/dates';

export const WINDOW_DAYS = 90;
export const MAX_QUESTION_LENGTH = 4000;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;
export const ANSWER_WITHIN_S = 60;

/** The days that the companion may know of. */
export const windowEnding = (today: LocalDate): DateSpan => spanEnding(today, WINDOW_DAYS);

/** A device's date, held to one that it is now somewhere, so that no device can move the window. */
export function possibleToday(claimed: LocalDate, now: number): LocalDate {
  const dateAt = (utcOffsetHours: number) => dateOfDayNumber(now / DAY_MS + utcOffsetHours / 24);
  const [earliest, latest] = [dateAt(-12), dateAt(14)];
  return claimed < earliest ? earliest : claimed > latest ? latest : claimed;
}
