import { isBodyTypeKey } from '@/core/body';
import { groupBy } from '@/core/collections';
import { ENTRY_COLUMNS, MEASUREMENT_COLUMNS, readList, unescapeCell } from '@/core/export';
import { SOURCE_PRIORITY } from '@/core/metrics';
import { isProviderSource } from '@/core/records';
import { entrySchema, measurementTypeSchema, metricSchema } from '@/core/schemas';

import { MAX_COLUMNS, type SkipList } from './problems';
import type { Table, TableRow } from './read-table';
import type { Reading } from './readings';
import { parseTime, type Moment } from './stamps';
import { converterFor } from './target-rules';
import {
  customMetric,
  customType,
  including,
  metricTarget,
  type Destination,
  type Target,
} from './targets';
import { between, forEach, type Work } from './work';

type Field = (typeof ENTRY_COLUMNS)[number] | (typeof MEASUREMENT_COLUMNS)[number];
type Cells = (field: Field) => string;

const SHARED: Field[] = ['date', 'value', 'unit', 'source', 'sortKey', 'id'];
/** The columns that say what a row is a reading of. */
const DEFINING = {
  entry: ['metric', 'metricKey', 'kind', 'unit', 'scaleMin', 'scaleMax', 'aggregation'],
  measurement: ['type', 'typeKey', 'typeUnit'],
} satisfies Record<string, Field[]>;

/** Which of Sprigday's own exported tables has these columns, if either. */
export function exportedTypeOf(names: readonly string[]): keyof typeof DEFINING | undefined {
  const present = new Set(names.map((name) => name.toLowerCase()));
  return (['entry', 'measurement'] as const).find((type) =>
    [...SHARED, ...DEFINING[type]].every((field) => present.has(field.toLowerCase())),
  );
}

/** A spreadsheet may have saved the file again with decimal commas. */
const numberIn = (cell: string) => (cell === '' ? null : Number(cell.replace(',', '.')));

/** Lets a record's schema check the fields that a file gives. */
const standIn = (id: string) => ({
  id,
  profileId: id,
  mutationId: id,
  updatedAt: 0,
  deleted: false,
});

function exportedMetric(cell: Cells, destination: Destination): Target | null {
  const key = cell('metricKey');
  const held = destination.metrics.find((metric) => metric.key === key);
  if (held?.kind === cell('kind')) return metricTarget(held);
  const { data } = metricSchema.safeParse({
    ...standIn(destination.profileId),
    key,
    name: cell('metric'),
    kind: cell('kind'),
    unit: (cell('kind') !== 'duration' && cell('unit')) || null,
    scaleMin: numberIn(cell('scaleMin')),
    scaleMax: numberIn(cell('scaleMax')),
    aggregation: cell('aggregation'),
    builtIn: false,
    enabled: cell('enabled').toLowerCase() !== 'false',
  });
  if (!data) return null;
  const { name, kind, unit, scaleMin, scaleMax, aggregation, enabled } = data;
  return customMetric(destination, { name, kind, unit, scaleMin, scaleMax, aggregation, enabled });
}

function exportedType(cell: Cells, destination: Destination): Target | null {
  const key = cell('typeKey');
  if (isBodyTypeKey(key)) return { kind: 'body', id: key };
  const named = destination.customTypes.find(({ id }) => id === key) ?? {
    name: cell('type'),
    unit: cell('typeUnit'),
  };
  const { data } = measurementTypeSchema.safeParse({ ...named, ...standIn(destination.profileId) });
  return data ? customType(destination, data.name, data.unit) : null;
}

/**
 * Only the server may write a provider's rows, so they come back as a file's. Those that a better
 * source hid stay out, or they would now outrank it or be added to it.
 */
function* withoutOutranked(readings: Reading[], skips: SkipList): Work<Reading[]> {
  const sourceOf = ({ exported }: Reading) => exported?.source ?? 'file_import';
  const untyped = readings.filter(
    (each) => each.target.kind === 'metric' && sourceOf(each) !== 'manual',
  );
  const days = groupBy(untyped, ({ target, date }) => target.id + date);
  const outranked = new Set<Reading>();
  yield* forEach([...days.values()], (day) => {
    const best = SOURCE_PRIORITY.find((source) => day.some((each) => sourceOf(each) === source));
    for (const reading of day) {
      if (sourceOf(reading) === best || !isProviderSource(sourceOf(reading))) continue;
      outranked.add(reading);
      skips.add('outranked', reading.row, String(reading.value), reading.column);
    }
  });
  return readings.filter((reading) => !outranked.has(reading));
}

/** Reads the entries or the measurements of an export, with all that their records held. */
export function* readExported(
  { names, rows }: Table,
  moments: ReadonlyMap<TableRow, Moment>,
  profile: Destination,
  skips: SkipList,
): Work<Reading[]> {
  const isEntry = exportedTypeOf(names) === 'entry';
  const places = new Map(
    [...ENTRY_COLUMNS, ...MEASUREMENT_COLUMNS].map((field) => [
      field,
      names.findIndex((name) => name.toLowerCase() === field.toLowerCase()),
    ]),
  );
  const schema = entrySchema.pick({
    id: true,
    source: true,
    sortKey: true,
    externalId: true,
    value: true,
    emotions: true,
  });
  const targets = new Map<string, Target | null>();
  const readings: Reading[] = [];
  const ids = new Set<string>();
  let destination = profile;

  function targetOf(cell: Cells): Target | null {
    const key = DEFINING[isEntry ? 'entry' : 'measurement'].map(cell).join('\n');
    if (!targets.has(key) && targets.size < MAX_COLUMNS) {
      const target = (isEntry ? exportedMetric : exportedType)(cell, destination);
      // Rows may spell one new metric in two ways, and it is new for both.
      targets.set(key, [...targets.values()].find((known) => known?.id === target?.id) ?? target);
      destination = including(destination, target);
    }
    return targets.get(key) ?? null;
  }

  const readRows = forEach(rows, (row) => {
    const moment = moments.get(row);
    if (!moment) return;
    const cell: Cells = (field) => unescapeCell(row.cells[places.get(field) ?? -1] ?? '');
    const target = targetOf(cell);
    const { data: exported } = schema.safeParse({
      id: cell('id'),
      source: cell('source'),
      sortKey: numberIn(cell('sortKey')),
      externalId: cell('externalId') || null,
      value: numberIn(cell('value')),
      emotions: readList(cell('emotions')),
    });
    const unit = isEntry ? '' : cell('unit');
    const isWhole =
      target &&
      exported &&
      (isEntry
        ? exported.value !== null || exported.emotions !== null
        : exported.value !== null && converterFor(target, unit)?.(1).unit === unit);
    if (!isWhole) return skips.add('damaged', row.number, row.cells.join(', '));
    if (ids.has(exported.id)) return skips.add('repeated', row.number, row.cells.join(', '));
    ids.add(exported.id);

    const value = exported.value ?? 0;
    readings.push({
      date: moment.date,
      written: moment.written,
      time: isEntry ? null : parseTime(cell('time')),
      row: row.number,
      column: cell(isEntry ? 'metric' : 'type'),
      value,
      target,
      amount: { value, unit },
      place: 0,
      exported,
    });
  });
  yield* between(0, 0.9, readRows);
  return yield* between(0.9, 1, withoutOutranked(readings, skips));
}
