import { METRES_PER_MILE } from '@/core/units';

import { average, isNear, middle } from './arithmetic';
import type { Stretch } from './pace';

/** How a rep or a rest was meant: so many metres, or so many seconds. */
export interface Length {
  unit: 'm' | 's';
  value: number;
}

/** A session as a runner would say it: 2 × 2 min + 6 × 1 min, with such rests. */
export interface Shape {
  sets: { count: number; length: Length }[];
  /** Null where there are none, or no one length describes them. */
  rest: Length | null;
}

type Sized = Pick<Stretch, 'durationS' | 'distanceM'>;

const toStep = (value: number, step: number) => Math.max(step, Math.round(value / step) * step);

function roundDistance(metres: number): number {
  const metric = (metres < 175 ? [50] : metres < 1000 ? [100] : [200, 500])
    .map((step) => toStep(metres, step))
    .reduce((a, b) => (Math.abs(a - metres) <= Math.abs(b - metres) ? a : b));
  const miles = toStep(metres, METRES_PER_MILE);
  return isNear(miles, metres, 0.003) ? miles : metric;
}

/** Whichever of time and distance the parts keep closer to a round figure. */
function intendedLength(parts: readonly Sized[]): Length {
  const times = parts.map((part) => part.durationS);
  const distances = parts.map((part) => part.distanceM ?? 0);
  const usualS = middle(times);
  const seconds = toStep(usualS, usualS < 50 ? 5 : usualS < 120 ? 15 : 30);
  const metres = roundDistance(middle(distances));
  const missS = average(times.map((time) => Math.abs(time - seconds)));
  const distanceMiss = average(distances.map((distance) => Math.abs(distance / metres - 1)));

  if (missS <= 1.5 && missS / seconds < distanceMiss) return { unit: 's', value: seconds };
  return distanceMiss <= 0.04
    ? { unit: 'm', value: metres }
    : { unit: 's', value: toStep(usualS, 5) };
}

export const isSameSize = (a: Sized, b: Sized): boolean =>
  isNear(a.durationS, b.durationS, 0.1) ||
  (a.distanceM !== null && b.distanceM !== null && isNear(a.distanceM, b.distanceM, 0.08));

export function shapeOf(reps: readonly Sized[], rests: readonly Sized[]): Shape {
  const sets: [Sized, ...Sized[]][] = [];
  for (const rep of reps) {
    const set = sets.at(-1);
    if (set && isSameSize(set[0], rep)) set.push(rep);
    else sets.push([rep]);
  }
  const usualS = middle(rests.map((rest) => rest.durationS));
  const usual = rests.find((rest) => rest.durationS === usualS);
  return {
    sets: sets.map((set) => ({ count: set.length, length: intendedLength(set) })),
    rest: usual && rests.every((rest) => isSameSize(rest, usual)) ? intendedLength(rests) : null,
  };
}

/** The same reps in the same order, give or take one in each set. */
export const isSameShape = (a: Shape, b: Shape): boolean =>
  a.sets.length === b.sets.length &&
  a.sets.every(({ count, length }, index) => {
    const other = b.sets[index];
    return (
      other?.length.unit === length.unit &&
      isNear(other.length.value, length.value, 0.08) &&
      Math.abs(other.count - count) <= 1
    );
  });
