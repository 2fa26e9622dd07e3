import { groupBy } from '@/core/collections';
import {
  dailySeries,
  scaleBounds,
  shownUnit,
  type EntryDraft,
  type MetricDef,
} from '@/core/metrics';
import { isProviderSource } from '@/core/records';
import type { UnitSystem } from '@/core/schemas';
import type { Series, UseSeries } from '@/hooks/series';
import { useProfile } from '@/hooks/use-profile';
import { useRecords } from '@/hooks/use-records';

import { metricLook, metricName, metricValueText } from './metric-display';
import { useMetrics } from './use-metrics';

function seriesOf(metric: MetricDef, entries: readonly EntryDraft[], system: UnitSystem): Series {
  const { size } = shownUnit(metric, system);
  const stored = dailySeries(metric, entries);
  return {
    id: `metric:${metric.builtIn ? metric.key : metric.id}`,
    group: 'metric',
    name: metricName(metric),
    ...metricLook(metric),
    dormant: !metric.enabled,
    kind: metric.kind,
    bounds: scaleBounds(metric),
    unfinishedToday: metric.aggregation === 'sum',
    format: (value) => metricValueText(metric, value * size, system),
    values: size === 1 ? stored : new Map([...stored].map(([date, value]) => [date, value / size])),
    provided: entries.filter(({ source }) => isProviderSource(source)),
  };
}

export const useMetricSeries: UseSeries = (span) => {
  const metrics = useMetrics();
  const { unitSystem } = useProfile();
  const { rows, status, retry } = useRecords('entry', span);
  const byMetric = groupBy(rows, (entry) => entry.metricId);

  const series = metrics.map((metric) =>
    seriesOf(metric, byMetric.get(metric.id) ?? [], unitSystem),
  );
  return { series, status, retry };
};
