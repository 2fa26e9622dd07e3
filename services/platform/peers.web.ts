import type { Peers } from '@/services/journal/peers';

export function joinPeers(database: string): Peers {
  const channel = new BroadcastChannel(database);
  return {
    exclusively: async (task) => navigator.locks.request(database, task),
    announce: (changedKeys) => channel.postMessage(changedKeys),
    listen(onChange) {
      channel.onmessage = (event: MessageEvent<string[]>) => onChange(event.data);
      return () => channel.close();
    },
  };
}
