import { derivedValues, historyOf, readingsByType, type History } from '@/core/body';
import { allLoaded, useRecords } from '@/hooks/use-records';

import type { BodyType } from './body-types';
import { ALL_TIME, useExcludedDays, useIsChild } from './use-body-history';
import { useBodyTypes } from './use-body-types';
import { usePastDigest } from './use-past-digest';

export interface TypeOverview {
  type: BodyType;
  /** The recent months and the last few readings before them. Its trend is the whole history's. */
  history: History;
}

export const isInUse = ({ type, history }: TypeOverview): boolean =>
  history.readings.length > 0 || type.custom !== undefined;

export function useBodyOverview() {
  const types = useBodyTypes();
  const child = useIsChild();
  const excluded = useExcludedDays();
  const { past, before, ...pastRead } = usePastDigest();
  const { rows, ...recentRead } = useRecords('measurement', { from: before, to: ALL_TIME.to });

  const byType = readingsByType([...(past?.readings ?? []), ...rows]);
  const overviews = types.map((type): TypeOverview => ({
    type,
    history: historyOf(byType.get(type.id) ?? [], type.unit, excluded, past?.trends[type.id]),
  }));
  return {
    overviews,
    derived: derivedValues(byType, { child }),
    read: allLoaded(pastRead, recentRead),
  };
}
