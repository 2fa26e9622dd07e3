import type { Quantity } from './chart-types';

export interface Axis {
  min: number;
  max: number;
}

const DECIMAL_STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 15, 20, 25, 30];
const MINUTE_STEPS = [1, 2, 5, 10, 15, 20];
const FRACTIONS = [0.001, 0.01, 0.1];
const HOUR = 60;

const magnitudeOf = (size: number) => 10 ** Math.floor(Math.log10(size));

/** The axis of two such steps that holds the values, starting on a multiple of `grain`. */
function covering(low: number, high: number, step: number, grain: number): Axis[] {
  const min = Math.floor(low / grain) * grain;
  return min + 2 * step >= high ? [{ min, max: min + 2 * step }] : [];
}

function roundAxis(low: number, high: number, smallestStep: number): Axis {
  const unit = Math.max(smallestStep, magnitudeOf((high - low) / 2));
  const start = low > 0 && low < high / 5 ? 0 : low;
  const fits = DECIMAL_STEPS.flatMap((step) => covering(start, high, step * unit, unit));
  return fits[0] ?? { min: low, max: high };
}

function wholeUnitsAxis(low: number, high: number, size: number): Axis {
  const { min, max } = roundAxis(low / size, high / size, 1);
  return { min: min * size, max: max * size };
}

function durationAxis(low: number, high: number): Axis {
  const short = MINUTE_STEPS.flatMap((step) => covering(low, high, step, Math.min(step, 5)));
  if (short[0] && short[0].max <= HOUR) return short[0];
  if (low >= 0 && high <= HOUR) return { min: 0, max: HOUR };
  return wholeUnitsAxis(low, high, HOUR);
}

/** An axis around some values whose ends and middle are round numbers. */
export function axisFor(
  values: readonly number[],
  { bounds, duration, largerUnit, format }: Omit<Quantity, 'name' | 'hue'>,
): Axis {
  const low = values.reduce((least, value) => Math.min(least, value), bounds?.min ?? Infinity);
  const high = values.reduce((most, value) => Math.max(most, value), bounds?.max ?? -Infinity);
  if (bounds) return { min: low, max: high };
  if (values.length === 0) return { min: 0, max: duration ? 2 * HOUR : 2 };
  // A constant runs along the middle, unless that would put negative numbers under a zero.
  const margin =
    high - low < 1e-9 && Math.abs(low) >= 1 ? Math.ceil(magnitudeOf(Math.abs(low)) / 100) : 0;
  if (duration) return durationAxis(low - margin, high + margin);
  if (largerUnit && high - low > 1.5 * largerUnit) return wholeUnitsAxis(low, high, largerUnit);
  // Steps are no finer than values are written, or two labels would read the same.
  const whole = Math.floor(Math.max(-low, high));
  const fraction = FRACTIONS.find((step) => format(whole + step) !== format(whole));
  const smallestStep = values.every(Number.isInteger) ? 1 : (fraction ?? 1);
  return roundAxis(low - margin, high + margin, smallestStep);
}

/** The values at the three gridlines, from the top. */
export const ticksOf = ({ min, max }: Axis): number[] => [max, (min + max) / 2, min];

/** From 0 at the axis's low end to 1 at its high end. */
export const shareOf = (value: number, { min, max }: Axis): number =>
  max > min ? (value - min) / (max - min) : 0.5;
