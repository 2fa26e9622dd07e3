import { z } from 'zod';

import { BODY_TYPES, isPlausible, type BodyTypeKey } from '@/core/body';
import { fields, type GymSet } from '@/core/schemas';
import { defaultUnit } from '@/core/units';
import {
  fieldOf,
  figure,
  label,
  mapRecord,
  originOf,
  remoteId,
  UNREADABLE,
} from '@/server/connections/mapping';
import type { Finding } from '@/server/connections/provider';
import { dateInZone, isoInstant } from '@/server/connections/time';

const exerciseSchema = z.object({
  title: label(120),
  exercise_template_id: z.string().nullish(),
  sets: z.array(
    z.object({
      type: z.string().nullish(),
      weight_kg: figure,
      reps: figure,
      distance_meters: figure,
      duration_seconds: figure,
    }),
  ),
});

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('deleted'), id: remoteId }),
  z.object({
    type: z.literal('updated'),
    workout: z.object({
      id: remoteId,
      title: label(200),
      start_time: isoInstant,
      end_time: isoInstant,
      exercises: z.array(exerciseSchema),
    }),
  }),
]);

export const eventTime = (event: unknown): number | undefined =>
  isoInstant.safeParse(
    fieldOf(fieldOf(event, 'workout'), 'updated_at') ?? fieldOf(event, 'deleted_at'),
  ).data;

const setsOf = (exercise: z.infer<typeof exerciseSchema>, assisted: boolean): GymSet[] =>
  exercise.sets.map((set) => ({
    exercise: exercise.title,
    warmup: set.type === 'warmup',
    assisted,
    reps: set.reps,
    weightKg: set.weight_kg,
    durationS: set.duration_seconds,
    distanceM: set.distance_meters,
  }));

/** Hevy keeps no time zone, so the day of a workout is its day where the person is. */
export function mapEvent(
  record: unknown,
  assistedTemplateIds: ReadonlySet<unknown>,
  timeZone: string,
): Finding[] {
  const origin = originOf('workout', fieldOf(fieldOf(record, 'workout') ?? record, 'id'), record);
  return mapRecord(origin, eventSchema, record, (event) => {
    if (event.type === 'deleted') return [{ kind: 'deletedWorkout', externalId: event.id }];
    const { id, title, start_time: startAt, end_time: endAt, exercises } = event.workout;
    const workout = {
      externalId: id,
      sport: 'strength' as const,
      title,
      date: dateInZone(startAt, timeZone),
      startAt,
      durationS: Math.round((endAt - startAt) / 1000),
      distanceM: null,
      avgHr: null,
      intervals: [],
      hrZonesS: null,
      belowZonesS: null,
      hrZoneFloors: null,
      sets: exercises.flatMap((exercise) =>
        setsOf(exercise, assistedTemplateIds.has(exercise.exercise_template_id)),
      ),
      deviceName: null,
    };
    return [{ kind: 'workout', workout }];
  });
}

/** Hevy's fields are in kilograms, centimetres and percent, whatever their names say. */
const BODY_FIELDS: Record<string, BodyTypeKey> = {
  weight_kg: 'weight',
  fat_percent: 'body_fat',
  neck_cm: 'neck',
  shoulder_cm: 'shoulders',
  chest_cm: 'chest',
  left_bicep_cm: 'arm_left',
  right_bicep_cm: 'arm_right',
  left_forearm_cm: 'forearm_left',
  right_forearm_cm: 'forearm_right',
  abdomen: 'abdomen',
  waist: 'waist',
  hips: 'hips',
  left_thigh: 'thigh_left',
  right_thigh: 'thigh_right',
  left_calf: 'calf_left',
  right_calf: 'calf_right',
};

const measuredDay = z.looseObject({ date: fields.localDate });

export const mapMeasurements = (record: unknown): Finding[] =>
  mapRecord(originOf('body', fieldOf(record, 'date'), record), measuredDay, record, (day) =>
    Object.entries(BODY_FIELDS).map(([field, type]) => {
      const unit = defaultUnit(BODY_TYPES[type].dimension, 'metric');
      const { success, data: raw } = figure.safeParse(day[field]);
      // Values arrive with noise, such as 80.50000000000045.
      const value = raw ? Number(raw.toFixed(3)) : null;
      const sound = success && (value === null || isPlausible(type, value, unit));
      return sound ? { kind: 'measurement', type, date: day.date, value, unit } : UNREADABLE;
    }),
  );
