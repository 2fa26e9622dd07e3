import { daysBetween, type LocalDate } from '@/core/dates';
import { dimensionOf, inUnit, isUnit, roundTo, unitsOf, type Amount } from '@/core/units';

import { BODY_TYPES, isBodyTypeKey, isPlausible } from './catalogue';

type DatedAmount = Amount & { date: LocalDate };

export const MAX_CUSTOM_VALUE = 1_000_000;

/** The share by which a reading may differ from one of the same day without a question. */
const USUAL_SWING = { mass: 0.06, length: 0.1, percent: 0.25, custom: 0.7 };
const SWING_PER_DAY = 0.003;
const MAX_SWING = 0.5;

/** Whether a value of this type can be saved at all. */
export const isPossible = (type: string, { value, unit }: Amount): boolean =>
  isBodyTypeKey(type) ? isPlausible(type, value, unit) : Math.abs(value) <= MAX_CUSTOM_VALUE;

/** What a slip of the decimal point or of the unit would have turned into this amount. */
function lookalikes({ value, unit }: Amount): Amount[] {
  const shifted = [0.1, 10, 0.01, 100].map((by) => ({ value: roundTo(value * by, 6), unit }));
  const otherUnits = isUnit(unit) ? unitsOf(dimensionOf(unit)) : [];
  return [...shifted, ...otherUnits.map((other) => ({ value, unit: other }))];
}

/** Null for a reading in line with the last; otherwise what may have been meant, if anything fits. */
export function suspectedTypo(
  type: string,
  reading: DatedAmount,
  last: DatedAmount | undefined,
): { meant: Amount | null } | null {
  if (!last || last.value === 0) return null;
  const usual = USUAL_SWING[isBodyTypeKey(type) ? BODY_TYPES[type].dimension : 'custom'];
  const drift = SWING_PER_DAY * Math.abs(daysBetween(last.date, reading.date));
  const allowed = Math.max(usual, Math.min(MAX_SWING, usual + drift));
  const distance = (amount: Amount) => Math.abs(inUnit(amount, last.unit).value / last.value - 1);
  if (distance(reading) <= allowed) return null;

  const [meant = null] = lookalikes(reading)
    .filter((amount) => distance(amount) <= allowed && isPossible(type, amount))
    .sort((a, b) => distance(a) - distance(b));
  return { meant };
}
