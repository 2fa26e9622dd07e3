import { randomUUID } from 'node:crypto';

import type { Api } from '@/services/api';
import { openJournal } from '@/services/journal';
import { NO_PEERS } from '@/services/journal/peers';
import { syncRound } from '@/services/sync/sync-round';

import { createMemoryStorage } from './memory-storage';

/** The app's journal over storage in memory. Passing the same storage again is a restart. */
export const openTestJournal = (storage = createMemoryStorage(), now = Date.now) =>
  openJournal({ storage, peers: NO_PEERS, now, newId: randomUUID });

/** A device that syncs only when told to. */
export async function openTestDevice(api: Api, now = Date.now, storage = createMemoryStorage()) {
  const journal = await openTestJournal(storage, now);
  return { ...journal, storage, sync: () => syncRound({ journal, api, now }) };
}
