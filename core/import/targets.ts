import { BODY_TYPE_KEYS, customTypeId, type BodyTypeKey } from '@/core/body';
import type { LocalDate } from '@/core/dates';
import { isMetricNameTaken, type MetricDef } from '@/core/metrics';
import { naturalId, type Draft } from '@/core/records';
import { convert } from '@/core/units';

import { excerpt } from './problems';

type CustomType = Draft<'measurementType'>;

/** The profile that a file is read for. */
export interface Destination {
  profileId: string;
  metrics: readonly MetricDef[];
  customTypes: readonly CustomType[];
  /** Later rows are skipped. Null lets any date through. */
  today: LocalDate | null;
}

/** What a column's readings become. `id` is what their records name it by. */
export type Target =
  | { kind: 'body'; id: BodyTypeKey }
  | { kind: 'customType'; id: string; type: CustomType; isNew: boolean }
  | { kind: 'metric'; id: string; metric: MetricDef; isNew: boolean };

/** Besides a target's id, a column can be given one of these. */
export const LEAVE_OUT = 'none';
export const NEW_TARGETS = ['new-number', 'new-scale', 'new-duration', 'new-body'] as const;
export type NewTarget = (typeof NEW_TARGETS)[number];

export const metricTarget = (metric: MetricDef, isNew = false): Target => ({
  kind: 'metric',
  id: metric.id,
  metric,
  isNew,
});

const typeTarget = (type: CustomType, isNew = false): Target => ({
  kind: 'customType',
  id: type.id,
  type,
  isNew,
});

export const targetsOf = ({ metrics, customTypes }: Destination): Target[] => [
  ...BODY_TYPE_KEYS.map((id): Target => ({ kind: 'body', id })),
  ...customTypes.map((type) => typeTarget(type)),
  ...metrics.map((metric) => metricTarget(metric)),
];

export const sameName = (a: string, b: string): boolean =>
  a.normalize().trim().toLowerCase() === b.normalize().trim().toLowerCase();

/** Scales report muscle and bone both as a mass and as a share, and each needs a name. */
export const shareName = (name: string): string =>
  name.includes('%') ? name : `${excerpt(name, 38)} %`;

/** "Mood", then "Mood 2" and so on, for when a name already means something else. */
const numbered = (name: string, attempt: number) =>
  attempt === 1 ? name : `${excerpt(name, 36)} ${attempt}`;

export type MetricShape = Omit<MetricDef, 'id' | 'profileId' | 'key' | 'builtIn'>;

const SHAPE_FIELDS = ['kind', 'unit', 'scaleMin', 'scaleMax', 'aggregation'] as const;

/** The profile's own metric of this name and shape, made if it has none. */
export function customMetric({ profileId, metrics }: Destination, shape: MetricShape): Target {
  const traits = SHAPE_FIELDS.map((field) => shape[field] ?? '');
  const alike = metrics.filter(
    (metric) => !metric.builtIn && SHAPE_FIELDS.every((field) => metric[field] === shape[field]),
  );
  for (let attempt = 1; ; attempt++) {
    const name = numbered(shape.name, attempt);
    const id = naturalId(profileId, 'metric', name.toLowerCase(), ...traits);
    const held =
      metrics.find((metric) => metric.id === id) ??
      alike.find((metric) => sameName(metric.name, name));
    if (held) return metricTarget(held);
    if (!isMetricNameTaken(name, metrics)) {
      return metricTarget({ ...shape, id, profileId, key: id, name, builtIn: false }, true);
    }
  }
}

/** The profile's own measurement type of this name and kind of unit, made if it has none. */
export function customType(
  { profileId, customTypes }: Destination,
  wanted: string,
  unit: string,
): Target {
  for (let attempt = 1; ; attempt++) {
    const name = numbered(wanted, attempt);
    const id = customTypeId(profileId, name);
    const held = customTypes.find((type) => type.id === id || sameName(type.name, name));
    if (!held) return typeTarget({ id, profileId, name, unit }, true);
    if (convert(1, unit, held.unit) !== null) return typeTarget(held);
  }
}

/** The profile as it will be once a target has been made, so that the next gets a name of its own. */
export function including(destination: Destination, target: Target | null): Destination {
  if (!target || target.kind === 'body' || !target.isNew) return destination;
  return target.kind === 'metric'
    ? { ...destination, metrics: [...destination.metrics, target.metric] }
    : { ...destination, customTypes: [...destination.customTypes, target.type] };
}
