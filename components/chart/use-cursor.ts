import { useDeferredValue, useMemo, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { daysBetween, isWithin, type LocalDate } from '@/core/dates';

import { readDay, type DayReading } from './chart-text';
import { restingDay, type Plot } from './plot';

/** The chosen date. It is a store so that moving it renders only the parts that show it. */
export type Cursor = StoreApi<LocalDate | null>;

export function useCursor(): Cursor {
  const [cursor] = useState(() => createStore<LocalDate | null>(() => null));
  return cursor;
}

export const chosenDay = (date: LocalDate | null, plot: Plot): number =>
  date && isWithin(date, plot.span) ? daysBetween(plot.span.from, date) : restingDay(plot);

export const useChosenDay = (cursor: Cursor, plot: Plot): number =>
  chosenDay(useStore(cursor), plot);

/** That day in words, which may follow the cursor a frame later. */
export function useDayReading(cursor: Cursor, plot: Plot): DayReading {
  const day = chosenDay(useDeferredValue(useStore(cursor)), plot);
  return useMemo(() => readDay(plot, day), [plot, day]);
}
