import { z } from 'zod';

import { MINUTES_A_DAY, scaleBounds, shownUnit, type MetricDef } from '@/core/metrics';
import { experimentSchema, type UnitSystem } from '@/core/schemas';
import { typedNumber } from '@/hooks/use-zod-form';
import { i18n } from '@/services/i18n';

const LARGEST_TARGET = 1_000_000;

const durationPart = typedNumber(z.number().min(0).nullable());

const durationTarget = z
  .object({ amount: durationPart, minutes: durationPart })
  .refine(({ amount, minutes }) => (amount ?? minutes) !== null, {
    path: ['amount'],
    error: 'required',
  })
  .transform(({ amount: hours, minutes }) => Math.round((hours ?? 0) * 60 + (minutes ?? 0)))
  .refine((total) => total <= MINUTES_A_DAY, {
    path: ['amount'],
    error: i18n.t('experiments.form.overADay'),
  });

function numberTarget(metric: MetricDef, system: UnitSystem) {
  const { min, max } = scaleBounds(metric) ?? {
    min: metric.builtIn ? 0 : -LARGEST_TARGET,
    max: LARGEST_TARGET,
  };
  return z
    .object({ amount: typedNumber(z.number().min(min).max(max)), minutes: z.string() })
    .transform(({ amount }) => amount * shownUnit(metric, system).size);
}

/** The form for a target on this metric. The target comes out in the unit that entries have. */
export const experimentFormSchema = (metric: MetricDef, system: UnitSystem) =>
  experimentSchema.pick({ operator: true, startDate: true }).extend({
    title: experimentSchema.shape.title.trim(),
    target: metric.kind === 'duration' ? durationTarget : numberTarget(metric, system),
    days: typedNumber(experimentSchema.shape.days),
  });
