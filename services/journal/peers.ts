import type { Change } from '@/core/records';

/** Changes that are being saved. A note is stored at once, so it outlasts a tab that closes. */
export interface Notes {
  leave: (change: Change) => void;
  drop: (change: Change) => void;
  all: () => Change[];
  /** Hears of another copy's notes, for as long as this one listens to its peers. */
  onLeft: (listener: () => void) => void;
}

/** How one open copy of a journal gets along with the others, such as a browser's tabs. */
export interface Peers {
  /** Runs a task while no other copy runs one. */
  exclusively: <T>(task: () => Promise<T>) => Promise<T>;
  announce: (changedKeys: string[]) => void;
  /** Returns the function that leaves. */
  listen: (onChange: (changedKeys: string[]) => void) => () => void;
  notes: Notes;
}

/** A phone runs one copy of the app, which finishes its writes when it is left. */
export const NO_PEERS: Peers = {
  exclusively: (task) => task(),
  announce: () => {},
  listen: () => () => {},
  notes: { leave: () => {}, drop: () => {}, all: () => [], onLeft: () => {} },
};
