import { randomUUID } from 'node:crypto';

import type { LocalDate } from '@/core/dates';
import { put, type Draft, type Edit } from '@/core/records';

export const loggedReading = (
  profileId: string,
  type: string,
  date: LocalDate,
  value: number,
  unit: string,
  rest: Partial<Draft<'measurement'>> = {},
): Edit =>
  put('measurement', {
    id: randomUUID(),
    profileId,
    type,
    date,
    value,
    unit,
    time: null,
    sortKey: 0,
    source: 'manual',
    externalId: null,
    importId: null,
    ...rest,
  });
