import { groupBy } from '@/core/collections';
import { dayNumber, type DailySeries } from '@/core/dates';

const MIN_UNUSUAL_VALUES = 5;
const LOCAL_DAYS = 7;
const MAX_CARRY_OVER = 0.95;
const ROUNDING = 1e-9;

/** One slot per calendar day from `firstDay`; a blank day is NaN. */
export interface Surprises {
  firstDay: number;
  slots: Float64Array;
}

/** Whether five values differ from the commonest one. */
export function variesEnough(series: DailySeries): boolean {
  const ties = [...groupBy(series.values(), (value) => value).values()];
  const commonest = ties.reduce((most, tie) => Math.max(most, tie.length), 0);
  return series.size - commonest >= MIN_UNUSUAL_VALUES;
}

function ranked(series: DailySeries): Surprises {
  const days = [...series].map(([date, value]) => ({ day: dayNumber(date), value }));
  const firstDay = days.reduce((first, { day }) => Math.min(first, day), Infinity);
  const lastDay = days.reduce((last, { day }) => Math.max(last, day), -Infinity);
  const slots = new Float64Array(lastDay - firstDay + 1).fill(NaN);

  days.sort((a, b) => a.value - b.value);
  let below = 0;
  for (const tie of groupBy(days, ({ value }) => value).values()) {
    for (const { day } of tie) slots[day - firstDay] = below + (tie.length + 1) / 2;
    below += tie.length;
  }
  return { firstDay, slots };
}

function meanOfSlots(slots: Float64Array, first: number, last: number, stride: number): number {
  let sum = 0;
  let count = 0;
  for (let slot = Math.max(first, 0); slot <= last && slot < slots.length; slot += stride) {
    const value = slots[slot] ?? NaN;
    if (Number.isNaN(value)) continue;
    sum += value;
    count += 1;
  }
  return sum / count;
}

function withoutWeeklyRhythm(slots: Float64Array): Float64Array {
  const means = Array.from({ length: 7 }, (_, first) => meanOfSlots(slots, first, Infinity, 7));
  return slots.map((value, slot) => value - (means[slot % 7] ?? 0));
}

const withoutDrift = (slots: Float64Array) =>
  slots.map((value, slot) => value - meanOfSlots(slots, slot - LOCAL_DAYS, slot + LOCAL_DAYS, 1));

function withoutCarryOver(slots: Float64Array): Float64Array {
  let products = 0;
  let squares = 0;
  slots.forEach((value, slot) => {
    const yesterday = slots[slot - 1] ?? NaN;
    if (Number.isNaN(value * yesterday)) return;
    products += value * yesterday;
    squares += yesterday ** 2;
  });
  const fitted = squares > ROUNDING ? products / squares : 0;
  const carryOver = Math.max(-MAX_CARRY_OVER, Math.min(MAX_CARRY_OVER, fitted));
  return slots.map((value, slot) => value - carryOver * (slots[slot - 1] || 0));
}

/**
 * How unusual each day was, given its weekday, the weeks around it and the day before. Those three
 * make unrelated series look alike. Null for a series with nothing left to compare.
 */
export function surprisesOf(series: DailySeries): Surprises | null {
  if (!variesEnough(series)) return null;
  const { firstDay, slots: ranks } = ranked(series);
  const slots = withoutCarryOver(withoutWeeklyRhythm(withoutDrift(withoutWeeklyRhythm(ranks))));
  return slots.some((value) => Math.abs(value) > ROUNDING) ? { firstDay, slots } : null;
}
