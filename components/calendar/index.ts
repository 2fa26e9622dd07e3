import { deferred } from '@/components/deferred';

export type { DayMark } from './calendar-day';
export { useWeekWide, WEEK_HOLDER_WIDTH } from './week-width';

export const MonthCalendar = deferred(async () => (await import('./month-calendar')).MonthCalendar);
