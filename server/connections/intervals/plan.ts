import { z } from 'zod';

import type { Lap, PaceBand } from '@/core/schemas';
import { METRES_PER_KM } from '@/core/units';
import { figure } from '@/server/connections/mapping';

export interface PlannedStep {
  durationS: number | null;
  distanceM: number | null;
  /** It lasts until the runner presses the lap button. */
  openEnded: boolean;
  /** Null where the plan does not say. */
  kind: Lap['kind'];
  target: PaceBand | null;
}

const MAX_STEPS = 200;

const rangeSchema = z.object({ value: figure, start: figure, end: figure });

const stepSchema = z.object({
  duration: figure,
  distance: figure,
  intensity: z.string().nullish(),
  warmup: z.boolean().nullish(),
  cooldown: z.boolean().nullish(),
  until_lap_press: z.boolean().nullish(),
  pace: rangeSchema.extend({ units: z.string().nullish() }).nullish(),
  /** The pace in metres a second, worked out from today's threshold. */
  _pace: rangeSchema.nullish(),
  reps: z.int().min(0).max(MAX_STEPS).nullish(),
  get steps() {
    return z.array(stepSchema).nullish();
  },
});
type Step = z.infer<typeof stepSchema>;

const eventSchema = z.object({ workout_doc: z.object({ steps: z.array(stepSchema) }) });

const KINDS = new Map<unknown, Lap['kind']>([
  ['warmup', 'warmup'],
  ['interval', 'work'],
  ['recovery', 'recovery'],
  ['rest', 'recovery'],
  ['cooldown', 'cooldown'],
]);

function kindOf({ warmup, cooldown, intensity }: Step): Lap['kind'] {
  if (warmup) return 'warmup';
  return cooldown ? 'cooldown' : (KINDS.get(intensity) ?? null);
}

function bandOf(
  { value, start, end }: z.infer<typeof rangeSchema>,
  toSPerKm: (amount: number) => number,
): PaceBand | null {
  const amounts = start && end ? [start, end] : value ? [value] : null;
  const paces = amounts?.map((amount) => Math.round(toSPerKm(amount)));
  return paces ? { fastSPerKm: Math.min(...paces), slowSPerKm: Math.max(...paces) } : null;
}

function targetOf({ pace, _pace: resolved }: Step, thresholdSpeed: number | null) {
  if (pace?.units === 'secs/km') return bandOf(pace, (seconds) => seconds);
  if (pace?.units === '%pace' && thresholdSpeed) {
    return bandOf(pace, (percent) => METRES_PER_KM / ((thresholdSpeed * percent) / 100));
  }
  return resolved ? bandOf(resolved, (speed) => METRES_PER_KM / speed) : null;
}

/** In a repeat that names its rest, the other steps are the work. */
const nameTheWork = (round: Step[]): Step[] =>
  round.some((step) => kindOf(step) === 'recovery')
    ? round.map((step) => (kindOf(step) ? step : { ...step, intensity: 'interval' }))
    : round;

/** Writes repeats out. The cut at each level keeps repeats of repeats from multiplying up. */
const flatten = (steps: Step[]): Step[] =>
  steps
    .flatMap((step) => {
      if (!step.steps) return step;
      const round = nameTheWork(flatten(step.steps));
      return Array.from({ length: step.reps ?? 1 }, () => round)
        .flat()
        .slice(0, MAX_STEPS);
    })
    .slice(0, MAX_STEPS);

/** A calendar event's steps in order. `thresholdSpeed` is the athlete's on the day of the run. */
export function plannedSteps(event: unknown, thresholdSpeed: number | null): PlannedStep[] {
  return flatten(eventSchema.safeParse(event).data?.workout_doc.steps ?? []).map((step) => ({
    durationS: step.duration,
    distanceM: step.distance,
    openEnded: step.until_lap_press ?? false,
    kind: kindOf(step),
    target: targetOf(step, thresholdSpeed),
  }));
}
