import { INCHES_PER_FOOT, LB_PER_STONE, parseNumber } from '@/core/units';

import { unitNamed } from './units';
import { plainText } from './words';

export type DecimalMark = '.' | ',';

/** A cell that holds a number. */
export interface Quantity {
  value: number;
  unit: string | null;
  /** The decimal mark that `value` was read with, where the cell has or rules out one. */
  mark?: DecimalMark;
  /** For a cell such as 1,234, its value if the mark separates thousands after all. */
  asThousands?: number;
  /** "7:30" is 7.5 of its column's unit, and "yes" is 1. */
  form?: 'clock' | 'yesNo';
  /** The 10 of "7/10". */
  outOf?: number;
}

const LONGEST_QUANTITY = 48;
const PLACEHOLDER = /^(?:[-–—?.]*|n\/?a|nan|null|none)$/i;
const YES_NO = new Map(Object.entries({ yes: 1, true: 1, no: 0, false: 0 }));

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const NUMBER_AND_UNIT = /^([-+−]?[.,]?\d(?:[\d., '’]*\d)?)\.? ?([a-z%"°μ][a-z/. ]{0,14})?$/;
const EXPONENT = new RegExp(`^[-+]?${DECIMAL}e[-+]?\\d{1,2}$`);
const OUT_OF = new RegExp(`^(${DECIMAL}) ?(?:/|of|out of) ?(5|7|10|100)$`);
const CLOCK = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?(?: ?(h|hrs))?$/;

const FRACTION = /(\d) ?([¼½¾]| 1\/[24]| 3\/4)(?!\d)/;
const FRACTION_DIGITS: Record<string, number> = {
  '¼': 25,
  '½': 5,
  '¾': 75,
  '1/4': 25,
  '1/2': 5,
  '3/4': 75,
};
const STONES_THEN_POUNDS = new RegExp(`^(\\d\\d?)[-: ](${DECIMAL})$`);

const compound = (unit: string, parts: number, major: string, minor: string) => ({
  unit,
  parts,
  pattern: new RegExp(`^(\\d+)(?:[.,]0+)? ?(?:${major})[.,]? ?(${DECIMAL}) ?(?:${minor})?\\.?$`),
});
const COMPOUNDS = [
  compound('st', LB_PER_STONE, 'st|stones?', 'lbs?|pounds?'),
  compound('ft', INCHES_PER_FOOT, "['’′]|ft|feet", `["”]|''|′′|in|inches`),
  compound('h', 60, 'h|hrs?|hours?', 'm|mins?|minutes?'),
];

/** Whether a cell is one of the ways in which files say that they have no value. */
export const isPlaceholder = (cell: string): boolean => PLACEHOLDER.test(cell);

const decimal = (text = '') => Number(text.replace(',', '.'));

const withoutFraction = (cell: string) =>
  cell.replace(
    FRACTION,
    (_all, digit: string, part: string) => `${digit}.${FRACTION_DIGITS[part.trim()]}`,
  );

function readDigits(digits: string, unit: string | null): Quantity | null {
  const marks = (digits.match(/[.,]/g) ?? []) as DecimalMark[];
  const last = marks.at(-1);
  // Each locale takes the other's decimal mark for a thousands mark wherever it could be one.
  const value = parseNumber(digits, last === ',' ? 'de' : 'en');
  if (value === null) return null;
  if (!last) return { value, unit };
  if (marks.at(-2) === last) return { value, unit, mark: last === '.' ? ',' : '.' };
  const other = digits.at(-4) === last ? parseNumber(digits, last === ',' ? 'en' : 'de') : null;
  return other === null || other === value
    ? { value, unit, mark: last }
    : { value, unit, mark: last, asThousands: other };
}

function readCompound(text: string): Quantity | null {
  for (const { unit, parts, pattern } of COMPOUNDS) {
    const [, major, minor] = pattern.exec(text) ?? [];
    if (!major || decimal(minor) >= parts) continue;
    const minors = Number(major) * parts + decimal(minor);
    return unit === 'ft' ? { value: minors, unit: 'in' } : { value: minors / parts, unit };
  }
  const [, lead, sixtieths, seconds, hours] = CLOCK.exec(text) ?? [];
  if (!lead) return null;
  const value = Number(lead) + Number(sixtieths) / 60 + Number(seconds ?? 0) / 3600;
  return { value, unit: seconds || hours ? 'h' : null, form: 'clock' };
}

export function parseQuantity(cell: string): Quantity | null {
  if (cell.length > LONGEST_QUANTITY) return null;
  if (/^\d+$/.test(cell)) return { value: Number(cell), unit: null };
  const text = plainText(withoutFraction(cell));

  const [, digits, suffix] = NUMBER_AND_UNIT.exec(text) ?? [];
  if (digits) {
    // "hr" is hours here, but in a header it may be a heart rate.
    const word = suffix?.replace(/\./g, '').replace(/^hr$/, 'h');
    return readDigits(digits, word ? (unitNamed(word) ?? word) : null) ?? readCompound(text);
  }
  if (EXPONENT.test(text)) return { value: decimal(text), unit: null };
  const [, score, outOf] = OUT_OF.exec(text) ?? [];
  if (score) return { value: decimal(score), unit: null, outOf: Number(outOf) };
  const answer = YES_NO.get(text);
  return answer === undefined ? readCompound(text) : { value: answer, unit: null, form: 'yesNo' };
}

/** The same, in a column whose name gives a unit. Under stones, 12:4, 12-4 and 12 4 are 12 st 4 lb. */
export const parseQuantityIn = (unit: string | null, cell: string): Quantity | null =>
  parseQuantity(unit === 'st' ? cell.replace(STONES_THEN_POUNDS, '$1 st $2') : cell);

export const valueWith = (quantity: Quantity, mark: string | null): number =>
  quantity.mark === mark ? quantity.value : (quantity.asThousands ?? quantity.value);
