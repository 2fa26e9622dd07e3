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

  const series = habits.flatMap((habit): Series | [] => {
    const values = habitSeries(habit, rows, span, today);
    if (!habit.active && values.size === 0) return [];
    return {
      id: `habit:${habit.id}`,
      group: 'habit',
      name: habit.name,
      hue: 'done',
      icon: 'checkmark-circle',
      kind: 'check',
      unfinishedToday: true,
      format: shareText,
      values,
    };
  });
  return { series, status, retry };
};
