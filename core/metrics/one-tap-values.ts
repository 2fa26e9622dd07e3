import type { DailySeries } from '@/core/dates';
import type { UnitSystem } from '@/core/schemas';

import { builtInKeyOf, type BuiltInKey, type MetricDef } from './built-ins';
import { shownUnit } from './shown-unit';

const MOST_STOPS = 12;
const ROUND_STEPS = [1, 2, 5, 10, 20];

/** A slider's stops: every value of a short scale; the ends and round values of a wide one. */
export function scaleStops(min: number, max: number): number[] {
  const values = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return (
    ROUND_STEPS.map((step) =>
      values.filter((value) => value === min || value === max || value % step === 0),
    ).find((stops) => stops.length <= MOST_STOPS) ?? [min, max]
  );
}

export const scaleBounds = ({ scaleMin: min, scaleMax: max }: MetricDef) =>
  min !== null && max !== null ? { min, max } : undefined;

const QUICK_AMOUNTS: Partial<Record<BuiltInKey, number[]>> = {
  water: [250, 500, 1000],
  meals: [1, 2, 3],
  caffeine: [40, 80, 160],
  alcohol: [1, 2, 3],
};
const QUICK_FLUID_OUNCES = [8, 16, 32];
const QUICK_MINUTES = [10, 30];
const QUICK_COUNTS = [1, 5, 10];

/** What one tap can add to a running total, in the stored unit. Empty if it is only typed. */
export function quickAmounts(metric: MetricDef, system: UnitSystem): number[] {
  if (metric.aggregation !== 'sum' || metric.kind === 'scale') return [];
  const key = builtInKeyOf(metric);
  if (!key) return metric.kind === 'duration' ? QUICK_MINUTES : QUICK_COUNTS;
  if (key === 'water' && system === 'imperial') {
    return QUICK_FLUID_OUNCES.map((ounces) => ounces * shownUnit(metric, system).size);
  }
  return QUICK_AMOUNTS[key] ?? [];
}

/** The middle of some days' values, which one odd day does not move. */
export const usualValue = (series: DailySeries): number | undefined =>
  [...series.values()].sort((a, b) => a - b)[Math.floor(series.size / 2)];

export const MINUTES_A_DAY = 24 * 60;

/** Round durations in minutes, on both sides of the usual one. */
export function durationChoices(
  metric: MetricDef,
  usual = builtInKeyOf(metric) === 'sleep' ? 450 : 30,
): number[] {
  const [step, count] = usual > 60 ? [30, 5] : [15, 4];
  const centred = Math.round(usual / step) - 2;
  const first = Math.min(Math.max(centred, 1), MINUTES_A_DAY / step - count + 1);
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}
