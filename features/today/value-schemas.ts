import { z } from 'zod';

import { MINUTES_A_DAY, scaleBounds, type MetricDef } from '@/core/metrics';
import { fields } from '@/core/schemas';
import { typedTime } from '@/hooks/typed-time';
import { typedNumber } from '@/hooks/use-zod-form';
import { i18n } from '@/services/i18n';

const LARGEST_BUILT_IN_VALUE = 1_000_000;

function valueRule(metric: MetricDef) {
  const bounds = scaleBounds(metric);
  if (bounds) return z.int().min(bounds.min).max(bounds.max);
  return metric.builtIn ? z.number().min(0).max(LARGEST_BUILT_IN_VALUE) : fields.amount;
}

export const numberFormSchema = (metric: MetricDef) =>
  z.object({ value: typedNumber(valueRule(metric)) });

const durationPart = typedNumber(z.number().min(0).nullable());

export const durationFormSchema = z
  .object({ hours: durationPart, minutes: durationPart })
  .refine(({ hours, minutes }) => (hours ?? minutes) !== null, {
    path: ['hours'],
    error: 'required',
  })
  .transform(({ hours, minutes }) => ({ total: Math.round((hours ?? 0) * 60 + (minutes ?? 0)) }))
  .refine(({ total }) => total <= MINUTES_A_DAY, {
    path: ['hours'],
    error: i18n.t('today.sheet.overADay'),
  });

export const bedtimeFormSchema = z.object({ asleep: typedTime, awake: typedTime });
