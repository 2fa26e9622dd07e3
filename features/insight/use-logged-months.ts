import dayjs from 'dayjs';

import type { LocalDate } from '@/core/dates';
import { useRecordMonths } from '@/hooks/use-records';

/** The months (YYYY-MM, oldest first) that may hold something to chart. Reads none of them. */
export function useLoggedMonths(): readonly string[] {
  const entries = useRecordMonths('entry');
  const measurements = useRecordMonths('measurement');
  const checks = useRecordMonths('habitCheck');
  const workouts = useRecordMonths('workout');
  return [...new Set([...entries, ...measurements, ...checks, ...workouts])].sort();
}

export const lastDayOf = (month: string): LocalDate =>
  `${month}-${dayjs(`${month}-01`).daysInMonth()}`;
