import type { LocalDate } from '@/core/dates';
import type { UseSeries } from '@/hooks/series';

export const BodyScreen = () => null;
export const BodyDayCard = (_props: { date: LocalDate }) => null;
export const useBodySeries: UseSeries = () => ({ series: [], status: 'ready', retry: () => {} });
