import { spanEnding, type LocalDate } from '@/core/dates';
import { shownMetrics, type MetricDef } from '@/core/metrics';
import { useFromRecords, useRecords } from '@/hooks/use-records';

import { useMetrics } from './use-metrics';

const RECENT_DAYS = 7;

/** The metrics on a day's page. The list keeps its identity while entries come and go. */
export function useShownMetrics(date: LocalDate): readonly MetricDef[] {
  const metrics = useMetrics();
  const stored = useRecords('metric').rows;
  return useFromRecords('entry', spanEnding(date, RECENT_DAYS), (recent) =>
    shownMetrics(metrics, stored, recent),
  );
}
