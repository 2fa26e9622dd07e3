import { createStore } from 'zustand/vanilla';

import { pause } from '@/services/pause';

import type { Peers } from './peers';
import type { KeyFilter } from './shards';
import { entriesFor, isPartKey, readTexts, type KeyValueStorage } from './storage';

export interface DocumentCache {
  /** Every stored key, sorted. */
  keys: readonly string[];
  /** The values that something has asked for. */
  values: Readonly<Record<string, unknown>>;
  /** Keys whose last read failed. */
  unreadable: readonly string[];
}

export interface DocumentTransaction {
  /** Values as stored now, or as set in this transaction. A missing one is undefined. */
  get: (keys: string[]) => Promise<unknown[]>;
  /** Only for a key that was read first, so nothing unread is ever overwritten. */
  set: (key: string, value: unknown) => void;
  keys: () => Promise<string[]>;
}

const REMOVED = 'null';
const VALUES_BETWEEN_PAUSES = 6;

/** Maps over stored values. Years of them take long, so the screen gets a turn now and then. */
async function mapInSlices<Item, Result>(items: Iterable<Item>, convert: (item: Item) => Result) {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length > 0 && results.length % VALUES_BETWEEN_PAUSES === 0) await pause();
    results.push(convert(item));
  }
  return results;
}

/** JSON values over key-value storage, with a cache that shows only what has been saved. */
export function createDocuments(storage: KeyValueStorage, peers: Peers) {
  const cache = createStore<DocumentCache>(() => ({ keys: [], values: {}, unreadable: [] }));
  const cachedTexts = new Map<string, string>();
  const watchers = new Set<{ wants: KeyFilter }>();
  let queue: Promise<unknown> = Promise.resolve();
  let closed = false;

  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    if (closed) return Promise.reject(new Error('The journal is closed'));
    const result = queue.then(() => peers.exclusively(task));
    queue = result.catch(() => undefined);
    return result;
  }

  const storedKeys = async () =>
    (await storage.getAllKeys()).filter((key) => !isPartKey(key)).sort();

  const isWanted = (key: string) =>
    cachedTexts.has(key) || [...watchers].some(({ wants }) => wants(key));

  /** An unchanged text keeps its parsed value, and so its rows keep their identity. */
  const parse = (key: string, text: string | null): unknown =>
    text === cachedTexts.get(key)
      ? cache.getState().values[key]
      : (JSON.parse(text ?? REMOVED) ?? undefined);

  function publish(
    updates: { key: string; text: string | null; value: unknown }[],
    listed?: string[],
  ) {
    const state = cache.getState();
    const keys = new Set(listed ?? state.keys);
    const values = { ...state.values };
    for (const { key, text, value } of updates) {
      if (text === null || value === undefined) {
        keys.delete(key);
        cachedTexts.delete(key);
        delete values[key];
        continue;
      }
      keys.add(key);
      if (!isWanted(key)) continue;
      cachedTexts.set(key, text);
      values[key] = value;
    }
    const sameKeys = keys.size === state.keys.length && state.keys.every((key) => keys.has(key));
    cache.setState({
      values,
      keys: sameKeys ? state.keys : [...keys].sort(),
      unreadable: state.unreadable.filter((key) => !updates.some((update) => update.key === key)),
    });
  }

  async function refresh(keys: string[], listed?: string[]) {
    try {
      const texts = await readTexts(storage, keys);
      publish(
        await mapInSlices(texts, ([key, text]) => ({ key, text, value: parse(key, text) })),
        listed,
      );
    } catch (error) {
      cache.setState(({ unreadable }) => ({ unreadable: [...new Set([...unreadable, ...keys])] }));
      throw error;
    }
  }

  /** Brings the matching values into the cache. */
  async function load(wants: KeyFilter): Promise<void> {
    const missing = () => {
      const { keys, unreadable } = cache.getState();
      return keys.filter(
        (key) => wants(key) && (!cachedTexts.has(key) || unreadable.includes(key)),
      );
    };
    if (missing().length === 0) return;
    const watcher = { wants };
    watchers.add(watcher);
    await inTurn(() => refresh(missing())).finally(() => watchers.delete(watcher));
  }

  // A failed read is recorded in `unreadable`, where the screen that needs it shows it.
  const recorded = () => undefined;

  const leavePeers = peers.listen((changed) => {
    inTurn(async () => refresh(changed.filter(isWanted), await storedKeys())).catch(recorded);
  });

  async function commit(before: Map<string, string | null>, changed: Map<string, unknown>) {
    const texts = await mapInSlices(changed, ([key, value]) => ({
      key,
      value,
      text: JSON.stringify(value ?? null),
    }));
    const updates = texts.filter(({ key, text }) => text !== (before.get(key) ?? REMOVED));
    if (updates.length === 0) return;

    // One setMany is all or nothing, so what is to go is blanked there and tidied away after.
    const entries: Record<string, string> = {};
    for (const { key, text } of updates) {
      for (const old of Object.keys(entriesFor(key, before.get(key) ?? ''))) entries[old] = REMOVED;
      Object.assign(entries, entriesFor(key, text));
    }
    await storage.setMany(entries);
    publish(updates);
    peers.announce(updates.map(({ key }) => key));

    const blanked = Object.keys(entries).filter((key) => entries[key] === REMOVED);
    if (blanked.length > 0) await storage.removeMany(blanked).catch(() => undefined);
  }

  return {
    cache,
    load,

    open: () => inTurn(async () => cache.setState({ keys: await storedKeys() })),

    /** Keeps the matching values cached, new ones included, until the result is called. */
    watch(wants: KeyFilter): () => void {
      const watcher = { wants };
      watchers.add(watcher);
      load(wants).catch(recorded);
      return () => void watchers.delete(watcher);
    },

    /** Re-reads, changes and saves under one lock. If the task throws, nothing is saved. */
    transact: <T>(task: (tx: DocumentTransaction) => Promise<T>): Promise<T> =>
      inTurn(async () => {
        const before = new Map<string, string | null>();
        const seen = new Map<string, unknown>();
        const changed = new Map<string, unknown>();
        const result = await task({
          async get(keys) {
            const texts = await readTexts(
              storage,
              keys.filter((key) => !seen.has(key)),
            );
            await mapInSlices(texts, ([key, text]) => {
              seen.set(key, parse(key, text));
              before.set(key, text);
            });
            return keys.map((key) => seen.get(key));
          },
          set(key, value) {
            if (!seen.has(key)) throw new Error('A value must be read before it is replaced');
            seen.set(key, value);
            changed.set(key, value);
          },
          keys: async () => [...new Set([...(await storedKeys()), ...changed.keys()])],
        });
        await commit(before, changed);
        return result;
      }),

    /** Lets the writes under way finish and refuses later ones. */
    async close({ erase }: { erase: boolean }): Promise<void> {
      if (erase) peers.notes.all().forEach(peers.notes.drop);
      const last = inTurn(async () => (erase ? storage.clear() : undefined));
      closed = true;
      await last.finally(leavePeers);
    },
  };
}

export type Documents = ReturnType<typeof createDocuments>;
