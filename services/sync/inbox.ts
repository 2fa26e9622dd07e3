import { chunks } from '@/core/collections';
import { deviceMayWrite, type Change } from '@/core/records';
import { beats, merged, type PullReply } from '@/core/sync';
import type { Journal } from '@/services/journal';
import { transactRows, type RowTransaction } from '@/services/journal/row-transaction';
import { parseShardKey, shardKeyOf } from '@/services/journal/shards';

const SHARDS_AT_ONCE = 8;

/** Takes the server's version of a record, but for what this device has changed later. */
export function mergeChange(rows: RowTransaction, change: Change): void {
  if (change.type !== 'profile' && rows.isOfDeletedProfile(change)) return;
  const local = rows.find(change);
  const mine = local && { type: change.type, row: local.row };
  const winner = mine ? merged(change, mine) : change;
  if (winner === mine) return;
  // A version with parts of both is one that the server has yet to see.
  if (winner !== change) rows.set(change, { row: winner.row, dirty: true });
  else if (!mine || local.dirty || beats(change, mine)) rows.set(change, { row: change.row });
}

/** Queues every row of this device's own, for a server that may have lost some. */
async function queueEverything({ documents }: Journal): Promise<void> {
  const allKeys = await transactRows(documents, [], (rows) => rows.shardKeys());
  for (const keys of chunks(allKeys, SHARDS_AT_ONCE)) {
    await transactRows(documents, keys, (rows) => {
      for (const key of keys) {
        const { type } = parseShardKey(key);
        for (const { row } of rows.all(key)) {
          if (deviceMayWrite({ type, row })) rows.set({ type, row }, { row, dirty: true });
        }
      }
    });
  }
}

/** Saves a pulled page and its cursor together. */
export async function savePage(
  journal: Journal,
  askedWith: string | null,
  page: PullReply,
  receivedAt: number,
): Promise<void> {
  if (page.restart === 'resend') await queueEverything(journal);
  await transactRows(journal.documents, page.changes.map(shardKeyOf), async (rows) => {
    // Another tab, or a discard, moved the cursor while this page was on its way.
    if (rows.meta().cursor !== askedWith) return;
    if (page.restart) {
      // A restored server has ended every connection, also those that it never knew of.
      const isVoid = (key: string) =>
        page.restart === 'discard' || parseShardKey(key).type === 'connection';
      await rows.empty((await rows.shardKeys()).filter(isVoid));
    }
    for (const change of page.changes) mergeChange(rows, change);
    rows.updateMeta({
      cursor: page.cursor,
      account: page.account,
      clockOffset: page.serverTime - receivedAt,
      ...(page.remaining === 0 && { lastSyncAt: receivedAt }),
    });
  });
}

export const storedCursor = ({ documents }: Journal): Promise<string | null> =>
  transactRows(documents, [], (rows) => rows.meta().cursor);
