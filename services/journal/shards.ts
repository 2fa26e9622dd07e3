import { monthOf, type DateSpan, type LocalDate } from '@/core/dates';
import {
  dateOf,
  profileIdOf,
  type Change,
  type Edit,
  type RecordType,
  type Row,
} from '@/core/records';
import type { Refusal } from '@/core/sync';

/** A record on the device. The rows marked `dirty` are the queue. */
export interface Stored {
  row: Change['row'];
  dirty?: true;
  refused?: Refusal;
}

/** The rows under one storage key: `rows/<type>[/<profile>[/<month>]]`. */
export type Shard = readonly Stored[];

export const PROFILES_KEY = 'rows/profile';

export function shardKeyOf({ type, row }: Edit): string {
  if (type === 'profile') return PROFILES_KEY;
  const date = dateOf(row);
  return `rows/${type}/${profileIdOf(row)}${date ? `/${monthOf(date)}` : ''}`;
}

export const isShardKey = (key: string): boolean => key.startsWith('rows/');

export function parseShardKey(key: string) {
  const [, type, profileId, month] = key.split('/');
  return { type: type as RecordType, profileId, month };
}

export type KeyFilter = (key: string) => boolean;

/** Matches the shards that can hold a profile's records of one type within a span. */
export function shardsOf(type: RecordType, profileId: string, span?: DateSpan): KeyFilter {
  if (type === 'profile') return (key) => key === PROFILES_KEY;
  const prefix = `rows/${type}/${profileId}`;
  if (!span) return (key) => key.startsWith(prefix);
  const first = `${prefix}/${monthOf(span.from)}`;
  const last = `${prefix}/${monthOf(span.to)}`;
  return (key) => key >= first && key <= last;
}

/** Matches all that has no month, and every month from a date's onward. */
export function shardsSince(date: LocalDate): KeyFilter {
  const first = monthOf(date);
  return (key) => (parseShardKey(key).month ?? first) >= first;
}

/** The records in some shards of one type, without the deleted ones and those outside the span. */
export function liveRows<T extends RecordType>(
  shards: readonly (Shard | undefined)[],
  span?: DateSpan,
): Row<T>[] {
  const rows: Row<T>[] = [];
  for (const shard of shards) {
    for (const { row } of shard ?? []) {
      const date = dateOf(row);
      const outside = span && date && (date < span.from || date > span.to);
      if (!row.deleted && !outside) rows.push(row as Row<T>);
    }
  }
  return rows;
}
