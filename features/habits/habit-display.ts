import { addDays } from '@/core/dates';
import { chosenWeekdays, EVERY_DAY, type HabitDef } from '@/core/habits';
import { dateText, numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

const A_MONDAY = '2024-01-01';

export const weekdayText = (weekday: number): string =>
  dateText(addDays(A_MONDAY, weekday - 1), 'weekday');

/** "Mon, Wed, Fri · 20:00" */
export function scheduleText(habit: HabitDef): string {
  const weekdays = chosenWeekdays(habit);
  const days =
    weekdays.length === EVERY_DAY.length
      ? i18n.t('habits.schedules.daily')
      : weekdays.map(weekdayText).join(', ');
  return habit.reminderTime ? i18n.t('habits.atTime', { days, time: habit.reminderTime }) : days;
}

export const shareText = (share: number): string =>
  i18n.t('habits.percent', { value: numberText(share * 100, 0) });
