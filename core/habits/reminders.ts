import { addDays, type LocalDate } from '@/core/dates';
import type { TimeOfDay } from '@/core/times';

import { doneDates, type CheckDraft } from './checks';
import { isDue, type HabitDef } from './schedule';

export interface Reminder {
  habit: HabitDef;
  date: LocalDate;
  time: TimeOfDay;
}

const DAYS_PLANNED = 366;

/** The next reminders, soonest first: one for each day on which a habit is due and not yet done. */
export function nextReminders(
  habits: readonly HabitDef[],
  checks: readonly CheckDraft[],
  now: { date: LocalDate; time: TimeOfDay },
  limit: number,
): Reminder[] {
  const timed = habits
    .flatMap((habit) =>
      habit.active && habit.reminderTime !== null
        ? { habit, time: habit.reminderTime, done: doneDates(habit, checks) }
        : [],
    )
    .sort((a, b) => a.time.localeCompare(b.time));

  const reminders: Reminder[] = [];
  for (let ahead = 0; ahead < DAYS_PLANNED && reminders.length < limit; ahead++) {
    const date = addDays(now.date, ahead);
    for (const { habit, time, done } of timed) {
      const passed = ahead === 0 && time <= now.time;
      if (!passed && isDue(habit, date) && !done.has(date)) reminders.push({ habit, date, time });
    }
  }
  return reminders.slice(0, limit);
}
