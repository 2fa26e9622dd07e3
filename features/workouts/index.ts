import type { LocalDate } from '@/core/dates';
import type { UseSeries } from '@/hooks/series';

export const WorkoutsDayCard = (_props: { date: LocalDate }) => null;
export const useTrainingSeries: UseSeries = () => ({
  series: [],
  status: 'ready',
  retry: () => {},
});
