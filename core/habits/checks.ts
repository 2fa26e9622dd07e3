import { addDays, datesIn, type DailySeries, type DateSpan, type LocalDate } from '@/core/dates';
import { naturalId, type Draft } from '@/core/records';

import { habitStart, isDue, type HabitDef } from './schedule';

export type CheckDraft = Draft<'habitCheck'>;

type Tracked = Pick<HabitDef, 'id' | 'schedules'>;
type Checks = readonly Pick<CheckDraft, 'habitId' | 'date' | 'done'>[];

/** A habit's one check for a day. Every device derives the same id, so it is stored once. */
export const habitCheck = (
  { id, profileId }: Pick<HabitDef, 'id' | 'profileId'>,
  date: LocalDate,
  done: boolean,
): CheckDraft => ({ id: naturalId(id, date), profileId, habitId: id, date, done });

/** The days on which a habit was done. Other habits' checks are ignored. */
export const doneDates = ({ id }: Pick<HabitDef, 'id'>, checks: Checks): ReadonlySet<LocalDate> =>
  new Set(checks.filter((check) => check.habitId === id && check.done).map(({ date }) => date));

export interface Streak {
  /** Scheduled days done in a row. */
  length: number;
  /** The missed day before them, or null if they reach back to the habit's start. */
  missedOn: LocalDate | null;
}

/** The streak as it stood on a date. Today stays open: not done yet is not missed. */
export function streakOf(habit: Tracked, checks: Checks, today: LocalDate, on = today): Streak {
  const done = doneDates(habit, checks);
  const start = habitStart(habit);
  let length = 0;
  for (let date = on; date >= start; date = addDays(date, -1)) {
    if (!isDue(habit, date)) continue;
    if (done.has(date)) length++;
    else if (date < today) return { length, missedOn: date };
  }
  return { length, missedOn: null };
}

/** 1 for each scheduled day done and 0 for each missed, oldest first. An open today is absent. */
export function habitSeries(
  habit: Tracked,
  checks: Checks,
  span: DateSpan,
  today: LocalDate,
): DailySeries {
  const done = doneDates(habit, checks);
  return new Map(
    datesIn(span)
      .filter((date) => isDue(habit, date) && (date < today || done.has(date)))
      .map((date) => [date, Number(done.has(date))]),
  );
}
