import { router, useLocalSearchParams } from 'expo-router';

import { isLocalDate, type LocalDate } from '@/core/dates';
import { useToday } from '@/hooks/use-today';

/** The day on show. Only a past day is kept in the address, so today turns over at midnight. */
export function useShownDate() {
  const today = useToday();
  const { date } = useLocalSearchParams();
  return {
    today,
    date: isLocalDate(date) && date < today ? date : today,
    show: (day: LocalDate) => router.setParams({ date: day < today ? day : undefined }),
  };
}
