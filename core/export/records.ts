import type { MetricDef } from '@/core/metrics';
import { rulesOf, type Change, type RecordType, type Row } from '@/core/records';

import { fileNameOf } from './archive';
import { writeList } from './cells';

type Fields = Record<string, unknown>;

/** A secret, and what only sync needs. */
const WITHHELD = ['pinHash', 'mutationId', 'partStamps', 'deleted'];

/** A profile's definitions, by id, so that its rows can be written with names. */
export interface Definitions {
  metrics: ReadonlyMap<string, MetricDef>;
  habits: ReadonlyMap<string, Row<'habit'>>;
  customTypes: ReadonlyMap<string, Row<'measurementType'>>;
}

/** Each row of these two says all about its metric or type, so that the file can be imported alone. */
export const ENTRY_COLUMNS = [
  'date',
  'metric',
  'value',
  'unit',
  'durationMin',
  'emotions',
  'source',
  'kind',
  'scaleMin',
  'scaleMax',
  'aggregation',
  'enabled',
  'metricKey',
  'sortKey',
  'externalId',
  'id',
] as const;

export const MEASUREMENT_COLUMNS = [
  'date',
  'time',
  'type',
  'value',
  'unit',
  'source',
  'typeKey',
  'typeUnit',
  'sortKey',
  'externalId',
  'id',
] as const;

interface Presentation<T extends RecordType> {
  /** Fields that the export adds, to make a row readable without the others. */
  added?: Record<string, (row: Row<T>, definitions: Definitions) => unknown>;
  /** A table of its own design, in place of a column for each field. */
  table?: { columns: readonly string[]; cells: (row: Row<T>, definitions: Definitions) => Fields };
}

const typeName = ({ type }: { type: string }, { customTypes }: Definitions) =>
  customTypes.get(type)?.name ?? type;

const PRESENTATIONS: { [T in RecordType]?: Presentation<T> } = {
  entry: {
    added: {
      metric: ({ metricId }, { metrics }) => metrics.get(metricId)?.name,
      durationMin: ({ metricId, value }, { metrics }) =>
        metrics.get(metricId)?.kind === 'duration' && value !== null ? Math.round(value) : null,
    },
    table: {
      columns: ENTRY_COLUMNS,
      cells({ metricId }, { metrics }) {
        const { key, kind, unit, scaleMin, scaleMax, aggregation, enabled } =
          metrics.get(metricId) ?? {};
        const shape = { kind, scaleMin, scaleMax, aggregation, enabled };
        return { ...shape, metricKey: key, unit: kind === 'duration' ? 'min' : unit };
      },
    },
  },
  measurement: {
    added: { typeName },
    table: {
      columns: MEASUREMENT_COLUMNS,
      cells: (row, definitions) => ({
        type: typeName(row, definitions),
        typeKey: row.type,
        typeUnit: definitions.customTypes.get(row.type)?.unit,
      }),
    },
  },
  goal: { added: { typeName } },
  habitCheck: { added: { habit: ({ habitId }, { habits }) => habits.get(habitId)?.name } },
  experiment: {
    added: {
      metric: ({ metricId }, { metrics }) => metrics.get(metricId)?.name,
      outcomeMetric: ({ outcomeMetricId }, { metrics }) => metrics.get(outcomeMetricId)?.name,
    },
  },
};

/** Any record without its secrets, and with its instants as ISO 8601 text. */
export function publicFields(record: object): Fields {
  const fields: Fields = {};
  for (const [name, value] of Object.entries(record)) {
    if (WITHHELD.includes(name)) continue;
    const isInstant = typeof value === 'number' && name.endsWith('At');
    fields[name] = isInstant ? new Date(value).toISOString() : value;
  }
  return fields;
}

/** Past this, Excel spills a cell into the rows below. */
const LONGEST_CELL = 32_000;
const LEADING_COLUMNS = ['date', 'name', 'title'];
const TRAILING_COLUMNS = ['updatedAt', 'id'];

function columnsOf(type: RecordType, added: string[]): string[] {
  const schema = rulesOf(type).schema();
  const fields = Object.keys('shape' in schema ? (schema.shape as object) : {});
  const own = fields.filter(
    (name) => ![...WITHHELD, ...TRAILING_COLUMNS, 'profileId'].includes(name),
  );
  const leading = LEADING_COLUMNS.filter((name) => own.includes(name));
  return [...new Set([...leading, ...added, ...own, ...TRAILING_COLUMNS])];
}

/** How one type's records are written. A type that has no presentation gets all of its fields. */
export function exporterOf<T extends RecordType>(type: T, definitions: Definitions) {
  const { added = {}, table }: Presentation<T> = PRESENTATIONS[type] ?? {};
  const additions = Object.entries(added);
  const columns = table?.columns ?? columnsOf(type, Object.keys(added));

  function toJson(row: Row<T>): Fields {
    const fields = publicFields(row);
    for (const [name, valueOf] of additions) fields[name] = valueOf(row, definitions) ?? null;
    return fields;
  }

  function toCell(value: unknown): unknown {
    if (typeof value !== 'object' || value === null) return value;
    const isWords = Array.isArray(value) && value.every((item) => typeof item === 'string');
    const text = isWords ? writeList(value) : JSON.stringify(value);
    return text.length > LONGEST_CELL ? `See ${fileNameOf(type)}.json` : text;
  }

  function toCells(row: Row<T>): unknown[] {
    const fields = Object.assign(toJson(row), table?.cells(row, definitions));
    return columns.map((name) => toCell(fields[name]));
  }

  return { columns, toJson, toCells };
}

export const refusedChangesJson = (changes: readonly (Change & { reason: object })[]): string =>
  JSON.stringify(
    changes.map(({ type, row, reason }) => ({
      type,
      deleted: row.deleted,
      record: publicFields(row),
      reason,
    })),
  );
