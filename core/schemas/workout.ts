import { z } from 'zod';

import {
  amount,
  id,
  instant,
  localDate,
  profileRecord,
  requiredText,
  source,
  text,
} from './fields';

/** The most laps, or gym sets, in one workout. */
export const MAX_LAPS = 1000;

const size = amount.min(0);
const heartRate = z.int().min(1).max(300);

const paceBandSchema = z.object({ fastSPerKm: size, slowSPerKm: size });
export type PaceBand = z.infer<typeof paceBandSchema>;

const lapSchema = z.object({
  startS: size,
  durationS: size,
  distanceM: size.nullable(),
  avgHr: heartRate.nullable(),
  maxHr: heartRate.nullable(),
  minHr: heartRate.nullable(),
  /** Set only from a real plan. Sources' own labels are unreliable, so the rest are inferred. */
  kind: z.enum(['warmup', 'work', 'recovery', 'cooldown']).nullable(),
  target: paceBandSchema.nullable(),
});
export type Lap = z.infer<typeof lapSchema>;

const gymSetSchema = z.object({
  /** Null where a watch counted a set but did not recognise the movement. */
  exercise: requiredText(120).nullable(),
  warmup: z.boolean(),
  /** The weight helps the lift rather than resisting it. */
  assisted: z.boolean(),
  reps: z.int32().min(0).nullable(),
  weightKg: size.nullable(),
  durationS: size.nullable(),
  distanceM: size.nullable(),
});
export type GymSet = z.infer<typeof gymSetSchema>;

export const workoutSchema = profileRecord.extend({
  source,
  externalId: requiredText(200),
  sport: z.enum(['run', 'strength', 'ride', 'swim', 'walk', 'hike', 'row', 'ski', 'yoga', 'other']),
  title: text(200).nullable(),
  date: localDate,
  startAt: instant,
  /** Time in motion, without pauses, where the source tells them apart. */
  durationS: z.int32().min(0),
  distanceM: size.nullable(),
  avgHr: heartRate.nullable(),
  intervals: z.array(lapSchema).max(MAX_LAPS),
  hrZonesS: z.array(size).length(5).nullable(),
  belowZonesS: size.nullable(),
  /** Each zone's lower limit in beats per minute. */
  hrZoneFloors: z.array(size).length(5).nullable(),
  sets: z.array(gymSetSchema).max(MAX_LAPS).nullable(),
  deviceName: text(120).nullable(),
});
export type Workout = z.infer<typeof workoutSchema>;

/** A pace that the person set. It is a record of its own, so a re-import leaves it alone. */
export const workoutTargetSchema = profileRecord.extend({
  workoutId: id,
  date: localDate,
  ...paceBandSchema.shape,
});
export type WorkoutTarget = z.infer<typeof workoutTargetSchema>;
