import { LB_PER_STONE } from '@/core/units';

import type { ColumnFacts } from './column-facts';
import type { SkipReason } from './problems';
import type { Cell } from './read-table';
import type { Decision } from './settings';

const POINTED = /^(\d\d?)[.,](\d+) ?(?:st|stones?)?$/i;
/** Where more fractions than this are too large to be pounds, they are decimals and not slips. */
const SHARE_OF_SLIPS = 0.25;

/** The figures on each side of the point, for a cell in stones. `unit` is its column's. */
function figuresOf({ text, quantity }: Cell, unit: string | null) {
  if ((quantity?.unit ?? unit) !== 'st') return null;
  const [, stones, rest] = POINTED.exec(text) ?? [];
  if (!stones || !rest) return null;
  return { text, stones, rest, mayBePounds: rest.length <= 2 && Number(rest) < LB_PER_STONE };
}

/** Whether 12.4 stones is 12 st 4 lb, as people write it, or a decimal. Null if no cell has a point. */
export function stonePointDecision(
  { numbers }: ColumnFacts,
  unit: string | null,
): Omit<Decision, 'columns'> | null {
  const pointed = numbers
    .flatMap((cell) => figuresOf(cell, unit) ?? [])
    .filter(({ rest }) => Number(rest) > 0);
  const open = pointed.filter(({ mayBePounds }) => mayBePounds);
  const [example] = open;
  if (!example || 1 - open.length / pointed.length > SHARE_OF_SLIPS) return null;
  const { text, stones, rest } = example;
  return {
    example: text,
    options: ['pounds', 'decimal'],
    meanings: [String(Number(stones) + Number(rest) / LB_PER_STONE), `${stones}.${rest}`],
    evident: null,
  };
}

/** Reads a column whose points set off pounds. It gives null for a cell that has no such point. */
export function stonesAndPoundsReader({ numbers }: ColumnFacts, unit: string | null) {
  // A spreadsheet shortens 12.10 to 12.1, unless it was told to keep the zero.
  const keepsZeros = numbers.some((cell) => figuresOf(cell, unit)?.rest === '10');
  return (cell: Cell): number | SkipReason | null => {
    const figures = figuresOf(cell, unit);
    if (!figures) return null;
    if (!figures.mayBePounds) return 'outOfRange';
    if (figures.rest === '1' && !keepsZeros) return 'oneOrTenPounds';
    return Number(figures.stones) + Number(figures.rest) / LB_PER_STONE;
  };
}
