import { doublePrecision, integer, jsonb, text, uuid } from 'drizzle-orm/pg-core';

import type { Source } from '@/core/schemas';
import { instant } from '@/server/db/columns';
import { datedRecordTable } from '@/server/sync/record-table';

export const workouts = datedRecordTable('workouts', {
  source: text('source').$type<Source>().notNull(),
  externalId: text('external_id').notNull(),
  sport: text('sport').notNull(),
  title: text('title'),
  startAt: instant('start_at').notNull(),
  durationS: integer('duration_s').notNull(),
  distanceM: doublePrecision('distance_m'),
  avgHr: integer('avg_hr'),
  intervals: jsonb('intervals').notNull(),
  hrZonesS: doublePrecision('hr_zones_s').array(),
  belowZonesS: doublePrecision('below_zones_s'),
  hrZoneFloors: doublePrecision('hr_zone_floors').array(),
  sets: jsonb('sets'),
  deviceName: text('device_name'),
});

export const workoutTargets = datedRecordTable('workout_targets', {
  workoutId: uuid('workout_id').notNull(),
  fastSPerKm: doublePrecision('fast_s_per_km').notNull(),
  slowSPerKm: doublePrecision('slow_s_per_km').notNull(),
});
