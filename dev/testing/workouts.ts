import { randomUUID } from 'node:crypto';

import type { LocalDate } from '@/core/dates';
import type { GymSet, Lap } from '@/core/schemas';
import type { WorkoutDraft } from '@/core/workouts';

export const lapOf = (durationS: number, distanceM: number, rest: Partial<Lap> = {}) => ({
  startS: 0,
  avgHr: null,
  maxHr: null,
  minHr: null,
  kind: null,
  target: null,
  ...rest,
  durationS,
  distanceM,
});

/** A lap of so many metres at a pace in seconds per kilometre. */
export const metresAt = (metres: number, sPerKm: number, rest?: Partial<Lap>) =>
  lapOf((metres * sPerKm) / 1000, metres, rest);

export const secondsAt = (seconds: number, sPerKm: number, rest?: Partial<Lap>) =>
  lapOf(seconds, (seconds / sPerKm) * 1000, rest);

export const setOf = (
  exercise: string | null,
  weightKg: number | null,
  reps: number,
  rest: Partial<GymSet> = {},
): GymSet => ({
  exercise,
  weightKg,
  reps,
  warmup: false,
  assisted: false,
  durationS: null,
  distanceM: null,
  ...rest,
});

/** A run from a file at 07:00 UTC, as long as its laps, or 45 minutes without any. */
export function workoutOn(
  profileId: string,
  date: LocalDate,
  rest: Partial<WorkoutDraft> = {},
): WorkoutDraft {
  const id = randomUUID();
  const { intervals = [] } = rest;
  return {
    id,
    profileId,
    source: 'file_import',
    externalId: id,
    sport: rest.sets ? 'strength' : 'run',
    title: null,
    date,
    startAt: Date.parse(`${date}T07:00:00Z`),
    durationS: Math.round(intervals.reduce((sum, lap) => sum + lap.durationS, 0)) || 2700,
    distanceM: intervals.reduce((sum, lap) => sum + (lap.distanceM ?? 0), 0) || null,
    avgHr: null,
    intervals,
    hrZonesS: null,
    belowZonesS: null,
    hrZoneFloors: null,
    sets: null,
    deviceName: null,
    ...rest,
  };
}
