import { z } from 'zod';

import type { LocalDate } from '@/core/dates';
import type { BuiltInKey } from '@/core/metrics';
import { naturalId } from '@/core/records';

import type { Finding } from './provider';

/** Ids go into addresses, so nothing that could change one is accepted. */
export const remoteId = z.string().regex(/^[\w-]{1,100}$/);

/** A figure that a provider may leave out. */
export const figure = z.number().min(0).nullable().default(null);

/** A name, cut to what a record holds. A workout is not lost over its title. */
export const label = (maxLength: number) =>
  z
    .string()
    .nullish()
    .transform(
      (text) =>
        text
          ?.slice(0, maxLength)
          .replace(/[\0\ud800-\udfff]/gu, '')
          .trim() || null,
    );

export const records = z.array(z.unknown());

/** One field of a record that may turn out not to be one. */
export const fieldOf = (record: unknown, name: string): unknown =>
  (record as Record<string, unknown> | null | undefined)?.[name];

/** Names a record by its id, or by its content if it has none. */
export const originOf = (list: string, id: unknown, record?: unknown): string =>
  `${list}/${remoteId.safeParse(id).data ?? naturalId(JSON.stringify(record ?? null))}`;

type Unnamed<T> = T extends unknown ? Omit<T, 'origin'> : never;
export type Mapped = Unnamed<Finding>;

export const UNREADABLE: Mapped = { kind: 'skipped', reason: 'unreadable' };

/** Maps one record. One that does not fit its schema is counted, and the others go on. */
export function mapRecord<T>(
  origin: string,
  schema: z.ZodType<T>,
  record: unknown,
  map: (record: T) => Mapped[],
): Finding[] {
  const parsed = schema.safeParse(record);
  return (parsed.success ? map(parsed.data) : [UNREADABLE]).map((found) => ({ ...found, origin }));
}

/** Services write 0 for what they did not measure, and none of these metrics is ever really 0. */
export const dayValue = (metric: BuiltInKey, date: LocalDate, value: number | null): Mapped => ({
  kind: 'dayValue',
  metric,
  date,
  value: value || null,
});

export const sleepValue = (date: LocalDate, seconds: number | null): Mapped =>
  dayValue('sleep', date, seconds && Math.round(seconds / 60));
