import type { Scale } from './headers';
import type { DecimalMark, Quantity } from './quantities';
import type { Cell, Column } from './read-table';
import { forEach, type Work } from './work';

type NumberCell = Cell & { quantity: Quantity };

/** What a column's values show about it, whatever it is called. */
export interface ColumnFacts extends Column {
  /** The numbers in dated rows, so that a row of totals says nothing about the rest. */
  numbers: NumberCell[];
  /** The middle one of the values other than 0. Undefined if there are none. */
  middle: NumberCell | undefined;
  /** The same, of the cells that have no unit of their own. */
  bareMiddle: NumberCell | undefined;
  /** The unit in its name, or else in most of its cells. */
  unit: string | null;
  /** The commonest unit in its cells, or else its name's. It tells what kind of thing is measured. */
  typicalUnit: string | null;
  /** The scale in its name or its cells. */
  scale: Scale | null;
  /** The decimal marks that its cells prove. */
  marks: Set<DecimalMark>;
  /** A cell such as 1,234, which depends on the decimal mark. */
  ambiguous: NumberCell | undefined;
}

const SAMPLE_SIZE = 500;

function middleOf(cells: NumberCell[]): NumberCell | undefined {
  const stride = Math.ceil(cells.length / SAMPLE_SIZE);
  const sample = cells.filter((_cell, index) => index % stride === 0);
  return sample.sort((a, b) => a.quantity.value - b.quantity.value)[sample.length >> 1];
}

export function* factsOf(column: Column): Work<ColumnFacts> {
  const numbers: NumberCell[] = [];
  const marks = new Set<DecimalMark>();
  const units = new Map<string, number>();
  let { scale } = column.header;

  yield* forEach(column.cells, (cell) => {
    const { quantity, row } = cell;
    if (!quantity || !row.stamps.some(Boolean)) return;
    numbers.push(cell as NumberCell);
    if (quantity.mark && quantity.asThousands === undefined) marks.add(quantity.mark);
    if (quantity.unit) units.set(quantity.unit, (units.get(quantity.unit) ?? 0) + 1);
    if (quantity.outOf) scale ??= { min: 1, max: quantity.outOf };
    if (quantity.form === 'yesNo') scale ??= { min: 0, max: 1 };
  });

  const measured = numbers.filter(({ quantity }) => quantity.value !== 0);
  const withUnit = [...units.values()].reduce((sum, count) => sum + count, 0);
  const [commonest] = [...units].sort((a, b) => b[1] - a[1]);
  const cellUnit = commonest && withUnit * 2 > measured.length ? commonest[0] : null;
  return {
    ...column,
    numbers,
    middle: middleOf(measured),
    bareMiddle: middleOf(measured.filter(({ quantity }) => !quantity.unit)),
    // Where cells differ in their units, one without a unit could be in either.
    unit: column.header.unit ?? (units.size === 1 ? cellUnit : null),
    typicalUnit: cellUnit ?? column.header.unit,
    scale,
    marks,
    ambiguous: numbers.find(({ quantity }) => quantity.asThousands !== undefined),
  };
}

const FEWEST_PAIRS = 14;
const CLEAR_CORRELATION = 0.25;

/** Whether two columns of one table clearly rise and fall together. */
export function riseTogether(a: ColumnFacts, b: ColumnFacts): boolean {
  const others = new Map(b.numbers.map(({ row, quantity }) => [row, quantity.value]));
  const sums = { n: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  for (const { row, quantity } of a.numbers) {
    const [x, y] = [quantity.value, others.get(row)];
    if (y === undefined) continue;
    sums.n++;
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.yy += y * y;
    sums.xy += x * y;
  }
  const { n, x, y, xx, yy, xy } = sums;
  const correlation = (n * xy - x * y) / Math.sqrt((n * xx - x * x) * (n * yy - y * y));
  return n >= FEWEST_PAIRS && correlation > CLEAR_CORRELATION;
}
