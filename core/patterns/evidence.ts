import { dayNumber, type DailySeries, type LocalDate } from '@/core/dates';
import { meanOf } from '@/core/trends';

export interface PairedDay {
  /** The day of `b`. */
  date: LocalDate;
  a: number;
  b: number;
}

/** The plain averages of `b`, in its own unit, for the higher and the lower days of `a`. */
export interface Evidence {
  /** The higher days are those on which `a` was at least this. */
  threshold: number;
  higher: { mean: number; days: number };
  lower: { mean: number; days: number };
}

/** The days on which `b` was logged and `a` was logged `lagDays` earlier. */
export function pairedDays(a: DailySeries, b: DailySeries, lagDays: number): PairedDay[] {
  const aByDay = new Map<number, number>();
  a.forEach((value, date) => aByDay.set(dayNumber(date) + lagDays, value));
  const days: PairedDay[] = [];
  b.forEach((later, date) => {
    const earlier = aByDay.get(dayNumber(date));
    if (earlier !== undefined) days.push({ date, a: earlier, b: later });
  });
  return days;
}

/** The value that parts the days most evenly while keeping equal values on one side. */
function evenSplit(values: readonly number[]): number {
  const sorted = Float64Array.from(values).sort();
  const offCentre = (index: number) => Math.abs(index - sorted.length / 2);
  let best = 0;
  sorted.forEach((value, index) => {
    if (value !== sorted[index - 1] && offCentre(index) < offCentre(best)) best = index;
  });
  return sorted[best] ?? 0;
}

/** Null when `a` was the same on all of the days. */
export function evidenceOf(days: readonly PairedDay[]): Evidence | null {
  const threshold = evenSplit(days.map(({ a }) => a));
  const side = (own: readonly PairedDay[]) => {
    const mean = meanOf(own.map(({ b }) => b));
    return mean === null ? null : { mean, days: own.length };
  };
  const higher = side(days.filter(({ a }) => a >= threshold));
  const lower = side(days.filter(({ a }) => a < threshold));
  return higher && lower && { threshold, higher, lower };
}
