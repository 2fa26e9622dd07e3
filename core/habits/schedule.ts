import { weekdayOf, type LocalDate } from '@/core/dates';
import type { Draft } from '@/core/records';

export type HabitDef = Draft<'habit'>;

type Scheduled = Pick<HabitDef, 'schedules'>;

export const EVERY_DAY: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

/** Later than any date that a record can hold. */
const NEVER = '9999-12-31';

export const habitStart = ({ schedules }: Scheduled): LocalDate => schedules[0]?.from ?? NEVER;

/** Days before a habit began, and days on which it was archived, are not due. */
export const isDue = ({ schedules }: Scheduled, date: LocalDate): boolean =>
  schedules.findLast(({ from }) => from <= date)?.weekdays.includes(weekdayOf(date)) ?? false;

/** The weekdays last chosen, which an archived habit returns to. */
export const chosenWeekdays = ({ schedules }: Scheduled): readonly number[] =>
  schedules.findLast(({ weekdays }) => weekdays.length > 0)?.weekdays ?? EVERY_DAY;

/** Changes the weekdays from a date on. Earlier days keep the schedule that they had. */
export function rescheduled(habit: HabitDef, chosen: readonly number[], date: LocalDate): HabitDef {
  const weekdays = EVERY_DAY.filter((weekday) => chosen.includes(weekday));
  const earlier = habit.schedules.filter(({ from }) => from < date);
  if (earlier.at(-1)?.weekdays.join() === weekdays.join()) return { ...habit, schedules: earlier };
  const from = earlier.length > 0 ? date : (habit.schedules[0]?.from ?? date);
  return { ...habit, schedules: [...earlier, { from, weekdays }] };
}

/** Moves the first day. An earlier one extends the first schedule back to it. */
export function startingOn(habit: HabitDef, date: LocalDate): HabitDef {
  const first = habit.schedules.findLastIndex(
    ({ from, weekdays }) => from <= date && weekdays.length > 0,
  );
  const schedules = habit.schedules.slice(Math.max(first, 0)).map(({ from, weekdays }, index) => ({
    from: index === 0 || from < date ? date : from,
    weekdays,
  }));
  return { ...habit, schedules };
}

/** Nothing is due from that date on, so the pause neither counts as missed nor ends the streak. */
export const archived = (habit: HabitDef, from: LocalDate): HabitDef => ({
  ...habit,
  active: false,
  schedules: [
    ...habit.schedules,
    { from: from > habitStart(habit) ? from : habitStart(habit), weekdays: [] },
  ],
});

export const restored = (habit: HabitDef, date: LocalDate): HabitDef => ({
  ...rescheduled(habit, chosenWeekdays(habit), date),
  active: true,
});
