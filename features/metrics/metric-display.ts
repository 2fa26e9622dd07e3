import type { HueName, IconName } from '@/constants/theme';
import { builtInKeyOf, shownUnit, type BuiltInKey, type MetricDef } from '@/core/metrics';
import type { UnitSystem } from '@/core/schemas';
import { roundTo } from '@/core/units';
import { durationText, numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

interface Look {
  hue: HueName;
  icon: IconName;
}

const BUILT_IN_LOOKS: Record<BuiltInKey, Look> = {
  sleep: { hue: 'sleep', icon: 'moon' },
  mood: { hue: 'mood', icon: 'happy' },
  energy: { hue: 'energy', icon: 'flash' },
  stress: { hue: 'plum', icon: 'thunderstorm' },
  focus: { hue: 'teal', icon: 'locate' },
  water: { hue: 'water', icon: 'water' },
  meals: { hue: 'caution', icon: 'restaurant' },
  caffeine: { hue: 'cocoa', icon: 'cafe' },
  alcohol: { hue: 'rose', icon: 'wine' },
  steps: { hue: 'done', icon: 'footsteps' },
  heart_rate: { hue: 'error', icon: 'heart' },
  resting_heart_rate: { hue: 'rose', icon: 'heart-half' },
  hrv_rmssd: { hue: 'teal', icon: 'pulse' },
  hrv_sdnn: { hue: 'slate', icon: 'pulse' },
  sleep_quality: { hue: 'plum', icon: 'bed' },
  pain: { hue: 'error', icon: 'bandage' },
};

const CUSTOM_HUES: readonly HueName[] = ['slate', 'teal', 'plum', 'rose', 'cocoa'];
const KIND_ICONS: Record<MetricDef['kind'], IconName> = {
  number: 'calculator',
  scale: 'speedometer',
  duration: 'timer',
};

export function metricLook(metric: MetricDef): Look {
  const key = builtInKeyOf(metric);
  if (key) return BUILT_IN_LOOKS[key];
  // By id, so that a metric keeps its hue when it is renamed and on every device.
  const hue = CUSTOM_HUES[parseInt(metric.id.slice(0, 4), 16) % CUSTOM_HUES.length] ?? 'slate';
  return { hue, icon: KIND_ICONS[metric.kind] };
}

export function metricName(metric: MetricDef): string {
  const key = builtInKeyOf(metric);
  return key ? i18n.t(`metrics.names.${key}`) : metric.name;
}

function decimalsFor(metric: MetricDef, shown: number): number {
  // The size of a custom number says nothing of its precision: 101.3 °F, 0.125 mg.
  if (!metric.builtIn && metric.kind === 'number') return Math.abs(shown) < 1 ? 3 : 2;
  return Math.abs(shown) < 100 ? 1 : 0;
}

/** A stored value rounded as it is written, so that a difference agrees with the figures beside it. */
export function roundedAsShown(metric: MetricDef, stored: number, system: UnitSystem): number {
  if (metric.kind === 'duration') return Math.round(stored);
  const { size } = shownUnit(metric, system);
  return roundTo(stored / size, decimalsFor(metric, stored / size)) * size;
}

/** A stored value, in the unit that the profile reads. */
export function metricValueText(
  metric: MetricDef,
  stored: number,
  system: UnitSystem = 'metric',
): string {
  if (metric.kind === 'duration') return durationText(stored);
  const unit = shownUnit(metric, system);
  const shown = stored / unit.size;
  const value = numberText(shown, decimalsFor(metric, shown));
  const key = builtInKeyOf(metric);
  if (key === 'meals' || key === 'alcohol' || key === 'steps') {
    return i18n.t(`metrics.counted.${key}`, { count: Math.abs(Number(shown.toFixed(1))), value });
  }
  return unit.name ? i18n.t('common.withUnit', { value, unit: unit.name }) : value;
}
