import type { Lap } from '@/core/schemas';
import { METRES_PER_KM } from '@/core/units';

import type { PlannedStep } from './plan';

const LENGTH_TOLERANCE = 0.1;
/** Further off its target than this, a lap is a jog home and not a bad rep. */
const PACE_TOLERANCE = 0.25;
/** A watch cuts a long step into automatic laps. */
const MAX_LAPS_PER_STEP = 50;
/** So many more fitting steps than mismatches are no accident, however long the plan. */
const CONVINCING_SCORE = 4;
/** Closeness only breaks ties between alignments that fit as many steps. */
const CLOSENESS_WEIGHT = 0.001;

/** Steps laid over laps: a fitting step scores 1, and whatever lies between two of them -1. */
interface Alignment {
  score: number;
  first?: { step: PlannedStep; start: number; count: number; rest: Alignment };
}

const NOTHING: Alignment = { score: 0 };

const better = (a: Alignment, b: Alignment) => (b.score > a.score ? b : a);

const relativeError = (actual: number, planned: number | null) =>
  planned ? Math.abs(actual / planned - 1) : Infinity;

function paceError({ target }: PlannedStep, durationS: number, distanceM: number) {
  if (!target) return 0;
  const pace = (durationS / distanceM) * METRES_PER_KM || 0;
  const nearest = Math.min(Math.max(pace, target.fastSPerKm), target.slowSPerKm);
  return Math.min(1, relativeError(pace, nearest));
}

/** How many laps from `start` make up a step, if any number of them does. */
function fit(step: PlannedStep, laps: Lap[], start: number) {
  let best: { count: number; error: number } | null = null;
  let [durationS, distanceM] = [0, 0];
  const candidates = laps.slice(start, start + (step.openEnded ? 1 : MAX_LAPS_PER_STEP));
  for (const [index, lap] of candidates.entries()) {
    durationS += lap.durationS;
    distanceM += lap.distanceM ?? 0;
    const offLength = step.openEnded
      ? 0
      : Math.min(
          relativeError(distanceM, step.distanceM),
          relativeError(durationS, step.durationS),
        );
    const overrun = durationS > (step.durationS ?? -1) && distanceM > (step.distanceM ?? -1);
    if (overrun && offLength > LENGTH_TOLERANCE) break;
    const offPace = paceError(step, durationS, distanceM);
    if (offLength > LENGTH_TOLERANCE || (step.kind === 'work' && offPace > PACE_TOLERANCE))
      continue;
    const error = offLength + offPace;
    if (!best || error < best.error) best = { count: index + 1, error };
  }
  return best;
}

/** A local alignment, so a session that was cut short or added to still finds its steps. */
function align(laps: Lap[], steps: PlannedStep[]): Alignment {
  let overall = NOTHING;
  // The best alignment from each lap on, for the steps after this one and then with it.
  let after: Alignment[] = [];
  for (const step of [...steps].reverse()) {
    const from = laps.map(() => NOTHING);
    for (let start = laps.length - 1; start >= 0; start--) {
      const detour = [after[start], after[start + 1], from[start + 1]]
        .map((alignment) => alignment ?? NOTHING)
        .reduce(better);
      let best = better(NOTHING, { ...detour, score: detour.score - 1 });
      const found = fit(step, laps, start);
      if (found) {
        const rest = after[start + found.count] ?? NOTHING;
        const score = rest.score + 1 + CLOSENESS_WEIGHT * (1 - found.error);
        best = better(best, { score, first: { step, start, count: found.count, rest } });
      }
      from[start] = best;
      overall = better(overall, best);
    }
    after = from;
  }
  return overall;
}

/**
 * Gives laps the kind and target of their planned step. Nothing ties the two together, so they
 * are matched by order and length, and a run that does not follow its plan gets no targets.
 */
export function applyPlan(laps: Lap[], steps: PlannedStep[]): Lap[] {
  const alignment = align(laps, steps);
  if (Math.round(alignment.score) < Math.min(CONVINCING_SCORE, steps.length / 2)) return laps;

  const stepOfLap = new Array<PlannedStep | undefined>(laps.length);
  for (let match = alignment.first; match; match = match.rest.first) {
    stepOfLap.fill(match.step, match.start, match.start + match.count);
  }
  return laps.map((lap, index) => {
    const step = stepOfLap[index];
    return step ? { ...lap, kind: step.kind, target: step.target } : lap;
  });
}
