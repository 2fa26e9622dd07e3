import { router } from 'expo-router';

import type { HueName, IconName } from '@/constants/theme';
import type { UnitSystem } from '@/core/schemas';
import type { Sport, WorkoutDraft } from '@/core/training';
import { METRES_PER_KM, METRES_PER_MILE } from '@/core/units';
import { durationText, numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

export const SPORT_LOOKS: Record<Sport, { hue: HueName; icon: IconName }> = {
  run: { hue: 'action', icon: 'stopwatch' },
  strength: { hue: 'plum', icon: 'barbell' },
  ride: { hue: 'energy', icon: 'bicycle' },
  swim: { hue: 'water', icon: 'water' },
  walk: { hue: 'teal', icon: 'walk' },
  hike: { hue: 'cocoa', icon: 'trail-sign' },
  row: { hue: 'water', icon: 'boat' },
  ski: { hue: 'sleep', icon: 'snow' },
  yoga: { hue: 'rose', icon: 'body' },
  other: { hue: 'slate', icon: 'fitness' },
};

/** The date tells the screen which month to read. */
export const openWorkout = ({ id, date }: Pick<WorkoutDraft, 'id' | 'date'>): void =>
  router.push(`/workouts/${id}?date=${date}`);

export const withUnit = (value: string, unit: string): string =>
  i18n.t('common.withUnit', { value, unit });

export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Kilometres or miles. */
export const distanceIn = (units: UnitSystem, metres: number): number =>
  metres / (units === 'imperial' ? METRES_PER_MILE : METRES_PER_KM);

export const distanceText = (metres: number, units: UnitSystem, decimals = 1): string =>
  withUnit(
    numberText(distanceIn(units, metres), decimals),
    i18n.t(`workouts.units.${units}.distance`),
  );

export const workoutName = ({ title, sport }: Pick<WorkoutDraft, 'title' | 'sport'>): string =>
  title?.trim() || i18n.t(`workouts.sports.${sport}`);

/** "8.2 km · 42 min" */
export const workoutLine = (
  { distanceM, durationS }: Pick<WorkoutDraft, 'distanceM' | 'durationS'>,
  units: UnitSystem,
): string =>
  dotted(distanceM ? distanceText(distanceM, units) : null, durationText(durationS / 60));

/** Garmin and Polar each ask to be named wherever their data is shown. */
export function creditText({ deviceName, source }: WorkoutDraft): string {
  const sourceName = i18n.t(`workouts.sources.${source}`);
  return dotted(deviceName, !deviceName?.startsWith(sourceName) && sourceName);
}
