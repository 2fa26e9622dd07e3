import { getFitGarminProductDisplayName } from 'fit-file-parser';

import { DAY_MS, dateOfDayNumber, localDateOf, type LocalDate } from '@/core/dates';
import { MAX_LAPS, workoutSchema, type Lap } from '@/core/schemas';
import { heartRateOrNull, type Sport, type WorkoutDraft } from '@/core/workouts';

import { decode, type Message, type Messages, type Pause, type Recording } from './decode';
import { instantIn, sizeIn, textIn, wordsIn } from './fields';
import { recordedLaps, splitsOf } from './laps';
import { FitError } from './limits';
import { heartRatesOf, samplesBetween, type Sample } from './samples';
import { setsOf } from './sets';
import { zoneFieldsOf } from './zones';

export type FitWorkout = Omit<WorkoutDraft, 'id' | 'profileId' | 'source'>;

interface Options {
  /** The length of the splits made for a run that was recorded as one lap. */
  splitM?: number;
  /** Awaited between the pieces of a large file, so that other work gets its turn. */
  pause?: Pause;
}

type Session = Message<'session'>;

/** One sport's part of a file: a triathlon has three, nearly every other file one. */
interface Leg {
  session: Session;
  startAt: number;
  holds: (message: { start_time?: Date }) => boolean;
  samples: Sample[];
}

const MAX_SESSIONS = 100;

/** By sub-sport first, then by sport. */
const SPORTS = new Map<Session['sport'] | Session['sub_sport'], Sport>([
  ['running', 'run'],
  ['indoor_running', 'run'],
  ['strength_training', 'strength'],
  ['cycling', 'ride'],
  ['e_biking', 'ride'],
  ['indoor_cycling', 'ride'],
  ['swimming', 'swim'],
  ['walking', 'walk'],
  ['indoor_walking', 'walk'],
  ['hiking', 'hike'],
  ['rowing', 'row'],
  ['indoor_rowing', 'row'],
  ['cross_country_skiing', 'ski'],
  ['alpine_skiing', 'ski'],
  ['yoga', 'yoga'],
]);

const sportOf = ({ sport, sub_sport }: Session): Sport =>
  SPORTS.get(sub_sport) ?? SPORTS.get(sport) ?? (sub_sport === 'treadmill' ? 'run' : 'other');

/** The day where the workout took place, if the file tells its clock; otherwise where it is read. */
function dayOf(startAt: number, activity: Message<'activity'> | undefined): LocalDate {
  const offset =
    (instantIn(activity?.local_timestamp) ?? NaN) - (instantIn(activity?.timestamp) ?? NaN);
  return Math.abs(offset) < DAY_MS
    ? dateOfDayNumber(Math.floor((startAt + offset) / DAY_MS))
    : localDateOf(startAt);
}

function deviceNameOf(file: Message<'file_id'> | undefined): string | null {
  const [maker] = wordsIn(file?.manufacturer)?.split(' ') ?? [];
  const model =
    (maker === 'Garmin' ? getFitGarminProductDisplayName(sizeIn(file?.product)) : null) ??
    textIn(file?.product_name);
  if (!maker || maker === 'Development') return model;
  return model?.toLowerCase().startsWith(maker.toLowerCase())
    ? model
    : `${maker} ${model ?? ''}`.trim();
}

function lapsOf(
  messages: Messages,
  { session, startAt, holds, samples }: Leg,
  splitM: number,
): Lap[] {
  const recorded = (messages.lap ?? []).filter(holds);
  if (recorded.length > MAX_LAPS) throw new FitError('too_many_laps');
  const laps = recordedLaps(recorded, messages.workout_step ?? [], samples, startAt);
  if (laps.length > 1 || sportOf(session) !== 'run') return laps;
  const splits = splitsOf(samples, splitM, startAt);
  return splits.length > 1
    ? splits.map((split) => ({ ...split, target: laps[0]?.target ?? null }))
    : laps;
}

function workoutOf(messages: Messages, leg: Leg, { splitM = 1000 }: Options): FitWorkout {
  const { session, startAt, samples } = leg;
  const file = messages.file_id?.[0];
  const sets = setsOf((messages.set ?? []).filter(leg.holds), messages);
  if (sets.length > MAX_LAPS) throw new FitError('too_many_laps');
  const sport = sportOf(session);
  const otherSport = [session.sub_sport, session.sport].find((name) => name && name !== 'generic');
  const avgHr = heartRateOrNull(session.avg_heart_rate) ?? heartRatesOf(samples).avgHr;

  return {
    externalId: [startAt / 1000, textIn(file?.manufacturer), sizeIn(file?.product)].join('/'),
    sport,
    title:
      textIn(messages.workout?.[0]?.wkt_name) ?? (sport === 'other' ? wordsIn(otherSport) : null),
    date: dayOf(startAt, messages.activity?.[0]),
    startAt,
    durationS: Math.round(
      sizeIn(session.total_timer_time) ?? sizeIn(session.total_elapsed_time) ?? 0,
    ),
    distanceM: sizeIn(session.total_distance) || null,
    avgHr,
    intervals: sport === 'strength' ? [] : lapsOf(messages, leg, splitM),
    ...zoneFieldsOf(messages, session, samples),
    // With no sensor on, a watch counts the whole workout as below zone 1.
    ...(avgHr === null && { belowZonesS: null }),
    sets: sets.length > 0 ? sets : null,
    deviceName: deviceNameOf(file),
  };
}

function legsOf({ messages, samples }: Recording): Leg[] {
  const sessions = (messages.session ?? [])
    .map((session) => ({ session, startAt: instantIn(session.start_time) ?? 0 }))
    .filter(({ startAt }) => startAt > 0)
    .sort((a, b) => a.startAt - b.startAt);
  if (sessions.length > MAX_SESSIONS) throw new FitError('too_many_laps');

  return sessions.map(({ session, startAt }, index) => {
    const [from, until] = [index === 0 ? 0 : startAt, sessions[index + 1]?.startAt ?? Infinity];
    const holds: Leg['holds'] = (message) => {
      const at = instantIn(message.start_time) ?? 0;
      return at >= from && at < until;
    };
    return { session, startAt, holds, samples: samplesBetween(samples, from, until) };
  });
}

/** Every workout in a FIT file, in order; at least one. Throws a `FitError`, and nothing else. */
export async function readFitWorkouts(
  bytes: Uint8Array,
  options: Options = {},
): Promise<FitWorkout[]> {
  const recording = await decode(bytes, options.pause);
  await options.pause?.();
  const workouts = legsOf(recording)
    .filter(({ session }) => session.sport !== 'transition')
    .map((leg) => workoutOf(recording.messages, leg, options))
    .filter((workout) => workout.durationS > 0);
  if (workouts.length === 0) throw new FitError('no_workout');
  if (!workoutSchema.partial().array().safeParse(workouts).success) throw new FitError('damaged');
  return workouts;
}

/** A file's workout; of several sports, the longest. */
export const readFit = async (bytes: Uint8Array, options?: Options): Promise<FitWorkout> =>
  (await readFitWorkouts(bytes, options)).reduce((a, b) => (b.durationS > a.durationS ? b : a));
