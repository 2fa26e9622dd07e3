import type { LocalDate } from '@/core/dates';
import type { UseSeries } from '@/hooks/series';

export const HabitsDayCard = (_props: { date: LocalDate }) => null;
export const useHabitSeries: UseSeries = () => ({ series: [], status: 'ready', retry: () => {} });
export const HabitsDayBadge = (_props: { date: LocalDate }) => null;
