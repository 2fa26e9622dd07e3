import { CM_PER_INCH, KG_PER_LB, METRES_PER_KM, METRES_PER_MILE, parseNumber } from '@/core/units';

/** A stretch of a text. */
export interface Passage {
  at: number;
  text: string;
}

/** One thing that a figure can mean. `step` is what its last digit is worth. */
export interface Quantity {
  dimension: string;
  value: number;
  step: number;
  /** For a pace, its time as written, whether for a kilometre or a mile. */
  seconds?: number;
}

export type Figure = Passage & { readings: Quantity[] };

type Unit = readonly [pattern: string, dimension: string, size: number];

const KM = 'km|kilomet(?:re|er)s?';
const MILE = 'mi|miles?';
const HOUR = 'h|hrs?|hours?';
const MINUTE = 'mins?|minutes?';
const SECOND = 's|secs?|seconds?';

const UNITS: readonly Unit[] = [
  ['km/h|kph', 'speed', METRES_PER_KM],
  ['mph', 'speed', METRES_PER_MILE],
  ['k steps', 'steps', 1000],
  ['steps', 'steps', 1],
  [KM, 'length', METRES_PER_KM],
  [MILE, 'length', METRES_PER_MILE],
  ['m|met(?:re|er)s?', 'length', 1],
  ['cm|centimet(?:re|er)s?', 'length', 0.01],
  ['inch(?:es)?', 'length', CM_PER_INCH / 100],
  ['kgs?|kilos?|kilograms?', 'mass', 1],
  ['lbs?|pounds?', 'mass', KG_PER_LB],
  ['g|grams?', 'mass', 1e-3],
  ['mg|milligrams?', 'mass', 1e-6],
  ['ml|millilit(?:re|er)s?', 'volume', 1],
  ['l|lit(?:re|er)s?', 'volume', 1000],
  ['fl oz|oz|(?:fluid )?ounces?', 'ounces', 1],
  ['bpm|beats (?:per|a) minute', 'pulse', 1],
  ['ms|milliseconds?', 'hrv', 1],
  ['%|per ?cent', 'share', 1],
  ['kcal|calories', 'energy', 1],
  ['w|watts?', 'power', 1],
  ['spm|rpm', 'cadence', 1],
  ['drinks?', 'drinks', 1],
  ['meals?', 'meals', 1],
];

const NUMBER = String.raw`\d{1,12}(?:[.,\u202f]\d{1,6}){0,4}`;
const CLOCK = String.raw`\d{1,3}(?::\d\d){1,2}`;
const GAP = String.raw`[ \u00a0\u202f\u2011-]?`;
const END = String.raw`(?!\p{L})`;
const AND = String.raw`(?:,? and |[ \u00a0\u202f])?`;

const timePart = (unit: string) => `${NUMBER}${GAP}(?:${unit})${END}`;
const andPart = (unit: string) => `(?:${AND}${timePart(unit)})?`;
const TIME = [
  // After hours, "m" is minutes rather than metres.
  timePart(HOUR) + andPart(`${MINUTE}|m`) + andPart(SECOND),
  timePart(MINUTE) + andPart(SECOND),
  timePart(SECOND),
].join('|');

const patternFor = (units: readonly Unit[]) =>
  new RegExp(
    String.raw`(?<!\d[.,:/]?)(?<!\d{4}-(?:\d\d-)?)(?:` +
      `(?<rating>${NUMBER})(?:/| out of )(?<top>\\d{1,3})(?![\\d/])|` +
      `(?:(?<low>${NUMBER})(?: ?[–-] ?| to ))?(?:` +
      `(?:(?<clock>${CLOCK})(?:${GAP}(?:${HOUR}|${MINUTE})${END})?|(?<time>${TIME}))` +
      `(?:${GAP}(?:/ ?|per )(?:(?<perKm>${KM})|(?<perMile>${MILE}))${END})?|` +
      `(?<amount>${NUMBER})${GAP}(?:${units.map(([unit], index) => `(?<u${index}>${unit})`).join('|')})${END}))`,
    'giu',
  );

/** "1.500" is one and a half or fifteen hundred, depending on the language of the reply. */
function numberReadings(written: string, dimension: string, size: number): Quantity[] {
  const lastDigits = /[.,](\d+)$/.exec(written)?.[1]?.length ?? 0;
  const allDigits = Number(written.replace(/\D/g, ''));
  return (lastDigits === 3 ? ['en', 'de'] : ['en']).flatMap((locale) => {
    const value = parseNumber(written, locale);
    if (value === null) return [];
    const decimals = value === allDigits && value !== 0 ? 0 : lastDigits;
    return { dimension, value: value * size, step: size / 10 ** decimals };
  });
}

const SECONDS_IN: Record<string, number> = { h: 3600, m: 60, s: 1 };
const TIME_PARTS = new RegExp(`(${NUMBER})${GAP}([hms])`, 'gu');

const timeParts = (written: string) =>
  [...written.toLowerCase().matchAll(TIME_PARTS)].map(([, number = '', unit = '']) => ({
    number,
    size: SECONDS_IN[unit] ?? 1,
  }));

function timeReading(written: string): Quantity {
  const parts = timeParts(written).flatMap(({ number, size }) =>
    numberReadings(number, 'time', size).slice(0, 1),
  );
  const value = parts.reduce((sum, part) => sum + part.value, 0);
  return { dimension: 'time', value, step: parts.at(-1)?.step ?? 0 };
}

const clockSeconds = (clock: string) =>
  clock.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);

type Groups = Partial<Record<string, string>>;

/** What a match can mean, and the same for the lower end of a range such as "7–8 hours". */
function readingsOf(groups: Groups, units: readonly Unit[]): [Quantity[], Quantity[]] {
  const { rating, top, low = '', clock, time, perKm, perMile, amount = '' } = groups;
  if (rating) return [numberReadings(rating, `out of ${top}`, 1), []];

  const km = perMile ? METRES_PER_MILE / METRES_PER_KM : 1;
  const timeOrPace = (quantity: Quantity): Quantity =>
    perKm || perMile
      ? {
          dimension: 'pace',
          value: quantity.value / km,
          step: quantity.step / km,
          seconds: quantity.value,
        }
      : quantity;
  if (clock) {
    const exact = { dimension: 'time', value: clockSeconds(clock), step: 1 };
    if (perKm || perMile) return [[timeOrPace(exact)], []];
    return [[exact, { ...exact, value: exact.value * 60, step: 60 }], []];
  }
  if (time) {
    const lower = numberReadings(low, 'time', timeParts(time)[0]?.size ?? 1);
    return [[timeOrPace(timeReading(time))], lower.map(timeOrPace)];
  }
  const [, dimension = '', size = 1] = units.find((_, index) => groups[`u${index}`]) ?? [];
  return [numberReadings(amount, dimension, size), numberReadings(low, dimension, size)];
}

export const literal = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** Every number with a unit in a text. `ownUnits` are those of the person's own metrics. */
export function findFigures(text: string, ownUnits: readonly string[] = []): Figure[] {
  const units = [...UNITS, ...ownUnits.map((unit): Unit => [literal(unit), `own ${unit}`, 1])];
  return [...text.matchAll(patternFor(units))].flatMap(({ 0: whole, index: at, groups = {} }) => {
    const [readings, lower] = readingsOf(groups, units);
    const figure = { at, text: whole, readings };
    return lower.length > 0 ? [{ ...figure, readings: lower }, figure] : figure;
  });
}
