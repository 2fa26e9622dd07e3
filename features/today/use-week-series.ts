import { spanEnding, type DailySeries, type LocalDate } from '@/core/dates';
import { dailySeries, type MetricDef } from '@/core/metrics';
import { useFromRecords } from '@/hooks/use-records';

/** A metric's values on the seven days that end on a date. */
export function useWeekSeries(metric: MetricDef, end: LocalDate): DailySeries {
  return useFromRecords('entry', spanEnding(end, 7), (entries) => dailySeries(metric, entries));
}
