import { historyOf, inOrder, isChild, lastReadingBy, mayHaveGoal } from '@/core/body';
import { spanEnding, type DateSpan, type LocalDate } from '@/core/dates';
import { sickDays } from '@/core/events';
import { usePreference } from '@/hooks/use-preference';
import { useProfile } from '@/hooks/use-profile';
import { useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';

import type { BodyType } from './body-types';

export const ALL_TIME: DateSpan = { from: '1900-01-01', to: '2199-12-31' };

const RECENT_DAYS = 31;

export const useIncludeSickDays = () => usePreference<boolean>('body.includeSickDays', false);

/** The days that stay out of body trends. */
export function useExcludedDays(): ReadonlySet<LocalDate> {
  const today = useToday();
  const [included] = useIncludeSickDays();
  const { rows } = useRecords('event');
  return sickDays(included ? [] : rows, { from: ALL_TIME.from, to: today });
}

export function useIsChild(): boolean {
  return isChild(useProfile().birthYear, useToday());
}

/** A type's goal, if it has one and may. */
export function useGoal({ id }: BodyType) {
  const allowed = mayHaveGoal(id, { child: useIsChild() });
  const { rows } = useRecords('goal');
  return { allowed, goal: allowed ? rows.find(({ type }) => type === id) : undefined };
}

/** Every reading of one type. */
export function useBodyHistory({ id, unit }: BodyType) {
  const excluded = useExcludedDays();
  const { rows, status, retry } = useRecords('measurement');
  const readings = inOrder(status === 'ready' ? rows.filter(({ type }) => type === id) : []);
  return { history: historyOf(readings, unit, excluded), status, retry };
}

/** The reading that one on this date follows. Old months are read only if the last has none. */
export function useLastReading({ id }: BodyType, date: LocalDate, exceptId?: string) {
  const isCandidate = (row: { id: string; type: string }) => row.type === id && row.id !== exceptId;
  const span = spanEnding(date, RECENT_DAYS);
  const recent = useRecords('measurement', span);
  const lookFurther = recent.status === 'ready' && !recent.rows.some(isCandidate);
  const { rows } = useRecords('measurement', lookFurther ? ALL_TIME : span);
  return lastReadingBy(inOrder(rows.filter(isCandidate)), date);
}
