import { z } from 'zod';

import { MINUTE_MS } from '@/core/dates';
import { fields } from '@/core/schemas';
import { foldZones, heartRateOrNull, ZONE_COUNT, type Sport } from '@/core/workouts';
import {
  dayValue,
  fieldOf,
  figure,
  label,
  mapRecord,
  originOf,
  remoteId,
  sleepValue,
} from '@/server/connections/mapping';
import type { Finding } from '@/server/connections/provider';
import { isoSeconds, wallClock } from '@/server/connections/time';

/** Polar spells some keys with hyphens and others with underscores. */
const polarObject = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z
    .record(z.string(), z.unknown())
    .transform((record): unknown =>
      Object.fromEntries(
        Object.entries(record).map(([key, value]) => [key.replaceAll('-', '_'), value]),
      ),
    )
    .pipe(z.object(shape));

const exerciseSchema = polarObject({
  id: remoteId,
  start_time: wallClock,
  start_time_utc_offset: z.int(),
  duration: isoSeconds,
  distance: figure,
  heart_rate: z.object({ average: figure }).nullish(),
  sport: z.string().nullish(),
  detailed_sport_info: z.string().nullish(),
  device: label(120),
  heart_rate_zones: z
    .array(polarObject({ index: z.int(), lower_limit: z.number(), in_zone: isoSeconds }))
    .nullish(),
});

const SPORTS: [RegExp, Sport][] = [
  [/^WATER/, 'other'],
  [/RUNNING|JOGGING/, 'run'],
  [/CYCLING|BIKING|BIKE|SPINNING/, 'ride'],
  [/SWIMMING/, 'swim'],
  [/STRENGTH/, 'strength'],
  [/WALKING/, 'walk'],
  [/HIKING/, 'hike'],
  [/ROWING/, 'row'],
  [/SKIING/, 'ski'],
  [/YOGA/, 'yoga'],
];

export const mapExercise = (record: unknown): Finding[] =>
  mapRecord(
    originOf('exercise', fieldOf(record, 'id'), record),
    exerciseSchema,
    record,
    (exercise) => {
      const sportName = `${exercise.detailed_sport_info} ${exercise.sport}`;
      const zones = (exercise.heart_rate_zones ?? []).sort((a, b) => a.index - b.index);
      const hrZonesS = foldZones(zones.map((zone) => zone.in_zone));
      const floors = zones.slice(0, ZONE_COUNT).map((zone) => zone.lower_limit);
      const workout = {
        externalId: exercise.id,
        sport: SPORTS.find(([name]) => name.test(sportName))?.[1] ?? 'other',
        title: null,
        date: exercise.start_time.slice(0, 10),
        startAt: Date.parse(`${exercise.start_time}Z`) - exercise.start_time_utc_offset * MINUTE_MS,
        durationS: Math.round(exercise.duration),
        distanceM: exercise.distance || null,
        avgHr: heartRateOrNull(exercise.heart_rate?.average),
        hrZonesS,
        belowZonesS: null,
        hrZoneFloors: hrZonesS && floors.length === ZONE_COUNT ? floors : null,
        sets: null,
        deviceName: exercise.device,
      };
      return [{ kind: 'workout', workout }];
    },
  );

const nightSchema = polarObject({
  date: fields.localDate,
  light_sleep: figure,
  deep_sleep: figure,
  rem_sleep: figure,
  unrecognized_sleep_stage: figure,
});

export const mapNight = (record: unknown): Finding[] =>
  mapRecord(
    originOf('night', fieldOf(record, 'date'), record),
    nightSchema,
    record,
    ({ date, ...stages }) => {
      const asleepS = Object.values(stages).reduce<number>(
        (sum, seconds) => sum + (seconds ?? 0),
        0,
      );
      return [sleepValue(date, asleepS)];
    },
  );

const rechargeSchema = polarObject({ date: fields.localDate, heart_rate_variability_avg: figure });

export const mapRecharge = (record: unknown): Finding[] =>
  mapRecord(
    originOf('recharge', fieldOf(record, 'date'), record),
    rechargeSchema,
    record,
    (night) => [dayValue('hrv_rmssd', night.date, night.heart_rate_variability_avg)],
  );

const dailyActivitySchema = polarObject({ start_time: wallClock, steps: figure });

export function mapDailyActivity(record: unknown): Finding[] {
  const origin = originOf('day', String(fieldOf(record, 'start_time')).slice(0, 10), record);
  return mapRecord(origin, dailyActivitySchema, record, (day) => [
    dayValue('steps', day.start_time.slice(0, 10), day.steps),
  ]);
}
