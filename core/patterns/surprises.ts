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

/** On how many days each value was logged. */
function tally(series: DailySeries): Map<number, number> {
  const days = new Map<number, number>();
  series.forEach((value) => days.set(value, (days.get(value) ?? 0) + 1));
  return days;
}

/** Whether five values differ from the commonest one. */
export const variesEnough = (series: DailySeries): boolean =>
  series.size - Math.max(0, ...tally(series).values()) >= MIN_UNUSUAL_VALUES;

/** Equal values share the middle of their ranks. */
function ranked(series: DailySeries): Surprises {
  const ties = tally(series);
  const ranks = new Map<number, number>();
  let below = 0;
  for (const value of Float64Array.from(ties.keys()).sort()) {
    const tied = ties.get(value) ?? 0;
    ranks.set(value, below + (tied + 1) / 2);
    below += tied;
  }

  const days = Array.from(series.keys(), dayNumber);
  const firstDay = Math.min(...days);
  const slots = new Float64Array(Math.max(...days) - firstDay + 1).fill(NaN);
  [...series.values()].forEach((value, index) => {
    slots[(days[index] ?? firstDay) - firstDay] = ranks.get(value) ?? NaN;
  });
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
