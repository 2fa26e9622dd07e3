import { useBodySeries } from '@/features/body';
import { useHabitSeries } from '@/features/habits';
import { useMetricSeries } from '@/features/metrics';
import { useTrainingSeries } from '@/features/workouts';
import type { UseSeries } from '@/hooks/series';
import { allLoaded } from '@/hooks/use-records';

export const useAllSeries: UseSeries = (span) => {
  const metrics = useMetricSeries(span);
  const body = useBodySeries(span);
  const habits = useHabitSeries(span);
  const training = useTrainingSeries(span);
  const series = [...metrics.series, ...body.series, ...habits.series, ...training.series];
  return { ...allLoaded(metrics, body, habits, training), series };
};
