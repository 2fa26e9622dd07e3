import { parseQuantity } from './quantities';
import type { CsvRow } from './split-rows';
import { parseStamp } from './stamps';
import { unitNamed } from './units';
import { hasRole } from './vocabulary';
import { wordsOf } from './words';
import { forEach, type Work } from './work';

/** A row of column names and the rows below it. */
export interface RawTable {
  names: string[];
  rows: CsvRow[];
}

const LONGEST_NOTE = 80;

const isNumber = (cell: string) => parseQuantity(cell) !== null;

const looksLikeNames = ({ cells }: CsvRow) => {
  const filled = cells.filter(Boolean);
  return cells.length > 1 && filled.filter(isNumber).length * 2 < filled.length;
};

/** A row such as ",kg,%" under the names. */
function looksLikeUnits({ cells }: CsvRow, dateIndex: number): boolean {
  const filled = cells.filter((cell, index) => cell && index !== dateIndex);
  const isUnit = (cell: string) => cell.length <= 12 && wordsOf(cell).every(unitNamed);
  return !hasRole(cells[dateIndex] ?? '', 'date') && filled.some(isUnit);
}

/** The column names among the rows above a table's first dated row, and how many rows come before. */
function findNames(above: CsvRow[], dateIndex: number, mustNameDate: boolean) {
  const namesDate = (row: CsvRow) =>
    looksLikeNames(row) && hasRole(row.cells[dateIndex] ?? '', 'date');
  // Within a table, a remark such as "Rest day,no scale" must not pass for a new row of names.
  const startsTable = (row: CsvRow) =>
    namesDate(row) &&
    row.cells.filter(Boolean).length > 1 &&
    (['plainDate', 'time', 'start'] as const).some((role) =>
      hasRole(row.cells[dateIndex] ?? '', role),
    );

  let at = above.findLastIndex(startsTable);
  if (at < 0 && !mustNameDate) {
    at = above.findLastIndex((row) => looksLikeNames(row) && !looksLikeUnits(row, dateIndex));
    if (at < 0) at = above.findLastIndex(looksLikeNames);
  }
  const [row, next] = at < 0 ? [] : above.slice(at, at + 2);
  if (!row) return null;
  const units = next && looksLikeNames(next) && looksLikeUnits(next, dateIndex) ? next.cells : [];
  const names = row.cells.map((name, index) => {
    const unit = index === dateIndex ? '' : (units[index] ?? '').replace(/[()[\]]|^-+$/g, '');
    return unit ? `${name} (${unit})` : name;
  });
  return { names, at };
}

/** The units in a note above the table, such as "Units: kg". */
function unitsNoted({ cells }: CsvRow): string[] {
  const words = wordsOf(cells.join(' ').slice(0, LONGEST_NOTE));
  const isNote = words.slice(0, 2).some((word) => hasRole(word, 'unit'));
  return isNote ? words.flatMap((word) => unitNamed(word) ?? []) : [];
}

/** A sheet may keep a table for each year side by side, each under a "Date" of its own. */
function splitSideBySide(table: RawTable): RawTable[] {
  const { names, rows } = table;
  const dateName = names.find((name) => hasRole(name, 'plainDate'));
  const starts = names.flatMap((name, index) =>
    name === dateName && names[index - 1] !== name ? index : [],
  );
  if (starts.length < 2) return [table];
  return starts.map((start, index) => {
    const part = (cells: string[]) => cells.slice(index === 0 ? 0 : start, starts[index + 1]);
    const own = rows.map(({ number, cells }) => ({ number, cells: part(cells) }));
    return { names: part(names), rows: own.filter(({ cells }) => cells.some(Boolean)) };
  });
}

/** Sorts a file's rows into tables. Titles and notes above the first are passed over. */
export function* findTables(rows: CsvRow[]): Work<{
  tables: RawTable[];
  units: string[];
  /** A dated row with no column names above it. */
  nameless: CsvRow | null;
}> {
  const tables = new Map<string, RawTable>();
  const units = new Set<string>();
  let nameless: CsvRow | null = null;
  let table: RawTable | undefined;
  let hasReadings = false;
  let dateIndex = 0;
  let undated: CsvRow[] = [];

  const keep = (kept: CsvRow[]) => kept.forEach((row) => table?.rows.push(row));

  yield* forEach(rows, (row) => {
    const { cells } = row;
    const index = parseStamp(cells[dateIndex] ?? '') ? dateIndex : cells.findIndex(parseStamp);
    if (index < 0) {
      if (!hasReadings) unitsNoted(row).forEach((unit) => units.add(unit));
      undated.push(row);
      return;
    }
    dateIndex = index;
    const found = undated.length > 0 ? findNames(undated, index, hasReadings) : null;
    // A lone cell just above new names is their table's title, not a row of the last one.
    const hasTitle = found && undated[found.at - 1]?.cells.filter(Boolean).length === 1;
    if (hasReadings || !found) keep(undated.slice(0, hasTitle ? found.at - 1 : found?.at));
    if (found) {
      // Names that come again, as after a page break, carry on their table.
      const key = JSON.stringify(found.names);
      table = tables.get(key) ?? { names: found.names, rows: [] };
      tables.set(key, table);
      keep(undated.slice(found.at + 1).filter((below) => !looksLikeNames(below)));
    }
    if (table) table.rows.push(row);
    else nameless ??= row;
    // "Exported on,2026-03-01" is still a note, but a date alone heads that day's readings.
    hasReadings ||= Boolean(table) && (cells.some(isNumber) || cells.filter(Boolean).length === 1);
    undated = [];
  });
  keep(undated);
  return { tables: [...tables.values()].flatMap(splitSideBySide), units: [...units], nameless };
}
