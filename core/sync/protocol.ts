import type { Account } from '@/core/account';
import type { Change } from '@/core/records';

export const MAX_PUSH_ROWS = 5000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const PULL_PAGE_ROWS = 2000;

export interface Refusal {
  code: 'invalid' | 'not_yours' | 'read_only' | 'parent_missing' | 'moved';
  /** The field at fault, where there is one. */
  field?: string;
  message: string;
}

export type PushResult =
  | { status: 'applied' }
  | { status: 'stale'; winner: Change }
  | { status: 'refused'; reason: Refusal };

/** One result for each change, in the order sent. */
export interface PushReply {
  results: PushResult[];
}

export interface PullReply {
  changes: Change[];
  cursor: string;
  /** At most this many changes are still to come. */
  remaining: number;
  /**
   * Set when the cursor was not from this history, so the pull starts again. "resend": the server
   * was restored from a backup. "discard": the cursor's account was deleted, and this is a new one.
   */
  restart: 'resend' | 'discard' | null;
  account: Account;
  serverTime: number;
}
