import { BODY_TYPES, isPlausible } from '@/core/body';
import { builtInKeyOf, type BuiltInKey } from '@/core/metrics';
import { dimensionOf, isUnit, roundTo, unitsOf, type Amount } from '@/core/units';

import type { Scale } from './headers';
import type { Target } from './targets';
import { factorBetween, measureOf, type Measure } from './units';

type Range = readonly [min: number, max: number];

/**
 * A value outside `possible` is skipped. A column whose middle value is outside `usual` is in
 * another unit, or holds something else.
 */
const METRIC_RANGES: Partial<Record<BuiltInKey, { possible: Range; usual: Range }>> = {
  sleep: { possible: [1, 1440], usual: [100, 1080] },
  water: { possible: [0, 20_000], usual: [100, 7000] },
  meals: { possible: [0, 30], usual: [1, 10] },
  caffeine: { possible: [0, 5000], usual: [15, 1500] },
  alcohol: { possible: [0, 100], usual: [0.1, 15] },
  steps: { possible: [1, 200_000], usual: [30, 200_000] },
  heart_rate: { possible: [20, 250], usual: [30, 200] },
  resting_heart_rate: { possible: [20, 200], usual: [25, 150] },
  hrv_rmssd: { possible: [1, 500], usual: [8, 300] },
  hrv_sdnn: { possible: [1, 500], usual: [8, 300] },
};

const ANY_AMOUNT: Range = [-1e9, 1e9];

const OFFERED_UNITS: Record<Measure, string[]> = {
  mass: ['kg', 'lb', 'st'],
  length: ['cm', 'in'],
  percent: ['%'],
  time: ['h', 'min', 's'],
  volume: ['ml', 'l', 'fl oz', 'glass'],
};

const within = (value: number, [min, max]: Range) => value >= min && value <= max;

export const builtInKeyIn = (target: Target | null): BuiltInKey | null =>
  target?.kind === 'metric' ? builtInKeyOf(target.metric) : null;

function rangesOf(target: Target) {
  const key = builtInKeyIn(target);
  return key ? METRIC_RANGES[key] : undefined;
}

export function scaleOf(target: Target): Scale | null {
  if (target.kind !== 'metric' || target.metric.kind !== 'scale') return null;
  return { min: target.metric.scaleMin ?? 1, max: target.metric.scaleMax ?? 5 };
}

/** The units that a target's records can be in. Any other is converted to the first. */
function storedUnits(target: Target): string[] {
  if (target.kind === 'body') return unitsOf(BODY_TYPES[target.id].dimension);
  if (target.kind === 'metric') {
    return [target.metric.kind === 'duration' ? 'min' : (target.metric.unit ?? '')];
  }
  const { unit } = target.type;
  return isUnit(unit) ? unitsOf(dimensionOf(unit)) : [unit];
}

/** The units in which a file may well hold a target's values without saying so. */
export function likelyUnits(target: Target): string[] {
  const stored = storedUnits(target);
  if (target.id === 'height') return [...stored, 'm'];
  const measure = measureOf(stored[0] ?? null);
  const isFixed =
    target.kind === 'metric' && target.metric.kind !== 'duration' && measure !== 'volume';
  const offered = measure && !isFixed ? OFFERED_UNITS[measure] : [];
  return stored.every((unit) => offered.includes(unit)) ? offered : stored;
}

/** Turns values in a unit into what a target stores. Null if the unit measures something else. */
export function converterFor(target: Target, from: string): ((value: number) => Amount) | null {
  const stored = storedUnits(target);
  const unit = stored.includes(from) ? from : (stored[0] ?? '');
  const factor = factorBetween(from, unit);
  if (factor === null) return null;
  // Rounding takes off the noise in 62.09999847. A pound is no round fraction of a stone.
  return (value) => ({ value: unit === 'st' ? value : roundTo(value * factor, 4), unit });
}

/** Scales and trackers write 0 for what they did not measure. Only a count can really be none. */
export const zeroMeansMissing = (target: Target): boolean =>
  target.kind !== 'metric' || (rangesOf(target)?.possible[0] ?? 0) > 0;

export function isPossible(target: Target, { value, unit }: Amount): boolean {
  if (target.kind === 'body') return isPlausible(target.id, value, unit);
  if (target.kind === 'metric' && target.metric.kind === 'duration' && value < 0) return false;
  return within(value, rangesOf(target)?.possible ?? ANY_AMOUNT);
}

/** Whether a column with this middle value, in this unit, looks like the target's. */
export function isUsual(target: Target, value: number, unit: string): boolean {
  const amount = converterFor(target, unit)?.(value);
  if (!amount) return false;
  const usual = rangesOf(target)?.usual;
  return value === 0 || (usual ? within(amount.value, usual) : isPossible(target, amount));
}
