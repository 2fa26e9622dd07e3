import type { Change } from '@/core/records';
import type { Notes, Peers } from '@/services/journal/peers';

function notesOf(database: string, signal: AbortSignal): Notes {
  const prefix = `${database}/note/`;
  const keyOf = ({ row }: Change) => prefix + row.mutationId;
  return {
    leave(change) {
      try {
        localStorage.setItem(keyOf(change), JSON.stringify(change));
      } catch {
        // Full storage is reported by the write that follows.
      }
    },
    drop: (change) => localStorage.removeItem(keyOf(change)),
    all: () =>
      Object.entries<string>(localStorage)
        .filter(([key]) => key.startsWith(prefix))
        .map(([, text]) => JSON.parse(text) as Change),
    onLeft: (listener) =>
      addEventListener(
        'storage',
        ({ key, newValue }) => key?.startsWith(prefix) && newValue && listener(),
        { signal },
      ),
  };
}

export function joinPeers(database: string): Peers {
  const channel = new BroadcastChannel(database);
  const joined = new AbortController();
  return {
    exclusively: async (task) => navigator.locks.request(database, task),
    announce: (changedKeys) => channel.postMessage(changedKeys),
    listen(onChange) {
      channel.onmessage = (event: MessageEvent<string[]>) => onChange(event.data);
      return () => {
        channel.close();
        joined.abort();
      };
    },
    notes: notesOf(database, joined.signal),
  };
}
