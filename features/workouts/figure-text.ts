import type { GymSet, PaceBand, UnitSystem } from '@/core/schemas';
import { KG_PER_LB, METRES_PER_MILE } from '@/core/units';
import {
  clockText,
  paceIn,
  type Length,
  type Session,
  type Shape,
  type WorkoutDraft,
} from '@/core/workouts';
import { durationText, numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

import { distanceText, withUnit } from './workout-display';

const MOST_SETS_SPELLED_OUT = 7;

/** "4:21", per kilometre or mile. */
export const paceClock = (sPerKm: number, units: UnitSystem): string =>
  clockText(paceIn(units, sPerKm));

export const paceUnit = (units: UnitSystem): string => i18n.t(`workouts.units.${units}.pace`);

export const paceText = (sPerKm: number, units: UnitSystem): string =>
  paceClock(sPerKm, units) + paceUnit(units);

export function bandText({ fastSPerKm, slowSPerKm }: PaceBand, units: UnitSystem): string {
  const ends = new Set([paceClock(fastSPerKm, units), paceClock(slowSPerKm, units)]);
  return [...ends].join('–') + paceUnit(units);
}

const secondsText = (seconds: number) =>
  withUnit(numberText(seconds, 0), i18n.t('workouts.units.seconds'));

/** The size of a difference in pace: "4 s". */
export const gapSeconds = (sPerKm: number, units: UnitSystem): string =>
  secondsText(paceIn(units, Math.abs(sPerKm)));

export const gapText = (sPerKm: number, units: UnitSystem): string =>
  gapSeconds(sPerKm, units) + paceUnit(units);

export const signOf = (value: number): string => (value > 0 ? '+' : value < 0 ? '−' : '');

export const bpmText = (bpm: number): string =>
  withUnit(numberText(bpm, 0), i18n.t('workouts.units.bpm'));

export const hrvText = (ms: number): string =>
  withUnit(numberText(ms, 0), i18n.t('workouts.units.ms'));

export const percentText = (percent: number, decimals = 1): string =>
  i18n.t('workouts.units.percent', { value: numberText(percent, decimals) });

export const weightText = (kg: number, units: UnitSystem, decimals = 1): string =>
  withUnit(
    numberText(units === 'imperial' ? kg / KG_PER_LB : kg, decimals),
    i18n.t(`workouts.units.${units}.weight`),
  );

/** "100 kg × 5", "12 reps" or "1:00". */
export function setText(
  { weightKg, reps, distanceM, durationS, assisted }: GymSet,
  units: UnitSystem,
): string {
  const efforts = reps
    ? [i18n.t('workouts.gym.reps', { count: reps })]
    : [distanceM && lengthText({ unit: 'm', value: distanceM }), durationS && clockText(durationS)];
  const effort = efforts.filter(Boolean).join(', ');
  if (!weightKg) return effort || i18n.t('workouts.gym.blank');

  // Plates come in quarters of a kilogram; pounds have been through a conversion.
  const weight = weightText(weightKg, units, units === 'metric' ? 2 : 1);
  if (assisted) return i18n.t('workouts.gym.assisted', { weight, effort }).trim();
  const times = reps || effort || reps;
  return times === null ? weight : i18n.t('workouts.gym.weighted', { weight, effort: times });
}

/** A rep keeps the unit that it was run in: 400 m is 400 m to those who count miles too. */
export function lengthText({ unit, value }: Length): string {
  if (unit === 's') {
    if (value % 60 === 0) return durationText(value / 60);
    return value < 100 ? secondsText(value) : clockText(value);
  }
  const miles = value / METRES_PER_MILE;
  if (miles > 0.5 && Math.abs(miles - Math.round(miles)) < 0.001)
    return distanceText(value, 'imperial');
  return Math.round(value) < 1000
    ? withUnit(numberText(value, 0), i18n.t('workouts.units.metres'))
    : distanceText(value, 'metric', 2);
}

/** "200–400–800 m" or "1–2–3 min". Null unless the reps are single ones in one such unit. */
function ladderText(sets: Shape['sets']): string | null {
  const areAll = (unit: Length['unit'], step: number) =>
    sets.length > 2 &&
    sets.every(
      ({ count, length }) => count === 1 && length.unit === unit && length.value % step === 0,
    );
  const rungs = (size: number) => sets.map(({ length }) => length.value / size).join('–');
  if (areAll('m', 50)) return withUnit(rungs(1), i18n.t('workouts.units.metres'));
  return areAll('s', 60) ? i18n.t('common.duration.minutes', { minutes: rungs(60) }) : null;
}

/** "2 × 2 min + 6 × 1 min" */
export function repsText({ sets }: Shape): string {
  if (sets.length > MOST_SETS_SPELLED_OUT) {
    return i18n.t('workouts.shape.varied', {
      count: sets.reduce((sum, set) => sum + set.count, 0),
    });
  }
  const ladder = ladderText(sets);
  if (ladder) return ladder;
  const parts = sets.map(({ count, length }) =>
    count === 1 && sets.length > 1
      ? lengthText(length)
      : i18n.t('workouts.shape.times', { times: count, length: lengthText(length) }),
  );
  // A line breaks between sets, never inside one.
  return parts
    .map((part) => (parts.length > 1 ? part.replaceAll(' ', '\u00a0') : part))
    .join(' + ');
}

/** A session in words, as its main part and what follows: "4 × 1 km" and ", 1:00 rests". */
export function shapeWords(
  workout: WorkoutDraft,
  session: Session,
  units: UnitSystem,
): [string, string] {
  if (session.type === 'intervals') {
    const { rest } = session.shape;
    const restText = rest && (rest.unit === 's' ? clockText(rest.value) : lengthText(rest));
    return [
      repsText(session.shape),
      restText ? i18n.t('workouts.shape.withRests', { rest: restText }) : '',
    ];
  }
  const named = session.type === 'gym' ? session.exercises.filter(({ name }) => name).length : 0;
  if (session.type === 'gym' && named > 0) {
    return [
      i18n.t('workouts.shape.exercises', { count: named }),
      i18n.t('workouts.shape.withSets', { count: session.workingSets }),
    ];
  }
  if (session.type === 'steady' && session.halves && workout.distanceM) {
    return [
      i18n.t('workouts.shape.steady', { distance: distanceText(workout.distanceM, units) }),
      '',
    ];
  }
  const { distanceM, durationS } = workout;
  return [distanceM ? distanceText(distanceM, units) : durationText(durationS / 60), ''];
}
