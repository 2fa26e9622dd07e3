import { builtInKeyOf, scaleBounds, type MetricDef } from '@/core/metrics';
import type { UnitSystem } from '@/core/schemas';
import { metricValueText } from '@/features/metrics';
import { numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

const WORDED = ['mood', 'energy', 'stress', 'focus', 'sleep_quality'] as const;

/** The word for a step of a built-in scale, such as "Good". */
export function ratingWord(metric: MetricDef, value: number): string | undefined {
  const key = WORDED.find((worded) => worded === builtInKeyOf(metric));
  return key && i18n.t(`today.ratings.${key}`, { returnObjects: true })[value - 1];
}

export const ratingText = (value: number, max: number): string =>
  i18n.t('today.rating', { value: numberText(value), max });

export function dayValueText(metric: MetricDef, value: number, system: UnitSystem): string {
  const bounds = scaleBounds(metric);
  return bounds ? ratingText(value, bounds.max) : metricValueText(metric, value, system);
}
