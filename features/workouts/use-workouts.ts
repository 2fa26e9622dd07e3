import type { DateSpan, LocalDate } from '@/core/dates';
import type { Workout } from '@/core/schemas';
import { distinctWorkouts } from '@/core/training';
import { useRecords, type Loadable } from '@/hooks/use-records';

/** A span's workouts, each once, newest first. */
export function useWorkouts(span: DateSpan): Loadable & { workouts: Workout[] } {
  const { rows, status, retry } = useRecords('workout', span);
  return { workouts: distinctWorkouts(rows), status, retry };
}

/** One workout. Without its date, every month has to be read to find it. */
export function useWorkout(
  id: string | null | undefined,
  date: LocalDate | null | undefined,
): Loadable & { workout: Workout | undefined } {
  const { rows, status, retry } = useRecords(
    'workout',
    date ? { from: date, to: date } : undefined,
  );
  return { workout: rows.find((row) => row.id === id), status, retry };
}
