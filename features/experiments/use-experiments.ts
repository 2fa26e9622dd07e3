import type { MetricDef } from '@/core/metrics';
import type { Experiment } from '@/core/schemas';
import { useMetrics } from '@/features/metrics';
import { useRecords } from '@/hooks/use-records';

export interface ExperimentWithMetrics {
  experiment: Experiment;
  metric: MetricDef;
  outcome: MetricDef;
}

/** The open profile's experiments, latest first. */
export function useExperiments(): ExperimentWithMetrics[] {
  const metrics = useMetrics();
  const { rows } = useRecords('experiment');
  return rows
    .flatMap((experiment) => {
      const metric = metrics.find(({ id }) => id === experiment.metricId);
      const outcome = metrics.find(({ id }) => id === experiment.outcomeMetricId);
      return metric && outcome ? { experiment, metric, outcome } : [];
    })
    .sort((a, b) => b.experiment.startDate.localeCompare(a.experiment.startDate));
}
