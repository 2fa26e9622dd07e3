import { isWithin, type DateSpan, type LocalDate } from '@/core/dates';
import { sickDays } from '@/core/events';
import type { EntryDraft } from '@/core/metrics';
import type { Source, UnitSystem } from '@/core/schemas';
import type { TargetDraft, WorkoutDraft } from '@/core/training';

import { paceOf, stretchOf, type Stretch } from './pace';
import { ownBandFor, sessionOf, type Session } from './session';
import {
  resultOf,
  similarWorkouts,
  whatWentTogether,
  workoutsBefore,
  type Outcome,
  type Together,
} from './similar';
import {
  builtInSeries,
  readingProviders,
  thatDay,
  type DatedEvent,
  type HrvMeasure,
  type ThatDay,
} from './that-day';
import { zonesOf, type Zones } from './zones';

export interface WorkoutJournal {
  workouts: readonly WorkoutDraft[];
  targets: readonly TargetDraft[];
  entries: readonly EntryDraft[];
  events: readonly DatedEvent[];
  /** Nothing dated outside it is read, for baselines, records or earlier sessions. */
  span: DateSpan;
  /** Targets are judged in whole seconds per kilometre, or per mile. */
  units?: UnitSystem;
}

export type Missing =
  'laps' | 'distance' | 'target' | 'sets' | 'heartRate' | 'zones' | 'sleep' | 'hrv' | 'restingHr';

export interface Breakdown {
  workout: WorkoutDraft;
  overall: Stretch;
  session: Session;
  zones: Zones | null;
  day: ThatDay;
  /** The providers behind the sleep, HRV and resting heart rates. */
  credits: Source[];
  outcome: Outcome;
  /** Earlier sessions of the same shape, newest first. */
  earlier: Outcome[];
  /** The one measure that every outcome's `hrvMs` is in. */
  hrvMeasure: HrvMeasure;
  together: Together[];
  missing: Missing[];
}

function missingFrom({
  workout,
  overall,
  session,
  zones,
  day,
}: Omit<Breakdown, 'missing'>): Missing[] {
  const gaps: [Missing, boolean][] = [
    ['laps', session.type === 'steady' && session.segments.length < 2],
    ['distance', workout.sport === 'run' && !overall.distanceM],
    ['target', session.type === 'intervals' && !session.target],
    ['sets', workout.sport === 'strength' && session.type !== 'gym'],
    ['heartRate', !overall.avgHr],
    ['zones', !zones],
    ['sleep', !day.sleep],
    ['hrv', !day.hrv],
    ['restingHr', !day.restingHr],
  ];
  return gaps.filter(([, isMissing]) => isMissing).map(([name]) => name);
}

/** Every figure about one workout. The screen and the companion's prompt both come from this. */
export function breakDown(workout: WorkoutDraft, journal: WorkoutJournal): Breakdown {
  const { span, units, targets, events } = journal;
  const isReadable = (row: { profileId: string; date: LocalDate }) =>
    row.profileId === workout.profileId && isWithin(row.date, span);
  const workouts = journal.workouts.filter(isReadable);
  const entries = journal.entries.filter(isReadable);
  const seriesOf = builtInSeries(workout.profileId, entries);
  const bandOf = (one: WorkoutDraft) => ownBandFor(one, { workouts, targets });

  const before = workoutsBefore(workout, workouts);
  const similar = similarWorkouts(workout, before);
  const session = sessionOf(workout, { band: bandOf(workout), units, earlier: before });
  const day = thatDay(workout.date, seriesOf, events);

  const rmssd = seriesOf('hrv_rmssd');
  const hrvMeasure =
    day.hrv?.measure ?? (similar.some(({ date }) => rmssd.has(date)) ? 'hrv_rmssd' : 'hrv_sdnn');
  const [sleep, hrv] = [seriesOf('sleep'), seriesOf(hrvMeasure)];
  const outcomeOf = (one: WorkoutDraft, its: Session): Outcome => ({
    ...resultOf(one, its),
    sleepMin: sleep.get(one.date) ?? null,
    hrvMs: hrv.get(one.date) ?? null,
    ill: sickDays(events, { from: one.date, to: one.date }).size > 0,
  });
  const outcome = outcomeOf(workout, session);
  const earlier = similar.map((one) =>
    outcomeOf(one, sessionOf(one, { band: bandOf(one), units })),
  );

  const figures = {
    workout,
    overall: {
      durationS: workout.durationS,
      distanceM: workout.distanceM || null,
      paceSPerKm: paceOf(workout.durationS, workout.distanceM),
      avgHr: workout.avgHr ?? stretchOf(workout.intervals).avgHr,
    },
    session,
    zones: zonesOf(workout),
    day,
    credits: readingProviders(workout.profileId, entries),
    outcome,
    earlier,
    hrvMeasure,
    together: whatWentTogether(
      [outcome, ...earlier],
      session.type === 'gym' ? 'volumeKg' : 'paceSPerKm',
    ),
  };
  return { ...figures, missing: missingFrom(figures) };
}
