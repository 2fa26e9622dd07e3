import type { z } from 'zod';

import {
  chatMessageSchema,
  comparisonSchema,
  connectionSchema,
  entrySchema,
  eventSchema,
  experimentSchema,
  fileImportSchema,
  goalSchema,
  habitCheckSchema,
  habitSchema,
  measurementSchema,
  measurementTypeSchema,
  metricSchema,
  profileSchema,
  workoutSchema,
  workoutTargetSchema,
} from '@/core/schemas';

interface RecordRules {
  /** A function, so that launching the app builds no schema. */
  schema: () => z.ZodType;
  /** Grows with time: has a `date`, is stored by month and never changes month. */
  dated?: true;
  serverOnly?: true;
  /** Fields that must name a record of the same profile. */
  parents?: Record<string, 'metric' | 'habit'>;
  /** Groups of fields for which the last write wins apart, so an edit of one undoes no other. */
  parts?: Record<string, readonly string[]>;
}

/** Every synced type, parents before their children. */
const registry = {
  profile: {
    schema: () => profileSchema,
    parts: {
      name: ['name'],
      birthYear: ['birthYear'],
      pin: ['pinHash'],
      pinReset: ['pinResetAt'],
      streaks: ['hideStreaks'],
      units: ['unitSystem'],
    },
  },
  metric: { schema: () => metricSchema },
  event: { schema: () => eventSchema },
  habit: {
    schema: () => habitSchema,
    parts: { name: ['name'], schedule: ['schedules', 'active'], reminder: ['reminderTime'] },
  },
  measurementType: { schema: () => measurementTypeSchema },
  goal: { schema: () => goalSchema },
  comparison: { schema: () => comparisonSchema },
  fileImport: { schema: () => fileImportSchema },
  experiment: {
    schema: () => experimentSchema,
    parents: { metricId: 'metric', outcomeMetricId: 'metric' },
  },
  connection: { schema: () => connectionSchema, serverOnly: true },
  entry: { schema: () => entrySchema, dated: true, parents: { metricId: 'metric' } },
  habitCheck: { schema: () => habitCheckSchema, dated: true, parents: { habitId: 'habit' } },
  measurement: { schema: () => measurementSchema, dated: true },
  workout: { schema: () => workoutSchema, dated: true },
  workoutTarget: { schema: () => workoutTargetSchema, dated: true },
  chatMessage: { schema: () => chatMessageSchema, dated: true, serverOnly: true },
} as const satisfies Record<string, RecordRules>;

type Registry = typeof registry;
export type RecordType = keyof Registry;
export type DatedType = {
  [T in RecordType]: Registry[T] extends { dated: true } ? T : never;
}[RecordType];

type Rows = { [T in RecordType]: z.infer<ReturnType<Registry[T]['schema']>> };
export type Row<T extends RecordType = RecordType> = Rows[T];

export const RECORD_TYPES = Object.keys(registry) as RecordType[];

export const rulesOf = (type: RecordType): RecordRules => registry[type];

export const isRecordType = (type: unknown): type is RecordType =>
  typeof type === 'string' && Object.hasOwn(registry, type);
