import { BODY_TYPES } from '@/core/body';
import { daysBetween } from '@/core/dates';
import { defaultUnit, inUnit } from '@/core/units';

import type { Mapping } from './map-column';
import type { SkipList } from './problems';
import type { Reading } from './readings';
import { decide, type Choices, type Setting } from './settings';

/** No body grows or shrinks by such a factor within `SUDDEN_DAYS`. */
const LEAP = { mass: 1.3, length: 1.3, percent: 2 };
const SUDDEN_DAYS = 31;

interface Sized {
  reading: Reading;
  size: number;
}

/** Walks away from a sound reading, and lists those from each leap until the values come back. */
function straysAlong([start, ...rest]: Sized[], leap: number): Reading[] {
  if (!start) return [];
  const strays: Reading[] = [];
  let sound = start;
  let isAstray = false;
  for (const next of rest) {
    const isFar = Math.max(next.size / sound.size, sound.size / next.size) > leap;
    isAstray =
      isFar &&
      (isAstray || Math.abs(daysBetween(sound.reading.date, next.reading.date)) <= SUDDEN_DAYS);
    if (isAstray) strays.push(next.reading);
    else sound = next;
  }
  return strays;
}

/**
 * Asks about a column's body readings that leap away from the rest: a slipped decimal point, a
 * stretch in another unit, or someone else on the scale. Any of them would bend the trend for weeks.
 */
export function withoutStrays(
  { target, column, settings }: Mapping,
  readings: Reading[],
  choices: Choices,
  skips: SkipList,
): { readings: Reading[]; setting: Setting | null } {
  const untouched = { readings, setting: null };
  if (target?.kind !== 'body' || settings.some(({ value }) => value === null)) return untouched;

  const { dimension } = BODY_TYPES[target.id];
  const unit = defaultUnit(dimension, 'metric');
  const byDate = readings
    .map((reading) => ({ reading, size: inUnit(reading.amount, unit).value }))
    .sort(({ reading: a }, { reading: b }) => (a.date < b.date ? -1 : Number(a.date > b.date)));
  const median = Float64Array.from(byDate, ({ size }) => size).sort()[byDate.length >> 1];
  const start = byDate.findIndex(({ size }) => size === median);
  const strays = [
    ...straysAlong(byDate.slice(0, start + 1).reverse(), LEAP[dimension]).reverse(),
    ...straysAlong(byDate.slice(start), LEAP[dimension]),
  ];
  if (strays.length === 0) return untouched;

  const rows = new Set(strays.map(({ row }) => row));
  const cells = column.cells.filter(({ row }) => rows.has(row.number));
  const setting = decide(choices, 'strays', column.id, {
    columns: [column.header.text],
    example: cells
      .slice(0, 3)
      .map(({ text }) => text)
      .join('; '),
    options: ['skip', 'keep'],
    evident: null,
  });
  if (setting.value === 'keep') return { readings, setting };
  for (const { row, text } of cells) skips.add('stray', row.number, text, column.header.text);
  return { readings: readings.filter(({ row }) => !rows.has(row)), setting };
}
