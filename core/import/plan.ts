import { put, type Edit } from '@/core/records';
import { MAX_REPLACED_READINGS } from '@/core/schemas';

import { spanOf } from './preview';
import { excerpt } from './problems';
import type { Reading } from './readings';
import { reconcile } from './reconcile';
import type { Target } from './targets';
import { subjectOfRow, toRecords, typeOfRow, unitOfRow, type ReadingRow } from './to-records';
import { between, forEach, type Work } from './work';

/** How many of a file's readings are new, beside those that the profile already holds. */
export interface Plan {
  added: number;
  /** An earlier import holds another value for these. */
  differing: number;
  alreadyHeld: number;
}

/** `heldRows` are the profile's entries and measurements over the readings' span. */
export function* planImport(
  readings: readonly Reading[],
  profileId: string,
  heldRows: readonly ReadingRow[],
): Work<Plan> {
  // Ids are slow to make, so only a reading that could meet a held row gets one here. An exported
  // one can meet any row, by the id that it brings.
  const subjects = new Set(heldRows.map(subjectOfRow));
  const inDoubt = readings.filter(({ target, exported }) =>
    exported ? subjects.size > 0 : subjects.has(target.id),
  );
  const incoming = yield* between(0, 0.8, toRecords(inDoubt, profileId, null));
  const { added, differing } = yield* between(0.8, 1, reconcile(incoming, heldRows));
  return {
    added: readings.length - inDoubt.length + added.length,
    differing: differing.length,
    alreadyHeld: incoming.length - added.length - differing.length,
  };
}

/** Undoing a replacement needs the old values, and an import's record holds only so many. */
export const canReplace = (differing: number): boolean => differing <= MAX_REPLACED_READINGS;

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

/** The edits that import readings. None if they change nothing. */
export function* importEdits(
  readings: readonly Reading[],
  heldRows: readonly ReadingRow[],
  request: ImportRequest,
): Work<Edit[]> {
  const { id, profileId } = request;
  const incoming = yield* between(0, 0.7, toRecords(readings, profileId, id));
  const { added, differing } = yield* between(0.7, 0.9, reconcile(incoming, heldRows));
  const replaced = request.replace && canReplace(differing.length) ? differing : [];
  const rows = [...added, ...replaced.map(({ row, held }) => ({ ...row, date: held.date }))];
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
  const putRows = forEach(rows, (row) => edits.push(put(typeOfRow(row), row)));
  yield* between(0.9, 1, putRows);
  return edits;
}
