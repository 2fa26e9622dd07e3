import type { Reading } from '@/core/body';
import { addDays } from '@/core/dates';

export const TODAY = '2026-06-30';

export const ago = (days: number) => addDays(TODAY, -days);

export const reading = (
  type: string,
  daysAgo: number,
  value: number,
  unit: string,
  rest: Partial<Reading> = {},
): Reading => ({
  type,
  date: ago(daysAgo),
  value,
  unit,
  time: null,
  sortKey: 0,
  ...rest,
});

/** Values by how many days ago they were measured. */
export const series = (values: Record<number, number>) =>
  new Map(Object.entries(values).map(([days, value]) => [ago(Number(days)), value]));
