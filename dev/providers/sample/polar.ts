import { writeFit } from '@/dev/fit';

import {
  lastDays,
  sampleDay,
  steadyRun,
  totalsOf,
  trainingDays,
  ZONE_FLOORS,
  type Outing,
} from './life';

const isoDuration = (seconds: number) => `PT${Math.floor(seconds / 60)}M${seconds % 60}S`;

export function polarExercise(outing: Outing, fields: object = {}): Record<string, unknown> {
  const { durationS, distanceM, avgHr, zonesS } = totalsOf(outing);
  return {
    id: outing.id,
    device: 'Polar Pacer Pro',
    start_time: outing.start,
    start_time_utc_offset: -new Date(outing.start).getTimezoneOffset(),
    duration: isoDuration(durationS),
    distance: distanceM,
    heart_rate: { average: avgHr },
    sport: 'RUNNING',
    detailed_sport_info: 'ROAD_RUNNING',
    heart_rate_zones: zonesS.map((seconds, index) => ({
      index: index + 1,
      'lower-limit': ZONE_FLOORS[index],
      'upper-limit': ZONE_FLOORS[index + 1] ?? 192,
      'in-zone': isoDuration(seconds),
    })),
    ...fields,
  };
}

/** Exercises, and the FIT files that hold their laps. */
export const polarTraining = (outings: Outing[]) => ({
  exercises: outings.map((outing) => polarExercise(outing)),
  files: Object.fromEntries(
    outings.map(({ id, start, laps }) => [
      id,
      writeFit({ startAt: new Date(start), laps, device: { maker: 'polar' } }),
    ]),
  ),
});

export function samplePolar() {
  const days = lastDays(28).map((date) => ({ date, ...sampleDay(date) }));
  return {
    // Saturday's run is also at Intervals.icu, and shows once when both are connected.
    ...polarTraining(trainingDays(30, 4, 6).map((date) => steadyRun(date, 7))),
    nights: days.map(({ date, sleepS }) => ({
      date,
      light_sleep: sleepS - 10_800,
      deep_sleep: 4800,
      rem_sleep: 5700,
      unrecognized_sleep_stage: 300,
    })),
    recharges: days.map(({ date, hrv }) => ({ date, heart_rate_variability_avg: hrv })),
    days: days.map(({ date, steps }) => ({ start_time: `${date}T00:00:00`, steps })),
  };
}
