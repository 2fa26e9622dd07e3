/** How one open copy of a journal gets along with the others, such as a browser's tabs. */
export interface Peers {
  /** Runs a task while no other copy runs one. */
  exclusively: <T>(task: () => Promise<T>) => Promise<T>;
  announce: (changedKeys: string[]) => void;
  /** Returns the function that leaves. */
  listen: (onChange: (changedKeys: string[]) => void) => () => void;
}

/** A phone runs one copy of the app. */
export const NO_PEERS: Peers = {
  exclusively: (task) => task(),
  announce: () => {},
  listen: () => () => {},
};
