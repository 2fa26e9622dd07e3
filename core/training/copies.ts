import { addDays, type DateSpan, type LocalDate } from '@/core/dates';

import type { WorkoutDraft } from './records';

const SAME_WORKOUT_OVERLAP = 0.7;

const endOf = (workout: WorkoutDraft) => workout.startAt + workout.durationS * 1000;

/** The days on which another copy of a day's workout may lie, since sources differ on time zones. */
export const daysAround = (date: LocalDate): DateSpan => ({
  from: addDays(date, -1),
  to: addDays(date, 1),
});

/** Two recordings of one workout: the same sport, sharing 70% of the longer one's time. */
export function isSameWorkout(a: WorkoutDraft, b: WorkoutDraft): boolean {
  const sharedS = (Math.min(endOf(a), endOf(b)) - Math.max(a.startAt, b.startAt)) / 1000;
  return (
    a.sport === b.sport && sharedS >= SAME_WORKOUT_OVERLAP * Math.max(a.durationS, b.durationS)
  );
}

/** What a copy can show, weighted by how much of the breakdown depends on it. */
const richness = ({ source, sets, intervals, hrZonesS, avgHr, distanceM }: WorkoutDraft) =>
  // A watch guesses at exercises; in a logger the person has named them.
  (sets?.length && source === 'strength_logger' ? 16 : 0) +
  (sets?.some((set) => set.weightKg) ? 8 : 0) +
  (sets?.length ? 4 : 0) +
  (intervals.some((lap) => lap.target) ? 4 : 0) +
  (intervals.length > 1 ? 4 : 0) +
  [hrZonesS, avgHr, distanceM].filter(Boolean).length;

const isRicher = (a: WorkoutDraft, b: WorkoutDraft) =>
  (richness(a) - richness(b) || a.intervals.length - b.intervals.length) > 0;

/** Each workout once, as its richest copy, newest first. */
export function distinctWorkouts<W extends WorkoutDraft>(workouts: readonly W[]): W[] {
  const newestFirst = [...workouts].sort((a, b) => b.startAt - a.startAt || (a.id < b.id ? -1 : 1));
  const kept: { copy: W }[] = [];
  for (const workout of newestFirst) {
    let overlapping = kept.length;
    while ((kept[overlapping - 1]?.copy.startAt ?? Infinity) <= endOf(workout)) overlapping -= 1;
    const twin = kept.slice(overlapping).find(({ copy }) => isSameWorkout(copy, workout));
    if (!twin) kept.push({ copy: workout });
    else if (isRicher(workout, twin.copy)) twin.copy = workout;
  }
  return kept.map(({ copy }) => copy);
}
