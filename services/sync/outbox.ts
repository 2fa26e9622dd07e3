import { RECORD_TYPES, type Change } from '@/core/records';
import { rewound, type PushResult, type Refusal } from '@/core/sync';
import type { Journal } from '@/services/journal';
import { transactRows } from '@/services/journal/row-transaction';
import { parseShardKey, shardKeyOf } from '@/services/journal/shards';

import { mergeChange } from './inbox';

const BATCH_ROWS = 1000;
/** Small enough to cross a poor mobile link within the time-out. */
const BATCH_CHARACTERS = 400_000;

const typeOrder = (key: string) => RECORD_TYPES.indexOf(parseShardKey(key).type);

/** The next changes to send, parents before their children. */
export const nextBatch = ({ documents }: Journal): Promise<Change[]> =>
  transactRows(documents, [], async (rows) => {
    const batch: Change[] = [];
    let characters = 0;
    for (const key of Object.keys(rows.meta().dirty).sort((a, b) => typeOrder(a) - typeOrder(b))) {
      await rows.open([key]);
      const { type } = parseShardKey(key);
      for (const { row } of rows.all(key).filter(({ dirty }) => dirty)) {
        batch.push({ type, row });
        characters += JSON.stringify(row).length;
        if (batch.length >= BATCH_ROWS || characters >= BATCH_CHARACTERS) return batch;
      }
    }
    return batch;
  });

/** Records the server's answers. A row that was edited during the push stays in the queue. */
export const settleBatch = (
  { documents }: Journal,
  batch: Change[],
  results: PushResult[],
): Promise<void> =>
  transactRows(documents, batch.map(shardKeyOf), (rows) => {
    batch.forEach((sent, index) => {
      const result = results[index];
      if (!result) throw new Error('The server left a change unanswered');
      const row = rows.find(sent)?.row;
      if (row?.mutationId === sent.row.mutationId) {
        rows.set(sent, result.status === 'refused' ? { row, refused: result.reason } : { row });
      }
      if (result.status === 'stale') mergeChange(rows, result.winner);
    });
  });

export interface RefusedChange extends Change {
  reason: Refusal;
}

export const refusedChanges = ({ documents }: Journal): Promise<RefusedChange[]> =>
  transactRows(documents, [], async (rows) => {
    const keys = Object.keys(rows.meta().refused);
    await rows.open(keys);
    return keys.flatMap((key) =>
      rows
        .all(key)
        .flatMap(({ row, refused }) =>
          refused ? { type: parseShardKey(key).type, row, reason: refused } : [],
        ),
    );
  });

export const retryRefused = ({ documents }: Journal, changes: Change[]): Promise<void> =>
  transactRows(documents, changes.map(shardKeyOf), (rows) => {
    for (const change of changes) {
      const stored = rows.find(change);
      if (stored?.refused) rows.set(change, { row: stored.row, dirty: true });
    }
  });

/** Drops refused changes. The next pull starts over, to bring back the server's versions. */
export const discardRefused = ({ documents }: Journal, changes: Change[]): Promise<void> =>
  transactRows(documents, changes.map(shardKeyOf), (rows) => {
    for (const change of changes) if (rows.find(change)?.refused) rows.set(change, null);
    const { cursor } = rows.meta();
    rows.updateMeta({ cursor: cursor && rewound(cursor) });
  });
