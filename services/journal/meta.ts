import type { Account } from '@/core/account';

export const STORE_FORMAT = 1;

export const META_KEY = 'meta';
export const PREFERENCES_KEY = 'preferences';

export interface Meta {
  format: number;
  cursor: string | null;
  /** The server's clock minus this device's, in milliseconds. */
  clockOffset: number;
  account: Account | null;
  lastSyncAt: number | null;
  /** How many rows wait to be sent, by shard. */
  dirty: Record<string, number>;
  /** How many rows the server refused, by shard. */
  refused: Record<string, number>;
}

const EMPTY_META: Meta = {
  format: STORE_FORMAT,
  cursor: null,
  clockOffset: 0,
  account: null,
  lastSyncAt: null,
  dirty: {},
  refused: {},
};

export const asMeta = (value: unknown): Meta => (value as Meta | undefined) ?? EMPTY_META;

export const countRows = (byShard: Record<string, number>): number =>
  Object.values(byShard).reduce((sum, count) => sum + count, 0);

/** What stays on this device, by scope (a profile's id, or "account") and then by name. */
export type Preferences = Record<string, Record<string, unknown> | undefined>;

export const asPreferences = (value: unknown): Preferences =>
  (value as Preferences | undefined) ?? {};
