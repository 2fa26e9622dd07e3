import { daysBetween, type LocalDate } from '@/core/dates';
import { inUnit } from '@/core/units';

import type { BodyTypeKey } from './catalogue';
import { nearestReading, type Reading } from './history';

const ADULT_AGE = 18;

/** Only the year of birth is known, so someone is a child until the year they turn 18 is over. */
export const isChild = (birthYear: number | null, today: LocalDate): boolean =>
  birthYear !== null && Number(today.slice(0, 4)) - birthYear <= ADULT_AGE;

export interface DerivedValue {
  key: 'bmi' | 'waistToHeight' | 'waistToHip' | 'fatMass' | 'leanMass';
  /** A mass is in kg; the others have no unit. */
  value: number;
  from: readonly [Reading, Reading];
}

/** How many days may lie between two readings that are combined. */
const PAIRING_DAYS = { composition: 7, tape: 31, childHeight: 183 };

const kg = (reading: Reading) => inUnit(reading, 'kg').value;
const cm = (reading: Reading) => inUnit(reading, 'cm').value;

/** What can be worked out from the latest readings. Each type's readings are oldest first. */
export function derivedValues(
  byType: ReadonlyMap<string, readonly Reading[]>,
  { child }: { child: boolean },
): DerivedValue[] {
  /** The latest reading of the type measured less recently, with the other type's nearest to it. */
  function derive(
    key: DerivedValue['key'],
    types: [BodyTypeKey, BodyTypeKey],
    maxDaysApart: number,
    formula: (a: Reading, b: Reading) => number,
  ): DerivedValue[] {
    const [ofA = [], ofB = []] = types.map((type) => byType.get(type));
    const [lastA, lastB] = [ofA.at(-1), ofB.at(-1)];
    if (!lastA || !lastB) return [];
    const timeless = maxDaysApart === Infinity;
    const a = timeless || lastA.date <= lastB.date ? lastA : nearestReading(ofA, lastB.date);
    const b = timeless || lastB.date <= lastA.date ? lastB : nearestReading(ofB, lastA.date);
    if (!a || !b || Math.abs(daysBetween(a.date, b.date)) > maxDaysApart) return [];
    const value = formula(a, b);
    return Number.isFinite(value) ? [{ key, value, from: [a, b] }] : [];
  }

  const { composition, tape, childHeight } = PAIRING_DAYS;
  const ratio = (a: Reading, b: Reading) => cm(a) / cm(b);
  const fat = (weight: Reading, percent: Reading) => (kg(weight) * percent.value) / 100;
  return [
    child
      ? []
      : derive('bmi', ['weight', 'height'], Infinity, (a, b) => kg(a) / (cm(b) / 100) ** 2),
    derive('waistToHeight', ['waist', 'height'], child ? childHeight : Infinity, ratio),
    derive('waistToHip', ['waist', 'hips'], tape, ratio),
    derive('fatMass', ['weight', 'body_fat'], composition, fat),
    derive('leanMass', ['weight', 'body_fat'], composition, (a, b) => kg(a) - fat(a, b)),
  ].flat();
}
