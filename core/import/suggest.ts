import { isBodyTypeKey } from '@/core/body';
import { builtInMetric, builtInMetricId, type BuiltInKey } from '@/core/metrics';
import { isUnit } from '@/core/units';

import type { ColumnFacts } from './column-facts';
import { converterFor, isUsual, likelyUnits, scaleOf, zeroMeansMissing } from './target-rules';
import {
  LEAVE_OUT,
  metricTarget,
  sameName,
  shareName,
  targetsOf,
  type Destination,
  type NewTarget,
  type Target,
} from './targets';
import { measureOf } from './units';
import { COMPOSITION_WORDS, DERIVED_WORDS, LIMB_WORDS } from './vocabulary';

const HIGHEST_RATING = 100;
const SLEEP_STAGES = ['light', 'deep', 'rem'];

const mentions = ({ header }: ColumnFacts, words: ReadonlySet<string>) =>
  header.words.some((word) => words.has(word));

const isBodyMass = (unit: string | null) => isUnit(unit ?? '') && measureOf(unit) === 'mass';

/** A column called just "Pounds" or "kg" holds a weight. */
const subjectOf = (column: ColumnFacts) =>
  column.header.words.length === 0 && isBodyMass(column.header.unit)
    ? 'weight'
    : column.header.subject;

const takesUnit = (target: Target, unit: string | null) =>
  unit === null || converterFor(target, unit) !== null;

const stageOf = ({ header, unit }: ColumnFacts) =>
  measureOf(unit) === 'time' ? header.words.filter((word) => word !== 'sleep').join(' ') : '';

/** In a table that has every stage of sleep and no total, the stages add up to the night. */
export const isSleepStage = (column: ColumnFacts, siblings: readonly ColumnFacts[]): boolean =>
  SLEEP_STAGES.includes(stageOf(column)) &&
  SLEEP_STAGES.every((stage) => siblings.some((other) => stageOf(other) === stage)) &&
  !siblings.some(({ header }) => header.subject === 'sleep');

/** The same readings in a second unit, as with kilograms and pounds side by side. */
function repeatsEarlier(column: ColumnFacts, siblings: readonly ColumnFacts[]): boolean {
  const subject = subjectOf(column);
  const twin = subject && siblings.find((other) => subjectOf(other) === subject);
  if (!twin || twin.unit === column.unit || measureOf(twin.unit) !== measureOf(column.unit)) {
    return false;
  }
  const rows = new Set(twin.numbers.map(({ row }) => row));
  return column.numbers.every(({ row }) => rows.has(row));
}

function fitsMetric(column: ColumnFacts, target: Target): boolean {
  const unit = column.typicalUnit;
  if (!column.middle) return !zeroMeansMissing(target) && !scaleOf(target);
  const { value, asThousands = value, form } = column.middle.quantity;
  if (!takesUnit(target, unit) || form === 'yesNo') return false;
  if (scaleOf(target)) return !form && Math.min(value, asThousands) <= HIGHEST_RATING;
  const units = unit ? [unit, ...likelyUnits(target)] : likelyUnits(target);
  return (
    !column.scale &&
    units.some((each) => isUsual(target, value, each) || isUsual(target, asThousands, each))
  );
}

function suggestMetric(
  key: BuiltInKey,
  column: ColumnFacts,
  siblings: readonly ColumnFacts[],
  profileId: string,
): boolean {
  // On a scale's export, "Water" is the body's share of it.
  const isBodyWater =
    key === 'water' &&
    !column.typicalUnit &&
    (column.middle?.quantity.asThousands ?? column.middle?.quantity.value ?? 0) < 100 &&
    siblings.some((other) => other !== column && mentions(other, COMPOSITION_WORDS));
  // Ours is the day's average, which a pulse taken on a scale or during one night is not.
  const isSpotPulse = key === 'heart_rate' && column.numbers.some(({ row }) => row.stamps[0]?.time);
  return (
    !isBodyWater && !isSpotPulse && fitsMetric(column, metricTarget(builtInMetric(profileId, key)))
  );
}

function ownTargetNamed(column: ColumnFacts, destination: Destination): Target | undefined {
  const { text, name } = column.header;
  return targetsOf(destination).find((target) => {
    if (target.kind === 'body' || (target.kind === 'metric' && target.metric.builtIn)) return false;
    const own = target.kind === 'metric' ? target.metric.name : target.type.name;
    const isNamed = [text, name, shareName(name)].some((each) => sameName(each, own));
    return isNamed && takesUnit(target, column.typicalUnit);
  });
}

/** Where a column goes unless the person says otherwise. In doubt, it is left out. */
export function suggestTarget(
  column: ColumnFacts,
  siblings: readonly ColumnFacts[],
  destination: Destination,
): string {
  const { profileId } = destination;
  if (repeatsEarlier(column, siblings)) return LEAVE_OUT;
  const own = ownTargetNamed(column, destination);
  if (own) return own.id;
  if (isSleepStage(column, siblings)) return builtInMetricId(profileId, 'sleep');

  const subject = subjectOf(column);
  if (subject && subject !== 'fat' && !isBodyTypeKey(subject)) {
    const key = subject === 'hrv' ? 'hrv_rmssd' : subject;
    if (suggestMetric(key, column, siblings, profileId)) return builtInMetricId(profileId, key);
  }
  if (!column.middle || column.scale) return LEAVE_OUT;

  const unit = column.typicalUnit;
  const besideWeight = siblings.some((other) => subjectOf(other) === 'weight');
  if (subject === 'fat' || subject === 'body_fat') {
    const isOfBody = unit ? unit === '%' || isBodyMass(unit) : subject !== 'fat' || besideWeight;
    return isOfBody ? 'body_fat' : LEAVE_OUT;
  }
  if (subject && isBodyTypeKey(subject)) {
    return takesUnit({ kind: 'body', id: subject }, unit) ? subject : LEAVE_OUT;
  }

  const isGirth =
    mentions(column, LIMB_WORDS) &&
    (unit ? measureOf(unit) === 'length' : column.header.words.length === 1);
  const isComposition = besideWeight && mentions(column, COMPOSITION_WORDS) && isUnit(unit ?? '');
  return (isGirth || isComposition) && !mentions(column, DERIVED_WORDS) ? 'new-body' : LEAVE_OUT;
}

/** The kind of new target that suits a column which was left out. */
export function suggestNewTarget(column: ColumnFacts): NewTarget {
  const unit = column.typicalUnit;
  if (column.scale) return 'new-scale';
  const isTime = measureOf(unit) === 'time' && unit !== 'ms' && !column.header.subject;
  if (isTime || column.middle?.quantity.form === 'clock') return 'new-duration';
  return isUnit(unit ?? '') && unit !== '%' ? 'new-body' : 'new-number';
}
