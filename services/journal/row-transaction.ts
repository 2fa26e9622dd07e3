import { isProfileDeletion, profileIdOf, type Edit } from '@/core/records';

import { dropOutdatedDigests } from './digests';
import type { Documents, DocumentTransaction } from './documents';
import { asMeta, asPreferences, META_KEY, PREFERENCES_KEY, type Meta } from './meta';
import {
  isShardKey,
  parseShardKey,
  PROFILES_KEY,
  shardKeyOf,
  type Shard,
  type Stored,
} from './shards';

function withCount(counts: Record<string, number>, key: string, count: number) {
  const { [key]: _previous, ...others } = counts;
  return count > 0 ? { ...counts, [key]: count } : others;
}

async function begin(tx: DocumentTransaction, expectedKeys: string[]) {
  // One read for all that is known to be needed: each further one is a trip to storage.
  const [storedMeta] = await tx.get([META_KEY, PROFILES_KEY, ...new Set(expectedKeys)]);
  let meta = asMeta(storedMeta);
  const opened = new Map<string, Map<string, Stored>>();
  const touched = new Set<string>();
  const deletedProfiles = new Set<string>();

  async function open(keys: string[]) {
    const fresh = [...new Set(keys)].filter((key) => !opened.has(key));
    const shards = (await tx.get(fresh)) as (Shard | undefined)[];
    fresh.forEach((key, index) =>
      opened.set(key, new Map(shards[index]?.map((stored) => [stored.row.id, stored]))),
    );
  }

  function shard(key: string) {
    const rows = opened.get(key);
    if (!rows) throw new Error('A shard must be opened before it is used');
    return rows;
  }

  const shardKeys = async () => [...new Set([...(await tx.keys()), ...touched])].filter(isShardKey);

  async function empty(keys: string[]) {
    await open(keys);
    for (const key of keys) {
      shard(key).clear();
      touched.add(key);
    }
  }

  async function purgeDeletedProfiles() {
    await empty(
      (await shardKeys()).filter((key) => deletedProfiles.has(parseShardKey(key).profileId ?? '')),
    );
    const [preferences] = await tx.get([PREFERENCES_KEY]);
    const kept = Object.entries(asPreferences(preferences)).filter(
      ([scope]) => !deletedProfiles.has(scope),
    );
    tx.set(PREFERENCES_KEY, Object.fromEntries(kept));
  }

  async function finish() {
    if (deletedProfiles.size > 0) await purgeDeletedProfiles();
    await dropOutdatedDigests(tx, [...touched]);
    for (const key of touched) {
      const rows = [...shard(key).values()];
      tx.set(key, rows.length > 0 ? rows : undefined);
      meta = {
        ...meta,
        dirty: withCount(meta.dirty, key, rows.filter(({ dirty }) => dirty).length),
        refused: withCount(meta.refused, key, rows.filter(({ refused }) => refused).length),
      };
    }
    if (meta !== asMeta(storedMeta)) tx.set(META_KEY, meta);
  }

  await open([PROFILES_KEY, ...expectedKeys]);
  const rows = {
    open,
    empty,
    shardKeys,
    meta: () => meta,
    updateMeta: (changes: Partial<Meta>) => void (meta = { ...meta, ...changes }),
    all: (key: string): Stored[] => [...shard(key).values()],
    find: (edit: Edit) => shard(shardKeyOf(edit)).get(edit.row.id),
    isOfDeletedProfile: ({ row }: Edit) =>
      shard(PROFILES_KEY).get(profileIdOf(row))?.row.deleted === true,
    /** Stores a version of the record that `edit` names, or with null, forgets the record. */
    set(edit: Edit, stored: Stored | null) {
      const key = shardKeyOf(edit);
      if (stored) shard(key).set(edit.row.id, stored);
      else shard(key).delete(edit.row.id);
      touched.add(key);
      if (stored && isProfileDeletion(edit)) deletedProfiles.add(edit.row.id);
    },
  };
  return { rows, finish };
}

export type RowTransaction = Awaited<ReturnType<typeof begin>>['rows'];

/** Changes rows and saves them together with the queue's counts and the cursor. */
export const transactRows = <T>(
  documents: Documents,
  shardKeys: string[],
  task: (rows: RowTransaction) => T | Promise<T>,
): Promise<T> =>
  documents.transact(async (tx) => {
    const { rows, finish } = await begin(tx, shardKeys);
    const result = await task(rows);
    await finish();
    return result;
  });
