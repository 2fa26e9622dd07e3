import { useState } from 'react';

import { groupBy } from '@/core/collections';
import { monthOf } from '@/core/dates';
import type { PaceBand, Workout, WorkoutTarget } from '@/core/schemas';
import { distinctWorkouts, ownBandFor, totalsOf } from '@/core/workouts';
import { allLoaded, useRecords } from '@/hooks/use-records';

export const KINDS = ['all', 'run', 'strength', 'other'] as const;
export type Kind = (typeof KINDS)[number];

export type ListItem = {
  key: string;
  /** A row that scrolls away is reused for one like it, which keeps its badge and mostly its height. */
  reusedAs: 'month' | 'targeted' | Workout['sport'];
} & (
  | { type: 'month'; totals: ReturnType<typeof totalsOf> }
  | { type: 'workout'; workout: Workout; band: PaceBand | null }
);

const MONTHS_AT_FIRST = 3;
const MONTHS_PER_PAGE = 6;
/** More than fill a screen. */
const FEWEST_ITEMS = 16;

export const isOfKind = ({ sport }: Workout, kind: Kind): boolean =>
  kind === 'all' || kind === (sport === 'run' || sport === 'strength' ? sport : 'other');

function itemsOf(
  workouts: readonly Workout[],
  targets: readonly WorkoutTarget[],
  kind: Kind,
): ListItem[] {
  const targeted = new Set(targets.map((target) => target.workoutId));
  const withTargets = { workouts: workouts.filter(({ id }) => targeted.has(id)), targets };
  const shown = distinctWorkouts(workouts).filter((workout) => isOfKind(workout, kind));

  function itemOf(workout: Workout): ListItem {
    const band = ownBandFor(workout, withTargets);
    const reusedAs =
      band || workout.intervals.some((lap) => lap.target) ? 'targeted' : workout.sport;
    return { type: 'workout', key: workout.id, reusedAs, workout, band };
  }
  return [...groupBy(shown, ({ date }) => monthOf(date))].flatMap(([month, own]): ListItem[] => [
    { type: 'month', key: month, reusedAs: 'month', totals: totalsOf(own) },
    ...own.map(itemOf),
  ]);
}

/** The workouts of some months (oldest first) under month headings, read a page at a time from the newest. */
export function useWorkoutList(months: readonly string[], kind: Kind) {
  const [monthCount, setMonthCount] = useState(MONTHS_AT_FIRST);
  const page = months.slice(-monthCount);
  const span = { from: `${page[0]}-01`, to: `${page.at(-1)}-31` };
  const workouts = useRecords('workout', span);
  const targets = useRecords('workoutTarget', span);
  const read = allLoaded(workouts, targets);
  const items = itemsOf(workouts.rows, targets.rows, kind);

  const canLoadMore = read.status === 'ready' && monthCount < months.length;
  // A list too short to scroll would never ask for the next page.
  if (canLoadMore && items.length < FEWEST_ITEMS) setMonthCount(monthCount * 2);

  const loadMore = () => {
    if (canLoadMore) setMonthCount(monthCount + MONTHS_PER_PAGE);
  };
  return { items, read, loadMore };
}
