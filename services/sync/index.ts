import { createStore } from 'zustand/vanilla';

import { isUnreachable } from '@/services/api/api-error';
import type { Presence } from '@/services/app-services';
import { countRows } from '@/services/journal/meta';

import { syncRound, type SyncParties } from './sync-round';

export interface SyncStatus {
  running: boolean;
  /** Why the last round stopped early: no answer, or an error on the server or in storage. */
  trouble: 'offline' | 'failed' | null;
  /** About how many changes a long pull has still to fetch. */
  remaining: number;
}

/** Lets a burst of taps leave as one request. */
const AFTER_EDIT_MS = 600;
/** A device that has the journal already draws its first screen before it syncs. */
const AFTER_LAUNCH_MS = 800;
const IDLE_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Keeps a journal in step with the server: after edits, on returning, and now and then. */
export function startSync(parties: SyncParties, presence: Presence) {
  const { journal } = parties;
  const status = createStore<SyncStatus>(() => ({ running: false, trouble: null, remaining: 0 }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let current: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  let failures = 0;
  let inForeground = true;
  let stopped = false;

  const hasQueue = () => countRows(journal.meta().dirty) > 0;

  function schedule(delayMs: number) {
    clearTimeout(timer);
    // A failed round has already set the status and its own retry.
    if (!stopped) timer = setTimeout(() => now().catch(() => undefined), delayMs);
  }

  async function round() {
    waiting = null;
    clearTimeout(timer);
    status.setState({ running: true });
    try {
      await syncRound(parties, (remaining) => status.setState({ remaining }));
      failures = 0;
      status.setState({ running: false, trouble: null });
      if (hasQueue()) schedule(AFTER_EDIT_MS);
      else if (inForeground) schedule(IDLE_MS);
    } catch (error) {
      status.setState({ running: false, trouble: isUnreachable(error) ? 'offline' : 'failed' });
      // The jitter keeps devices from returning in step after an outage.
      schedule(
        Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (1 - Math.random() / 4),
      );
      throw error;
    }
  }

  /** Resolves once a round that started after this call has sent and fetched everything. */
  function now(): Promise<void> {
    if (!waiting) {
      waiting = current.then(round);
      current = waiting.catch(() => undefined);
    }
    return waiting;
  }

  const subscriptions = [
    journal.documents.cache.subscribe(() => {
      if (failures === 0 && !status.getState().running && hasQueue()) schedule(AFTER_EDIT_MS);
    }),
    presence.onConnectivity((online) => {
      if (!online) return status.setState({ trouble: 'offline' });
      failures = 0;
      if (status.getState().trouble) schedule(0);
    }),
    presence.onForeground((active) => {
      inForeground = active;
      if (active || hasQueue()) schedule(0);
    }),
  ];
  schedule(journal.meta().cursor ? AFTER_LAUNCH_MS : 0);

  return {
    status,
    now,
    stop() {
      stopped = true;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}

export type Sync = ReturnType<typeof startSync>;
