import { router, useLocalSearchParams } from 'expo-router';

import { dateOfDayNumber, dayNumber, type LocalDate } from '@/core/dates';
import { useToday } from '@/hooks/use-today';

const isDate = (text: unknown): text is LocalDate =>
  typeof text === 'string' &&
  text >= '1900' &&
  Number.isInteger(dayNumber(text)) &&
  dateOfDayNumber(dayNumber(text)) === text;

/** The day on show. Only a past day is kept in the address, so today turns over at midnight. */
export function useShownDate() {
  const today = useToday();
  const { date } = useLocalSearchParams();
  return {
    today,
    date: isDate(date) && date < today ? date : today,
    show: (day: LocalDate) => router.setParams({ date: day < today ? day : undefined }),
  };
}
