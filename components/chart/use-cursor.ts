import { useDeferredValue, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { daysBetween, isWithin, type LocalDate } from '@/core/dates';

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

/** The same day for what is put into words, which may follow the cursor a frame later. */
export const useWordedDay = (cursor: Cursor, plot: Plot): number =>
  chosenDay(useDeferredValue(useStore(cursor)), plot);
