import { dayNumber, type LocalDate } from '@/core/dates';

import {
  lastDays,
  sampleDay,
  steadyRun,
  totalsOf,
  TRACK_REPS,
  trackSession,
  trainingDays,
  ZONE_FLOORS,
  type Outing,
} from './life';

export function intervalsActivity(outing: Outing, fields: object = {}): Record<string, unknown> {
  const { durationS, distanceM, avgHr, zonesS } = totalsOf(outing);
  let elapsedS = 0;
  return {
    id: `i${outing.id}`,
    type: 'Run',
    name: 'Lunch run',
    source: 'GARMIN_CONNECT',
    device_name: 'Garmin Forerunner 265',
    start_date: new Date(outing.start).toISOString(),
    start_date_local: outing.start,
    moving_time: durationS,
    elapsed_time: durationS,
    distance: distanceM,
    average_heartrate: avgHr,
    paired_event_id: null,
    icu_hr_zones: [...ZONE_FLOORS.slice(1).map((floor) => floor - 1), 192],
    icu_hr_zone_times: zonesS,
    icu_intervals: outing.laps.map((lap) => ({
      type: 'WORK',
      start_time: elapsedS,
      end_time: (elapsedS += lap.durationS),
      moving_time: lap.durationS,
      elapsed_time: lap.durationS,
      distance: lap.distanceM,
      average_heartrate: lap.avgHr,
      max_heartrate: lap.avgHr + 6,
      min_heartrate: lap.avgHr - 12,
    })),
    ...fields,
  };
}

export const stravaStub = (id: string, start: string) => ({
  id,
  icu_athlete_id: 'i1',
  start_date_local: start,
  source: 'STRAVA',
  _note: 'Not available through the API',
});

const trackPlan = (date: LocalDate) => ({
  id: dayNumber(date),
  category: 'WORKOUT',
  start_date_local: `${date}T00:00:00`,
  workout_doc: {
    steps: [
      { duration: 600, warmup: true },
      {
        reps: TRACK_REPS,
        steps: [
          { distance: 800, pace: { units: 'secs/km', start: 265, end: 255 } },
          { duration: 90, intensity: 'recovery' },
        ],
      },
      { duration: 600, cooldown: true },
    ],
  },
});

/** A track session and the planned workout that it is paired with. */
export const plannedTrackSession = (date: LocalDate) => ({
  activity: intervalsActivity(trackSession(date), {
    name: 'Track session',
    paired_event_id: dayNumber(date),
  }),
  event: trackPlan(date),
});

export function sampleIntervals(days = 42) {
  const track = trainingDays(days, 3).map(plannedTrackSession);
  return {
    activities: [
      ...track.map(({ activity }) => activity),
      ...trainingDays(days, 1, 6).map((date) => intervalsActivity(steadyRun(date, 7))),
      ...trainingDays(8, 5).map((date) => stravaStub(String(dayNumber(date)), `${date}T16:00:00`)),
    ],
    events: track.map(({ event }) => event),
    wellness: lastDays(days).map((id) => {
      const { sleepS, hrv, restingHr, steps } = sampleDay(id);
      return { id, sleepSecs: sleepS, hrv, hrvSDNN: null, restingHR: restingHr, steps };
    }),
  };
}
