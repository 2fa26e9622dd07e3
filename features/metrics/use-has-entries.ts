import { useQuery } from '@tanstack/react-query';

import type { MetricDef } from '@/core/metrics';
import { spanOfMonth } from '@/core/times';
import { useRecordMonths } from '@/hooks/use-records';
import { useSession } from '@/hooks/use-session';
import type { Journal } from '@/services/journal';

/** A month at a time from the newest, so a metric in use is found without reading the years before. */
async function hasEntries(journal: Journal, metric: MetricDef, months: readonly string[]) {
  for (const month of [...months].reverse()) {
    const span = spanOfMonth(month);
    const entries = await journal.read('entry', metric.profileId, span);
    if (entries.some(({ metricId }) => metricId === metric.id)) return true;
  }
  return false;
}

/** Whether a metric was ever logged, or undefined until that is known. */
export function useHasEntries(metric: MetricDef | undefined): boolean | undefined {
  const { journal } = useSession();
  const months = useRecordMonths('entry');
  const { data } = useQuery({
    queryKey: ['metric-has-entries', metric?.id],
    queryFn: () => (metric ? hasEntries(journal, metric, months) : false),
    gcTime: 0,
  });
  return metric ? data : false;
}
