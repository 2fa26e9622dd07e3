import { datesIn, type LocalDate } from '@/core/dates';
import { EVERY_DAY, habitCheck, isDue, type HabitDef } from '@/core/habits';
import { naturalId, put, type Edit } from '@/core/records';

import type { Story } from './story';

/** Never missed, so its streak is as long as the journal. */
export const UNBROKEN_HABIT = 'Take vitamin D';

const ROUTINES = [
  { name: UNBROKEN_HABIT, weekdays: EVERY_DAY, reminderTime: '08:00', kept: 1 },
  { name: 'Stretch', weekdays: [1, 3, 5], reminderTime: '20:00', kept: 0.85 },
  { name: 'Read before bed', weekdays: EVERY_DAY, reminderTime: null, kept: 0.8 },
];

const demoHabitId = (profileId: string, name: string): string =>
  naturalId(profileId, 'habit', name);

export function demoHabits(story: Story): Edit[] {
  const { profileId, span } = story;
  return ROUTINES.flatMap(({ name, weekdays, reminderTime, kept }) => {
    const habit: HabitDef = {
      id: demoHabitId(profileId, name),
      profileId,
      name,
      schedules: [{ from: span.from, weekdays: [...weekdays] }],
      reminderTime,
      active: true,
    };
    const wasDone = (date: LocalDate) =>
      kept === 1 ||
      (date < span.to && !story.day(date).sick && story.random(name, date).chance(kept));
    const checks = datesIn(span)
      .filter((date) => isDue(habit, date) && wasDone(date))
      .map((date) => put('habitCheck', habitCheck(habit, date, true)));
    return [put('habit', habit), ...checks];
  });
}
