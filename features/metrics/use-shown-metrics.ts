import { useShallow } from 'zustand/react/shallow';

import { spanEnding, type LocalDate } from '@/core/dates';
import { shownMetrics, type EntryDraft, type MetricDef } from '@/core/metrics';
import { useRecords } from '@/hooks/use-records';

import { useMetrics } from './use-metrics';

const RECENT_DAYS = 7;

/** The metrics on a day's page. The list keeps its identity while entries come and go. */
export function useShownMetrics(date: LocalDate): readonly MetricDef[] {
  const metrics = useMetrics();
  const stored = useRecords('metric').rows;
  const { rows } = useRecords('entry', spanEnding(date, RECENT_DAYS));
  return useShallow((recent: readonly EntryDraft[]) => shownMetrics(metrics, stored, recent))(rows);
}
