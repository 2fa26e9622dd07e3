import type { Change } from '@/core/records';
import type { PullReply, PushReply, PushResult } from '@/core/sync';
import type { Api } from '@/services/api';
import { ApiError } from '@/services/api/api-error';
import type { Journal } from '@/services/journal';

import { savePage, storedCursor } from './inbox';
import { nextBatch, settleBatch } from './outbox';

export interface SyncParties {
  journal: Journal;
  api: Api;
  now: () => number;
}

const VALIDATION_STATUSES = [400, 413, 422];

async function send(api: Api, changes: Change[]): Promise<PushResult[]> {
  try {
    return (await api.put<PushReply>('/sync', { changes })).data.results;
  } catch (error) {
    if (!(error instanceof ApiError && VALIDATION_STATUSES.includes(error.status ?? 0)))
      throw error;
    return changes.map(() => ({
      status: 'refused',
      reason: { code: 'invalid', message: error.message },
    }));
  }
}

/** Pulls to the end, then empties the queue. Pulling first notices a restored server in time. */
export async function syncRound(
  { journal, api, now }: SyncParties,
  onPage?: (remaining: number) => void,
): Promise<void> {
  for (let remaining = 1; remaining > 0;) {
    const cursor = await storedCursor(journal);
    const { data: page } = await api.get<PullReply>('/sync', { params: { cursor } });
    await savePage(journal, cursor, page, now());
    remaining = page.remaining;
    onPage?.(remaining);
  }
  for (let batch = await nextBatch(journal); batch.length > 0; batch = await nextBatch(journal)) {
    await settleBatch(journal, batch, await send(api, batch));
  }
}
