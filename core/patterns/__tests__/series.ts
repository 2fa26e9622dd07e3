import { datesIn, spanEnding } from '@/core/dates';
import type { Random } from '@/dev/demo/random';

const DATES = datesIn(spanEnding('2026-12-31', 365));

/** Values on consecutive days. Null leaves a day blank. */
export const daily = (values: readonly (number | null)[]) =>
  new Map(values.flatMap((value, day) => (value === null ? [] : [[DATES[day], value] as const])));

export const noise = (random: Random, days: number) =>
  Array.from({ length: days }, () => random.normal());

/** Values whose true correlation with some standard noise is `strength`. */
export const related = (random: Random, values: readonly number[], strength: number) =>
  values.map((value) => strength * value + Math.sqrt(1 - strength ** 2) * random.normal());
