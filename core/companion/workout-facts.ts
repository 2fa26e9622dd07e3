import {
  BASELINE_MIN_VALUES,
  breakDown,
  type Breakdown,
  type Missing,
  type Outcome,
  type Reading,
  type Together,
  type WorkoutDraft,
  type ZoneTime,
} from '@/core/workouts';

import type { JournalWindow } from './journal';
import { sessionFacts, shapeText, stretchText } from './session-facts';
import {
  bpm,
  counted,
  day,
  difference,
  listed,
  measuresIn,
  minutes,
  number,
  percent,
  seconds,
  type Measures,
} from './wording';

const HRV_NAMES = { hrv_rmssd: 'HRV (RMSSD)', hrv_sdnn: 'HRV (SDNN)' };
const STANDINGS = { below: 'below', usual: 'within', above: 'above' };
const MISSING_NAMES: Record<Missing, string> = {
  laps: 'laps',
  distance: 'distance',
  target: 'a target pace',
  sets: 'sets',
  heartRate: 'heart rate',
  zones: 'heart-rate zones',
  sleep: "that night's sleep",
  hrv: 'HRV',
  restingHr: 'resting heart rate',
};

const ms = (value: number) => `${Math.round(value)} ms`;

function overallText({ workout: { sport, date }, overall }: Breakdown, say: Measures): string {
  const onFoot = ['run', 'walk', 'hike'].includes(sport);
  const speed = !onFoot && overall.paceSPerKm && say.speed(overall.paceSPerKm);
  const whole = stretchText(onFoot ? overall : { ...overall, paceSPerKm: null }, say);
  return `${day(date)}, ${sport}, from start to finish: ${listed([whole, speed])}`;
}

function zoneText({ zone, seconds: time, share, fromBpm, toBpm }: ZoneTime): string {
  const limits = listed([fromBpm && `from ${bpm(fromBpm)}`, toBpm && `up to ${bpm(toBpm)}`], ' ');
  const name = listed([zone === 0 ? 'Below zone 1' : `Zone ${zone}`, limits && `(${limits})`], ' ');
  return `${name}: ${seconds(time)}, ${percent(100 * share)}`;
}

function readingText(name: string, reading: Reading | null, format: (value: number) => string) {
  if (!reading) return null;
  const { value, baseline, baselineDays } = reading;
  const against = baseline
    ? `${difference(baseline.difference, format, ['above', 'below', 'level with'])} the mean of ${format(baseline.mean)} over ${counted(baselineDays, 'earlier day')}, which is ${STANDINGS[baseline.standing]} the usual range`
    : `with no baseline yet (${baselineDays} of ${BASELINE_MIN_VALUES} earlier days)`;
  return `${name}: ${format(value)}, ${against}`;
}

const resultText = (result: Outcome, say: Measures) =>
  listed([
    result.shape && shapeText(result.shape, say),
    result.paceSPerKm && `${result.shape ? 'reps at ' : ''}${say.pace(result.paceSPerKm)}`,
    result.onTarget && `${result.onTarget.hit} of ${result.onTarget.of} on target`,
    result.volumeKg && `working volume ${say.weight(result.volumeKg)}`,
  ]);

const earlierText = (outcome: Outcome, hrvName: string, say: Measures) =>
  `Earlier session of the same shape, ${day(outcome.date)}: ${listed([
    !outcome.shape && outcome.distanceM && say.distance(outcome.distanceM),
    resultText(outcome, say),
    `sleep ${outcome.sleepMin === null ? 'not recorded' : minutes(outcome.sleepMin)}`,
    outcome.hrvMs === null ? 'HRV not recorded' : `${hrvName} ${ms(outcome.hrvMs)}`,
  ])}`;

function togetherText({ factor, result, higher, lower }: Together, say: Measures): string {
  const side = (one: Together['higher']) =>
    `${counted(one.sessions, 'session')} with ${factor === 'sleepMin' ? `a mean sleep of ${minutes(one.factor)}` : `a mean HRV of ${ms(one.factor)}`} averaged ${result === 'volumeKg' ? say.weight(one.result) : say.pace(one.result)}`;
  return `What went together: ${side(higher)}; ${side(lower)}. That is too few to show a cause.`;
}

/** The breakdown that the workout's screen shows, from the window alone. Its title stays out. */
export function workoutFacts(workout: WorkoutDraft, window: JournalWindow): string[] {
  const say = measuresIn(window.units);
  const breakdown = breakDown(workout, window);
  const { session, zones, day: thatDay, earlier, together, missing } = breakdown;
  const hrvName = HRV_NAMES[breakdown.hrvMeasure];
  return [
    overallText(breakdown, say),
    ...sessionFacts(session, say),
    ...(zones ?? []).map(zoneText),
    readingText('Sleep the night before', thatDay.sleep, minutes),
    readingText(`${hrvName} that day`, thatDay.hrv, ms),
    readingText('Resting heart rate that day', thatDay.restingHr, bpm),
    thatDay.energy !== null && `Energy that day: ${number(thatDay.energy)}/5`,
    thatDay.stress !== null && `Stress that day: ${number(thatDay.stress)}/5`,
    thatDay.ill && 'The person was ill that day.',
    ...earlier.map((outcome) => earlierText(outcome, hrvName, say)),
    earlier.length === 0 && 'No earlier session of the same shape in these 90 days.',
    ...together.map((one) => togetherText(one, say)),
    missing.length > 0 && `Not recorded: ${listed(missing.map((gap) => MISSING_NAMES[gap]))}`,
  ].flatMap((line) => line || []);
}
