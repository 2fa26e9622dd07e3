import { errorFunction } from 'simple-statistics';

import type { DailySeries } from '@/core/dates';

import { evidenceOf, pairedDays, type Evidence } from './evidence';
import { surprisesOf, type Surprises } from './surprises';

export const MIN_PAIRED_DAYS = 21;
export const OVERLAY_DISCOVERY_RATE = 0.03;
export const JOURNAL_DISCOVERY_RATE = 0.05;

export interface Pattern {
  /** Comes `lagDays` before `b`. */
  a: string;
  b: string;
  lagDays: 0 | 1;
  /** From −1 (opposite directions) to 1 (together). */
  strength: number;
  days: number;
  evidence: Evidence;
}

interface Candidate extends Surprises {
  key: string;
  values: DailySeries;
}

interface Test {
  a: Candidate;
  b: Candidate;
  lagDays: 0 | 1;
  strength: number;
  days: number;
  p: number;
}

/** Shrinks z for what the fitted means used up. Its constants come from simulation. */
const caution = (days: number) => Math.sqrt(0.85 - 7 / days);

function testPair(a: Candidate, b: Candidate, lagDays: 0 | 1): Test[] {
  const offset = b.firstDay - a.firstDay - lagDays;
  const end = Math.min(b.slots.length, a.slots.length - offset);
  const sum = { products: 0, squaredProducts: 0, aSquares: 0, bSquares: 0 };
  let days = 0;
  for (let slot = Math.max(0, -offset); slot < end; slot += 1) {
    const earlier = a.slots[slot + offset] ?? NaN;
    const later = b.slots[slot] ?? NaN;
    const product = earlier * later;
    if (Number.isNaN(product)) continue;
    days += 1;
    sum.products += product;
    sum.squaredProducts += product * product;
    sum.aSquares += earlier * earlier;
    sum.bSquares += later * later;
  }
  if (days < MIN_PAIRED_DAYS) return [];

  const mean = sum.products / days;
  const variance = (sum.squaredProducts - days * mean * mean) / (days - 1);
  const z = variance > 0 ? (mean / Math.sqrt(variance / days)) * caution(days) : 0;
  const p = 1 - errorFunction(Math.abs(z) / Math.SQRT2);
  const strength = sum.products / Math.sqrt(sum.aSquares * sum.bSquares);
  return [{ a, b, lagDays, strength, days, p }];
}

/** The Benjamini-Hochberg procedure. */
function discoveries(tests: readonly Test[], falseDiscoveryRate: number): Test[] {
  const sorted = [...tests].sort((x, y) => x.p - y.p);
  const passes = sorted.map(({ p }, rank) => p <= ((rank + 1) / tests.length) * falseDiscoveryRate);
  return sorted.slice(0, passes.lastIndexOf(true) + 1);
}

/**
 * The day-to-day links among some series, on the same day and a day apart, strongest first.
 * Sick and unfinished days must already be left out. A link's evidence is gathered when it is asked for.
 */
export function* patternsIn(
  series: Record<string, DailySeries>,
  falseDiscoveryRate: number,
): Generator<Pattern> {
  const candidates = Object.entries(series).flatMap(([key, values]): Candidate[] => {
    const surprises = values.size >= MIN_PAIRED_DAYS && surprisesOf(values);
    return surprises ? [{ key, values, ...surprises }] : [];
  });
  const tests = candidates.flatMap((a, index) =>
    candidates
      .slice(index + 1)
      .flatMap((b) => [...testPair(a, b, 0), ...testPair(a, b, 1), ...testPair(b, a, 1)]),
  );
  const found = discoveries(tests, falseDiscoveryRate).sort(
    (x, y) => Math.abs(y.strength) - Math.abs(x.strength),
  );
  for (const { a, b, lagDays, strength, days } of found) {
    const evidence = evidenceOf(pairedDays(a.values, b.values, lagDays));
    // A finding that the plain averages contradict would only mislead, so it is withheld.
    if (evidence && (evidence.higher.mean - evidence.lower.mean) * strength > 0)
      yield { a: a.key, b: b.key, lagDays, strength, days, evidence };
  }
}

export const findPatterns = (
  series: Record<string, DailySeries>,
  falseDiscoveryRate: number,
): Pattern[] => [...patternsIn(series, falseDiscoveryRate)];
