import { derivedValues, historyOf, readingsByType, type History } from '@/core/body';

import type { BodyType } from './body-types';
import { useExcludedDays, useIsChild } from './use-body-history';
import { useBodyTypes } from './use-body-types';
import { useDigestedReadings } from './use-digested-readings';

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
  const { readings, trends, read } = useDigestedReadings();

  const byType = readingsByType(readings);
  const overviews = types.map((type): TypeOverview => ({
    type,
    history: historyOf(byType.get(type.id) ?? [], type.unit, excluded, trends[type.id]),
  }));
  return {
    overviews,
    derived: derivedValues(byType, { child }),
    read,
  };
}
