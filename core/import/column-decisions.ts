import type { ColumnFacts } from './column-facts';
import type { Scale } from './headers';
import { valueWith, type DecimalMark } from './quantities';
import type { Decision } from './settings';
import { builtInKeyIn, converterFor, isUsual, likelyUnits, scaleOf } from './target-rules';
import type { Target } from './targets';

type ColumnDecision = Omit<Decision, 'columns'>;

const MARKS: DecimalMark[] = ['.', ','];

/** Whether 1,234 is a thousand or a little over one. Null if no cell depends on it. */
export function markDecision(
  { ambiguous, marks, unit }: ColumnFacts,
  target: Target,
  fileMark: DecimalMark | null,
): ColumnDecision | null {
  if (!ambiguous) return null;
  const { quantity, text } = ambiguous;
  const written = quantity.unit ?? unit;
  const makesSense = (value: number) => {
    if (builtInKeyIn(target) === 'steps') return value === quantity.asThousands;
    if (scaleOf(target)) return value === quantity.value;
    return (written ? [written] : likelyUnits(target)).some((each) => isUsual(target, value, each));
  };
  const only = (candidates: DecimalMark[]) => (candidates.length === 1 ? candidates[0] : null);
  return {
    example: text,
    options: MARKS,
    meanings: MARKS.map((mark) => String(valueWith(quantity, mark))),
    evident:
      only([...marks]) ??
      only(MARKS.filter((mark) => makesSense(valueWith(quantity, mark)))) ??
      fileMark,
  };
}

/** The unit of the cells that name none. It is taken from the values only if no other could fit. */
export function unitDecision(
  column: ColumnFacts,
  target: Target,
  file: { mark: string | null; fileUnits: readonly string[]; isPart: boolean },
): ColumnDecision {
  const likely = likelyUnits(target);
  const cell = column.bareMiddle;
  // Any cell without a unit is a 0, which is the same in all of them.
  if (!cell) return { example: '', options: likely.slice(0, 1), evident: likely[0] ?? '' };

  const example = cell.text;
  const fits = (unit: string) => isUsual(target, valueWith(cell.quantity, file.mark), unit);
  const stated = column.unit ?? file.fileUnits.find((unit) => likely.includes(unit));
  if (stated && converterFor(target, stated)) {
    const options = likely.includes(stated) ? likely : [stated, ...likely];
    const isBelied = !file.isPart && !fits(stated) && likely.some(fits);
    return { example, options, evident: isBelied ? null : stated };
  }
  // The person chose a target that this unit does not convert to, and has to confirm its own.
  if (stated) return { example, options: likely, evident: likely[0] === '' ? '' : null };

  const fitting = likely.length > 1 ? likely.filter(fits) : likely;
  const [only] = fitting.length === 1 ? fitting : [];
  // 60 of water could as well be a percentage as ounces, and 5 could be bottles.
  const isSure = only !== undefined && only !== 'fl oz' && only !== 'glass';
  return { example, options: fitting.length > 1 ? fitting : likely, evident: isSure ? only : null };
}

const COMMON_SCALES = '0:1 1:3 0:3 1:4 0:4 1:5 0:5 1:7 1:10 0:10 0:100 -2:2 -3:3 -5:5'.split(' ');
/** A few values outside a scale are slips, and are skipped. More mean that it is another scale. */
const SHARE_WITHIN = { evident: 0.97, offered: 0.6 };

const scaleName = ({ min, max }: Scale) => `${min}:${max}`;

export function scaleNamed(name: string | null): Scale | null {
  const [min, max] = name?.split(':').map(Number) ?? [];
  return min === undefined || max === undefined ? null : { min, max };
}

/** The scale that a column rates on. `ours` is its target's, if that exists yet. */
export function scaleDecision(column: ColumnFacts, ours: Scale | null): ColumnDecision {
  const values = column.numbers.map(({ quantity }) => quantity.value);
  const lowest = values.reduce((least, value) => Math.min(least, value), Infinity);
  const highest = values.reduce((most, value) => Math.max(most, value), -Infinity);
  const shareWithin = ({ min, max }: Scale) =>
    values.filter((value) => value >= min && value <= max).length / values.length;
  const holdsAll = (scale: Scale | null) => scale && lowest >= scale.min && highest <= scale.max;

  const expected = column.scale ?? ours;
  const share = expected ? shareWithin(expected) : 0;
  // Pain that never passes 5 of our 10 may well have been rated out of 5.
  const mayBeShorter = !column.scale && ours && ours.max > 5 && highest <= ours.max / 2;
  const options = COMMON_SCALES.filter((name) => holdsAll(scaleNamed(name)));
  const isOffered = expected && (share >= SHARE_WITHIN.offered || options.length === 0);
  const offered = isOffered ? [...new Set([scaleName(expected), ...options])] : options;
  return {
    example: lowest === highest ? String(lowest) : `${lowest} – ${highest}`,
    options: offered.length > 0 ? offered : COMMON_SCALES,
    evident:
      expected && share >= SHARE_WITHIN.evident && !mayBeShorter ? scaleName(expected) : null,
  };
}
