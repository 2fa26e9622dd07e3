import { habitSeries } from '@/core/habits';
import type { Series, UseSeries } from '@/hooks/series';
import { useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';

import { shareText } from './habit-display';
import { useHabits } from './use-habits';

export const useHabitSeries: UseSeries = (span) => {
  const habits = useHabits();
  const today = useToday();
  const { rows, status, retry } = useRecords('habitCheck', span);

  const series = habits.map((habit): Series => ({
    id: `habit:${habit.id}`,
    group: 'habit',
    name: habit.name,
    hue: 'done',
    icon: 'checkmark-circle',
    kind: 'check',
    unfinishedToday: true,
    format: shareText,
    dormant: !habit.active,
    values: habitSeries(habit, rows, span, today),
  }));
  return { series, status, retry };
};
