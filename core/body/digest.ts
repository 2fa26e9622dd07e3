import type { LocalDate } from '@/core/dates';

import { derivedValues } from './derived';
import { GLANCE, historyOf, readingsByType, type Reading, type TrendSeed } from './history';

/** The little that an overview needs of a long past. Its size does not grow with the years. */
export interface Digest {
  /** It stands for every reading before this date. */
  before: LocalDate;
  readings: Reading[];
  trends: Record<string, TrendSeed | undefined>;
}

/** With the readings that follow it, a digest gives the same overview as the whole history. */
export function digestOf(
  past: readonly Reading[],
  before: LocalDate,
  excluded: ReadonlySet<LocalDate>,
): Digest {
  const byType = readingsByType(past.filter(({ date }) => date < before));
  const kept = new Set(derivedValues(byType, { child: false }).flatMap(({ from }) => from));
  const trends: Digest['trends'] = {};

  for (const [type, readings] of byType) {
    const last = readings.at(-1);
    if (!last) continue;
    const points = historyOf(readings, last.unit, excluded).trend.slice(-GLANCE.minPoints);
    const trend = points.at(-1);
    if (trend) trends[type] = { ...trend, unit: last.unit };
    const from = (points[0] ?? last).date;
    for (const reading of readings) if (reading.date >= from) kept.add(reading);
  }

  const readings = Array.from(kept, ({ type, value, unit, date, time, sortKey }) => ({
    type,
    value,
    unit,
    date,
    time,
    sortKey,
  }));
  return { before, readings, trends };
}
