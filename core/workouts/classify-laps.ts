import type { Lap } from '@/core/schemas';

import { isNear, middle } from './arithmetic';
import { findReps, type LapSize } from './find-reps';

/** A split is a lap of a run without intervals. */
export type LapKind = 'warmup' | 'work' | 'recovery' | 'cooldown' | 'split';

const SHORTEST_REP_S = 12;

/** What a double press or a skipped step leaves behind. */
export const isBlip = (lap: { durationS: number }): boolean => !(lap.durationS >= SHORTEST_REP_S);

/** Names the other laps by where they lie around the work. */
function kindsAround(laps: readonly { durationS: number }[], isWork: boolean[]): LapKind[] {
  const [first, last] = [isWork.indexOf(true), isWork.lastIndexOf(true)];
  if (first < 0) return laps.map(() => 'split');
  const rests = laps.filter((_, index) => index > first && index < last && !isWork[index]);
  const longestRestS = Math.max(0, ...rests.map((lap) => lap.durationS));
  const closing = laps.findIndex((lap, index) => index > last && !isBlip(lap));
  const endsWithRest = (laps[closing]?.durationS ?? Infinity) <= 1.25 * longestRestS;

  return laps.map((_, index) => {
    if (isWork[index]) return 'work';
    if (index < first) return 'warmup';
    return index <= (endsWithRest ? closing : last) ? 'recovery' : 'cooldown';
  });
}

/** One kind for each lap, from the laps' sizes alone. */
export function classifyLaps(laps: readonly LapSize[]): LapKind[] {
  const real = laps
    .map(({ durationS, distanceM }, index) => ({ durationS, distanceM, index }))
    .filter((lap) => !isBlip(lap));
  const isWork = laps.map(() => false);
  for (const { start, end } of findReps(real)) {
    for (const { index } of real.slice(start, end)) isWork[index] = true;
  }
  return kindsAround(laps, isWork);
}

/** Steps of 8 to 11 seconds that a plan repeats exactly were run, not skipped. */
function plannedSprints(laps: readonly Lap[]): Lap[] {
  const short = laps.filter((lap) => lap.kind === 'work' && isBlip(lap) && lap.durationS >= 7.5);
  const usualS = middle(short.map((lap) => lap.durationS));
  const sprints = short.filter((lap) => isNear(lap.durationS, usualS, 0.1));
  return sprints.length >= 3 ? sprints : [];
}

/**
 * A plan's labels where it has some that mean anything, and inferred ones otherwise. Plans are
 * often written with every step, the jogs too, left as "active".
 */
export function lapKinds(laps: readonly Lap[]): { kinds: LapKind[]; planned: boolean } {
  const inferred = classifyLaps(
    laps.map(({ durationS, distanceM }) => ({ durationS, distanceM: distanceM ?? 0 })),
  );
  const labels = new Set(laps.map((lap) => lap.kind));
  const isFramed = labels.has('warmup') || labels.has('cooldown');
  const planned =
    labels.has('work') && (labels.has('recovery') || (isFramed && !inferred.includes('recovery')));
  if (!planned) return { kinds: inferred, planned };

  const sprints = plannedSprints(laps);
  const isWork = laps.map(
    (lap, index) =>
      (!isBlip(lap) || sprints.includes(lap)) && (lap.kind ?? inferred[index]) === 'work',
  );
  const kinds = kindsAround(laps, isWork).map((kind, index) => {
    const label = laps[index]?.kind;
    return kind === 'split' || !label || label === 'work' ? kind : label;
  });
  return { kinds, planned };
}
