export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
/** Three times what ten years of heavy use come to. */
export const MAX_VALUES = 300_000;
export const MAX_COLUMNS = 200;
export const MAX_PEOPLE = 50;

/** Why a file cannot be imported at all. */
export interface Problem {
  problem:
    | 'tooLarge'
    | 'empty'
    | 'notText'
    | 'brokenQuotes'
    | 'extraCells'
    | 'tooManyValues'
    | 'tooManyColumns'
    | 'tooManyPeople'
    | 'noRows'
    | 'noDates'
    | 'numericDates'
    | 'datesAcross'
    | 'noHeader'
    | 'noNumbers'
    | 'workoutLog';
  /** Counted as a spreadsheet counts, from 1. */
  row?: number;
}

export const isProblem = (result: object): result is Problem => 'problem' in result;

export type SkipReason =
  | 'noDate'
  | 'badDate'
  | 'futureDate'
  | 'extraCells'
  | 'otherPerson'
  | 'notANumber'
  | 'notMeasured'
  | 'wrongUnit'
  | 'outOfRange'
  | 'oneOrTenPounds'
  | 'stray'
  | 'repeated'
  | 'damaged'
  | 'outranked';

interface Skip {
  row: number;
  /** Null when the whole row is skipped. */
  column: string | null;
  text: string;
}

export interface SkipGroup {
  reason: SkipReason;
  count: number;
  examples: Skip[];
}

const EXAMPLES = 5;
const EXCERPT_LENGTH = 40;

/** The start of a file's text, fit to show and to store. */
export const excerpt = (text: string, length = EXCERPT_LENGTH): string =>
  text
    .slice(0, length)
    .replace(/[\s\0-\x1f\ud800-\udfff]+/gu, ' ')
    .trim();

/** Counts what is left out, and keeps the first few of each kind. */
export function createSkipList() {
  const groups = new Map<SkipReason, SkipGroup>();
  return {
    add(reason: SkipReason, row: number, text: string, column: string | null = null) {
      const group = groups.get(reason) ?? { reason, count: 0, examples: [] };
      groups.set(reason, group);
      if (group.count++ < EXAMPLES) group.examples.push({ row, column, text: excerpt(text) });
    },
    groups: () => [...groups.values()],
  };
}

export type SkipList = ReturnType<typeof createSkipList>;
