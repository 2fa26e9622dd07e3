import { ML_PER_US_FLUID_OUNCE } from '@/core/metrics';
import { CM_PER_INCH, KG_PER_LB, LB_PER_STONE } from '@/core/units';

export type Measure = 'mass' | 'length' | 'percent' | 'time' | 'volume';

/** A glass has no set size, so the person is asked for theirs. This one only judges plausibility. */
const TYPICAL_GLASS_ML = 250;

/** In kg, cm, %, minutes and ml. An "m" is metres or minutes, according to what is measured. */
const SIZES: Record<Measure, Record<string, number>> = {
  mass: { kg: 1, lb: KG_PER_LB, st: KG_PER_LB * LB_PER_STONE, g: 0.001, mg: 1e-6 },
  length: { cm: 1, in: CM_PER_INCH, m: 100, mm: 0.1 },
  percent: { '%': 1 },
  time: { h: 60, min: 1, m: 1, s: 1 / 60, ms: 1 / 60_000 },
  volume: {
    ml: 1,
    cl: 10,
    dl: 100,
    l: 1000,
    'fl oz': ML_PER_US_FLUID_OUNCE,
    glass: TYPICAL_GLASS_ML,
  },
};

const SPELLINGS: Record<string, string> = {
  kg: 'kgs kilo kilos kilogram kilograms kilogramm',
  lb: 'lbs pound pounds',
  st: 'stone stones',
  g: 'gram grams',
  mg: 'milligrams',
  cm: 'centimeters centimetres',
  in: 'inch inches "',
  ft: "foot feet '",
  m: 'meters metres',
  mm: 'millimeters millimetres',
  km: 'kilometers kilometres',
  mi: 'mile miles',
  '%': 'percent percentage pct prozent',
  h: 'hh hrs hour hours std stunden heures horas',
  min: 'mins minute minutes minuten minutos',
  s: 'sec secs second seconds',
  ms: 'milliseconds',
  ml: 'milliliters millilitres',
  cl: 'centilitres',
  dl: 'decilitres',
  l: 'liter liters litre litres litros',
  'fl oz': 'fl floz oz ounces',
  glass: 'glasses cup cups glaser verres vasos',
  bpm: 'beats',
  kcal: 'kilocalories',
};

const UNITS = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, others]) =>
    [unit, ...others.split(' ')].map((spelling) => [spelling, unit] as const),
  ),
);

/** The unit that a lower-case word names. */
export const unitNamed = (word: string): string | undefined => UNITS.get(word);

export const measureOf = (unit: string | null): Measure | undefined =>
  (Object.keys(SIZES) as Measure[]).find((measure) => Object.hasOwn(SIZES[measure], unit ?? ''));

const comparable = (unit: string) =>
  unitNamed(unit.toLowerCase()) ?? unit.toLowerCase().replace(/s$/, '');

/** How many of `to` make one `from`, or null when they measure different things. */
export function factorBetween(from: string, to: string): number | null {
  const [a, b] = [comparable(from), comparable(to)];
  if (a === b) return 1;
  for (const sizes of Object.values(SIZES)) {
    const factor = (sizes[a] ?? NaN) / (sizes[b] ?? NaN);
    if (factor) return factor;
  }
  return null;
}
