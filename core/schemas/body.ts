import { z } from 'zod';

import {
  amount,
  id,
  localDate,
  profileRecord,
  requiredText,
  source,
  text,
  timeOfDay,
} from './fields';

export const measurementSchema = profileRecord.extend({
  /** A built-in type's key, or a custom type's id. */
  type: requiredText(60),
  /** As typed, in `unit`. */
  value: amount,
  unit: text(16),
  date: localDate,
  time: timeOfDay.nullable(),
  /** Orders a day's readings where their times do not. */
  sortKey: z.int().min(0),
  source,
  externalId: text(200).nullable(),
  importId: id.nullable(),
});
export type Measurement = z.infer<typeof measurementSchema>;

export const measurementTypeSchema = profileRecord.extend({
  name: requiredText(40),
  unit: text(16),
});
export type MeasurementType = z.infer<typeof measurementTypeSchema>;

export const goalSchema = profileRecord.extend({
  type: requiredText(60),
  direction: z.enum(['lose', 'gain', 'hold']),
  target: amount,
  /** Where progress is counted from, in `unit` like the target. */
  startValue: amount,
  unit: text(16),
  startDate: localDate,
});
export type Goal = z.infer<typeof goalSchema>;
