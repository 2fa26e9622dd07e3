import { groupBy } from '@/core/collections';
import { dailySeries } from '@/core/metrics';
import type { Series, UseSeries } from '@/hooks/series';
import { useRecords } from '@/hooks/use-records';

import { metricLook, metricName, metricValueText } from './metric-display';
import { useMetrics } from './use-metrics';

export const useMetricSeries: UseSeries = (span) => {
  const metrics = useMetrics();
  const { rows, status, retry } = useRecords('entry', span);
  const byMetric = groupBy(rows, (entry) => entry.metricId);

  const series = metrics
    .filter((metric) => metric.enabled || byMetric.has(metric.id))
    .map((metric): Series => ({
      id: `metric:${metric.builtIn ? metric.key : metric.id}`,
      group: 'metric',
      name: metricName(metric),
      ...metricLook(metric),
      kind: metric.kind,
      bounds:
        metric.scaleMin !== null && metric.scaleMax !== null
          ? { min: metric.scaleMin, max: metric.scaleMax }
          : undefined,
      unfinishedToday: metric.aggregation === 'sum',
      format: (value) => metricValueText(metric, value),
      values: dailySeries(metric, byMetric.get(metric.id) ?? []),
    }));
  return { series, status, retry };
};
