import { deferred } from '@/components/deferred';

export type { DayMark } from './calendar-day';

export const MonthCalendar = deferred(async () => (await import('./month-calendar')).MonthCalendar);
