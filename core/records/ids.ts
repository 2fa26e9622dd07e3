import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

// Part of the stored format: another namespace would give every fact a second id.
const NAMESPACE = hexToBytes('6f1d5c0e3b7a4c529a418e2f7d90b6c3');
const GROUP_STARTS = [0, 8, 12, 16, 20];
const encoder = new TextEncoder();

/**
 * The id of a fact that two devices may both record, so that they write one row. It is a UUID of
 * version 5. The uuid package is much slower at it outside Node, and an import makes thousands.
 */
export function naturalId(...key: (string | number)[]): string {
  const name = encoder.encode(JSON.stringify(key));
  const hash = sha1.create().update(NAMESPACE).update(name).digest();
  hash[6] = ((hash[6] ?? 0) & 0x0f) | 0x50;
  hash[8] = ((hash[8] ?? 0) & 0x3f) | 0x80;
  const hex = bytesToHex(hash);
  return GROUP_STARTS.map((start, index) => hex.slice(start, GROUP_STARTS[index + 1] ?? 32)).join(
    '-',
  );
}
