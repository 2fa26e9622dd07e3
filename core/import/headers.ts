import { excerpt } from './problems';
import { unitNamed } from './units';
import { LIMB_WORDS, subjectOf, type Subject } from './vocabulary';
import { plainText, spaced, wordsOf } from './words';

export interface Scale {
  min: number;
  max: number;
}

/** What a column's name says. */
export interface Header {
  /** As written. */
  text: string;
  /** Without its unit or scale: the name for a new metric or measurement type. */
  name: string;
  words: string[];
  subject: Subject | null;
  unit: string | null;
  scale: Scale | null;
}

const LONGEST_HEADER = 120;
const RANGE = /(-?\d{1,2}) ?(?:-|–|to|\.\.) ?\+?(\d{1,3})\b/i;
const OUT_OF = /(?:\/|out of) ?(5|7|10|100)\b/i;
const BRACKETS = /[([]([^()[\]]*)[)\]]/;
const SIDES = new Map(Object.entries({ l: 'left', r: 'right' }));
/** A name with both, such as "Weight (kg/lb)", has not said which. */
const RIVAL_UNITS = [
  ['kg', 'lb'],
  ['cm', 'in'],
  ['ml', 'fl oz'],
];

/** Its words, with the abbreviations spelled out that depend on the others. */
function tokensOf(label: string): string[] {
  const words = wordsOf(label);
  if (words.some((word) => LIMB_WORDS.has(word)))
    return words.map((word) => SIDES.get(word) ?? word);
  return /[([]hr[)\]]/.test(label) ? words.map((word) => (word === 'hr' ? 'h' : word)) : words;
}

function scaleIn(text: string): Scale | null {
  const [, low = 1, high = OUT_OF.exec(text)?.[1]] = RANGE.exec(text) ?? [];
  const scale = { min: Number(low), max: Number(high) };
  return scale.min <= 1 && scale.min < scale.max && scale.max <= 100 ? scale : null;
}

/** "MUSCLE MASS" and "Muscle Mass" become "Muscle mass", and "BMI" stays. */
function sentenceCase(words: string[]): string {
  const shouted = words.length > 1 && words.every((word) => word === word.toUpperCase());
  const isAcronym = (word: string) => !shouted && word.length <= 3 && word === word.toUpperCase();
  const text = words.map((word) => (isAcronym(word) ? word : word.toLowerCase())).join(' ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function nameIn(text: string, unit: string | null): string {
  const words = spaced(text).split(' ').filter(Boolean);
  const endsInUnit = words.length > 1 && unitNamed(plainText(words.at(-1) ?? '')) === unit;
  return excerpt(sentenceCase(endsInUnit ? words.slice(0, -1) : words));
}

export function readHeader(written: string): Header {
  const text = excerpt(written, LONGEST_HEADER);
  const normal = text.normalize('NFKC').replace(/^#/, '');
  const scale = scaleIn(normal);
  const label = scale ? normal.replace(RANGE, '').replace(OUT_OF, '') : normal;

  const tokens = tokensOf(label);
  const words = tokens.filter((word) => !unitNamed(word));
  const subject = subjectOf(words);

  // "In" is inches in "Waist (in)" and "waist_in", but not in "Calories In" or "Weight in kg".
  const inches = /[([_]in[)\]]?$/i.test(label) || (subject !== null && tokens.at(-1) === 'in');
  const named = tokens.map((word) => (word !== 'in' || inches) && unitNamed(word));
  const isUndecided = RIVAL_UNITS.some((rivals) => rivals.every((each) => named.includes(each)));
  const known = !isUndecided && named.find(Boolean);
  const bracketed = BRACKETS.exec(label)?.[1]?.trim() ?? '';
  const unit = known || (!subject && /^\S{1,6}$/.test(bracketed) ? bracketed : null);
  const onlyUnit = bracketed === unit || wordsOf(bracketed).every(unitNamed);

  const name = nameIn(onlyUnit ? label.replace(BRACKETS, ' ') : label, unit);
  return { text, name: name || excerpt(text), words, subject, unit, scale };
}
