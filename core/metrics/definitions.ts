import type { MetricDef } from './built-ins';
import type { EntryDraft } from './entries';

const comparable = (name: string) => name.normalize().trim().toLowerCase();

/** Names are the same without regard to case or outer spaces. */
export const isMetricNameTaken = (name: string, others: readonly MetricDef[]): boolean =>
  others.some((other) => comparable(other.name) === comparable(name));

/**
 * The metrics that a day shows: the enabled ones, and each built-in one that is off only by
 * default and has recent values. One that the person switched off has a stored row, and stays off.
 */
export function shownMetrics(
  metrics: readonly MetricDef[],
  stored: readonly MetricDef[],
  recent: readonly EntryDraft[],
): MetricDef[] {
  const withValues = new Set(recent.map(({ metricId }) => metricId));
  return metrics.filter(
    ({ id, enabled }) => enabled || (withValues.has(id) && !stored.some((row) => row.id === id)),
  );
}
