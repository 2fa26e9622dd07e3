import { localDateOf, MINUTE_MS, type DailySeries, type LocalDate } from '@/core/dates';

/** A stretch of time asleep, in milliseconds since 1970. */
export interface SleepSpan {
  start: number;
  end: number;
}

/** Lying awake for less than this does not end a sleep. */
const LONGEST_WAKING_MS = 180 * MINUTE_MS;

/**
 * Minutes asleep by the local date of waking. Overlaps count once, because several apps and
 * devices can each record the same night.
 */
export function sleepByWakingDay(spans: readonly SleepSpan[]): DailySeries {
  const sleeps: { end: number; asleepMs: number }[] = [];
  for (const { start, end } of spans
    .filter((span) => span.end > span.start)
    .sort((a, b) => a.start - b.start)) {
    const sleep = sleeps.at(-1);
    if (!sleep || start - sleep.end > LONGEST_WAKING_MS) {
      sleeps.push({ end, asleepMs: end - start });
    } else if (end > sleep.end) {
      sleep.asleepMs += end - Math.max(start, sleep.end);
      sleep.end = end;
    }
  }

  const minutes = new Map<LocalDate, number>();
  for (const { end, asleepMs } of sleeps) {
    const date = localDateOf(end);
    minutes.set(date, (minutes.get(date) ?? 0) + asleepMs / MINUTE_MS);
  }
  return minutes;
}
