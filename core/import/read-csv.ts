import { findTables, type RawTable } from './find-tables';
import { layoutOf, type Layout } from './layout';
import { exportedTypeOf } from './own-export';
import { isProblem, MAX_COLUMNS, MAX_PEOPLE, MAX_VALUES, type Problem } from './problems';
import { createRoster, readTable, type Table } from './read-table';
import { delimiterOf, splitRows, type CsvRow } from './split-rows';
import { parseStamp } from './stamps';
import { hasRole } from './vocabulary';
import { between, inTurn, type Work } from './work';

/** All that can be read from a file before anyone has chosen anything. */
export interface CsvFile {
  delimiter: string;
  /** Units that a note above the table gives for the whole file. */
  units: string[];
  people: string[];
  tables: Table[];
}

const OPENING = { length: 512, rows: 50 };

/** A workbook, a zip or UTF-16 text, any of which is full of these when it is read as UTF-8. */
const isBinary = (text: string) =>
  (text.slice(0, OPENING.length).match(/[\0-\x08]/g) ?? []).length > 8;

function whyNoTable(rows: CsvRow[], nameless: CsvRow | null): Problem {
  if (nameless) {
    const across = nameless.cells.filter(parseStamp).length > 2;
    return { problem: across ? 'datesAcross' : 'noHeader', row: nameless.number };
  }
  if (rows.length <= 1) return { problem: rows.length === 0 ? 'empty' : 'noRows' };
  const serial = rows
    .slice(1, OPENING.rows)
    .find(({ cells }, above) =>
      cells.some(
        (cell, index) =>
          /^\d{5,13}([.,]\d+)?$/.test(cell) && hasRole(rows[above]?.cells[index] ?? '', 'date'),
      ),
    );
  return serial ? { problem: 'numericDates', row: serial.number } : { problem: 'noDates' };
}

function layoutFor(table: RawTable): Layout {
  if (!exportedTypeOf(table.names)) return layoutOf(table);
  const date = table.names.findIndex((name) => hasRole(name, 'plainDate'));
  return { dates: [date], values: [], textNames: [] };
}

export function* readCsv(source: string): Work<CsvFile | Problem> {
  if (isBinary(source)) return { problem: 'notText' };
  const text = source.replace(/\r\n?/g, '\n').replace(/\ufeff/g, '');
  const delimiter = delimiterOf(text);
  const rows = yield* between(0, 0.25, splitRows(text, delimiter));
  if (isProblem(rows)) return rows;

  const { tables: found, units, nameless } = yield* between(0.25, 0.4, findTables(rows));
  if (found.length === 0) return whyNoTable(rows, nameless);
  if (found.length > MAX_COLUMNS) return { problem: 'tooManyColumns' };
  // The weights in a gym log are a barbell's.
  const logs = found.filter(({ names }) => !names.some((name) => hasRole(name, 'reps')));
  if (logs.length === 0) return { problem: 'workoutLog' };

  const roster = createRoster();
  const budget = { values: MAX_VALUES };
  const read = yield* between(
    0.4,
    1,
    inTurn(logs, (raw, tableId) => readTable(raw, layoutFor(raw), { tableId, roster, budget })),
  );
  const people = roster.names();
  const tables = read.filter(
    ({ names, layout, columns }) =>
      (layout.dates.length > 0 && columns.length > 0) || exportedTypeOf(names),
  );

  if (budget.values < 0) return { problem: 'tooManyValues' };
  if (people.length > MAX_PEOPLE) return { problem: 'tooManyPeople' };
  const columns = tables.flatMap((table) => table.columns);
  if (columns.length > MAX_COLUMNS) return { problem: 'tooManyColumns' };
  // In another encoding, a name such as "Hüfte" arrives garbled, and its column would be left out.
  if (columns.some(({ header }) => header.text.includes('\ufffd'))) return { problem: 'notText' };
  if (tables.length > 0) return { delimiter, units, people, tables };
  const overflowing = read.flatMap((table) => table.rows).find((row) => row.overflows);
  return overflowing
    ? { problem: 'extraCells', row: overflowing.number }
    : { problem: 'noNumbers' };
}
