import { addDays, localDateOf, type DateSpan } from '@/core/dates';
import { remove, type Change, type Edit, type RecordType, type Row } from '@/core/records';
import { stamped } from '@/core/sync';
import { pause } from '@/services/pause';

import { createDocuments } from './documents';
import { asMeta, asPreferences, META_KEY, PREFERENCES_KEY, STORE_FORMAT, type Meta } from './meta';
import type { Peers } from './peers';
import { transactRows, type RowTransaction } from './row-transaction';
import { liveRows, parseShardKey, shardKeyOf, shardsOf, shardsSince } from './shards';
import type { KeyValueStorage } from './storage';

interface JournalWorld {
  storage: KeyValueStorage;
  peers: Peers;
  now: () => number;
  newId: () => string;
}

/** A profile's records of one type; for a dated type, optionally only those within a span. */
export type ReadRecords = <T extends RecordType>(
  type: T,
  profileId: string,
  span?: DateSpan,
) => Promise<Row<T>[]>;

/** Edits, or a function that works them out from the rows as they are when its turn comes. */
export type Edits = readonly Edit[] | ((read: ReadRecords) => Promise<readonly Edit[]>);

export class NewerFormatError extends Error {}

const DAYS_LOADED_AT_START = 7;
const EDITS_BETWEEN_PAUSES = 4000;

const reader =
  (rows: RowTransaction): ReadRecords =>
  async (type, profileId, span) => {
    const keys = (await rows.shardKeys()).filter(shardsOf(type, profileId, span));
    await rows.open(keys);
    return liveRows(keys.map(rows.all), span);
  };

/** Opens one account's journal on this device, with its definitions and recent days in memory. */
export async function openJournal({ storage, peers, now, newId }: JournalWorld) {
  const documents = createDocuments(storage, peers);
  const meta = () => asMeta(documents.cache.getState().values[META_KEY]);

  try {
    await documents.open();
    await documents.load(shardsSince(addDays(localDateOf(now()), -DAYS_LOADED_AT_START)));
    documents.watch((key) => parseShardKey(key).month === undefined);
    if (meta().format > STORE_FORMAT) throw new NewerFormatError();
  } catch (error) {
    await documents.close({ erase: false });
    throw error;
  }

  const newStamp = ({ clockOffset }: Meta) => ({
    updatedAt: Math.round(now() + clockOffset),
    mutationId: newId(),
  });

  const insert = (change: Change) =>
    transactRows(documents, [shardKeyOf(change)], (rows) => {
      if (!rows.find(change) && !rows.isOfDeletedProfile(change))
        rows.set(change, { row: change.row, dirty: true });
    });

  // The tab that left a note may not live to save it. What fails here waits for the next launch.
  const finishNotes = () =>
    Promise.allSettled(
      peers.notes.all().map((change) => insert(change).then(() => peers.notes.drop(change))),
    );
  peers.notes.onLeft(finishNotes);
  await finishNotes();

  const read: ReadRecords = (...query) =>
    transactRows(documents, [], (rows) => reader(rows)(...query));

  return {
    documents,
    meta,
    read,

    /** Saves and queues all of the edits or none. Returns the edits that would undo them. */
    write: (edits: Edits): Promise<Edit[]> =>
      transactRows(
        documents,
        typeof edits === 'function' ? [] : edits.map(shardKeyOf),
        async (rows) => {
          const list = typeof edits === 'function' ? await edits(reader(rows)) : edits;
          await rows.open(list.map(shardKeyOf));
          const stamp = newStamp(rows.meta());
          const undo: Edit[] = [];
          for (const [index, edit] of list.entries()) {
            if (index % EDITS_BETWEEN_PAUSES === EDITS_BETWEEN_PAUSES - 1) await pause();
            if (rows.isOfDeletedProfile(edit)) continue;
            const previous = rows.find(edit)?.row;
            undo.push(previous ? { type: edit.type, row: previous } : remove(edit.type, edit.row));
            rows.set(edit, { row: stamped(edit, stamp, previous).row, dirty: true });
          }
          return undo.reverse();
        },
      ),

    /** Saves a row with a new id. It may be shown at once, since a closing tab cannot lose it. */
    add(edit: Edit): Promise<void> {
      const change = stamped(edit, newStamp(meta()), undefined);
      peers.notes.leave(change);
      return insert(change).finally(() => peers.notes.drop(change));
    },

    preference: (scope: string, name: string): unknown =>
      asPreferences(documents.cache.getState().values[PREFERENCES_KEY])[scope]?.[name],

    /** Keeps a small JSON value on this device only. A profile's go when the profile does. */
    setPreference: (scope: string, name: string, value: unknown): Promise<void> =>
      documents.transact(async (tx) => {
        const all = asPreferences((await tx.get([PREFERENCES_KEY]))[0]);
        tx.set(PREFERENCES_KEY, { ...all, [scope]: { ...all[scope], [name]: value } });
      }),
  };
}

export type Journal = Awaited<ReturnType<typeof openJournal>>;
