import { firstOfEachDay, readingsByType } from '@/core/body';
import type { Series, UseSeries } from '@/hooks/series';
import { useRecords } from '@/hooks/use-records';

import { quantityOf } from './body-text';
import { useBodyTypes } from './use-body-types';

export const seriesIdOf = (typeId: string): string => `body:${typeId}`;

export const useBodySeries: UseSeries = (span) => {
  const types = useBodyTypes();
  const { rows, status, retry } = useRecords('measurement', span);
  const byType = readingsByType(rows);

  const series = types.map((type): Series => ({
    id: seriesIdOf(type.id),
    group: 'body',
    ...quantityOf(type),
    icon: type.icon,
    kind: 'number',
    unfinishedToday: false,
    dormant: true,
    values: firstOfEachDay(byType.get(type.id) ?? [], type.unit),
  }));
  return { series, status, retry };
};
