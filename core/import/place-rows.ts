import type { LocalDate } from '@/core/dates';

import { excerpt, type SkipList } from './problems';
import type { CsvFile } from './read-csv';
import type { Table, TableRow } from './read-table';
import { decide, type Choices, type Setting } from './settings';
import { DATE_ORDERS, momentOf, type DateOrder, type Moment, type Stamp } from './stamps';
import { hasRole } from './vocabulary';
import { forEach, type Work } from './work';

interface DateCell {
  row: TableRow;
  text: string;
  stamp: Stamp | null;
  isStart: boolean;
}

function dateCellsOf({ names, layout, rows }: Table, tableId: number, choices: Choices) {
  const options = layout.dates.map((index) => excerpt(names[index] ?? ''));
  const setting = decide(choices, 'dateColumn', String(tableId), {
    columns: options,
    example: '',
    options,
    evident: options[0] ?? '',
  });
  const chosen = options.indexOf(setting.value ?? '');
  const isStart = hasRole(setting.value ?? '', 'start');
  const cells = rows.map((row): DateCell => ({
    row,
    text: row.cells[layout.dates[chosen] ?? 0] ?? '',
    stamp: row.stamps[chosen] ?? null,
    isStart,
  }));
  return { cells, settings: options.length > 1 ? [setting] : [] };
}

/** One date such as 13/04/2026 settles the order for the whole file. Null if no date needs one. */
function decideDateOrder(cells: readonly DateCell[], choices: Choices): Setting | null {
  const open = cells.flatMap(({ text, stamp }) =>
    typeof stamp?.day === 'object' ? { text, day: stamp.day } : [],
  );
  const possible = DATE_ORDERS.filter((order) => open.some(({ day }) => day[order]));
  const fitting = possible.filter((order) => open.every(({ day }) => day[order]));
  const options = fitting.length > 0 ? fitting : possible;
  const datesOf = ({ day }: (typeof open)[number]) => options.map((order) => day[order] ?? '');
  const differing = open.filter((cell) => new Set(datesOf(cell)).size > 1);
  const example = differing.find((cell) => datesOf(cell).every(Boolean)) ?? differing[0] ?? open[0];
  if (!example) return null;

  // No country writes the month first with dots.
  const dotted = fitting[0] === 'dmy' && open.every(({ text }) => /\d\. ?\d+\./.test(text));
  return decide(choices, 'dateOrder', 'file', {
    columns: [],
    example: example.text,
    options,
    meanings: datesOf(example),
    evident: dotted || differing.length === 0 ? (options[0] ?? null) : null,
  });
}

function decidePerson({ people, tables }: CsvFile, choices: Choices): Setting | null {
  if (people.length < 2) return null;
  const columns = tables.flatMap(({ names, layout }) => names[layout.person ?? -1] ?? []);
  return decide(choices, 'person', 'file', {
    columns,
    example: '',
    options: people,
    evident: null,
  });
}

export interface PlacedRows {
  /** When each usable row was measured. A row that waits for an answer is not here. */
  moments: Map<TableRow, Moment>;
  settings: Setting[];
  /** Whether times in UTC were moved to this device's zone. */
  fromUtc: boolean;
}

/** Settles which rows count, and on which day. */
export function* placeRows(
  file: CsvFile,
  choices: Choices,
  today: LocalDate | null,
  skips: SkipList,
): Work<PlacedRows> {
  const byTable = file.tables.map((table, index) => dateCellsOf(table, index, choices));
  const cells = byTable.flatMap((table) => table.cells);
  const order = decideDateOrder(cells, choices);
  const person = decidePerson(file, choices);
  const moments = new Map<TableRow, Moment>();

  yield* forEach(cells, ({ row, text, stamp, isStart }) => {
    const line = () => row.cells.filter(Boolean).join(', ');
    if (row.overflows) return skips.add('extraCells', row.number, line());
    if (!stamp) return skips.add(/^\d/.test(text) ? 'badDate' : 'noDate', row.number, line());
    if (person && row.person !== null && row.person !== person.value) {
      return person.value === null ? undefined : skips.add('otherPerson', row.number, row.person);
    }
    const moment = momentOf(stamp, (order?.value ?? null) as DateOrder | null);
    if (!moment) return order?.value ? skips.add('badDate', row.number, text) : undefined;
    if (today && moment.date > today) return skips.add('futureDate', row.number, text);
    moments.set(row, isStart ? { ...moment, isStart } : moment);
  });

  const settings = [person, ...byTable.flatMap((table) => table.settings), order];
  return {
    moments,
    settings: settings.filter((setting) => setting !== null),
    fromUtc: cells.some(({ stamp }) => stamp?.utc),
  };
}
