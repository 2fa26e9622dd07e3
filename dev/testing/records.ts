import { randomUUID } from 'node:crypto';

import { addDays, type DateSpan, type LocalDate } from '@/core/dates';
import { builtInMetricId, dayEntry, type BuiltInKey } from '@/core/metrics';
import { put, type Edit } from '@/core/records';
import type { JournalEvent, Source } from '@/core/schemas';

/** A built-in metric's values on consecutive days that end on `lastDate`. Null leaves a day blank. */
export const loggedDays = (
  profileId: string,
  key: BuiltInKey,
  lastDate: LocalDate,
  values: readonly (number | null)[],
  source: Source = 'manual',
): Edit[] =>
  values.flatMap((value, index) => {
    const date = addDays(lastDate, index + 1 - values.length);
    return value === null
      ? []
      : put(
          'entry',
          dayEntry({ profileId, metricId: builtInMetricId(profileId, key), date, source }, value),
        );
  });

export const loggedEvent = (
  profileId: string,
  type: JournalEvent['type'],
  { from, to }: DateSpan,
  note: string | null = null,
): Edit => put('event', { id: randomUUID(), profileId, type, startDate: from, endDate: to, note });
