import type { PaceBand, UnitSystem } from '@/core/schemas';
import { isSameWorkout, type TargetDraft, type WorkoutDraft } from '@/core/training';

import { breakDownGym, type GymSession } from './gym';
import { breakDownRun, type IntervalRun, type SteadyRun } from './run';

/** What was done in a workout. Sports with no breakdown of their own get a plain summary. */
export type Session = IntervalRun | SteadyRun | GymSession | { type: 'summary' };

interface SessionOptions {
  band?: PaceBand | null;
  units?: UnitSystem;
  /** Newest first; a gym session's records and changes come from them. */
  earlier?: readonly WorkoutDraft[];
}

export function sessionOf(
  workout: WorkoutDraft,
  { band, units, earlier }: SessionOptions = {},
): Session {
  if (workout.sport === 'run') return breakDownRun(workout.intervals, band, units);
  return workout.sets?.length ? breakDownGym(workout.sets, earlier) : { type: 'summary' };
}

/** The person's targets for a workout, its own first. One set on a poorer copy still counts. */
export function targetsFor<Target extends TargetDraft>(
  workout: WorkoutDraft,
  { workouts, targets }: { workouts: readonly WorkoutDraft[]; targets: readonly Target[] },
): Target[] {
  if (targets.length === 0) return [];
  const copies = workouts.filter((copy) => copy.id !== workout.id && isSameWorkout(copy, workout));
  return [workout, ...copies].flatMap(({ id }) => targets.filter((own) => own.workoutId === id));
}

export function ownBandFor(...args: Parameters<typeof targetsFor>): PaceBand | null {
  const [target] = targetsFor(...args);
  return target ? { fastSPerKm: target.fastSPerKm, slowSPerKm: target.slowSPerKm } : null;
}
