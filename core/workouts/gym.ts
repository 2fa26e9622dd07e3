import { groupBy } from '@/core/collections';
import type { LocalDate } from '@/core/dates';
import type { GymSet } from '@/core/schemas';
import type { WorkoutDraft } from '@/core/training';

import { highest, isNear, total } from './arithmetic';

const MOST_REPS_FOR_ESTIMATE = 12;
/** Weights converted from pounds differ in their last decimals from one source to the next. */
const SAME_WITHIN = 0.002;

/** Epley's estimate. A single is its own maximum, and past 12 reps the formula says little. */
export function estimateOneRepMax(weightKg: number, reps: number): number | null {
  if (!(weightKg > 0 && reps >= 1 && reps <= MOST_REPS_FOR_ESTIMATE)) return null;
  return reps === 1 ? weightKg : weightKg * (1 + reps / 30);
}

/** Of the working sets alone. Null where there was nothing to measure. */
interface Lifts {
  volumeKg: number | null;
  bestSet: GymSet | null;
  oneRepMaxKg: number | null;
  heaviestKg: number | null;
  /** The most reps in a set with body weight alone. */
  mostReps: number | null;
}

const RECORD_KINDS = ['heaviestKg', 'oneRepMaxKg', 'volumeKg', 'mostReps'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface Exercise extends Lifts {
  name: string | null;
  sets: GymSet[];
  /** What beat every earlier session given. A first time sets no record. */
  records: RecordKind[];
  lastTime: (Lifts & { date: LocalDate }) | null;
  change: Record<RecordKind, number | null>;
}

export interface GymSession {
  type: 'gym';
  exercises: Exercise[];
  workingSets: number;
  volumeKg: number | null;
}

const loadOf = (set: GymSet) => (set.assisted ? 0 : (set.weightKg ?? 0));
const maxOf = (set: GymSet) => estimateOneRepMax(loadOf(set), set.reps ?? 0);

/** Less help is better, so assistance ranks as a negative weight. */
const ranks = (set: GymSet) => [
  maxOf({ ...set, reps: Math.min(set.reps ?? 0, MOST_REPS_FOR_ESTIMATE) }) ?? 0,
  (set.weightKg ?? 0) * (set.assisted ? -1 : 1),
  set.reps ?? 0,
  set.distanceM ?? 0,
  set.durationS ?? 0,
];

function better(a: GymSet, b: GymSet): GymSet {
  const others = ranks(b);
  const lead = ranks(a)
    .map((rank, index) => rank - (others[index] ?? 0))
    .find((gap) => gap !== 0);
  return (lead ?? 0) >= 0 ? a : b;
}

function liftsOf(sets: readonly GymSet[]): Lifts {
  // A weight with 0 reps is a failed attempt.
  const working = sets.filter((set) => !set.warmup && !(set.reps === 0 && loadOf(set) > 0));
  return {
    volumeKg: total(working.map((set) => loadOf(set) * (set.reps ?? 0))) || null,
    bestSet: working.length > 0 ? working.reduce(better) : null,
    oneRepMaxKg: highest(working.map(maxOf)),
    heaviestKg: highest(working.map(loadOf)) || null,
    mostReps: highest(working.map((set) => (set.weightKg ? null : set.reps))) || null,
  };
}

export const exerciseKey = (set: GymSet): string | null =>
  set.exercise?.trim().toLowerCase() ?? null;

/** `earlier` runs from the newest session back. */
export function breakDownGym(
  sets: readonly GymSet[],
  earlier: readonly Pick<WorkoutDraft, 'date' | 'sets'>[] = [],
): GymSession {
  const sessions = earlier.flatMap((session) =>
    session.sets ? [{ date: session.date, sets: groupBy(session.sets, exerciseKey) }] : [],
  );
  const exercises = [...groupBy(sets, exerciseKey)].map(([key, own]): Exercise => {
    const lifts = liftsOf(own);
    const history = sessions.flatMap((session) => {
      const same = key === null ? undefined : session.sets.get(key);
      const then = same && liftsOf(same);
      return then?.bestSet ? [{ ...then, date: session.date }] : [];
    });
    const lastTime = history[0] ?? null;
    const gainOver = (kind: RecordKind, then: number | null | undefined) => {
      const now = lifts[kind];
      if (!now || !then) return null;
      return isNear(now, then, SAME_WITHIN) ? 0 : now - then;
    };
    const change = (kind: RecordKind) => gainOver(kind, lastTime?.[kind]);
    return {
      ...lifts,
      name: own[0]?.exercise ?? null,
      sets: own,
      records: RECORD_KINDS.filter(
        (kind) => (gainOver(kind, highest(history.map((then) => then[kind]))) ?? 0) > 0,
      ),
      lastTime,
      change: {
        heaviestKg: change('heaviestKg'),
        oneRepMaxKg: change('oneRepMaxKg'),
        volumeKg: change('volumeKg'),
        mostReps: change('mostReps'),
      },
    };
  });
  return {
    type: 'gym',
    exercises: exercises.sort((a, b) => Number(a.name === null) - Number(b.name === null)),
    workingSets: sets.filter((set) => !set.warmup).length,
    volumeKg: total(exercises.map((exercise) => exercise.volumeKg ?? 0)) || null,
  };
}
