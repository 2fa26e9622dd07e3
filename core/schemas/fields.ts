import { z } from 'zod';

/** Lower case only: PostgreSQL hands ids back that way, and devices compare them as text. */
export const id = z.uuid().lowercase();

export const localDate = z.iso.date().refine((date) => date >= '1900' && date < '2200');

/** Milliseconds since 1970. */
export const instant = z.int().min(0).max(8.64e15);

export const timeOfDay = z.iso.time({ precision: -1 });

export const amount = z.number().min(-1e9).max(1e9);

/** Text that PostgreSQL can hold: no NUL and no half of a surrogate pair. */
export const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), 'unreadableText');

export const requiredText = (maxLength: number) =>
  text(maxLength).refine((value) => value.trim() !== '', 'required');

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email('email'));

export const source = z.enum([
  'manual',
  'file_import',
  'health_platform',
  'training_platform',
  'activity_platform',
  'strength_logger',
]);
export type Source = z.infer<typeof source>;

export const synced = z.object({
  id,
  updatedAt: instant,
  mutationId: id,
  deleted: z.literal(false),
});

export const profileRecord = synced.extend({ profileId: id });

/** When each part of a record last changed. A part that is as it was created has no stamp. */
export const partStamps = z
  .record(z.string().regex(/^[a-z]{1,20}$/i), instant)
  .refine((stamps) => Object.keys(stamps).length <= 20)
  .default({});

/** All that is left of a deleted record: enough to find it, and no content. */
export const tombstoneSchema = synced.extend({
  deleted: z.literal(true),
  profileId: id,
  date: localDate.nullable(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;
