import { useEffect, useMemo } from 'react';

import type { DateSpan, LocalDate } from '@/core/dates';
import type { DatedType, RecordType, Row } from '@/core/records';
import type { Profile } from '@/core/schemas';
import type { DocumentCache } from '@/services/journal/documents';
import { liveRows, PROFILES_KEY, shardsOf, type Shard } from '@/services/journal/shards';

import { useCache } from './use-cache';
import { useProfile } from './use-profile';
import { useSession } from './use-session';

export interface Loadable {
  status: 'ready' | 'loading' | 'failed';
  retry: () => void;
}

/** The state of several reads taken together. */
export function allLoaded(...reads: Loadable[]): Loadable {
  const has = (status: Loadable['status']) => reads.some((read) => read.status === status);
  return {
    status: has('failed') ? 'failed' : has('loading') ? 'loading' : 'ready',
    retry: () => reads.forEach((read) => read.retry()),
  };
}

function useShards(type: RecordType, from: LocalDate | undefined, to: LocalDate | undefined) {
  const { documents } = useSession().journal;
  const profileId = useProfile().id;
  const span = useMemo(() => (from && to ? { from, to } : undefined), [from, to]);
  const wants = useMemo(() => shardsOf(type, profileId, span), [type, profileId, span]);
  useEffect(() => documents.watch(wants), [documents, wants]);

  const allKeys = useCache((cache) => cache.keys);
  const keys = useMemo(() => allKeys.filter(wants), [allKeys, wants]);
  const shardsIn = ({ values }: DocumentCache) =>
    keys.map((key) => values[key] as Shard | undefined);
  return { documents, span, wants, keys, shardsIn };
}

/**
 * The open profile's records of one type, in no set order. A dated type is read from storage for
 * the span asked for (all of it without one); the other types are always ready.
 */
export function useRecords<T extends Exclude<RecordType, 'profile'>>(
  type: T,
  within?: T extends DatedType ? DateSpan : never,
): Loadable & { rows: readonly Row<T>[] } {
  const { documents, span, wants, keys, shardsIn } = useShards(type, within?.from, within?.to);
  const shards = useCache(shardsIn);
  const failed = useCache(({ unreadable }) => keys.some((key) => unreadable.includes(key)));
  const rows = useMemo(() => liveRows<T>(shards, span), [shards, span]);
  return {
    rows,
    status: failed ? 'failed' : shards.includes(undefined) ? 'loading' : 'ready',
    // Another failure leaves the status as it is.
    retry: () => void documents.load(wants).catch(() => undefined),
  };
}

/** Something small, worked out from a few days. The caller renders again only when it changes. */
export function useFromRecords<T extends DatedType, Result>(
  type: T,
  { from, to }: DateSpan,
  select: (rows: Row<T>[]) => Result,
): Result {
  const { span, shardsIn } = useShards(type, from, to);
  return useCache((cache) => select(liveRows<T>(shardsIn(cache), span)));
}

export function useDayRecords<T extends DatedType>(
  type: T,
  date: LocalDate,
  where: (row: Row<T>) => boolean,
): readonly Row<T>[] {
  return useFromRecords(type, { from: date, to: date }, (rows) => rows.filter(where));
}

/** The months (YYYY-MM, oldest first) in which the open profile has written a type. Reads none. */
export function useRecordMonths(type: DatedType): readonly string[] {
  const profileId = useProfile().id;
  const keys = useCache((cache) => cache.keys);
  return useMemo(
    () => keys.filter(shardsOf(type, profileId)).map((key) => key.slice(-7)),
    [keys, type, profileId],
  );
}

/** The account's profiles, oldest first. */
export function useProfiles(): readonly Profile[] {
  const shard = useCache(({ values }) => values[PROFILES_KEY] as Shard | undefined);
  return useMemo(
    () => liveRows<'profile'>([shard]).sort((a, b) => a.createdAt - b.createdAt),
    [shard],
  );
}
