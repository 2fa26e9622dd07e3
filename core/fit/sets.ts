import type { GymSet } from '@/core/schemas';

import type { Message, Messages } from './decode';
import { listIn, sizeIn, textIn, wordsIn } from './fields';

/** The working sets, without the rests. A watch lists its guesses at the exercise, best first. */
export function setsOf(sets: readonly Message<'set'>[], messages: Messages): GymSet[] {
  const titles = new Map(
    messages.exercise_title?.map((title) => [
      `${title.exercise_category}/${title.exercise_name}`,
      textIn(title.wkt_step_name),
    ]),
  );
  const warmupSteps = new Set(
    messages.workout_step?.flatMap((step, index) =>
      step.intensity === 'warmup' ? [step.message_index?.value ?? index] : [],
    ),
  );
  return sets
    .filter((set) => set.set_type === 'active')
    .map((set) => {
      const [category] = listIn(set.category);
      const [variant] = listIn(set.category_subtype);
      const reps = sizeIn(set.repetitions);
      return {
        exercise:
          titles.get(`${category}/${variant}`) ??
          (category === 'unknown' ? null : wordsIn(category)),
        warmup: category === 'warm_up' || warmupSteps.has(set.wkt_step_index?.value ?? -1),
        assisted: false,
        reps: reps ? Math.round(reps) : null,
        weightKg: sizeIn(set.weight) || null,
        durationS: sizeIn(set.duration),
        distanceM: null,
      };
    });
}
