import FitParser, { type ParsedFit } from 'fit-file-parser';

import { FitError, MAX_FIT_BYTES } from './limits';
import { piecesOf } from './pieces';
import { onTheTimer, sampleOf, type Sample } from './samples';

type Parsed = NonNullable<ParsedFit['messages']>;
export type Message<Name extends keyof Parsed> = NonNullable<Parsed[Name]>[number];

/** Besides its records, a watch writes other messages every second, which nothing here reads. */
const KEPT = [
  'activity',
  'event',
  'exercise_title',
  'file_id',
  'hr_zone',
  'lap',
  'session',
  'set',
  'time_in_zone',
  'workout',
  'workout_step',
] as const;
export type Messages = Pick<Parsed, (typeof KEPT)[number]>;

export interface Recording {
  messages: Messages;
  samples: Sample[];
}

const ZIP = [0x50, 0x4b];
const GZIP = [0x1f, 0x8b];
const FIT_MARK = [0x2e, 0x46, 0x49, 0x54];
const FIT_MARK_AT = 8;

export type Pause = () => Promise<unknown>;

export async function decode(bytes: Uint8Array, pause?: Pause): Promise<Recording> {
  const has = (mark: number[], at = 0) => mark.every((byte, index) => bytes[at + index] === byte);
  if (bytes.length > MAX_FIT_BYTES) throw new FitError('too_large');
  if (!has(FIT_MARK, FIT_MARK_AT)) throw new FitError(has(ZIP) || has(GZIP) ? 'packed' : 'not_fit');

  const lists: Record<string, unknown[]> = {};
  const samples: Sample[] = [];
  try {
    // `force` skips the checksum, which a piece does not have.
    const parser = new FitParser({ force: true });
    for (const piece of piecesOf(bytes)) {
      const { messages: parsed = {} } = await parser.parseAsync(piece);
      for (const record of parsed.record ?? []) samples.push(sampleOf(record));
      for (const name of KEPT) {
        for (const message of parsed[name] ?? []) (lists[name] ??= []).push(message);
      }
      await pause?.();
    }
  } catch {
    throw new FitError('damaged');
  }
  const messages: Messages = lists;
  return { messages, samples: onTheTimer(samples, messages.event ?? []) };
}
