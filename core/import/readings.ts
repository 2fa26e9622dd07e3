import { groupBy } from '@/core/collections';
import { dateOfDayNumber, DAY_MS, MINUTE_MS, type LocalDate } from '@/core/dates';
import type { Entry } from '@/core/schemas';
import { roundTo, type Amount } from '@/core/units';

import type { Mapping } from './map-column';
import type { SkipList, SkipReason } from './problems';
import { valueWith, type Quantity } from './quantities';
import type { TableRow } from './read-table';
import { decide, type Choices, type Setting } from './settings';
import type { Moment } from './stamps';
import { stonesAndPoundsReader } from './stones';
import { builtInKeyIn, converterFor, isPossible, scaleOf, zeroMeansMissing } from './target-rules';
import type { Target } from './targets';
import { forEach, type Work } from './work';

export interface Reading extends Moment {
  row: number;
  /** The name of its column, as written. */
  column: string;
  /** As written, in the file's own unit or scale. */
  value: number;
  target: Target;
  /** As it will be saved. */
  amount: Amount;
  /** Tells apart the readings of one target that have the same date and time. */
  place: number;
  /** For a row of Sprigday's own export, the rest of the record that it was. */
  exported?: Pick<Entry, 'id' | 'source' | 'sortKey' | 'externalId' | 'value' | 'emotions'>;
}

type CellReader = (quantity: Quantity, value: number) => Amount | SkipReason;

function cellReader(target: Target, { scale, reversed, unit, glassMl }: Mapping): CellReader {
  const ours = scaleOf(target);
  if (ours && scale) {
    return (quantity, value) => {
      const otherScale = (quantity.outOf ?? scale.max) !== scale.max;
      if (quantity.unit || quantity.form === 'clock' || otherScale) return 'wrongUnit';
      if (value < scale.min || value > scale.max) return 'outOfRange';
      const share = (reversed ? scale.max - value : value - scale.min) / (scale.max - scale.min);
      return { value: roundTo(ours.min + share * (ours.max - ours.min), 2), unit: '' };
    };
  }

  const isDuration = target.kind === 'metric' && target.metric.kind === 'duration';
  const skipsZero = zeroMeansMissing(target);
  const converters = new Map<string, ReturnType<typeof converterFor>>();
  return (quantity, value) => {
    if (quantity.form === 'yesNo' && target.kind === 'metric' && target.metric.builtIn) {
      // "No" is none of it, but "yes" does not say how much.
      if (value !== 0) return 'notANumber';
    } else if (quantity.form === 'yesNo' && target.kind !== 'metric') return 'notANumber';
    if (quantity.form === 'clock' && !isDuration) return 'wrongUnit';
    if (value === 0 && skipsZero) return 'notMeasured';

    const written = quantity.unit ?? unit ?? '';
    const [from, size] = written === 'glass' && glassMl ? ['ml', glassMl] : [written, 1];
    if (!converters.has(from)) converters.set(from, converterFor(target, from));
    const amount = converters.get(from)?.(value * size);
    if (!amount) return 'wrongUnit';
    return isPossible(target, amount) ? amount : 'outOfRange';
  };
}

function wakingDay({ date, time }: Moment, minutesAsleep: number): LocalDate {
  const woke = Date.parse(`${date}T${time ?? '00:00:00'}Z`) + minutesAsleep * MINUTE_MS;
  return dateOfDayNumber(Math.floor(woke / DAY_MS));
}

export function* readColumn(
  mapping: Mapping,
  moments: ReadonlyMap<TableRow, Moment>,
  skips: SkipList,
): Work<Reading[]> {
  const { target, column, mark, settings } = mapping;
  const open = settings.filter(({ value }) => value === null);
  if (!target || open.some(({ kind }) => kind === 'decimalMark')) return [];

  // Until its unit or scale is known, a column's numbers are listed as they stand.
  const asWritten: CellReader = (_quantity, value) =>
    value === 0 && zeroMeansMissing(target) ? 'notMeasured' : { value, unit: '' };
  const read = open.length > 0 ? asWritten : cellReader(target, mapping);
  const isSleep = open.length === 0 && builtInKeyIn(target) === 'sleep';
  const stonesIn = mapping.pointSetsOffPounds ? stonesAndPoundsReader(column, mapping.unit) : null;
  const name = column.header.text;
  const readings: Reading[] = [];

  yield* forEach(column.cells, (cell) => {
    const { row, text, quantity } = cell;
    const moment = moments.get(row);
    if (!moment) return;
    if (!quantity) return skips.add('notANumber', row.number, text, name);
    const value = stonesIn?.(cell) ?? valueWith(quantity, mark);
    if (typeof value === 'string') return skips.add(value, row.number, text, name);
    const amount = read(quantity, value);
    if (typeof amount === 'string') return skips.add(amount, row.number, text, name);
    const { time, written } = moment;
    const date = isSleep && moment.isStart ? wakingDay(moment, amount.value) : moment.date;
    readings.push({
      date,
      time,
      written,
      row: row.number,
      column: name,
      value,
      target,
      amount,
      place: 0,
    });
  });
  return readings;
}

/** A day's readings by their times or, without any, in the direction in which the file runs. */
function byDay(readings: readonly Reading[]): Reading[][] {
  const [first] = readings;
  const last = readings.findLast(({ column }) => column === first?.column);
  const direction = first && last && first.date > last.date ? -1 : 1;
  const compare = (a: Reading, b: Reading) =>
    a.written === b.written ? direction * (a.row - b.row) : a.written < b.written ? -1 : 1;
  return [...groupBy(readings, ({ date }) => date).values()].map((day) => day.sort(compare));
}

const total = (values: number[]) =>
  roundTo(
    values.reduce((sum, value) => sum + value),
    4,
  );

/**
 * Settles what becomes of several readings of one target on one day. Totals and durations keep one
 * value a day, so the person says whether the rows add up. Others keep all but exact repeats.
 */
export function* combineDays(
  mappings: readonly Mapping[],
  readings: readonly Reading[],
  choices: Choices,
  skips: SkipList,
): Work<{ readings: Reading[]; setting: Setting | null }> {
  const target = readings[0]?.target;
  const metric = target?.kind === 'metric' ? target.metric : null;
  const isSum = metric?.aggregation === 'sum';
  const onePerDay = isSum || metric?.kind === 'duration';
  const skip = ({ row, value, column }: Reading) => skips.add('repeated', row, `${value}`, column);

  function withoutRepeats(day: Reading[]): Reading[] {
    // Two glasses of the same size are not one glass written twice.
    if (day.length === 1 || isSum) return day;
    const alike = groupBy(day, ({ written, column, value }) => `${written}/${value}/${column}`);
    return [...alike.values()].flatMap((same) => {
      same.slice(1).forEach(skip);
      return same.slice(0, 1);
    });
  }

  const days = byDay(readings).map(withoutRepeats);
  const crowded = onePerDay ? days.find((day) => day.length > 1) : undefined;
  const setting =
    metric && crowded
      ? decide(choices, 'repeats', metric.id, {
          columns: mappings.map(({ column }) => column.header.text),
          example: crowded
            .slice(0, 3)
            .map(({ value }) => roundTo(value, 2))
            .join(', '),
          options: ['add', 'last'],
          evident: mappings.every(({ isPart }) => isPart) ? 'add' : null,
        })
      : null;

  const kept: Reading[] = [];
  yield* forEach(days, (day) => {
    const last = day.at(-1);
    if (!last || !onePerDay || setting?.value === null) {
      let previous: Reading | undefined;
      for (const reading of day) {
        const place = previous?.written === reading.written ? previous.place + 1 : 0;
        previous = place === 0 ? reading : { ...reading, place };
        kept.push(previous);
      }
      return;
    }
    const counted = setting?.value === 'add' ? day : [last];
    day.slice(0, -counted.length).forEach(skip);
    kept.push({
      ...last,
      time: null,
      written: last.date,
      value: total(counted.map(({ value }) => value)),
      amount: { ...last.amount, value: total(counted.map(({ amount }) => amount.value)) },
    });
  });
  return { readings: kept, setting };
}
