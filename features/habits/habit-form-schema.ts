import { z } from 'zod';

import type { LocalDate } from '@/core/dates';
import { chosenWeekdays, EVERY_DAY, habitStart, type HabitDef } from '@/core/habits';
import { fields, habitSchema } from '@/core/schemas';
import { typedTime } from '@/hooks/typed-time';
import { i18n } from '@/services/i18n';

export const SCHEDULES = ['daily', 'weekdays'] as const;

export const habitFormSchema = z
  .object({
    name: z.string().trim().pipe(habitSchema.shape.name),
    schedule: z.enum(SCHEDULES),
    weekdays: habitSchema.shape.schedules.element.shape.weekdays,
    start: fields.localDate,
    reminderTime: typedTime.nullable(),
  })
  .refine(({ schedule, weekdays }) => schedule === 'daily' || weekdays.length > 0, {
    path: ['weekdays'],
    error: i18n.t('habits.form.noWeekday'),
  });

export function habitFormValues(
  habit: HabitDef | undefined,
  today: LocalDate,
): z.input<typeof habitFormSchema> {
  const weekdays = habit ? chosenWeekdays(habit) : EVERY_DAY;
  const daily = weekdays.length === EVERY_DAY.length;
  return {
    name: habit?.name ?? '',
    schedule: daily ? 'daily' : 'weekdays',
    weekdays: daily ? [] : [...weekdays],
    start: habit ? habitStart(habit) : today,
    reminderTime: habit?.reminderTime ?? null,
  };
}
