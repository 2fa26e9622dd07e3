import { naturalId } from '@/core/records';

import { subjectOfRow, unitOfRow, type Incoming, type ReadingRow } from './to-records';
import { forEach, inTurn, type Work } from './work';

interface Reconciled {
  added: ReadingRow[];
  /** Readings for which an earlier import holds another value. */
  differing: { row: ReadingRow; held: ReadingRow & { importId: string } }[];
}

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

/** The incoming rows that the profile does not hold yet. */
export function* reconcile(
  incoming: readonly Incoming[],
  heldRows: readonly ReadingRow[],
): Work<Reconciled> {
  const byId = new Map<string, ReadingRow>();
  const claimed = new Set<ReadingRow>();
  const pool = createPool();
  const unknown: ReadingRow[] = [];
  const unmatched: ReadingRow[] = [];
  const result: Reconciled = { added: [], differing: [] };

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
    if (!held) result.added.push(row);
    else if (claimed.has(held)) place({ ...row, id: naturalId(row.id, 'beside') });
    // What the person typed or corrected is never replaced.
    else if (held.importId && held.source === 'file_import') {
      result.differing.push({ row, held: { ...held, importId: held.importId } });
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
  return result;
}
