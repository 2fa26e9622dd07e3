import { put, remove, type Edit } from '@/core/records';
import type { Experiment, FileImport, Goal, MeasurementType, Metric } from '@/core/schemas';

import { subjectOfRow, typeOfRow, type ReadingRow } from './to-records';
import { forEach, type Work } from './work';

/** What a profile holds. `readings` must be all of them if the import made a metric or a type. */
export interface Holdings {
  readings: readonly ReadingRow[];
  imports: readonly FileImport[];
  metrics: readonly Metric[];
  customTypes: readonly MeasurementType[];
  goals: readonly Goal[];
  experiments: readonly Experiment[];
}

/** The edits that take an import back, in whichever order imports are undone. */
export function* undoEdits(undone: FileImport, holdings: Holdings): Work<Edit[]> {
  const others = holdings.imports.filter(({ id }) => id !== undone.id);
  const standing = new Set(others.map(({ id }) => id));
  const before = new Map(undone.replaced.map((old) => [old.id, old]));
  const inUse = new Set([
    ...holdings.goals.map(({ type }) => type),
    ...holdings.experiments.flatMap(({ metricId, outcomeMetricId }) => [metricId, outcomeMetricId]),
  ]);
  const edits = [remove('fileImport', undone)];

  yield* forEach(holdings.readings, (row) => {
    const old = before.get(row.id);
    if (row.importId === undone.id) {
      if (!old || !standing.has(old.importId)) return void edits.push(remove(typeOfRow(row), row));
      const { value, unit, importId } = old;
      const restored =
        'unit' in row ? { ...row, value, unit, importId } : { ...row, value, importId };
      edits.push(put(typeOfRow(row), restored));
    }
    inUse.add(subjectOfRow(row));
  });

  // A later import that replaced this one's values now stands on what this one had replaced.
  for (const later of others) {
    if (!later.replaced.some(({ importId }) => importId === undone.id)) continue;
    const replaced = later.replaced.flatMap((old) =>
      old.importId === undone.id ? (before.get(old.id) ?? []) : old,
    );
    edits.push(put('fileImport', { ...later, replaced }));
  }

  const isLeftOver = ({ id }: { id: string }) =>
    undone.definitionIds.includes(id) && !inUse.has(id);
  return edits.concat(
    holdings.metrics.filter(isLeftOver).map((metric) => remove('metric', metric)),
    holdings.customTypes.filter(isLeftOver).map((type) => remove('measurementType', type)),
  );
}
