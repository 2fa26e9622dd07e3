import { metricsOf, type MetricDef } from '@/core/metrics';
import { useProfile } from '@/hooks/use-profile';
import { useRecords } from '@/hooks/use-records';

/** All of the open profile's metrics, enabled or not. */
export function useMetrics(): readonly MetricDef[] {
  const { id } = useProfile();
  const { rows } = useRecords('metric');
  return metricsOf(id, rows);
}
