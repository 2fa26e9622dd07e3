import { groupBy } from '@/core/collections';
import type { DailySeries } from '@/core/dates';

import { pairedDays } from './evidence';
import {
  findPatterns,
  JOURNAL_DISCOVERY_RATE,
  MIN_PAIRED_DAYS,
  OVERLAY_DISCOVERY_RATE,
  type Pattern,
} from './find-patterns';
import { variesEnough } from './surprises';

type Outcome =
  | { state: 'found'; patterns: Pattern[] }
  | { state: 'tooFewDays' | 'unclear'; days: number }
  | { state: 'tooSteady'; steady: string };

export type PairReading = { a: string; b: string } & Outcome;

const pairKey = ({ a, b }: { a: string; b: string }) => JSON.stringify([a, b].sort());

/** For each pair of an overlay, its patterns or the reason that it has none. */
export function readPairs(series: Record<string, DailySeries>): PairReading[] {
  const found = groupBy(findPatterns(series, OVERLAY_DISCOVERY_RATE), pairKey);
  const entries = Object.entries(series);

  return entries.flatMap(([a, aValues], index) =>
    entries.slice(index + 1).map(([b, bValues]): PairReading => {
      const patterns = found.get(pairKey({ a, b }));
      if (patterns) return { a, b, state: 'found', patterns };
      const days = pairedDays(aValues, bValues, 0).length;
      if (days < MIN_PAIRED_DAYS) return { a, b, state: 'tooFewDays', days };
      if (!variesEnough(aValues)) return { a, b, state: 'tooSteady', steady: a };
      if (!variesEnough(bValues)) return { a, b, state: 'tooSteady', steady: b };
      return { a, b, state: 'unclear', days };
    }),
  );
}

/** A whole journal's strongest patterns, one for each pair of series. */
export function strongestPatterns(series: Record<string, DailySeries>, limit: number): Pattern[] {
  const byPair = groupBy(findPatterns(series, JOURNAL_DISCOVERY_RATE), pairKey);
  return [...byPair.values()].flatMap((patterns) => patterns.slice(0, 1)).slice(0, limit);
}
