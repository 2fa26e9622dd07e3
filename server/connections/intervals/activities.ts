import { z } from 'zod';

import { MAX_LAPS, type Lap } from '@/core/schemas';
import { foldZones, heartRateOrNull, ZONE_COUNT, type Sport } from '@/core/workouts';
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
import { instantInZone, isoInstant, wallClock } from '@/server/connections/time';

import { applyPlan } from './match-plan';
import { plannedSteps } from './plan';

/** Strava lets Intervals.icu pass on nothing of an activity but its id and its date. */
const isStub = (record: unknown) => fieldOf(record, 'source') === 'STRAVA';

export const listedActivity = z
  .looseObject({ id: remoteId, start_date_local: wallClock })
  .transform((activity) => ({
    id: activity.id,
    date: activity.start_date_local.slice(0, 10),
    stub: isStub(activity),
  }));

/** Figures that Intervals.icu works out can be "NaN" or "Infinity". */
const computed = figure.catch(null);

const intervalSchema = z.object({
  start_time: figure,
  moving_time: figure,
  elapsed_time: figure,
  distance: computed,
  average_heartrate: computed,
  max_heartrate: computed,
  min_heartrate: computed,
});

const activitySchema = z.object({
  id: remoteId,
  type: z.string().nullish(),
  name: label(200),
  device_name: label(120),
  source: z.string().nullish(),
  start_date: isoInstant.nullish(),
  start_date_local: wallClock,
  moving_time: figure,
  elapsed_time: figure,
  distance: computed,
  average_heartrate: computed,
  threshold_pace: computed,
  /** Each zone's upper limit. */
  icu_hr_zones: z.array(z.number()).nullish(),
  icu_hr_zone_times: z.array(z.number()).nullish(),
  icu_intervals: z.array(intervalSchema).max(MAX_LAPS).nullish(),
});
type Activity = z.infer<typeof activitySchema>;

const SPORTS: [RegExp, Sport][] = [
  [/Run$/, 'run'],
  [/Ride$/, 'ride'],
  [/Swim$/, 'swim'],
  [/Ski$/, 'ski'],
  [/^(Rowing|VirtualRow)$/, 'row'],
  [/^WeightTraining$/, 'strength'],
  [/^Walk$/, 'walk'],
  [/^Hike$/, 'hike'],
  [/^Yoga$/, 'yoga'],
];

/** The intervals' own labels are left behind: they call warm-ups and steady kilometres work. */
function lapsOf({ icu_intervals }: Activity): Lap[] {
  let elapsedS = 0;
  return (icu_intervals ?? []).map((interval) => {
    const startS = interval.start_time ?? elapsedS;
    // A standing rest has no moving time.
    const durationS = interval.moving_time || interval.elapsed_time || 0;
    elapsedS = startS + (interval.elapsed_time ?? durationS);
    return {
      startS,
      durationS,
      distanceM: interval.distance,
      avgHr: heartRateOrNull(interval.average_heartrate),
      maxHr: heartRateOrNull(interval.max_heartrate),
      minHr: heartRateOrNull(interval.min_heartrate),
      kind: null,
      target: null,
    };
  });
}

const zoneFloors = ({ icu_hr_zones: limits }: Activity) =>
  limits && limits.length >= ZONE_COUNT
    ? [0, ...limits.slice(0, ZONE_COUNT - 1).map((limit) => limit + 1)]
    : null;

/** Whatever came from Garmin has to be credited to it, whether or not the model is known. */
const deviceNameOf = ({ source, device_name: name }: Activity) =>
  source === 'GARMIN_CONNECT' && !/garmin/i.test(name ?? '') ? `Garmin ${name ?? ''}`.trim() : name;

/** Maps an activity with its intervals. `plan` is the calendar event that it is paired with. */
export function mapActivity(record: unknown, plan: unknown, timeZone: string): Finding[] {
  const origin = originOf('activity', fieldOf(record, 'id'), record);
  if (isStub(record)) return [{ origin, kind: 'skipped', reason: 'withheld' }];

  return mapRecord(origin, activitySchema, record, (activity) => {
    const durationS = activity.moving_time || activity.elapsed_time;
    if (!durationS) return [UNREADABLE];
    const sport = SPORTS.find(([name]) => name.test(activity.type ?? ''))?.[1] ?? 'other';
    const steps = sport === 'run' ? plannedSteps(plan, activity.threshold_pace) : [];
    const hrZonesS = foldZones(activity.icu_hr_zone_times ?? []);
    const workout = {
      externalId: activity.id,
      sport,
      title: activity.name,
      date: activity.start_date_local.slice(0, 10),
      startAt: activity.start_date ?? instantInZone(activity.start_date_local, timeZone),
      durationS: Math.round(durationS),
      distanceM: activity.distance || null,
      avgHr: heartRateOrNull(activity.average_heartrate),
      intervals: applyPlan(lapsOf(activity), steps),
      hrZonesS,
      belowZonesS: null,
      hrZoneFloors: hrZonesS && zoneFloors(activity),
      sets: null,
      deviceName: deviceNameOf(activity),
    };
    return [{ kind: 'workout', workout }];
  });
}
