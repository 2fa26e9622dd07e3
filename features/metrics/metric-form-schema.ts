import { z } from 'zod';

import { isMetricNameTaken, type MetricDef } from '@/core/metrics';
import { hasOrderedScale, metricSchema, SCALE_ORDER_ISSUE } from '@/core/schemas';
import { typedNumber } from '@/hooks/use-zod-form';
import { i18n } from '@/services/i18n';

const { name, kind, unit, scaleMin, scaleMax, aggregation, enabled } = metricSchema.shape;

/** Only the fields of the chosen kind are checked and kept. */
export function metricFormSchema(others: readonly MetricDef[]) {
  const unused = z.string().transform(() => null);
  const shared = z.object({
    name: z
      .string()
      .trim()
      .pipe(name)
      .refine((text) => !isMetricNameTaken(text, others), i18n.t('metrics.editor.nameTaken')),
    unit: unused,
    scaleMin: unused,
    scaleMax: unused,
    aggregation,
    enabled,
  });
  return z.discriminatedUnion('kind', [
    shared.extend({ kind: kind.extract(['duration']) }),
    shared.extend({
      kind: kind.extract(['number']),
      unit: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(unit),
    }),
    shared
      .extend({
        kind: kind.extract(['scale']),
        scaleMin: typedNumber(scaleMin.unwrap()),
        scaleMax: typedNumber(scaleMax.unwrap()),
      })
      .refine(hasOrderedScale, SCALE_ORDER_ISSUE),
  ]);
}

export const metricFormValues = (metric: MetricDef | undefined) => ({
  name: metric?.name ?? '',
  kind: metric?.kind ?? 'scale',
  unit: metric?.unit ?? '',
  scaleMin: String(metric?.scaleMin ?? 0),
  scaleMax: String(metric?.scaleMax ?? 10),
  aggregation: metric?.aggregation ?? 'avg',
  enabled: metric?.enabled ?? true,
});
