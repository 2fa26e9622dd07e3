import type { HueName, IconName } from '@/constants/theme';
import { BODY_TYPES, type BodyTypeKey } from '@/core/body';
import type { MeasurementType } from '@/core/schemas';
import type { Dimension, Unit } from '@/core/units';
import { i18n } from '@/services/i18n';

/** A measurement type as the open profile sees it. */
export interface BodyType {
  /** A built-in type's key, or a custom type's id. */
  id: string;
  name: string;
  hue: HueName;
  icon: IconName;
  /** The unit in which it is shown and typed. */
  shownUnit: string;
  /** The unit of its trends, changes and charts: the shown one, but pounds for stones. */
  unit: string;
  custom?: MeasurementType;
}

export type ShownUnits = Record<Dimension, Unit>;

const HUES: Record<BodyTypeKey, HueName> = {
  weight: 'action',
  body_fat: 'energy',
  waist: 'teal',
  hips: 'plum',
  chest: 'water',
  neck: 'cocoa',
  shoulders: 'sleep',
  abdomen: 'caution',
  arm_left: 'rose',
  arm_right: 'mood',
  forearm_left: 'rose',
  forearm_right: 'mood',
  thigh_left: 'sleep',
  thigh_right: 'water',
  calf_left: 'cocoa',
  calf_right: 'teal',
  height: 'slate',
};

const ICONS: Record<Dimension, IconName> = {
  mass: 'scale',
  length: 'resize',
  percent: 'pie-chart',
};

const inUnits = (shownUnit: string) => ({ shownUnit, unit: shownUnit === 'st' ? 'lb' : shownUnit });

export function builtInType(key: BodyTypeKey, units: ShownUnits): BodyType {
  const { dimension } = BODY_TYPES[key];
  return {
    id: key,
    name: i18n.t(`body.types.${key}`),
    hue: HUES[key],
    icon: key === 'height' ? 'body' : ICONS[dimension],
    ...inUnits(units[dimension]),
  };
}

export const customType = (custom: MeasurementType): BodyType => ({
  id: custom.id,
  name: custom.name,
  hue: 'slate',
  icon: 'fitness',
  ...inUnits(custom.unit),
  custom,
});
