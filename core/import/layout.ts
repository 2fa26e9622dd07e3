import { INCHES_PER_FOOT, LB_PER_STONE } from '@/core/units';

import type { RawTable } from './find-tables';
import { readHeader } from './headers';
import { isPlaceholder, parseQuantity, parseQuantityIn } from './quantities';
import { parseStamp, parseTime } from './stamps';
import { hasRole, type Role } from './vocabulary';

/** Which part each of a table's columns plays, by its place. */
export interface Layout {
  /** The columns that could date a row, the likeliest first. */
  dates: number[];
  time?: number;
  person?: number;
  values: ValuePlace[];
  /** The names of the columns that hold words. */
  textNames: string[];
}

export interface ValuePlace {
  index: number;
  /** The column that names each row's value, in a file with one value to a row. */
  kind?: number;
  /** The column that gives each row's unit. */
  unit?: number;
  /** For stones or feet, the unit of this column and the neighbour that has the pounds or inches. */
  compound?: { major: string; minorIndex: number };
}

const SAMPLE_SIZE = 200;
const MINOR_UNITS = new Map([
  ['st', { unit: 'lb', parts: LB_PER_STONE }],
  ['ft', { unit: 'in', parts: INCHES_PER_FOOT }],
]);

function sampleOf({ rows }: RawTable, index: number): string[] {
  const sample: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[index];
    if (cell && !isPlaceholder(cell) && sample.push(cell) === SAMPLE_SIZE) break;
  }
  return sample;
}

/** A night belongs to the day of waking, so a span goes by its end. */
function dateRank(name: string): number {
  if (hasRole(name, 'otherDate')) return 4;
  const rank = (['end', 'plainDate', 'date'] as const).findIndex((role) => hasRole(name, role));
  return rank < 0 ? 3 : rank;
}

export function layoutOf(table: RawTable): Layout {
  const all = table.names.map((name, index) => ({ name, index, sample: sampleOf(table, index) }));
  type Candidate = (typeof all)[number];
  const mostly = ({ sample }: Candidate, test: (cell: string) => unknown) =>
    sample.filter(test).length * 2 >= sample.length;

  const free = new Set(all.filter(({ sample }) => sample.length > 0));
  const takeAll = (test: (column: Candidate) => boolean) =>
    [...free].filter((column) => test(column) && free.delete(column));
  const take = (role: Role, test: (column: Candidate) => boolean = () => true) =>
    [...free].find((column) => hasRole(column.name, role) && test(column) && free.delete(column))
      ?.index;
  const holdsWords = (column: Candidate) => !mostly(column, parseQuantity);

  takeAll(({ name }) => hasRole(name, 'birth'));
  const dates = takeAll(
    (column) =>
      column.sample.some(parseStamp) &&
      (hasRole(column.name, 'date') ||
        mostly(column, (cell) => parseStamp(cell) ?? parseTime(cell))),
  ).sort((a, b) => dateRank(a.name) - dateRank(b.name));
  const time = take('time', ({ sample }) => sample.some(parseTime));

  const lone = [...free].find(({ name }) => hasRole(name, 'value'));
  const kind =
    lone &&
    (take('kind', (column) => holdsWords(column) && !hasRole(column.name, 'person')) ??
      take('kind', holdsWords));
  // An id that is new in every row numbers the rows, not people, unless all are of one day.
  const isOneDay = new Set(dates[0]?.sample).size === 1;
  const person =
    take('person') ?? take('id', ({ sample }) => isOneDay || new Set(sample).size < sample.length);
  const units = takeAll((column) => hasRole(column.name, 'unit') && holdsWords(column));

  const numeric = takeAll((column) => {
    const { unit, subject } = readHeader(column.name);
    const isNumber = (cell: string) => parseQuantityIn(unit, cell);
    return (
      // A second date, such as "28 May", is not 28 of something.
      !hasRole(column.name, 'plainDate') &&
      column.sample.some(isNumber) &&
      (mostly(column, isNumber) || column === lone || subject !== null)
    );
  });

  function compoundOf({ name, index }: Candidate): ValuePlace['compound'] {
    const { unit, words } = readHeader(name);
    const minor = MINOR_UNITS.get(unit ?? '');
    if (!unit || !minor) return undefined;
    const isRemainder = (cell: string) => (parseQuantity(cell)?.value ?? 0) < minor.parts;
    const rest = [all[index + 1], all[index - 1]].find((other) => {
      if (!other || !numeric.includes(other)) return false;
      const header = readHeader(other.name);
      const isMinor = [header.unit, readHeader(`(${other.name})`).unit].includes(minor.unit);
      // "Loss (lb)" beside "Weight (st)" is no part of the weight.
      const isSameThing = header.words.every((word) => words.includes(word));
      return isMinor && isSameThing && mostly(other, isRemainder);
    });
    return rest && { major: unit, minorIndex: rest.index };
  }

  const places = numeric.map((column): ValuePlace => {
    const { index } = column;
    const beside = units.find((unit) => unit.index === index + 1);
    const unit = beside ?? (column === lone || numeric.length === 1 ? units[0] : undefined);
    return {
      index,
      unit: unit?.index,
      kind: column === lone ? kind : undefined,
      compound: compoundOf(column),
    };
  });

  return {
    dates: dates.map(({ index }) => index),
    time,
    person,
    values: places.filter(
      ({ index }) => !places.some(({ compound }) => compound?.minorIndex === index),
    ),
    textNames: [...free].map(({ name }) => name).filter(Boolean),
  };
}
