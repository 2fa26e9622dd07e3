import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { MINUTE_MS } from '@/core/dates';

export const PIN_LENGTH = 4;

// No number of rounds protects 10,000 possibilities, so these stay quick on an old phone.
// They are part of the stored format: another number needs another name.
const SCHEME = { name: 'pbkdf2-sha256-1k', rounds: 1000 };

export const hashPin = (pin: string, salt: string): string =>
  [SCHEME.name, salt, bytesToHex(pbkdf2(sha256, pin, salt, { c: SCHEME.rounds }))].join('$');

export const pinMatches = (pin: string, pinHash: string): boolean =>
  hashPin(pin, pinHash.split('$')[1] ?? '') === pinHash;

/** The wrong guesses at one PIN since it was last entered correctly. */
export interface PinMisses {
  count: number;
  lastAt: number;
}

const FREE_GUESSES = 5;
const WAIT_MINUTES = [1, 5, 15];
const LONGEST_WAIT_MINUTES = 60;

/** How long until the next guess is allowed. */
export function pinWaitMs({ count, lastAt }: PinMisses, now: number): number {
  if (count < FREE_GUESSES) return 0;
  const minutes = WAIT_MINUTES[count - FREE_GUESSES] ?? LONGEST_WAIT_MINUTES;
  return Math.max(0, lastAt + minutes * MINUTE_MS - now);
}
