import FitParser, { type ParsedFit } from 'fit-file-parser';

import { FitError, MAX_FIT_BYTES } from './limits';
import { piecesOf } from './pieces';

export type Messages = NonNullable<ParsedFit['messages']>;
export type Message<Name extends keyof Messages> = NonNullable<Messages[Name]>[number];

const ZIP = [0x50, 0x4b];
const GZIP = [0x1f, 0x8b];
const FIT_MARK = [0x2e, 0x46, 0x49, 0x54];
const FIT_MARK_AT = 8;

export type Pause = () => Promise<unknown>;

export async function decode(bytes: Uint8Array, pause?: Pause): Promise<Messages> {
  const has = (mark: number[], at = 0) => mark.every((byte, index) => bytes[at + index] === byte);
  if (bytes.length > MAX_FIT_BYTES) throw new FitError('too_large');
  if (!has(FIT_MARK, FIT_MARK_AT)) throw new FitError(has(ZIP) || has(GZIP) ? 'packed' : 'not_fit');
  try {
    // Without `force: false` the parser skips the checksum, and damage reads as wrong figures.
    const parser = new FitParser({ force: false });
    const messages: Record<string, unknown[]> = {};
    for (const piece of piecesOf(bytes)) {
      await pause?.();
      const file = await parser.parseAsync(new Uint8Array(piece).buffer);
      for (const [name, list] of Object.entries(file.messages ?? {})) {
        messages[name] = (messages[name] ?? []).concat(list);
      }
    }
    return messages as Messages;
  } catch {
    throw new FitError('damaged');
  }
}

// A file declares its own field types, so any field may hold something other than its usual type.

export const sizeIn = (field: unknown): number | null =>
  typeof field === 'number' && field >= 0 && field < 1e8 ? field : null;

export const instantIn = (field: unknown): number | null =>
  field instanceof Date && field.getTime() > 0 ? field.getTime() : null;

export const listIn = (field: unknown): unknown[] =>
  Array.isArray(field) ? field : field === undefined ? [] : [field];

export const textIn = (field: unknown): string | null =>
  typeof field === 'string'
    ? [...field.replaceAll('\0', ' ').trim()].slice(0, 50).join('') || null
    : null;

/** A name of the FIT profile, such as bench_press, as people write it. */
export function wordsIn(field: unknown): string | null {
  const name = textIn(field)?.replaceAll('_', ' ');
  return name ? name.charAt(0).toUpperCase() + name.slice(1) : null;
}
