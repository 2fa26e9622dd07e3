import { groupBy } from '@/core/collections';
import type { DailySeries } from '@/core/dates';

import {
  findPatterns,
  JOURNAL_DISCOVERY_RATE,
  MIN_PAIRED_DAYS,
  OVERLAY_DISCOVERY_RATE,
  patternsIn,
  type Pattern,
} from './find-patterns';
import { variesEnough } from './surprises';

type Outcome =
  | { state: 'found'; patterns: Pattern[] }
  | { state: 'tooFewDays' | 'unclear' }
  | { state: 'tooSteady'; steady: string };

/** `days` counts those on which both were logged. */
export type PairReading = { a: string; b: string; days: number } & Outcome;

const pairKey = ({ a, b }: { a: string; b: string }) => JSON.stringify([a, b].sort());

/** For each pair of an overlay, its patterns or the reason that it has none. */
export function readPairs(series: Record<string, DailySeries>): PairReading[] {
  const found = groupBy(findPatterns(series, OVERLAY_DISCOVERY_RATE), pairKey);
  const entries = Object.entries(series);

  return entries.flatMap(([a, aValues], index) =>
    entries.slice(index + 1).map(([b, bValues]): PairReading => {
      const pair = { a, b, days: [...aValues.keys()].filter((date) => bValues.has(date)).length };
      const patterns = found.get(pairKey(pair));
      if (patterns) return { ...pair, state: 'found', patterns };
      if (pair.days < MIN_PAIRED_DAYS) return { ...pair, state: 'tooFewDays' };
      if (!variesEnough(aValues)) return { ...pair, state: 'tooSteady', steady: a };
      if (!variesEnough(bValues)) return { ...pair, state: 'tooSteady', steady: b };
      return { ...pair, state: 'unclear' };
    }),
  );
}

/**
 * A whole journal's patterns, strongest first and one for each pair. Each is checked as an overlay
 * of its two series, when it is asked for, so that opening it shows the same reading.
 */
export function* strongestPatterns(series: Record<string, DailySeries>): Generator<Pattern> {
  const seen = new Set<string>();
  for (const strongest of patternsIn(series, JOURNAL_DISCOVERY_RATE)) {
    if (seen.has(pairKey(strongest))) continue;
    seen.add(pairKey(strongest));
    const { a, b, lagDays } = strongest;
    const overlay = Object.entries(series).filter(([key]) => key === a || key === b);
    const confirmed = findPatterns(Object.fromEntries(overlay), OVERLAY_DISCOVERY_RATE);
    if (confirmed.some((found) => found.a === a && found.lagDays === lagDays)) yield strongest;
  }
}
