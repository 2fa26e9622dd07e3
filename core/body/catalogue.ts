import { naturalId } from '@/core/records';
import { convert, defaultUnit, type Dimension } from '@/core/units';

interface BodyTypeRules {
  dimension: Dimension;
  /** What a person can measure, from a newborn up, in kg, cm or %. */
  min: number;
  max: number;
}

const length = (min: number, max: number): BodyTypeRules => ({ dimension: 'length', min, max });

/** The built-in measurement types, in the order that screens list them. */
export const BODY_TYPES = {
  weight: { dimension: 'mass', min: 0.5, max: 500 },
  body_fat: { dimension: 'percent', min: 1, max: 80 },
  waist: length(20, 300),
  hips: length(20, 300),
  chest: length(20, 300),
  neck: length(10, 100),
  shoulders: length(20, 250),
  abdomen: length(20, 300),
  arm_left: length(5, 100),
  arm_right: length(5, 100),
  forearm_left: length(5, 80),
  forearm_right: length(5, 80),
  thigh_left: length(10, 150),
  thigh_right: length(10, 150),
  calf_left: length(5, 100),
  calf_right: length(5, 100),
  height: length(30, 275),
} as const satisfies Record<string, BodyTypeRules>;

export type BodyTypeKey = keyof typeof BODY_TYPES;

export const BODY_TYPE_KEYS = Object.keys(BODY_TYPES) as BodyTypeKey[];

export const isBodyTypeKey = (type: string): type is BodyTypeKey => Object.hasOwn(BODY_TYPES, type);

/** Whether a person could measure this. A unit of the wrong kind, such as fat in kg, never is. */
export function isPlausible(type: BodyTypeKey, value: number, unit: string): boolean {
  const { dimension, min, max } = BODY_TYPES[type];
  const metric = convert(value, unit, defaultUnit(dimension, 'metric'));
  return metric !== null && metric >= min && metric <= max;
}

/** The id for a new custom type, so that two devices or two files that name it make one. */
export const customTypeId = (profileId: string, name: string): string =>
  naturalId(profileId, 'measurementType', name.trim().toLowerCase());
