import { groupBy } from '@/core/collections';
import type { DailySeries, LocalDate } from '@/core/dates';
import type { Source } from '@/core/schemas';

import type { MetricDef } from './built-ins';
import type { EntryDraft } from './entries';

export const SOURCE_PRIORITY: readonly Source[] = [
  'manual',
  'file_import',
  'health_platform',
  'training_platform',
  'activity_platform',
  'strength_logger',
];

export interface DayValue {
  value: number;
  source: Source;
}

type Valued = EntryDraft & { value: number };

const later = (a: Valued, b: Valued) =>
  a.sortKey > b.sortKey || (a.sortKey === b.sortKey && a.id > b.id) ? a : b;

function aggregate(entries: Valued[], aggregation: MetricDef['aggregation']): number {
  if (aggregation === 'last') return entries.reduce(later).value;
  const total = entries.reduce((sum, entry) => sum + entry.value, 0);
  return aggregation === 'sum' ? total : total / entries.length;
}

/** One metric's value from one day's entries. Only the best source counts, never a sum of them. */
export function dayValue(
  metric: Pick<MetricDef, 'aggregation'>,
  entries: readonly EntryDraft[],
): DayValue | null {
  for (const source of SOURCE_PRIORITY) {
    const own = entries.filter(
      (entry): entry is Valued => entry.source === source && entry.value !== null,
    );
    if (own.length > 0) return { value: aggregate(own, metric.aggregation), source };
  }
  return null;
}

/** A metric's value on each logged day, oldest first. Other metrics' entries are ignored. */
export function dailySeries(
  metric: Pick<MetricDef, 'id' | 'aggregation'>,
  entries: readonly EntryDraft[],
): DailySeries {
  const days = groupBy(
    entries.filter((entry) => entry.metricId === metric.id),
    (entry) => entry.date,
  );
  const series = new Map<LocalDate, number>();
  for (const date of [...days.keys()].sort()) {
    const day = dayValue(metric, days.get(date) ?? []);
    if (day) series.set(date, day.value);
  }
  return series;
}
