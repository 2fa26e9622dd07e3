import type { DailySeries, LocalDate } from '@/core/dates';

import { distinctWorkouts } from './copies';
import type { WorkoutDraft } from './records';

/** Training time and distance on each day that has a workout, oldest first. */
export function trainingSeries(workouts: readonly WorkoutDraft[]): {
  minutes: DailySeries;
  distanceM: DailySeries;
} {
  const minutes = new Map<LocalDate, number>();
  const metres = new Map<LocalDate, number>();
  const byDate = distinctWorkouts(workouts).sort((a, b) => (a.date < b.date ? -1 : 1));
  for (const { date, durationS, distanceM } of byDate) {
    minutes.set(date, (minutes.get(date) ?? 0) + durationS / 60);
    if (distanceM) metres.set(date, (metres.get(date) ?? 0) + distanceM);
  }
  return { minutes, distanceM: metres };
}

/** What some workouts add up to. Each is taken to be a different one. */
export const totalsOf = (workouts: readonly WorkoutDraft[]) => ({
  count: workouts.length,
  durationS: workouts.reduce((sum, workout) => sum + workout.durationS, 0),
  distanceM: workouts.reduce((sum, workout) => sum + (workout.distanceM ?? 0), 0),
});
