import type { LocalDate } from '@/core/dates';
import { doneDates, habitCheck, type HabitDef } from '@/core/habits';
import { put } from '@/core/records';
import { useSave } from '@/hooks/use-save';
import { tick } from '@/services/haptics';

/** Ticks a habit on a day, or unticks it. */
export function useToggleCheck(habit: HabitDef): (date: LocalDate) => void {
  const save = useSave();
  return (date) => {
    tick();
    void save(async (read) => {
      const checks = await read('habitCheck', habit.profileId, { from: date, to: date });
      return [put('habitCheck', habitCheck(habit, date, !doneDates(habit, checks).has(date)))];
    });
  };
}
