import type { HabitDef } from '@/core/habits';
import { useRecords } from '@/hooks/use-records';

/** The open profile's habits by name, archived ones included. */
export function useHabits(): readonly HabitDef[] {
  const { rows } = useRecords('habit');
  return [...rows].sort((a, b) => a.name.localeCompare(b.name));
}
