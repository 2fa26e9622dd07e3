import { daysBetween, type LocalDate } from '@/core/dates';
import { distinctWorkouts, isSameWorkout, type WorkoutDraft } from '@/core/training';

import { average, isNear, known } from './arithmetic';
import { exerciseKey } from './gym';
import { paceOf } from './pace';
import { sessionOf, type Session } from './session';
import { isSameShape, type Shape } from './shape';

/** Further back, a session says more about that year's fitness than about the night before it. */
export const SIMILAR_WITHIN_DAYS = 180;
const MOST_SIMILAR = 5;
export const FEWEST_TO_COMPARE = 4;

/** How one session went, and the night before it. */
export interface Outcome {
  workoutId: string;
  date: LocalDate;
  distanceM: number | null;
  shape: Shape | null;
  /** The reps' pace in an interval run, and the whole run's in a steady one. */
  paceSPerKm: number | null;
  onTarget: { hit: number; of: number } | null;
  volumeKg: number | null;
  sleepMin: number | null;
  hrvMs: number | null;
  ill: boolean;
}

/** Means over the sessions on one side. `result` is in the unit that `Together.result` names. */
interface Side {
  sessions: number;
  factor: number;
  result: number;
}

/** The sessions with more sleep, or higher HRV, beside those with less. It shows no cause. */
export interface Together {
  factor: 'sleepMin' | 'hrvMs';
  result: 'paceSPerKm' | 'volumeKg';
  higher: Side;
  lower: Side;
}

/** The workouts before this one, each once, newest first. */
export const workoutsBefore = (
  workout: WorkoutDraft,
  all: readonly WorkoutDraft[],
): WorkoutDraft[] =>
  distinctWorkouts(all.filter(({ sport }) => sport === workout.sport)).filter(
    (other) => other.startAt < workout.startAt && !isSameWorkout(other, workout),
  );

function shareMostExercises(a: WorkoutDraft, b: WorkoutDraft): boolean {
  const namesIn = ({ sets }: WorkoutDraft) => new Set(known((sets ?? []).map(exerciseKey)));
  const [ours, theirs] = [namesIn(a), namesIn(b)];
  const shared = [...ours].filter((name) => theirs.has(name)).length;
  return shared > 0.6 * Math.max(ours.size, theirs.size);
}

function isSimilar(workout: WorkoutDraft, session: Session, other: WorkoutDraft): boolean {
  if (session.type === 'summary') return false;
  if (session.type === 'gym') return shareMostExercises(workout, other);
  if (session.type === 'steady') {
    if (!workout.distanceM || !isNear(workout.distanceM, other.distanceM ?? 0, 0.15)) return false;
    return sessionOf(other).type === 'steady';
  }
  const theirs = sessionOf(other);
  return theirs.type === 'intervals' && isSameShape(session.shape, theirs.shape);
}

/** The latest few of `earlier` that have the same shape. */
export function similarWorkouts(
  workout: WorkoutDraft,
  earlier: readonly WorkoutDraft[],
): WorkoutDraft[] {
  const session = sessionOf(workout);
  const similar: WorkoutDraft[] = [];
  for (const other of earlier) {
    if (similar.length === MOST_SIMILAR) break;
    if (daysBetween(other.date, workout.date) > SIMILAR_WITHIN_DAYS) break;
    if (isSimilar(workout, session, other)) similar.push(other);
  }
  return similar;
}

export function resultOf(
  workout: WorkoutDraft,
  session: Session,
): Omit<Outcome, 'sleepMin' | 'hrvMs' | 'ill'> {
  const intervals = session.type === 'intervals' ? session : null;
  const target = 'target' in session ? session.target : null;
  return {
    workoutId: workout.id,
    date: workout.date,
    distanceM: workout.distanceM,
    shape: intervals?.shape ?? null,
    paceSPerKm:
      session.type === 'steady'
        ? paceOf(workout.durationS, workout.distanceM)
        : (intervals?.work.paceSPerKm ?? null),
    onTarget: target && { hit: target.hit, of: target.of },
    volumeKg: session.type === 'gym' ? session.volumeKg : null,
  };
}

/** Parts the sessions of well days as evenly as it can while equal values stay on one side. */
export function whatWentTogether(
  outcomes: readonly Outcome[],
  result: Together['result'],
): Together[] {
  return (['sleepMin', 'hrvMs'] as const).flatMap((factor) => {
    const pairs = outcomes
      .filter(({ ill }) => !ill)
      .flatMap(({ [factor]: x, [result]: y }) => (x === null || y === null ? [] : [{ x, y }]))
      .sort((a, b) => a.x - b.x);
    const [cut] = pairs
      .map((_, index) => index)
      .filter((at) => at >= 2 && at <= pairs.length - 2 && pairs[at]?.x !== pairs[at - 1]?.x)
      .sort((a, b) => Math.abs(a - pairs.length / 2) - Math.abs(b - pairs.length / 2));
    if (cut === undefined) return [];
    const side = (some: typeof pairs): Side => ({
      sessions: some.length,
      factor: average(some.map(({ x }) => x)),
      result: average(some.map(({ y }) => y)),
    });
    return [{ factor, result, lower: side(pairs.slice(0, cut)), higher: side(pairs.slice(cut)) }];
  });
}
