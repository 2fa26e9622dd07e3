import dayjs from 'dayjs';

import { addDays, MINUTE_MS, type DateSpan, type LocalDate } from '@/core/dates';

/** What a clock on the wall shows, as HH:mm. */
export type TimeOfDay = string;

export const timeOfDayOf = (instant: number): TimeOfDay => dayjs(instant).format('HH:mm');

/** The instant at which this device's clock shows a time on a date. */
export const instantOf = (date: LocalDate, time: TimeOfDay): number =>
  dayjs(`${date}T${time}`).valueOf();

const TYPED_TIME = /^(\d{1,2})(?:[:.,h ]?(\d{2}))? ?(?:([ap])\.? ?(?:m\.?)?|h)?$/;

/** Reads a time as people type it: 20:00, 20.00, 2000, 20h, 8 pm. */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const [, typedHour, minute = '00', half] =
    TYPED_TIME.exec(text.trim().toLowerCase().replace(/\s+/g, ' ')) ?? [];
  const hour = Number(typedHour);
  const onTheClock = half ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!onTheClock || Number(minute) > 59) return null;
  const fullHour = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(fullHour).padStart(2, '0')}:${minute}`;
}

/** The minutes that really passed up to a time on a date, across midnight and clock changes. */
export function minutesEndingOn(date: LocalDate, start: TimeOfDay, end: TimeOfDay): number {
  const startDate = start > end ? addDays(date, -1) : date;
  return (instantOf(date, end) - instantOf(startDate, start)) / MINUTE_MS;
}

/** The days of a month that is given as YYYY-MM. */
export const spanOfMonth = (month: string): DateSpan => ({
  from: `${month}-01`,
  to: `${month}-${dayjs(`${month}-01`).daysInMonth()}`,
});
