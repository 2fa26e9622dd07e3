import { useState } from 'react';

import { spanEnding, type LocalDate } from '@/core/dates';
import { streakOf, type HabitDef } from '@/core/habits';
import { useRecords, type Loadable } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';

/** As many days as are in memory from launch. */
const FIRST_READ_DAYS = 8;
const GROWTH = 8;

/** Reads further back only while the streak goes on, so a long history costs launch nothing. */
export function useStreak(habit: HabitDef, on: LocalDate): Loadable & { length: number } {
  const today = useToday();
  const [days, setDays] = useState(FIRST_READ_DAYS);
  const span = spanEnding(on, days);
  const { rows, status, retry } = useRecords('habitCheck', span);
  const { length, missedOn } = streakOf(habit, rows, today, on);

  const goesOn = status === 'ready' && missedOn !== null && missedOn < span.from;
  if (goesOn) setDays(days * GROWTH);
  return { length, status, retry };
}
