import type { UnitSystem } from '@/core/schemas';

import { builtInKeyOf, type MetricDef } from './built-ins';

export const ML_PER_US_FLUID_OUNCE = 29.5735295625;

export interface ShownUnit {
  name: string | null;
  /** How many of the stored unit make one of this. */
  size: number;
}

/** The unit in which a profile reads and types a metric. Water is always stored in millilitres. */
export const shownUnit = (metric: MetricDef, system: UnitSystem): ShownUnit =>
  system === 'imperial' && builtInKeyOf(metric) === 'water'
    ? { name: 'fl oz', size: ML_PER_US_FLUID_OUNCE }
    : { name: metric.unit, size: 1 };
