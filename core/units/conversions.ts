import type { UnitSystem } from '@/core/schemas';

// Exact by definition.
export const KG_PER_LB = 0.45359237;
export const LB_PER_STONE = 14;
export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;
export const METRES_PER_KM = 1000;
export const METRES_PER_MILE = 1609.344;

export type Dimension = 'mass' | 'length' | 'percent';

const UNITS = {
  kg: { dimension: 'mass', size: 1 },
  lb: { dimension: 'mass', size: KG_PER_LB },
  /** Held as decimal stones: 13 st 7 lb is 13.5. */
  st: { dimension: 'mass', size: KG_PER_LB * LB_PER_STONE },
  cm: { dimension: 'length', size: 1 },
  in: { dimension: 'length', size: CM_PER_INCH },
  '%': { dimension: 'percent', size: 1 },
} as const satisfies Record<string, { dimension: Dimension; size: number }>;

export type Unit = keyof typeof UNITS;

const DEFAULT_UNITS: Record<UnitSystem, Record<Dimension, Unit>> = {
  metric: { mass: 'kg', length: 'cm', percent: '%' },
  imperial: { mass: 'lb', length: 'in', percent: '%' },
};

/** Whether this is a unit that can be converted. A custom type's unit may be any text. */
export const isUnit = (text: string): text is Unit => Object.hasOwn(UNITS, text);

export const dimensionOf = (unit: Unit): Dimension => UNITS[unit].dimension;

export const unitsOf = (dimension: Dimension): Unit[] =>
  (Object.keys(UNITS) as Unit[]).filter((unit) => dimensionOf(unit) === dimension);

export const defaultUnit = (dimension: Dimension, system: UnitSystem): Unit =>
  DEFAULT_UNITS[system][dimension];

/** The same amount in another unit, unrounded, or null when the two measure different things. */
export function convert(value: number, from: string, to: string): number | null {
  if (from === to) return value;
  if (!isUnit(from) || !isUnit(to) || dimensionOf(from) !== dimensionOf(to)) return null;
  return (value * UNITS[from].size) / UNITS[to].size;
}
