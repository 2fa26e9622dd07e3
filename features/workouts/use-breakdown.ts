import { useMemo } from 'react';

import { addDays, type LocalDate } from '@/core/dates';
import {
  BASELINE_DAYS,
  breakDown,
  daysAround,
  similarWorkouts,
  workoutsBefore,
  type Breakdown,
  type WorkoutDraft,
} from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { allLoaded, useRecords, type Loadable } from '@/hooks/use-records';

/**
 * A workout's breakdown, compared with the workouts since a day. Left out, only the days beside it
 * are read, where another source's copy may lie: quick, but with no records or earlier sessions to go by.
 */
export function useBreakdown(
  workout: WorkoutDraft,
  since?: LocalDate,
): Loadable & { breakdown: Breakdown; similar: readonly WorkoutDraft[] } {
  const units = useProfile().unitSystem;
  const around = useMemo(() => daysAround(workout.date), [workout.date]);
  const [from, to] = [since ?? around.from, around.to];
  const workouts = useRecords('workout', { from, to });
  const targets = useRecords('workoutTarget', { from, to });
  const events = useRecords('event');

  // Entries far outnumber workouts, so they are read only as far back as they are shown.
  const baselineFrom = useMemo(() => addDays(workout.date, -BASELINE_DAYS), [workout.date]);
  const similar = useMemo(
    () => similarWorkouts(workout, workoutsBefore(workout, workouts.rows)),
    [workout, workouts.rows],
  );
  const oldest = similar.at(-1);
  const entriesFrom = oldest && oldest.date < baselineFrom ? oldest.date : baselineFrom;
  const entries = useRecords('entry', { from: entriesFrom, to: workout.date });

  const breakdown = useMemo(
    () =>
      breakDown(workout, {
        workouts: workouts.rows,
        targets: targets.rows,
        entries: entries.rows,
        events: events.rows,
        span: { from: from < entriesFrom ? from : entriesFrom, to },
        units,
      }),
    [workout, workouts.rows, targets.rows, entries.rows, events.rows, from, entriesFrom, to, units],
  );
  return { breakdown, similar, ...allLoaded(workouts, targets, entries) };
}
