import { naturalId, put, type Edit } from '@/core/records';
import { MAX_REPLACED_READINGS } from '@/core/schemas';

import { spanOf } from './preview';
import { excerpt } from './problems';
import type { Reading } from './readings';
import type { Target } from './targets';
import { subjectOfRow, toRecords, typeOfRow, type Incoming, type ReadingRow } from './to-records';
import { between, forEach, inTurn, type Work } from './work';

/** What a file's readings come to beside those that the profile already holds. */
export interface Plan {
  incoming: readonly Incoming[];
  added: ReadingRow[];
  /** Readings for which an earlier import holds another value. */
  differing: { row: ReadingRow; held: ReadingRow & { importId: string } }[];
  alreadyHeld: number;
}

const unitOfRow = (row: ReadingRow) => ('unit' in row ? row.unit : '');
const timeOfRow = (row: ReadingRow) => ('time' in row ? row.time : null);

/** Equal for rows that say the same thing, whatever their ids. A measurement may come from anywhere. */
const contentOf = (row: ReadingRow) =>
  `${subjectOfRow(row)}/${row.date}/${row.value}/` +
  ('metricId' in row ? `${row.source}/${row.sortKey}/${row.emotions}` : row.unit);

/** Held rows that no incoming row has claimed yet, by what they say. */
function createPool() {
  const byContent = new Map<string, Map<string | null, ReadingRow[]>>();
  return {
    add(row: ReadingRow) {
      const content = contentOf(row);
      const byTime = byContent.get(content) ?? new Map<string | null, ReadingRow[]>();
      const rows = byTime.get(timeOfRow(row)) ?? [];
      rows.push(row);
      byContent.set(content, byTime.set(timeOfRow(row), rows));
    },
    /** A reading without a time matches one at any time of its day. */
    take(row: ReadingRow): ReadingRow | undefined {
      const byTime = byContent.size > 0 && byContent.get(contentOf(row));
      if (!byTime) return undefined;
      const own = timeOfRow(row);
      const [any = null] = byTime.keys();
      const time = byTime.has(own) ? own : own === null ? any : null;
      const twin = byTime.get(time)?.pop();
      if (byTime.get(time)?.length === 0) byTime.delete(time);
      return twin;
    },
  };
}

/** `heldRows` are the profile's entries and measurements over the readings' span. */
export function* planImport(
  readings: readonly Reading[],
  profileId: string,
  heldRows: readonly ReadingRow[],
): Work<Plan> {
  const incoming = yield* between(0, 0.8, toRecords(readings, profileId));
  return yield* between(0.8, 1, reconcile(incoming, heldRows));
}

/** The part of planning that depends on the journal, to be done again if that may have changed. */
export function* reconcile(
  incoming: readonly Incoming[],
  heldRows: readonly ReadingRow[],
): Work<Plan> {
  const byId = new Map<string, ReadingRow>();
  const claimed = new Set<ReadingRow>();
  const pool = createPool();
  const unknown: ReadingRow[] = [];
  const unmatched: ReadingRow[] = [];
  const plan: Plan = { incoming, added: [], differing: [], alreadyHeld: 0 };

  function matchById({ row, formerId }: Incoming) {
    const held = byId.get(row.id);
    const same = held?.value === row.value && unitOfRow(held) === unitOfRow(row) ? held : undefined;
    const match = byId.get(formerId ?? '') ?? same;
    if (match) claimed.add(match);
    else unknown.push(row);
  }

  function matchByContent(row: ReadingRow) {
    const twin = pool.take(row);
    if (twin) claimed.add(twin);
    else unmatched.push(row);
  }

  function place(row: ReadingRow) {
    const held = byId.get(row.id);
    if (!held) plan.added.push(row);
    else if (claimed.has(held)) place({ ...row, id: naturalId(row.id, 'beside') });
    // What the person typed or corrected is never replaced.
    else if (held.importId && held.source === 'file_import') {
      plan.differing.push({ row, held: { ...held, importId: held.importId } });
    }
  }

  const passes = [
    forEach(heldRows, (row) => byId.set(row.id, row)),
    forEach(incoming, matchById),
    forEach(heldRows, (row) => claimed.has(row) || pool.add(row)),
    forEach(unknown, matchByContent),
    forEach(unmatched, place),
  ];
  yield* inTurn(passes, (pass) => pass);
  return { ...plan, alreadyHeld: incoming.length - plan.added.length - plan.differing.length };
}

/** Undoing a replacement needs the old values, and an import's record holds only so many. */
export const canReplace = ({ differing }: Plan): boolean =>
  differing.length <= MAX_REPLACED_READINGS;

export interface ImportRequest {
  id: string;
  profileId: string;
  fileName: string;
  now: number;
  /** Whether this file's values take the place of an earlier import's. */
  replace: boolean;
  targets: readonly (Target | null)[];
}

function definitionOf(target: Target | null): Edit[] {
  if (!target || target.kind === 'body' || !target.isNew) return [];
  return [
    target.kind === 'metric' ? put('metric', target.metric) : put('measurementType', target.type),
  ];
}

/** The edits that carry out a plan. None if it changes nothing. */
export function* importEdits(plan: Plan, request: ImportRequest): Work<Edit[]> {
  const { id, profileId } = request;
  const replaced = request.replace && canReplace(plan) ? plan.differing : [];
  const rows = [...plan.added, ...replaced.map(({ row, held }) => ({ ...row, date: held.date }))];
  const span = spanOf(rows);
  if (!span) return [];

  const inUse = new Set(rows.map(subjectOfRow));
  const definitions = [...new Set(request.targets)]
    .flatMap(definitionOf)
    .filter(({ row }) => inUse.has(row.id));
  const edits = [
    ...definitions,
    put('fileImport', {
      id,
      profileId,
      fileName: excerpt(request.fileName, 255),
      readings: rows.length,
      firstDate: span.from,
      lastDate: span.to,
      definitionIds: definitions.map(({ row }) => row.id),
      replaced: replaced.map(({ held }) => ({
        id: held.id,
        value: held.value ?? 0,
        unit: unitOfRow(held),
        importId: held.importId,
      })),
      createdAt: request.now,
    }),
  ];
  yield* forEach(rows, (row) => edits.push(put(typeOfRow(row), { ...row, importId: id })));
  return edits;
}
