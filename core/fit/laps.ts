import type { Lap, PaceBand } from '@/core/schemas';
import { heartRateOrNull } from '@/core/workouts';

import type { Message } from './decode';
import { instantIn, sizeIn } from './fields';
import { heartRatesOf, samplesBetween, type Sample } from './samples';

type Step = Message<'workout_step'>;

const PLANNED_KINDS = new Map<Step['intensity'], Lap['kind']>([
  ['warmup', 'warmup'],
  ['active', 'work'],
  ['interval', 'work'],
  ['rest', 'recovery'],
  ['recovery', 'recovery'],
  ['cooldown', 'cooldown'],
]);

/** A step's own speed range, in millimetres a second. A numbered zone says nothing of pace. */
function targetOf(step: Step): PaceBand | null {
  const [low, high] = [sizeIn(step.custom_target_value_low), sizeIn(step.custom_target_value_high)];
  if (!low || !high || !(step.target_type === 'speed' || step.target_type === 'speed_lap'))
    return null;
  return { fastSPerKm: 1e6 / Math.max(low, high), slowSPerKm: 1e6 / Math.min(low, high) };
}

/** A lap's own intensity is not read: watches call every lap of a plain run active. */
export function recordedLaps(
  laps: readonly Message<'lap'>[],
  plan: readonly Step[],
  samples: readonly Sample[],
  startAt: number,
): Lap[] {
  const steps = new Map(plan.map((step, index) => [step.message_index?.value ?? index, step]));
  let endOfLast = startAt;
  const timed = laps.map((lap) => {
    const durationS = sizeIn(lap.total_timer_time) ?? sizeIn(lap.total_elapsed_time) ?? 0;
    const from = instantIn(lap.start_time) ?? endOfLast;
    endOfLast = from + (sizeIn(lap.total_elapsed_time) ?? durationS) * 1000;
    return { lap, from, durationS };
  });
  timed.sort((a, b) => a.from - b.from);

  return timed.map(({ lap, from, durationS }, index) => {
    const step = steps.get(lap.wkt_step_index?.value ?? -1);
    const sampled = heartRatesOf(samplesBetween(samples, from, timed[index + 1]?.from ?? Infinity));
    return {
      startS: Math.max(0, (from - startAt) / 1000),
      durationS,
      distanceM: sizeIn(lap.total_distance),
      avgHr: heartRateOrNull(lap.avg_heart_rate) ?? sampled.avgHr,
      maxHr: heartRateOrNull(lap.max_heart_rate) ?? sampled.maxHr,
      minHr: heartRateOrNull(lap.min_heart_rate) ?? sampled.minHr,
      kind: (step && PLANNED_KINDS.get(step.intensity)) ?? null,
      target: step ? targetOf(step) : null,
    };
  });
}

/** Splits for a run that was recorded as one lap. None if its samples have no distance. */
export function splitsOf(samples: readonly Sample[], splitM: number, startAt: number): Lap[] {
  const track = samples.filter(
    (sample): sample is Sample & { distanceM: number } => sample.distanceM !== null,
  );
  const [first, last] = [track[0], track.at(-1)];
  if (!first || !last) return [];

  const marks = [first];
  for (const [index, sample] of track.entries()) {
    const previous = track[index - 1] ?? sample;
    const markM = first.distanceM + marks.length * splitM;
    if (sample.distanceM < markM) continue;
    // A whole split without a sample would have to be made up.
    if (sample.distanceM >= markM + splitM) return [];
    const share = (markM - previous.distanceM) / (sample.distanceM - previous.distanceM);
    const timerS = previous.timerS + share * (sample.timerS - previous.timerS);
    marks.push({ ...sample, distanceM: markM, timerS });
  }
  return marks
    .map((from, index) => {
      const to = marks[index + 1] ?? last;
      return {
        startS: Math.max(0, (from.at - startAt) / 1000),
        durationS: to.timerS - from.timerS,
        distanceM: to.distanceM - from.distanceM,
        ...heartRatesOf(samplesBetween(samples, from.at, to.at)),
        kind: null,
        target: null,
      };
    })
    .filter((split) => split.durationS > 0 && split.distanceM > 0);
}
