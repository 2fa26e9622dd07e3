import type { Billing } from './billing';
import type { DeviceHealth } from './device-health';
import type { Peers } from './journal/peers';
import type { KeyValueStorage } from './journal/storage';

/** Where the sign-in token is kept. */
export interface Vault {
  read: () => Promise<string | null>;
  write: (secret: string | null) => Promise<void>;
  /** Reports a sign-in or sign-out in another tab. */
  onChangeElsewhere?: (listener: () => void) => void;
}

/** Each subscription returns the function that ends it. */
export interface Presence {
  onConnectivity: (listener: (online: boolean) => void) => () => void;
  onForeground: (listener: (inForeground: boolean) => void) => () => void;
}

/** The app's outside world. An entry point hands it to the root component. */
export interface AppServices {
  serverUrl: string;
  now: () => number;
  newId: () => string;
  openStorage: (database: string) => KeyValueStorage;
  joinPeers: (database: string) => Peers;
  vault: Vault;
  /** Deletes the copies that picking and sharing files left on the device. */
  clearFileCopies: () => void;
  presence: Presence;
  billing: Billing;
  /** Null where the platform has no health store. */
  deviceHealth: DeviceHealth | null;
}
