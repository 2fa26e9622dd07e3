import type { RawTable } from './find-tables';
import { readHeader, type Header } from './headers';
import type { Layout, ValuePlace } from './layout';
import { excerpt, MAX_COLUMNS } from './problems';
import { isPlaceholder, parseQuantityIn, type Quantity } from './quantities';
import { remembered } from './remembered';
import type { CsvRow } from './split-rows';
import { parseStamp, parseTime, type Stamp } from './stamps';
import { plainText } from './words';
import { forEach, type Work } from './work';

export interface TableRow extends CsvRow {
  /** One for each of the table's date columns. */
  stamps: (Stamp | null)[];
  /** Null in a table that has no column of people. */
  person: string | null;
  /** It has more cells than there are names, so none of them can be trusted to be in its place. */
  overflows: boolean;
}

export interface Cell {
  row: TableRow;
  text: string;
  quantity: Quantity | null;
}

/** A column of readings, without its empty cells. */
export interface Column {
  id: string;
  header: Header;
  cells: Cell[];
}

export interface Table {
  names: string[];
  layout: Layout;
  rows: TableRow[];
  columns: Column[];
}

const cellAt = ({ cells }: CsvRow, index: number | undefined) =>
  index === undefined ? '' : (cells[index] ?? '');

function valueText(row: CsvRow, { index, unit, compound }: ValuePlace): string {
  const text = cellAt(row, index);
  if (isPlaceholder(text)) return '';
  if (compound) return `${text} ${compound.major} ${cellAt(row, compound.minorIndex) || 0}`;
  const suffix = cellAt(row, unit);
  return suffix && !/^count\b/.test(suffix) ? `${text} ${suffix}` : text;
}

/** A spreadsheet's name for a column that has none of its own: A, B, … AA. */
const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** Spells each name as it was first seen, so that "anna" and "Anna" are one person. */
export function createRoster() {
  const people = new Map<string, string>();
  return {
    names: () => [...people.values()],
    add(written: string): string {
      const name = excerpt(written.normalize());
      const known = people.get(name.toLowerCase()) ?? name;
      people.set(name.toLowerCase(), known);
      return known;
    },
  };
}

/** Reads every date and number of a table. It stops collecting values once `budget` is spent. */
export function* readTable(
  { names, rows: rawRows }: RawTable,
  layout: Layout,
  file: { tableId: number; roster: ReturnType<typeof createRoster>; budget: { values: number } },
): Work<Table> {
  const rows: TableRow[] = [];
  const columns = new Map<string, Column>();
  const stampIn = remembered(parseStamp);
  const quantitiesIn = remembered((unit) => remembered((text) => parseQuantityIn(unit, text)));
  const narrowest = rawRows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const width = Math.max(names.length, narrowest);
  /** A date without a time, which the times without a date below it belong to. */
  let heading: Stamp | null = null;

  function stampOf(row: CsvRow, index: number): Stamp | null {
    const cell = cellAt(row, index);
    const own = stampIn(cell);
    const time = own?.time ?? parseTime(own || !cell ? cellAt(row, layout.time) : cell);
    if (own || !time) heading = time ? null : own;
    const stamp = own ?? heading;
    return !stamp || stamp.time === time ? stamp : { ...stamp, time };
  }

  function columnFor(row: CsvRow, place: ValuePlace): Column {
    const kind = excerpt(cellAt(row, place.kind), 80);
    const id = `${file.tableId}.${place.index}.${kind && plainText(kind)}`;
    let column = columns.get(id);
    if (!column) {
      const name = kind || excerpt(names[place.index] ?? '', 120) || letterOf(place.index);
      column = { id, header: readHeader(name), cells: [] };
      columns.set(id, column);
    }
    return column;
  }

  yield* forEach(rawRows, (raw) => {
    const { cells, number } = raw;
    const row: TableRow = {
      cells,
      number,
      stamps: layout.dates.map((index) => stampOf(raw, index)),
      person: null,
      overflows: cells.length > width || cells.findLastIndex(Boolean) >= names.length,
    };
    if (layout.person !== undefined && !row.overflows && row.stamps.some(Boolean)) {
      row.person = file.roster.add(cellAt(raw, layout.person));
    }
    rows.push(row);
    if (row.overflows || file.budget.values < 0 || columns.size > MAX_COLUMNS) return;
    for (const place of layout.values) {
      const text = valueText(raw, place);
      if (!text) continue;
      file.budget.values--;
      const column = columnFor(raw, place);
      column.cells.push({ row, text, quantity: quantitiesIn(column.header.unit ?? '')(text) });
    }
  });

  const withNumbers = [...columns.values()].filter(({ cells }) =>
    cells.some((cell) => cell.quantity),
  );
  return { names, layout, rows, columns: withNumbers };
}
